import pytest

from dev.databases import migrate_database


def test_names_the_variable_of_an_unreachable_database(refusing_url):
    with pytest.raises(SystemExit, match="DATABASE_URL"):
        migrate_database(refusing_url.replace("http", "postgresql"))
