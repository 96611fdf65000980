from app.collector.pdf.extraction import extract_pdf_content
from tests.collector.pdf.builder import PAGE_BREAK, build_pdf

HEADING = "3. 신 청 자 격"
LEAD = "공고일 현재 무주택세대구성원으로서 소득 기준을 충족하는 만 19세 이상인 사람"


def extract_items(*parts):
    items = extract_pdf_content(build_pdf(*parts)).eligibility_items
    return [(item.category, item.text) for item in items]


def test_groups_conditions_under_short_category_names():
    items = extract_items(
        HEADING,
        "3-1. 청년 계층(까치1, 까치2)",
        "① 만 19세 이상인 자",
        "3-2. 신혼부부 · 한부모가족",
        "① 혼인기간이 7년 이내일 것",
    )

    assert items == [
        ("청년", "만 19세 이상인 자"),
        ("신혼부부·한부모가족", "혼인기간이 7년 이내일 것"),
    ]


def test_skips_the_table_of_contents():
    items = extract_items("3. 신청자격", "4. 공급일정", PAGE_BREAK, HEADING, LEAD)

    assert items == [("공통", LEAD)]


def test_stops_at_the_next_chapter():
    assert extract_items(HEADING, LEAD, "4. 제출서류", "① 주민등록표등본") == [("공통", LEAD)]


def test_leaves_out_notices_and_explanations():
    items = extract_items(
        HEADING, LEAD, "• 중복 신청하면 무효 처리됩니다.", "■ 소득 산정방법", "① 근로소득이 있는 자"
    )

    assert items == [("공통", LEAD)]


def test_reads_ranks_from_a_table():
    table = [
        "대상|유형|세부 자격요건",
        "1순위|수급자|생계급여를 받는 사람",
        "2순위|<|소득이 기준 이하인 사람",
    ]

    assert extract_items(HEADING, table) == [
        ("입주 순위", "1순위(수급자): 생계급여를 받는 사람"),
        ("입주 순위", "2순위: 소득이 기준 이하인 사람"),
    ]


def test_summarizes_the_asset_limits_of_a_household_without_children():
    table = [
        "구분|총자산가액|자동차가액",
        "자녀 1명|37,900만원 이하|4,996만원 이하",
        "그 밖의 경우|34,500만원 이하|4,542만원 이하",
    ]

    assert extract_items(HEADING, table) == [
        ("공통", "총자산 34,500만원 이하, 자동차 4,542만원 이하(출산 자녀가 있으면 기준 완화)")
    ]
