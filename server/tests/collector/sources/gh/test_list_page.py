from datetime import date

import pytest

from app.collector.http_client import ParseError
from app.collector.sources.gh.list_page import parse_list_page
from tests.collector.support.gh_pages import GhPost, render_list_page


def test_reads_unclosed_cells_separately():
    [row] = parse_list_page(render_list_page([GhPost(status="접수중")])).rows

    assert (row.posted_date, row.deadline, row.status) == (
        date(2027, 1, 13),
        date(2027, 1, 27),
        "open",
    )


def test_links_post_to_the_detail_page_of_its_board():
    [row] = parse_list_page(render_list_page([GhPost(7, type_name="매입임대")])).rows

    assert row.source_url == (
        "https://apply.gh.or.kr/sb/sr/sr7155/selectPbancDetailView.do"
        "?previewYn=N&pbancNo=7&pbancKndCd=01"
    )


def test_reads_empty_list():
    page = parse_list_page(render_list_page([]))

    assert (page.rows, page.row_errors, page.has_next_page) == ([], [], False)


@pytest.mark.parametrize(
    ("post", "expected_error"),
    [
        (GhPost(number="1/2"), "pbancNo='1/2' is not an identifier"),
        (GhPost(title=""), "공고명 is missing"),
        (GhPost(deadline="01/02/2027"), "마감일='01/02/2027' is not a date"),
    ],
)
def test_names_the_invalid_field_of_a_row(post, expected_error):
    [error] = parse_list_page(render_list_page([post])).row_errors

    assert expected_error in error


@pytest.mark.parametrize(
    ("old_text", "new_text", "expected_error"),
    [
        ("마감일", "종료", "no column '마감일'"),
        ("total_txt", "count", "no post and page count"),
        ("총게시물 : 0", "총게시물 : 25", "reports 25 posts but has no rows"),
    ],
)
def test_rejects_changed_markup(old_text, new_text, expected_error):
    body = render_list_page([]).replace(old_text.encode(), new_text.encode())

    with pytest.raises(ParseError, match=expected_error):
        parse_list_page(body)
