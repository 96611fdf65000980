"""The HTTP API. Run it with `uvicorn --factory app.main:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from app.ads.router import router as ads_router
from app.announcements.router import router as announcements_router
from app.clock import Clock, get_current_time
from app.config import Settings, load_settings
from app.context import open_context
from app.devices.router import router as devices_router
from app.guide.router import router as guide_router
from app.health.router import router as health_router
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
        async with open_context(settings or load_settings(), clock) as context:
            app.state.context = context
            yield

    app = FastAPI(title="Jipkkachi API", version="1.0.0", lifespan=run_lifespan)
    for router in ROUTERS:
        app.include_router(router)
    return app
