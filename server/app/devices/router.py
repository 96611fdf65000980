"""The device registration route."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import APIRouter, Depends, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute

from app.dependencies import ContextDep, SessionDep
from app.devices.rate_limit import enforce_rate_limit, install_rate_limiter
from app.devices.schemas import DeviceRegistration
from app.devices.service import save_registration
from app.schemas import ErrorResponse

MAX_BODY_BYTES = 8 * 1024


class InputRedactingRoute(APIRoute):
    """Omits `input` from validation errors, where FastAPI would echo the push token."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_with_redaction(request: Request) -> Response:
            try:
                return await handle_request(request)
            except RequestValidationError as error:
                problems = [
                    {key: problem[key] for key in ("type", "loc", "msg")}
                    for problem in error.errors()
                ]
                raise RequestValidationError(problems) from None

        return handle_with_redaction


router = APIRouter(
    tags=["devices"],
    route_class=InputRedactingRoute,
    lifespan=install_rate_limiter,
    max_body_size=MAX_BODY_BYTES,
)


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
