import pytest
from fpdf import FPDF

from app.collector.pdf.layout.blocks import read_blocks
from app.collector.pdf.layout.lines import build_lines, normalize_text
from app.collector.pdf.layout.pages import Character
from app.collector.pdf.layout.paragraphs import create_paragraph
from app.collector.pdf.limits import MAX_PAGE_COUNT, MAX_PDF_BYTES, UnreadablePdfError
from tests.collector.pdf.builder import build_pdf, start_pdf, write_parts


def get_cell_texts(table):
    return [[cell.text for cell in row] for row in table.rows]


def draw_cell_texts(pdf):
    for x, y, text in [(25, 27, "단지"), (65, 27, "호수"), (25, 38, "까치"), (65, 38, "12")]:
        pdf.text(x, y, text)


def test_repeats_merged_cells_in_both_directions():
    pdf_bytes = build_pdf(["형별|보증금|<", "^|계|잔금"])

    [table] = read_blocks(pdf_bytes)

    assert get_cell_texts(table) == [["형별", "보증금", "보증금"], ["형별", "계", "잔금"]]


def test_keeps_outer_columns_of_a_table_without_side_borders():
    pdf = start_pdf()
    for y in (20, 30, 40):
        pdf.line(20, y, 100, y)
    pdf.line(60, 20, 60, 40)
    draw_cell_texts(pdf)

    [table] = read_blocks(bytes(pdf.output()))

    assert get_cell_texts(table) == [["단지", "호수"], ["까치", "12"]]


def test_joins_header_and_body_across_a_double_rule():
    pdf = start_pdf()
    for x, y in [(20, 20), (60, 20), (20, 31.2), (60, 31.2)]:
        pdf.rect(x, y, 40, 10)
    draw_cell_texts(pdf)

    [table] = read_blocks(bytes(pdf.output()))

    assert get_cell_texts(table) == [["단지", "호수"], ["까치", "12"]]


def test_ignores_a_red_frame_drawn_through_a_number():
    pdf = start_pdf()
    write_parts(pdf, ["형별|월임대료", "59A|1,224,720"])
    pdf.set_draw_color(255, 0, 0)
    pdf.rect(146, 17, 50, 16)

    [table] = read_blocks(bytes(pdf.output()))

    assert get_cell_texts(table)[1] == ["59A", "1,224,720"]


def test_reads_the_halves_of_a_two_up_sheet_in_order():
    pdf = start_pdf()
    pdf.footer = lambda: None
    pdf.add_page(orientation="landscape")
    for x, y, text in [(20, 30, "첫째"), (170, 30, "셋째"), (20, 60, "둘째")]:
        pdf.text(x, y, text)

    blocks = read_blocks(bytes(pdf.output()))

    assert [block.text for block in blocks] == ["첫째", "둘째", "셋째"]


def test_reads_an_overprinted_title_once():
    pdf = start_pdf()
    for copy_index in range(19):
        pdf.text(20 + copy_index * 0.02, 30, "1100호 모집")

    [paragraph] = read_blocks(bytes(pdf.output()))

    assert paragraph.text == "1100호 모집"


def test_keeps_a_letter_spaced_number_together():
    pdf = start_pdf()
    for index, character in enumerate("26953"):
        pdf.text(20 + index * 4, 30, character)

    [paragraph] = read_blocks(bytes(pdf.output()))

    assert paragraph.text == "26953"


def test_joins_the_wrapped_lines_of_a_list_item():
    text = ", ".join(["무주택세대구성원"] * 12)

    [paragraph] = read_blocks(build_pdf(f"① {text}"))

    assert (paragraph.marker, paragraph.text) == ("①", text)


def test_removes_nul_characters():
    characters = [
        Character(text, index * 10, index * 10 + 10, baseline=0, height=10)
        for index, text in enumerate("청\x00년")
    ]

    [line] = build_lines(characters, page_number=1)

    assert line.text == "청년"


@pytest.mark.parametrize("body", [b"", b"<Root><ErrorCode/></Root>", b"%PDF-1.7\ngarbage\n%%EOF"])
def test_rejects_a_corrupt_file(body):
    with pytest.raises(UnreadablePdfError, match="corrupt"):
        read_blocks(body)


def test_rejects_an_encrypted_file():
    pdf = FPDF()
    pdf.add_page()
    pdf.set_encryption(owner_password="owner", user_password="user")

    with pytest.raises(UnreadablePdfError, match="encrypted"):
        read_blocks(bytes(pdf.output()))


def test_rejects_an_oversized_file():
    with pytest.raises(UnreadablePdfError, match=f"limit is {MAX_PDF_BYTES}"):
        read_blocks(bytes(MAX_PDF_BYTES + 1))


def test_rejects_a_file_with_too_many_pages():
    pdf = FPDF()
    for _ in range(MAX_PAGE_COUNT + 1):
        pdf.add_page()

    with pytest.raises(UnreadablePdfError, match=f"{MAX_PAGE_COUNT + 1} pages"):
        read_blocks(bytes(pdf.output()))


def test_reads_a_wingdings_bullet_as_a_list_marker():
    assert create_paragraph(normalize_text("Ÿ 신생아 가구"), 1).marker == "•"


def test_does_not_read_a_cited_item_as_a_list_marker():
    assert create_paragraph("㉮에 따라 공급받는 사람", 1).marker == ""
