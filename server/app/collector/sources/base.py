"""The interface between the pipeline and a source."""

from datetime import date
from typing import ClassVar, Protocol

from app.collector.posts import ListPage, ListRow, PostDetail


class Source(Protocol):
    """One list of posts. A failed request raises `UpstreamError`; it is never an empty result."""

    # If true, the list never becomes empty, except through a fault of the source.
    lists_closed_posts: ClassVar[bool]

    @property
    def name(self) -> str:
        """The key of the source's baseline and health record."""

    async def fetch_list_page(self, page_number: int, since: date, today: date) -> ListPage:
        """Fetch one page, counted from 1, of the posts dated from `since`."""

    async def fetch_detail(self, row: ListRow) -> PostDetail | None:
        """Return None if the source answers that it has no detail for the post."""
