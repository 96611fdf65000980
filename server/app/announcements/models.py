"""The announcements table."""

from datetime import date, datetime, time

from sqlalchemy import Column, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import class_mapper, defer
from sqlmodel import Field, SQLModel

from app.announcements.content import AnnouncementContent, UnitPriceList
from app.announcements.enums import RegionScope, SourceStatus, SupplyType
from app.database import PydanticJson, create_enum_type


class Announcement(SQLModel, table=True):
    """Write rows only through `app.announcements.store`, which maintains the last two fields."""

    __tablename__ = "announcements"

    id: str = Field(primary_key=True)
    source_id: str
    provider: str
    title: str
    supply_type: SupplyType = Field(sa_column=Column(create_enum_type(SupplyType), nullable=False))

    regions: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    region_scope: RegionScope = Field(
        sa_column=Column(create_enum_type(RegionScope), nullable=False)
    )
    district_codes: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))

    posted_at: datetime
    apply_start: date | None = None
    apply_start_time: time | None = None
    apply_end: date | None = None
    apply_end_time: time | None = None
    source_status: SourceStatus = Field(
        sa_column=Column(create_enum_type(SourceStatus), nullable=False)
    )
    is_corrected: bool = False

    source_url: str
    source_content: AnnouncementContent = Field(
        sa_column=Column(PydanticJson(AnnouncementContent), nullable=False)
    )

    pdf_url: str | None = None
    pdf_size_bytes: int | None = None
    pdf_version: str | None = None
    # Extracted from the file that `pdf_version` identifies; reset when the version changes.
    pdf_content: AnnouncementContent | None = Field(
        default=None, sa_column=Column(PydanticJson(AnnouncementContent))
    )

    # Stored so that the list needs neither content column, which can hold hundreds of rows.
    lowest_prices: UnitPriceList = Field(
        default=UnitPriceList([]), sa_column=Column(PydanticJson(UnitPriceList), nullable=False)
    )
    updated_at: datetime = Field(index=True)


# Query options that skip the two large JSON columns.
WITHOUT_CONTENT = tuple(
    defer(class_mapper(Announcement).attrs[name].class_attribute)
    for name in ("source_content", "pdf_content")
)
