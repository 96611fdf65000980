"""The format of the guide file, from which the limits and the response are computed."""

from collections import Counter
from collections.abc import Iterable
from typing import Annotated, Self

from pydantic import Field, NonNegativeInt, PositiveInt, model_validator

from app.guide.schemas import (
    FaqDefinition,
    FaqTopic,
    GuideContent,
    GuideModel,
    LimitSource,
    ProgramDescription,
)

MAX_HOUSEHOLD_SIZE = 8

# Announcements print assets in 만원. The minimum rejects a value that was copied unconverted.
AmountKrw = Annotated[int, Field(ge=1_000_000)]
AmountsByChildCount = tuple[AmountKrw, AmountKrw, AmountKrw]
HouseholdSize = Annotated[int, Field(ge=1, le=MAX_HOUSEHOLD_SIZE)]


class IncomeTable(LimitSource):
    monthly_krw: list[AmountKrw] = Field(min_length=1)
    """The 100% income before any uplift, by household size from 1."""
    additional_person_krw: PositiveInt
    pooled_monthly_krw: AmountKrw | None = None
    """The single value that presale programs use for 1 to 3 persons."""


class AssetTable(LimitSource):
    classes_krw: dict[str, AmountsByChildCount]
    car_krw: AmountsByChildCount


class ProgramRule(ProgramDescription):
    income_table: str
    income_percent: PositiveInt
    dual_income_percent: PositiveInt | None = None
    asset_class: str
    min_household_size: HouseholdSize = 1
    max_household_size: HouseholdSize = MAX_HOUSEHOLD_SIZE
    has_child_income_uplift: bool = True
    has_pooled_income: bool = False
    """Uses the table's `pooled_monthly_krw`, without the household size uplift."""
    is_applicant_only: bool = False
    """The 1-person income limit applies, whatever the household's size."""

    @property
    def household_sizes(self) -> range:
        return range(self.min_household_size, self.max_household_size + 1)


class LimitRules(GuideModel):
    size_uplift_points: dict[HouseholdSize, PositiveInt]
    child_uplift_points: tuple[NonNegativeInt, NonNegativeInt, NonNegativeInt]
    income_tables: dict[str, IncomeTable]
    asset_table: AssetTable
    programs: list[ProgramRule] = Field(min_length=1)

    @model_validator(mode="after")
    def check_programs(self) -> Self:
        check_unique("program id", (program.id for program in self.programs))
        for program in self.programs:
            income_table = self.income_tables.get(program.income_table)
            if income_table is None:
                raise ValueError(f"{program.id}: unknown incomeTable {program.income_table}")
            if program.has_pooled_income and income_table.pooled_monthly_krw is None:
                raise ValueError(f"{program.id}: hasPooledIncome requires pooledMonthlyKrw")
            if program.asset_class not in self.asset_table.classes_krw:
                raise ValueError(f"{program.id}: unknown assetClass {program.asset_class}")
            if not program.household_sizes:
                raise ValueError(f"{program.id}: minHouseholdSize exceeds maxHouseholdSize")
        return self


class GuideDefinition(GuideContent):
    limit_rules: LimitRules
    faq_entries: list[FaqDefinition]

    @model_validator(mode="after")
    def check_entries(self) -> Self:
        check_unique("FAQ id", (entry.id for entry in self.faq_entries))
        check_unique("glossary term", (entry.term.ko for entry in self.glossary))
        check_unique("supplyType", (entry.supply_type for entry in self.supply_type_guidance))
        if empty_topics := set(FaqTopic) - {entry.topic for entry in self.faq_entries}:
            raise ValueError(f"no FAQ entry has topic {', '.join(sorted(empty_topics))}")
        return self


def check_unique(field_name: str, values: Iterable[str]) -> None:
    if duplicates := [value for value, count in Counter(values).items() if count > 1]:
        raise ValueError(f"duplicate {field_name}: {', '.join(duplicates)}")
