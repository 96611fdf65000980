"""Builds one timeline from the source's steps and the PDF's. The source is the more current."""

from datetime import date, time

from app.announcements.content import ScheduleStep
from app.announcements.enums import ScheduleStepKind
from app.announcements.models import Announcement
from app.clock import to_korean_date
from app.collector.dates import Period
from app.collector.schedule import APPLICATION_LABEL, build_step

POSTING_LABEL = "모집 공고"
KIND_ORDER = list(ScheduleStepKind)


def combine_schedule_steps(
    announcement: Announcement, pdf_steps: list[ScheduleStep]
) -> list[ScheduleStep]:
    source_steps = announcement.source_content.schedule_steps
    steps = combine_application_steps(
        announcement,
        select_steps(source_steps, ScheduleStepKind.APPLICATION),
        select_steps(pdf_steps, ScheduleStepKind.APPLICATION),
    )
    for kind in KIND_ORDER:
        if kind not in (ScheduleStepKind.ANNOUNCEMENT, ScheduleStepKind.APPLICATION):
            steps += select_steps(source_steps, kind) or select_steps(pdf_steps, kind)
    distinct_steps = [step for index, step in enumerate(steps) if step not in steps[:index]]
    posting_step = ScheduleStep(
        kind=ScheduleStepKind.ANNOUNCEMENT,
        label=POSTING_LABEL,
        date=to_korean_date(announcement.posted_at),
    )
    return [posting_step, *sorted(distinct_steps, key=get_chronological_key)]


def select_steps(steps: list[ScheduleStep], kind: ScheduleStepKind) -> list[ScheduleStep]:
    return [step for step in steps if step.kind is kind]


def combine_application_steps(
    announcement: Announcement, source_steps: list[ScheduleStep], pdf_steps: list[ScheduleStep]
) -> list[ScheduleStep]:
    """The PDF adds its days for each rank only while they still add up to the current window."""
    start, end = announcement.apply_start, announcement.apply_end
    if start is None and end is None:
        return source_steps or pdf_steps
    steps = source_steps
    if not includes_window_dates(source_steps, start, end):
        window = Period(start, announcement.apply_start_time, end, announcement.apply_end_time)
        steps = [build_step(ScheduleStepKind.APPLICATION, APPLICATION_LABEL, window)]
    pdf_dates = [day for step in pdf_steps for day in get_date_range(step) if day]
    if not pdf_dates or (min(pdf_dates), max(pdf_dates)) != (start, end):
        return steps
    known_ranges = set(map(get_date_range, steps))
    return steps + [step for step in pdf_steps if get_date_range(step) not in known_ranges]


def includes_window_dates(steps: list[ScheduleStep], start: date | None, end: date | None) -> bool:
    return any(step.date == start for step in steps) and any(
        end in (step.end_date, step.end_date or step.date) for step in steps
    )


def get_date_range(step: ScheduleStep) -> tuple[date | None, date | None]:
    return step.date, step.end_date or step.date


def get_chronological_key(step: ScheduleStep) -> tuple[date, int, time]:
    return (
        step.date or step.end_date or date.max,
        KIND_ORDER.index(step.kind),
        step.time or time.min,
    )
