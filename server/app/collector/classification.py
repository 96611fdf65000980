"""Classifies a post from its title and the source's type and status names."""

import re
import unicodedata

from app.announcements.enums import SourceStatus, SupplyType
from app.text import remove_whitespace

# The first match wins: a shop's title names the housing complex that it is in.
SUPPLY_TYPE_PATTERNS = {
    SupplyType.COMMERCIAL: re.compile("상가(?!구)"),
    SupplyType.PRESALE: re.compile("일반매각|(?:공공|국민|민영)분양|분양주택|사전청약"),
    SupplyType.PURCHASED: re.compile("매입임대|기존주택매입|든든전세"),
    SupplyType.LONG_TERM_JEONSE: re.compile("장기전세"),
    SupplyType.JEONSE: re.compile("전세임대"),
    SupplyType.INTEGRATED: re.compile("통합공공"),
    SupplyType.HAPPY: re.compile("행복주택"),
    SupplyType.NATIONAL: re.compile("국민임대"),
    SupplyType.PERMANENT: re.compile("영구임대"),
}
STATUS_BY_NAME = {
    "공고중": SourceStatus.ANNOUNCED,
    "접수중": SourceStatus.OPEN,
    "접수마감": SourceStatus.CLOSED,
}

NON_HOUSING_TYPE_PATTERN = re.compile("토지(?!임대부)|택지|산업단지|어린이집|^주택매입")
NOTICE_TITLE_PATTERN = re.compile(
    "발표|(?:선정|추첨|접수|심사|모집|청약)결과|당첨자(?:명단|공고|안내|계약)|경쟁률|접수현황"
    "|(?:마감|변동)(?:안내|알림|공지)|접수마감$|어린이집|(?:운영기관|사업자)(?:모집|공모|선정)"
)
PROPERTY_TRADE_PATTERN = re.compile("용지(?![구역원])|토지(?!임대부|주택공사)|매입공고")
APPLICANT_PATTERN = re.compile("입주자|입점자|임차인")
# Text in parentheses after the start of a title, or a tag about the date of the results.
REMARK_PATTERN = re.compile(r"(?<=.)\([^()]*\)|[\[(]\w*발표일\w*[\])]")

CORRECTION_TAG = r"[\[(【] ?(?:\d+차 ?|재)?(?:정정|수정|변경) ?(?:공고)? ?(?:\d+차?)?[\])】]"
CANCELLATION_TAG = r"[\[(【] ?(?:공고|모집)? ?(?:취소|중단|철회) ?(?:공고)? ?[\])】]"
CLOSING_TAG = r"[\[(【] ?(?:조기)? ?(?:접수|모집)? ?마감 ?[\])】]"
CORRECTION_PATTERN = re.compile(f"{CORRECTION_TAG}|정정공고")
# A repost can name the cancellation as its reason: `공고 취소에 따른 재공고`.
CANCELLATION_PHRASE = "(?:(?:취소|중단)공고|(?:공고|모집)취소(?![분세]))(?!.*재(?:공고|모집))"
CANCELLATION_PATTERN = re.compile(f"{CANCELLATION_TAG}|{CANCELLATION_PHRASE}")
CLOSING_PATTERN = re.compile(CLOSING_TAG)
VERSION_TAG_PATTERN = re.compile(f"{CORRECTION_TAG}|{CANCELLATION_TAG}|{CLOSING_TAG}")


def classify_supply_type(type_name: str, title: str) -> SupplyType:
    """The title decides only under a generic `type_name` such as 공공임대."""
    for text in (remove_whitespace(type_name), remove_whitespace(title)):
        for supply_type, pattern in SUPPLY_TYPE_PATTERNS.items():
            if pattern.search(text):
                return supply_type
    return SupplyType.OTHER


def is_recruitment(type_name: str, title: str) -> bool:
    """False for results, notices, land sales, day-care centers and purchases of buildings."""
    subject = REMARK_PATTERN.sub("", VERSION_TAG_PATTERN.sub("", remove_whitespace(title)))
    if NON_HOUSING_TYPE_PATTERN.search(type_name) or NOTICE_TITLE_PATTERN.search(subject):
        return False
    return bool(APPLICANT_PATTERN.search(subject)) or not PROPERTY_TRADE_PATTERN.search(subject)


def classify_status(status_name: str, title: str) -> SourceStatus:
    """No source has a status for a cancellation; it appears only in the title."""
    compact_title = remove_whitespace(title)
    if CANCELLATION_PATTERN.search(compact_title):
        return SourceStatus.CANCELLED
    if CLOSING_PATTERN.search(compact_title):
        return SourceStatus.CLOSED
    return STATUS_BY_NAME.get(remove_whitespace(status_name), SourceStatus.UNKNOWN)


def is_revision_title(title: str) -> bool:
    compact_title = remove_whitespace(title)
    return any(
        pattern.search(compact_title) for pattern in (CORRECTION_PATTERN, CANCELLATION_PATTERN)
    )


def split_title_words(title: str) -> list[str]:
    """Drop version tags and punctuation, in which the versions and copies of a post differ."""
    untagged_title = VERSION_TAG_PATTERN.sub(" ", unicodedata.normalize("NFKC", title))
    return re.findall(r"[\w-]+", untagged_title.casefold())
