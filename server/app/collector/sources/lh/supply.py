"""Reads the `dsListNN` data sets of LH's supply API."""

import re
from collections.abc import Mapping

from app.announcements.content import SupplyUnit
from app.collector.sources.data_go_kr import Record
from app.collector.sources.lh.envelope import DataSets
from app.collector.supply import assign_location, parse_decimal, parse_integer, split_unit_label
from app.regions.matching import Location, is_outside_gyeonggi, locate_address, locate_name

SUPPLY_DATA_SET_PATTERN = re.compile(r"dsList\d*")
# Some 매입임대 rows have their district only in the name: `매입다가구(인천계양구)`.
DISTRICT_SUFFIX_PATTERN = re.compile(r"매입.*\(([가-힣 ]+[시군구])\)$")


def parse_supply_units(data_sets: DataSets, addresses: Mapping[str, str]) -> list[SupplyUnit]:
    """Return the rows that are not in another province. `addresses` is keyed by complex name."""
    common_location = find_common_location(addresses)
    units = []
    for data_set_name in sorted(filter(SUPPLY_DATA_SET_PATTERN.fullmatch, data_sets)):
        # Sales of vacant rental units put their price in the deposit field, and relabel it.
        is_sale = any("분양" in labels["LS_GMY"] for labels in data_sets[f"{data_set_name}Nm"])
        for record in data_sets[data_set_name]:
            unit = parse_supply_record(record, is_sale)
            name = unit.complex_name or ""
            address = addresses.get(name) or read_district_name(record, name)
            if unit != SupplyUnit() and not is_outside_gyeonggi(address):
                location = locate_address(address) or common_location or locate_name(name)
                units.append(assign_location(unit, location))
    return units


def read_district_name(record: Record, complex_name: str) -> str:
    match = DISTRICT_SUFFIX_PATTERN.search(complex_name)
    return read_first(record, "SGG_NM", "CNP_NM") or (match[1] if match else "")


def find_common_location(addresses: Mapping[str, str]) -> Location | None:
    """The detail and supply APIs can name one complex differently, so a join by name can fail."""
    locations = {locate_address(address) for address in addresses.values()}
    return locations.pop() if len(locations) == 1 else None


def parse_supply_record(record: Record, is_sale: bool) -> SupplyUnit:
    unit_type, category = split_unit_label(read_first(record, "HTY_NNA", "HTY_NM", "HTY_DS_NM"))
    complex_name = read_first(record, "SBD_LGO_NM", "BZDT_NM", "DNG_HS_ADR", "SGG_NM", "CNP_NM")
    amount = parse_integer(record["LS_GMY"])
    return SupplyUnit(
        complex_name=complex_name or None,
        unit_type=unit_type,
        category=category,
        exclusive_area_m2=parse_decimal(read_first(record, "DDO_AR", "RSDN_DDO_AR")),
        units=parse_integer(read_first(record, "NOW_HSH_CNT", "SIL_HSH_CNT", "LTR_SPL_RMNO")),
        deposit_krw=None if is_sale else amount,
        monthly_rent_krw=parse_integer(read_first(record, "RFE", "MM_RFE")),
        sale_price_krw=amount if is_sale else parse_integer(record["SIL_AMT"]),
    )


def read_first(record: Record, *field_names: str) -> str:
    """Each back end and supply type has its own name for the same field."""
    return next((record[name] for name in field_names if record[name]), "")
