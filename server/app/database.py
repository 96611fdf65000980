"""PostgreSQL access: the engine, advisory locks and shared column types."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from enum import StrEnum
from typing import Any, TypeVar

import psycopg
from pydantic import BaseModel, PostgresDsn
from sqlalchemy import URL, Dialect, Enum, TypeDecorator, exc, func, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

# The TCP parameters detect a server that disappeared without closing its connections.
CONNECTION_PARAMETERS: dict[str, Any] = {
    "connect_timeout": 5,
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "tcp_user_timeout": 30_000,
}
# The database is unreachable, or the pool has no free connection. A later attempt can succeed.
DATABASE_UNAVAILABLE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)

ModelT = TypeVar("ModelT", bound=BaseModel)


def to_driver_url(database_url: PostgresDsn | str) -> URL:
    return make_url(str(database_url)).set(drivername="postgresql+psycopg")


def to_libpq_parameters(database_url: PostgresDsn | str) -> dict[str, Any]:
    """Bypass libpq's URL parser, whose errors can quote the password."""
    url = to_driver_url(database_url)
    parameters = url.translate_connect_args(username="user", database="dbname")
    return parameters | dict(url.query) | CONNECTION_PARAMETERS


def create_database_engine(database_url: PostgresDsn) -> AsyncEngine:
    return create_async_engine(
        to_driver_url(database_url),
        connect_args=CONNECTION_PARAMETERS,
        # Most worker jobs use two connections at once: an advisory lock's and a session's.
        max_overflow=20,
        # Replaces pooled connections that a database restart has closed.
        pool_pre_ping=True,
        # Statement parameters include push tokens, which must not appear in logged exceptions.
        hide_parameters=True,
    )


async def open_direct_connection(database_url: PostgresDsn) -> psycopg.AsyncConnection:
    """Open an autocommit connection outside the pool, as LISTEN requires."""
    parameters = to_libpq_parameters(database_url)
    return await psycopg.AsyncConnection.connect(autocommit=True, **parameters)


async def acquire_transaction_lock(session: AsyncSession, lock_name: str) -> None:
    """Wait for the advisory lock `lock_name`. It is released when the transaction ends."""
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(lock_name, 0))))


@asynccontextmanager
async def try_advisory_lock(engine: AsyncEngine, lock_name: str) -> AsyncIterator[bool]:
    """Hold `lock_name` on a separate connection. Yields False if another replica holds it."""
    async with engine.begin() as connection:
        statement = select(func.pg_try_advisory_xact_lock(func.hashtextextended(lock_name, 0)))
        yield bool(await connection.scalar(statement))


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the enum's values as VARCHAR, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class PydanticJson(TypeDecorator[ModelT]):
    """A JSONB column that holds one Pydantic model. Assign a new instance to change it."""

    impl = JSONB
    cache_ok = True

    def __init__(self, model_class: type[ModelT]) -> None:
        super().__init__(none_as_null=True)
        self.model_class = model_class

    def process_bind_param(self, value: ModelT | None, dialect: Dialect) -> dict[str, Any] | None:
        return None if value is None else value.model_dump(mode="json")

    def process_result_value(self, value: object, dialect: Dialect) -> ModelT | None:
        return None if value is None else self.model_class.model_validate(value)
