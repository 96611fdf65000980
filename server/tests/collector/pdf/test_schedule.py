from datetime import date, time

import pytest

from app.collector.pdf.extraction import extract_pdf_content
from tests.collector.pdf.builder import PAGE_BREAK, build_pdf, start_pdf, write_parts

POSTED_DATE = "입주자모집공고일(2026.12.10.)"


def extract_steps(*parts):
    return extract_pdf_content(build_pdf(POSTED_DATE, *parts)).schedule_steps


def extract_days(*parts):
    return [(step.label, step.date.day) for step in extract_steps(*parts)]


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


@pytest.mark.parametrize(
    "continued_rows",
    [["1순위|12.28.(월)"], ["순위|신청접수", "1순위|12.28.(월)"]],
    ids=["without a header", "with a repeated header"],
)
def test_follows_a_table_onto_the_next_page(continued_rows):
    days = extract_days(["순위|신청접수", "2순위|12.29.(화)"], PAGE_BREAK, continued_rows)

    assert days == [("신청 접수 (1순위)", 28), ("신청 접수 (2순위)", 29)]


@pytest.mark.parametrize(
    "table",
    [
        ["신청접수|장소", "1순위 12.28.(월)\n2순위 12.29.(화)|주민센터"],
        ["주택형|순위|신청접수", "37.67|1순위|12.28.(월)", "^|2순위|12.29.(화)"],
    ],
    ids=["in one cell", "after a column of areas"],
)
def test_finds_the_rank_of_each_day(table):
    assert extract_days(table) == [("신청 접수 (1순위)", 28), ("신청 접수 (2순위)", 29)]


def test_does_not_restrict_general_supply_to_the_first_rank_in_its_remark():
    header = "특별공급|일반공급(우선공급(1순위자), 추첨공급)"

    days = extract_days(["접수|<", header, "12.28.(월)|12.29.(화)"])

    assert days == [("신청 접수 (특별공급)", 28), ("신청 접수 (일반공급)", 29)]


def test_finds_the_office_day_among_the_instructions():
    instructions = (
        "인터넷 신청이 어려운 고령자와 장애인에 한하여 방문을 받습니다\n현장 : 12.29.(화)"
    )

    days = extract_days(["신청접수|장소", "12.28.(월)~12.30.(수)|누리집", f"{instructions}|본사"])

    assert days == [("신청 접수", 28), ("신청 접수 (현장)", 29)]


def test_does_not_name_the_office_when_its_day_is_the_same():
    table = ["순위|신청접수", "1순위|12.28.(월)\n현장 12.28.(월)", "2순위|12.29.(화)"]

    assert extract_days(table) == [("신청 접수 (1순위)", 28), ("신청 접수 (2순위)", 29)]


def test_joins_application_days_that_are_listed_one_by_one():
    [step] = extract_steps(["신청접수|장소", "12.28(월) 13:00~16:00\n12.29(화) 10:00~16:00|본사"])

    assert (step.date, step.end_date) == (date(2026, 12, 28), date(2026, 12, 29))


def test_reads_the_submission_period_inside_the_shortlist_cell():
    table = ["신청접수|서류제출 대상자 발표", "12.28.(월)|1.5.(화)\n*서류접수 1.6.(수)~1.8.(금)"]

    assert extract_days(table)[-1] == ("서류 제출", 6)


def test_ignores_the_postmark_date_in_the_instructions():
    table = ["신청접수|서류접수", "12.28.(월)|1.6.(수)~1.8.(금)\n[제출 방법] 1.8.(금) 소인"]

    assert extract_days(table) == [("신청 접수", 28), ("서류 제출", 6)]


def test_leaves_out_a_cell_that_spans_two_steps():
    table = ["신청접수|서류제출 대상자 발표|서류접수", "12.28.(월)|1.6.(수) 1.5.(화)|<"]

    assert extract_days(table) == [("신청 접수", 28)]


def test_reads_a_body_that_is_drawn_apart_from_its_header():
    pdf = start_pdf()
    write_parts(pdf, POSTED_DATE, ["신청접수|당첨자 발표"])
    pdf.set_y(pdf.get_y() - 2)
    write_parts(pdf, ["12.28.(월)|3.4.(목)"])

    steps = extract_pdf_content(bytes(pdf.output())).schedule_steps

    assert [step.date for step in steps] == [date(2026, 12, 28), date(2027, 3, 4)]
