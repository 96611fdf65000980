"""In-memory GH, LH and 마이홈 sites behind an httpx mock transport."""

import httpx

from tests.collector.support.api_replies import (
    build_lh_detail,
    build_lh_supply_row,
    render_lh_reply,
    render_myhome_reply,
)
from tests.collector.support.gh_pages import render_detail_page, render_list_page

GH_LIST = "sr7150/selectPbancRentHouseList"
GH_DETAIL = "selectPbancDetailView"
LH_LIST = "lhLeaseNoticeInfo1"
LH_DETAIL = "lhLeaseNoticeDtlInfo1"
LH_SUPPLY = "lhLeaseNoticeSplInfo1"
MYHOME_LIST = "/rsdtRcritNtcList"


class FakeSites:
    def __init__(self):
        self.gh_posts = []
        self.lh_rows = []
        self.lh_detail = build_lh_detail()
        self.lh_supply_rows = [build_lh_supply_row()]
        self.myhome_rows = []
        # Maps a URL fragment to a function that returns the response instead.
        self.overrides = {}
        # Maps an endpoint constant to a function that alters its body, served with status 200.
        self.body_faults = {}
        self.requested_urls = []

    def fail_requests(self, url_fragment):
        self.overrides[url_fragment] = lambda: httpx.Response(500)

    def count_requests(self, url_fragment):
        return sum(url_fragment in url for url in self.requested_urls)

    def handle_request(self, request):
        url = str(request.url)
        self.requested_urls.append(url)
        for url_fragment, create_response in self.overrides.items():
            if url_fragment in url:
                return create_response()
        renderers = {
            GH_LIST: lambda params: render_list_page(self.gh_posts, int(params["pageIndex"])),
            GH_DETAIL: self.render_gh_detail,
            "/sb/sr/": lambda _: render_list_page([]),
            LH_LIST: self.render_lh_list,
            LH_DETAIL: lambda _: render_lh_reply(**self.lh_detail),
            LH_SUPPLY: lambda _: render_lh_reply(dsList01=self.lh_supply_rows),
            MYHOME_LIST: self.render_myhome_list,
            "/HWSPR02/": lambda _: render_myhome_reply([], total_count=0),
        }
        for url_fragment, render_body in renderers.items():
            if url_fragment in url:
                alter_body = self.body_faults.get(url_fragment, bytes)
                return httpx.Response(200, content=alter_body(render_body(request.url.params)))
        return httpx.Response(404)

    def render_gh_detail(self, params):
        posts_by_number = {str(post.number): post for post in self.gh_posts}
        return render_detail_page(posts_by_number[params["pbancNo"]])

    def render_lh_list(self, params):
        rows = [
            row
            for row in self.lh_rows
            if params["PAN_ST_DT"] <= row["PAN_NT_ST_DT"].replace(".", "") <= params["PAN_ED_DT"]
        ]
        numbered_rows = [
            row | {"RNUM": row_number, "ALL_CNT": len(rows)}
            for row_number, row in enumerate(rows, start=1)
        ]
        return render_lh_reply(dsList=slice_page(numbered_rows, params["PAGE"], params["PG_SZ"]))

    def render_myhome_list(self, params):
        rows = slice_page(self.myhome_rows, params["pageNo"], params["numOfRows"])
        return render_myhome_reply(rows, len(self.myhome_rows))


def slice_page(rows, page_number, page_size):
    end_index = int(page_number) * int(page_size)
    return rows[end_index - int(page_size) : end_index]
