"""Starts the API, the worker, the fake upstream and the fake push gateway."""

import signal
from argparse import ArgumentParser, Namespace
from pathlib import Path
from types import FrameType

from sqlalchemy import make_url

from dev.databases import (
    create_database_if_missing,
    create_temporary_database,
    get_development_database_url,
    has_real_announcements,
    migrate_database,
    replace_database_name,
)
from dev.loopback import DEFAULT_API_PORT, DevPorts
from dev.stack import run_stack

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)
PUBLISHED_POSTS_FILE = Path(__file__).parents[2] / "build/dev/published_posts.jsonl"


def parse_arguments() -> Namespace:
    parser = ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--port", type=int, default=DEFAULT_API_PORT, help="the API's port; fakes use the next two"
    )
    parser.add_argument(
        "--temporary-database", action="store_true", help="use a new database and drop it on exit"
    )
    parser.add_argument("--live", action="store_true", help="collect from the real sites")
    return parser.parse_args()


def exit_on_signal(signal_number: int, frame: FrameType | None) -> None:
    # Process managers forward the terminal's signal, and a second one would abort the cleanup.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, lambda *_: None)
    raise SystemExit


def prepare_persistent_database(is_live: bool) -> str:
    database_url = get_development_database_url()
    if is_live:
        # Real and invented announcements must not share a list.
        database_name = f"{make_url(database_url).database}_live"
        database_url = replace_database_name(database_url, database_name)
    create_database_if_missing(database_url)
    # A production worker on the same database would push the invented announcements to phones.
    if not is_live and has_real_announcements(database_url):
        raise SystemExit(
            "The database at DATABASE_URL holds real announcements: name another one, such as "
            "jipkkachi_dev, for the sample data"
        )
    migrate_database(database_url)
    return database_url


def main() -> None:
    arguments = parse_arguments()
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, exit_on_signal)
    ports = DevPorts.from_api_port(arguments.port)
    if arguments.temporary_database:
        with create_temporary_database() as database_url:
            run_stack(database_url, ports, None, arguments.live)
    else:
        database_url = prepare_persistent_database(arguments.live)
        PUBLISHED_POSTS_FILE.parent.mkdir(parents=True, exist_ok=True)
        run_stack(database_url, ports, PUBLISHED_POSTS_FILE, arguments.live)


if __name__ == "__main__":
    main()
