import asyncio
import json
from datetime import UTC, datetime, timedelta

import pytest

from app.notifications.senders.apns import ApnsSender
from app.notifications.senders.credentials import load_apns_key
from app.notifications.senders.interface import SendOutcome
from dev.push_gateway.apns import BUNDLE_ID, create_apns_error
from dev.push_gateway.credentials import APNS_KEY_ID, APNS_TEAM_ID
from dev.push_gateway.messages import GatewayResponse
from tests.notifications.support import TOKEN, build_message


@pytest.fixture
def sender(gateway, gateway_client, clock):
    key = load_apns_key(gateway.apns_key_file, APNS_KEY_ID, APNS_TEAM_ID)
    return ApnsSender(key, BUNDLE_ID, gateway_client, clock)


def list_header_values(spy, name):
    return [request.headers[name] for request in spy.send_requests]


async def test_sends_alert_with_announcement_id(sender, spy):
    message = build_message()

    await sender.send_push(TOKEN, message)

    assert json.loads(spy.send_requests[0].body) == {
        "aps": {"alert": {"title": message.title, "body": message.body}, "sound": "default"},
        "announcementId": "gh-1",
    }


@pytest.mark.parametrize(("days", "expected_days"), [(1, 1), (365, 30)])
async def test_expires_with_message_within_storage_limit(sender, spy, clock, days, expected_days):
    await sender.send_push(TOKEN, build_message(expires_at=clock() + timedelta(days=days)))

    [expiration] = list_header_values(spy, "apns-expiration")
    assert int(expiration) == (clock() + timedelta(days=expected_days)).timestamp()


async def test_collapses_only_pushes_of_same_announcement(sender, spy):
    for announcement_id in ("gh-1", "gh-1", "gh-2"):
        await sender.send_push(TOKEN, build_message(announcement_id=announcement_id))

    first_id, resent_id, other_id = list_header_values(spy, "apns-collapse-id")
    assert first_id == resent_id != other_id


async def test_encodes_token_as_one_path_segment(sender, spy):
    await sender.send_push("a/../b?c#d", build_message())

    assert spy.send_requests[0].path == "/3/device/a%2F..%2Fb%3Fc%23d"


@pytest.mark.parametrize(
    ("status", "reason", "expected"),
    [
        (410, "Unregistered", SendOutcome.UNREGISTERED),
        (410, "ExpiredToken", SendOutcome.UNREGISTERED),
        (400, "BadDeviceToken", SendOutcome.REJECTED),
        (400, "DeviceTokenNotForTopic", SendOutcome.REJECTED),
        (400, "TopicDisallowed", SendOutcome.REJECTED),
        (404, "BadPath", SendOutcome.REJECTED),
        (405, "MethodNotAllowed", SendOutcome.REJECTED),
        (413, "PayloadTooLarge", SendOutcome.REJECTED),
        (400, "IdleTimeout", SendOutcome.RETRY),
        (403, "BadEnvironmentKeyInToken", SendOutcome.RETRY),
        (403, "ExpiredProviderToken", SendOutcome.RETRY),
        (403, "InvalidProviderToken", SendOutcome.RETRY),
        (429, "TooManyProviderTokenUpdates", SendOutcome.RETRY),
        (429, "TooManyRequests", SendOutcome.RETRY),
        (500, "InternalServerError", SendOutcome.RETRY),
        (503, "Shutdown", SendOutcome.RETRY),
        (410, "FutureReason", SendOutcome.RETRY),
    ],
)
async def test_classifies_error(sender, spy, status, reason, expected):
    spy.send_response = create_apns_error(status, reason)

    result = await sender.send_push(TOKEN, build_message())

    assert result.outcome is expected


async def test_retries_error_page_with_status_200(sender, spy):
    spy.send_response = GatewayResponse(200, b"<html>Blocked by the proxy</html>")

    result = await sender.send_push(TOKEN, build_message())

    assert result.outcome is SendOutcome.RETRY


async def test_reads_unregistration_timestamp_as_milliseconds(sender, spy):
    spy.send_response = create_apns_error(410, "Unregistered", timestamp=1_798_761_600_000)

    result = await sender.send_push(TOKEN, build_message())

    assert result.unregistered_at == datetime(2027, 1, 1, tzinfo=UTC)


async def test_waits_15_minutes_after_server_error(sender, spy):
    spy.send_response = create_apns_error(503, "ServiceUnavailable")

    result = await sender.send_push(TOKEN, build_message())

    assert result.retry_after == timedelta(minutes=15)


@pytest.mark.parametrize(("minutes", "expected_count"), [(20, 1), (59, 2)])
async def test_renews_provider_token_between_20_and_60_minutes(
    sender, spy, clock, minutes, expected_count
):
    await sender.send_push(TOKEN, build_message())
    clock.advance_time(minutes=minutes)

    await sender.send_push(TOKEN, build_message())

    assert len(set(list_header_values(spy, "authorization"))) == expected_count


async def test_replaces_expired_provider_token_once_for_concurrent_sends(sender, gateway, spy):
    async def refuse_first_provider_token(request):
        if request.headers["authorization"] == spy.send_requests[0].headers["authorization"]:
            return create_apns_error(403, "ExpiredProviderToken")
        return None

    gateway.interceptors.append(refuse_first_provider_token)

    await asyncio.gather(*(sender.send_push(TOKEN, build_message()) for _ in range(20)))

    assert len(spy.accepted_tokens) == 20
    assert len(set(list_header_values(spy, "authorization"))) == 2


@pytest.mark.parametrize(
    ("status", "reason", "expected_count"),
    [(400, "IdleTimeout", 2), (403, "UnrelatedKeyIdInToken", 2), (400, "BadDeviceToken", 1)],
)
async def test_reconnects_only_after_connection_error(
    sender, gateway, spy, status, reason, expected_count
):
    spy.queued_responses.append(create_apns_error(status, reason))
    await sender.send_push(TOKEN, build_message())

    await sender.send_push(TOKEN, build_message())

    assert len(gateway.connections) == expected_count
