import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.collector.http_client import UpstreamError
from app.prices.molit import parse_transactions
from tests.prices.ministry import (
    build_rent_row,
    build_sale_row,
    render_gateway_error,
    render_result_code,
    render_rows,
)


def test_parses_sale():
    (transaction,) = parse_transactions(render_rows(build_sale_row()))

    assert transaction.model_dump(mode="json") == {
        "districtCode": "41111",
        "neighborhood": "정자동",
        "complexName": "솔빛 아파트",
        "dealType": "sale",
        "amountKrw": 650_000_000,
        "monthlyRentKrw": 0,
        "areaM2": 84.9,
        "floor": 12,
        "dealDate": "2027-01-05",
        "isRenewal": False,
        "isDirectDeal": False,
    }


@pytest.mark.parametrize(
    ("row", "attribute_name", "expected"),
    [
        (build_rent_row(), "deal_type", "jeonse"),
        (build_rent_row(), "amount_krw", 380_000_000),
        (build_rent_row(contractType="갱신"), "is_renewal", True),
        (build_rent_row(contractType=""), "is_renewal", False),
        (build_sale_row(dealingGbn="직거래"), "is_direct_deal", True),
        (build_sale_row(dealAmount="   78,900"), "amount_krw", 789_000_000),
        (build_sale_row(excluUseAr="126"), "area_m2", 126),
        (build_sale_row(floor="-1"), "floor", -1),
        (build_sale_row(floor=""), "floor", None),
        (build_sale_row(aptNm="숲&샘<1동,2동>"), "complex_name", "숲&샘<1동,2동>"),
        (build_sale_row(umdNm=" 화도읍  창현리"), "neighborhood", "화도읍 창현리"),
    ],
)
def test_parses_field(row, attribute_name, expected):
    (transaction,) = parse_transactions(render_rows(row))

    assert getattr(transaction, attribute_name) == expected


@given(st.integers(1, 9_999_999), st.sampled_from(["{:,}", "{}"]))
def test_converts_any_manwon_amount_to_krw(amount_manwon, template):
    body = render_rows(build_sale_row(dealAmount=template.format(amount_manwon)))

    assert parse_transactions(body)[0].amount_krw == amount_manwon * 10_000


@pytest.mark.parametrize(
    "row",
    [
        pytest.param(build_sale_row(cdealType="O", cdealDay="27.01.08"), id="cancelled"),
        pytest.param(build_sale_row(cdealType="O", cdealDay=""), id="cancelled without date"),
        pytest.param(build_rent_row(monthlyRent="35"), id="monthly rent"),
        pytest.param(build_rent_row(monthlyRent="1,200"), id="monthly rent with comma"),
        pytest.param(build_rent_row(deposit="0"), id="no deposit"),
    ],
)
def test_omits_row_that_is_neither_sale_in_force_nor_jeonse(row):
    assert parse_transactions(render_rows(row)) == []


def test_keeps_identical_rows():
    assert len(parse_transactions(render_rows(build_rent_row(), build_rent_row()))) == 2


@pytest.mark.parametrize("body", [render_rows(), render_result_code("03")])
def test_parses_empty_month(body):
    assert parse_transactions(body) == []


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        (build_sale_row(dealAmount=""), "dealAmount=''"),
        (build_sale_row(dealAmount="65.000"), "dealAmount='65.000'"),
        (build_sale_row(dealAmount="6,5"), "dealAmount='6,5'"),
        (build_sale_row(excluUseAr="0.00"), "excluUseAr='0.00'"),
        (build_sale_row(excluUseAr="nan"), "excluUseAr='nan'"),
        (build_sale_row(dealDay="32"), "dealDay=32"),
        (build_sale_row(aptNm=""), "aptNm=''"),
        (build_rent_row(monthlyRent=""), "monthlyRent=''"),
    ],
)
def test_names_item_and_field_of_invalid_value(row, expected_message):
    with pytest.raises(UpstreamError, match=f"item 2: .*{expected_message}"):
        parse_transactions(render_rows(build_sale_row(), row))


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        (render_gateway_error("30"), "DATA_GO_KR_SERVICE_KEY is not registered"),
        (render_result_code("02"), "result code 2"),
        (render_result_code("000"), "totalCount"),
        (b"<html><body>Maintenance</body></html>", "resultCode"),
        (b"Unauthorized", "not well-formed XML"),
        (b"", "not well-formed XML"),
        (render_rows(build_sale_row())[:-40], "not well-formed XML"),
    ],
)
def test_rejects_error_response(body, expected_message):
    with pytest.raises(UpstreamError, match=expected_message):
        parse_transactions(body)
