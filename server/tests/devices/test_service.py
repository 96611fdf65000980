from app.announcements.enums import SupplyType
from tests.notifications.support import (
    list_devices,
    list_outbox_entries,
    publish_announcement,
    register_device,
)


async def rotate_token(context):
    await register_device(context, push_token="new", previous_push_token="old")


async def list_tokens(context):
    return [device.push_token for device in await list_devices(context)]


async def test_rotated_token_replaces_only_its_predecessor(context):
    await register_device(context, push_token="old")
    await register_device(context, push_token="other")

    await rotate_token(context)

    assert await list_tokens(context) == ["new", "other"]


async def test_repeated_rotation_is_idempotent(context):
    await register_device(context, push_token="old")
    await rotate_token(context)

    await rotate_token(context)

    assert await list_tokens(context) == ["new"]


async def test_rotation_from_unknown_token_creates_device(context):
    await rotate_token(context)

    assert await list_tokens(context) == ["new"]


async def test_previous_token_equal_to_token_keeps_device(context):
    await register_device(context, push_token="old")

    await register_device(context, push_token="old", previous_push_token="old")

    assert await list_tokens(context) == ["old"]


async def test_rotation_between_two_registered_tokens_merges_their_pushes(context):
    await register_device(context, push_token="old", supply_types=["happy", "national"])
    await register_device(context, push_token="new", supply_types=["national", "jeonse"])
    for supply_type in (SupplyType.HAPPY, SupplyType.NATIONAL, SupplyType.JEONSE):
        await publish_announcement(context, id=f"gh-{supply_type}", supply_type=supply_type)

    await rotate_token(context)

    [device] = await list_devices(context)
    entries = [
        entry for entry in await list_outbox_entries(context) if entry.device_id == device.id
    ]
    assert device.push_token == "new"
    assert {entry.announcement_id for entry in entries} == {"gh-happy", "gh-national", "gh-jeonse"}
