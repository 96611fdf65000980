import re
from pathlib import Path

import pytest

from app.config import ConfigurationError, Settings, load_settings

EXAMPLE_TEXT = (Path(__file__).parents[1] / ".env.example").read_text(encoding="utf-8")


@pytest.fixture(autouse=True)
def minimal_environment(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    for field_name in Settings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)
    monkeypatch.setenv("DATABASE_URL", "postgresql://localhost/jipkkachi")


def test_example_file_lists_every_setting():
    variable_names = re.findall(r"^#?(\w+)=", EXAMPLE_TEXT, re.MULTILINE)

    assert sorted(variable_names) == sorted(name.upper() for name in Settings.model_fields)


def test_example_file_shows_the_defaults(tmp_path):
    default_settings = load_settings()
    uncommented_text = re.sub(r"^#(?=\w)", "", EXAMPLE_TEXT, flags=re.MULTILINE)
    (tmp_path / ".env").write_text(uncommented_text, encoding="utf-8")

    assert load_settings().model_dump() == default_settings.model_dump()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "mysql://localhost/jipkkachi"),
        ("DATABASE_URL", "postgresql://localhost:5432,localhost:5433/jipkkachi"),
        ("LOG_LEVEL", "verbose"),
        ("GH_POLL_SECONDS", "0"),
        ("GH_POLL_SECONDS", "inf"),
        ("GH_BASE_URL", "example.com"),
        ("USER_AGENT", "집까치"),
        ("UPSTREAM_TLS_CIPHERS", "unknown"),
        pytest.param("UPSTREAM_CA_FILE", __file__, id="UPSTREAM_CA_FILE"),
        ("EXTRA_NEWS_FEEDS", "https://example.com/feed"),
        ("ADS_FILE", "missing.yaml"),
        ("OPERATOR_EMAIL", "operator"),
    ],
)
def test_names_an_invalid_variable(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ConfigurationError, match=f"{name}: "):
        load_settings()


def test_names_the_missing_variables_of_a_group(monkeypatch):
    monkeypatch.setenv("SMTP_HOST", "smtp.example.com")

    with pytest.raises(ConfigurationError, match="SMTP_SENDER, OPERATOR_EMAIL"):
        load_settings()


def test_omits_the_invalid_value(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://user:test-password@localhost/jipkkachi")

    with pytest.raises(ConfigurationError) as error:
        load_settings()

    assert "test-password" not in str(error.value)


@pytest.mark.parametrize("key", ["a+b/c==", " a%2Bb%2Fc%3D%3D\n"])
def test_accepts_the_service_key_encoded_or_decoded(monkeypatch, key):
    monkeypatch.setenv("DATA_GO_KR_SERVICE_KEY", key)

    assert load_settings().data_go_kr_service_key.get_secret_value() == "a+b/c=="
