"""The settings that the dev entry point passes to the real API and worker."""

from pathlib import Path
from typing import Any

from pydantic_settings import BaseSettings, PydanticBaseSettingsSource

from app.config import Settings, load_settings
from dev.loopback import DevPorts, build_loopback_url

SAMPLE_ADS_FILE = Path(__file__).parent / "ads.yaml"


class IsolatedSettings(Settings):
    """Ignores the environment and `.env`, which can name real services and hold real keys."""

    @classmethod
    def settings_customise_sources(
        cls,
        settings_cls: type[BaseSettings],
        init_settings: PydanticBaseSettingsSource,
        env_settings: PydanticBaseSettingsSource,
        dotenv_settings: PydanticBaseSettingsSource,
        file_secret_settings: PydanticBaseSettingsSource,
    ) -> tuple[PydanticBaseSettingsSource, ...]:
        return (init_settings,)


def create_dev_settings(
    database_url: str, ports: DevPorts, service_account_file: Path, is_live: bool
) -> Settings:
    common_values: dict[str, Any] = {
        "database_url": database_url,
        "fcm_base_url": build_loopback_url(ports.push_gateway),
        "fcm_service_account_file": service_account_file,
    }
    if is_live:
        without_apns = {"apns_key_file": None, "apns_key_id": None, "apns_team_id": None}
        return load_settings(common_values | without_apns)
    return IsolatedSettings(
        **common_values,
        **get_upstream_urls(build_loopback_url(ports.upstream)),
        log_level="WARNING",
        data_go_kr_service_key="development",
        gh_poll_seconds=2,
        crawl_delay_seconds=0,
        price_requests_per_second=200,
        price_requests_per_day=1_000_000,
        ads_file=SAMPLE_ADS_FILE,
    )


def get_upstream_urls(base_url: str) -> dict[str, Any]:
    return {
        "gh_base_url": base_url,
        "data_go_kr_base_url": base_url,
        "molit_news_feed_url": f"{base_url}/news/molit.xml",
        "gyeonggi_news_feed_url": f"{base_url}/news/gyeonggi.xml",
    }
