from datetime import date, time

import pytest

from app.announcements.enums import RegionScope, SupplyType
from app.devices.enums import Language
from app.notifications.matching import Recipient
from app.notifications.message import compose_message
from app.regions.table import REGION_CODES
from tests.notifications.support import HANAM, SEONGNAM, SUWON, TOKEN
from tests.support.announcements import build_announcement
from tests.support.clock import parse_korean_time

START, END = date(2027, 1, 11), date(2027, 1, 15)


def build_recipient(language="ko", regions=("all",)):
    return Recipient(TOKEN, Language(language), list(regions), quiet_hours=False)


@pytest.mark.parametrize(
    ("language", "followed_regions", "expected"),
    [
        ("ko", [SUWON], "수원시 행복주택 새 공고"),
        ("ko", [HANAM, "41830"], "하남시 행복주택 새 공고"),
        ("ko", [SEONGNAM, HANAM], "성남시 외 1곳 행복주택 새 공고"),
        ("ko", ["all"], "수원시 외 2곳 행복주택 새 공고"),
        ("en", [HANAM], "New in Hanam: Happy housing"),
        ("en", ["all"], "New in Suwon and 2 more: Happy housing"),
    ],
)
def test_title_names_regions_that_device_follows(language, followed_regions, expected):
    announcement = build_announcement(regions=[SUWON, SEONGNAM, HANAM])

    message = compose_message(announcement, build_recipient(language, followed_regions))

    assert message.title == expected


@pytest.mark.parametrize(
    ("language", "scope", "expected"),
    [
        ("ko", RegionScope.PROVINCE, "경기 전역 행복주택 새 공고"),
        ("ko", RegionScope.UNKNOWN, "행복주택 새 공고 (지역 확인)"),
        ("en", RegionScope.PROVINCE, "New in all of Gyeonggi: Happy housing"),
        ("en", RegionScope.UNKNOWN, "New: Happy housing (check the region)"),
    ],
)
def test_title_names_no_city_unless_announcement_lists_it(language, scope, expected):
    announcement = build_announcement(regions=list(REGION_CODES), region_scope=scope)

    assert compose_message(announcement, build_recipient(language, [HANAM])).title == expected


@pytest.mark.parametrize("language", Language)
def test_each_supply_type_has_distinct_title(language):
    announcements = [build_announcement(supply_type=supply_type) for supply_type in SupplyType]

    titles = {compose_message(item, build_recipient(language)).title for item in announcements}

    assert len(titles) == len(SupplyType)


@pytest.mark.parametrize(
    ("language", "start", "end", "expected"),
    [
        ("ko", START, END, "모집공고 · 접수 1.11 ~ 1.15"),
        ("ko", START, START, "모집공고 · 접수 1.11 하루"),
        ("ko", START, None, "모집공고 · 접수 1.11부터"),
        ("ko", None, END, "모집공고 · 접수 1.15까지"),
        ("ko", None, None, "모집공고"),
        ("en", START, END, "모집공고 · Apply Jan 11 – Jan 15"),
        ("en", START, START, "모집공고 · Apply on Jan 11 only"),
        ("en", START, None, "모집공고 · Apply from Jan 11"),
        ("en", None, END, "모집공고 · Apply by Jan 15"),
    ],
)
def test_body_has_title_and_known_part_of_window(language, start, end, expected):
    announcement = build_announcement(title="모집공고", apply_start=start, apply_end=end)

    assert compose_message(announcement, build_recipient(language)).body == expected


def test_truncates_long_title_and_keeps_window():
    message = compose_message(build_announcement(title="가" * 5000), build_recipient())

    assert message.body == "가" * 119 + "… · 접수 1.25 ~ 1.27"


@pytest.mark.parametrize(
    ("closing_time", "expected"), [(time(17), "17:00"), (None, "23:59:59.999999")]
)
def test_expires_when_application_window_closes(closing_time, expected):
    message = compose_message(build_announcement(apply_end_time=closing_time), build_recipient())

    assert message.expires_at == parse_korean_time(f"2027-01-27 {expected}")
