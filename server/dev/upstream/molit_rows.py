"""Invented apartment transactions. A district and month always produce the same rows."""

from calendar import monthrange
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from functools import cache
from random import Random

from app.prices.schemas import DealType
from dev.upstream.molit_districts import MARKET_BY_DISTRICT_CODE

NAME_PREFIXES = ("호수마을", "솔빛", "늘푸른", "가람", "한울", "새봄", "은하수마을", "해오름")
NAME_SUFFIXES = (" 1단지", " 2단지", " 3단지", " 아파트", " 센트럴파크", " 포레스트힐")
AREAS_M2 = (39.72, 49.94, 59.84, 59.98, 74.21, 84.72, 84.93, 101.86)
COMPLEXES_PER_NEIGHBORHOOD = 5
DEAL_COUNTS_PER_MONTH = (0, 1, 2, 2, 3, 3, 4)
PRICE_LEVEL_DATE = date(2026, 1, 1)
# 연천군 has no jeonse in the current and the previous month, which shows the empty state.
DISTRICT_WITHOUT_RECENT_JEONSE = "41800"

Row = dict[str, str]


@dataclass(frozen=True)
class ApartmentComplex:
    name: str
    neighborhood: str
    areas_m2: list[float]
    top_floor: int
    sale_manwon_per_m2: float
    jeonse_ratio: float
    annual_growth_rate: float


def generate_rows(
    district_code: str, deal_type: DealType, month_start: date, today: date
) -> list[Row]:
    """Return the contracts dated before `today`. An unknown district has none, as upstream."""
    if district_code not in MARKET_BY_DISTRICT_CODE:
        return []
    rows = [
        row
        for deal_date, row in generate_month(district_code, deal_type, month_start)
        if deal_date < today
    ]
    age_in_months = (today.year - month_start.year) * 12 + today.month - month_start.month
    if district_code == DISTRICT_WITHOUT_RECENT_JEONSE and age_in_months <= 1:
        return [row for row in rows if row.get("monthlyRent") != "0"]
    return rows


@cache
def generate_complexes(district_code: str) -> list[ApartmentComplex]:
    market = MARKET_BY_DISTRICT_CODE[district_code]
    random = Random(district_code)
    return [
        ApartmentComplex(
            name=prefix + random.choice(NAME_SUFFIXES),
            neighborhood=neighborhood,
            areas_m2=random.sample(AREAS_M2, 2),
            top_floor=random.randint(12, 29),
            sale_manwon_per_m2=market.sale_manwon_per_m2 * random.uniform(0.8, 1.2),
            jeonse_ratio=random.uniform(0.55, 0.7),
            annual_growth_rate=random.uniform(0.01, 0.1),
        )
        for neighborhood in market.neighborhoods
        for prefix in random.sample(NAME_PREFIXES, COMPLEXES_PER_NEIGHBORHOOD)
    ]


def generate_month(
    district_code: str, deal_type: DealType, month_start: date
) -> Iterator[tuple[date, Row]]:
    random = Random(f"{district_code} {deal_type} {month_start}")
    _, day_count = monthrange(month_start.year, month_start.month)
    for apartment in generate_complexes(district_code):
        for _ in range(random.choice(DEAL_COUNTS_PER_MONTH)):
            deal_date = month_start.replace(day=random.randint(1, day_count))
            row = generate_row(random, apartment, deal_type, deal_date)
            yield deal_date, {"sggCd": district_code, **row}


def generate_row(
    random: Random, apartment: ApartmentComplex, deal_type: DealType, deal_date: date
) -> Row:
    area_m2 = random.choice(apartment.areas_m2)
    growth = 1 + apartment.annual_growth_rate * max(0, (deal_date - PRICE_LEVEL_DATE).days) / 365
    price_manwon = apartment.sale_manwon_per_m2 * area_m2 * growth * random.uniform(0.985, 1.015)
    contract_fields = (
        generate_sale_fields(random, price_manwon)
        if deal_type is DealType.SALE
        else generate_rent_fields(random, price_manwon * apartment.jeonse_ratio)
    )
    return {
        "umdNm": apartment.neighborhood,
        "aptNm": apartment.name,
        "excluUseAr": str(area_m2),
        "floor": str(random.randint(1, apartment.top_floor)),
        "dealYear": str(deal_date.year),
        "dealMonth": str(deal_date.month),
        "dealDay": str(deal_date.day),
        **contract_fields,
    }


def generate_sale_fields(random: Random, price_manwon: float) -> Row:
    is_cancelled = random.random() < 0.05
    is_direct_deal = random.random() < 0.08
    return {
        "dealAmount": format_amount(price_manwon * (0.94 if is_direct_deal else 1)),
        "cdealType": "O" if is_cancelled else "",
        "dealingGbn": "직거래" if is_direct_deal else "중개거래",
    }


def generate_rent_fields(random: Random, jeonse_manwon: float) -> Row:
    has_monthly_rent = random.random() < 0.2
    is_renewal = random.random() < 0.25
    deposit_manwon = jeonse_manwon * (0.97 if is_renewal else 1)
    return {
        "deposit": format_amount(deposit_manwon * (0.2 if has_monthly_rent else 1)),
        "monthlyRent": str(round(deposit_manwon * 0.003)) if has_monthly_rent else "0",
        "contractType": "갱신" if is_renewal else "신규",
    }


def format_amount(amount_manwon: float) -> str:
    return f"{round(amount_manwon, -2):,.0f}"
