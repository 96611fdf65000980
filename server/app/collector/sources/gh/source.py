"""Fetches one board of GH 청약센터."""

from dataclasses import dataclass, replace
from datetime import date
from typing import ClassVar

from app.collector.http_client import UpstreamClient
from app.collector.posts import ListPage, ListRow, PostDetail
from app.collector.sources.gh.boards import Board
from app.collector.sources.gh.detail_page import parse_detail_page
from app.collector.sources.gh.list_page import parse_list_page


@dataclass(frozen=True)
class GhSource:
    lists_closed_posts: ClassVar[bool] = True

    client: UpstreamClient
    base_url: str
    board: Board

    @property
    def name(self) -> str:
        return self.board.source_name

    async def fetch_list_page(self, page_number: int, since: date, today: date) -> ListPage:
        body = await self.client.fetch_page(self.board.build_list_url(self.base_url, page_number))
        page = parse_list_page(body, self.base_url, self.board)
        # The board has no date filter, but it is sorted by posted date, newest first.
        if page.rows and page.rows[-1].posted_date < since:
            return replace(page, has_next_page=False)
        return page

    async def fetch_detail(self, row: ListRow) -> PostDetail:
        return parse_detail_page(await self.client.fetch_page(row.source_url), row.source_url)
