from contextlib import AsyncExitStack

import psycopg
import pytest
from pydantic import PostgresDsn
from sqlalchemy import make_url, text

from app.database import open_direct_connection, try_advisory_lock

# Six announcement sources, PDFs, prices and the operator's mail.
LOCKING_JOB_COUNT = 9


async def test_direct_connection_does_not_quote_a_password_with_a_space(refusing_url):
    database_url = refusing_url.replace("http://", "postgresql://user:test%20password@")

    with pytest.raises(psycopg.Error) as error:
        await open_direct_connection(PostgresDsn(database_url))

    assert "test password" not in str(error.value)


async def test_direct_connection_decodes_query_parameters(database_url):
    url = make_url(database_url).update_query_dict({"application_name": "two words"})

    connection = await open_direct_connection(
        PostgresDsn(url.render_as_string(hide_password=False))
    )

    async with connection:
        assert connection.info.parameter_status("application_name") == "two words"


async def test_pool_serves_every_job_that_holds_a_lock_and_a_session(context):
    async with AsyncExitStack() as stack:
        for job_index in range(LOCKING_JOB_COUNT):
            await stack.enter_async_context(try_advisory_lock(context.engine, f"job:{job_index}"))
            connection = await stack.enter_async_context(context.engine.connect())

        assert await connection.scalar(text("SELECT 1")) == 1
