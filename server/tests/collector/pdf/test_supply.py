import pytest

from app.collector.pdf.extraction import extract_pdf_content
from tests.collector.pdf.builder import PAGE_BREAK, build_pdf

SIMPLE_HEADER = "단지명|주택형|임대보증금(천원)|월임대료(원)"
TYPE_HEADER = "주택형|임대보증금(천원)|월임대료(원)"
FULL_HEADER = [
    "주택형|임대보증금(천원)|<|<|월임대료(원)|최대전환시|<",
    "^|계|계약금|잔금|^|보증금(천원)|월임대료(원)",
]
AMOUNTS = ["deposit_krw", "monthly_rent_krw"]


def extract_fields(field_names, *parts):
    units = extract_pdf_content(build_pdf(*parts)).supply_units
    return [tuple(getattr(unit, name) for name in field_names) for unit in units]


def test_reads_each_amount_in_its_own_unit_without_the_conversion_columns():
    table = [
        *FULL_HEADER,
        "26A|40,000|2,000|38,000|170,000|60,000|70,000",
        "^|^|^|^|^|10,000|257,500",
    ]

    assert extract_fields(AMOUNTS, table) == [(40_000_000, 170_000)]


@pytest.mark.parametrize(
    "amount_cells",
    [
        pytest.param("50,000|2,500|47,000|210,000", id="installments do not add up"),
        pytest.param("50,000,000|2,500,000|47,500,000|210,000", id="deposit in the wrong unit"),
        pytest.param("50,000|2,500|47,500|210", id="rent in the wrong unit"),
        pytest.param("50,000|2,500|47,500|10~20만원", id="rent is a range"),
    ],
)
def test_leaves_out_all_amounts_of_a_row_that_fails_a_check(amount_cells):
    table = [*FULL_HEADER, "26A|40,000|2,000|38,000|170,000|-|-", f"36A|{amount_cells}|-|-"]

    assert extract_fields(AMOUNTS, table) == [(40_000_000, 170_000), (None, None)]


def test_does_not_show_a_deposit_without_its_yearly_rent():
    assert (
        extract_fields(AMOUNTS, ["호실|보증금(원)|연임대료(원)", "101호|9,000,000|6,000,000"]) == []
    )


def test_takes_the_type_and_the_money_unit_from_above_the_table():
    table = ["소득구간|임대보증금", "1구간|90,000"]

    rows = extract_fields(
        ["unit_type", "category", "deposit_krw"], "■ [59A] 임대조건", "[단위 : 천원]", table
    )

    assert rows == [("59A", "1구간", 90_000_000)]


@pytest.mark.parametrize(
    "table",
    [
        [
            "형별|가군|<|나군|<",
            "^|보증금|임대료|보증금|임대료",
            "26|2,800,000|55,000|11,000,000|150,000",
        ],
        [
            "형별|보증금|<|임대료|<",
            "^|가군|나군|가군|나군",
            "26|2,800,000|11,000,000|55,000|150,000",
        ],
    ],
    ids=["category above amount", "category below amount"],
)
def test_gives_each_column_group_its_own_row(table):
    rows = extract_fields(["category", *AMOUNTS], table)

    assert rows == [("가군", 2_800_000, 55_000), ("나군", 11_000_000, 150_000)]


@pytest.mark.parametrize("repeated_header", [[], [SIMPLE_HEADER]], ids=["no header", "header"])
def test_carries_the_complex_name_over_a_page_break(repeated_header):
    first_part = [SIMPLE_HEADER, "까치1|26A|40,000|170,000"]
    second_part = [*repeated_header, "|36A|50,000|210,000", "까치2|26A|30,000|130,000"]

    rows = extract_fields(["complex_name", "pdf_page_number"], first_part, PAGE_BREAK, second_part)

    assert rows == [("까치1", 1), ("까치1", 2), ("까치2", 2)]


def test_restores_a_complex_name_that_a_page_break_cut_in_two():
    address_table = ["단지명|주소", "까치 호수공원|경기도 화성시"]
    first_part = [SIMPLE_HEADER, "까치|26A|40,000|170,000"]

    rows = extract_fields(
        ["complex_name"], address_table, first_part, PAGE_BREAK, ["호수공원|36A|50,000|210,000"]
    )

    assert rows == [("까치호수공원",), ("까치호수공원",)]


def test_names_complexes_from_the_headings_of_their_tables():
    parts = ["■ 까치1단지 임대조건", [TYPE_HEADER, "26A|40,000|170,000"]]
    parts += ["■ 까치2단지 임대조건", [TYPE_HEADER, "26A|30,000|130,000"]]

    rows = extract_fields(["complex_name", "deposit_krw"], *parts)

    assert rows == [("까치1단지", 40_000_000), ("까치2단지", 30_000_000)]


def test_leaves_out_a_row_on_which_two_tables_disagree():
    parts = ["■ 임대조건", [TYPE_HEADER, "26A|40,000|170,000"]]
    parts += ["■ 임대조건", [TYPE_HEADER, "26A|30,000|130,000"]]

    assert extract_fields(AMOUNTS, *parts) == []


@pytest.mark.parametrize("caption", ["■ 정정 전", "■ 상한 임대조건", "※ 보증금 증액 시 예시"])
def test_ignores_a_table_that_is_not_the_current_rent(caption):
    parts = [caption, [TYPE_HEADER, "26A|30,000|130,000"]]
    parts += ["■ 임대조건", [TYPE_HEADER, "26A|40,000|170,000"]]

    assert extract_fields(AMOUNTS, *parts) == [(40_000_000, 170_000)]


def test_ignores_the_house_price_of_a_rental():
    parts = [
        [TYPE_HEADER, "26A|40,000|170,000"],
        "■ 분양전환 기준",
        ["주택형|주택가격(천원)", "26A|200,000"],
    ]

    assert extract_fields(["deposit_krw", "sale_price_krw"], *parts) == [(40_000_000, None)]


def test_repeats_the_area_and_count_of_a_separate_table_on_each_price():
    count_table = ["공급형|공급대상|주거전용|모집호수", "24A|대학생|24.97|25", "24AB|청년|24.97|21"]
    rent_table = [
        "공급형|공급대상|<|보증금(천원)|월임대료(원)",
        "24A,B|청년|소득없음|45,000|170,000",
        "^|^|소득있음|47,000|180,000",
    ]

    rows = extract_fields(
        ["category", "exclusive_area_m2", "units"], count_table, "■ 임대조건", rent_table
    )

    assert rows == [
        ("청년(소득 없음)", 24.97, 21),
        ("청년(소득 있음)", 24.97, 21),
        ("대학생", 24.97, 25),
    ]


@pytest.mark.parametrize(
    ("table", "expected"),
    [
        (["형별|건설호수|공가호수|대기중인 예비자|모집 예비자", "46A|51|4|2|8"], [(8,)]),
        (["형별|공급호수|<", "^|우선|일반", "46A|5|18"], [(23,)]),
        (["형별|공급호수|<|<", "^|계|우선|일반", "46A|23|5|18", "합계|23|5|18"], [(23,)]),
        (["형별|전용|모집호수", "59A|59.98|12", "59B|59.97|^", "74A|74.50|3"], [(3,)]),
    ],
    ids=["recruited only", "sum of parts", "total", "count shared by two types"],
)
def test_reads_the_recruited_count(table, expected):
    assert extract_fields(["units"], table) == expected


@pytest.mark.parametrize("option_header", ["구분", "타입별", "기본선택품목", "옵션"])
def test_reduces_sale_prices_by_floor_to_the_lowest_standard_price(option_header):
    table = [
        f"주택형|층별|{option_header}|주택가격(천원)",
        "59A|1층|기본형|328,000",
        "^|^|마이너스옵션|298,000",
        "^|2층|기본형|335,000",
    ]

    assert extract_fields(["sale_price_krw", "is_minimum_amount"], table) == [(328_000_000, True)]


def test_does_not_read_the_reserve_price_of_a_shop_lease_as_a_sale_price():
    table = ["호실|임대면적|예정가격(원)", "101호|49.58|81,000,000"]

    assert extract_fields(["sale_price_krw"], table) == []


def test_keeps_a_standard_price_that_has_no_minus_option():
    table = ["주택형|구분|주택가격(천원)", "55A|기본형(마이너스옵션 선택 불가)|360,000"]

    assert extract_fields(["category", "sale_price_krw"], table) == [(None, 360_000_000)]


def test_counts_the_housing_fund_loan_as_an_installment():
    table = ["타입|공급금액(천원)|계약금(천원)|잔금(천원)|주택도시기금(천원)"]
    table += ["51A|400,000|40,000|305,000|55,000"]

    assert extract_fields(["sale_price_krw"], table) == [(400_000_000,)]


def test_lists_a_price_with_two_payment_plans_once():
    table = ["주택형|타입별|주택가격(천원)", "74A|기본형|500,000"]
    parts = ["■ 사전청약당첨자 대상", table, "■ 일반 당첨자 분양가격 납부조건 등 안내", table]

    assert extract_fields(["complex_name", "unit_type"], *parts) == [(None, "74A")]


def test_ignores_the_deposit_that_replaces_the_rent():
    parts = ["■ 임대대상 및 조건", [TYPE_HEADER, "26A|40,000|170,000"]]
    parts += ["• 전세로 계약할 수 있습니다.", ["주택형|전세보증금(천원)", "26A|74,000"]]

    assert extract_fields(AMOUNTS, *parts) == [(40_000_000, 170_000)]


def test_leaves_out_the_subtotal_of_a_block():
    table = ["블록|주택형|모집호수", "A-1|A-1 합계|30", "^|74A|20", "^|84A|10"]

    assert extract_fields(["unit_type", "units"], table) == [("74A", 20), ("84A", 10)]


def test_does_not_report_one_of_several_equal_counts_as_the_total():
    table = [f"{TYPE_HEADER}|모집호수", "26A|40,000|170,000|3", "26A|40,000|170,000|3"]

    assert extract_fields(["deposit_krw", "units"], table) == [(40_000_000, None)]


def test_takes_an_accessible_type_from_above_the_table():
    parts = ["■ [31AS(주거약자용)] 임대조건", ["구간|임대보증금(천원)", "1구간|12,000"]]

    assert extract_fields(["unit_type"], *parts) == [("31AS(주거약자용)",)]


def test_separates_the_labels_on_the_lines_of_one_cell():
    table = [
        "단지 이름|주택형|공급대상|보증금(천원)",
        "까치|46형\n일반|신혼부부\n한부모가족|90,000",
    ]

    rows = extract_fields(["complex_name", "unit_type", "category"], table)

    assert rows == [("까치", "46형 일반", "신혼부부·한부모가족")]


def test_follows_a_table_past_the_running_header_of_each_page():
    parts = ["까치 더 퍼스트", "■ 임대조건", [TYPE_HEADER, "26A|40,000|170,000"]]
    parts += [PAGE_BREAK, "까치 더 퍼스트", ["36A|50,000|210,000"]]
    parts += [PAGE_BREAK, "까치 더 퍼스트", ["46A|60,000|250,000"]]

    assert extract_fields(["unit_type"], *parts) == [("26A",), ("36A",), ("46A",)]
