"""Parses the detail page of a GH post."""

import re
from datetime import date

from bs4 import Tag

from app.announcements.content import AnnouncementContent
from app.announcements.enums import ScheduleStepKind
from app.collector.attachments import Attachment, select_announcement_pdf
from app.collector.dates import Period, find_periods
from app.collector.fields import require_date, require_text
from app.collector.posts import ListRow, PostDetail
from app.collector.schedule import ScheduleEntry, build_schedule_steps, get_application_window
from app.collector.sources.gh.boards import OFFICIAL_URL
from app.collector.sources.gh.body_text import find_application_entries, find_text_locations
from app.collector.sources.gh.complexes import parse_complexes
from app.collector.sources.gh.list_page import build_list_row
from app.collector.sources.gh.markup import (
    parse_document,
    read_attribute,
    read_fields,
    read_lines,
    read_text,
)
from app.collector.supply import parse_integer
from app.collector.urls import resolve_site_url
from app.regions.matching import deduplicate_locations, is_province_wide

ROOT_CLASS = "sub_textbox"
OFFICE_PERIOD_LABEL = "접수처 운영기간"
FILE_LINK_PATTERN = re.compile(r"(?P<name>.+?) ?(?:\((?P<size>[\d,]{1,9}) ?Bytes?\)|\([^()]*\))?")
POST_NUMBER_PATTERN = re.compile(rb"pbancNo=(\d+)")
UNKNOWN_POST_NUMBER = "unknown"


def parse_detail_page(body: bytes, base_url: str = OFFICIAL_URL) -> PostDetail:
    _, root = parse_document(body, ROOT_CLASS)
    header_fields = read_fields(root)
    require_text("공고명", header_fields.get("공고명", ""))
    posted_date = require_date("공고일", header_fields.get("공고일", ""))
    # The reception office has a 소재지 of its own, which must not be read as a complex's.
    offices = [office.extract() for office in root.select(".tb_infofc")]
    complexes = parse_complexes(root, posted_date)
    attachments = parse_attachments(root, base_url)
    lines = [line for box in root.select("div.bg_box") for line in read_lines(box)]

    listed_entries = [entry for item in complexes for entry in item.schedule_entries]
    window_entries = select_window_entries(listed_entries, lines, offices, posted_date)
    return PostDetail(
        window=get_application_window(window_entries),
        content=AnnouncementContent(
            supply_units=[unit for item in complexes for unit in item.supply_units],
            schedule_steps=build_schedule_steps(window_entries + listed_entries),
        ),
        pdf=select_announcement_pdf(attachments),
        complex_locations=deduplicate_locations(item.location for item in complexes),
        text_locations=find_text_locations(lines + [item.name for item in attachments]),
        is_province_wide=any(map(is_province_wide, lines)),
    )


def parse_saved_detail_page(body: bytes) -> ListRow:
    """Parse a page without its list: the page's own header provides the list row."""
    _, root = parse_document(body, ROOT_CLASS)
    header_fields = read_fields(root)
    fields = {
        "공고명": header_fields.get("공고명", ""),
        "유형": header_fields.get("유형", ""),
        "게시일": header_fields.get("공고일", ""),
        "상태": header_fields.get("공고상태", ""),
        "마감일": "",
    }
    # The page has its own number only in attachment links.
    match = POST_NUMBER_PATTERN.search(body)
    params = {"pbancNo": match[1].decode() if match else UNKNOWN_POST_NUMBER}
    row = build_list_row(fields, params, OFFICIAL_URL, board=None)
    return row.model_copy(update={"embedded_detail": parse_detail_page(body)})


def select_window_entries(
    listed_entries: list[ScheduleEntry], lines: list[str], offices: list[Tag], posted_date: date
) -> list[ScheduleEntry]:
    """Prefer the online period, then the body text, then the on-site and office periods."""
    applications = [entry for entry in listed_entries if entry.kind is ScheduleStepKind.APPLICATION]
    for candidates in (
        [entry for entry in applications if "온라인" in entry.label],
        find_application_entries(lines, posted_date),
        applications,
        parse_office_entries(offices, posted_date),
    ):
        if entries := [entry for entry in candidates if not ends_before(entry.period, posted_date)]:
            return entries
    return []


def ends_before(period: Period, limit_date: date) -> bool:
    return period.end_date is not None and period.end_date < limit_date


def parse_office_entries(offices: list[Tag], posted_date: date) -> list[ScheduleEntry]:
    """An unused field can hold a placeholder date that is not after `posted_date`."""
    return [
        ScheduleEntry(ScheduleStepKind.APPLICATION, OFFICE_PERIOD_LABEL, period)
        for office in offices
        for period in find_periods(read_fields(office).get("접수처운영기간", ""))
        if (period.end_date or date.max) > posted_date
    ]


def parse_attachments(root: Tag, base_url: str) -> list[Attachment]:
    """A file can have further links that hold only an icon; the link with text names it."""
    attachments_by_url: dict[str, Attachment] = {}
    for link in root.select("a[href*=selectFileDown]"):
        url = resolve_site_url(read_attribute(link, "href"), base_url, OFFICIAL_URL)
        match = FILE_LINK_PATTERN.fullmatch(read_text(link))
        if url and match and "." in match["name"]:
            size_bytes = parse_integer(match["size"] or "")
            attachment = Attachment(name=match["name"], url=url, size_bytes=size_bytes)
            attachments_by_url.setdefault(url, attachment)
    return list(attachments_by_url.values())
