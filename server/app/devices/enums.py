"""The closed value sets of a device."""

from enum import StrEnum
from typing import Final

# In `regions` or `supply_types`, `[ALL]` selects every value.
ALL: Final = "all"


class Platform(StrEnum):
    ANDROID = "android"
    IOS = "ios"


# The name of each platform's push gateway in logs and health records.
GATEWAY_NAMES = {Platform.ANDROID: "fcm", Platform.IOS: "apns"}


class Language(StrEnum):
    KOREAN = "ko"
    ENGLISH = "en"
