import pytest

from app.database import try_advisory_lock
from app.health.models import HealthRecord
from app.health.schemas import ComponentState
from app.prices.jobs import SOURCE_NAME
from app.prices.models import PriceMonth
from app.prices.store import list_due_keys, save_month
from dev.upstream.molit import render_page
from tests.prices.cache import get_price_items, get_prices, restrict_due_keys, run_price_job
from tests.prices.ministry import (
    JEONSE_KEY,
    SALE_KEY,
    FakeMinistry,
    build_rent_row,
    build_sale_row,
    render_gateway_error,
    render_result_code,
    render_rows,
)

OLDER_SALE_KEY = SALE_KEY._replace(month="2026-12")

FAILED_RESPONSES = [
    pytest.param(403, render_gateway_error("30"), id="unregistered key"),
    pytest.param(200, render_gateway_error("30"), id="gateway error with HTTP 200"),
    pytest.param(200, render_result_code("02"), id="provider error with HTTP 200"),
    pytest.param(200, b"<html><body>Maintenance</body></html>", id="error page with HTTP 200"),
    pytest.param(200, render_rows(build_sale_row())[:-40], id="truncated"),
    pytest.param(200, render_rows(build_sale_row(sggCd="41113")), id="another district"),
    pytest.param(429, b"API rate limit exceeded", id="rate limit"),
    pytest.param(500, render_rows(), id="empty month with HTTP 500"),
]


@pytest.fixture
def ministry():
    return FakeMinistry()


@pytest.fixture
async def stale_sale(context, ministry, clock):
    """SALE_KEY holds one sale and is the only key that is due."""
    await restrict_due_keys(context, SALE_KEY)
    ministry.rows_by_key[SALE_KEY] = [build_sale_row()]
    await run_price_job(context, ministry)
    clock.advance_time(days=1)


async def test_fills_newest_month_first(context):
    months = [key.month for key in await list_due_keys(context)]

    assert len(months) == 47 * 12 * 2
    assert months == sorted(months, reverse=True)


async def test_requests_district_codes_of_split_cities(context):
    district_codes = {key.district_code for key in await list_due_keys(context)}

    assert district_codes >= {"41192", "41194", "41196", "41591", "41593", "41595", "41597"}
    assert district_codes.isdisjoint({"41190", "41590"})


async def test_reads_every_page(context, ministry, api_client):
    await restrict_due_keys(context, JEONSE_KEY)
    ministry.rows_by_key[JEONSE_KEY] = [build_rent_row(deposit=str(n + 1)) for n in range(2091)]

    await run_price_job(context, ministry)

    items = await get_price_items(api_client, JEONSE_KEY)
    assert len({item["amountKrw"] for item in items}) == 2091
    assert len(ministry.requests) == 3


@pytest.mark.parametrize(
    "second_page",
    [
        pytest.param(render_result_code("02"), id="error"),
        pytest.param(render_result_code("03"), id="no data"),
        pytest.param(render_page([build_rent_row()] * 1001, 3, 1000), id="no rows"),
        pytest.param(render_page([build_rent_row()] * 1002, 2, 1000), id="changed totalCount"),
    ],
)
async def test_stores_no_partial_month(context, ministry, api_client, second_page):
    await restrict_due_keys(context, JEONSE_KEY)
    ministry.rows_by_key[JEONSE_KEY] = [build_rent_row()] * 1001
    ministry.override_response(JEONSE_KEY, second_page, page_number=2)

    await run_price_job(context, ministry)

    assert (await get_prices(api_client, JEONSE_KEY)).status_code == 404


@pytest.mark.parametrize(("status_code", "body"), FAILED_RESPONSES)
async def test_never_stores_error_as_empty_month(context, ministry, api_client, status_code, body):
    await restrict_due_keys(context, SALE_KEY)
    ministry.override_response(SALE_KEY, body, status_code)

    await run_price_job(context, ministry)

    assert (await get_prices(api_client, SALE_KEY)).status_code == 404


@pytest.mark.usefixtures("stale_sale")
@pytest.mark.parametrize(
    "body",
    [render_result_code("02"), render_result_code("03"), render_rows()],
    ids=["provider error", "no data", "obsolete district code"],
)
async def test_serves_stale_month_while_ministry_fails(context, ministry, api_client, body):
    ministry.override_response(SALE_KEY, body)

    await run_price_job(context, ministry)

    assert len(await get_price_items(api_client, SALE_KEY)) == 1


@pytest.mark.usefixtures("stale_sale")
async def test_removes_sale_that_is_cancelled_later(context, ministry, api_client):
    ministry.rows_by_key[SALE_KEY] = [build_sale_row(cdealType="O")]

    await run_price_job(context, ministry)

    assert await get_price_items(api_client, SALE_KEY) == []


async def test_keeps_one_active_sale_when_row_order_changes(context, ministry, api_client, clock):
    await restrict_due_keys(context, SALE_KEY)
    ministry.rows_by_key[SALE_KEY] = [build_sale_row(cdealType="O"), build_sale_row()]
    await run_price_job(context, ministry)
    ministry.rows_by_key[SALE_KEY].reverse()
    clock.advance_time(days=1)

    await run_price_job(context, ministry)

    assert len(await get_price_items(api_client, SALE_KEY)) == 1


@pytest.mark.parametrize("service_key", ["a+b/c==", "a%2Bb%2Fc%3D%3D"])
async def test_encodes_either_form_of_service_key_once(context, ministry, service_key):
    await restrict_due_keys(context, SALE_KEY)

    await run_price_job(context, ministry, data_go_kr_service_key=service_key)

    assert b"serviceKey=a%2Bb%2Fc%3D%3D&" in ministry.requests[0].url.query


@pytest.mark.parametrize(
    ("month", "elapsed_hours", "is_due"),
    [
        ("2026-10", 23, False),
        ("2026-10", 24, True),
        ("2026-09", 167, False),
        ("2026-09", 168, True),
    ],
)
async def test_refreshes_last_4_months_daily_and_older_months_weekly(
    context, clock, month, elapsed_hours, is_due
):
    key = SALE_KEY._replace(month=month)
    await save_month(context, key, [])

    clock.advance_time(hours=elapsed_hours)

    assert (key in await list_due_keys(context)) is is_due


async def test_failure_stops_only_its_own_service(context, ministry):
    await restrict_due_keys(context, SALE_KEY, JEONSE_KEY, OLDER_SALE_KEY)
    ministry.override_response(SALE_KEY, b"Forbidden", status_code=403)

    await run_price_job(context, ministry)

    assert ministry.requested_keys == [SALE_KEY, JEONSE_KEY]


async def test_failing_month_does_not_block_older_months(context, ministry):
    await restrict_due_keys(context, SALE_KEY, OLDER_SALE_KEY)
    ministry.rows_by_key[SALE_KEY] = [build_sale_row(dealAmount="")]

    await run_price_job(context, ministry)
    await run_price_job(context, ministry)

    assert ministry.requested_keys == [SALE_KEY, OLDER_SALE_KEY]


async def test_stays_within_daily_quota_across_runs(context, ministry):
    await run_price_job(context, ministry, price_requests_per_day=3)
    await run_price_job(context, ministry, price_requests_per_day=3)

    assert len(ministry.requests) == 3


@pytest.mark.parametrize(
    ("status_code", "body", "resume_time"),
    [
        (429, b"API rate limit exceeded", "2027-01-13T12:01:30"),
        (200, render_gateway_error("23"), "2027-01-13T12:01:30"),
        (429, b"API token quota exceeded", "2027-01-14T00:00"),
        (429, render_gateway_error("22"), "2027-01-14T00:00"),
    ],
)
@pytest.mark.parametrize(("offset_seconds", "is_resumed"), [(-1, False), (0, True)])
async def test_pauses_all_requests_when_ministry_reports_limit(
    context, ministry, clock, status_code, body, resume_time, offset_seconds, is_resumed
):
    await restrict_due_keys(context, SALE_KEY, JEONSE_KEY)
    ministry.override_response(SALE_KEY, body, status_code)
    await run_price_job(context, ministry)
    ministry.response_overrides.clear()
    clock.set_korean_time(resume_time)
    clock.advance_time(seconds=offset_seconds)

    await run_price_job(context, ministry)

    assert (JEONSE_KEY in ministry.requested_keys) is is_resumed


async def test_skips_run_while_another_replica_holds_lock(context, ministry):
    async with try_advisory_lock(context.engine, SOURCE_NAME):
        await run_price_job(context, ministry)

    assert ministry.requests == []


async def test_deletes_month_that_left_the_range(context, ministry, session):
    await restrict_due_keys(context)
    expired_key = SALE_KEY._replace(month="2026-01")
    await save_month(context, expired_key, [])

    await run_price_job(context, ministry)

    assert await session.get(PriceMonth, expired_key._asdict()) is None


async def test_reports_missing_service_key(context, ministry, session):
    await run_price_job(context, ministry, data_go_kr_service_key=None)

    assert (await session.get(HealthRecord, SOURCE_NAME)).state is ComponentState.NOT_CONFIGURED


@pytest.mark.usefixtures("stale_sale")
@pytest.mark.parametrize(
    ("elapsed_minutes", "expected_state"), [(29, ComponentState.FAILING), (30, ComponentState.OK)]
)
async def test_reports_failure_until_retry_succeeds(
    context, ministry, session, clock, elapsed_minutes, expected_state
):
    ministry.override_response(SALE_KEY, render_rows())
    await run_price_job(context, ministry)
    ministry.response_overrides.clear()
    clock.advance_time(minutes=elapsed_minutes)

    await run_price_job(context, ministry)

    assert (await session.get(HealthRecord, SOURCE_NAME)).state is expected_state
