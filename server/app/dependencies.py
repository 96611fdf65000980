"""FastAPI dependency aliases that routers share."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from app.context import ServerContext


async def get_context(connection: HTTPConnection) -> ServerContext:
    context: ServerContext = connection.app.state.context
    return context


ContextDep = Annotated[ServerContext, Depends(get_context)]


async def open_session(context: ContextDep) -> AsyncIterator[AsyncSession]:
    async with context.create_session() as session:
        yield session


SessionDep = Annotated[AsyncSession, Depends(open_session)]
