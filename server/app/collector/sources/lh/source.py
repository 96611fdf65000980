"""Fetches LH's Gyeonggi posts from its list, detail and supply APIs."""

import asyncio
from dataclasses import dataclass
from datetime import date
from typing import ClassVar

from app.collector.posts import ListPage, ListRow, PostDetail
from app.collector.sources.data_go_kr import Gateway
from app.collector.sources.lh.detail_reply import parse_detail_replies
from app.collector.sources.lh.list_reply import PAGE_SIZE, parse_list_reply
from app.regions.table import PROVINCE_CODE

LIST_PATH = "/B552555/lhLeaseNoticeInfo1/lhLeaseNoticeInfo1"
DETAIL_PATH = "/B552555/lhLeaseNoticeDtlInfo1/getLeaseNoticeDtlInfo1"
SUPPLY_PATH = "/B552555/lhLeaseNoticeSplInfo1/getLeaseNoticeSplInfo1"
# The limit applies to each API separately.
MAX_REQUESTS_PER_SECOND = 30


@dataclass(frozen=True)
class LhSource:
    lists_closed_posts: ClassVar[bool] = True

    gateway: Gateway
    name: str

    async def fetch_list_page(self, page_number: int, since: date, today: date) -> ListPage:
        params: dict[str, str | int] = {
            "PG_SZ": PAGE_SIZE,
            "PAGE": page_number,
            "CNP_CD": PROVINCE_CODE,
            # The API ignores PAN_NT_ST_DT and CLSG_DT, which its portal page documents.
            "PAN_ST_DT": f"{since:%Y%m%d}",
            "PAN_ED_DT": f"{today:%Y%m%d}",
        }
        return parse_list_reply(await self.gateway.fetch_reply(LIST_PATH, params))

    async def fetch_detail(self, row: ListRow) -> PostDetail | None:
        await asyncio.sleep(1 / MAX_REQUESTS_PER_SECOND)
        detail_body = await self.gateway.fetch_reply(DETAIL_PATH, row.detail_params)
        supply_body = await self.gateway.fetch_reply(SUPPLY_PATH, row.detail_params)
        detail = parse_detail_replies(detail_body, supply_body, self.gateway.base_url)
        return None if detail == PostDetail() else detail
