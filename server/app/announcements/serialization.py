"""Converts stored announcements to response bodies."""

from datetime import date
from math import inf

from app.announcements.combined_content import combine_content
from app.announcements.content import SupplyUnit, UnitPrice
from app.announcements.models import Announcement
from app.announcements.schemas import AnnouncementDetail, AnnouncementSummary
from app.announcements.status import derive_status


def build_summary(announcement: Announcement, today: date) -> AnnouncementSummary:
    return AnnouncementSummary(
        **announcement.model_dump(exclude={"source_content", "pdf_content"}),
        status=derive_status(announcement, today),
        lowest_prices=find_lowest_prices(combine_content(announcement).supply_units),
    )


def build_detail(announcement: Announcement, today: date) -> AnnouncementDetail:
    return AnnouncementDetail(
        **dict(build_summary(announcement, today)), **dict(combine_content(announcement))
    )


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
