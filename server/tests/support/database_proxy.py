"""A loopback TCP proxy in front of the test database, which simulates a PostgreSQL restart."""

import asyncio
from contextlib import asynccontextmanager, suppress

from pydantic import PostgresDsn
from sqlalchemy import make_url

from dev.databases import connect_to_database
from dev.loopback import LOOPBACK_HOST

CHUNK_BYTES = 65536


class DatabaseProxy:
    def __init__(self, database_url):
        with connect_to_database(database_url) as connection:
            self._database_address = (connection.info.host, connection.info.port)
        self._is_accepting = True
        self._connection_tasks = set()
        self.url = None

    async def stop_database(self):
        """Drop every open connection, and each new one until `start_database`."""
        self._is_accepting = False
        for task in self._connection_tasks:
            task.cancel()
        await asyncio.gather(*self._connection_tasks)
        self._connection_tasks.clear()

    def start_database(self):
        self._is_accepting = True

    async def handle_connection(self, client_reader, client_writer):
        self._connection_tasks.add(asyncio.current_task())
        try:
            with suppress(asyncio.CancelledError):
                if self._is_accepting:
                    await self._relay_connection(client_reader, client_writer)
        finally:
            client_writer.transport.abort()

    async def _relay_connection(self, client_reader, client_writer):
        database_reader, database_writer = await open_database_streams(*self._database_address)
        try:
            await asyncio.gather(
                copy_stream(client_reader, database_writer),
                copy_stream(database_reader, client_writer),
            )
        finally:
            database_writer.transport.abort()


async def open_database_streams(host, port):
    if host.startswith("/"):
        return await asyncio.open_unix_connection(f"{host}/.s.PGSQL.{port}")
    return await asyncio.open_connection(host, port)


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(CHUNK_BYTES):
            writer.write(chunk)
            await writer.drain()
    writer.close()


@asynccontextmanager
async def open_database_proxy(database_url):
    proxy = DatabaseProxy(database_url)
    async with await asyncio.start_server(proxy.handle_connection, LOOPBACK_HOST) as server:
        # An address in the query would override the proxy's.
        url = make_url(database_url).difference_update_query(["host", "hostaddr", "port"])
        url = url.set(host=LOOPBACK_HOST, port=server.sockets[0].getsockname()[1])
        proxy.url = PostgresDsn(url.render_as_string(hide_password=False))
        try:
            yield proxy
        finally:
            await proxy.stop_database()
