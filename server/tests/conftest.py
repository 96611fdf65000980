import os
import socket
from pathlib import Path

import pytest
from hypothesis import settings as hypothesis_settings
from psycopg import sql
from sqlalchemy import MetaData, NullPool, create_engine

from app.context import open_context
from app.database import to_driver_url
from dev.databases import connect_to_database, create_temporary_database
from dev.loopback import LOOPBACK_HOST, build_loopback_url
from dev.settings import IsolatedSettings, get_upstream_urls
from tests.support.api import open_api_client
from tests.support.clock import FakeClock
from tests.support.database_proxy import open_database_proxy

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def table_names(migrated_database_url):
    """Each table precedes the tables that it references."""
    metadata = MetaData()
    metadata.reflect(create_engine(to_driver_url(migrated_database_url), poolclass=NullPool))
    names = [table.name for table in reversed(metadata.sorted_tables)]
    return [name for name in names if name != "alembic_version"]


@pytest.fixture
def database_url(migrated_database_url, table_names):
    """The URL of the session's database, with every table empty."""
    with connect_to_database(migrated_database_url) as connection:
        # TRUNCATE would recreate each table's files, which is slower for small tables.
        for table_name in table_names:
            connection.execute(sql.SQL("DELETE FROM {}").format(sql.Identifier(table_name)))
    return migrated_database_url


@pytest.fixture(scope="session")
def refusing_url():
    """A loopback URL that refuses connections, because its socket is bound but never listens."""
    with socket.socket() as bound_socket:
        bound_socket.bind((LOOPBACK_HOST, 0))
        yield build_loopback_url(bound_socket.getsockname()[1])


@pytest.fixture
def settings(database_url, refusing_url):
    """Settings that ignore the developer's environment and `.env` file, and name no real site."""
    return IsolatedSettings(
        **get_upstream_urls(refusing_url),
        database_url=database_url,
        fcm_base_url=refusing_url,
        apns_base_url=refusing_url,
        crawl_delay_seconds=0,
    )


@pytest.fixture
async def database_proxy(database_url):
    async with open_database_proxy(database_url) as proxy:
        yield proxy


@pytest.fixture
def proxied_settings(settings, database_proxy):
    return settings.model_copy(update={"database_url": database_proxy.url})


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
async def context(settings, clock):
    async with open_context(settings, clock) as server_context:
        yield server_context


@pytest.fixture
async def session(context):
    async with context.create_session() as database_session:
        yield database_session


@pytest.fixture
async def api_client(settings, clock):
    async with open_api_client(settings, clock) as client:
        yield client


@pytest.fixture(scope="session")
def samples_directory():
    """Captures of the real upstream services. They belong to their publishers."""
    directory = os.environ.get("UPSTREAM_SAMPLES_DIRECTORY")
    if not directory:
        pytest.skip("UPSTREAM_SAMPLES_DIRECTORY is not set")
    return Path(directory)
