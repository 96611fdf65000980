"""Reads the characters and ruled lines of each page.

PDFium does this about ten times faster than pdfplumber's own parser, because the word processor
that GH and LH use writes thousands of drawing objects a page.
"""

from collections.abc import Iterator
from ctypes import c_double, c_float, c_int, c_uint
from dataclasses import dataclass
from typing import NamedTuple

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from app.collector.pdf.limits import MAX_PAGE_COUNT, MAX_PDF_BYTES, UnreadablePdfError

RECTANGLE_CORNER_COUNT = 4
# All distances are in points.
MAX_RULE_THICKNESS = 2
MAX_RULE_SLOPE_OFFSET = 0.3
GUTTER_HALF_WIDTH = 3


class Box(NamedTuple):
    """The origin is the center of the page as displayed, and y increases downwards."""

    left: float
    top: float
    right: float
    bottom: float


class Character(NamedTuple):
    text: str
    left: float
    right: float
    baseline: float
    height: float


@dataclass(frozen=True)
class Page:
    number: int
    characters: list[Character]
    rules: list[Box]


def read_pages(pdf_bytes: bytes) -> Iterator[Page]:
    if len(pdf_bytes) > MAX_PDF_BYTES:
        raise UnreadablePdfError(f"PDF has {len(pdf_bytes)} bytes; the limit is {MAX_PDF_BYTES}")
    try:
        with pdfium.PdfDocument(pdf_bytes) as document:
            if len(document) > MAX_PAGE_COUNT:
                raise UnreadablePdfError(
                    f"PDF has {len(document)} pages; the limit is {MAX_PAGE_COUNT}"
                )
            for page_number, pdfium_page in enumerate(document, start=1):
                yield from split_two_up_page(read_page(pdfium_page, page_number))
                pdfium_page.close()
    except pdfium.PdfiumError as error:
        is_encrypted = error.err_code in (pdfium_c.FPDF_ERR_PASSWORD, pdfium_c.FPDF_ERR_SECURITY)
        reason = "PDF is encrypted" if is_encrypted else "file is corrupt or not a PDF"
        raise UnreadablePdfError(reason) from error


def read_page(pdfium_page: pdfium.PdfPage, page_number: int) -> Page:
    left, bottom, right, top = pdfium_page.get_bbox()
    page_matrix = (
        pdfium.PdfMatrix()
        .translate(-(left + right) / 2, -(bottom + top) / 2)
        .rotate(pdfium_page.get_rotation())
        .scale(1, -1)
    )
    characters = list(read_characters(pdfium_page.get_textpage(), page_matrix))
    rules: list[Box] = []
    for page_object in pdfium_page.get_objects():
        if page_object.type == pdfium_c.FPDF_PAGEOBJ_PATH:
            rules += read_rules(page_object, page_matrix)
        elif page_object.type == pdfium_c.FPDF_PAGEOBJ_TEXT and page_object.level == 0:
            characters += read_isolated_space(page_object, page_matrix)
    return Page(page_number, characters, rules)


def read_characters(text_page: pdfium.PdfTextPage, matrix: pdfium.PdfMatrix) -> Iterator[Character]:
    origin_x, origin_y, box = c_double(), c_double(), pdfium_c.FS_RECTF()
    for index in range(text_page.count_chars()):
        if pdfium_c.FPDFText_IsGenerated(text_page.raw, index):
            continue
        pdfium_c.FPDFText_GetCharOrigin(text_page.raw, index, origin_x, origin_y)
        pdfium_c.FPDFText_GetLooseCharBox(text_page.raw, index, box)
        x1, y1 = matrix.on_point(box.left, box.top)
        x2, y2 = matrix.on_point(box.right, box.bottom)
        left, baseline = matrix.on_point(origin_x.value, origin_y.value)
        # PDFium reports a hyphen at the end of a line as U+0002.
        text = chr(pdfium_c.FPDFText_GetUnicode(text_page.raw, index)).replace("\x02", "-")
        yield Character(text, left, max(x1, x2), baseline, abs(y2 - y1))


def read_isolated_space(text_object: pdfium.PdfObject, matrix: pdfium.PdfMatrix) -> list[Character]:
    """The text page omits these, yet they show whether a line wraps between words or in one."""
    left, bottom, right, _ = text_object.get_bounds()
    if right > left:
        return []
    x, baseline = matrix.on_point(left, bottom)
    return [Character(" ", x, x, baseline, 0)]


def read_rules(path: pdfium.PdfObject, page_matrix: pdfium.PdfMatrix) -> list[Box]:
    """Return the axis-parallel strokes of `path`, or `path` itself if it is a thin filled bar."""
    parent_matrix = pdfium.PdfMatrix()
    container = path.container
    while container is not None:
        parent_matrix = parent_matrix.multiply(container.get_matrix())
        container = container.container
    parent_matrix = parent_matrix.multiply(page_matrix)

    fill_mode, is_stroked = c_int(), c_int()
    pdfium_c.FPDFPath_GetDrawMode(path.raw, fill_mode, is_stroked)
    if not is_stroked.value:
        bounds = Box(*parent_matrix.on_rect(*path.get_bounds()))
        return [bounds] if get_thickness(bounds) <= MAX_RULE_THICKNESS else []
    if is_highlight_frame(path):
        return []
    segments = read_straight_segments(path, path.get_matrix().multiply(parent_matrix))
    return [box for box in segments if get_thickness(box) <= MAX_RULE_SLOPE_OFFSET]


def is_highlight_frame(path: pdfium.PdfObject) -> bool:
    """Authors draw red frames over columns by hand, and one that is offset would split a number."""
    if pdfium_c.FPDFPath_CountSegments(path.raw) < RECTANGLE_CORNER_COUNT:
        return False
    red, green, blue, alpha = c_uint(), c_uint(), c_uint(), c_uint()
    pdfium_c.FPDFPageObj_GetStrokeColor(path.raw, red, green, blue, alpha)
    return red.value > 2 * max(green.value, blue.value)


def read_straight_segments(path: pdfium.PdfObject, matrix: pdfium.PdfMatrix) -> Iterator[Box]:
    point_x, point_y = c_float(), c_float()
    x1 = y1 = 0.0
    for index in range(pdfium_c.FPDFPath_CountSegments(path.raw)):
        segment = pdfium_c.FPDFPath_GetPathSegment(path.raw, index)
        pdfium_c.FPDFPathSegment_GetPoint(segment, point_x, point_y)
        x2, y2 = matrix.on_point(point_x.value, point_y.value)
        if pdfium_c.FPDFPathSegment_GetType(segment) == pdfium_c.FPDF_SEGMENT_LINETO:
            yield Box(min(x1, x2), min(y1, y2), max(x1, x2), max(y1, y2))
        x1, y1 = x2, y2


def get_thickness(box: Box) -> float:
    return min(box.right - box.left, box.bottom - box.top)


def split_two_up_page(page: Page) -> list[Page]:
    """Split a landscape sheet that holds two printed pages. Both keep the sheet's number."""
    visible = [character for character in page.characters if not character.text.isspace()]
    half_width = max((abs(character.left) for character in visible), default=0)
    half_height = max((abs(character.baseline) for character in visible), default=0)
    elements: list[Character | Box] = [*visible, *page.rules]
    if half_width <= half_height or any(
        element.left < GUTTER_HALF_WIDTH
        and element.right > -GUTTER_HALF_WIDTH
        and element.right - element.left > MAX_RULE_THICKNESS
        for element in elements
    ):
        return [page]
    return [
        Page(
            page.number,
            [character for character in page.characters if (character.left > 0) == is_right_half],
            [rule for rule in page.rules if (rule.left > 0) == is_right_half],
        )
        for is_right_half in (False, True)
    ]
