import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.regions.matching import Location, find_locations, locate_address, locate_complex
from app.regions.table import DISTRICT_CODES, REGION_BY_CODE, REGIONS


def find_region_names(text):
    return [REGION_BY_CODE[location.region_code].korean_name for location in find_locations(text)]


def test_table_has_31_regions_and_47_districts():
    assert (len(REGION_BY_CODE), len(DISTRICT_CODES)) == (31, 47)


@pytest.mark.parametrize(
    ("address", "expected"),
    [
        ("경기도 남양주시 다산동 1", Location("41360", "41360")),
        ("경기 양주시 옥정동", Location("41630", "41630")),
        ("경기도광주시 역동", Location("41610", "41610")),
        ("수원시 영통구 이의동", Location("41110", "41117")),
        ("경기도 수원시", Location("41110", None)),
        ("경기도 화성시 동탄구 오산동", Location("41590", "41597")),
        ("경기도 화성시 봉담읍", Location("41590", "41593")),
        ("경기도 성남시 수정구 시흥동", Location("41130", "41131")),
        ("광주광역시 광산구 하남동", None),
        ("광주 북구 용봉동", None),
        ("전남광주통합특별시 남구", None),
        ("서울특별시 금천구 시흥대로 1", None),
        ("", None),
    ],
)
def test_locates_address(address, expected):
    assert locate_address(address) == expected


@pytest.mark.parametrize(
    ("text", "expected_names"),
    [
        ("남양주마석2단지", ["남양주시"]),
        ("화성남양 A1블록", ["화성시"]),
        ("경기광주역 행복주택", ["광주시"]),
        ("서수원 매입임대", ["수원시"]),
        ("다산지금A3", ["남양주시"]),
        ("위례 A2", ["성남시", "하남시"]),
        ("하남 위례 A2", ["하남시"]),
        ("평택 세교지구", ["평택시"]),
        ("의왕역 · 다산진건 · 동탄2", ["의왕시", "남양주시", "화성시"]),
        ("매입임대(인천,부천)", ["부천시"]),
        (unicodedata.normalize("NFD", "김포시"), ["김포시"]),
    ],
)
def test_finds_regions_in_title(text, expected_names):
    assert find_region_names(text) == expected_names


@pytest.mark.parametrize(
    "text",
    [
        "공공분양주택",
        "광주광역시 행복주택",
        "광주·전남 혁신도시",
        "서울 고덕강일",
        "서울 양평 행복주택",
        "연수원 부지",
        "보증금 이천만원",
        "지금 신청하세요",
        "미사용 세대",
    ],
)
def test_ignores_homonyms(text):
    assert find_locations(text) == []


def test_address_in_another_province_overrides_the_name():
    assert locate_complex("광주효천 1단지", "광주광역시 남구") is None


@given(
    st.lists(st.sampled_from(REGIONS), unique=True),
    st.sampled_from([", ", " / ", "·", " ", " 및 ", "."]),
    st.booleans(),
)
def test_finds_exactly_the_listed_regions(regions, separator, has_suffix):
    names = [region.korean_name for region in regions]
    text = separator.join(name if has_suffix else name[:-1] for name in names)

    assert find_region_names(f"모집지역({text}) 공고") == names


@given(st.sampled_from(REGIONS), st.text())
def test_text_after_the_city_never_changes_the_region_of_an_address(region, text):
    location = locate_address(f"경기도 {region.korean_name} {text}")

    assert location.region_code == region.code
    assert location.district_code in (*region.district_codes, None)
