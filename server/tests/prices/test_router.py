import pytest

from app.prices.molit import parse_transactions
from app.prices.store import save_month, save_month_error
from tests.prices.cache import get_price_items, get_prices
from tests.prices.ministry import JEONSE_KEY, SALE_KEY, build_rent_row, build_sale_row, render_rows

MONTH_PARAMS = {"district": "41111", "month": "2027-01", "type": "sale"}
HISTORY_PARAMS = {
    "district": "41111",
    "type": "sale",
    "neighborhood": "정자동",
    "complexName": "솔빛 아파트",
}


async def save_rows(context, key, *rows):
    await save_month(context, key, parse_transactions(render_rows(*rows)))


async def get_history(api_client, **params):
    return await api_client.get("/prices/history", params=HISTORY_PARAMS | params)


async def test_lists_month_newest_first(context, api_client):
    await save_rows(context, SALE_KEY, build_sale_row(dealDay="2"), build_sale_row(dealDay="11"))

    items = await get_price_items(api_client, SALE_KEY)

    assert [item["dealDate"] for item in items] == ["2027-01-11", "2027-01-02"]


async def test_returns_no_items_for_month_without_transactions(context, api_client):
    await save_rows(context, SALE_KEY)

    assert await get_price_items(api_client, SALE_KEY) == []


async def test_returns_404_for_month_that_was_never_fetched(api_client):
    assert (await get_prices(api_client, SALE_KEY)).status_code == 404


async def test_stale_month_stays_provisional(context, api_client, clock):
    await save_rows(context, SALE_KEY)
    clock.advance_time(days=90)

    response = await get_prices(api_client, SALE_KEY)

    assert response.json()["isProvisional"] is True


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("district", "41110"),
        ("district", "11680"),
        ("district", "41111\x00"),
        ("month", "202701"),
        ("month", "2026-13"),
        ("month", "2027-02"),
        ("month", "2026-01"),
        ("type", "rent"),
    ],
)
async def test_rejects_invalid_parameter(api_client, name, value):
    response = await api_client.get("/prices", params=MONTH_PARAMS | {name: value})

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["query", name]


async def test_history_spans_12_months_newest_first(context, api_client):
    for year, month in [("2026", "01"), ("2026", "02"), ("2027", "01")]:
        row = build_sale_row(dealYear=year, dealMonth=month)
        await save_rows(context, SALE_KEY._replace(month=f"{year}-{month}"), row)

    response = await get_history(api_client)

    assert [item["dealDate"] for item in response.json()["items"]] == ["2027-01-05", "2026-02-05"]


@pytest.mark.parametrize(
    ("key", "row"),
    [
        pytest.param(SALE_KEY, build_sale_row(umdNm="천천동"), id="neighborhood"),
        pytest.param(SALE_KEY, build_sale_row(aptNm="솔빛 아파트 2차"), id="name"),
        pytest.param(JEONSE_KEY, build_rent_row(), id="deal type"),
        pytest.param(
            SALE_KEY._replace(district_code="41135"), build_sale_row(sggCd="41135"), id="district"
        ),
    ],
)
async def test_history_omits_transaction_that_differs_in_one_field(context, api_client, key, row):
    await save_rows(context, SALE_KEY)
    await save_rows(context, key, row)

    assert (await get_history(api_client)).json()["items"] == []


@pytest.mark.parametrize("complex_name", ["숲&샘<1동,2동>", "(627-41)", 'It\'s "100%" \\ $'])
async def test_history_matches_name_with_punctuation(context, api_client, complex_name):
    await save_rows(context, SALE_KEY, build_sale_row(), build_sale_row(aptNm=complex_name))

    response = await get_history(api_client, complexName=complex_name)

    assert [item["complexName"] for item in response.json()["items"]] == [complex_name]


async def test_history_normalizes_name(context, api_client):
    await save_rows(context, SALE_KEY, build_sale_row())

    response = await get_history(api_client, complexName=" 솔빛  아파트\x00")

    assert len(response.json()["items"]) == 1


async def test_history_lists_months_that_were_never_fetched(context, api_client):
    await save_rows(context, SALE_KEY)
    await save_month_error(context, SALE_KEY._replace(month="2026-12"), "HTTP 500")

    response = await get_history(api_client)

    assert response.json()["unavailableMonths"] == [f"2026-{n:02}" for n in range(12, 1, -1)]


async def test_history_returns_404_if_no_month_was_fetched(api_client):
    assert (await get_history(api_client)).status_code == 404
