import json

import pytest

from tests.notifications.support import override_settings, run_push_jobs_once

SETTING_NAMES = ["fcm_service_account_file", "apns_key_file"]


async def get_exit_message(context, **overrides):
    with pytest.raises(SystemExit) as exit_info:
        await run_push_jobs_once(override_settings(context, **overrides))
    return str(exit_info.value)


@pytest.mark.parametrize("setting_name", SETTING_NAMES)
@pytest.mark.parametrize("content", [b"", b"\xff\xfeSECRET", b'{"private_key": "SECRET"}'])
async def test_malformed_file_stops_start_up_without_quoting_it(
    context, tmp_path, setting_name, content
):
    key_file = tmp_path / "malformed"
    key_file.write_bytes(content)

    message = await get_exit_message(context, **{setting_name: key_file})

    assert setting_name.upper() in message
    assert "SECRET" not in message


@pytest.mark.parametrize("setting_name", SETTING_NAMES)
async def test_unreadable_file_stops_start_up(context, tmp_path, setting_name):
    message = await get_exit_message(context, **{setting_name: tmp_path / "missing"})

    assert setting_name.upper() in message


async def test_rsa_key_as_apns_key_stops_start_up(context, gateway, tmp_path):
    key_file = tmp_path / "rsa.p8"
    key_file.write_text(json.loads(gateway.service_account_file.read_text())["private_key"])

    assert "APNS_KEY_FILE" in await get_exit_message(context, apns_key_file=key_file)
