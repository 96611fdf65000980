"""The values that source parsers produce. A post is one site's copy of one announcement version."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from typing import NamedTuple, TypeVar

from pydantic import BaseModel

from app.announcements.content import AnnouncementContent
from app.announcements.enums import SourceStatus, SupplyType
from app.collector.attachments import Attachment
from app.collector.dates import Period
from app.collector.http_client import ParseError
from app.regions.matching import Location

RowT = TypeVar("RowT")


class Site(StrEnum):
    """The namespace of a source identifier, and the prefix of an announcement id."""

    GH = "gh"
    LH = "lh"
    MYHOME = "myhome"


class PostId(NamedTuple):
    site: Site
    source_id: str

    @property
    def sort_key(self) -> tuple[int, str]:
        """Orders the identifiers of one site numerically."""
        return len(self.source_id), self.source_id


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

    @property
    def post_id(self) -> PostId:
        return PostId(self.site, self.source_id)

    @property
    def provider_post_id(self) -> PostId:
        """The id on the provider's own site if 마이홈 links to it, and `post_id` otherwise."""
        provider_ids = (item for item in self.linked_ids if item.site is not Site.MYHOME)
        return next(provider_ids, self.post_id)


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
