"""The API's queries on the price cache."""

from datetime import datetime

from sqlalchemy import ColumnElement, cast, func
from sqlalchemy.dialects.postgresql import JSONB, JSONPATH
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.prices.models import PriceMonth
from app.prices.months import MonthKey, is_month_provisional, list_cached_months
from app.prices.schemas import ComplexHistory, DealType, MonthlyPrices, Transaction

COMPLEX_FILTER_PATH = (
    "$.items[*] ? (@.complexName == $complexName && @.neighborhood == $neighborhood)"
)


async def find_monthly_prices(session: AsyncSession, key: MonthKey) -> MonthlyPrices | None:
    """Return the cached month whatever its age, or None if it has never been fetched."""
    price_month = await session.get(PriceMonth, key._asdict())
    if price_month is None or price_month.transactions is None or price_month.fetched_at is None:
        return None
    return MonthlyPrices(
        items=price_month.transactions.items,
        fetched_at=price_month.fetched_at,
        is_provisional=is_month_provisional(key.month, price_month.fetched_at),
    )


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
        col(PriceMonth.transactions).is_not(None),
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
        PriceMonth.transactions,
        cast(COMPLEX_FILTER_PATH, JSONPATH),
        cast({"neighborhood": neighborhood, "complexName": complex_name}, JSONB),
        type_=JSONB,
    )
