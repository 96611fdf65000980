import pytest

from app.announcements.content import AnnouncementContent, RequiredDocument, SupplyUnit
from tests.support.announcements import insert_announcement


async def test_returns_every_field_of_the_list_item(context, api_client):
    await insert_announcement(context, id="gh-1")
    [list_item] = (await api_client.get("/announcements")).json()["items"]

    detail = (await api_client.get("/announcements/gh-1")).json()

    assert list_item.items() <= detail.items()


async def test_combines_the_content_of_the_page_and_the_pdf(context, api_client):
    await insert_announcement(
        context,
        id="gh-1",
        source_content=AnnouncementContent(supply_units=[SupplyUnit(unit_type="26A")]),
        pdf_content=AnnouncementContent(required_documents=[RequiredDocument(name="등본")]),
    )

    detail = (await api_client.get("/announcements/gh-1")).json()

    assert detail["supplyUnits"][0]["unitType"] == "26A"
    assert detail["requiredDocuments"][0]["name"] == "등본"


@pytest.mark.parametrize(
    "announcement_id", ["gh-2", "gh-1%00", "공고", "%ff", pytest.param("1" * 5000, id="long")]
)
async def test_returns_404_for_an_unknown_or_malformed_id(context, api_client, announcement_id):
    await insert_announcement(context, id="gh-1")

    response = await api_client.get(f"/announcements/{announcement_id}")

    assert response.status_code == 404
