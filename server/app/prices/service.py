"""The API's queries on the price cache."""

from datetime import datetime

from sqlalchemy import ColumnElement, Text, cast, func
from sqlalchemy.dialects.postgresql import JSONB, JSONPATH
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.prices.models import PriceMonth
from app.prices.months import MonthKey, list_cached_months
from app.prices.schemas import ComplexHistory, DealType, Transaction

COMPLEX_FILTER_PATH = (
    "$.items[*] ? (@.complexName == $complexName && @.neighborhood == $neighborhood)"
)


async def find_monthly_prices_json(session: AsyncSession, key: MonthKey) -> str | None:
    """Return the cached `MonthlyPrices` whatever its age, or None if it was never fetched.

    The JSON stays text: parsing and serializing a large month would take most of the request.
    """
    statement = select(cast(PriceMonth.prices, Text)).filter_by(**key._asdict())
    return (await session.exec(statement)).one_or_none()


async def find_complex_history(
    session: AsyncSession,
    district_code: str,
    deal_type: DealType,
    neighborhood: str,
    complex_name: str,
    now: datetime,
) -> ComplexHistory | None:
    """Return None if no month of the district has been fetched."""
    months = list_cached_months(now)
    statement = select(PriceMonth.month, filter_by_complex(neighborhood, complex_name)).where(
        PriceMonth.district_code == district_code,
        PriceMonth.deal_type == deal_type,
        col(PriceMonth.month).in_(months),
        col(PriceMonth.prices).is_not(None),
    )
    items_by_month = dict((await session.exec(statement)).all())
    if not items_by_month:
        return None
    items = [item for month in months for item in items_by_month.get(month, [])]
    return ComplexHistory(
        items=[Transaction.model_validate(item) for item in items],
        unavailable_months=[month for month in months if month not in items_by_month],
    )


def filter_by_complex(neighborhood: str, complex_name: str) -> ColumnElement[list[object]]:
    """Filter in PostgreSQL, because a district's 12 months can hold tens of thousands of items."""
    return func.jsonb_path_query_array(
        PriceMonth.prices,
        cast(COMPLEX_FILTER_PATH, JSONPATH),
        cast({"neighborhood": neighborhood, "complexName": complex_name}, JSONB),
        type_=JSONB,
    )
