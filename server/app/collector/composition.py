"""Computes an announcement from all of its posts.

The result does not depend on arrival order, so two sources cannot overwrite each other.
"""

from collections.abc import Iterable, Sequence
from dataclasses import replace
from datetime import date, datetime, time

from app.announcements.content import AnnouncementContent
from app.announcements.enums import RegionScope, SourceStatus, SupplyType
from app.announcements.models import Announcement
from app.clock import KST, to_korean_date
from app.collector.dates import Period
from app.collector.minimum_amounts import add_minimum_amounts
from app.collector.models import SourcePost
from app.collector.posts import ListRow, PostDetail, Site
from app.collector.versions import rank_version
from app.regions.matching import Location, find_locations, is_province_wide
from app.regions.table import REGION_CODES

ALL_LOCATIONS = [Location(region_code) for region_code in REGION_CODES]


def compose_announcement(posts: Sequence[SourcePost], now: datetime) -> Announcement:
    ranked_posts = sorted(posts, key=lambda post: rank_version(post.list_row), reverse=True)
    announcement_id, row = ranked_posts[0].announcement_id, ranked_posts[0].list_row
    details = [post.detail for post in ranked_posts if post.detail]
    region_scope, locations = resolve_locations(row, details)
    detail_window = next((item.window for item in details if item.window != Period()), Period())
    window = resolve_window(row, detail_window, to_korean_date(now))
    pdf = next((detail.pdf for detail in details if detail.pdf), None)
    return Announcement(
        id=announcement_id,
        source_id=announcement_id.partition("-")[2],
        provider=row.provider,
        title=row.title,
        supply_type=row.supply_type,
        regions=sorted({location.region_code for location in locations}),
        region_scope=region_scope,
        district_codes=sorted({item.district_code for item in locations if item.district_code}),
        posted_at=resolve_posted_time(posts),
        apply_start=window.start_date,
        apply_start_time=window.start_time,
        apply_end=window.end_date,
        apply_end_time=window.end_time,
        source_status=resolve_source_status(row, window, posts),
        is_corrected=any(is_correction(post.list_row) for post in posts),
        source_url=row.source_url,
        source_content=combine_source_content(ranked_posts),
        pdf_url=pdf.url if pdf else None,
        pdf_size_bytes=pdf.size_bytes if pdf else None,
        pdf_version=pdf.version if pdf else None,
        updated_at=now,
    )


def resolve_locations(
    row: ListRow, details: list[PostDetail]
) -> tuple[RegionScope, list[Location]]:
    """Prefer addresses to names in text. A post in another province has no location."""
    for detail in details:
        if detail.complex_locations:
            return RegionScope.LISTED, detail.complex_locations
    if details and all(detail.is_outside_gyeonggi for detail in details):
        return RegionScope.LISTED, []
    latest_detail = details[0] if details else PostDetail()
    title_locations = find_locations(row.title)
    if is_province_wide(row.title) or (latest_detail.is_province_wide and not title_locations):
        return RegionScope.PROVINCE, ALL_LOCATIONS
    if locations := title_locations + latest_detail.text_locations:
        return RegionScope.LISTED, locations
    # A 전세임대 tenant finds the home, anywhere in the province.
    is_jeonse = row.supply_type is SupplyType.JEONSE
    return (RegionScope.PROVINCE if is_jeonse else RegionScope.UNKNOWN), ALL_LOCATIONS


def resolve_window(row: ListRow, window: Period, today: date) -> Period:
    """Take the earlier of two deadlines, unless it has passed while the row still says 접수중."""
    start_date = window.start_date or date.min
    deadlines = [day for day in (window.end_date, row.deadline) if day and day >= start_date]
    if not deadlines:
        return window
    is_extended = min(deadlines) < today and row.status is SourceStatus.OPEN
    deadline = max(deadlines) if is_extended else min(deadlines)
    return (
        window if deadline == window.end_date else replace(window, end_date=deadline, end_time=None)
    )


def resolve_posted_time(posts: Sequence[SourcePost]) -> datetime:
    """Sources give only a date. The first-seen time orders the posts within that day."""
    posted_date = min(post.list_row.posted_date for post in posts)
    first_seen_at = min(post.first_seen_at for post in posts)
    if to_korean_date(first_seen_at) == posted_date:
        return first_seen_at
    return datetime.combine(posted_date, time.min, KST)


def resolve_source_status(
    row: ListRow, window: Period, posts: Sequence[SourcePost]
) -> SourceStatus:
    has_ended = window.end_date is None and not any(post.is_listed for post in posts)
    if has_ended and row.status is not SourceStatus.CANCELLED:
        return SourceStatus.CLOSED
    return row.status


def is_correction(row: ListRow) -> bool:
    return row.is_revision and row.status is not SourceStatus.CANCELLED


def combine_source_content(ranked_posts: list[SourcePost]) -> AnnouncementContent:
    """Complete the provider's latest content with that of 마이홈's latest copy."""
    content = get_latest_content(post for post in ranked_posts if post.list_row.site != Site.MYHOME)
    copy = get_latest_content(post for post in ranked_posts if post.list_row.site == Site.MYHOME)
    return AnnouncementContent(
        supply_units=add_minimum_amounts(content.supply_units, copy.supply_units),
        eligibility_items=content.eligibility_items,
        schedule_steps=content.schedule_steps or copy.schedule_steps,
    )


def get_latest_content(ranked_posts: Iterable[SourcePost]) -> AnnouncementContent:
    return next(
        (post.detail.content for post in ranked_posts if post.detail), AnnouncementContent()
    )
