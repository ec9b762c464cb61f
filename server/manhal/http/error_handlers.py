"""Converts every kind of failure to the `{code, message}` format."""

from collections.abc import Mapping, Sequence
from typing import Any

import psycopg
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from manhal.errors import (
    ApiError,
    ErrorCode,
    ErrorResponse,
    InvalidRequestError,
    ServiceUnavailableError,
)

logger = structlog.get_logger()

MAX_DESCRIBED_PROBLEMS = 5
CODES_BY_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}
ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused."},
    "5XX": {"model": ErrorResponse, "description": "The server or a service it needs failed."},
}


def build_error_response(error: ApiError) -> JSONResponse:
    body = error.build_body().model_dump(mode="json")
    return JSONResponse(body, error.status_code, error.headers)


def describe_problems(problems: Sequence[Mapping[str, Any]]) -> str:
    """Name each invalid field and its rule, without the rejected value."""
    return "; ".join(
        f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}"
        for problem in problems[:MAX_DESCRIBED_PROBLEMS]
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return build_error_response(InvalidRequestError(describe_problems(error.errors())))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        body = ErrorResponse(code=code, message=error.detail)
        return JSONResponse(body.model_dump(mode="json"), error.status_code, error.headers)

    @app.exception_handler(psycopg.OperationalError)
    @app.exception_handler(sqlalchemy_errors.OperationalError)
    @app.exception_handler(sqlalchemy_errors.TimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return build_error_response(ServiceUnavailableError("The database is unavailable."))
