import pytest

from app.collector.pdf.documents.names import parse_document_name
from app.collector.pdf.extraction import extract_pdf_content
from tests.collector.pdf.builder import PAGE_BREAK, build_pdf

HEADER = "제출서류|비 고|부수"


def extract_documents(*parts):
    return extract_pdf_content(build_pdf(*parts)).required_documents


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("[필수] 자산 보유 사실확인서 (붙임2) 1부", ("자산 보유 사실확인서", None)),
        ("가족관계증명서 (상세)", ("가족관계증명서(상세)", None)),
        ("임신진단서 또는임신확인서", ("임신진단서 또는 임신확인서", None)),
        ("(배우자) 주민등록표등본", ("배우자 주민등록표등본", None)),
        ("(재학생) 재학증명서", ("재학증명서", "재학생")),
        ("주민등록표등본 1통 - 상세로 발급", ("주민등록표등본", None)),
        ("주민등록표등본 주민등록표초본", ("주민등록표등본, 주민등록표초본", None)),
        ("소득을 확인할 수 있는 서류", None),
        ("행정복지센터에서", None),
    ],
)
def test_separates_a_name_from_its_instructions(text, expected):
    assert parse_document_name(text) == expected


def test_lists_a_conditional_document_after_the_mandatory_ones():
    table = [
        HEADER,
        "주민등록표초본|<아래 해당자만 제출>\n• 주소가 바뀐 경우|1통",
        "각서|서명하여 제출|1통",
    ]

    documents = extract_documents("■ 공통 제출서류", table)

    assert [(document.name, document.note, document.is_conditional) for document in documents] == [
        ("각서", "서명하여 제출", False),
        ("주민등록표초본", "주소가 바뀐 경우", True),
    ]


def test_follows_a_table_onto_the_next_page():
    documents = extract_documents(
        [HEADER, "각서||1통"], PAGE_BREAK, ["주민등록표등본|전부 표기|1통"]
    )

    assert [(document.name, document.pdf_page_number) for document in documents] == [
        ("각서", 1),
        ("주민등록표등본", 2),
    ]


def test_names_every_category_that_needs_a_repeated_document():
    table = ["공급대상|제출서류", "청년|혼인관계증명서", "신혼부부|혼인관계 증명서"]

    [document] = extract_documents(table)

    assert document.note == "청년 / 신혼부부"


def test_leaves_out_documents_for_applying_through_a_proxy():
    assert extract_documents(["구 분|구 비 서 류", "배우자가 대리 신청할 때|위임장"]) == []


@pytest.mark.parametrize(
    "caption",
    [
        "■ 임대조건 상한 대상자 제출서류",
        "■ 입주 시 제출서류",
        "■ 추가 제출서류 ※ 중복되면 1부만 제출",
    ],
)
def test_marks_the_documents_of_some_applicants_as_conditional(caption):
    [document] = extract_documents(caption, [HEADER, "수급자 증명서||1통"])

    assert document.is_conditional


def test_applies_a_condition_to_every_row_that_the_name_spans():
    table = [HEADER, "혼인관계증명서|(제출대상) 신혼부부|1통", "^|상세로 발급|^"]

    [document] = extract_documents(table)

    assert document.is_conditional


def test_marks_a_list_of_applicants_that_is_incomplete():
    table = ["공급대상|제출서류", "해당자만 제출|재직증명서", "신혼부부|재직증명서"]

    [document] = extract_documents(table)

    assert document.note == "신혼부부 등"
