"""Parses responses of the transport ministry's (MOLIT) apartment sale and rent APIs."""

from dataclasses import dataclass

from lxml import etree

from app.collector.http_client import ParseError, UpstreamError
from app.collector.sources.data_go_kr import REASON_BY_CODE
from app.prices.molit_rows import Row, parse_row
from app.prices.schemas import Transaction

SUCCESS_CODE = 0
NO_DATA_CODE = 3
DAILY_QUOTA_CODE = 22
RATE_LIMIT_CODE = 23


class ResultCodeError(UpstreamError):
    def __init__(self, result_code: int) -> None:
        reason = REASON_BY_CODE.get(result_code, "the provider failed")
        super().__init__(f"result code {result_code}: {reason}")
        self.result_code = result_code


@dataclass(frozen=True)
class TransactionPage:
    transactions: list[Transaction]
    # Both counts include the rows that `transactions` omits; `total_count` spans all pages.
    row_count: int
    total_count: int


def parse_transactions(body: bytes) -> list[Transaction]:
    """Return the sales that are not cancelled, or the leases that have no monthly rent."""
    return parse_page(body).transactions


def parse_page(body: bytes) -> TransactionPage:
    root = parse_xml(body)
    is_gateway_error = root.tag == "OpenAPI_ServiceResponse"
    if is_gateway_error:
        raise ResultCodeError(read_integer(root, "cmmMsgHeader/returnReasonCode"))

    result_code = read_integer(root, "header/resultCode")
    if result_code == NO_DATA_CODE:
        return TransactionPage([], row_count=0, total_count=0)
    if result_code != SUCCESS_CODE:
        raise ResultCodeError(result_code)

    rows: list[Row] = [
        {str(field.tag): field.text or "" for field in item}
        for item in root.iterfind("body/items/item")
    ]
    return TransactionPage(parse_rows(rows), len(rows), read_integer(root, "body/totalCount"))


def parse_xml(body: bytes) -> etree._Element:
    try:
        return etree.fromstring(body, etree.XMLParser(remove_comments=True))
    except etree.XMLSyntaxError as error:
        line, column = error.position
        raise ParseError(
            f"the response is not well-formed XML (line {line}, column {column})"
        ) from None


def read_integer(root: etree._Element, path: str) -> int:
    text = root.findtext(path, "").strip()
    if not text.isdecimal():
        raise ParseError(f"the response has no numeric {path}")
    return int(text)


def parse_rows(rows: list[Row]) -> list[Transaction]:
    transactions = []
    for row_number, row in enumerate(rows, start=1):
        try:
            transaction = parse_row(row)
        except ValueError as error:
            raise ParseError(f"item {row_number}: {error}") from None
        if transaction is not None:
            transactions.append(transaction)
    return transactions
