"""The request rate limit of `PUT /devices`, per client address and API process."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI, HTTPException, Request
from limits import RateLimitItemPerMinute
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from app.dependencies import ContextDep


@asynccontextmanager
async def install_rate_limiter(app: FastAPI) -> AsyncIterator[None]:
    app.state.device_rate_limiter = FixedWindowRateLimiter(MemoryStorage())
    yield


async def enforce_rate_limit(request: Request, context: ContextDep) -> None:
    limiter: FixedWindowRateLimiter = request.app.state.device_rate_limiter
    limit = RateLimitItemPerMinute(context.settings.device_requests_per_minute)
    client_address = request.client.host if request.client else ""
    if not limiter.hit(limit, client_address):
        raise HTTPException(
            status_code=429,
            detail=f"The limit is {limit.amount} requests per minute for each client address",
            headers={"Retry-After": str(limit.get_expiry())},
        )
