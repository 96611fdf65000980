"""The closed value sets of a device."""

from enum import StrEnum
from typing import Final

# In `regions` or `supply_types`, `[ALL]` selects every value.
ALL: Final = "all"


class Platform(StrEnum):
    ANDROID = "android"
    IOS = "ios"


class Language(StrEnum):
    KOREAN = "ko"
    ENGLISH = "en"
