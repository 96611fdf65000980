"""The values that source parsers produce. A post is one site's copy of one announcement version."""

import re
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from typing import NamedTuple, TypeVar

from pydantic import BaseModel

from app.announcements.content import AnnouncementContent
from app.announcements.enums import SourceStatus, SupplyType
from app.collector.attachments import Attachment
from app.collector.dates import Period, parse_date
from app.collector.http_client import ParseError
from app.regions.matching import Location

# An identifier becomes part of URLs and file names. `0` and `-` are placeholders.
SOURCE_ID_PATTERN = re.compile(r"(?![0-]+$)[0-9A-Za-z-]{1,40}")

RowT = TypeVar("RowT")


class Site(StrEnum):
    """The namespace of a source identifier, and the prefix of an announcement id."""

    GH = "gh"
    LH = "lh"
    MYHOME = "myhome"


class PostId(NamedTuple):
    site: Site
    source_id: str


class PostDetail(BaseModel):
    window: Period = Period()
    content: AnnouncementContent = AnnouncementContent()
    pdf: Attachment | None = None
    complex_locations: list[Location] = []
    text_locations: list[Location] = []
    is_province_wide: bool = False
    # The post has addresses, and all of them are in other provinces.
    is_outside_gyeonggi: bool = False


class ListRow(BaseModel):
    site: Site
    source_id: str
    provider: str
    title: str
    supply_type: SupplyType
    is_recruitment: bool
    status: SourceStatus
    source_url: str
    posted_date: date
    # False if a revision is dated by its own posting, as the revisions of LH shops are.
    has_original_date: bool = True
    deadline: date | None = None
    # A correction or a cancellation of an earlier version.
    is_revision: bool = False
    # The source reports that a later version exists.
    is_superseded: bool = False
    # Other posts that the source identifies as the same announcement.
    linked_ids: list[PostId] = []
    detail_params: dict[str, str] = {}
    # Set by a source whose list already holds the whole post.
    embedded_detail: PostDetail | None = None


@dataclass(frozen=True)
class ListPage:
    rows: list[ListRow]
    row_errors: list[str]
    has_next_page: bool


def parse_list_rows(
    raw_rows: Iterable[RowT], parse_row: Callable[[RowT], ListRow], has_next_page: bool
) -> ListPage:
    """Parse each row separately, so that an invalid row does not hide the others."""
    rows, row_errors = [], []
    for row_number, raw_row in enumerate(raw_rows, start=1):
        try:
            rows.append(parse_row(raw_row))
        except ParseError as error:
            row_errors.append(f"list row {row_number}: {error}")
    return ListPage(rows, row_errors, has_next_page)


def require_text(field_name: str, value: str) -> str:
    if not value:
        raise ParseError(f"{field_name} is missing")
    return value


def is_source_id(value: str) -> bool:
    return SOURCE_ID_PATTERN.fullmatch(value) is not None


def require_source_id(field_name: str, value: str) -> str:
    if not is_source_id(value):
        raise ParseError(f"{field_name}={value!r} is not an identifier")
    return value


def require_date(field_name: str, value: str) -> date:
    parsed_date = parse_date(value)
    if parsed_date is None:
        raise ParseError(f"{field_name}={value!r} is not a date in year, month, day order")
    return parsed_date


def parse_optional_date(field_name: str, value: str) -> date | None:
    """Sources write an absent date as `-`, a word, or the year 9999 or 2999."""
    is_absent = not any(map(str.isdigit, value)) or value.startswith(("9999", "2999", "0000"))
    return None if is_absent else require_date(field_name, value)
