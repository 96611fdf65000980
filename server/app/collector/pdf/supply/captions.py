"""Applies what the paragraph above a table says about all of its rows."""

import re

from app.announcements.content import SupplyUnit
from app.announcements.unit_matching import find_applicant_groups

EXCLUDED_CAPTION_PATTERN = re.compile(
    r"예\s*시|상한|할증|(?:정정|변경)\s*전(?![가-힣])"
    # In a full sentence, these words are a remark on the previous table.
    r"|(?:당\s*초|(?:증액|감액|(?<!분양)전환)\s*(?:시|후|임대))(?!.*다\.)"
)
UNIT_TYPE_PATTERN = re.compile(
    r"[【\[<(]\s*(\d{2,3}[A-Z][A-Z0-9,/ ]*(?:\(주거약자용?\))?|\d{2,3})\s*형?\s*[】\]>)]"
)
GENERIC_WORD_PATTERN = re.compile(
    r"(?:금회|기본|표준)?\s*(?:임대|공급|모집|분양|납부)\s*"
    r"(?:조건|대상|계획|기간|가격|금액|호수|현황|규모)"
    r"|(?:사전\s*청약|일반)\s*당첨자.*"
    r"|(?:임대)?보증금|월?\s*임대료|\S*별(?= |$)"
    r"|(?<!\S)(?:및|등|조건|주택|단지|안내)(?!\S)|[【】\[\]<>:]"
)
MAX_LABEL_LENGTH = 25


def is_excluded_caption(caption: str) -> bool:
    """Examples, caps and superseded tables have the same columns as the real rent table."""
    return bool(EXCLUDED_CAPTION_PATTERN.search(caption))


def apply_caption_type(units: list[SupplyUnit], caption: str) -> None:
    if match := UNIT_TYPE_PATTERN.search(caption):
        for unit in units:
            unit.unit_type = unit.unit_type or match[1].strip()


def apply_caption_label(units: list[SupplyUnit], caption: str) -> None:
    """Name the complex or the category from `caption`, where each has a table of its own."""
    label = " ".join(GENERIC_WORD_PATTERN.sub(" ", UNIT_TYPE_PATTERN.sub("", caption)).split())
    if not re.match(r"[가-힣A-Z]", label) or len(label) > MAX_LABEL_LENGTH or label.endswith("."):
        return
    for unit in units:
        if find_applicant_groups(label) or re.fullmatch(
            r"[가나]군.*|(?:일반|우선|특별)공급", label
        ):
            unit.category = unit.category or label
        else:
            unit.complex_name = unit.complex_name or label
