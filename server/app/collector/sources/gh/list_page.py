"""Parses a list page of a GH board."""

import re
from collections.abc import Mapping
from urllib.parse import urlencode

from bs4 import Tag

from app.collector.classification import (
    classify_status,
    classify_supply_type,
    is_recruitment,
    is_revision_title,
)
from app.collector.fields import parse_optional_date, require_date, require_source_id, require_text
from app.collector.http_client import ParseError
from app.collector.posts import ListPage, ListRow, Site, parse_list_rows
from app.collector.sources.gh.boards import OFFICIAL_URL, PROVIDER, Board, find_board
from app.collector.sources.gh.markup import parse_document, read_attribute, read_label, read_text

REQUIRED_COLUMNS = ("유형", "공고명", "게시일", "마감일", "상태")
DETAIL_PARAM_NAMES = ("previewYn", "pbancNo", "pbancKndCd")
CORRECTION_KIND_CODE = "02"
PAGINATION_PATTERN = re.compile(
    r"(?P<total_count>\d[\d,]{0,8})\D+(?P<page_number>\d{1,6}) ?/ ?(?P<page_count>\d{1,6})"
)


def parse_list_page(
    body: bytes, base_url: str = OFFICIAL_URL, board: Board | None = None
) -> ListPage:
    document, table = parse_document(body, "board_tbl")
    column_names = [read_label(header) for header in table.select("thead th")]
    if missing_columns := [name for name in REQUIRED_COLUMNS if name not in column_names]:
        raise ParseError(f"the list has no column {missing_columns[0]!r}, or is not UTF-8")
    pagination = PAGINATION_PATTERN.search(read_text(document.select_one(".total_txt")))
    if pagination is None:
        raise ParseError("the list has no post and page count")
    remaining_page_count = int(pagination["page_count"]) - int(pagination["page_number"])
    # An empty list has one row with a single cell.
    table_rows = [row for row in table.select("tbody tr") if len(row.select("td")) > 1]
    if not table_rows and pagination["page_number"] == "1" and pagination["total_count"] != "0":
        raise ParseError(f"the list reports {pagination['total_count']} posts but has no rows")
    return parse_list_rows(
        table_rows,
        lambda table_row: parse_table_row(table_row, column_names, base_url, board),
        has_next_page=bool(table_rows) and remaining_page_count > 0,
    )


def parse_table_row(
    table_row: Tag, column_names: list[str], base_url: str, board: Board | None
) -> ListRow:
    link = table_row.select_one("a[data-pbancno]")
    cells = table_row.select("td")
    if link is None or len(cells) != len(column_names):
        raise ParseError(f"expected a link with data-pbancno and {len(column_names)} cells")
    fields = dict(zip(column_names, map(read_text, cells), strict=True))
    params = {name: read_attribute(link, f"data-{name.lower()}") for name in DETAIL_PARAM_NAMES}
    return build_list_row(fields | {"공고명": read_text(link)}, params, base_url, board)


def build_list_row(
    fields: Mapping[str, str], params: Mapping[str, str], base_url: str, board: Board | None
) -> ListRow:
    """`fields` is keyed by `REQUIRED_COLUMNS`, and `params` by `DETAIL_PARAM_NAMES`."""
    title, type_name = require_text("공고명", fields["공고명"]), fields["유형"]
    return ListRow(
        site=Site.GH,
        source_id=require_source_id("pbancNo", params["pbancNo"]),
        provider=PROVIDER,
        title=title,
        supply_type=classify_supply_type(type_name, title),
        is_recruitment=is_recruitment(type_name, title),
        status=classify_status(fields["상태"], title),
        source_url=(board or find_board(type_name)).build_detail_url(base_url, urlencode(params)),
        posted_date=require_date("게시일", fields["게시일"]),
        deadline=parse_optional_date("마감일", fields["마감일"]),
        is_revision=params.get("pbancKndCd") == CORRECTION_KIND_CODE or is_revision_title(title),
    )
