from datetime import date

from app.announcements.combined_content import combine_content
from app.announcements.content import AnnouncementContent, EligibilityItem, ScheduleStep
from tests.support.announcements import build_announcement

POSTING = ("announcement", 13, None)
WINDOW = ("application", 25, 27)


def build_step(kind, start_day=None, end_day=None):
    start_date, end_date = (day and date(2027, 1, day) for day in (start_day, end_day))
    return ScheduleStep(kind=kind, label=kind, date=start_date, end_date=end_date)


def combine_steps(source_steps=(), pdf_steps=(), **overrides):
    """Each step is its kind, and its first and last day in January."""
    announcement = build_announcement(
        source_content=AnnouncementContent(
            schedule_steps=[build_step(*step) for step in source_steps]
        ),
        pdf_content=AnnouncementContent(schedule_steps=[build_step(*step) for step in pdf_steps]),
        **overrides,
    )
    return [
        (step.kind, step.date and step.date.day, step.end_date and step.end_date.day)
        for step in combine_content(announcement).schedule_steps
    ]


def test_starts_with_the_posting_date_and_the_window():
    assert combine_steps() == [POSTING, WINDOW]


def test_overrides_the_deadline_of_the_pdf():
    assert combine_steps(pdf_steps=[("application", 25, 29)]) == [POSTING, WINDOW]


def test_overrides_a_source_step_after_an_early_closing():
    assert combine_steps(source_steps=[("application", 25, 29)]) == [POSTING, WINDOW]


def test_adds_the_days_of_each_rank_that_span_the_window():
    rank_steps = [("application", 25, None), ("application", 26, 27)]

    assert combine_steps([WINDOW], rank_steps) == [POSTING, WINDOW, *rank_steps]


def test_uses_the_window_of_the_pdf_when_the_source_has_none():
    assert combine_steps(pdf_steps=[WINDOW], apply_start=None, apply_end=None) == [POSTING, WINDOW]


def test_prefers_the_source_for_a_step_that_both_give():
    steps = combine_steps([WINDOW, ("final_result", 30)], [WINDOW, ("final_result", 29)])

    assert steps == [POSTING, WINDOW, ("final_result", 30, None)]


def test_sorts_steps_by_date_with_undated_ones_last():
    steps = combine_steps(
        pdf_steps=[("contract",), ("document_submission", 30), ("final_result", 29)]
    )

    assert [kind for kind, _, _ in steps[2:]] == ["final_result", "document_submission", "contract"]


def test_keeps_the_eligibility_of_the_source_until_the_pdf_is_read():
    items = [EligibilityItem(category="공통", text="무주택자일 것", order=0)]
    announcement = build_announcement(source_content=AnnouncementContent(eligibility_items=items))

    assert combine_content(announcement).eligibility_items == items
