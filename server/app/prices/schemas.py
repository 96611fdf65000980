"""Response bodies of the price routes."""

from datetime import date, datetime
from enum import StrEnum

from app.schemas import ApiModel


class DealType(StrEnum):
    SALE = "sale"
    JEONSE = "jeonse"


class Transaction(ApiModel):
    district_code: str
    neighborhood: str
    """The 법정동. Together with `complexName`, it identifies a complex within the district."""
    complex_name: str
    deal_type: DealType
    amount_krw: int
    """The sale price or the jeonse deposit."""
    monthly_rent_krw: int = 0
    """Always 0: a lease with a monthly rent is not a jeonse."""
    area_m2: float
    floor: int | None
    """Negative below ground, and null if it was not reported."""
    deal_date: date
    is_renewal: bool
    """The lease renews an earlier one, so its deposit can be below the market price."""
    is_direct_deal: bool
    """The sale had no agent, so its price can differ from the market price."""


class MonthlyPrices(ApiModel):
    items: list[Transaction]
    """Newest first."""
    fetched_at: datetime
    is_provisional: bool
    """At `fetchedAt`, contracts of this month could still be reported."""


class ComplexHistory(ApiModel):
    items: list[Transaction]
    """Newest first."""
    unavailable_months: list[str]
    """The months (`YYYY-MM`) that `items` omits because they have not been fetched."""
