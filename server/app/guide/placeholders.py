"""Fills `${name}` placeholders with the computed limits, so that no text repeats a figure."""

from string import Template

from app.guide.definition import LimitRules, ProgramRule
from app.guide.limits import compute_limits
from app.guide.schemas import LocalizedText

KRW_PER_MANWON = 10_000

Figures = dict[str, LocalizedText]


def collect_figures(rules: LimitRules) -> Figures:
    figures = {"car": format_amount(rules.asset_table.car_krw[0])}
    for household_size, points in rules.size_uplift_points.items():
        figures[f"size_uplift_{household_size}"] = format_points(points)
    for child_count, points in enumerate(rules.child_uplift_points):
        figures[f"child_uplift_{child_count}"] = format_points(points)
    for program in rules.programs:
        for name, figure in collect_program_figures(rules, program).items():
            figures[f"{program.id}_{name}"] = figure
    return figures


def collect_program_figures(rules: LimitRules, program: ProgramRule) -> Figures:
    figures = {
        "percent": format_percent(program.income_percent),
        "assets": format_amount(rules.asset_table.classes_krw[program.asset_class][0]),
    }
    if program.dual_income_percent:
        figures["dual_percent"] = format_percent(program.dual_income_percent)
    for household_size in program.household_sizes:
        limits = compute_limits(rules, program, household_size, child_count=0)
        figures[f"income_{household_size}"] = format_amount(limits.income.monthly_krw)
        if limits.dual_income:
            figures[f"dual_income_{household_size}"] = format_amount(limits.dual_income.monthly_krw)
    return figures


def fill_placeholders(value: object, figures: Figures) -> object:
    """Return a copy of the dumped model `value` with the placeholders of each text filled."""
    if isinstance(value, list):
        return [fill_placeholders(item, figures) for item in value]
    if not isinstance(value, dict):
        return value
    if value.keys() == LocalizedText.model_fields.keys():
        return {language: fill_text(text, language, figures) for language, text in value.items()}
    return {key: fill_placeholders(item, figures) for key, item in value.items()}


def fill_text(text: str, language: str, figures: Figures) -> str:
    template = Template(text)
    names = template.get_identifiers()
    if not template.is_valid():
        raise ValueError(f"malformed placeholder in {text!r}")
    if unknown_names := [name for name in names if name not in figures]:
        raise ValueError(f"unknown placeholder {', '.join(unknown_names)}")
    return template.substitute({name: getattr(figures[name], language) for name in names})


def format_amount(amount_krw: int) -> LocalizedText:
    """The app's exact format, which is in 만원 units in both languages."""
    manwon, remainder = divmod(amount_krw, KRW_PER_MANWON)
    text = f"{manwon:,}만\N{NO-BREAK SPACE}{remainder:,}원" if remainder else f"{manwon:,}만원"
    return LocalizedText(ko=text, en=text)


def format_percent(percent: int) -> LocalizedText:
    return LocalizedText(ko=f"{percent}%", en=f"{percent}%")


def format_points(points: int) -> LocalizedText:
    return LocalizedText(ko=f"{points}%p", en=f"{points} percentage points")
