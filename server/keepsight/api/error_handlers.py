"""Turns every failure into the `{code, message}` response."""

from http import HTTPStatus
from typing import Any

import redis
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from keepsight.errors import (
    ConflictError,
    InvalidInputError,
    KeepsightError,
    NotFoundError,
    RateLimitError,
    UnavailableError,
)
from keepsight.schemas import ApiModel

logger = structlog.get_logger(__name__)


class ErrorRead(ApiModel):
    code: str
    message: str
    retry_after_s: int | None = None
    fields: dict[str, str] | None = None


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    status: {"model": ErrorRead, "description": "Error"} for status in ("4XX", "5XX")
}


def create_error_response(status_code: int, error: ErrorRead) -> JSONResponse:
    headers = {"Retry-After": str(error.retry_after_s)} if error.retry_after_s else None
    return JSONResponse(error.model_dump(exclude_none=True), status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(KeepsightError)
    async def handle_keepsight_error(_: Request, error: KeepsightError) -> JSONResponse:
        if isinstance(error, UnavailableError):
            logger.error("integration_unavailable", reason=str(error))
        body = ErrorRead(
            code=error.code,
            message=str(error),
            retry_after_s=error.retry_after_s if isinstance(error, RateLimitError) else None,
            fields={error.field: str(error)} if isinstance(error, InvalidInputError) else None,
        )
        return create_error_response(error.status_code, body)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        fields = {".".join(map(str, detail["loc"][1:])) or "body": detail["msg"] for detail in error.errors()}
        message = "; ".join(f"{field}: {problem}" for field, problem in fields.items())
        return create_error_response(422, ErrorRead(code=InvalidInputError.code, message=message, fields=fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return create_error_response(error.status_code, ErrorRead(code=code, message=error.detail))

    @app.exception_handler(FileNotFoundError)
    async def handle_missing_file(_: Request, error: FileNotFoundError) -> JSONResponse:
        """A concurrent purge deleted the file, or the database was restored without the media directory."""
        logger.warning("stored_file_missing", exc_info=error)
        return create_error_response(404, ErrorRead(code=NotFoundError.code, message="the stored file does not exist"))

    @app.exception_handler(IntegrityError)
    @app.exception_handler(StaleDataError)
    async def handle_concurrent_change(_: Request, error: Exception) -> JSONResponse:
        """Services check their input, so this means that a concurrent request, such as an unbind, changed a row."""
        logger.warning("concurrent_change", exc_info=error)
        return create_error_response(409, ErrorRead(code=ConflictError.code, message="a row was changed concurrently"))

    @app.exception_handler(OperationalError)
    @app.exception_handler(redis.RedisError)
    async def handle_dependency_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("dependency_unavailable", exc_info=error)
        return create_error_response(503, ErrorRead(code=UnavailableError.code, message="a dependency is unavailable"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        return create_error_response(500, ErrorRead(code="internal_error", message=type(error).__name__))
