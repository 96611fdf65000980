"""Runs the price job and parser on captures of the ministry's transaction APIs."""

import csv
import json
from statistics import median

import pytest

from app.prices.molit import ResultCodeError, parse_transactions
from app.prices.months import MonthKey
from app.prices.schemas import DealType
from tests.prices.cache import get_price_items, get_prices, restrict_due_keys, run_price_job
from tests.prices.ministry import FakeMinistry


def read_rows(path):
    text = path.read_text(encoding="utf-8")
    if path.suffix == ".csv":
        return list(csv.DictReader(text.splitlines()))
    return json.loads(text)["items"]


def parse_month_key(file_name):
    service, district_code, month = file_name.replace("_dev", "").split("_")[:3]
    deal_type = DealType.JEONSE if service == "rent" else DealType.SALE
    return MonthKey(district_code, deal_type, f"{month[:4]}-{month[4:6]}")


def summarize_items(items):
    """Return the item count and the median KRW per m²."""
    prices_per_m2 = [item["amountKrw"] / item["areaM2"] for item in items]
    return len(items), round(median(prices_per_m2)) if items else None


@pytest.mark.parametrize(
    ("file_name", "expected_summary"),
    [
        ("rent_41360_202610.rows.json", (1103, 4_018_556)),
        ("rent_41800_202610.rows.json", (9, 1_543_385)),
        ("trade_41360_202610.rows.json", (740, 5_652_741)),
        ("trade_41360_202610_fetched_20261031.rows.json", (565, 5_589_090)),
        ("trade_41597_202601.rows.json", (961, 9_515_848)),
        ("trade_41800_202610.rows.json", (16, 1_368_929)),
        ("trade_dev_41192_202312.rows.csv", (130, 6_751_448)),
        ("trade_dev_41463_202404.rows.csv", (375, 5_896_003)),
    ],
)
async def test_serves_captured_month(
    samples_directory, context, api_client, clock, file_name, expected_summary
):
    key = parse_month_key(file_name)
    clock.set_korean_time(f"{key.month}-28T12:00")
    await restrict_due_keys(context, key)
    ministry = FakeMinistry()
    ministry.rows_by_key[key] = read_rows(samples_directory / "molit" / file_name)

    await run_price_job(context, ministry)

    assert summarize_items(await get_price_items(api_client, key)) == expected_summary


async def test_rejects_city_code_for_which_ministry_has_no_rows(
    samples_directory, api_client, clock
):
    path = samples_directory / "molit" / "trade_41590_202601.rows.json"
    clock.set_korean_time("2026-08-06T12:00")

    response = await get_prices(api_client, parse_month_key(path.name))

    assert (read_rows(path), response.status_code) == ([], 422)


@pytest.mark.parametrize(
    ("file_name", "expected_summary"),
    [
        ("rent_official_example.xml", (1, 8_340_284)),
        ("trade_11680_202606_page1.xml", (2, 37_766_072)),
        ("trade_dev_11680_202609.xml", (124, 35_556_283)),
        ("trade_dev_empty.xml", (0, None)),
    ],
)
def test_parses_captured_response(samples_directory, file_name, expected_summary):
    transactions = parse_transactions((samples_directory / "molit" / file_name).read_bytes())

    assert summarize_items([item.model_dump() for item in transactions]) == expected_summary


def test_rejects_captured_key_error(samples_directory):
    body = (samples_directory / "molit" / "error_key_not_registered.xml").read_bytes()

    with pytest.raises(ResultCodeError, match="result code 30"):
        parse_transactions(body)
