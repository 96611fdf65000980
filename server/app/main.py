"""The HTTP API. Run it with `uvicorn --factory app.main:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from app.ads.router import router as ads_router
from app.ads.service import load_ads
from app.announcements.cache import AnnouncementCache
from app.announcements.changes import open_change_feed
from app.announcements.router import router as announcements_router
from app.clock import Clock, get_current_time
from app.config import Settings, load_settings
from app.context import open_context
from app.devices.router import router as devices_router
from app.error_handlers import add_error_handlers
from app.guide.router import router as guide_router
from app.health.router import router as health_router
from app.log_config import configure_logging
from app.news.router import router as news_router
from app.prices.router import router as prices_router

ROUTERS = (
    announcements_router,
    devices_router,
    prices_router,
    guide_router,
    news_router,
    ads_router,
    health_router,
)


def create_app(settings: Settings | None = None, clock: Clock = get_current_time) -> FastAPI:
    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        app_settings = settings or load_settings()
        configure_logging(app_settings.log_level)
        app.state.ads = load_ads(app_settings.ads_file)
        async with (
            open_context(app_settings, clock) as context,
            open_change_feed(app_settings.database_url) as change_feed,
        ):
            app.state.context = context
            app.state.announcement_cache = AnnouncementCache(context)
            app.state.change_feed = change_feed
            yield

    app = FastAPI(title="Jipkkachi API", version="1.0.0", lifespan=run_lifespan)
    # The default level, 9, takes three times as long for about 10% fewer bytes.
    app.add_middleware(GZipMiddleware, compresslevel=5)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
