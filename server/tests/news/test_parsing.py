import pytest

from app.collector.http_client import UpstreamError
from app.news.parsing import MAX_SUMMARY_LENGTH, parse_feed
from tests.news.rss import render_feed, render_item
from tests.support.clock import parse_korean_time


def parse_item(**elements):
    (entry,) = parse_feed(render_feed(render_item(**elements)))
    return entry


def list_titles(body):
    return [entry.title for entry in parse_feed(body)]


@pytest.mark.parametrize(
    ("text", "expected_time"),
    [
        ("Fri, 08 Jan 2027 16:01:49 +0900", "2027-01-08 16:01:49"),
        ("Fri, 08 Jan 2027 16:01:49 +09:00", "2027-01-08 16:01:49"),
        ("Fri, 08 Jan 2027 16:01:49 KST", "2027-01-08 16:01:49"),
        ("Fri, 08 Jan 2027 07:01:49 GMT", "2027-01-08 16:01:49"),
        ("Fri, 08 Jan 2027 08:01:49 +01:00", "2027-01-08 16:01:49"),
        ("2027-01-08T07:01:49Z", "2027-01-08 16:01:49"),
        ("2027-01-08 16:01:00", "2027-01-08 16:01"),
        ("2027-01-08T16:01:00", "2027-01-08 16:01"),
        ("2027-01-08", "2027-01-08 00:00"),
        ("2027.01.08 16:01", "2027-01-08 16:01"),
        ("2027년 1월 8일", "2027-01-08 00:00"),
    ],
)
def test_reads_date_spellings(text, expected_time):
    assert parse_item(pubDate=text).published_at == parse_korean_time(expected_time)


@pytest.mark.parametrize("text", ["", "어제", "2027-13-45", "0001-01-01"])
def test_leaves_an_unreadable_date_unknown(text):
    assert parse_item(pubDate=text).published_at is None


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        ("&apos;행복주택&apos; 모집", "'행복주택' 모집"),
        ("  청약\n 제도\u200b 개편 ", "청약 제도 개편"),
        ("<주거 종합계획> 발표", "<주거 종합계획> 발표"),
        ("<b>청약</b> 제도 개편", "청약 제도 개편"),
        ("주택 R&D", "주택 R&D"),
    ],
)
def test_cleans_titles(text, expected_title):
    assert parse_item(title=text).title == expected_title


@pytest.mark.parametrize("element", ["description", "contents"])
@pytest.mark.parametrize(
    ("body_html", "expected_summary"),
    [
        ("<p><b>청년</b>에게&nbsp;공급</p><p>둘째<br>셋째</p>", "청년에게 공급\n둘째\n셋째"),
        ("<style>p{}</style><script>run()</script>본문<!-- 메모 -->", "본문"),
        ('<iframe src="https://press.test/viewer">대체 문구</iframe>', ""),
        ("보증금 &lt; 1억", "보증금 < 1억"),
        ("https://press.test/view", "https://press.test/view"),
    ],
)
def test_reduces_the_body_to_plain_text(element, body_html, expected_summary):
    assert parse_item(**{element: body_html}).summary == expected_summary


def test_ends_a_long_summary_at_a_paragraph():
    paragraph = "가" * (MAX_SUMMARY_LENGTH // 2)

    entry = parse_item(contents=f"<p>{paragraph}</p>" * 3)

    assert entry.summary == paragraph


def test_truncates_a_long_first_paragraph():
    entry = parse_item(contents="가" * 5000)

    assert entry.summary == "가" * (MAX_SUMMARY_LENGTH - 1) + "…"


@pytest.mark.parametrize("encoding", ["utf-8", "euc-kr"])
def test_reads_the_declared_encoding_after_leading_whitespace(encoding):
    body = b"\r\n\t" + render_feed(render_item("주택 공급"), encoding=encoding)

    assert list_titles(body) == ["주택 공급"]


def test_reads_atom():
    body = (
        '<feed xmlns="http://www.w3.org/2005/Atom"><entry><title>주택 공급</title>'
        '<link href="https://press.test/1"/><updated>2027-01-08T00:00:00Z</updated></entry></feed>'
    )

    (entry,) = parse_feed(body.encode())

    assert entry.published_at == parse_korean_time("2027-01-08 09:00")


@pytest.mark.parametrize(
    "broken_item",
    [
        render_item(title=" "),
        render_item(link=""),
        render_item(link="javascript:void(0)"),
        "<item><title>R&D</title></item>",
    ],
)
def test_skips_a_broken_item_and_keeps_the_rest(broken_item):
    body = render_feed(render_item("첫째"), broken_item, render_item("셋째"))

    assert list_titles(body) == ["첫째", "셋째"]


def test_keeps_markup_out_of_summaries_in_a_malformed_feed():
    body = render_feed(render_item(contents="<p>본문</p>"), "<item><title>R&D</title></item>")

    assert parse_feed(body)[0].summary == "본문"


def test_keeps_the_complete_items_of_a_truncated_feed():
    body = render_feed(render_item("첫째"), render_item("둘째", "https://press.test/cut/2"))

    assert list_titles(body[: body.index(b"/cut")]) == ["첫째"]


def test_accepts_a_feed_without_items():
    assert parse_feed(render_feed()) == []


@pytest.mark.parametrize(
    "body",
    [
        b"",
        "<html><body>점검 중입니다</body></html>".encode(),
        render_feed(render_item())[:80],
        render_feed(render_item(link="")),
    ],
)
def test_rejects_an_unusable_body(body):
    with pytest.raises(UpstreamError):
        parse_feed(body)


def test_does_not_treat_the_body_as_a_file_name(tmp_path):
    feed_file = tmp_path / "feed.xml"
    feed_file.write_bytes(render_feed(render_item()))

    with pytest.raises(UpstreamError):
        parse_feed(bytes(feed_file))
