"""Alembic environment. The address is the `database_url` attribute, or else `DATABASE_URL`."""

from importlib import import_module
from pkgutil import walk_packages

from alembic import context
from sqlalchemy import Connection, NullPool, create_engine
from sqlalchemy.exc import OperationalError
from sqlmodel import SQLModel

import app
from app.config import load_settings
from app.database import CONNECTION_PARAMETERS, to_driver_url


def import_table_models() -> None:
    """Import each feature's `models.py`, which registers its tables in `SQLModel.metadata`."""
    for module in walk_packages(app.__path__, prefix="app."):
        if module.name.endswith(".models"):
            import_module(module.name)


def open_connection() -> Connection:
    database_url = context.config.attributes.get("database_url") or load_settings().database_url
    engine = create_engine(
        to_driver_url(database_url), connect_args=CONNECTION_PARAMETERS, poolclass=NullPool
    )
    try:
        return engine.connect()
    except OperationalError as error:
        raise SystemExit(f"Cannot connect to DATABASE_URL: {error.orig}") from None


def run_migrations() -> None:
    with open_connection() as connection:
        context.configure(connection=connection, target_metadata=SQLModel.metadata)
        with context.begin_transaction():
            context.run_migrations()


import_table_models()
run_migrations()
