import asyncio
import json
from datetime import timedelta

import pytest

from app.notifications.senders.credentials import load_service_account
from app.notifications.senders.fcm import FcmSender
from app.notifications.senders.interface import GatewayError, SendOutcome
from dev.push_gateway.fcm import create_fcm_error
from dev.push_gateway.messages import GatewayResponse, create_json_response
from tests.notifications.support import TOKEN, build_message


@pytest.fixture
def sender(gateway, gateway_client, clock):
    return FcmSender(load_service_account(gateway.service_account_file), gateway_client, clock)


async def send_concurrently(sender):
    sends = (sender.send_push(TOKEN, build_message()) for _ in range(20))
    return await asyncio.gather(*sends, return_exceptions=True)


async def test_sends_high_priority_notification_tagged_with_announcement(sender, spy):
    message = build_message()

    await sender.send_push(TOKEN, message)

    assert json.loads(spy.send_requests[0].body)["message"] == {
        "token": TOKEN,
        "notification": {"title": message.title, "body": message.body},
        "data": {"announcementId": "gh-1"},
        "android": {
            "priority": "HIGH",
            "ttl": "86400s",
            "notification": {"channelId": "announcements", "tag": "gh-1"},
        },
    }


@pytest.mark.parametrize(("days", "expected"), [(-1, "0s"), (365, "2419200s")])
async def test_limits_ttl_to_valid_range(sender, spy, clock, days, expected):
    await sender.send_push(TOKEN, build_message(expires_at=clock() + timedelta(days=days)))

    assert json.loads(spy.send_requests[0].body)["message"]["android"]["ttl"] == expected


@pytest.mark.parametrize(
    ("status", "error_code", "expected"),
    [
        (400, "INVALID_ARGUMENT", SendOutcome.REJECTED),
        (401, "THIRD_PARTY_AUTH_ERROR", SendOutcome.REJECTED),
        (403, "SENDER_ID_MISMATCH", SendOutcome.REJECTED),
        (401, None, SendOutcome.RETRY),
        (403, None, SendOutcome.RETRY),
        (404, None, SendOutcome.RETRY),
        (429, "QUOTA_EXCEEDED", SendOutcome.RETRY),
        (500, "INTERNAL", SendOutcome.RETRY),
        (503, "UNAVAILABLE", SendOutcome.RETRY),
        (400, "FUTURE_ERROR_CODE", SendOutcome.RETRY),
    ],
)
async def test_classifies_error(sender, spy, status, error_code, expected):
    spy.send_response = create_fcm_error(status, error_code)

    result = await sender.send_push(TOKEN, build_message())

    assert result.outcome is expected


async def test_classifies_not_found_status_by_its_error_code(sender, spy):
    details = [
        {"@type": "type.googleapis.com/google.rpc.BadRequest", "fieldViolations": []},
        {
            "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError",
            "errorCode": "UNREGISTERED",
        },
    ]
    error = {"code": 404, "status": "NOT_FOUND", "details": details}
    spy.send_response = create_json_response(404, {"error": error})

    result = await sender.send_push(TOKEN, build_message())

    assert result.outcome is SendOutcome.UNREGISTERED


async def test_waits_one_minute_after_quota_error_without_retry_after(sender, spy):
    spy.send_response = create_fcm_error(429, "QUOTA_EXCEEDED")

    result = await sender.send_push(TOKEN, build_message())

    assert result.retry_after == timedelta(minutes=1)


@pytest.mark.parametrize(("minutes", "expected_count"), [(54, 1), (55, 2)])
async def test_reuses_access_token_until_shortly_before_expiry(
    sender, spy, clock, minutes, expected_count
):
    await send_concurrently(sender)
    clock.advance_time(minutes=minutes)

    await send_concurrently(sender)

    assert len(spy.oauth_requests) == expected_count


async def test_replaces_revoked_access_token_once_for_concurrent_sends(sender, gateway, spy):
    async def refuse_first_access_token(request):
        if request.headers.get("authorization") == spy.send_requests[0].headers["authorization"]:
            return create_fcm_error(401)
        return None

    await sender.send_push(TOKEN, build_message())
    gateway.interceptors.append(refuse_first_access_token)

    results = await send_concurrently(sender)

    assert {result.outcome for result in results} == {SendOutcome.SENT}
    assert len(spy.oauth_requests) == 2


@pytest.mark.parametrize(
    "response",
    [create_json_response(400, {"error": "invalid_grant"}), GatewayResponse(200, b"<html>")],
)
async def test_concurrent_sends_share_one_failed_oauth_exchange(sender, spy, response):
    spy.oauth_response = response

    results = await send_concurrently(sender)

    assert {type(result) for result in results} == {GatewayError}
    assert len(spy.oauth_requests) == 1


async def test_retries_error_page_with_status_200(sender, spy):
    spy.send_response = GatewayResponse(200, b"<html>Blocked by the proxy</html>")

    result = await sender.send_push(TOKEN, build_message())

    assert result.outcome is SendOutcome.RETRY
