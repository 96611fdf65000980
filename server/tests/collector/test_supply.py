import pytest

from app.collector.supply import parse_integer, split_unit_label


@pytest.mark.parametrize(
    ("label", "expected"),
    [
        ("24A,B,C 청년", ("24A,B,C", "청년")),
        ("36A 신혼부부, 한부모가족", ("36A", "신혼부부, 한부모가족")),
        ("21A(대학생/청년)", ("21A", "대학생/청년")),
        ("26형(고령자(주거약자용))", ("26형", "고령자(주거약자용)")),
        ("26형 고령자(주거약자)", ("26형", "고령자(주거약자)")),
        ("36형(36.52㎡)", ("36형(36.52㎡)", None)),
        ("84C1", ("84C1", None)),
        ("", (None, None)),
    ],
)
def test_splits_unit_type_from_category(label, expected):
    assert split_unit_label(label) == expected


@pytest.mark.parametrize("text", ["45220000", "45,220,000", " 45,220,000 원", "45220000.0"])
def test_reads_integer(text):
    assert parse_integer(text) == 45_220_000


@pytest.mark.parametrize(
    "text", ["", "0", "-5", "공고문 참조", "10~20만원", "1,2", "1.5", "9" * 30]
)
def test_leaves_other_text_unknown(text):
    assert parse_integer(text) is None
