"""Fake press feeds in the wire formats of the ministry and of Gyeonggi, and their article pages."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from email.utils import format_datetime
from html import escape
from typing import Annotated

from fastapi import APIRouter, HTTPException, Query, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse

from app.clock import KST, get_current_time
from dev.upstream.news_releases import GYEONGGI_RELEASES, MINISTRY_RELEASES, PressRelease

SESSION_COOKIE = "press_session"

router = APIRouter(prefix="/news")


@router.get("/molit.xml")
async def get_ministry_feed(request: Request) -> Response:
    # The real feed redirects to itself until the client returns a cookie.
    if SESSION_COOKIE not in request.cookies:
        redirect = RedirectResponse(request.url)
        redirect.set_cookie(SESSION_COOKIE, "1")
        return redirect
    return render_feed(render_ministry_item(request, release) for release in MINISTRY_RELEASES)


@router.get("/gyeonggi.xml")
async def get_gyeonggi_feed(request: Request) -> Response:
    return render_feed(render_gyeonggi_item(request, release) for release in GYEONGGI_RELEASES)


@router.get("/molit/article")
async def get_ministry_article(number: Annotated[int, Query(alias="id")]) -> HTMLResponse:
    return render_article_page(MINISTRY_RELEASES, number)


@router.get("/gyeonggi/article")
async def get_gyeonggi_article(number: int) -> HTMLResponse:
    return render_article_page(GYEONGGI_RELEASES, number)


def render_feed(items: Iterable[str]) -> Response:
    channel = f"<channel><title>보도자료</title>{''.join(items)}</channel>"
    return Response(f'<rss version="2.0">{channel}</rss>', media_type="text/xml")


def render_ministry_item(request: Request, release: PressRelease) -> str:
    url = request.url_for("get_ministry_article")
    link = escape(str(url.include_query_params(id=release.number, src="text")))
    return (
        f"<item><title><![CDATA[{release.title}]]></title><link>{link}</link>"
        f'<description><![CDATA[<iframe src="{link}"></iframe>]]></description>'
        f"<pubDate>{format_datetime(get_publication_time(release))}</pubDate></item>"
    )


def render_gyeonggi_item(request: Request, release: PressRelease) -> str:
    url = request.url_for("get_gyeonggi_article")
    link = escape(str(url.include_query_params(BS_CODE="S017", number=release.number)))
    return (
        f"<item><title><![CDATA[{release.title}]]></title><link>{link}</link>"
        f"<contents><![CDATA[{render_paragraphs(release)}]]></contents>"
        f"<pubDate>{get_publication_time(release):%Y-%m-%d %H:%M:%S}</pubDate></item>"
    )


def render_article_page(releases: Iterable[PressRelease], number: int) -> HTMLResponse:
    release = next((release for release in releases if release.number == number), None)
    if release is None:
        raise HTTPException(404, f"No press release has number={number}")
    title = escape(release.title)
    return HTMLResponse(
        f'<!doctype html><html lang="ko"><title>{title}</title><link rel="icon" href="data:,">'
        '<meta name="viewport" content="width=device-width, initial-scale=1">'
        '<body style="font: 17px/1.7 sans-serif; max-width: 40em; margin: auto; padding: 20px">'
        f"<p>개발용 예시 보도자료 · {get_publication_time(release):%Y.%m.%d}</p>"
        f"<h1>{title}</h1>{render_paragraphs(release)}</body></html>"
    )


def render_paragraphs(release: PressRelease) -> str:
    return "".join(f"<p>{escape(paragraph)}</p>" for paragraph in release.paragraphs)


def get_publication_time(release: PressRelease) -> datetime:
    current_hour = get_current_time().astimezone(KST).replace(minute=0, second=0, microsecond=0)
    return current_hour - timedelta(hours=release.age_hours)
