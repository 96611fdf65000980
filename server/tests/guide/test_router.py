import pytest

from app.config import ConfigurationError
from tests.support.api import open_api_client


async def test_serves_the_default_guide(api_client, guide):
    response = await api_client.get("/guide")

    assert response.json() == guide.model_dump(mode="json")


async def test_serves_the_guide_file_instead_of_the_default(
    settings, clock, guide_document, write_guide_file
):
    settings.guide_file = write_guide_file(guide_document | {"version": 2027022601})

    async with open_api_client(settings, clock) as client:
        response = await client.get("/guide")

    assert response.json()["version"] == 2027022601


async def test_invalid_guide_file_stops_startup(settings, clock, write_guide_file):
    settings.guide_file = write_guide_file({"version": 1})

    with pytest.raises(ConfigurationError, match="GUIDE_FILE"):
        async with open_api_client(settings, clock):
            pass
