"""Prints the parsed result of a saved upstream response. It needs no database and no settings."""

import argparse
import sys
from collections.abc import Callable, Sequence
from pathlib import Path

from pydantic_core import to_json

from app.announcements.schemas import AnnouncementDetail
from app.announcements.serialization import build_detail
from app.clock import Clock, get_current_time, to_korean_date
from app.collector.composition import compose_announcement
from app.collector.http_client import ParseError, UpstreamError
from app.collector.identity import build_announcement_id
from app.collector.models import SourcePost
from app.collector.pdf.extraction import extract_pdf_content
from app.collector.pdf.limits import MAX_PDF_BYTES, UnreadablePdfError
from app.collector.posts import ListPage, ListRow
from app.collector.sources.gh.detail_page import parse_saved_detail_page
from app.collector.sources.gh.list_page import parse_list_page
from app.collector.sources.lh.list_reply import parse_list_reply
from app.collector.sources.myhome.reply import group_records, parse_reply
from app.prices.molit import parse_transactions

PARSER_BY_FORMAT: dict[str, Callable[[bytes], object]] = {
    "gh-list": parse_list_page,
    "gh-detail": parse_saved_detail_page,
    "lh-list": parse_list_reply,
    "myhome": lambda body: group_records(parse_reply(body).records),
    "pdf": extract_pdf_content,
    "molit": parse_transactions,
}


def main(argv: Sequence[str] | None = None, clock: Clock = get_current_time) -> None:
    arguments = create_argument_parser().parse_args(argv)
    try:
        result = to_api_value(PARSER_BY_FORMAT[arguments.format](read_file(arguments.file)), clock)
    except OSError as error:
        sys.exit(f"Cannot read {arguments.file}: {error.strerror}")
    except (UpstreamError, UnreadablePdfError) as error:
        sys.exit(f"Cannot parse {arguments.file} as {arguments.format}: {error}")
    # JSON is UTF-8 whatever the encoding of the terminal's locale.
    sys.stdout.buffer.write(to_json(result, indent=2) + b"\n")


def create_argument_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m app.cli", description=__doc__)
    commands = parser.add_subparsers(dest="command", required=True)
    parse_command = commands.add_parser("parse", help="print a saved response as JSON")
    parse_command.add_argument("format", choices=PARSER_BY_FORMAT)
    parse_command.add_argument("file", type=Path)
    return parser


def read_file(path: Path) -> bytes:
    with path.open("rb") as file:
        body = file.read(MAX_PDF_BYTES + 1)
    if len(body) > MAX_PDF_BYTES:
        raise ParseError(f"the file exceeds {MAX_PDF_BYTES} bytes")
    return body


def to_api_value(result: object, clock: Clock) -> object:
    """Convert posts to the announcements that the API would serve. Other results are unchanged."""
    if isinstance(result, ListRow):
        return preview_announcement(result, clock)
    if isinstance(result, ListPage):
        if result.row_errors:
            raise ParseError(result.row_errors[0])
        return [preview_announcement(row, clock) for row in result.rows if row.is_recruitment]
    return result


def preview_announcement(row: ListRow, clock: Clock) -> AnnouncementDetail:
    now = clock()
    post = SourcePost(
        source_name=row.site,
        source_id=row.source_id,
        announcement_id=build_announcement_id(row.post_id),
        posted_date=row.posted_date,
        first_seen_at=now,
        list_row=row,
        detail=row.embedded_detail,
    )
    announcement = compose_announcement([post], now)
    # Keeps the output of two runs comparable with diff.
    announcement.updated_at = announcement.posted_at
    return build_detail(announcement, to_korean_date(now))


if __name__ == "__main__":
    main()
