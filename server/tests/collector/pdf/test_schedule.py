from datetime import date, time

import pytest

from app.collector.pdf.extraction import extract_pdf_content
from tests.collector.pdf.builder import build_pdf

POSTED_DATE = "입주자모집공고일(2026.12.10.)"


def extract_steps(*parts):
    return extract_pdf_content(build_pdf(POSTED_DATE, *parts)).schedule_steps


@pytest.mark.parametrize(
    "tables",
    [
        [["내용|일정", "청약 접수|12.28.(월) ~ 12.30.(수)", "당첨자 발표|3.4.(목)"]],
        [["신청접수|당첨자 발표", "‘26.12.28(월)~12.30(수)|‘27.3.4.(목)"]],
        [["청약접수", "12.28.(월) ~ 12.30.(수)"], ["당첨자 발표", "3.4.(목)"]],
    ],
    ids=["one step a row", "one step a column", "one step a box"],
)
def test_reads_steps_across_the_year_boundary(tables):
    steps = extract_steps(*tables)

    assert [(step.kind, step.date, step.end_date) for step in steps] == [
        ("application", date(2026, 12, 28), date(2026, 12, 30)),
        ("final_result", date(2027, 3, 4), None),
    ]


def test_names_the_rank_of_each_application_day():
    steps = extract_steps(["순위|신청접수", "1순위|12.28.(월)", "2,3순위|12.29.(화)"])

    assert [step.label for step in steps] == ["신청 접수 (1순위)", "신청 접수 (2,3순위)"]


def test_keeps_the_text_of_a_step_without_a_date():
    steps = extract_steps(["신청접수|계약체결", "12.28.(월)|공실 발생시 개별안내"])

    assert (steps[-1].date, steps[-1].note) == (None, "공실 발생시 개별안내")


def test_reads_the_application_period_from_a_paragraph():
    [step] = extract_steps("■ 신청기간 : 2026. 12. 28.(월) ~ 2027. 6. 30.(수)")

    assert (step.date, step.end_date) == (date(2026, 12, 28), date(2027, 6, 30))


def test_reads_daily_hours_as_the_opening_and_closing_times():
    [step] = extract_steps(["신청기간|신청장소", "12.28.(월)~12.30.(수) 10:00~17:00|주민센터"])

    assert (step.time, step.end_time) == (time(10), time(17))
