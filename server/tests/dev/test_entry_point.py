import os
import signal
import subprocess
import sys
from contextlib import ExitStack, contextmanager, suppress
from pathlib import Path
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import make_url

from dev.__main__ import prepare_persistent_database
from dev.databases import connect_to_maintenance_database, get_development_database_url
from dev.loopback import DevPorts, build_loopback_url, create_listener
from tests.support.announcements import insert_announcement

TIMEOUT_SECONDS = 120
# Below the ephemeral range, where another test's connection could take a port before it is bound.
CANDIDATE_API_PORTS = range(20_000, 21_000)


def find_free_api_port():
    for api_port in CANDIDATE_API_PORTS:
        with suppress(OSError), ExitStack() as stack:
            for port in DevPorts.from_api_port(api_port):
                stack.enter_context(create_listener(port))
            return api_port
    raise RuntimeError(f"No free port in {CANDIDATE_API_PORTS}")


@contextmanager
def start_entry_point(port, **environment):
    with subprocess.Popen(
        [sys.executable, "-m", "dev", "--temporary-database", "--port", str(port)],
        cwd=Path(__file__).parents[2],
        env=os.environ | environment,
        stdout=subprocess.PIPE,
        stderr=subprocess.PIPE,
        text=True,
        start_new_session=True,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


def query_first_row(query, parameter):
    with connect_to_maintenance_database(get_development_database_url()) as connection:
        return connection.execute(query, [parameter]).fetchone()


@pytest.mark.parametrize(
    ("send_signal", "stop_signal"), [(os.killpg, signal.SIGINT), (os.kill, signal.SIGTERM)]
)
def test_stops_every_process_and_drops_the_database_on_a_signal(send_signal, stop_signal):
    port, application_name = find_free_api_port(), uuid4().hex
    with start_entry_point(port, PGAPPNAME=application_name) as process:
        api_url = process.stdout.readline().removeprefix("API: ").strip()
        assert api_url, process.stderr.read()
        httpx.get(f"{api_url}/health", timeout=TIMEOUT_SECONDS).raise_for_status()
        [database_name] = query_first_row(
            "SELECT datname FROM pg_stat_activity WHERE application_name = %s", application_name
        )

        send_signal(process.pid, stop_signal)
        # Every child inherits stderr, so this returns only after all of them have exited.
        process.communicate(timeout=TIMEOUT_SECONDS)

    assert process.returncode == 0
    assert query_first_row("SELECT 1 FROM pg_database WHERE datname = %s", database_name) is None


def test_names_a_busy_port_in_one_line():
    with create_listener() as listener:
        port = listener.getsockname()[1]

        with start_entry_point(port) as process:
            [line] = process.communicate(timeout=TIMEOUT_SECONDS)[1].splitlines()

    assert line.startswith(f"Cannot listen on port {port}")


def test_names_an_unreachable_database_in_one_line(refusing_url):
    database_url = f"{refusing_url.replace('http', 'postgresql')}/jipkkachi"

    with start_entry_point(find_free_api_port(), DATABASE_URL=database_url) as process:
        [line] = process.communicate(timeout=TIMEOUT_SECONDS)[1].splitlines()

    assert "DATABASE_URL" in line


async def test_refuses_a_database_with_real_announcements(context, database_url, monkeypatch):
    await insert_announcement(context, source_url="https://gh.test/posts/1")
    monkeypatch.setenv("DATABASE_URL", database_url)

    with pytest.raises(SystemExit, match="real announcements"):
        prepare_persistent_database(is_live=False)


async def test_reuses_a_database_with_sample_announcements(context, database_url, monkeypatch):
    await insert_announcement(context, source_url=f"{build_loopback_url(8001)}/posts/1")
    monkeypatch.setenv("DATABASE_URL", database_url)

    assert make_url(prepare_persistent_database(is_live=False)) == make_url(database_url)
