"""The response body of `GET /health`."""

from datetime import datetime
from enum import StrEnum

from app.schemas import ApiModel


class ComponentState(StrEnum):
    OK = "ok"
    FAILING = "failing"
    NOT_CONFIGURED = "not_configured"


class ComponentHealth(ApiModel):
    name: str
    state: ComponentState
    last_success_at: datetime | None


class HealthReport(ApiModel):
    database: ComponentState
    sources: list[ComponentHealth]
    push_platforms: list[ComponentHealth]
