"""Responses for errors that any route can raise."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

from app.database import DATABASE_UNAVAILABLE_ERRORS

logger = logging.getLogger(__name__)


async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
    logger.warning("A request cannot reach the database: %s", error)
    return JSONResponse({"detail": "The database is unavailable"}, HTTPStatus.SERVICE_UNAVAILABLE)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    """Omit the input, which FastAPI's handler repeats and cannot encode if it is NaN or binary."""
    problems = [{key: problem[key] for key in ("loc", "msg", "type")} for problem in error.errors()]
    return JSONResponse({"detail": problems}, HTTPStatus.UNPROCESSABLE_ENTITY)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(RequestValidationError)(handle_validation_error)
    for error_class in DATABASE_UNAVAILABLE_ERRORS:
        app.exception_handler(error_class)(handle_database_error)
