"""Fetches the current Gyeonggi posts of one 마이홈 API."""

from dataclasses import dataclass
from datetime import date
from typing import ClassVar

from app.collector.http_client import UpstreamError
from app.collector.posts import ListPage, ListRow, PostDetail
from app.collector.sources.data_go_kr import Gateway, Record
from app.collector.sources.myhome.reply import group_records, parse_reply
from app.regions.table import PROVINCE_CODE

PATH_BY_SOURCE_NAME = {
    "myhome_rental": "/1613000/HWSPR02/rsdtRcritNtcList",
    "myhome_sale": "/1613000/HWSPR02/ltRsdtRcritNtcList",
}
# One page normally holds the province, which keeps both APIs within 1,000 calls a day.
PAGE_SIZE = 500
MAX_PAGE_COUNT = 20


@dataclass(frozen=True)
class MyhomeSource:
    lists_closed_posts: ClassVar[bool] = False

    gateway: Gateway
    name: str

    async def fetch_list_page(self, page_number: int, since: date, today: date) -> ListPage:
        """Return all posts as one page, because the records of a post can span API pages."""
        path = PATH_BY_SOURCE_NAME[self.name]
        records: list[Record] = []
        for api_page_number in range(1, MAX_PAGE_COUNT + 1):
            body = await self.gateway.fetch_reply(
                path, {"brtcCode": PROVINCE_CODE, "numOfRows": PAGE_SIZE, "pageNo": api_page_number}
            )
            reply = parse_reply(body)
            records += reply.records
            if len(records) >= reply.total_count:
                return group_records(records)
        raise UpstreamError(f"{path} has more than {MAX_PAGE_COUNT} pages")

    async def fetch_detail(self, row: ListRow) -> PostDetail:
        return row.embedded_detail or PostDetail()
