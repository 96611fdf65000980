"""Joins LH's supply rows, which rarely have amounts, with 마이홈's minimums per complex."""

import re

from app.announcements.content import SupplyUnit
from app.text import remove_whitespace


def add_minimum_amounts(units: list[SupplyUnit], summaries: list[SupplyUnit]) -> list[SupplyUnit]:
    """Keep each minimum as a row of its own: it is not the price of any particular unit type."""
    if not units:
        return summaries
    if all(unit.deposit_krw or unit.sale_price_krw for unit in units):
        return units
    return units + [
        # The count is dropped because `units` already includes those homes.
        summary.model_copy(
            update={"units": None, "complex_name": match_complex_name(summary, summaries, units)}
        )
        for summary in summaries
        if summary.is_minimum_amount
    ]


def match_complex_name(
    summary: SupplyUnit, summaries: list[SupplyUnit], units: list[SupplyUnit]
) -> str | None:
    """Return the name that `units` use for the complex of `summary`, if it is unambiguous."""
    names = {unit.complex_name for unit in units if unit.complex_name}
    if len(names) > 1 or len(summaries) > 1:
        names = {name for name in names if contains_name(name, summary.complex_name or "")}
    return names.pop() if len(names) == 1 else summary.complex_name


def contains_name(full_name: str, short_name: str) -> bool:
    """Numbers must match whole: 한라1 is not part of 한라12."""
    pattern = rf"(?<![\dA-Za-z]){re.escape(remove_whitespace(short_name))}(?![\d-])"
    return bool(short_name) and re.search(pattern, remove_whitespace(full_name)) is not None
