"""The cache of the ministry's transactions, and the state of its rate limiter."""

from datetime import date, datetime

from sqlalchemy import Column
from sqlmodel import Field, SQLModel

from app.database import PydanticJson, create_enum_type
from app.prices.schemas import DealType, MonthlyPrices


class PriceMonth(SQLModel, table=True):
    """Transactions have no upstream id, so a month is one value that is replaced as a whole."""

    __tablename__ = "price_months"

    district_code: str = Field(primary_key=True)
    deal_type: DealType = Field(sa_column=Column(create_enum_type(DealType), primary_key=True))
    month: str = Field(primary_key=True)

    # Null until a fetch succeeds.
    prices: MonthlyPrices | None = Field(
        default=None, sa_column=Column(PydanticJson(MonthlyPrices))
    )
    next_fetch_at: datetime
    # Null if the latest fetch succeeded.
    last_error: str | None = None


class PriceRateLimit(SQLModel, table=True):
    """One row, shared by all worker replicas."""

    __tablename__ = "price_rate_limits"

    name: str = Field(primary_key=True)
    # `request_count` is the number of requests on `quota_date`, in Korean time.
    quota_date: date
    request_count: int = 0
    next_request_at: datetime
    paused_until: datetime | None = None
