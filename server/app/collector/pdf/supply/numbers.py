"""Parses the amounts, areas and counts in table cells. Anything but one number gives None."""

import re

from app.text import remove_whitespace

KRW_PER_UNIT = {"원": 1, "천원": 1_000, "만원": 10_000, "백만원": 1_000_000}
UNIT_NAMES = "|".join(KRW_PER_UNIT)
MONEY_UNIT_PATTERN = re.compile(rf"(?:[(\[:,/]|단위)({UNIT_NAMES})(?![가-힣])")
INTEGER = r"[0-9]{1,3}(?:,[0-9]{3}){1,4}|[0-9]{1,13}"
AMOUNT_PATTERN = re.compile(rf"({INTEGER})({UNIT_NAMES})?")
COUNT_PATTERN = re.compile(rf"({INTEGER})(?:호|세대|명)?")
AREA_PATTERN = re.compile(r"([0-9]{1,3}(?:\.[0-9]{1,4})?)\.?(?:㎡|m2|m²)?")


def parse_money_unit(text: str) -> int | None:
    """Return the won per unit of a label such as `(천원)`, unless it names several units."""
    unit_names = set(MONEY_UNIT_PATTERN.findall(remove_whitespace(text)))
    return KRW_PER_UNIT[unit_names.pop()] if len(unit_names) == 1 else None


def parse_amount(text: str, krw_per_unit: int) -> int | None:
    """Return a positive amount in won. A unit in `text` overrides `krw_per_unit`."""
    # Any other space can separate two amounts, so it is kept and fails the match.
    amount_text = re.sub(r"\s+(?=[백천만원])", "", text.strip())
    if krw_per_unit == 1 and re.fullmatch(r"[0-9.,]+", amount_text):
        # The won has no fractions, so the period is a mistyped thousands separator.
        amount_text = amount_text.replace(".", ",")
    match = AMOUNT_PATTERN.fullmatch(amount_text)
    if match is None:
        return None
    digits, unit_name = match.groups()
    return int(digits.replace(",", "")) * KRW_PER_UNIT.get(unit_name, krw_per_unit) or None


def parse_area(text: str) -> float | None:
    match = AREA_PATTERN.fullmatch(remove_whitespace(text))
    return float(match[1]) if match else None


def parse_count(text: str) -> int | None:
    match = COUNT_PATTERN.fullmatch(text)
    return int(match[1].replace(",", "")) if match else None
