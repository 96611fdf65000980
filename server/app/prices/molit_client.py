"""Fetches every page of a month from the ministry, behind the rate limiter."""

import asyncio
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, time, timedelta

import httpx
from pydantic import SecretStr

from app.clock import KST, to_korean_date
from app.collector.http_client import ParseError, UpstreamClient, UpstreamError, UpstreamResponse
from app.context import ServerContext
from app.prices.molit import (
    DAILY_QUOTA_CODE,
    RATE_LIMIT_CODE,
    ResultCodeError,
    TransactionPage,
    parse_page,
)
from app.prices.months import MonthKey, format_month
from app.prices.rate_limiter import pause_requests, reserve_request
from app.prices.schemas import DealType

# "Dev" names the detailed data set, not a sandbox.
PATH_BY_DEAL_TYPE = {
    DealType.SALE: "/1613000/RTMSDataSvcAptTradeDev/getRTMSDataSvcAptTradeDev",
    DealType.JEONSE: "/1613000/RTMSDataSvcAptRent/getRTMSDataSvcAptRent",
}
PAGE_SIZE = 1000
# Bounds the quota that one month can consume. The largest known month has 4 pages.
MAX_PAGE_COUNT = 20
# Exceeding the per-second limit locks the service key for 60 seconds.
RATE_LIMIT_PAUSE = timedelta(seconds=90)


@dataclass(frozen=True)
class MolitClient:
    context: ServerContext
    upstream_client: UpstreamClient
    service_key: SecretStr

    async def fetch_month(self, key: MonthKey) -> TransactionPage:
        """Return all pages as one. Raises UpstreamError rather than return a partial month."""
        pages: list[TransactionPage] = []
        for page_number in range(1, MAX_PAGE_COUNT + 1):
            page = await self._fetch_page(key, page_number)
            check_page_key(page, key)
            pages.append(page)
            if page.row_count == 0 or count_rows(pages) >= page.total_count:
                return merge_pages(pages)
        raise UpstreamError(f"the month has more than MAX_PAGE_COUNT={MAX_PAGE_COUNT} pages")

    async def _fetch_page(self, key: MonthKey, page_number: int) -> TransactionPage:
        delay = await reserve_request(self.context)
        await asyncio.sleep(delay.total_seconds())
        base_url = str(self.context.settings.data_go_kr_base_url).rstrip("/")
        response = await self.upstream_client.fetch_api(
            base_url + PATH_BY_DEAL_TYPE[key.deal_type],
            {
                "serviceKey": self.service_key.get_secret_value(),
                "LAWD_CD": key.district_code,
                "DEAL_YMD": key.month.replace("-", ""),
                "pageNo": page_number,
                "numOfRows": PAGE_SIZE,
            },
        )
        try:
            # A thread keeps a full page from delaying the push jobs on the same event loop.
            return await asyncio.to_thread(parse_response, response)
        except ResultCodeError as error:
            await self._pause_if_limited(error.result_code)
            raise

    async def _pause_if_limited(self, result_code: int) -> None:
        now = self.context.clock()
        if result_code == RATE_LIMIT_CODE:
            await pause_requests(self.context, now + RATE_LIMIT_PAUSE)
        elif result_code == DAILY_QUOTA_CODE:
            tomorrow = to_korean_date(now) + timedelta(days=1)
            await pause_requests(self.context, datetime.combine(tomorrow, time.min, KST))


def parse_response(response: UpstreamResponse) -> TransactionPage:
    if response.status_code == httpx.codes.OK:
        return parse_page(response.body)
    # A result code in the body is more specific than the HTTP status, so its error propagates.
    with suppress(ParseError):
        parse_page(response.body)
    if response.status_code == httpx.codes.TOO_MANY_REQUESTS:
        # The gateway also reports both limits in plain text.
        raise ResultCodeError(DAILY_QUOTA_CODE if b"quota" in response.body else RATE_LIMIT_CODE)
    raise UpstreamError(f"the ministry returned HTTP {response.status_code}")


def check_page_key(page: TransactionPage, expected_key: MonthKey) -> None:
    for item in page.transactions:
        key = MonthKey(item.district_code, item.deal_type, format_month(item.deal_date))
        if key != expected_key:
            raise UpstreamError(f"the response has a row of another request: {key}")


def count_rows(pages: list[TransactionPage]) -> int:
    return sum(page.row_count for page in pages)


def merge_pages(pages: list[TransactionPage]) -> TransactionPage:
    row_count = count_rows(pages)
    # A count that changes between pages means that rows have moved across page boundaries.
    for page in pages:
        if page.total_count != row_count:
            raise UpstreamError(f"received {row_count} rows, but totalCount={page.total_count}")
    transactions = [item for page in pages for item in page.transactions]
    return TransactionPage(transactions, row_count=row_count, total_count=row_count)
