"""Fails if the migrations do not produce the tables that the models declare."""

from alembic import command
from alembic.util import CommandError

from dev.databases import create_alembic_config, create_temporary_database


def check_migrations() -> None:
    """Check after a downgrade and a second upgrade, which tests each `downgrade` too."""
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)
        try:
            command.downgrade(config, "base")
            command.upgrade(config, "head")
            command.check(config)
        except CommandError as error:
            raise SystemExit(str(error)) from None


if __name__ == "__main__":
    check_migrations()
