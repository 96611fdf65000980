from datetime import date

import httpx
import pytest
from fastapi import FastAPI
from pydantic import SecretStr

from app.collector.http_client import open_upstream_client
from app.prices.molit import parse_rows
from app.prices.molit_client import MolitClient
from app.prices.months import MonthKey
from app.prices.schemas import DealType
from app.regions.table import DISTRICT_CODES
from dev.upstream.molit import router
from dev.upstream.molit_rows import generate_rows

TODAY = date(2027, 1, 13)


@pytest.mark.parametrize("deal_type", DealType)
async def test_serves_month_to_production_client(context, deal_type):
    app = FastAPI()
    app.include_router(router)

    async with open_upstream_client(context.settings, httpx.ASGITransport(app)) as upstream_client:
        client = MolitClient(context, upstream_client, SecretStr("test-key"))
        result = await client.fetch_month(MonthKey("41117", deal_type, "2024-05"))

    expected_rows = generate_rows("41117", deal_type, date(2024, 5, 1), TODAY)
    assert result.transactions == parse_rows(expected_rows)


@pytest.mark.parametrize("deal_type", DealType)
def test_generates_transactions_for_every_district(deal_type):
    empty_district_codes = [
        district_code
        for district_code in DISTRICT_CODES
        if not parse_rows(generate_rows(district_code, deal_type, date(2026, 11, 1), TODAY))
    ]

    assert empty_district_codes == []


@pytest.mark.parametrize("month_start", [date(2027, 1, 1), date(2026, 12, 1)])
def test_generates_no_recent_jeonse_for_yeoncheon(month_start):
    assert parse_rows(generate_rows("41800", DealType.JEONSE, month_start, TODAY)) == []


def test_generates_no_future_transaction():
    transactions = parse_rows(generate_rows("41117", DealType.SALE, date(2027, 1, 1), TODAY))

    assert max(item.deal_date for item in transactions) < TODAY
