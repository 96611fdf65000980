"""The expected amounts are those printed in announcements of 2026, unless a test says otherwise."""

import pytest

from app.guide.limits import apply_percent
from app.guide.service import load_guide
from tests.guide.lookup import find_limits


def list_incomes(guide, program_id, household_sizes):
    return [find_limits(guide, program_id, size).income.monthly_krw for size in household_sizes]


@pytest.mark.parametrize(
    ("base_krw", "percent", "expected_krw"),
    [
        (9_326_985, 50, 4_663_493),
        (9_326_985, 90, 8_394_287),
        (10_485_541, 50, 5_242_771),
        (3_813_363, 70, 2_669_354),
    ],
)
def test_rounds_half_up(base_krw, percent, expected_krw):
    assert apply_percent(base_krw, percent).monthly_krw == expected_krw


@pytest.mark.parametrize(
    ("program_id", "expected_krw"),
    [
        ("happy_youth", [4576036, 6452897, 8168429, 8802202, 9326985, 9906263, 10485541]),
        ("happy_student", [4576036, 6452897, 8168429, 8802202, 9326985, 9906263, 10485541]),
        ("national", [3432027, 4693016, 5717900, 6161541, 6528890, 6934384, 7339879]),
        ("permanent_rank1", [3432027, 4693016, 5717900, 6161541, 6528890, 6934384, 7339879]),
        ("permanent_general", [2669354, 3519762, 4084215, 4401101, 4663493, 4953132, 5242771]),
        ("presale_general", [7533763, 7533763, 7533763, 8802202, 9326985, 9906263, 10485541]),
    ],
)
def test_matches_published_income_limits_for_one_to_seven_persons(guide, program_id, expected_krw):
    assert list_incomes(guide, program_id, range(1, 8)) == expected_krw


@pytest.mark.parametrize(
    ("program_id", "expected_krw"),
    [
        ("purchased_multichild", [5717900, 6161541, 6528890, 6934384, 7339879, 7745373]),
        ("presale_multichild", [9040516, 10562642, 11192382, 11887516, 12582649, 13277783]),
        ("presale_hope_town", [9793892, 11442863, 12125081, 12878142, 13631203, 14384265]),
    ],
)
def test_matches_published_income_limits_for_three_to_eight_persons(
    guide, program_id, expected_krw
):
    assert list_incomes(guide, program_id, range(3, 9)) == expected_krw


def test_uses_the_2027_median_income_for_integrated_rentals(guide):
    incomes = list_incomes(guide, "integrated_priority", range(3, 8))

    assert incomes == [5_718_091, 6_929_885, 8_063_019, 9_129_201, 10_152_665]


def test_reproduces_published_integrated_limits_from_the_2026_median(
    guide_document, write_guide_file
):
    guide_document["limitRules"]["incomeTables"]["median"] |= {
        "monthlyKrw": [2564238, 4199292, 5359036, 6494738, 7556719, 8555952],
        "additionalPersonKrw": 959198,
    }

    guide = load_guide(write_guide_file(guide_document))

    incomes = list_incomes(guide, "integrated_general", range(1, 9))
    assert incomes == [4359205, 6718867, 8038554, 9742107, 11335079, 12833928, 14272725, 15711522]


@pytest.mark.parametrize(
    ("program_id", "household_size", "child_count", "expected_percents"),
    [
        ("happy_newlywed", 2, 0, (110, 130)),
        ("happy_newlywed", 2, 1, (120, None)),
        ("happy_newlywed", 3, 1, (110, 130)),
        ("happy_newlywed", 4, 2, (120, 140)),
        ("happy_elderly", 1, 0, (120, None)),
        ("happy_worker", 1, 0, (120, None)),
        ("happy_worker", 3, 0, (100, 120)),
        ("national", 3, 2, (90, None)),
        ("permanent_disabled", 2, 0, (110, None)),
        ("integrated_priority", 1, 0, (120, None)),
        ("integrated_general", 2, 0, (160, 190)),
        ("integrated_general", 4, 2, (170, 200)),
        ("purchased_general", 1, 0, (70, None)),
        ("purchased_disabled", 3, 0, (100, None)),
        ("purchased_youth_rank2", 2, 0, (110, None)),
        ("purchased_newlywed_i", 2, 0, (80, 100)),
        ("purchased_newlywed_ii", 2, 0, (140, 210)),
        ("purchased_multichild", 4, 2, (70, None)),
        ("presale_general", 2, 0, (100, 140)),
        ("presale_newlywed", 2, 0, (130, 140)),
        ("presale_newborn", 3, 1, (150, 160)),
    ],
)
def test_adds_the_uplifts_that_the_program_allows(
    guide, program_id, household_size, child_count, expected_percents
):
    limits = find_limits(guide, program_id, household_size, child_count)

    dual_percent = limits.dual_income and limits.dual_income.percent
    assert (limits.income.percent, dual_percent) == expected_percents


def test_uses_the_one_person_limit_when_only_the_applicant_is_tested(guide):
    assert list_incomes(guide, "purchased_youth_rank3", [1, 4]) == [4_576_036, 4_576_036]


@pytest.mark.parametrize(
    ("program_id", "expected_manwon"),
    [
        ("happy_student", [10_800, 11_900, 13_000]),
        ("happy_youth", [25_100, 27_600, 30_100]),
        ("happy_newlywed", [34_500, 37_900, 41_300]),
        ("national", [34_500, 37_900, 41_300]),
        ("permanent_general", [24_500, 27_000, 29_400]),
        ("purchased_general", [24_500, 27_000, 29_400]),
        ("purchased_youth_rank3", [25_100, 27_600, 30_100]),
        ("purchased_newlywed_ii", [36_200, 39_600, 43_100]),
        ("presale_hope_town", [36_200, 39_700, 43_100]),
        ("presale_general", [21_550, 23_705, 25_860]),
    ],
)
def test_matches_published_asset_limits_by_child_count(guide, program_id, expected_manwon):
    limits = [find_limits(guide, program_id, 4, child_count) for child_count in range(3)]

    assert [row.assets_krw / 10_000 for row in limits] == expected_manwon


@pytest.mark.parametrize(
    ("program_id", "expected_krw"),
    [
        ("national", [45_420_000, 49_960_000, 54_510_000]),
        ("happy_student", [None, None, None]),
        ("purchased_newlywed_ii", [None, None, None]),
    ],
)
def test_matches_published_car_limits_by_child_count(guide, program_id, expected_krw):
    limits = [find_limits(guide, program_id, 4, child_count) for child_count in range(3)]

    assert [row.car_krw for row in limits] == expected_krw


@pytest.mark.parametrize(
    ("program_id", "household_size", "child_count"),
    [("happy_newlywed", 1, 0), ("purchased_youth_rank2", 4, 0), ("national", 2, 2)],
)
def test_has_no_limits_for_an_impossible_household(guide, program_id, household_size, child_count):
    assert find_limits(guide, program_id, household_size, child_count) is None
