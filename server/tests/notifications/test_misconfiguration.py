import pytest
from pydantic import HttpUrl

from app.devices.enums import GATEWAY_NAMES
from dev.push_gateway.credentials import write_apns_key_file, write_service_account_file
from tests.notifications.support import (
    TOKEN,
    get_health_record,
    override_settings,
    publish_announcement,
    register_device,
    run_push_jobs_once,
)

FAULTS = [
    ("android", "fcm_service_account_file"),
    ("android", "fcm_base_url"),
    ("ios", "apns_key_file"),
    ("ios", "apns_key_id"),
    ("ios", "apns_team_id"),
    ("ios", "apns_topic"),
    ("ios", "upstream_ca_file"),
]


@pytest.fixture
async def misconfigured_context(context, gateway, tmp_path_factory, platform, setting_name):
    """A context with a wrong value for `setting_name`, and one push queued for `platform`."""
    directory = tmp_path_factory.mktemp("wrong_credentials")
    wrong_values = {
        "fcm_service_account_file": write_service_account_file(directory, gateway.url),
        "fcm_base_url": HttpUrl(f"{gateway.url}/wrong"),
        "apns_key_file": write_apns_key_file(directory),
        "apns_key_id": "WRONGKEY01",
        "apns_team_id": "WRONGTEAM1",
        "apns_topic": "kr.wrong.app",
        "upstream_ca_file": None,
    }
    await register_device(context, platform=platform)
    await publish_announcement(context)
    return override_settings(context, **{setting_name: wrong_values[setting_name]})


@pytest.mark.parametrize(("platform", "setting_name"), FAULTS)
async def test_reports_misconfigured_platform_as_failing(misconfigured_context, platform):
    await run_push_jobs_once(misconfigured_context)

    record = await get_health_record(misconfigured_context, GATEWAY_NAMES[platform])
    assert record.state == "failing"


@pytest.mark.parametrize(("platform", "setting_name"), FAULTS)
async def test_delivers_push_after_configuration_is_corrected(
    context, misconfigured_context, clock, spy
):
    await run_push_jobs_once(misconfigured_context)
    clock.advance_time(minutes=1)

    await run_push_jobs_once(context)

    assert spy.accepted_tokens == [TOKEN]


async def test_platform_without_credentials_does_not_block_other(context, spy):
    await register_device(context, platform="ios", push_token="ios-token")
    await register_device(context, platform="android")
    await publish_announcement(context)

    await run_push_jobs_once(override_settings(context, apns_key_file=None))

    assert spy.accepted_tokens == [TOKEN]


async def test_push_stays_pending_until_platform_has_credentials(context, spy):
    await register_device(context)
    await publish_announcement(context)
    await run_push_jobs_once(override_settings(context, fcm_service_account_file=None))

    await run_push_jobs_once(context)

    assert spy.accepted_tokens == [TOKEN]
