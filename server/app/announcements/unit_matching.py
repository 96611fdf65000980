"""Decides which supply rows of two tables describe the same homes, despite different spellings."""

import re
from collections.abc import Callable, Sequence

from app.announcements.content import SupplyUnit, UnitPrice
from app.text import remove_whitespace

GENERIC_NAME_PATTERN = re.compile(
    r"(?:경기)?행복주택|(?:국민|영구|통합공공|공공)임대(?:주택)?|장기전세(?:주택)?"
    r"|아파트|블록|블럭|BL|단지|지구|(?<!\d)-|[^\w-]"
)
TYPE_NOISE_PATTERN = re.compile(r"\(([A-Z]\d?)\)|\(.*?\)|형|㎡|타입|TYPE|(?<=[A-Z])-(?=[G-Z])")
TYPE_CODE_PATTERN = re.compile(r"(?:0*(\d{2,})(?:\.\d+)?)?-?(?:([A-Z]+)-?(\d?))?")
# `24ABC` lists three types. `59AH` and `55AS` are variants with prices of their own.
TYPE_LETTER_LIST_PATTERN = re.compile(r"A?B?C?D?E?F?")
APPLICANT_GROUP_PATTERN = re.compile(r"대학생|청년|신혼|한부모|고령|주거급여|근로자|창업|기숙사")
ACCESSIBLE_UNIT_PATTERN = re.compile(r"(?<!비)주거약자(?!용?외)")
MAX_AREA_DIFFERENCE_M2 = 1
# Tables round or truncate an area to two decimals.
AREA_ROUNDING_M2 = 0.0099


def get_amounts(price: UnitPrice) -> tuple[int | None, int | None, int | None]:
    return price.deposit_krw, price.monthly_rent_krw, price.sale_price_krw


def has_amounts(price: UnitPrice) -> bool:
    return any(get_amounts(price))


def match_complex_names(
    units: Sequence[SupplyUnit], other_units: Sequence[SupplyUnit]
) -> dict[str | None, str | None]:
    """Map complex names of `units` to those of `other_units`, where the pairing is one to one."""
    names = {unit.complex_name for unit in units}
    other_names = {unit.complex_name for unit in other_units}
    if len(names) == len(other_names) == 1:
        return {names.pop(): other_names.pop()}
    matches: dict[str | None, str | None] = {}
    for is_match in (str.__eq__, is_either_contained):
        pairs = [
            (name, other_name)
            for name in filter(None, names - matches.keys())
            for other_name in filter(None, other_names - set(matches.values()))
            if is_match(normalize_complex_name(name), normalize_complex_name(other_name))
        ]
        for name, other_name in pairs:
            if sum(pair[0] == name or pair[1] == other_name for pair in pairs) == 1:
                matches[name] = other_name
    return matches


def normalize_complex_name(name: str) -> str:
    return GENERIC_NAME_PATTERN.sub("", remove_whitespace(name).upper())


def is_either_contained(first_name: str, second_name: str) -> bool:
    """Numbers must match whole: A1 is not part of A10 or A1-2."""
    shorter, longer = sorted((first_name, second_name), key=len)
    start = r"(?<![\d-])" if shorter[:1].isdigit() else ""
    return len(shorter) > 1 and bool(re.search(rf"{start}{re.escape(shorter)}(?![\d-])", longer))


def parse_type_codes(unit_type: str | None) -> frozenset[str]:
    """Expand a label to single types: `24A,B` and `24AB` both give 24A and 24B."""
    label = TYPE_NOISE_PATTERN.sub(r"\1", remove_whitespace(unit_type or "").upper())
    codes: set[str] = set()
    size = ""
    for number, letters, suffix in TYPE_CODE_PATTERN.findall(label):
        size = number or size
        if size and (number or letters):
            codes.update(f"{size}{letter}{suffix}" for letter in split_type_letters(letters))
    return frozenset(codes or filter(None, [label]))


def split_type_letters(letters: str) -> list[str]:
    return list(letters) if letters and TYPE_LETTER_LIST_PATTERN.fullmatch(letters) else [letters]


def find_applicant_groups(text: str | None) -> set[str]:
    return set(APPLICANT_GROUP_PATTERN.findall(remove_whitespace(text or "")))


def get_label_text(unit: SupplyUnit) -> str:
    return remove_whitespace(f"{unit.unit_type or ''}{unit.category or ''}")


def is_accessible_unit(unit: SupplyUnit) -> bool:
    return bool(ACCESSIBLE_UNIT_PATTERN.search(get_label_text(unit)))


def get_area_difference(first: SupplyUnit, second: SupplyUnit) -> float | None:
    if first.exclusive_area_m2 is None or second.exclusive_area_m2 is None:
        return None
    return abs(first.exclusive_area_m2 - second.exclusive_area_m2)


def has_same_area(first: SupplyUnit, second: SupplyUnit) -> bool:
    difference = get_area_difference(first, second)
    return difference is not None and round(difference, 4) <= AREA_ROUNDING_M2


def has_same_type(first: SupplyUnit, second: SupplyUnit) -> bool:
    if first.unit_type is None or second.unit_type is None:
        return has_same_area(first, second)
    shared_codes = parse_type_codes(first.unit_type) & parse_type_codes(second.unit_type)
    return bool(shared_codes) and (get_area_difference(first, second) or 0) < MAX_AREA_DIFFERENCE_M2


def find_matching_units(
    unit: SupplyUnit,
    candidates: Sequence[SupplyUnit],
    is_same_home: Callable[[SupplyUnit, SupplyUnit], bool] = has_same_type,
) -> list[SupplyUnit]:
    """Return the `candidates`, all of one complex, that have the type and category of `unit`."""
    matches = filter_by_applicant_group(
        unit, [candidate for candidate in candidates if is_same_home(unit, candidate)]
    )
    # Accessible homes can share their type with ordinary ones, and still have a row of their own.
    preferred = [
        match for match in matches if is_accessible_unit(match) == is_accessible_unit(unit)
    ]
    return [
        match
        for match in matches
        if match in preferred or not any(is_same_home(match, other) for other in preferred)
    ]


def filter_by_applicant_group(unit: SupplyUnit, candidates: list[SupplyUnit]) -> list[SupplyUnit]:
    """A row that names no applicant group applies to every group that has no row of its own."""
    label_text = get_label_text(unit)
    groups = find_applicant_groups(label_text)
    identical, overlapping, unrestricted = [], [], []
    for candidate in candidates:
        candidate_groups = find_applicant_groups(get_label_text(candidate))
        if unit.category and get_label_text(candidate) == label_text:
            identical.append(candidate)
        elif groups & candidate_groups:
            overlapping.append(candidate)
        elif not candidate_groups:
            unrestricted.append(candidate)
    return identical or overlapping or unrestricted or ([] if groups else candidates)
