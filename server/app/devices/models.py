"""The devices table."""

from datetime import datetime

from sqlalchemy import BigInteger, Column, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel

from app.database import create_enum_type
from app.devices.enums import Language, Platform


class Device(SQLModel, table=True):
    """One installation of the app. It keeps its `id` when its token rotates."""

    __tablename__ = "devices"

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    push_token: str = Field(unique=True, repr=False)
    platform: Platform = Field(sa_column=Column(create_enum_type(Platform), nullable=False))
    language: Language = Field(sa_column=Column(create_enum_type(Language), nullable=False))

    enabled: bool
    regions: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    supply_types: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    quiet_hours: bool

    # A registration overrides a platform's earlier report that the token is unregistered.
    registered_at: datetime
