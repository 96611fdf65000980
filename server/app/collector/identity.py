"""Decides which announcement a post belongs to. The caller holds the announcements lock."""

import hashlib
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.collector.classification import normalize_title
from app.collector.models import AnnouncementAlias, SourcePost
from app.collector.posts import ListRow, PostId, Site

MAX_REVISION_DELAY = timedelta(days=30)


def build_announcement_id(row: ListRow) -> str:
    return f"{row.site}-{row.source_id}"


def build_revision_key(row: ListRow) -> str:
    key_text = f"{row.provider} {row.supply_type} {normalize_title(row.title)}"
    return hashlib.sha256(key_text.encode()).hexdigest()


def rank_version(row: ListRow) -> tuple[bool, bool, int, str]:
    """The provider's own site outranks 마이홈's copy, and a later version an earlier one."""
    return row.site is not Site.MYHOME, row.is_revision, len(row.source_id), row.source_id


async def assign_announcement_id(session: AsyncSession, row: ListRow) -> str:
    """Return the announcement id for an unseen post, and record the post's aliases."""
    post_ids = [PostId(row.site, row.source_id), *row.linked_ids]
    announcement_id = (
        await find_id_by_alias(session, post_ids)
        or await find_id_of_other_version(session, row)
        or build_announcement_id(row)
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
    """LH posts a revision under a new identifier, without a reference to the original."""
    if row.site is Site.GH:
        return None
    statement = select(SourcePost).where(SourcePost.revision_key == build_revision_key(row))
    versions_by_id: dict[str, list[ListRow]] = {}
    for post in await session.exec(statement):
        versions_by_id.setdefault(post.announcement_id, []).append(post.list_row)
    latest_by_id = {
        announcement_id: max(versions, key=rank_version)
        for announcement_id, versions in versions_by_id.items()
        if is_version_of(row, versions)
    }
    # Among rounds with equal titles, the source marks the one that was corrected.
    return max(
        latest_by_id,
        key=lambda key: (latest_by_id[key].is_superseded, rank_version(latest_by_id[key])),
        default=None,
    )


def is_version_of(row: ListRow, versions: list[ListRow]) -> bool:
    if row.is_revision:
        return any(is_same_round(version, row) for version in versions)
    # Two originals on one site are separate rounds, whatever their titles.
    if any(version.site is row.site and not version.is_revision for version in versions):
        return False
    return any(version.is_revision and is_same_round(row, version) for version in versions)


def is_same_round(original: ListRow, revision: ListRow) -> bool:
    if revision.has_original_date:
        return original.posted_date == revision.posted_date
    return timedelta(0) <= revision.posted_date - original.posted_date <= MAX_REVISION_DELAY
