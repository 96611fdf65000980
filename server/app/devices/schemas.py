"""The request body of `PUT /devices`."""

from enum import StrEnum
from typing import Literal

from app.announcements.enums import SupplyType
from app.schemas import ApiModel


class Platform(StrEnum):
    ANDROID = "android"
    IOS = "ios"


class Language(StrEnum):
    KOREAN = "ko"
    ENGLISH = "en"


class DeviceRegistration(ApiModel):
    push_token: str
    previous_push_token: str | None = None
    platform: Platform
    language: Language
    enabled: bool
    regions: list[str]
    supply_types: list[SupplyType | Literal["all"]]
    quiet_hours: bool
