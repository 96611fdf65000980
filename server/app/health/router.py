"""The health report for monitoring and for the app's data sources page."""

from http import HTTPStatus

from fastapi import APIRouter, Response

from app.dependencies import ContextDep
from app.health.report import build_health_report
from app.health.schemas import ComponentState, HealthReport

router = APIRouter(tags=["health"])


@router.get("/health", responses={503: {"model": HealthReport}})
async def get_health(context: ContextDep, response: Response) -> HealthReport:
    """Only the database decides the HTTP status: the API still serves while a source fails."""
    report = await build_health_report(context)
    if report.database is not ComponentState.OK:
        response.status_code = HTTPStatus.SERVICE_UNAVAILABLE
    return report
