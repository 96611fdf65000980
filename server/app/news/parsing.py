"""Parses RSS and Atom documents into plain-text entries."""

import html
import logging
import re
import textwrap
from dataclasses import dataclass
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime
from io import BytesIO
from xml.sax import SAXException

import feedparser
from bs4 import BeautifulSoup
from pydantic import HttpUrl

from app.clock import KST
from app.collector.http_client import UpstreamError
from app.text import clean_text

MAX_TITLE_LENGTH = 200
MAX_SUMMARY_LENGTH = 800
BLOCK_TAGS = ("p", "div", "br", "li", "tr", "h1", "h2", "h3", "h4", "figcaption")
NON_TEXT_TAGS = ("script", "style", "iframe")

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
    title = clean_text(html.unescape(item.get("title", "")))
    if not title:
        raise ValueError("title is empty")
    return FeedEntry(
        title=title[:MAX_TITLE_LENGTH],
        url=HttpUrl(item.get("link", "")),
        guid=item.get("id"),
        summary=extract_summary(get_body_html(item, is_malformed)),
        published_at=parse_timestamp(item.get("published") or item.get("updated", "")),
    )


def get_body_html(item: feedparser.FeedParserDict, is_malformed: bool) -> str:
    """Gyeonggi's feed holds the body in the non-standard `<contents>` element."""
    contents: str = item.get("contents", "")
    # In a malformed document, feedparser leaves the text of non-standard elements escaped.
    return (html.unescape(contents) if is_malformed else contents) or item.get("summary", "")


def extract_summary(body_html: str) -> str:
    """Return the leading paragraphs that fit in MAX_SUMMARY_LENGTH, one per line."""
    first_paragraph, *other_paragraphs = extract_paragraphs(body_html) or [""]
    summary = textwrap.shorten(first_paragraph, MAX_SUMMARY_LENGTH, placeholder="…")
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
        element.insert_before("\n")
        element.insert_after("\n")
    lines = map(clean_text, document.get_text().splitlines())
    return [line for line in lines if line]


def parse_timestamp(text: str) -> datetime | None:
    """Parse ISO 8601 or RFC 822. Without an offset it is KST, where feedparser assumes UTC."""
    try:
        if re.match(r"\d{4}-", text):
            timestamp = datetime.fromisoformat(text)
        else:
            # parsedate_to_datetime ignores an offset that is written with a colon.
            timestamp = parsedate_to_datetime(re.sub(r"([+-]\d\d):(\d\d)$", r"\1\2", text))
        return timestamp.replace(tzinfo=timestamp.tzinfo or KST).astimezone(UTC)
    except (ValueError, OverflowError):
        return None
