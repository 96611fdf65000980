import asyncio
from datetime import timedelta

import httpx
import pytest
from fastapi import FastAPI
from pydantic import HttpUrl

from app.collector.http_client import open_upstream_client
from app.news.jobs import MAX_FEED_BYTES, create_news_jobs
from app.news.schemas import NewsList, NewsTag
from dev.upstream.news import router as fake_news_router
from tests.news.rss import render_feed, render_item
from tests.support.clock import DEFAULT_TIME

FEED_BASE_URL = "http://press.test/news"


@pytest.fixture
def settings(settings):
    settings.molit_news_feed_url = HttpUrl(f"{FEED_BASE_URL}/molit.xml")
    settings.gyeonggi_news_feed_url = HttpUrl(f"{FEED_BASE_URL}/gyeonggi.xml")
    settings.extra_news_feeds = {"주택신문": HttpUrl(f"{FEED_BASE_URL}/extra.xml")}
    return settings


async def run_jobs(context, transport):
    async with open_upstream_client(context.settings, transport) as client:
        await asyncio.gather(*(job.run() for job in create_news_jobs(context, client)))


async def collect_feeds(context, **body_by_feed):
    """Run each job once. A feed that is not in `body_by_feed` returns HTTP 404."""
    body_by_path = {f"/news/{feed}.xml": body for feed, body in body_by_feed.items()}

    def handle_request(request):
        body = body_by_path.get(request.url.path)
        return httpx.Response(404 if body is None else 200, content=body)

    await run_jobs(context, httpx.MockTransport(handle_request))


async def fetch_items(api_client):
    return NewsList.model_validate((await api_client.get("/news")).json()).items


async def fetch_titles(api_client):
    return [item.title for item in await fetch_items(api_client)]


async def test_serves_a_collected_article(context, api_client):
    item = render_item(
        "주거복지 상담 확대",
        "https://press.test/view?number=7",
        pubDate="2027-01-12 09:00:00",
        contents="<p>상담사가 찾아간다.</p>",
    )

    await collect_feeds(context, gyeonggi=render_feed(item))

    (served_item,) = (await api_client.get("/news")).json()["items"]
    assert served_item == {
        "id": served_item["id"],
        "title": "주거복지 상담 확대",
        "source": "경기도",
        "publishedAt": "2027-01-12T00:00:00Z",
        "tag": "gyeonggi",
        "summary": "상담사가 찾아간다.",
        "url": "https://press.test/view?number=7",
    }


async def test_drops_articles_on_other_subjects(context, api_client):
    await collect_feeds(context, molit=render_feed(render_item("고속도로 개통")))

    assert await fetch_items(api_client) == []


async def test_attributes_a_configured_feed_to_its_name(context, api_client):
    await collect_feeds(context, extra=render_feed(render_item()))

    assert [item.source for item in await fetch_items(api_client)] == ["주택신문"]


async def test_returns_the_cookie_of_a_redirect_to_the_same_url(context, api_client):
    def handle_request(request):
        if request.url.path != "/news/molit.xml":
            return httpx.Response(404)
        if request.headers.get("Cookie") == "visit=1":
            return httpx.Response(200, content=render_feed(render_item("주택 공급")))
        return httpx.Response(307, headers={"Location": str(request.url), "Set-Cookie": "visit=1"})

    await run_jobs(context, httpx.MockTransport(handle_request))

    assert await fetch_titles(api_client) == ["주택 공급"]


async def test_updates_an_edited_article_whose_link_has_the_same_key(context, api_client):
    original = render_item("주택 공급", "https://press.test/view?id=1&src=text")
    edited = render_item("주택 공급 계획", "https://press.test/view?id=1&src=mobile")
    await collect_feeds(context, molit=render_feed(original))

    await collect_feeds(context, molit=render_feed(edited))

    assert await fetch_titles(api_client) == ["주택 공급 계획"]


async def test_stores_a_release_once_when_several_feeds_carry_it(context, api_client):
    await collect_feeds(
        context,
        molit=render_feed(render_item("‘주택 공급’ 확대…내년 시행")),
        extra=render_feed(render_item("'주택공급' 확대... 내년 시행")),
    )

    assert len(await fetch_items(api_client)) == 1


@pytest.mark.parametrize(("second_date", "expected_count"), [("2027-01-04", 1), ("2027-01-11", 2)])
async def test_repeated_title_is_a_duplicate_only_within_days(
    context, api_client, second_date, expected_count
):
    first = render_item("주간 아파트 동향", "https://press.test/?id=1", pubDate="2027-01-04")
    second = render_item("주간 아파트 동향", "https://press.test/?id=2", pubDate=second_date)

    await collect_feeds(context, molit=render_feed(first, second))

    assert len(await fetch_items(api_client)) == expected_count


async def test_keeps_articles_that_left_the_feed(context, api_client):
    await collect_feeds(context, molit=render_feed(render_item("주택 공급")))

    await collect_feeds(context, molit=render_feed())

    assert await fetch_titles(api_client) == ["주택 공급"]


@pytest.mark.parametrize("date_text", ["", "2099-01-01", "0001-01-02"])
async def test_uses_the_first_fetch_time_for_an_unusable_date(
    context, clock, api_client, date_text
):
    body = render_feed(render_item(pubDate=date_text))
    await collect_feeds(context, molit=body)
    clock.advance_time(hours=5)

    await collect_feeds(context, molit=body)

    assert [item.published_at for item in await fetch_items(api_client)] == [DEFAULT_TIME]


async def test_serves_the_latest_100_articles_newest_first(context, clock, api_client):
    items = [
        render_item(
            f"주택 {age_days}",
            f"https://press.test/{age_days}",
            pubDate=clock() - timedelta(days=age_days),
        )
        for age_days in reversed(range(102))
    ]

    await collect_feeds(context, extra=render_feed(*items))

    assert await fetch_titles(api_client) == [f"주택 {age_days}" for age_days in range(100)]


@pytest.mark.parametrize(
    "broken_body",
    [None, b"<html>error</html>", b" " * (MAX_FEED_BYTES + 1)],
    ids=["http_error", "error_page", "oversized_body"],
)
async def test_broken_feed_does_not_stop_the_others(context, api_client, broken_body):
    await collect_feeds(context, molit=broken_body, gyeonggi=render_feed(render_item("주택 공급")))

    assert await fetch_titles(api_client) == ["주택 공급"]


async def test_reports_each_feed_in_health(context, api_client):
    await collect_feeds(context, gyeonggi=render_feed(), extra=render_feed())

    sources = (await api_client.get("/health")).json()["sources"]
    assert {source["name"]: source["state"] for source in sources if "news" in source["name"]} == {
        "molit_news": "failing",
        "gyeonggi_news": "ok",
        "news:주택신문": "ok",
    }


@pytest.fixture
def fake_upstream_transport():
    app = FastAPI()
    app.include_router(fake_news_router)
    return httpx.ASGITransport(app)


async def test_fake_feeds_cover_every_tag(context, api_client, fake_upstream_transport):
    await run_jobs(context, fake_upstream_transport)

    assert {item.tag for item in await fetch_items(api_client)} == set(NewsTag)


async def test_fake_feed_links_open_their_articles(context, api_client, fake_upstream_transport):
    await run_jobs(context, fake_upstream_transport)

    async with httpx.AsyncClient(transport=fake_upstream_transport) as client:
        has_title = {
            item.title in (await client.get(item.url)).text
            for item in await fetch_items(api_client)
        }
    assert has_title == {True}
