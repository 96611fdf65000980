"""The device registration route."""

from fastapi import APIRouter, Depends

from app.dependencies import ContextDep, SessionDep
from app.devices.rate_limit import enforce_rate_limit, install_rate_limiter
from app.devices.schemas import DeviceRegistration
from app.devices.service import save_registration
from app.schemas import ErrorResponse

MAX_BODY_BYTES = 8 * 1024


router = APIRouter(tags=["devices"], lifespan=install_rate_limiter, max_body_size=MAX_BODY_BYTES)


@router.put(
    "/devices",
    status_code=204,
    dependencies=[Depends(enforce_rate_limit)],
    responses={
        400: {"model": ErrorResponse, "description": "The body cannot be decoded"},
        413: {"description": f"The body exceeds {MAX_BODY_BYTES} bytes"},
        429: {"model": ErrorResponse},
    },
)
async def register_device(
    registration: DeviceRegistration, context: ContextDep, session: SessionDep
) -> None:
    """Store a device's push token and notification preferences."""
    await save_registration(session, registration, context.clock())
    await session.commit()
