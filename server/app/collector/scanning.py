"""Reads a source's list and records which posts are new, changed or gone."""

from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from functools import cached_property

from sqlalchemy import func
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.announcements.store import lock_announcements
from app.clock import to_korean_date
from app.collector.http_client import UpstreamError
from app.collector.identity import assign_announcement_id
from app.collector.models import SourcePost, SourceState
from app.collector.posts import ListRow
from app.collector.sources.base import Source
from app.collector.versions import rank_version
from app.context import ServerContext

# A full scan is due until one reaches its last page, so it also catches up after any downtime.
FULL_SCAN_INTERVAL = timedelta(hours=1)
FULL_SCAN_DEPTH = timedelta(days=365)
RECENT_SCAN_DEPTH = timedelta(days=45)
MAX_PAGE_COUNT = 100


@dataclass
class Scan:
    since: date
    rows_by_id: dict[str, ListRow] = field(default_factory=dict)
    errors: list[str] = field(default_factory=list)
    is_complete: bool = False

    @cached_property
    def oldest_covered_date(self) -> date:
        """A missing post that is older may be beyond the end of a temporarily short list."""
        if self.errors or not self.rows_by_id:
            return date.max
        return max(self.since, min(row.posted_date for row in self.rows_by_id.values()))


async def scan_source(context: ServerContext, source: Source) -> list[str]:
    """Record every row that can be read, and return the errors of the others."""
    now = context.clock()
    async with context.create_session() as session:
        state = await session.get(SourceState, source.name)
    last_full_scan_at = state.full_scan_at if state else None
    is_full_scan = last_full_scan_at is None or now - last_full_scan_at >= FULL_SCAN_INTERVAL
    depth = FULL_SCAN_DEPTH if is_full_scan else RECENT_SCAN_DEPTH
    scan = await read_pages(source, to_korean_date(now), depth)
    if scan.errors and not scan.rows_by_id:
        return scan.errors
    if await is_unexpectedly_empty(context, source, scan):
        return [f"the list is empty, but it had posts dated {scan.since} or later"]

    async with context.create_session() as session:
        await lock_announcements(session)
        baseline_at = state.baseline_at if state else None
        await record_scan(session, source.name, scan, baseline_at, context.clock())
        state = state or SourceState(source_name=source.name, baseline_at=context.clock())
        if is_full_scan and scan.is_complete:
            state.full_scan_at = now
        session.add(state)
        await session.commit()
    return scan.errors


async def read_pages(source: Source, today: date, depth: timedelta) -> Scan:
    scan = Scan(since=today - depth)
    for page_number in range(1, MAX_PAGE_COUNT + 1):
        try:
            page = await source.fetch_list_page(page_number, scan.since, today)
        except UpstreamError as error:
            scan.errors.append(f"list page {page_number}: {error}")
            return scan
        scan.rows_by_id |= {row.source_id: row for row in page.rows}
        scan.errors += page.row_errors
        if not page.has_next_page:
            scan.is_complete = True
            return scan
    scan.errors.append(f"the list has more than {MAX_PAGE_COUNT} pages")
    return scan


async def is_unexpectedly_empty(context: ServerContext, source: Source, scan: Scan) -> bool:
    if scan.rows_by_id or not source.lists_closed_posts:
        return False
    statement = select(func.count()).where(
        SourcePost.source_name == source.name,
        SourcePost.is_listed,
        SourcePost.posted_date >= scan.since,
    )
    async with context.create_session() as session:
        return (await session.exec(statement)).one() > 0


async def record_scan(
    session: AsyncSession, source_name: str, scan: Scan, baseline_at: datetime | None, now: datetime
) -> None:
    known_posts = await session.exec(
        select(col(SourcePost.list_row), col(SourcePost.is_listed)).where(
            SourcePost.source_name == source_name
        )
    )
    unseen_rows = dict(scan.rows_by_id)
    for known_row, was_listed in known_posts.all():
        row = unseen_rows.pop(known_row.source_id, None)
        if row and (row != known_row or not was_listed):
            await update_post(session, source_name, row, now, is_listed=True)
        elif not row and was_listed and known_row.posted_date >= scan.oldest_covered_date:
            await update_post(session, source_name, known_row, now, is_listed=False)
    # Originals come first, so that an announcement takes the identifier of its first version.
    for row in sorted(unseen_rows.values(), key=rank_version):
        if is_collectable(row, to_korean_date(now)):
            await insert_post(session, source_name, row, baseline_at, now)


def is_collectable(row: ListRow, today: date) -> bool:
    is_current = row.posted_date >= today - FULL_SCAN_DEPTH or (row.deadline or date.min) >= today
    return row.is_recruitment and is_current


async def update_post(
    session: AsyncSession, source_name: str, row: ListRow, now: datetime, *, is_listed: bool
) -> None:
    await session.exec(
        update(SourcePost)
        .where(
            col(SourcePost.source_name) == source_name, col(SourcePost.source_id) == row.source_id
        )
        .values(list_row=row, posted_date=row.posted_date, is_listed=is_listed, refresh_at=now)
    )


async def insert_post(
    session: AsyncSession,
    source_name: str,
    row: ListRow,
    baseline_at: datetime | None,
    now: datetime,
) -> None:
    announcement_id = await assign_announcement_id(session, row)
    is_push_pending = (
        baseline_at is not None
        and row.posted_date >= to_korean_date(baseline_at)
        and not await was_known_at(session, announcement_id, baseline_at)
    )
    session.add(
        SourcePost(
            source_name=source_name,
            source_id=row.source_id,
            announcement_id=announcement_id,
            posted_date=row.posted_date,
            first_seen_at=now,
            list_row=row,
            refresh_at=now,
            is_push_pending=is_push_pending,
        )
    )


async def was_known_at(session: AsyncSession, announcement_id: str, timestamp: datetime) -> bool:
    statement = select(func.count()).where(
        SourcePost.announcement_id == announcement_id, SourcePost.first_seen_at <= timestamp
    )
    return (await session.exec(statement)).one() > 0
