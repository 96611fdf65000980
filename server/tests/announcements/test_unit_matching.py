import pytest

from app.announcements.content import SupplyUnit
from app.announcements.unit_matching import match_complex_names, parse_type_codes


@pytest.mark.parametrize(
    ("label", "expected"),
    [
        ("24A,B,C", {"24A", "24B", "24C"}),
        ("36AB1", {"36A1", "36B1"}),
        ("26A/26A1", {"26A", "26A1"}),
        ("055.0000A", {"55A"}),
        ("46형(주거약자)", {"46"}),
        ("46(A)", {"46A"}),
        ("46형 B", {"46B"}),
        ("59AH", {"59AH"}),
        ("31A, 31AS", {"31A", "31AS"}),
        ("46A-H1", {"46AH1"}),
        ("투룸", {"투룸"}),
        (None, set()),
    ],
)
def test_expands_a_type_label_to_single_types(label, expected):
    assert parse_type_codes(label) == expected


@pytest.mark.parametrize(
    ("names", "other_names", "expected"),
    [
        (
            ["하남 까치 A-7블록 행복주택"],
            ["까치A7", "까치A8"],
            {"하남 까치 A-7블록 행복주택": "까치A7"},
        ),
        (["까치A10", "까치A1-2"], ["까치A1", "까치B1"], {}),
        (
            ["수원까치", "수원 까치호수"],
            ["수원까치", "까치호수"],
            {"수원까치": "수원까치", "수원 까치호수": "까치호수"},
        ),
        (["수원 까치호수"], ["수원까치", "까치호수"], {}),
        (["까치B1블록"], ["까치마을"], {"까치B1블록": "까치마을"}),
        (["까치1", "까치2"], [None], {}),
    ],
    ids=["generic words", "whole numbers", "exact first", "ambiguous", "only complex", "unnamed"],
)
def test_pairs_complex_names_only_one_to_one(names, other_names, expected):
    units = [SupplyUnit(complex_name=name) for name in names]
    other_units = [SupplyUnit(complex_name=name) for name in other_names]

    assert match_complex_names(units, other_units) == expected
