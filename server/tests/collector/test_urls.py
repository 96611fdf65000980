import pytest

from app.collector.urls import get_registered_domain


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("apply-cdn.gh.or.kr", "gh.or.kr"),
        ("gh.or.kr", "gh.or.kr"),
        ("news.example.com", "example.com"),
        ("localhost", "localhost"),
        ("127.0.0.1", "127.0.0.1"),
    ],
)
def test_finds_registered_domain(host, expected):
    assert get_registered_domain(host) == expected
