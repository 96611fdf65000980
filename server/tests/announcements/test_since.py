import pytest
from pydantic import TypeAdapter

from app.announcements.since import Since
from tests.support.clock import parse_korean_time

parse_since = TypeAdapter(Since).validate_python


@pytest.mark.parametrize(
    ("text", "expected_korean_time"),
    [
        ("2027-01-13T03:00:00.000001Z", "2027-01-13 12:00:00.000001"),
        ("2027-01-13T12:00:00+09:00", "2027-01-13 12:00"),
        ("2027-01-13T03:00:00.5 00:00", "2027-01-13 12:00:00.5"),
        ("2027-01-13 12:00 0900", "2027-01-13 12:00"),
        ("2027-01-13 12:00:00 +0900", "2027-01-13 12:00"),
        ("2027-01-13 03:00:00+00", "2027-01-13 12:00"),
        (" 2027-01-13 12:00 ", "2027-01-13 12:00"),
        ("2027-01-13", "2027-01-13"),
        ("2027. 1. 13.", "2027-01-13"),
        ("2027/1/13", "2027-01-13"),
        ("20270113", "2027-01-13"),
        ("1799809200", "2027-01-13 12:00"),
        ("1799809200000", "2027-01-13 12:00"),
    ],
)
def test_accepts_common_spellings(text, expected_korean_time):
    assert parse_since(text) == parse_korean_time(expected_korean_time)


def test_treats_an_empty_value_as_absent():
    assert parse_since("") is None
