import pytest

from app.config import ConfigurationError
from dev.databases import (
    DEFAULT_DATABASE_URL,
    connect_to_maintenance_database,
    create_database_if_missing,
    get_development_database_url,
    replace_database_name,
)

FILE_URL = "postgresql://localhost/from_file"


@pytest.fixture(autouse=True)
def env_file(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    monkeypatch.delenv("DATABASE_URL", raising=False)
    return tmp_path / ".env"


def test_has_a_default_url():
    assert get_development_database_url() == DEFAULT_DATABASE_URL


def test_reads_the_url_from_the_env_file(env_file):
    env_file.write_text(f"DATABASE_URL={FILE_URL}\nLOG_LEVEL=DEBUG\n")

    assert get_development_database_url() == FILE_URL


def test_prefers_the_environment_to_the_env_file(env_file, monkeypatch):
    env_file.write_text(f"DATABASE_URL={FILE_URL}\n")
    monkeypatch.setenv("DATABASE_URL", "postgresql://localhost/from_environment")

    assert get_development_database_url() == "postgresql://localhost/from_environment"


@pytest.mark.parametrize("url", ["localhost:5432", "mysql://localhost/jipkkachi_dev"])
def test_names_the_variable_of_an_invalid_url(monkeypatch, url):
    monkeypatch.setenv("DATABASE_URL", url)

    with pytest.raises(ConfigurationError, match="DATABASE_URL: "):
        get_development_database_url()


def test_gives_the_cause_of_a_failed_connection(refusing_url):
    with pytest.raises(SystemExit, match="refused"):
        connect_to_maintenance_database(refusing_url.replace("http", "postgresql"))


def test_names_the_variable_of_a_url_without_a_database(refusing_url):
    with pytest.raises(ConfigurationError, match="DATABASE_URL: "):
        create_database_if_missing(refusing_url.replace("http", "postgresql"))


def test_names_the_fix_when_a_database_cannot_be_created(migrated_database_url, monkeypatch):
    monkeypatch.setenv("PGOPTIONS", "-c default_transaction_read_only=on")

    with pytest.raises(SystemExit, match="CREATEDB"):
        create_database_if_missing(replace_database_name(migrated_database_url, "never_created"))
