"""Groups characters into lines of text."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import pairwise
from operator import attrgetter
from statistics import median_low

from app.collector.pdf.layout.pages import Character
from app.text import clean_text

BASELINE_TOLERANCE = 2.5
OVERPRINT_TOLERANCE = 1
WORD_GAP_TO_HEIGHT_RATIO = 0.25
PUNCTUATION_VARIANTS = str.maketrans(
    dict.fromkeys("ㆍ․‧・･⋅ᆞ∙", "·")
    # The Wingdings bullets, where a PDF maps them to Windows-1252.
    | {"Ÿ": "•", "ž": "·"}
    | dict.fromkeys("∼～〜", "~")
    | {"（": "(", "）": ")", "：": ":"}
)
# Symbol fonts put their bullets in the private use areas, which `clean_text` removes.
LEADING_SYMBOL_PATTERN = re.compile(r"^\s*[\ue000-\uf8ff\U000f0000-\U000fffff]+")


@dataclass(frozen=True)
class TextLine:
    text: str
    page_number: int
    left: float
    right: float
    baseline: float
    height: float
    has_trailing_space: bool


def build_lines(characters: Sequence[Character], page_number: int) -> list[TextLine]:
    lines = []
    for cluster in group_by_baseline(characters):
        ordered = sorted(cluster, key=attrgetter("left"))
        visible = [character for character in ordered if not character.text.isspace()]
        text = normalize_text(concatenate_characters(ordered))
        # A raised footnote mark has a baseline of its own, but is not a line.
        if text.strip("*＊ "):
            lines.append(
                TextLine(
                    text=text,
                    page_number=page_number,
                    left=visible[0].left,
                    right=visible[-1].right,
                    baseline=visible[0].baseline,
                    height=visible[len(visible) // 2].height,
                    has_trailing_space=ordered[-1].text.isspace(),
                )
            )
    return lines


def group_by_baseline(characters: Sequence[Character]) -> list[list[Character]]:
    groups: list[list[Character]] = []
    for character in sorted(characters, key=attrgetter("baseline")):
        if not groups or character.baseline - groups[-1][-1].baseline > BASELINE_TOLERANCE:
            groups.append([])
        groups[-1].append(character)
    return groups


def concatenate_characters(characters: Sequence[Character]) -> str:
    """Insert a space at each gap, and drop the copies that simulate bold or outlined type."""
    letter_spacing = measure_letter_spacing(characters)
    text = ""
    previous: Character | None = None
    for character in characters:
        if character.text.isspace():
            text += " "
            continue
        is_overprint = (
            previous is not None
            and character.text == previous.text
            and character.left - previous.left < OVERPRINT_TOLERANCE
        )
        gap = character.left - previous.right if previous else 0
        if gap - letter_spacing > character.height * WORD_GAP_TO_HEIGHT_RATIO:
            text += " "
        if not is_overprint:
            text += character.text
        previous = character
    return text


def measure_letter_spacing(characters: Sequence[Character]) -> float:
    """Justified and letter-spaced text has a gap after every character, even inside a number."""
    gaps = [second.left - first.right for first, second in pairwise(characters)]
    return max(median_low(gaps), 0) if len(gaps) > 1 else 0


def normalize_text(text: str) -> str:
    return clean_text(LEADING_SYMBOL_PATTERN.sub("• ", text).translate(PUNCTUATION_VARIANTS))


def join_wrapped_lines(lines: Iterable[TextLine]) -> str:
    """Korean text wraps inside words too, so a line break alone is not a space."""
    return "".join(
        f"{line.text} " if line.has_trailing_space or line.text[-1] in ",." else line.text
        for line in lines
    ).strip()
