import pytest

from app.announcements.combined_supply import combine_supply_units
from app.announcements.content import SupplyUnit

SUWON, HANAM = "41110", "41450"


def build_source_unit(**overrides):
    fields = {
        "complex_name": "수원 까치 경기행복주택",
        "region_code": SUWON,
        "district_code": "41117",
    }
    fields |= {"unit_type": "26A", "exclusive_area_m2": 26.95, "units": 10}
    return SupplyUnit(**(fields | overrides))


def build_pdf_unit(**overrides):
    fields = {"complex_name": "수원까치", "unit_type": "26A", "units": 10}
    fields |= {"deposit_krw": 40_000_000, "pdf_page_number": 3}
    return SupplyUnit(**(fields | overrides))


def combine_fields(field_names, source_units, pdf_units):
    units = combine_supply_units(source_units, pdf_units, [SUWON, HANAM])
    return [tuple(getattr(unit, name) for name in field_names) for unit in units]


def test_adds_amounts_to_the_source_row_and_keeps_its_location():
    units = combine_supply_units([build_source_unit()], [build_pdf_unit()], [SUWON])

    assert units == [build_source_unit(deposit_krw=40_000_000, pdf_page_number=3)]


def test_counts_a_row_with_several_prices_once():
    source_units = [
        build_source_unit(category="청년"),
        build_source_unit(category="대학생", units=4),
    ]
    pdf_units = [
        build_pdf_unit(category="대학생, 청년(소득 없음)"),
        build_pdf_unit(category="청년(소득 있음)", deposit_krw=42_000_000),
    ]

    assert combine_fields(["category", "units", "deposit_krw"], source_units, pdf_units) == [
        ("청년(소득 없음)", 10, 40_000_000),
        ("청년(소득 있음)", None, 42_000_000),
        ("대학생", 4, 40_000_000),
    ]


@pytest.mark.parametrize(
    "difference",
    [
        {"unit_type": "26B", "exclusive_area_m2": 26.95},
        {"category": "고령자"},
        {"exclusive_area_m2": 36.1},
    ],
    ids=["type", "category", "area"],
)
def test_shows_an_unmatched_price_on_its_own_row_without_a_count(difference):
    source_units = [build_source_unit(category="청년")]

    rows = combine_fields(["units", "deposit_krw"], source_units, [build_pdf_unit(**difference)])

    assert rows == [(10, None), (None, 40_000_000)]


def test_does_not_guess_the_complex_of_an_unnamed_price():
    source_units = [
        build_source_unit(complex_name="까치1"),
        build_source_unit(complex_name="까치2"),
    ]

    rows = combine_fields(
        ["complex_name", "deposit_krw"], source_units, [build_pdf_unit(complex_name=None)]
    )

    assert rows == [("까치1", None), ("까치2", None), (None, 40_000_000)]


def test_gives_an_accessible_home_its_own_price():
    source_units = [build_source_unit(category="주거약자"), build_source_unit()]
    pdf_units = [
        build_pdf_unit(),
        build_pdf_unit(unit_type="26A(주거약자)", deposit_krw=39_000_000),
    ]

    assert combine_fields(["deposit_krw"], source_units, pdf_units) == [
        (39_000_000,),
        (40_000_000,),
    ]


def test_matches_by_area_when_the_source_uses_an_internal_type_code():
    source_units = [build_source_unit(unit_type="39.7500")]
    pdf_units = [build_pdf_unit(exclusive_area_m2=26.9512)]

    rows = combine_fields(["unit_type", "units", "deposit_krw"], source_units, pdf_units)

    assert rows == [("26A", 10, 40_000_000)]


def test_keeps_the_exact_amounts_of_the_source():
    source_units = [build_source_unit(deposit_krw=41_000_000)]

    assert combine_supply_units(source_units, [build_pdf_unit()], [SUWON]) == source_units


def test_replaces_the_minimum_of_a_complex_with_its_types():
    summary = build_source_unit(
        unit_type=None, exclusive_area_m2=None, deposit_krw=40_000_000, is_minimum_amount=True
    )

    rows = combine_fields(
        ["unit_type", "district_code", "is_minimum_amount"], [summary], [build_pdf_unit()]
    )

    assert rows == [("26A", "41117", False)]


def test_drops_the_minimum_row_of_a_complex_whose_types_have_amounts():
    minimum = build_source_unit(
        unit_type=None,
        exclusive_area_m2=None,
        units=None,
        deposit_krw=40_000_000,
        is_minimum_amount=True,
    )

    rows = combine_fields(["unit_type"], [build_source_unit(), minimum], [build_pdf_unit()])

    assert rows == [("26A",)]


def test_counts_a_pdf_type_once_when_the_source_has_no_rows():
    pdf_units = [build_pdf_unit(category="가군"), build_pdf_unit(category="나군")]

    assert combine_fields(["units"], [], pdf_units) == [(10,), (None,)]


def test_locates_pdf_rows_by_their_complex_names():
    pdf_units = [build_pdf_unit(complex_name="하남시"), build_pdf_unit(complex_name="까치마을")]

    assert combine_fields(["region_code"], [], pdf_units) == [(HANAM,), (None,)]


def test_does_not_give_a_type_the_price_of_its_variant():
    pdf_units = [build_pdf_unit(), build_pdf_unit(unit_type="26AS", deposit_krw=39_000_000)]

    rows = combine_fields(["unit_type", "deposit_krw"], [build_source_unit()], pdf_units)

    assert rows == [("26A", 40_000_000), ("26AS", 39_000_000)]
