"""Creation and migration of the databases that development, tests and benchmarks use."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from pydantic import PostgresDsn, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

from app.config import ConfigurationError, DatabaseUrl, describe_invalid_settings
from app.database import to_libpq_parameters
from dev.loopback import LOOPBACK_HOST

DEFAULT_DATABASE_URL = "postgresql://localhost/jipkkachi_dev"
ALEMBIC_CONFIG_FILE = Path(__file__).parents[1] / "alembic.ini"


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")

    database_url: DatabaseUrl = PostgresDsn(DEFAULT_DATABASE_URL)


def get_development_database_url() -> str:
    try:
        return str(DatabaseSettings().database_url)
    except ValidationError as error:
        raise ConfigurationError(describe_invalid_settings(error)) from None


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def connect_to_database(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(autocommit=True, **to_libpq_parameters(database_url))
    except psycopg.Error as error:
        raise SystemExit(
            f"Cannot connect to PostgreSQL ({get_first_line(error)}): start it, or set "
            "DATABASE_URL=postgresql://USER:PASSWORD@HOST/jipkkachi_dev in server/.env"
        ) from None


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return connect_to_database(replace_database_name(database_url, "postgres"))


def get_first_line(error: psycopg.Error) -> str:
    return str(error).partition("\n")[0]


def create_database_if_missing(database_url: str) -> None:
    database_name = make_url(database_url).database
    if not database_name:
        raise ConfigurationError("DATABASE_URL: must end with the name of a database")
    with connect_to_maintenance_database(database_url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        try:
            connection.execute(statement.format(sql.Identifier(database_name)))
        except psycopg.Error as error:
            raise SystemExit(
                f"Cannot create the database {database_name} ({get_first_line(error)}): "
                "the role in DATABASE_URL needs the CREATEDB privilege"
            ) from None


def has_real_announcements(database_url: str) -> bool:
    """True if an announcement comes from a site other than the fake upstream."""
    query = "SELECT 1 FROM announcements WHERE NOT starts_with(source_url, %s) LIMIT 1"
    with connect_to_database(database_url) as connection:
        try:
            return connection.execute(query, [f"http://{LOOPBACK_HOST}:"]).fetchone() is not None
        except psycopg.errors.UndefinedTable:
            return False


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
