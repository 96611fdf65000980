"""Parses RSS and Atom documents into plain-text entries."""

import html
import logging
import re
from dataclasses import dataclass
from datetime import datetime, time
from email.utils import parsedate_to_datetime
from io import BytesIO
from xml.sax import SAXException

import feedparser
from bs4 import BeautifulSoup
from pydantic import HttpUrl

from app.clock import KST
from app.collector.dates import parse_period
from app.collector.http_client import UpstreamError
from app.text import clean_text

MAX_TITLE_LENGTH = 200
MAX_SUMMARY_LENGTH = 800
BLOCK_TAGS = ("p", "div", "br", "li", "tr", "h1", "h2", "h3", "h4", "figcaption")
NON_TEXT_TAGS = ("script", "style", "iframe")
# Only formatting tags, because headlines also use angle brackets as quotation marks.
TITLE_TAG_PATTERN = re.compile(r"</?(?:b|strong|i|em|u|span|font|br)\b[^<>]*>")
RFC_822_PATTERN = re.compile(r"[A-Za-z]{3} 2\d{3} ")
ISO_8601_WITH_OFFSET_PATTERN = re.compile(r"2\d{3}-\d\d-\d\d[T ][\d:.]+(?:Z|[+-][\d:]+)")

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class FeedEntry:
    title: str
    url: HttpUrl
    guid: str | None
    summary: str
    published_at: datetime | None


def parse_feed(body: bytes) -> list[FeedEntry]:
    """Return the valid entries. Raises UpstreamError if `body` is not a usable feed."""
    # feedparser treats a bytes argument as a file name first, so it receives a stream.
    document = feedparser.parse(BytesIO(body.lstrip()), sanitize_html=False)
    if not document.get("version"):
        raise UpstreamError("body is not an RSS or Atom document")

    is_malformed = isinstance(document.get("bozo_exception"), SAXException)
    entries = []
    for index, item in enumerate(document.entries):
        try:
            entries.append(parse_entry(item, is_malformed))
        except ValueError:
            logger.warning("Skipped feed item at index %d: invalid title or link", index)
    if not entries and (document.entries or is_malformed):
        raise UpstreamError("feed has no valid item")
    return entries


def parse_entry(item: feedparser.FeedParserDict, is_malformed: bool) -> FeedEntry:
    # Publishers write entities inside CDATA, where the XML parser does not decode them.
    title = clean_text(TITLE_TAG_PATTERN.sub("", html.unescape(item.get("title", ""))))
    if not title:
        raise ValueError("title is empty")
    date_key = "published" if "published" in item else "updated"
    return FeedEntry(
        title=truncate_text(title, MAX_TITLE_LENGTH),
        url=HttpUrl(item.get("link", "")),
        guid=item.get("id"),
        summary=extract_summary(get_body_html(item, is_malformed)),
        published_at=parse_timestamp(item.get(date_key, "")),
    )


def get_body_html(item: feedparser.FeedParserDict, is_malformed: bool) -> str:
    """Gyeonggi's feed holds the body in the non-standard `<contents>` element."""
    contents: str = item.get("contents", "")
    # In a malformed document, feedparser leaves the text of non-standard elements escaped.
    return (html.unescape(contents) if is_malformed else contents) or item.get("summary", "")


def extract_summary(body_html: str) -> str:
    """Return the leading paragraphs that fit in MAX_SUMMARY_LENGTH, one per line."""
    first_paragraph, *other_paragraphs = extract_paragraphs(body_html) or [""]
    summary = truncate_text(first_paragraph, MAX_SUMMARY_LENGTH)
    for paragraph in other_paragraphs:
        if len(summary) + len(paragraph) >= MAX_SUMMARY_LENGTH:
            break
        summary += f"\n{paragraph}"
    return summary


def extract_paragraphs(body_html: str) -> list[str]:
    document = BeautifulSoup(f"<div>{body_html}</div>", "html.parser")
    for element in document.find_all(NON_TEXT_TAGS):
        element.extract()
    for element in document.find_all(BLOCK_TAGS):
        element.insert(0, "\n")
        element.append("\n")
    lines = map(clean_text, document.get_text().splitlines())
    return [line for line in lines if line]


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"


def parse_timestamp(text: str) -> datetime | None:
    """A time without an offset is in KST, whereas feedparser's own parser assumes UTC."""
    try:
        if RFC_822_PATTERN.search(text):
            # parsedate_to_datetime ignores an offset that is written with a colon.
            timestamp = parsedate_to_datetime(re.sub(r"([+-]\d\d):(\d\d)$", r"\1\2", text))
            return timestamp.replace(tzinfo=timestamp.tzinfo or KST)
        if ISO_8601_WITH_OFFSET_PATTERN.fullmatch(text):
            return datetime.fromisoformat(text)
    except ValueError:
        return None
    period = parse_period(text.replace("T", " "))
    if period is None or period.start_date is None:
        return None
    return datetime.combine(period.start_date, period.start_time or time.min, KST)
