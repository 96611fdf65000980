import pytest

from app.news.classification import classify_title, is_housing_title
from app.news.schemas import NewsTag


@pytest.mark.parametrize(
    "title",
    [
        "공공임대 소득 기준 손질",
        "전세사기 피해자 지원 연장",
        "전세계약 전에 확인할 다섯 가지",
        "전세기간 끝나도 못 받은 보증금",
        "올해 12.5만호 착공한다",
        "LH, 공사비 검증 강화",
        "혁신도시에 행복주택 짓는다",
        "산업단지 임대주택 늘린다",
    ],
)
def test_keeps_housing_titles(title):
    assert is_housing_title(title)


@pytest.mark.parametrize(
    "title",
    [
        "고속도로 통행료 조정",
        "전세버스 안전 점검",
        "전세계가 주목한 도자 축제",
        "농기계 임대료 감면",
        "도민 텃밭 분양 시작",
        "유기견 무료 분양 행사",
        "온라인 쇼핑 청약철회 피해 주의",
        "28GHz 자율주행 통신 실증",
        "혁신도시 버스 노선 확대",
    ],
)
def test_drops_other_subjects(title):
    assert not is_housing_title(title)


@pytest.mark.parametrize(
    ("title", "expected_tag"),
    [
        ("주택 공급 대책 발표", NewsTag.POLICY),
        ("청약통장 제도 개편", NewsTag.SUBSCRIPTION),
        ("경기도, 행복주택 입주자 모집", NewsTag.SUBSCRIPTION),
        ("경기도에 공공주택 늘린다", NewsTag.GYEONGGI),
        ("GH가 짓는 임대주택", NewsTag.GYEONGGI),
        ("하남 교산 공공주택 착공", NewsTag.GYEONGGI),
        ("경기 광주 역세권 주택 공급", NewsTag.GYEONGGI),
        ("광주 노후 아파트 정비", NewsTag.POLICY),
        ("건설경기 살리는 미분양주택 대책", NewsTag.POLICY),
        ("부동산 경기도 회복세", NewsTag.POLICY),
    ],
)
def test_tags_by_title(title, expected_tag):
    assert classify_title(title, NewsTag.POLICY) is expected_tag


def test_uses_the_default_tag_when_the_title_names_no_region():
    assert classify_title("주거복지 상담 확대", NewsTag.GYEONGGI) is NewsTag.GYEONGGI
