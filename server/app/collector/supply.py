"""Reads the cells of the supply rows in pages and API replies."""

import re
import unicodedata

from app.announcements.content import SupplyUnit
from app.regions.matching import Location

NUMBER_PATTERN = re.compile(
    r"((?:\d{1,3}(?:,\d{3}){1,3}|\d{1,12})(?:\.\d+)?) ?(?:원|호|세대|m2)?", re.ASCII
)
UNIT_LABEL_PATTERN = re.compile(
    r"(?P<unit_type>[^가-힣()]+?(?:형|평형?|타입)?)"
    r"(?: ?\((?P<enclosed_category>[가-힣].*)\)| (?!형$|타입$)(?P<category>[가-힣].*))"
)


def parse_decimal(text: str) -> float | None:
    """Return None for 0, which means "not given", and for a range or a text like `공고문 참조`."""
    match = NUMBER_PATTERN.fullmatch(unicodedata.normalize("NFKC", text).strip())
    return (float(match[1].replace(",", "")) or None) if match else None


def parse_integer(text: str, multiplier: int = 1) -> int | None:
    value = round((parse_decimal(text) or 0.0) * multiplier, 3)
    return int(value) if value and value.is_integer() else None


def split_unit_label(label: str) -> tuple[str | None, str | None]:
    """Split `24A,B 청년` or `21A(대학생/청년)` into the unit type and the applicant category."""
    match = UNIT_LABEL_PATTERN.fullmatch(label)
    if match is None:
        return label or None, None
    return match["unit_type"], (match["category"] or match["enclosed_category"]).strip()


def assign_location(unit: SupplyUnit, location: Location | None) -> SupplyUnit:
    if location is None:
        return unit
    return unit.model_copy(
        update={"region_code": location.region_code, "district_code": location.district_code}
    )
