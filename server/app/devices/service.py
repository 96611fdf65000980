"""Registration and deletion of devices. The caller commits."""

from datetime import datetime

from sqlmodel import and_, col, delete, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import acquire_transaction_lock
from app.devices.models import Device
from app.devices.schemas import DeviceRegistration
from app.notifications.outbox import release_pushes, transfer_pushes


async def save_registration(
    session: AsyncSession, registration: DeviceRegistration, now: datetime
) -> None:
    """Create the device, or update the one that has the token or the previous token."""
    # A row lock cannot serialize two requests that both introduce the same new token.
    await acquire_transaction_lock(session, f"device:{registration.push_token}")
    fields = registration.model_dump(by_alias=False, exclude={"previous_push_token"})
    fields["registered_at"] = now

    device = await resolve_device(session, registration)
    if device is None:
        session.add(Device(**fields))
        return

    needs_release = unblocks_delivery(device, registration)
    device.sqlmodel_update(fields)
    if needs_release:
        await release_pushes(session, device, now)


async def resolve_device(session: AsyncSession, registration: DeviceRegistration) -> Device | None:
    """Lock the registration's device. If both of its tokens have a device, merge the two."""
    tokens = [registration.push_token, registration.previous_push_token]
    result = await session.exec(
        select(Device)
        .where(col(Device.push_token).in_(tokens))
        .order_by(col(Device.id))
        .with_for_update()
    )
    devices = result.all()
    if not devices:
        return None
    oldest_device, *duplicates = devices
    for duplicate in duplicates:
        await transfer_pushes(session, source=duplicate, target=oldest_device)
        await session.delete(duplicate)
        # Frees the duplicate's unique token before `oldest_device` takes it.
        await session.flush()
    return oldest_device


def unblocks_delivery(device: Device, registration: DeviceRegistration) -> bool:
    """True if `registration` can make a held, postponed or rejected push deliverable."""
    # A release with alerts off would discard held pushes that are not due until 08:00.
    return registration.enabled and (
        not device.enabled
        or registration.push_token != device.push_token
        or registration.platform != device.platform
        or (device.quiet_hours and not registration.quiet_hours)
    )


async def delete_unregistered_devices(
    session: AsyncSession, unregistered_at_by_token: dict[str, datetime]
) -> None:
    """Delete the device of each token, unless it registered again after the token's time."""
    conditions = [
        and_(col(Device.push_token) == token, col(Device.registered_at) <= unregistered_at)
        for token, unregistered_at in unregistered_at_by_token.items()
    ]
    if conditions:
        await session.exec(delete(Device).where(or_(*conditions)))
