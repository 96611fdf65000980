"""The response body of `GET /guide`, which the app also bundles."""

from datetime import date
from enum import StrEnum

from pydantic import ConfigDict, Field, PositiveInt

from app.announcements.enums import SupplyType
from app.schemas import ApiModel


class GuideModel(ApiModel):
    """Rejects unknown keys and blank text, which are typing errors in the guide file."""

    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True, str_min_length=1)


class LocalizedText(GuideModel):
    ko: str
    en: str


class FaqTopic(StrEnum):
    INCOME = "income"
    ASSETS = "assets"
    HOMEOWNERSHIP = "homeownership"
    PROCESS = "process"


class FaqDefinition(GuideModel):
    id: str
    topic: FaqTopic
    question: LocalizedText
    answer_markdown: LocalizedText


class FaqEntry(FaqDefinition):
    order: int


class GlossaryEntry(GuideModel):
    term: LocalizedText
    definition: LocalizedText


class ProcessStep(GuideModel):
    title: LocalizedText
    description: LocalizedText
    warning: LocalizedText | None = None


class HelpLine(GuideModel):
    name: LocalizedText
    phone_number: str = Field(pattern=r"^[0-9]+(-[0-9]+)*$")


class UsualEligibility(GuideModel):
    category: LocalizedText
    requirements: list[LocalizedText] = Field(min_length=1)


class UsualDocument(GuideModel):
    name: LocalizedText
    note: LocalizedText
    is_conditional: bool = False


class SupplyTypeGuidance(GuideModel):
    supply_type: SupplyType
    eligibility: list[UsualEligibility]
    documents: list[UsualDocument]


class LimitSource(GuideModel):
    name: LocalizedText
    effective_from: date
    """The table applies to announcements that are posted on or after this date."""
    source: LocalizedText


class CarRule(StrEnum):
    LIMITED = "limited"
    PROHIBITED = "prohibited"
    ASSETS_ONLY = "assets_only"


class ProgramDescription(GuideModel):
    """One category of applicants, with its own limits, in one or more supply types."""

    id: str
    supply_types: list[SupplyType] = Field(min_length=1)
    name: LocalizedText
    note: LocalizedText | None = None
    car_rule: CarRule = CarRule.LIMITED
    is_real_estate_only: bool = False
    """The asset limit applies to real estate instead of total assets."""


class IncomeLimit(GuideModel):
    percent: int
    monthly_krw: int


class HouseholdLimits(GuideModel):
    household_size: int
    child_count: int
    """The children that qualify for the birth uplift. 2 means two or more."""
    income: IncomeLimit
    dual_income: IncomeLimit | None
    assets_krw: int
    car_krw: int | None


class Program(ProgramDescription):
    income_table_name: LocalizedText
    limits: list[HouseholdLimits]


class GuideContent(GuideModel):
    """The parts that the guide file and the response have in common."""

    version: PositiveInt
    reviewed_on: date
    child_count_hint: LocalizedText
    """Explains which children `HouseholdLimits.childCount` includes."""
    glossary: list[GlossaryEntry] = Field(min_length=1)
    process_steps: list[ProcessStep] = Field(min_length=1)
    help_lines: list[HelpLine] = Field(min_length=1)
    supply_type_guidance: list[SupplyTypeGuidance]


class Guide(GuideContent):
    faq_entries: list[FaqEntry]
    programs: list[Program]
    limit_sources: list[LimitSource]
