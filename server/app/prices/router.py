"""The price routes read only the cache, so app traffic cannot consume the ministry's quota."""

from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, Query, Response, status
from fastapi.exceptions import RequestValidationError
from pydantic import AfterValidator, StringConstraints

from app.dependencies import ContextDep, SessionDep
from app.prices.months import MonthKey, list_cached_months
from app.prices.schemas import ComplexHistory, DealType, MonthlyPrices
from app.prices.service import find_complex_history, find_monthly_prices_json
from app.regions.table import DISTRICT_CODES
from app.schemas import ErrorResponse
from app.text import clean_text

NOT_FETCHED_DETAIL = "These transactions have not been fetched from the ministry yet"

router = APIRouter(
    tags=["prices"],
    responses={
        status.HTTP_404_NOT_FOUND: {"model": ErrorResponse, "description": NOT_FETCHED_DETAIL}
    },
)


def validate_district_code(district_code: str) -> str:
    if district_code not in DISTRICT_CODES:
        raise ValueError(f"district must be one of {', '.join(DISTRICT_CODES)}")
    return district_code


async def validate_month(
    context: ContextDep,
    month: Annotated[str, Query(description="`YYYY-MM`: one of the last 12 months in Korea.")],
) -> str:
    """This is a dependency rather than a validator, because the range depends on the clock."""
    months = list_cached_months(context.clock())
    if month not in months:
        message = f"month must have the format YYYY-MM and be from {months[-1]} to {months[0]}"
        raise RequestValidationError(
            [{"type": "value_error", "loc": ("query", "month"), "msg": message}]
        )
    return month


DistrictQuery = Annotated[
    str,
    AfterValidator(validate_district_code),
    Query(alias="district", description="The code of a 구, or of a city or county without 구."),
]
DealTypeQuery = Annotated[DealType, Query(alias="type")]
MonthDep = Annotated[str, Depends(validate_month)]
Name = Annotated[str, StringConstraints(min_length=1, max_length=200), AfterValidator(clean_text)]


@router.get("/prices", response_model=MonthlyPrices)
async def get_monthly_prices(
    session: SessionDep, district_code: DistrictQuery, month: MonthDep, deal_type: DealTypeQuery
) -> Response:
    body = await find_monthly_prices_json(session, MonthKey(district_code, deal_type, month))
    if body is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND, NOT_FETCHED_DETAIL)
    return Response(body, media_type="application/json")


@router.get("/prices/history")
async def get_complex_history(
    context: ContextDep,
    session: SessionDep,
    district_code: DistrictQuery,
    deal_type: DealTypeQuery,
    neighborhood: Annotated[Name, Query()],
    complex_name: Annotated[Name, Query(alias="complexName")],
) -> ComplexHistory:
    """The transactions of one complex in the last 12 months."""
    history = await find_complex_history(
        session, district_code, deal_type, neighborhood, complex_name, context.clock()
    )
    if history is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND, NOT_FETCHED_DETAIL)
    return history
