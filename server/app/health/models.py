"""The table that holds the latest outcome of each source and push platform."""

from datetime import datetime

from sqlalchemy import Column
from sqlmodel import Field, SQLModel

from app.database import create_enum_type
from app.health.schemas import ComponentState


class HealthRecord(SQLModel, table=True):
    __tablename__ = "health_records"

    name: str = Field(primary_key=True)
    state: ComponentState = Field(
        sa_column=Column(create_enum_type(ComponentState), nullable=False)
    )
    last_success_at: datetime | None = None
    # The time of the first failure after the last success.
    failing_since: datetime | None = None
    last_failure_at: datetime | None = None
    last_error: str | None = None
    # Set by the failure mail and cleared by the recovery mail.
    failure_mailed_at: datetime | None = None
