"""Builds schedule steps from the labelled periods of a source."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date

from app.announcements.content import ScheduleStep
from app.announcements.enums import ScheduleStepKind
from app.collector.dates import Period, merge_periods

APPLICATION_LABEL = "신청 접수"


@dataclass(frozen=True)
class ScheduleEntry:
    kind: ScheduleStepKind
    label: str
    period: Period
    # The complex, rank or applicant category to which the period applies.
    target: str = ""


def get_application_window(entries: Iterable[ScheduleEntry]) -> Period:
    return merge_periods(
        [entry.period for entry in entries if entry.kind is ScheduleStepKind.APPLICATION]
    )


def build_schedule_steps(entries: Iterable[ScheduleEntry]) -> list[ScheduleStep]:
    """Merge repeated entries. A step names its targets only if their periods differ."""
    groups: dict[tuple[ScheduleStepKind, str], dict[Period, list[str]]] = {}
    for entry in entries:
        targets_by_period = groups.setdefault((entry.kind, entry.label), {})
        targets_by_period.setdefault(entry.period, []).append(entry.target)
    steps = [
        build_step(kind, format_label(label, targets) if len(group) > 1 else label, period)
        for (kind, label), group in groups.items()
        for period, targets in group.items()
    ]
    return sorted(steps, key=lambda step: step.date or step.end_date or date.max)


def format_label(label: str, targets: list[str]) -> str:
    target_names = ", ".join(dict.fromkeys(filter(None, targets)))
    return f"{label} ({target_names})" if target_names else label


def build_step(kind: ScheduleStepKind, label: str, period: Period) -> ScheduleStep:
    is_single_moment = period.end_date == period.start_date and period.end_time is None
    return ScheduleStep(
        kind=kind,
        label=label,
        date=period.start_date,
        time=period.start_time,
        end_date=None if is_single_moment else period.end_date,
        end_time=period.end_time,
    )
