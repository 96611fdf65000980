"""Selects the amounts that a list card shows."""

from math import inf

from app.announcements.content import SupplyUnit, UnitPrice


def find_lowest_prices(supply_units: list[SupplyUnit]) -> list[UnitPrice]:
    """Return the amounts of the cheapest row of each region, cheapest first.

    Each pair comes from one row: the lowest deposit with the lowest rent may not be on offer.
    """
    priced_units = [
        unit
        for unit in supply_units
        if unit.deposit_krw or unit.monthly_rent_krw or unit.sale_price_krw
    ]
    cheapest_unit_by_region: dict[str | None, SupplyUnit] = {}
    for unit in sorted(priced_units, key=get_price_sort_key):
        cheapest_unit_by_region.setdefault(unit.region_code, unit)
    return [UnitPrice(**dict(unit)) for unit in cheapest_unit_by_region.values()]


def get_price_sort_key(price: UnitPrice) -> tuple[float, float]:
    """Order by deposit or sale price, then by monthly rent. An unknown amount sorts last."""
    return (price.deposit_krw or price.sale_price_krw or inf, price.monthly_rent_krw or inf)
