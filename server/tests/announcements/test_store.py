from app.announcements.content import AnnouncementContent, SupplyUnit
from app.announcements.models import Announcement
from tests.support.announcements import insert_announcement


async def test_increases_updated_at_when_the_clock_moves_backwards(context, clock):
    first = await insert_announcement(context, id="gh-1")
    clock.advance_time(minutes=-5)

    second = await insert_announcement(context, id="gh-2")

    assert second.updated_at > first.updated_at


async def test_loads_stored_content_as_typed_values(context, session):
    content = AnnouncementContent(supply_units=[SupplyUnit(deposit_krw=25_000_000)])
    await insert_announcement(context, id="gh-1", source_content=content)

    stored = await session.get(Announcement, "gh-1")

    assert stored.source_content == content
