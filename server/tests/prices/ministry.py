"""Builders for the ministry's responses, and an httpx handler that serves them."""

import httpx

from app.prices.months import MonthKey
from app.prices.schemas import DealType
from dev.upstream.molit import render_page

SALE_KEY = MonthKey("41111", DealType.SALE, "2027-01")
JEONSE_KEY = MonthKey("41111", DealType.JEONSE, "2027-01")

COMMON_FIELDS = {
    "sggCd": "41111",
    "umdNm": "정자동",
    "aptNm": "솔빛 아파트",
    "excluUseAr": "84.9",
    "floor": "12",
    "dealYear": "2027",
    "dealMonth": "1",
    "dealDay": "5",
}


def build_sale_row(**fields):
    sale_fields = {"dealAmount": "65,000", "cdealType": "", "dealingGbn": "중개거래"}
    return COMMON_FIELDS | sale_fields | fields


def build_rent_row(**fields):
    rent_fields = {"deposit": "38,000", "monthlyRent": "0", "contractType": "신규"}
    return COMMON_FIELDS | rent_fields | fields


def render_rows(*rows):
    return render_page(rows, page_number=1, page_size=max(len(rows), 1))


def render_result_code(result_code):
    return f"<response><header><resultCode>{result_code}</resultCode></header></response>".encode()


def render_gateway_error(result_code):
    return (
        "<OpenAPI_ServiceResponse><cmmMsgHeader><errMsg>SERVICE ERROR</errMsg>"
        f"<returnReasonCode>{result_code}</returnReasonCode>"
        "</cmmMsgHeader></OpenAPI_ServiceResponse>"
    ).encode()


def get_request_key(request):
    deal_type = DealType.JEONSE if request.url.path.endswith("AptRent") else DealType.SALE
    month = request.url.params["DEAL_YMD"]
    return MonthKey(request.url.params["LAWD_CD"], deal_type, f"{month[:4]}-{month[4:]}")


class FakeMinistry:
    def __init__(self):
        self.rows_by_key = {}
        self.requests = []
        self.response_overrides = {}

    @property
    def requested_keys(self):
        return [get_request_key(request) for request in self.requests]

    def override_response(self, key, body, status_code=200, page_number=1):
        self.response_overrides[key, page_number] = (status_code, body)

    def handle_request(self, request):
        self.requests.append(request)
        key = get_request_key(request)
        page_number = int(request.url.params["pageNo"])
        page_size = int(request.url.params["numOfRows"])
        page = render_page(self.rows_by_key.get(key, []), page_number, page_size)
        status_code, body = self.response_overrides.get((key, page_number), (200, page))
        return httpx.Response(status_code, content=body)
