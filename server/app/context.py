"""The resources that the API and the worker pass to each feature."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import Clock, get_current_time
from app.config import Settings
from app.database import create_database_engine


@dataclass(frozen=True)
class ServerContext:
    settings: Settings
    engine: AsyncEngine
    clock: Clock

    def create_session(self) -> AsyncSession:
        # An expired attribute would need an implicit query, which asyncio sessions cannot run.
        return AsyncSession(self.engine, expire_on_commit=False)


@asynccontextmanager
async def open_context(
    settings: Settings, clock: Clock = get_current_time
) -> AsyncIterator[ServerContext]:
    engine = create_database_engine(settings.database_url)
    try:
        yield ServerContext(settings, engine, clock)
    finally:
        await engine.dispose()
