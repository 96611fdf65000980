"""Builds small PDFs. In a table, `|` separates cells; `^` and `<` extend the one above or left."""

from dev.upstream.pdf import ABOVE, LEFT, AnnouncementPdf

PAGE_BREAK = object()


def parse_rows(rows):
    spans = {"^": ABOVE, "<": LEFT}
    return [[spans.get(cell, cell) for cell in row.split("|")] for row in rows]


def start_pdf():
    pdf = AnnouncementPdf()
    pdf.add_page()
    return pdf


def write_parts(pdf, *parts):
    """A string is a paragraph, and a list of strings is a table."""
    for part in parts:
        if part is PAGE_BREAK:
            pdf.add_page()
        elif isinstance(part, str):
            pdf.write_paragraph(part)
        else:
            rows = parse_rows(part)
            pdf.write_table([], rows, [1] * len(rows[0]))


def build_pdf(*parts):
    pdf = start_pdf()
    write_parts(pdf, *parts)
    return bytes(pdf.output())
