"""Computes each program's income and asset limits for each household."""

from app.guide.definition import IncomeTable, LimitRules, ProgramRule
from app.guide.schemas import CarRule, HouseholdLimits, IncomeLimit, Program, ProgramDescription

MAX_POOLED_HOUSEHOLD_SIZE = 3


def build_program(rules: LimitRules, program: ProgramRule) -> Program:
    return Program(
        **program.model_dump(include=set(ProgramDescription.model_fields)),
        income_table_name=rules.income_tables[program.income_table].name,
        limits=[
            compute_limits(rules, program, household_size, child_count)
            for household_size in program.household_sizes
            for child_count in range(len(rules.child_uplift_points))
            if child_count < household_size
        ],
    )


def compute_limits(
    rules: LimitRules, program: ProgramRule, household_size: int, child_count: int
) -> HouseholdLimits:
    person_count = 1 if program.is_applicant_only else household_size
    table = rules.income_tables[program.income_table]
    base_krw = get_base_income(table, person_count, program.has_pooled_income)
    uplift_points = get_uplift_points(rules, program, person_count, child_count)

    dual_income = None
    if program.dual_income_percent and household_size - child_count >= 2:
        dual_income = apply_percent(base_krw, program.dual_income_percent + uplift_points)
    has_car_limit = program.car_rule is CarRule.LIMITED
    return HouseholdLimits(
        household_size=household_size,
        child_count=child_count,
        income=apply_percent(base_krw, program.income_percent + uplift_points),
        dual_income=dual_income,
        assets_krw=rules.asset_table.classes_krw[program.asset_class][child_count],
        car_krw=rules.asset_table.car_krw[child_count] if has_car_limit else None,
    )


def get_base_income(table: IncomeTable, person_count: int, is_pooled: bool) -> int:
    if is_pooled and table.pooled_monthly_krw and person_count <= MAX_POOLED_HOUSEHOLD_SIZE:
        return table.pooled_monthly_krw
    listed_count = min(person_count, len(table.monthly_krw))
    additional_krw = (person_count - listed_count) * table.additional_person_krw
    return table.monthly_krw[listed_count - 1] + additional_krw


def get_uplift_points(
    rules: LimitRules, program: ProgramRule, person_count: int, child_count: int
) -> int:
    size_points = 0 if program.has_pooled_income else rules.size_uplift_points.get(person_count, 0)
    child_points = rules.child_uplift_points[child_count] if program.has_child_income_uplift else 0
    return size_points + child_points


def apply_percent(base_krw: int, percent: int) -> IncomeLimit:
    # Announcements round half up, whereas round() rounds half to even.
    return IncomeLimit(percent=percent, monthly_krw=(base_krw * percent + 50) // 100)
