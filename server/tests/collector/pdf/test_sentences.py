import pytest

from app.collector.pdf.sentences import simplify_sentence


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("「예술인 복지법」 제2조제2호에 따른 예술인", "예술인"),
        ("아래의 요건(①과 ②~④)을 모두 갖춘 자", "아래의 요건을 모두 갖춘 자"),
        ("무주택세대구성원(7페이지 참조)일 것", "무주택세대구성원일 것"),
        ("요건(청년은 ①-㉮, 초년생은 ①-㉯)을 갖춘 자", "요건 중 본인 유형에 해당하는 것을 갖춘 자"),
        ("아래의 요건(①과 ②~④를 모두 갖춘 자)", "아래의 요건을 모두 갖춘 자"),
        ("수도권(제4조제3항에 따른 지역을 말함) 거주자", "수도권 거주자"),
        ("아래 ㉮~㉰ 중 하나", "아래 ㉮~㉰ 중 하나"),
        ("(대 학 생) 재학생", "(대학생) 재학생"),
        ("총자산 ( 345 )백만원 이하", "총자산 34,500만원 이하"),
        ("소득의 100퍼센트이하일 것", "소득의 100% 이하일 것"),
        ("자산이 아래 표의 기준 이하일 것", "자산이 공고문의 기준 이하일 것"),
        ("무주택자에게 공급합니다. 다만, 예외가 있습니다.", "무주택자에게 공급합니다."),
    ],
)
def test_removes_references_and_normalizes_notation(text, expected):
    assert simplify_sentence(text, max_length=100) == expected


def test_drops_the_longest_remark_of_a_sentence_over_the_limit():
    text = "자녀(태아 포함)를 둔 사람(같은 주민등록표에 등재된 경우에 한함)"

    assert simplify_sentence(text, max_length=20) == "자녀(태아 포함)를 둔 사람"


@pytest.mark.parametrize("text", ["선정 불가 등)로 관리", "가" * 101, ""])
def test_rejects_a_fragment_or_a_sentence_that_stays_too_long(text):
    assert simplify_sentence(text, max_length=100) is None
