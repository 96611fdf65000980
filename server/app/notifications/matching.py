"""The rule that decides which devices receive an announcement."""

from dataclasses import dataclass, field

from sqlalchemy import ARRAY, BigInteger, ColumnElement, and_, any_, false, literal, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.announcements.models import Announcement
from app.devices.enums import ALL, Language
from app.devices.models import Device


@dataclass(frozen=True)
class Recipient:
    """The fields of a matching device that a send needs."""

    push_token: str = field(repr=False)
    language: Language
    regions: list[str]
    quiet_hours: bool


def build_match_condition(announcement: Announcement) -> ColumnElement[bool]:
    """True for an enabled device that follows the supply type and at least one of the regions."""
    # `&&` is true if two arrays have an element in common.
    return and_(
        col(Device.enabled),
        col(Device.supply_types).bool_op("&&")([ALL, announcement.supply_type.value]),
        build_region_condition(announcement.regions),
    )


def build_region_condition(regions: list[str]) -> ColumnElement[bool]:
    """True for a device that follows at least one of `regions`."""
    return col(Device.regions).bool_op("&&")([ALL, *regions]) if regions else false()


async def load_recipients(
    session: AsyncSession, announcement: Announcement, device_ids: list[int]
) -> dict[int | None, Recipient]:
    """Return those of `device_ids` that match `announcement` now, by id."""
    statement = select(
        col(Device.id),
        col(Device.push_token),
        col(Device.language),
        col(Device.regions),
        col(Device.quiet_hours),
    ).where(
        # `IN` would make the driver parse one placeholder for each id.
        col(Device.id) == any_(literal(device_ids, ARRAY(BigInteger))),
        build_match_condition(announcement),
    )
    connection = await session.connection()
    rows = await connection.execute(statement)
    return {row[0]: Recipient(*row[1:]) for row in rows}
