"""Extraction from real announcements. The expected rows are model-labelled from rendered pages."""

import pytest

from app.announcements.combined_supply import combine_supply_units
from app.announcements.unit_matching import has_amounts
from app.collector.pdf.extraction import extract_pdf_content
from app.collector.sources.gh.detail_page import parse_detail_page

# Complex, type, category, area, count, deposit, rent and page.
EXPECTED_ROWS = [
    ("gh_happy_2025h1_multi", ("다산역A2", "24A", "대학생", 24.97, 25, 45_220_000, 170_170, 6)),
    (
        "gh_happy_2025h1_multi",
        ("다산역A2", "24ABC", "청년(소득 있음)", 24.97, 21, 47_880_000, 180_860, 6),
    ),
    ("gh_happy_2025h1_multi", ("양평공흥", "34B", "고령자", 34.16, 2, 29_640_000, 153_150, 8)),
    ("gh_longterm_jeonse_808", ("다산진건데시앙", "72A", None, 72.98, 13, 269_680_000, None, 5)),
    ("gh_national_dasan_a1_2020", (None, "33A", None, 33.71, 522, 18_058_000, 174_040, 3)),
    (
        "gh_purchase_carehub_812",
        (None, "1호라인(201~1001)", None, 84.59, 9, 57_044_000, 914_500, 2),
    ),
    ("gh_purchase_general_2025", ("수원시", None, None, None, 268, None, None, 1)),
    (
        "lh_happy_hanam_2026",
        ("하남감일A7", "46A", "신혼부부, 한부모", 46.92, 8, 116_720_000, 486_330, 2),
    ),
    (
        "lh_happy_gwacheon_s12_2026",
        (None, "16A", "대학생, 청년(소득 없음)", 16.98, None, 58_480_000, 233_920, 4),
    ),
    ("lh_national_bucheon_2026", ("부천여월2", "36", None, 36.98, 30, 18_962_000, 191_010, 3)),
    (
        "lh_permanent_bucheon_2026",
        ("중동한라1", "26", "가군(생계·의료급여수급자 등)", 26.37, 150, 2_801_000, 55_750, 2),
    ),
    (
        "lh_integrated_seoul_correction_2026",
        (None, "59A", "1구간", 59.95, 14, 90_663_000, 659_460, 6),
    ),
]
# Every file that has a rent or sale price table.
PRICED_ROW_COUNTS = {
    "gh_happy_2025h1_multi": 95,
    "gh_longterm_jeonse_808": 6,
    "gh_national_dasan_a1_2020": 3,
    "gh_purchase_carehub_812": 9,
    "gh_sale_dasan_a3_correction_2019": 4,
    "lh_happy_bucheon_industry_2026": 10,
    "lh_happy_gwacheon_s12_2026": 16,
    "lh_happy_hanam_2026": 6,
    "lh_happy_suwon_first_come_2026": 10,
    "lh_integrated_seoul_correction_2026": 6,
    "lh_national_bucheon_2026": 4,
    "lh_national_gimpo_correction_2026": 5,
    "lh_permanent_bucheon_2026": 4,
    "lh_permanent_yangju_2026": 2,
    "lh_public10_guri_2026": 2,
    "lh_public6_gunpo_2026": 8,
    "lh_purchase_reits_gyeonggi_south_2025": 5,
    "lh_sale_ansan_newlywed_2026": 2,
    "lh_sale_suwon_remaining_2026": 1,
    "lh_sale_yangju_correction_2026": 5,
    "lh_shop_sale_incheon_correction": 3,
}
MIN_SECTION_COVERAGE = 0.85
MAX_CATEGORY_LENGTH = 20


@pytest.fixture(scope="session")
def contents(samples_directory):
    pdf_files = (samples_directory / "pdf").glob("*.pdf")
    return {pdf_file.stem: extract_pdf_content(pdf_file.read_bytes()) for pdf_file in pdf_files}


def get_row(unit):
    labels = (unit.complex_name, unit.unit_type, unit.category)
    figures = (unit.exclusive_area_m2, unit.units, unit.deposit_krw, unit.monthly_rent_krw)
    return (*labels, *figures, unit.pdf_page_number)


@pytest.mark.parametrize(("name", "expected_row"), EXPECTED_ROWS)
def test_extracts_the_expected_row(contents, name, expected_row):
    assert expected_row in [get_row(unit) for unit in contents[name].supply_units]


@pytest.mark.parametrize(("name", "expected_count"), PRICED_ROW_COUNTS.items())
def test_extracts_amounts_from_every_price_table(contents, name, expected_count):
    assert sum(map(has_amounts, contents[name].supply_units)) == expected_count


@pytest.mark.parametrize(
    "name",
    [
        "gh_purchase_general_2025",
        "gh_purchase_youth_2025",
        "lh_jeonse_multichild_two_up_2026",
        "lh_jeonse_youth_2025",
        "lh_purchase_deundeun_gyeonggi_north_2026",
        "lh_purchase_youth_gyeonggi_north_2025",
        "lh_purchase_youth_gyeonggi_south_correction_2025",
    ],
)
def test_extracts_no_amount_without_a_price_table(contents, name):
    assert not any(map(has_amounts, contents[name].supply_units))


@pytest.mark.parametrize("section", ["eligibility_items", "required_documents", "schedule_steps"])
def test_reaches_the_coverage_target_for_rentals(contents, section):
    rentals = [content for name, content in contents.items() if "_sale_" not in name]

    covered_count = sum(bool(getattr(content, section)) for content in rentals)

    assert covered_count / len(rentals) >= MIN_SECTION_COVERAGE


@pytest.mark.parametrize(
    ("name", "page_name", "expected_row_count", "expected_unit_count"),
    [
        ("gh_longterm_jeonse_808", "apply_sr7150_detail_808.html", 6, 97),
        ("gh_purchase_carehub_812", "apply_sr7155_detail_812.html", 9, 71),
    ],
)
def test_prices_every_row_of_the_matching_page(
    contents, samples_directory, name, page_name, expected_row_count, expected_unit_count
):
    detail = parse_detail_page((samples_directory / "gh" / page_name).read_bytes())

    units = combine_supply_units(detail.content.supply_units, contents[name].supply_units, [])

    assert [has_amounts(unit) for unit in units] == [True] * expected_row_count
    assert sum(unit.units for unit in units) == expected_unit_count


def test_groups_happy_housing_conditions_by_applicant_category(contents):
    items = contents["lh_happy_gwacheon_s12_2026"].eligibility_items

    categories = list(dict.fromkeys(item.category for item in items))

    assert categories == ["대학생", "청년", "신혼부부·한부모가족", "고령자", "주거급여수급자"]


def test_keeps_category_names_short(contents):
    categories = {
        item.category for content in contents.values() for item in content.eligibility_items
    }

    assert [name for name in categories if len(name) > MAX_CATEGORY_LENGTH] == []
