"""One server that stands in for every upstream site and API."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.responses import PlainTextResponse

from app.clock import Clock, get_current_time
from dev.upstream import gh, lh, molit, myhome, news, publishing
from dev.upstream.sites import FakeSites


async def get_robots_file() -> PlainTextResponse:
    """Disallow LH's attachments, as the real site does."""
    return PlainTextResponse(f"User-agent: *\nDisallow: {lh.FILE_PATH}\n")


def create_upstream_app(published_posts_file: Path, clock: Clock = get_current_time) -> FastAPI:
    app = FastAPI(title="Fake upstream")
    app.state.sites = FakeSites(published_posts_file, clock)
    # The browser preview downloads PDFs from this origin.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    app.add_api_route("/robots.txt", get_robots_file)
    for module in (gh, lh, myhome, molit, news, publishing):
        app.include_router(module.router)
    return app
