"""Assembles the supply rows of an announcement from its count tables and price tables."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from app.announcements.content import SupplyUnit
from app.announcements.unit_matching import (
    find_matching_units,
    get_amounts,
    has_amounts,
    match_complex_names,
    parse_type_codes,
)
from app.collector.pdf.layout.blocks import Block
from app.collector.pdf.supply.captions import (
    apply_caption_label,
    apply_caption_type,
    is_excluded_caption,
)
from app.collector.pdf.supply.headers import DataTable, read_data_tables
from app.collector.pdf.supply.rows import read_table_units

MAX_PAGE_GAP = 1

Labels = tuple[str | None, str | None, str | None]


@dataclass(frozen=True)
class UnitTable:
    table: DataTable
    units: list[SupplyUnit]


def extract_supply_units(blocks: Sequence[Block]) -> list[SupplyUnit]:
    price_tables, count_tables = [], []
    for table in read_data_tables(blocks):
        units = read_labelled_units(table)
        if any(map(has_amounts, units)):
            price_tables.append(UnitTable(table, units))
        elif any(unit.units or (unit.unit_type and unit.exclusive_area_m2) for unit in units):
            count_tables.append(UnitTable(table, units))
    priced_units = merge_tables(select_standard_price_tables(price_tables))
    return join_counts(priced_units, merge_tables(count_tables))


def select_standard_price_tables(tables: list[UnitTable]) -> list[UnitTable]:
    """A rental can also print a deposit that replaces the rent, or a price for buying later."""
    rent_tables = [table for table in tables if any(unit.monthly_rent_krw for unit in table.units)]
    deposit_tables = [table for table in tables if any(unit.deposit_krw for unit in table.units)]
    return rent_tables or deposit_tables or tables


def read_labelled_units(table: DataTable) -> list[SupplyUnit]:
    if is_excluded_caption(table.caption):
        return []
    units = read_table_units(table)
    apply_caption_type(units, table.caption)
    return [unit for unit in units if unit.unit_type or unit.complex_name or unit.exclusive_area_m2]


def merge_tables(tables: list[UnitTable]) -> list[SupplyUnit]:
    """Return the distinct rows of `tables`, without those on whose amounts two tables disagree."""
    tables = select_section_tables(tables)
    variants_by_labels: defaultdict[Labels, list[list[SupplyUnit]]] = defaultdict(list)
    for unit_table in tables:
        if len(tables) > 1:
            apply_caption_label(unit_table.units, unit_table.table.caption)
        for labels, units in group_by_labels(unit_table.units).items():
            variants_by_labels[labels].append(collapse_rows(units))
    return [
        unit
        for variants in variants_by_labels.values()
        if len({tuple(map(get_amounts, units)) for units in variants}) == 1
        for unit in variants[0]
    ]


def select_section_tables(tables: list[UnitTable]) -> list[UnitTable]:
    """Keep the first table, those directly after it, and later ones that repeat its header."""
    selected = tables[:1]
    for candidate in tables[1:]:
        last_page_number = selected[-1].table.rows[-1][-1].page_number
        is_adjacent = candidate.table.rows[0][0].page_number <= last_page_number + MAX_PAGE_GAP
        if is_adjacent or candidate.table.header_paths == tables[0].table.header_paths:
            selected.append(candidate)
    return selected


def group_by_labels(units: list[SupplyUnit]) -> dict[Labels, list[SupplyUnit]]:
    units_by_labels = defaultdict(list)
    for unit in units:
        units_by_labels[unit.complex_name, unit.unit_type, unit.category].append(unit)
    return units_by_labels


def collapse_rows(units: list[SupplyUnit]) -> list[SupplyUnit]:
    """Reduce the grid rows of one complex, type and category to one row for each price.

    Sale prices differ by floor, so they are reduced to the lowest one.
    """
    units_by_amounts: dict[object, SupplyUnit] = {}
    for unit in list(filter(has_amounts, units)) or units:
        units_by_amounts.setdefault(get_amounts(unit), unit)
    variants = list(units_by_amounts.values())
    if len(variants) > 1 and variants[0].sale_price_krw:
        cheapest = min(variants, key=lambda unit: unit.sale_price_krw or 0)
        variants = [cheapest.model_copy(update={"is_minimum_amount": True})]
    if len(variants) == 1 and len({unit.units for unit in units}) > 1:
        return [variants[0].model_copy(update={"units": None})]
    return variants


def join_counts(priced_units: list[SupplyUnit], count_units: list[SupplyUnit]) -> list[SupplyUnit]:
    """Complete `priced_units` from a separate table of areas and counts, whose other rows follow.

    Several prices for one counted row each repeat its count.
    """
    complex_names = match_complex_names(priced_units, count_units)
    joined_units: list[SupplyUnit] = []
    for unit in priced_units:
        candidates = [
            candidate
            for candidate in count_units
            if (unit.complex_name, candidate.complex_name) in complex_names.items()
        ]
        matches = find_matching_units(unit, candidates)
        matches = matches or find_matching_units(unit, candidates, has_variant_type)
        if matches:
            complete_unit(unit, matches)
            joined_units += matches
    return priced_units + [unit for unit in count_units if unit not in joined_units and unit.units]


def has_variant_type(unit: SupplyUnit, candidate: SupplyUnit) -> bool:
    """A price table can say 55B where the table of areas lists only its variant 55BL."""
    base_codes = {
        code[:-1] for code in parse_type_codes(candidate.unit_type) if code[-2:].isalpha()
    }
    return bool(base_codes & parse_type_codes(unit.unit_type))


def complete_unit(unit: SupplyUnit, matches: list[SupplyUnit]) -> None:
    first = matches[0]
    unit.complex_name = unit.complex_name or first.complex_name
    if len({match.exclusive_area_m2 for match in matches}) == 1:
        unit.exclusive_area_m2 = unit.exclusive_area_m2 or first.exclusive_area_m2
    if len(matches) == 1 and parse_type_codes(unit.unit_type) == parse_type_codes(first.unit_type):
        unit.units = unit.units or first.units
