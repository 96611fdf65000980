"""The request body of `PUT /devices`."""

from typing import Annotated, Literal

from pydantic import AfterValidator, Field, StringConstraints, field_validator

from app.announcements.enums import SupplyType
from app.devices.enums import ALL, Language, Platform
from app.regions.table import REGION_BY_CODE
from app.schemas import ApiModel

# Neither platform specifies a token format. Today's tokens have 64 to about 200 characters.
MAX_TOKEN_LENGTH = 2048


def check_region_code(code: str) -> str:
    if code != ALL and code not in REGION_BY_CODE:
        raise ValueError(f"must be '{ALL}' or the 5-digit code of a city or county in Gyeonggi")
    return code


# Printable ASCII. A leading dot is excluded, because the token becomes a path segment for APNs.
PushToken = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, max_length=MAX_TOKEN_LENGTH, pattern=r"^[0-9A-Za-z_-][!-~]*$"
    ),
]
RegionSelection = Annotated[str, AfterValidator(check_region_code)]


class DeviceRegistration(ApiModel):
    push_token: PushToken = Field(repr=False)
    previous_push_token: PushToken | None = Field(default=None, repr=False)
    """The token that `pushToken` replaces after a rotation."""
    platform: Platform
    language: Language
    enabled: bool
    regions: list[RegionSelection] = Field(min_length=1)
    """City and county codes, or `["all"]`."""
    supply_types: list[SupplyType | Literal["all"]] = Field(min_length=1)
    quiet_hours: bool
    """Hold pushes from 22:00 until 08:00, Korean time."""

    @field_validator("regions", "supply_types")
    @classmethod
    def normalize_selection(cls, selection: list[str]) -> list[str]:
        return [ALL] if ALL in selection else sorted(set(selection))
