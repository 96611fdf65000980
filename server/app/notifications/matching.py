"""The rule that decides which devices receive an announcement."""

from sqlalchemy import ColumnElement, and_
from sqlmodel import col

from app.announcements.models import Announcement
from app.devices.enums import ALL
from app.devices.models import Device


def build_match_condition(announcement: Announcement) -> ColumnElement[bool]:
    """True for an enabled device that follows the supply type and at least one of the regions."""
    # `&&` is true if two arrays have an element in common.
    return and_(
        col(Device.enabled),
        col(Device.supply_types).bool_op("&&")([ALL, announcement.supply_type.value]),
        col(Device.regions).bool_op("&&")([ALL, *announcement.regions]),
    )
