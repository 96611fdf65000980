import pytest

from app.ads.service import load_ads
from app.config import ConfigurationError
from dev.settings import SAMPLE_ADS_FILE
from tests.support.api import open_api_client


async def test_returns_no_ads_without_a_file(api_client):
    assert (await api_client.get("/ads")).json() == {"items": []}


async def test_returns_the_ads_of_the_file(settings, clock):
    settings.ads_file = SAMPLE_ADS_FILE

    async with open_api_client(settings, clock) as client:
        response = await client.get("/ads")

    assert [ad["id"] for ad in response.json()["items"]] == ["moving", "cleaning", "furniture"]


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"items: [",
        b"\xff\x00",
        b"items: [{id: a}]",
        b"items: [{id: a, advertiser: b, headline: c, description: d, url: 'tel:123'}]",
    ],
)
def test_names_the_variable_when_the_file_is_invalid(tmp_path, content):
    ads_file = tmp_path / "ads.yaml"
    ads_file.write_bytes(content)

    with pytest.raises(ConfigurationError, match="ADS_FILE"):
        load_ads(ads_file)
