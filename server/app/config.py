"""Operator configuration, read from the environment and `.env`. See `.env.example`."""

import json
import ssl
from pathlib import Path
from typing import Annotated, Any, Literal, Self
from urllib.parse import unquote

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    FilePath,
    HttpUrl,
    PositiveFloat,
    PositiveInt,
    PostgresDsn,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

LogLevel = Literal["DEBUG", "INFO", "WARNING", "ERROR"]
HeaderValue = Annotated[str, Field(pattern=r"^[[:print:]]+$")]
MailAddress = Annotated[str, Field(pattern=r"^.+@.+$")]

# Each group configures one feature, so either all of its settings are present or none.
SETTING_GROUPS = (
    ("apns_key_file", "apns_key_id", "apns_team_id"),
    ("smtp_host", "smtp_sender", "operator_email"),
    ("smtp_username", "smtp_password"),
)


class ConfigurationError(SystemExit):
    """Stops start-up. `problem` starts with the name of the variable."""

    def __init__(self, problem: str) -> None:
        super().__init__(f"Invalid configuration: {problem}")


def split_host_list(value: object) -> object:
    return value.lower().replace(",", " ").split() if isinstance(value, str) else value


def parse_json(value: object) -> object:
    """Replaces the library's decoding, whose error does not give the variable's exact name."""
    return json.loads(value) if isinstance(value, str) else value


def check_ca_file(ca_file: Path) -> Path:
    try:
        ssl.create_default_context(cafile=ca_file)
    except OSError:
        raise ValueError("must be a readable PEM file of certificates") from None
    return ca_file


def check_cipher_list(cipher_list: str) -> str:
    try:
        ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT).set_ciphers(cipher_list)
    except ssl.SSLError:
        raise ValueError("must be an OpenSSL cipher list") from None
    return cipher_list


def check_single_host(database_url: PostgresDsn) -> PostgresDsn:
    if len(database_url.hosts()) > 1:
        raise ValueError("must name one host")
    return database_url


DatabaseUrl = Annotated[PostgresDsn, AfterValidator(check_single_host)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, allow_inf_nan=False)

    database_url: DatabaseUrl
    log_level: Annotated[LogLevel, BeforeValidator(str.upper)] = "INFO"

    gh_base_url: HttpUrl = HttpUrl("https://apply.gh.or.kr")
    data_go_kr_base_url: HttpUrl = HttpUrl("https://apis.data.go.kr")
    data_go_kr_service_key: SecretStr | None = None
    gh_poll_seconds: PositiveFloat = 180
    lh_poll_seconds: PositiveFloat = 180
    myhome_poll_seconds: PositiveFloat = 600

    user_agent: HeaderValue = "Jipkkachi/1.0 (public housing announcement alerts)"
    crawl_delay_seconds: float = Field(default=2, ge=0)
    robots_exempt_hosts: Annotated[list[str], NoDecode, BeforeValidator(split_host_list)] = []
    upstream_ca_file: Annotated[FilePath, AfterValidator(check_ca_file)] | None = None
    upstream_tls_ciphers: Annotated[str, AfterValidator(check_cipher_list)] | None = None

    fcm_base_url: HttpUrl = HttpUrl("https://fcm.googleapis.com")
    fcm_service_account_file: FilePath | None = None
    apns_base_url: HttpUrl = HttpUrl("https://api.push.apple.com")
    apns_key_file: FilePath | None = None
    apns_key_id: str | None = None
    apns_team_id: str | None = None
    apns_topic: str = "kr.jipkkachi.app"
    device_requests_per_minute: PositiveInt = 600

    price_requests_per_second: PositiveFloat = 4
    price_requests_per_day: PositiveInt = 9000

    molit_news_feed_url: HttpUrl = HttpUrl(
        "https://www.molit.go.kr/dev/board/board_rss.jsp?rss_id=NEWS"
    )
    gyeonggi_news_feed_url: HttpUrl = HttpUrl("https://gnews.gg.go.kr/rss/gnewsRssBodo.do")
    extra_news_feeds: Annotated[dict[str, HttpUrl], NoDecode, BeforeValidator(parse_json)] = {}

    guide_file: FilePath | None = None
    ads_file: FilePath | None = None

    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: MailAddress | None = None
    operator_email: MailAddress | None = None

    @field_validator("data_go_kr_service_key")
    @classmethod
    def decode_service_key(cls, key: SecretStr | None) -> SecretStr | None:
        """Accept both forms that the portal issues; httpx percent-encodes the decoded form."""
        return None if key is None else SecretStr(unquote(key.get_secret_value().strip()))

    @model_validator(mode="after")
    def check_setting_groups(self) -> Self:
        for group in SETTING_GROUPS:
            present = [name.upper() for name in group if getattr(self, name) is not None]
            missing = [name.upper() for name in group if getattr(self, name) is None]
            if present and missing:
                raise ValueError(f"{', '.join(missing)} must be set together with {present[0]}")
        return self


def describe_invalid_settings(error: ValidationError) -> str:
    """Name each invalid variable. The values are omitted, because they can be secrets."""
    return "; ".join(
        f"{str(problem['loc'][0]).upper()}: {problem['msg']}" if problem["loc"] else problem["msg"]
        for problem in error.errors()
    )


def load_settings(overrides: dict[str, Any] | None = None) -> Settings:
    """Read the settings, or exit with a message that names each invalid variable."""
    try:
        return Settings(**(overrides or {}))
    except ValidationError as error:
        raise ConfigurationError(describe_invalid_settings(error)) from None
