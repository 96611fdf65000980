import pytest

from app.health.service import record_failure, record_not_configured, record_success
from tests.support.api import open_api_client


async def fetch_states(api_client):
    report = (await api_client.get("/health")).raise_for_status().json()
    return {item["name"]: item["state"] for item in report["sources"] + report["pushPlatforms"]}


@pytest.mark.parametrize(
    ("name", "elapsed_minutes", "expected_state"),
    [
        ("gh_rental", 5, "ok"),
        ("gh_rental", 60, "failing"),
        ("molit_news", 60, "ok"),
        ("molit_news", 180, "failing"),
        ("fcm", 100_000, "ok"),
    ],
)
async def test_assesses_the_age_of_the_last_success(
    context, clock, api_client, name, elapsed_minutes, expected_state
):
    await record_success(context, name)
    clock.advance_time(minutes=elapsed_minutes)

    assert (await fetch_states(api_client))[name] == expected_state


async def test_reports_every_source_as_failing_if_no_worker_has_run(api_client):
    assert set((await fetch_states(api_client)).values()) == {"failing"}


async def test_reports_a_source_without_a_key_as_not_configured(context, api_client):
    await record_not_configured(context, "lh")

    assert (await fetch_states(api_client))["lh"] == "not_configured"


async def test_reports_a_failure_that_follows_a_recent_success(context, api_client):
    await record_success(context, "lh")
    await record_failure(context, "lh", "HTTP 500")

    assert (await fetch_states(api_client))["lh"] == "failing"


async def test_omits_a_feed_that_is_no_longer_configured(context, api_client):
    await record_success(context, "news:removed")

    assert "news:removed" not in await fetch_states(api_client)


async def test_omits_error_text(context, api_client):
    await record_failure(context, "lh", "internal-detail")

    assert "internal-detail" not in (await api_client.get("/health")).text


async def test_returns_503_while_the_database_is_down(proxied_settings, database_proxy, clock):
    await database_proxy.stop_database()

    async with open_api_client(proxied_settings, clock) as client:
        response = await client.get("/health")

    assert (response.status_code, response.json()["database"]) == (503, "failing")
