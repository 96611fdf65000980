import pytest

from app.announcements.content import SupplyUnit, UnitPrice
from app.announcements.lowest_prices import find_lowest_prices


def test_takes_the_deposit_and_the_rent_from_one_row():
    units = [
        SupplyUnit(deposit_krw=50_000_000, monthly_rent_krw=100_000),
        SupplyUnit(deposit_krw=25_000_000, monthly_rent_krw=200_000),
    ]

    prices = find_lowest_prices(units)

    assert prices == [UnitPrice(deposit_krw=25_000_000, monthly_rent_krw=200_000)]


@pytest.mark.parametrize("amount_field", ["deposit_krw", "sale_price_krw", "monthly_rent_krw"])
def test_lists_each_region_once_with_the_cheapest_first(amount_field):
    rows = [("41110", 30), ("41450", 20), ("41110", 40), ("41450", 50)]
    units = [SupplyUnit(region_code=code, **{amount_field: amount}) for code, amount in rows]

    prices = find_lowest_prices(units)

    pairs = [(price.region_code, getattr(price, amount_field)) for price in prices]
    assert pairs == [("41450", 20), ("41110", 30)]


def test_prefers_the_lower_known_rent_between_equal_deposits():
    units = [SupplyUnit(deposit_krw=1000, monthly_rent_krw=rent) for rent in (None, 30, 20)]

    assert find_lowest_prices(units)[0].monthly_rent_krw == 20


def test_omits_rows_without_an_amount():
    assert find_lowest_prices([SupplyUnit(region_code="41110", units=10)]) == []
