"""Gives every failure the `{code, message, detail}` body."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from flarepath.api.responses import JsonResponse
from flarepath.api.validation import convert_validation_problems
from flarepath.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

EXPECTED_EXCEPTIONS = (
    ApiError,
    RequestValidationError,
    HTTPException,
    IntegrityError,
    OperationalError,
    PoolTimeoutError,
    OSError,
)

_ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.ROUTE_NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}


def add_error_handlers(api: FastAPI) -> None:
    # Starlette re-raises after the handler of `Exception`, so that uvicorn logs the traceback.
    for exception_class in (*EXPECTED_EXCEPTIONS, Exception):
        api.add_exception_handler(exception_class, _handle_exception)


def convert_exception(exception: Exception) -> ApiError:
    match exception:
        case ApiError():
            return exception
        case RequestValidationError():
            return convert_validation_problems(exception.errors())
        # FastAPI wraps a failure to spool an uploaded file in an HTTPException with status 400.
        case (OSError() as storage_error) | HTTPException(__cause__=OSError() as storage_error):
            logger.error("Storage unavailable: %s", storage_error)
            return ApiError(ErrorCode.STORAGE_UNAVAILABLE, f"file system error: {storage_error.strerror}")
        # The airport lock serialises uploads of one id, unless it is reused for another airport or kind.
        case IntegrityError(orig=UniqueViolation()):
            return ApiError(ErrorCode.RECORD_CONFLICT, "an id in the request belongs to another record")
        case HTTPException():
            code = _ERROR_CODES_BY_STATUS.get(exception.status_code, ErrorCode.INVALID_REQUEST)
            return ApiError(code, exception.detail)
        case OperationalError() | PoolTimeoutError():
            cause = exception.__cause__ or exception
            logger.warning("Database unavailable: %s", cause)
            return ApiError(ErrorCode.DATABASE_UNAVAILABLE, f"database error {type(cause).__name__}")
        case _:
            logger.error("Unhandled exception: %r", exception)
            return ApiError(ErrorCode.INTERNAL_ERROR, "unhandled exception; see the server log")


async def _handle_exception(_request: Request, exception: Exception) -> JsonResponse:
    error = convert_exception(exception)
    headers = dict(exception.headers or {}) if isinstance(exception, HTTPException) else {}
    if error.status == HTTPStatus.UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    if error.retry_after_seconds is not None:
        headers["Retry-After"] = str(error.retry_after_seconds)
    return JsonResponse(error.body, error.status, headers)
