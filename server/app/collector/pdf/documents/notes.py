"""Composes the short note under a document's name: who submits it, and how to obtain it."""

import re
from collections.abc import Sequence

from app.collector.pdf.layout.tables import Cell
from app.collector.pdf.sentences import simplify_sentence

MAX_NOTE_LENGTH = 100
MAX_TARGET_LENGTH = 40
NOTE_SEPARATOR = " / "
OMISSION_SUFFIX = " 등"

REMARK_LABEL_PATTERN = re.compile(r"^\(?(?:제출대상|대상자|\w\w방법|주의|제출시점) ?[):] ?")
UNINFORMATIVE_REMARK_PATTERN = re.compile(
    r"아래|다음|해당자만|^(?:전체|모든 신청자|\([^()]*\)|\w{2,4}센터)$|^온라인"
)
UNINFORMATIVE_TARGET_PATTERN = re.compile(r"해당|공통|추가|기타|대상자$|.?$|\d+$")


def read_remarks(cell: Cell) -> list[str]:
    """Return the first informative paragraph, and the later ones at the same list level."""
    remarks = []
    for paragraph in cell.paragraphs:
        text = REMARK_LABEL_PATTERN.sub("", paragraph.text.strip("<>"))
        sentence = simplify_sentence(text, MAX_NOTE_LENGTH)
        is_aside = paragraph.is_footnote and paragraph is not cell.paragraphs[0]
        if sentence and not is_aside and not UNINFORMATIVE_REMARK_PATTERN.search(sentence):
            remarks.append((paragraph.marker, sentence))
    return [sentence for marker, sentence in remarks if marker == remarks[0][0]]


def read_target(label_cells: list[Cell]) -> str | None:
    """Return the applicants to whom a row applies, from its most specific label."""
    for cell in reversed(label_cells):
        if not UNINFORMATIVE_TARGET_PATTERN.match(cell.compact_text):
            return simplify_sentence(cell.label_text.removesuffix("추가서류"), MAX_TARGET_LENGTH)
    return None


def join_notes(notes: Sequence[str | None]) -> str | None:
    """Join as many notes as fit. A final `등` tells the applicant that the PDF lists more."""
    joined = ""
    for note in filter(None, notes):
        if note in joined:
            continue
        if joined and (joined.endswith(OMISSION_SUFFIX) or len(joined + note) > MAX_NOTE_LENGTH):
            return mark_omission(joined)
        joined = joined + NOTE_SEPARATOR + note if joined else note
    return joined or None


def join_conditions(notes: Sequence[str | None]) -> str | None:
    """Join the notes of a repeated document. None stands for applicants that could not be read."""
    joined = join_notes(notes)
    return mark_omission(joined) if joined and None in notes else joined


def mark_omission(note: str) -> str:
    return note.removesuffix(OMISSION_SUFFIX).rstrip(".") + OMISSION_SUFFIX
