import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.collector.pdf.supply.numbers import parse_amount, parse_area, parse_count, parse_money_unit

amounts = st.integers(min_value=1, max_value=10**11)
money_units = st.sampled_from([1, 1_000, 10_000])


@pytest.mark.parametrize(
    ("text", "krw_per_unit", "expected"),
    [
        ("45,220", 1_000, 45_220_000),
        ("2,500 만원", 1, 25_000_000),
        ("914,500원", 1_000, 914_500),
        ("102.524,000", 1, 102_524_000),
        ("45.220", 1_000, None),
        ("10~20만원", 1, None),
        ("1,23,456", 1, None),
        ("(+)58,000", 1, None),
        ("시세의 40%", 1, None),
        ("0", 1, None),
    ],
)
def test_parses_one_amount_or_nothing(text, krw_per_unit, expected):
    assert parse_amount(text, krw_per_unit) == expected


@given(amounts, money_units, st.sampled_from(["{}", "{:,}", " {:,} "]))
def test_reads_back_any_formatted_amount(amount, krw_per_unit, template):
    assert parse_amount(template.format(amount), krw_per_unit) == amount * krw_per_unit


@given(amounts, amounts, st.sampled_from(["~", " ~ ", "-", "/", " ", "\n", "→", ", "]), money_units)
def test_never_merges_two_amounts(first, second, separator, krw_per_unit):
    assert parse_amount(f"{first:,}{separator}{second:,}", krw_per_unit) is None


@given(st.text() | st.text(alphabet="0123456789,. ~천만원"), money_units)
def test_returns_a_positive_amount_or_none_for_any_text(text, krw_per_unit):
    amount = parse_amount(text, krw_per_unit)

    assert amount is None or amount > 0


@pytest.mark.parametrize(
    ("label", "expected"),
    [
        ("임대보증금(천원)", 1_000),
        ("월 임대료 (원)", 1),
        ("[단위 : 만 원]", 10_000),
        ("(단위: 천원, 원)", None),
        ("모집인원", None),
    ],
)
def test_parses_the_money_unit_of_a_label(label, expected):
    assert parse_money_unit(label) == expected


@pytest.mark.parametrize(
    ("text", "expected"), [("84.59㎡", 84.59), ("21.24.", 21.24), ("26.70/26.71", None)]
)
def test_parses_one_area_or_nothing(text, expected):
    assert parse_area(text) == expected


@pytest.mark.parametrize(("text", "expected"), [("1,614", 1614), ("7명", 7), ("12 30", None)])
def test_parses_one_count_or_nothing(text, expected):
    assert parse_count(text) == expected
