import re

import pdfplumber
import pytest

from app.guide.limits import apply_percent
from app.guide.service import load_guide
from tests.guide.lookup import list_limits

PRINTED_PERCENTS = range(50, 121, 10)


@pytest.fixture(scope="module")
def printed_incomes(samples_directory):
    """A permanent rental announcement's income table, by household size and percent."""
    with pdfplumber.open(samples_directory / "pdf/lh_permanent_yangju_2026.pdf") as document:
        text = document.pages[6].extract_text()
    return {
        (int(household_size), percent): int(amount.replace(",", ""))
        for household_size, amounts in re.findall(r"^(\d)인((?: [\d,]+){8})$", text, re.MULTILINE)
        for percent, amount in zip(PRINTED_PERCENTS, amounts.split(), strict=True)
    }


def test_rounding_reproduces_all_56_printed_cells(printed_incomes):
    computed_incomes = {
        (size, percent): apply_percent(printed_incomes[size, 100], percent).monthly_krw
        for size in range(1, 8)
        for percent in PRINTED_PERCENTS
    }

    assert computed_incomes == printed_incomes


@pytest.mark.parametrize(
    "program_id", ["permanent_rank1", "permanent_general", "permanent_disabled"]
)
def test_permanent_rental_limits_are_printed_cells(printed_incomes, program_id):
    served_incomes = {
        (limits.household_size, limits.income.percent): limits.income.monthly_krw
        for limits in list_limits(load_guide(), program_id)
        if limits.household_size <= 7
    }

    assert served_incomes.items() <= printed_incomes.items()
