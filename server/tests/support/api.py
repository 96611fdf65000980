from contextlib import asynccontextmanager

import httpx

from app.main import create_app


@asynccontextmanager
async def open_api_client(settings, clock):
    """An HTTP client for an in-process API, with the API's lifespan running."""
    app = create_app(settings, clock)
    async with (
        app.router.lifespan_context(app),
        httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://api.test") as client,
    ):
        yield client
