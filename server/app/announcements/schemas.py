"""Response bodies of the announcement routes."""

from datetime import date, datetime, time

from app.announcements.content import AnnouncementContent, UnitPrice
from app.announcements.enums import AnnouncementStatus, RegionScope, SourceStatus, SupplyType
from app.schemas import ApiModel


class AnnouncementSummary(ApiModel):
    """Application dates and times are in Korean time."""

    id: str
    source_id: str
    title: str
    provider: str
    """`GH`, `LH`, or the Korean name of a municipal corporation."""
    supply_type: SupplyType
    regions: list[str]
    region_scope: RegionScope
    district_codes: list[str]
    """The known `district` values of `GET /prices` for the announcement's complexes."""
    posted_at: datetime
    apply_start: date | None
    apply_start_time: time | None
    apply_end: date | None
    apply_end_time: time | None
    status: AnnouncementStatus
    """The status on the day of the response. A client with a cache derives it again."""
    source_status: SourceStatus
    is_corrected: bool
    lowest_prices: list[UnitPrice]
    """The amounts of the cheapest supply row of each region, cheapest first."""
    pdf_url: str | None
    pdf_size_bytes: int | None
    pdf_version: str | None
    """Changes when the source replaces the file."""
    source_url: str
    updated_at: datetime


class AnnouncementDetail(AnnouncementContent, AnnouncementSummary):
    pass


class AnnouncementList(ApiModel):
    items: list[AnnouncementSummary]
    next_since: datetime | None
    """The `since` value of the next request. Null while the server has no announcements."""
    is_snapshot: bool
    """True if `items` replaces the client's list; false if it holds only the changes."""
