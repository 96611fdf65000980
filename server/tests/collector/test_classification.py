import pytest

from app.collector.classification import classify_status, classify_supply_type, is_recruitment


@pytest.mark.parametrize(
    ("type_name", "title", "expected"),
    [
        ("행복주택(신혼희망)", "신혼희망타운 입주자 모집", "happy"),
        ("국민임대", "예비입주자 모집", "national"),
        ("통합공공임대", "입주자 모집", "integrated"),
        ("영구임대", "입주자 모집", "permanent"),
        ("매입임대", "든든전세주택 입주자 모집", "purchased"),
        ("전세임대", "청년 입주자 수시모집", "jeonse"),
        ("장기전세", "입주자 모집", "long_term_jeonse"),
        ("공공분양(신혼희망)", "입주자 모집", "presale"),
        ("공공임대", "분양전환 후 잔여세대 일반 매각 공고", "presale"),
        ("공공임대", "10년 분양전환공공임대주택 예비입주자 모집", "other"),
        ("상가임대", "행복주택 단지 내 임차인 모집", "commercial"),
        ("주거복지", "기존주택 전세 임대 입주자 모집", "jeonse"),
    ],
)
def test_classifies_supply_type(type_name, title, expected):
    assert classify_supply_type(type_name, title) == expected


@pytest.mark.parametrize(
    "title",
    [
        "까치지구 내 주민",
        "단지 내 상가 임차인 모집 안내",
        "토지임대부 분양주택 공고",
        "사전청약 당첨자 대상 본청약 입주자 모집공고",
        "[정정공고]예비입주자 모집공고 (당첨자발표일 수정)",
        "[정정공고][당첨자 발표일 변경] 예비입주자 모집공고",
        "[정정공고](발표일 수정) 예비입주자 모집공고",
        "[조기접수마감] 입주자 선착순 모집",
        "특화형 입주자 모집 공고(운영기관 : 까치협동조합)",
        "기존주택매입 입주자 모집공고",
    ],
)
def test_accepts_recruitment(title):
    assert is_recruitment("공공임대", title)


@pytest.mark.parametrize(
    ("type_name", "title"),
    [
        ("행복주택", "입주자 모집공고 당첨자 발표"),
        ("행복주택", "[당첨자 발표] 입주자 모집공고"),
        ("행복주택", "예비입주자 선정 결과"),
        ("행복주택", "입주자 모집 접수마감 안내"),
        ("행복주택", "예비입주자 순번 변동 안내"),
        ("토지", "점포겸용 단독주택 공급 공고"),
        ("기타", "근린생활시설용지 공급 공고"),
        ("가정어린이집", "운영예정자 모집공고"),
        ("공공임대", "가정어린이집 임차인 모집"),
        ("매입임대", "기존주택 매입 공고"),
    ],
)
def test_rejects_other_posts(type_name, title):
    assert not is_recruitment(type_name, title)


@pytest.mark.parametrize(
    ("status_name", "title", "expected"),
    [
        ("공고중", "입주자 모집", "announced"),
        ("접수 중", "입주자 모집", "open"),
        ("접수마감", "입주자 모집", "closed"),
        ("-", "입주자 모집", "unknown"),
        ("정정공고중", "입주자 모집", "unknown"),
        ("접수중", "[정정공고][조기접수마감] 입주자 모집", "closed"),
        ("접수중", "(1순위마감) 입주자 모집", "open"),
        ("접수중", "계약취소 세대 입주자 모집", "open"),
        ("공고중", "기존 공고 취소에 따른 입주자 모집 재공고", "announced"),
        ("공고중", "[취소공고] 입주자 모집", "cancelled"),
        ("공고중", "[취소공고](재공고) 입주자 모집", "cancelled"),
        ("공고중", "입주자 모집 취소 공고", "cancelled"),
        ("접수마감", "[중단공고] 입점자 모집", "cancelled"),
    ],
)
def test_classifies_status(status_name, title, expected):
    assert classify_status(status_name, title) == expected
