"""The closed value sets of an announcement."""

from enum import StrEnum


class SupplyType(StrEnum):
    HAPPY = "happy"
    NATIONAL = "national"
    INTEGRATED = "integrated"
    PERMANENT = "permanent"
    PURCHASED = "purchased"
    JEONSE = "jeonse"
    LONG_TERM_JEONSE = "long_term_jeonse"
    PRESALE = "presale"
    COMMERCIAL = "commercial"
    OTHER = "other"


class RegionScope(StrEnum):
    """How to read `regions`. It holds all 31 codes for `province` and for `unknown`."""

    LISTED = "listed"
    PROVINCE = "province"
    UNKNOWN = "unknown"


class SourceStatus(StrEnum):
    """The status in the source's list row. Only `closed` and `cancelled` override the dates."""

    ANNOUNCED = "announced"
    OPEN = "open"
    CLOSED = "closed"
    CANCELLED = "cancelled"
    UNKNOWN = "unknown"


class AnnouncementStatus(StrEnum):
    """Derived from the dates in Korean time. `unscheduled` means that the start is unknown."""

    UPCOMING = "upcoming"
    OPEN = "open"
    UNSCHEDULED = "unscheduled"
    CLOSED = "closed"


class ScheduleStepKind(StrEnum):
    ANNOUNCEMENT = "announcement"
    APPLICATION = "application"
    SHORTLIST_RESULT = "shortlist_result"
    DOCUMENT_SUBMISSION = "document_submission"
    FINAL_RESULT = "final_result"
    CONTRACT = "contract"
    MOVE_IN = "move_in"
    OTHER = "other"
