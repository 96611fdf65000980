"""The sections of an announcement's detail. Source parsers and the PDF extractor produce them."""

import datetime

from pydantic import RootModel

from app.announcements.enums import ScheduleStepKind
from app.schemas import ApiModel


class UnitPrice(ApiModel):
    """The amounts of one supply row. An unknown amount is null, never 0."""

    region_code: str | None = None
    deposit_krw: int | None = None
    monthly_rent_krw: int | None = None
    sale_price_krw: int | None = None


UnitPriceList = RootModel[list[UnitPrice]]


class SupplyUnit(UnitPrice):
    complex_name: str | None = None
    district_code: str | None = None
    unit_type: str | None = None
    category: str | None = None
    exclusive_area_m2: float | None = None
    units: int | None = None
    is_minimum_amount: bool = False
    """The amounts are the lowest of the complex, not those of one unit type."""
    pdf_page_number: int | None = None


class EligibilityItem(ApiModel):
    category: str
    text: str
    order: int
    pdf_page_number: int | None = None


class ScheduleStep(ApiModel):
    """Dates and times are in Korean time."""

    kind: ScheduleStepKind
    label: str
    date: datetime.date | None = None
    time: datetime.time | None = None
    end_date: datetime.date | None = None
    end_time: datetime.time | None = None
    note: str | None = None
    """The published text of a step that has no exact date."""
    pdf_page_number: int | None = None


class RequiredDocument(ApiModel):
    name: str
    note: str | None = None
    is_conditional: bool = False
    """Only some applicants have to submit the document."""
    pdf_page_number: int | None = None


class AnnouncementContent(ApiModel):
    supply_units: list[SupplyUnit] = []
    eligibility_items: list[EligibilityItem] = []
    schedule_steps: list[ScheduleStep] = []
    required_documents: list[RequiredDocument] = []
