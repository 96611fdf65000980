from datetime import date, time

import pytest

from app.announcements.content import (
    AnnouncementContent,
    EligibilityItem,
    RequiredDocument,
    ScheduleStep,
    SupplyUnit,
)
from app.collector.pdf.extraction import extract_pdf_content
from dev.upstream.pdf import render_announcement_pdf

TITLE = "수원 까치마을 입주자 모집공고"
POSTED_DATE = date(2027, 1, 13)


def build_content(amounts):
    labels = {"complex_name": "까치마을", "unit_type": "26A", "category": "청년"}
    period = {"date": date(2027, 1, 25), "time": time(10), "end_date": date(2027, 1, 27)}
    return AnnouncementContent(
        supply_units=[
            SupplyUnit(**labels, **amounts, exclusive_area_m2=26.95, units=12, pdf_page_number=1)
        ],
        eligibility_items=[
            EligibilityItem(category="청년", text="혼인 중이 아닐 것", order=0, pdf_page_number=1)
        ],
        schedule_steps=[
            ScheduleStep(kind="application", label="신청 접수", **period, pdf_page_number=2)
        ],
        required_documents=[
            RequiredDocument(name="주민등록표등본", note="세대원 전원 포함", pdf_page_number=2),
            RequiredDocument(name="재학증명서", is_conditional=True, pdf_page_number=2),
        ],
    )


@pytest.mark.parametrize(
    "amounts",
    [
        {"deposit_krw": 45_220_000, "monthly_rent_krw": 170_170},
        {"deposit_krw": 269_680_000},
        {"sale_price_krw": 429_620_000},
    ],
    ids=["rental", "deposit only", "sale"],
)
def test_extractor_reads_back_the_rendered_content(amounts):
    content = build_content(amounts)

    pdf_bytes = render_announcement_pdf(TITLE, POSTED_DATE, content)

    assert extract_pdf_content(pdf_bytes) == content


def test_renders_the_same_bytes_for_the_same_announcement():
    arguments = (TITLE, POSTED_DATE, AnnouncementContent())

    assert render_announcement_pdf(*arguments) == render_announcement_pdf(*arguments)
