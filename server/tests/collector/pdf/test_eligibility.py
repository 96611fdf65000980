import pytest

from app.collector.pdf.extraction import extract_pdf_content
from tests.collector.pdf.builder import PAGE_BREAK, build_pdf

HEADING = "3. 신 청 자 격"
INCOME_LIMIT = "월평균소득의 100% 이하일 것"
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


def test_keeps_the_ban_on_cars_beside_an_asset_limit():
    table = ["구분|총자산가액|자동차가액", "그 밖의 경우|10,400만원|자동차를 소유하고 있지 않을 것"]

    assert extract_items(HEADING, table)[-1] == ("공통", "자동차를 소유하고 있지 않을 것")


def test_keeps_the_footnote_that_raises_an_income_limit():
    exception = "단, 가구원수가 1인인 경우에는 120% 이하일 것"

    items = extract_items(HEADING, "3-1. 청년", f"① {INCOME_LIMIT}", f"※ {exception}")

    assert items == [("청년", INCOME_LIMIT), ("청년", exception)]


@pytest.mark.parametrize(
    "remark",
    [
        "※ 1인가구는 20%p, 2인가구는 10%p 가산 적용한 금액",
        ["가구원수|금액", "1인 가구(20%p 가산)|400만원", "2인 가구(10%p 가산)|600만원"],
    ],
    ids=["footnote", "table"],
)
def test_adds_the_higher_income_limits_of_small_households(remark):
    items = extract_items(HEADING, f"• {INCOME_LIMIT}", remark)

    assert items[-1] == ("공통", "소득 기준은 1인 가구 20%p, 2인 가구 10%p 가산")


def test_reads_an_income_limit_from_a_column_before_the_last():
    table = ["대상|소득기준|자산기준", f"전체|{INCOME_LIMIT}|별도 안내"]

    assert extract_items(HEADING, table) == [("공통", INCOME_LIMIT)]


def test_keeps_the_limits_of_priority_and_general_supply_apart():
    parts = ["3-1. 우선공급", "■ 청년", "① 중위소득의 100% 이하일 것"]
    parts += ["3-2. 일반공급", "■ 청년", "① 중위소득의 150% 이하일 것"]

    assert extract_items(HEADING, *parts) == [
        ("청년(우선공급)", "중위소득의 100% 이하일 것"),
        ("청년", "중위소득의 150% 이하일 것"),
    ]


def test_reads_conditions_numbered_in_parentheses():
    items = extract_items(HEADING, "3-1. 청년", "(1) 혼인 중이 아닐 것", "(2) 추후 안내합니다.")

    assert items == [("청년", "혼인 중이 아닐 것")]


@pytest.mark.parametrize(
    "lead",
    [
        "신청일 현재, 무주택자로서 요건을 모두 갖춘 자",
        "공고일 기준 수도권에 거주하는 성년자로서 주민등록이 된 무주택세대구성원",
    ],
)
def test_reads_each_form_of_the_opening_sentence(lead):
    assert extract_items(HEADING, f"■ {lead}") == [("공통", lead)]


def test_reads_a_rank_from_its_text_instead_of_the_remarks():
    table = ["순위|내용|비고", "2순위|소득이 기준 이하인 사람|자산기준 충족"]

    assert extract_items(HEADING, table) == [("입주 순위", "2순위: 소득이 기준 이하인 사람")]


def test_completes_a_rank_with_the_alternatives_that_it_announces():
    table = ["순위|내용", "1순위|아래의 어느 하나에 해당하는 사람\n1) 국가유공자\n2) 참전유공자"]

    assert extract_items(HEADING, table) == [
        ("입주 순위", "1순위: 아래의 어느 하나에 해당하는 사람: 국가유공자 / 참전유공자")
    ]


def test_lists_the_first_rank_of_every_complex():
    parts = ["① 1순위 : 주소지", "• 까치1 : 수원시 거주자", "• 까치2 : 하남시 거주자"]

    assert extract_items(HEADING, *parts) == [
        ("입주 순위", "1순위: 까치1: 수원시 거주자"),
        ("입주 순위", "1순위: 까치2: 하남시 거주자"),
    ]
