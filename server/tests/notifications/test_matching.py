import random

import pytest

from app.announcements.enums import SupplyType
from app.devices.models import Device
from app.regions.table import REGION_CODES
from tests.notifications.support import (
    HANAM,
    SEONGNAM,
    SUWON,
    build_registration,
    enqueue_announcement,
    list_outbox_entries,
    register_device,
)
from tests.support.announcements import build_announcement


@pytest.mark.parametrize(
    ("prefs", "expected_count"),
    [
        ({"regions": ["all"], "supply_types": ["all"]}, 1),
        ({"regions": ["all"], "supply_types": ["happy"]}, 1),
        ({"regions": [SEONGNAM, HANAM], "supply_types": ["jeonse", "happy"]}, 1),
        ({"regions": [HANAM], "supply_types": ["happy"]}, 0),
        ({"regions": [SUWON], "supply_types": ["jeonse"]}, 0),
        ({"enabled": False}, 0),
    ],
)
async def test_matches_enabled_device_by_type_and_region(context, prefs, expected_count):
    await register_device(context, **prefs)

    push_count = await enqueue_announcement(context, build_announcement(regions=[SUWON, SEONGNAM]))

    assert push_count == expected_count


def matches_specification(device, announcement):
    follows_type = "all" in device.supply_types or announcement.supply_type in device.supply_types
    follows_region = "all" in device.regions or set(device.regions) & set(announcement.regions)
    return device.enabled and follows_type and follows_region


def generate_selection(generator, values):
    return (
        ["all"] if generator.random() < 0.25 else generator.sample(values, generator.randint(1, 5))
    )


def generate_device(generator, index, now):
    registration = build_registration(
        push_token=f"token-{index}",
        enabled=generator.random() < 0.8,
        regions=generate_selection(generator, REGION_CODES),
        supply_types=generate_selection(generator, list(SupplyType)),
    )
    return Device(**registration.model_dump(by_alias=False), registered_at=now)


def generate_announcement(generator, index):
    return build_announcement(
        id=f"gh-{index}",
        supply_type=generator.choice(list(SupplyType)),
        regions=generator.sample(REGION_CODES, generator.choice([1, 2, 15, 31])),
    )


@pytest.mark.parametrize("seed", range(3))
async def test_sql_matching_equals_specification_rule(context, session, seed):
    generator = random.Random(seed)
    devices = [generate_device(generator, index, context.clock()) for index in range(300)]
    announcements = [generate_announcement(generator, index) for index in range(40)]
    session.add_all(devices)
    await session.commit()

    for announcement in announcements:
        await enqueue_announcement(context, announcement)

    entries = await list_outbox_entries(context)
    assert {(entry.device_id, entry.announcement_id) for entry in entries} == {
        (device.id, announcement.id)
        for device in devices
        for announcement in announcements
        if matches_specification(device, announcement)
    }
