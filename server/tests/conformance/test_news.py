import json

import pytest
from pydantic import HttpUrl

from app.news.feeds import list_feeds
from app.news.parsing import FeedEntry, parse_feed, parse_timestamp
from app.news.service import list_news_items, save_housing_entries
from tests.support.clock import DEFAULT_TIME, parse_korean_time


@pytest.fixture
def ministry_entries(samples_directory):
    return parse_feed((samples_directory / "news/molit_press_20260911.xml").read_bytes())


def test_reads_ministry_dates_in_korean_time(ministry_entries):
    assert [entry.published_at for entry in ministry_entries] == [
        parse_korean_time("2026-09-11 16:01:49"),
        parse_korean_time("2026-09-11 15:43:29"),
        parse_korean_time("2026-09-10 14:04:14"),
    ]


def test_ministry_entries_have_no_summary(ministry_entries):
    assert [entry.summary for entry in ministry_entries] == ["", "", ""]


async def test_keeps_the_ministry_housing_releases(ministry_entries, settings, session):
    ministry_feed, _ = list_feeds(settings)

    await save_housing_entries(session, ministry_feed, ministry_entries, DEFAULT_TIME)

    assert [(HttpUrl(item.url).query, item.tag) for item in await list_news_items(session)] == [
        ("id=95092417&src=text&kw=000004", "policy"),
        ("id=95092416&src=text&kw=000004", "policy"),
    ]


async def test_keeps_each_gyeonggi_housing_release_once(samples_directory, settings, session):
    _, gyeonggi_feed = list_feeds(settings)
    entries = [
        FeedEntry(row["title"], HttpUrl(row["url"]), None, "", parse_timestamp(row["date"]))
        for row in json.loads((samples_directory / "news/gnews_press.items.json").read_bytes())
    ]

    await save_housing_entries(session, gyeonggi_feed, entries, DEFAULT_TIME)

    assert [(HttpUrl(item.url).query, item.tag) for item in await list_news_items(session)] == [
        ("BS_CODE=S017&number=72289", "gyeonggi"),
        ("BS_CODE=S017&number=72007", "gyeonggi"),
    ]
