from datetime import date, time, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.collector.dates import Period, find_periods, merge_periods, parse_date, parse_period

REFERENCE_DATE = date(2026, 10, 1)
START, END = date(2026, 10, 6), date(2026, 10, 8)
DATE_FORMATS = [
    "{0:%Y-%m-%d}",
    "{0:%Y.%m.%d}",
    "{0:%Y/%m/%d}",
    "{0:%Y%m%d}",
    "{0:%y.%m.%d}.(수)",
    "‘{0:%y}.{0.month}.{0.day}",
    "{0.year}. {0.month}. {0.day}.",
    "{0.year}년 {0.month}월 {0.day}일",
]
dates = st.dates(date(2013, 1, 1), date(2098, 12, 31))


@pytest.mark.parametrize(
    "text",
    [
        "2026.10.06 10:00 ~ 2026.10.08 17:00",
        "2026-10-06 10:00:00 - 2026-10-08 17:00:00",
        "26.10.06.(화) 10:00∼26.10.08.(목) 17:00",
        "‵26.10.6(화) 10:00～10.8(목) 17:00",
        "10.6.(화) 10:00 ~ 10.8.(목) 17:00",
        "2026. 10. 6.(금). 10:00\n~\n8.(일). 17:00",
        "2026년 10월 6일 화요일 오전 10시부터 10월 8일 오후 5시까지",
        "２０２６．１０．０６ １０：００～２０２６．１０．０８ １７：００",
        "2026.10.06~2026.10.08 (10:00~17:00)",
        "2026.10.06.(화) ~ 10.08.(목) 10:00 ~ 17:00",
    ],
)
def test_reads_range_with_times(text):
    assert find_periods(text, REFERENCE_DATE) == [Period(START, time(10), END, time(17))]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2026.10.06", Period(START, None, START)),
        ("26.10.06.(화) 10:00~17:00", Period(START, time(10), START, time(17))),
        ("2026.10.06 09:00 ~", Period(START, time(9))),
        ("2026.10.06부터 소진 시까지", Period(START)),
        ("~ 2026.10.08", Period(end_date=END)),
        ("10월 8일 17시 30분까지", Period(end_date=END, end_time=time(17, 30))),
        ("2026.10.06 ~ 2026.10.08 24:00", Period(START, None, END, time(23, 59))),
        ("10.06. 10:00", Period(START, time(10), START)),
        ("2026.10.06 ~ 9999.12.31", Period(START)),
    ],
)
def test_reads_single_day_and_open_range(text, expected):
    assert find_periods(text, REFERENCE_DATE) == [expected]


@pytest.mark.parametrize(
    "text",
    [
        "",
        "~",
        "9999.01.01",
        "99991231",
        "2027.05",
        "2029년 08월",
        "2026.02.30",
        "031-214-8463~4",
        "10.5 ~ 12.3",
        "72.9858 ~ 84.9876",
        "10/06/2026",
        "06.10.2026",
        "2026.10.08 ~ 2026.10.06",
        "공실 발생시 개별안내",
    ],
)
def test_finds_no_period(text):
    assert find_periods(text, REFERENCE_DATE) == []


def test_range_without_years_crosses_the_year_boundary():
    period = parse_period("12.28.(월) ~ 1.5.(화)", REFERENCE_DATE)

    assert period == Period(date(2026, 12, 28), None, date(2027, 1, 5))


def test_does_not_guess_year_without_reference_date():
    assert parse_date("10월 6일") is None


def test_merges_from_earliest_start_to_latest_end():
    periods = find_periods("2순위 26.10.07. 09:00 ~ 26.10.08. 17:00, 1순위 26.10.06. 10:00~18:00")

    assert merge_periods(periods) == Period(START, time(10), END, time(17))


@given(dates, st.sampled_from(DATE_FORMATS))
def test_reads_any_date_in_any_format(day, date_format):
    assert parse_date(f"공고일 : {date_format.format(day)} 기준") == day


@given(
    dates, st.integers(0, 365), st.sampled_from(DATE_FORMATS), st.sampled_from(["~", " ~ ", " - "])
)
def test_reads_any_range_in_any_format(start_date, day_count, date_format, separator):
    end_date = start_date + timedelta(days=day_count)
    text = date_format.format(start_date) + separator + date_format.format(end_date)

    assert find_periods(text) == [Period(start_date, None, end_date)]


@given(dates, st.integers(-30, 300))
def test_infers_year_near_reference_date(reference_date, day_offset):
    day = reference_date + timedelta(days=day_offset)

    assert parse_date(f"{day.month}월 {day.day}일", reference_date) == day


@given(st.text() | st.text("0123456789.~-:/ ()년월일시분수"))
def test_arbitrary_text_never_gives_a_reversed_range(text):
    periods = find_periods(text, REFERENCE_DATE)

    assert all((item.start_date or date.min) <= (item.end_date or date.max) for item in periods)
