"""Reads the free text of a GH post. 매입임대 posts state their dates and cities only there."""

import re
from collections.abc import Iterator
from datetime import date
from itertools import pairwise

from app.announcements.enums import ScheduleStepKind
from app.collector.dates import find_periods
from app.collector.schedule import APPLICATION_LABEL, ScheduleEntry
from app.regions.matching import Location, deduplicate_locations, find_locations
from app.text import remove_whitespace

# These patterns apply to a line without whitespace. A bullet is never a date.
BULLET = r"(?![^가-힣]*\d[-./]\d)[^가-힣]{0,12}(?:[가-하][.)][^가-힣]{0,12})?"
QUALIFIER = r"순위별?|우선|일반|특별|온라인|인터넷|현장|방문|우편"
APPLICATION_HEADING_PATTERN = re.compile(
    rf"{BULLET}(?:{QUALIFIER}|입주|청약|신청서?|\W)*"
    r"(?:(?:접수|신청|청약|모집)(?:기간|일정|일시|일자|기한)|접수일?(?=:|$))"
)
# A line under the heading starts with a rank or a channel, or holds nothing but dates.
CONTINUATION_PATTERN = re.compile(
    rf"{BULLET}(?:{QUALIFIER})"
    r"|(?:[^가-힣(]|\([^()]*\)|[년월일화수목금토요시분]|오전|오후|부터|까지)+(?:※|$)"
)
# Neither a footnote nor a remark between two ranks ends the section.
FOOTNOTE_MARKERS = ("※", "*")
REMARK_MARKERS = ("→", "⇒", "☞")
OTHER_STEP_PATTERN = re.compile("발표|서류|계약|열람|개방")
TARGET_PATTERN = re.compile(
    r"\d[\d, ·~]*순위|(?:우선|일반|특별) ?공급|온라인|인터넷|현장|방문|우편"
)
# The city in an office's address is not a supplied region.
OFFICE_LINE_PATTERN = re.compile(
    r"접수처|제출처|장소|우편|방문|본사|보내실|(?:문의|센터|주소|기관).*[로길] ?\d"
)
OFFICE_HEADING_PATTERN = re.compile(r"(?:접수처|제출처|장소|보내실 ?곳)\W*$")
OFFICE_NAME_PATTERN = re.compile(r"[가-힣]{1,10}(?: 주거복지)?(?:센터|지사|사업[단소]|본부)")


def find_application_entries(lines: list[str], posted_date: date) -> list[ScheduleEntry]:
    entries = []
    for line in iterate_application_lines(join_wrapped_ranges(lines)):
        target = TARGET_PATTERN.search(line)
        entries += [
            ScheduleEntry(
                ScheduleStepKind.APPLICATION, APPLICATION_LABEL, period, target[0] if target else ""
            )
            for period in find_periods(OTHER_STEP_PATTERN.split(line)[0], posted_date)
        ]
    return entries


def join_wrapped_ranges(lines: list[str]) -> list[str]:
    return re.sub(r"\n(?=~)|(?<=~)\n(?=\W?\d+[-./년월] ?\d)", " ", "\n".join(lines)).splitlines()


def iterate_application_lines(lines: list[str]) -> Iterator[str]:
    is_in_section = False
    for line in lines:
        compact_line = remove_whitespace(line)
        is_heading = APPLICATION_HEADING_PATTERN.match(compact_line)
        if not is_heading and line.startswith(FOOTNOTE_MARKERS):
            continue
        is_continuation = is_in_section and CONTINUATION_PATTERN.match(compact_line)
        if not (is_heading or is_continuation) and line.startswith(REMARK_MARKERS):
            continue
        is_in_section = bool(is_heading or is_continuation)
        if is_in_section:
            yield remove_footnote(line)


def remove_footnote(line: str) -> str:
    return line.lstrip("※").partition("※")[0]


def find_text_locations(lines: list[str]) -> list[Location]:
    return deduplicate_locations(
        location
        for previous_line, line in pairwise(["", *lines])
        if not (OFFICE_LINE_PATTERN.search(line) or OFFICE_HEADING_PATTERN.search(previous_line))
        for location in find_locations(OFFICE_NAME_PATTERN.sub(" ", line))
    )
