"""Creation and migration of the databases that development, tests and benchmarks use."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://localhost/jipkkachi_dev"
ALEMBIC_CONFIG_FILE = Path(__file__).parents[1] / "alembic.ini"


def get_development_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(
            replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {make_url(database_url)}: start it, or set "
            "DATABASE_URL=postgresql://USER:PASSWORD@HOST/jipkkachi_dev"
        ) from None


def create_database_if_missing(database_url: str) -> None:
    database_name = str(make_url(database_url).database)
    with connect_to_maintenance_database(database_url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(database_name)))


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_FILE, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the development server, then drop it."""
    database_name = f"jipkkachi_temporary_{uuid4().hex}"
    database_url = replace_database_name(get_development_database_url(), database_name)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        with connect_to_maintenance_database(database_url) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(database_name)))
