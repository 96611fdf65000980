from datetime import date, timedelta

from app.announcements.content import AnnouncementContent
from app.announcements.enums import RegionScope, SourceStatus, SupplyType
from app.announcements.models import Announcement
from app.announcements.store import save_announcement
from tests.support.clock import DEFAULT_TIME


def build_announcement(**overrides):
    """A happy housing announcement in Suwon that is upcoming at `DEFAULT_TIME`."""
    fields = {
        "id": "gh-1",
        "source_id": "1",
        "provider": "GH",
        "title": "수원 광교 경기행복주택 예비입주자 모집공고",
        "supply_type": SupplyType.HAPPY,
        "regions": ["41110"],
        "region_scope": RegionScope.LISTED,
        "district_codes": ["41117"],
        "posted_at": DEFAULT_TIME,
        "apply_start": date(2027, 1, 25),
        "apply_end": date(2027, 1, 27),
        "source_status": SourceStatus.ANNOUNCED,
        "source_url": "https://gh.test/posts/1",
        "source_content": AnnouncementContent(),
        "updated_at": DEFAULT_TIME,
    }
    return Announcement(**(fields | overrides))


async def insert_announcement(context, **overrides):
    announcement = build_announcement(**overrides)
    async with context.create_session() as session:
        await save_announcement(session, announcement, context.clock())
        await session.commit()
    return announcement


async def insert_announcements(context, count, **overrides):
    """Insert `gh-1` to `gh-<count>`, each posted a minute after the previous one."""
    async with context.create_session() as session, session.begin():
        for number in range(1, count + 1):
            posted_at = DEFAULT_TIME + timedelta(minutes=number)
            fields = {"id": f"gh-{number}", "posted_at": posted_at} | overrides
            await save_announcement(session, build_announcement(**fields), context.clock())
