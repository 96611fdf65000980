"""Joins the PDF's amounts to the source's supply rows, where the match is unambiguous."""

import re

from app.announcements.content import SupplyUnit
from app.announcements.unit_matching import (
    find_applicant_groups,
    find_matching_units,
    has_amounts,
    has_same_area,
    has_same_type,
    match_complex_names,
    parse_type_codes,
)
from app.collector.supply import assign_location
from app.regions.matching import locate_name

LETTERED_TYPE_PATTERN = re.compile(r"[1-9]\d+ ?[A-Za-z]")
CATEGORY_SEPARATOR_PATTERN = re.compile(r", (?![^(]*\))")


def combine_supply_units(
    source_units: list[SupplyUnit], pdf_units: list[SupplyUnit], region_codes: list[str]
) -> list[SupplyUnit]:
    """A count appears on one row only, so the counts of the result can be summed."""
    if source_units and not any(map(has_amounts, pdf_units)):
        return source_units
    if not source_units:
        return locate_units(remove_repeated_counts(pdf_units), region_codes)
    pdf_names = match_complex_names(source_units, pdf_units)
    pdf_units_by_complex = group_by_complex(locate_units(pdf_units, region_codes))
    units = []
    for name, complex_units in group_by_complex(source_units).items():
        if name in pdf_names:
            units += combine_complex(complex_units, pdf_units_by_complex.pop(pdf_names[name]))
        else:
            units += complex_units
    if all(map(has_amounts, units)):
        return units
    unjoined_units = [unit for group in pdf_units_by_complex.values() for unit in group]
    return units + [remove_count(unit) for unit in unjoined_units if has_amounts(unit)]


def group_by_complex(units: list[SupplyUnit]) -> dict[str | None, list[SupplyUnit]]:
    units_by_complex: dict[str | None, list[SupplyUnit]] = {}
    for unit in units:
        units_by_complex.setdefault(unit.complex_name, []).append(unit)
    return units_by_complex


def combine_complex(
    source_units: list[SupplyUnit], pdf_units: list[SupplyUnit]
) -> list[SupplyUnit]:
    """Priced PDF rows that match no source row follow with their own labels and no count."""
    candidates = [unit.model_copy(update=get_shared_fields(source_units)) for unit in pdf_units]
    if all(map(has_exact_amounts, source_units)) or not any(map(has_amounts, candidates)):
        return source_units
    if len(source_units) == 1 and is_complex_summary(source_units[0]):
        return remove_repeated_counts(candidates)
    units, joined_units = [], []
    for unit in source_units:
        matches = find_pdf_units(unit, candidates)
        joined_units += matches
        if any(map(has_amounts, matches)) and not has_exact_amounts(unit):
            first, *others = (create_variant(unit, match, len(matches)) for match in matches)
            units += [first, *map(remove_count, others)]
        # A row that only states the minimum of the complex is superseded by the PDF's amounts.
        elif unit.units or not is_complex_summary(unit):
            units.append(unit)
    return units + [
        remove_count(unit) for unit in candidates if has_amounts(unit) and unit not in joined_units
    ]


def get_shared_fields(source_units: list[SupplyUnit]) -> dict[str, str]:
    """Return the name and location fields on which all of `source_units` agree."""
    values_by_field = {
        field_name: {getattr(unit, field_name) for unit in source_units}
        for field_name in ("complex_name", "region_code", "district_code")
    }
    return {
        field_name: value
        for field_name, (value, *other_values) in values_by_field.items()
        if value and not other_values
    }


def is_complex_summary(unit: SupplyUnit) -> bool:
    return unit.unit_type is None and unit.exclusive_area_m2 is None


def find_pdf_units(unit: SupplyUnit, candidates: list[SupplyUnit]) -> list[SupplyUnit]:
    """Compare areas where one side has an internal code, or a size without a letter."""
    if any(has_same_type(unit, candidate) for candidate in candidates):
        return find_matching_units(unit, candidates)
    comparable_units = [
        candidate
        for candidate in candidates
        if not (has_lettered_type(unit) and has_lettered_type(candidate))
    ]
    return find_matching_units(unit, comparable_units, has_same_area)


def has_lettered_type(unit: SupplyUnit) -> bool:
    return bool(LETTERED_TYPE_PATTERN.match(unit.unit_type or ""))


def has_exact_amounts(unit: SupplyUnit) -> bool:
    return has_amounts(unit) and not unit.is_minimum_amount


def create_variant(source_unit: SupplyUnit, pdf_unit: SupplyUnit, variant_count: int) -> SupplyUnit:
    """Keep the PDF's type where its amounts cover only some of the source row's types."""
    source_codes = parse_type_codes(source_unit.unit_type)
    is_covered = bool(source_codes) and source_codes <= parse_type_codes(pdf_unit.unit_type)
    unit_type = source_unit.unit_type if is_covered else pdf_unit.unit_type
    areas = [source_unit.exclusive_area_m2, pdf_unit.exclusive_area_m2]
    if variant_count > 1 and not is_covered:
        areas.reverse()
    return pdf_unit.model_copy(
        update={
            **get_shared_fields([source_unit]),
            "unit_type": unit_type or source_unit.unit_type,
            "category": combine_categories(source_unit.category, pdf_unit.category),
            "exclusive_area_m2": areas[0] or areas[1],
            "units": source_unit.units,
        }
    )


def combine_categories(source_category: str | None, pdf_category: str | None) -> str | None:
    """Narrow `대학생, 청년(소득 없음)` to the part that the source row is about."""
    if not source_category or not pdf_category:
        return source_category or pdf_category
    source_groups = find_applicant_groups(source_category)
    if source_groups and not find_applicant_groups(pdf_category):
        return f"{source_category}({pdf_category})"
    parts = CATEGORY_SEPARATOR_PATTERN.split(pdf_category)
    relevant_parts = [part for part in parts if find_applicant_groups(part) & source_groups]
    return ", ".join(relevant_parts or parts)


def remove_count(unit: SupplyUnit) -> SupplyUnit:
    return unit.model_copy(update={"units": None})


def remove_repeated_counts(pdf_units: list[SupplyUnit]) -> list[SupplyUnit]:
    """The extractor repeats the count of a type on each of its consecutive prices."""
    keys = [(unit.complex_name, unit.unit_type, unit.units) for unit in pdf_units]
    return [
        remove_count(unit) if index > 0 and keys[index] == keys[index - 1] else unit
        for index, unit in enumerate(pdf_units)
    ]


def locate_units(pdf_units: list[SupplyUnit], region_codes: list[str]) -> list[SupplyUnit]:
    """Take the region from the complex name, or from an announcement for one complex and city."""
    units_by_complex = group_by_complex(pdf_units)
    located_units = []
    for name, units in units_by_complex.items():
        location = locate_name(name or "")
        if location and location.region_code in region_codes:
            located_units += [assign_location(unit, location) for unit in units]
        elif len(region_codes) == len(units_by_complex) == 1:
            located_units += [
                unit.model_copy(update={"region_code": region_codes[0]}) for unit in units
            ]
        else:
            located_units += units
    return located_units
