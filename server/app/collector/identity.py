"""Decides which announcement a post belongs to. The caller holds the announcements lock."""

from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.collector.models import AnnouncementAlias, SourcePost
from app.collector.posts import ListRow, PostId, Site
from app.collector.versions import MAX_REVISION_DELAY, match_announcement


def build_announcement_id(post_id: PostId) -> str:
    return f"{post_id.site}-{post_id.source_id}"


async def assign_announcement_id(session: AsyncSession, row: ListRow) -> str:
    """Return the announcement id for an unseen post, and record the post's aliases."""
    post_ids = [row.post_id, *row.linked_ids]
    announcement_id = (
        await find_id_by_alias(session, post_ids)
        or await find_id_of_other_version(session, row)
        # The provider's identifier makes the id independent of which site lists the post first.
        or build_announcement_id(row.provider_post_id)
    )
    aliases = [
        {"provider": site.value, "source_id": source_id, "announcement_id": announcement_id}
        for site, source_id in post_ids
    ]
    await session.exec(insert(AnnouncementAlias).values(aliases).on_conflict_do_nothing())
    return announcement_id


async def find_id_by_alias(session: AsyncSession, post_ids: list[PostId]) -> str | None:
    for site, source_id in post_ids:
        if alias := await session.get(AnnouncementAlias, (site.value, source_id)):
            return alias.announcement_id
    return None


async def find_id_of_other_version(session: AsyncSession, row: ListRow) -> str | None:
    # GH edits a post in place, so each of its posts is a separate announcement.
    if row.site is Site.GH:
        return None
    margin = timedelta(0) if row.has_original_date else MAX_REVISION_DELAY
    statement = select(col(SourcePost.announcement_id), col(SourcePost.list_row)).where(
        col(SourcePost.posted_date).between(row.posted_date - margin, row.posted_date + margin)
    )
    versions_by_id: dict[str, list[ListRow]] = {}
    for announcement_id, version in await session.exec(statement):
        versions_by_id.setdefault(announcement_id, []).append(version)
    return match_announcement(row, versions_by_id)
