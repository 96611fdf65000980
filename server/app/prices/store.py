"""The worker's queries on the price cache."""

from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlmodel import col, select

from app.context import ServerContext
from app.prices.models import PriceMonth
from app.prices.months import (
    MonthKey,
    get_refresh_interval,
    is_month_provisional,
    list_cached_months,
)
from app.prices.schemas import DealType, MonthlyPrices, Transaction
from app.regions.table import DISTRICT_CODES

# Spans many runs of the job, so that a month that always fails does not block the others.
RETRY_DELAY = timedelta(minutes=30)


async def list_due_keys(context: ServerContext) -> list[MonthKey]:
    """Return the keys that are missing or due for a refresh, newest month first."""
    now = context.clock()
    statement = select(PriceMonth.district_code, col(PriceMonth.deal_type), PriceMonth.month).where(
        PriceMonth.next_fetch_at > now
    )
    async with context.create_session() as session:
        scheduled_keys = {MonthKey(*row) for row in await session.exec(statement)}
    return [key for key in list_cached_keys(now) if key not in scheduled_keys]


def list_cached_keys(now: datetime) -> list[MonthKey]:
    return [
        MonthKey(district_code, deal_type, month)
        for month in list_cached_months(now)
        for district_code in DISTRICT_CODES
        for deal_type in DealType
    ]


async def has_transactions(context: ServerContext, key: MonthKey) -> bool:
    async with context.create_session() as session:
        price_month = await session.get(PriceMonth, key._asdict())
    return bool(price_month and price_month.prices and price_month.prices.items)


async def list_month_errors(context: ServerContext) -> list[str]:
    """Return the error of each month whose latest fetch failed, most recent failure first."""
    statement = select(PriceMonth.last_error).order_by(col(PriceMonth.next_fetch_at).desc())
    async with context.create_session() as session:
        return [error for error in await session.exec(statement) if error is not None]


async def save_month(
    context: ServerContext, key: MonthKey, transactions: list[Transaction]
) -> None:
    now = context.clock()
    prices = MonthlyPrices(
        items=sort_transactions(transactions),
        fetched_at=now,
        is_provisional=is_month_provisional(key.month, now),
    )
    next_fetch_at = now + get_refresh_interval(key.month, now)
    await upsert_month(context, key, prices=prices, next_fetch_at=next_fetch_at, last_error=None)


async def save_month_error(context: ServerContext, key: MonthKey, message: str) -> None:
    """Schedule a retry. The month's stored transactions remain."""
    next_fetch_at = context.clock() + RETRY_DELAY
    await upsert_month(context, key, next_fetch_at=next_fetch_at, last_error=f"{key}: {message}")


async def delete_expired_months(context: ServerContext) -> None:
    oldest_month = list_cached_months(context.clock())[-1]
    async with context.engine.begin() as connection:
        await connection.execute(delete(PriceMonth).where(col(PriceMonth.month) < oldest_month))


def sort_transactions(transactions: list[Transaction]) -> list[Transaction]:
    """Sort newest first. Ties are broken by value, because the upstream order is unstable."""
    return sorted(
        transactions,
        key=lambda item: (item.deal_date, item.amount_krw, item.complex_name, item.area_m2),
        reverse=True,
    )


async def upsert_month(context: ServerContext, key: MonthKey, **column_values: object) -> None:
    """The job's advisory lock excludes a concurrent insert of the same key."""
    async with context.create_session() as session, session.begin():
        price_month = await session.get(PriceMonth, key._asdict()) or PriceMonth(**key._asdict())
        session.add(price_month.sqlmodel_update(column_values))
