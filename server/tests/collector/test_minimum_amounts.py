from app.announcements.content import SupplyUnit
from app.collector.minimum_amounts import add_minimum_amounts


def build_minimum(complex_name):
    return SupplyUnit(complex_name=complex_name, deposit_krw=1_000_000, is_minimum_amount=True)


def test_minimum_takes_the_name_of_its_own_complex_only():
    units = [SupplyUnit(complex_name="까치1 국민임대"), SupplyUnit(complex_name="까치12 국민임대")]

    combined_units = add_minimum_amounts(units, [build_minimum("까치 1"), build_minimum("제비")])

    assert [unit.complex_name for unit in combined_units[2:]] == ["까치1 국민임대", "제비"]


def test_omits_minimums_when_every_row_has_its_amount():
    units = [SupplyUnit(complex_name="까치", deposit_krw=2_000_000)]

    assert add_minimum_amounts(units, [build_minimum("까치")]) == units
