"""Shortens legal prose to what an applicant needs to read on a phone."""

import re

from app.collector.pdf.layout.paragraphs import CIRCLED_NUMBER

PARENTHESIS_BODY = r"(?:[^()]|\([^()]*\))*"
LAW = r"[「｢『][^」｣』]*[」｣』](?: ?시행(?:령|규칙))?"
ARTICLE = r"(?: ?제? ?\d+(?:~\d+)? ?[조항호](?:의 ?\d+)?| ?별표 ?\d+(?:의 ?\d+)?)"
CITATION = rf"(?:{LAW}{ARTICLE}*|(?:같은 조 )?제\d+[조호]{ARTICLE}*)(?: 및{ARTICLE}+)?"

REPLACEMENTS = tuple(
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        # References to laws, list items, tables and pages, none of which the app shows.
        (rf"{LAW} ?제2조 ?제1호 또는 (?:제2조 ?)?제10호에 해당하는 자", "수급권자 또는 차상위계층"),
        (r", [^,()]+ 따른 지역을 말함", ""),
        (r"(?<=[:/] )[^:/()「｢]{2,30} 법률에 따른 ", ""),
        (rf"\({CITATION} ?에 따른 [^ ()]+(?: 말함| 의미)?\)", ""),
        (rf"{CITATION}(?:의 규정)? ?에 ?(?:따른|따라|의한|의하여|의거한?),? (?!피해자)", " "),
        (rf"{LAW}{ARTICLE}+에 해당하는 (?!자|사람)", ""),
        (rf"({LAW}){ARTICLE}+(?:부터{ARTICLE}까지)?(?=[에의 ])", r"\1"),
        (rf"(\([^()]*{CIRCLED_NUMBER})[을를] (모두 갖춘 자)\)?$", r"\1)을 \2"),
        (r"요건 ?\([^()]*-㉯[^()]*\) ?[을를]", "요건 중 본인 유형에 해당하는 것을"),
        (rf"\([^()]*{CIRCLED_NUMBER}[^()]*\)|\([^()]*{CIRCLED_NUMBER}(?=[을를] 모두)", ""),
        (rf"{CIRCLED_NUMBER} ?|(?<=【)[㉮-㉻~]+|<표 ?\d+>의? ?|\d+페이지 (?=“)", ""),
        (r" ?\([^()]*(?:참조|참고|페이지|별표 ?\d|제 ?\d+조)[^()]*\)", ""),
        (rf" ?\([※*]{PARENTHESIS_BODY}\)| ?※.*|[*＊]", ""),
        (r"(?<![가-힣])[가-하]목 ?\(([^()]*)\)", r"\1"),
        (r"아래 ?표의|아래의?(?= ?‘?(?:소득|기준))", "공고문의"),
        (r"요건 ?[을를]", "요건을"),
        (r"^입주자모집공고일 현재 ", ""),
        (r"(?:예비)?입주자 ?모집 ?공고일 ?(?=[(\[])", "공고일"),
        # Spacing and notation.
        (r"\( ?([\d,]+) ?\) ?(백?만원)", r"\1\2"),
        (r"\b(\d{1,3})(\d)백만원", r"\1,\g<2>00만원"),
        (r"\(([가-힣]) ([가-힣]) ([가-힣])\)", r"(\1\2\3)"),
        (r" ?퍼센트", "%"),
        (r" ?· ?", "·"),
        (r"(?<=[(\[]) | (?=[)\],:])", ""),
        (r",(?=[가-힣(])|(?<=[가-힣]),(?=\d)", ", "),
        (r"(?<=[%세원㎡)])(?=이하|이상|미만|초과)|(?<=이상)(?=\d)", " "),
        (r"이하 일 것", "이하일 것"),
        (r"(?<!다)\.$|[,:]$", ""),
        # The list that follows completes such a sentence in the PDF.
        (r"충족하는$", "충족하고 아래에 해당하는 사람"),
    )
)
PARENTHESIS_PATTERN = re.compile(rf"(?<=.) ?\({PARENTHESIS_BODY}\)")
ITEM_NUMBER_PATTERN = re.compile(r"(?:^|(?<=[가-힣,] ))\d\)(?=[, ])")
BRACKET_PAIRS = ("()", "[]", "「」", "【】")


def simplify_sentence(text: str, max_length: int) -> str | None:
    """Return the first sentence of `text`, or None if it is incomplete or cannot be shortened."""
    sentence = text
    for pattern, replacement in REPLACEMENTS:
        sentence = pattern.sub(replacement, sentence).strip()
    sentence = " ".join(get_first_sentence(sentence).split())
    while len(sentence) > max_length and (remarks := PARENTHESIS_PATTERN.findall(sentence)):
        sentence = sentence.replace(max(remarks, key=len), "")
    return sentence if 0 < len(sentence) <= max_length and has_balanced_brackets(sentence) else None


def get_first_sentence(text: str) -> str:
    candidates = (text[: match.end()] for match in re.finditer(r"[니한]다\.", text))
    return next(filter(has_balanced_brackets, candidates), text)


def has_balanced_brackets(text: str) -> bool:
    prose = ITEM_NUMBER_PATTERN.sub("", text)
    return all(prose.count(pair[0]) == prose.count(pair[1]) for pair in BRACKET_PAIRS)


def remove_parentheses(text: str) -> str:
    return re.sub(rf"\({PARENTHESIS_BODY}\)", "", text).strip()
