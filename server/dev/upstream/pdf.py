"""Renders an announcement as a 공고문 PDF, in the table layouts that GH and LH use."""

from collections.abc import Sequence
from datetime import date, datetime, time
from itertools import groupby
from pathlib import Path
from typing import cast

from fpdf import FPDF, FontFace
from fpdf.enums import TableSpan, XPos, YPos

from app.announcements.content import (
    AnnouncementContent,
    EligibilityItem,
    RequiredDocument,
    ScheduleStep,
    SupplyUnit,
)
from app.clock import KST

FONT_FILE = Path(__file__).parents[3] / "src/assets/fonts/Pretendard-Regular.otf"
BODY_FONT_SIZE = 10
TABLE_FONT_SIZE = 8
HEADER_FILL_COLOR = (226, 234, 246)
WEEKDAY_NAMES = "월화수목금토일"
CIRCLED_NUMBERS = "①②③④⑤⑥⑦⑧⑨⑩⑪⑫⑬⑭⑮⑯⑰⑱⑲⑳"
DOWN_PAYMENT_PERCENT = 10
CONVERSION_INTEREST_RATE = 0.06
CAUTIONS = (
    "1세대 1주택만 신청할 수 있으며, 중복 신청하면 모두 무효로 처리합니다.",
    "신청 내용이 제출한 서류와 다르면 당첨이 취소될 수 있습니다.",
    "이 공고문은 개발용으로 만든 예시이며, 실제 모집 공고가 아닙니다.",
)

ABOVE = TableSpan.ROW
LEFT = TableSpan.COL
TableRow = list[str | TableSpan]


class AnnouncementPdf(FPDF):
    def __init__(self) -> None:
        super().__init__()
        self._section_count = 0
        self.add_font("Pretendard", fname=FONT_FILE)
        self.set_font("Pretendard", size=BODY_FONT_SIZE)
        self.set_margins(15, 18)

    def footer(self) -> None:
        self.set_y(-14)
        self.set_font_size(TABLE_FONT_SIZE)
        self.cell(0, 6, f"- {self.page_no()} -", align="C")

    def write_paragraph(self, text: str, font_size: int = BODY_FONT_SIZE, align: str = "L") -> None:
        self.set_font_size(font_size)
        self.multi_cell(0, font_size * 0.62, text, align=align, new_x=XPos.LMARGIN, new_y=YPos.NEXT)

    def write_section_heading(self, title: str) -> None:
        self._section_count += 1
        self.ln(6)
        self.set_font_size(14)
        with self.local_context(fill_color=HEADER_FILL_COLOR):
            self.cell(0, 10, f"{self._section_count}. {title}", fill=True)
        self.ln(13)

    def write_table(
        self,
        header_rows: Sequence[TableRow],
        body_rows: Sequence[TableRow],
        column_widths: Sequence[int],
    ) -> None:
        self.set_font_size(TABLE_FONT_SIZE)
        with self.table(
            col_widths=column_widths,
            first_row_as_headings=bool(header_rows),
            num_heading_rows=len(header_rows),
            headings_style=FontFace(fill_color=HEADER_FILL_COLOR),
            line_height=4.5,
            padding=1.2,
            text_align="CENTER",
        ) as table:
            for row in [*header_rows, *body_rows]:
                # fpdf2 documents TableSpan as a cell value, but annotates cells as str.
                table.row(cast(list[str], row))
        self.ln(4)


def render_announcement_pdf(title: str, posted_date: date, content: AnnouncementContent) -> bytes:
    """The same arguments give the same bytes, so a restart does not change the file's version."""
    pdf = AnnouncementPdf()
    pdf.set_title(title)
    pdf.set_creation_date(datetime.combine(posted_date, time.min, KST))
    pdf.add_page()
    pdf.write_paragraph(title, font_size=18, align="C")
    pdf.write_paragraph(f"입주자 모집공고일 : {format_date_time(posted_date)}", align="C")
    write_supply_section(pdf, content.supply_units)
    write_eligibility_section(pdf, content.eligibility_items)
    pdf.add_page()
    write_schedule_section(pdf, content.schedule_steps)
    write_documents_section(pdf, content.required_documents)
    pdf.write_section_heading("유의사항")
    for caution in CAUTIONS:
        pdf.write_paragraph(f"• {caution}")
    return bytes(pdf.output())


def write_supply_section(pdf: AnnouncementPdf, units: list[SupplyUnit]) -> None:
    if not units:
        return
    is_sale = any(unit.sale_price_krw for unit in units)
    has_rent = any(unit.monthly_rent_krw for unit in units)
    amount_label = "분양가격(천원)" if is_sale else "임대보증금(천원)"
    top_header: TableRow = ["단지명", "공급형", "공급대상", "전용\n면적\n(㎡)", "모집\n호수"]
    top_header += [amount_label, LEFT, LEFT]
    bottom_header: TableRow = [*[ABOVE] * 5, "계", "계약금", "잔금"]
    column_widths = [26, 14, 30, 12, 10, 16, 15, 16]
    if has_rent:
        top_header += ["월임대료\n(원)", "최대전환시 임대조건", LEFT]
        bottom_header += [ABOVE, "보증금\n(천원)", "월임대료\n(원)"]
        column_widths += [18, 17, 18]
    body_rows = [
        format_unit_cells(unit) + (format_rent_cells(unit) if has_rent else []) for unit in units
    ]
    pdf.write_section_heading("공급대상 및 분양가격" if is_sale else "임대대상 및 임대조건")
    pdf.write_table([top_header, bottom_header], body_rows, column_widths)
    pdf.write_paragraph("※ 계약금은 계약할 때, 잔금은 입주하기 전에 납부합니다.")


def format_unit_cells(unit: SupplyUnit) -> TableRow:
    total_thousands = (unit.sale_price_krw or unit.deposit_krw or 0) // 1000
    down_payment_thousands = total_thousands * DOWN_PAYMENT_PERCENT // 100
    return [
        unit.complex_name or "-",
        unit.unit_type or "-",
        unit.category or "-",
        format_number(unit.exclusive_area_m2),
        format_number(unit.units),
        format_number(total_thousands),
        format_number(down_payment_thousands),
        format_number(total_thousands - down_payment_thousands),
    ]


def format_rent_cells(unit: SupplyUnit) -> TableRow:
    """The rent, then the deposit and rent after half of the rent is converted to deposit."""
    rent_krw = unit.monthly_rent_krw or 0
    added_deposit_krw = int(round(rent_krw / 2 * 12 / CONVERSION_INTEREST_RATE, -6))
    return [
        format_number(rent_krw),
        format_number(((unit.deposit_krw or 0) + added_deposit_krw) // 1000),
        format_number(rent_krw - round(added_deposit_krw * CONVERSION_INTEREST_RATE / 12)),
    ]


def write_eligibility_section(pdf: AnnouncementPdf, items: list[EligibilityItem]) -> None:
    if not items:
        return
    pdf.write_section_heading("신청자격")
    for category, category_items in groupby(items, key=lambda item: item.category):
        pdf.write_paragraph(f"■ {category}", font_size=12)
        for number, item in zip(CIRCLED_NUMBERS, category_items, strict=False):
            pdf.write_paragraph(f"{number} {item.text}")
        pdf.ln(3)


def write_schedule_section(pdf: AnnouncementPdf, steps: list[ScheduleStep]) -> None:
    if not steps:
        return
    pdf.write_section_heading("공급일정")
    pdf.write_table(
        [["구분", "일정"]], [[step.label, format_period(step)] for step in steps], [1, 2]
    )


def write_documents_section(pdf: AnnouncementPdf, documents: list[RequiredDocument]) -> None:
    if not documents:
        return
    body_rows: list[TableRow] = [
        [document.name, "해당자" if document.is_conditional else "공통", document.note or "", "1통"]
        for document in documents
    ]
    pdf.write_section_heading("제출서류")
    pdf.write_table([["제출서류", "구분", "비고", "부수"]], body_rows, [5, 2, 8, 1])


def format_number(number: float | None) -> str:
    return f"{number:,}" if number else "-"


def format_period(step: ScheduleStep) -> str:
    boundaries = [(step.date, step.time), (step.end_date, step.end_time)]
    texts = [format_date_time(day, time_of_day) for day, time_of_day in boundaries if day]
    return " ~ ".join(texts) or step.note or "개별 안내"


def format_date_time(day: date, time_of_day: time | None = None) -> str:
    date_text = f"{day:%Y.%m.%d}.({WEEKDAY_NAMES[day.weekday()]})"
    return f"{date_text} {time_of_day:%H:%M}" if time_of_day else date_text
