"""Turns every failure into the JSON error body."""

import logging
from typing import Any

import psycopg
import sqlalchemy
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from caposaldo.core.errors import CodedError, InputError, NotFoundError
from caposaldo.core.schemas import ErrorBody

RETRY_AFTER_SECONDS = 5
MAX_REPORTED_PROBLEMS = 5

logger = logging.getLogger(__name__)


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` entry for error statuses."""
    return {status_code: {"model": ErrorBody} for status_code in status_codes}


def build_error_response(error: CodedError) -> JSONResponse:
    headers = {401: {"WWW-Authenticate": "Bearer"}, 503: {"Retry-After": str(RETRY_AFTER_SECONDS)}}
    return JSONResponse(ErrorBody.model_validate(error).model_dump(), error.status_code, headers.get(error.status_code))


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(CodedError)
    async def handle_coded_error(request: Request, error: CodedError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        details = error.errors()[:MAX_REPORTED_PROBLEMS]
        problems = [f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in details]
        return build_error_response(InputError("; ".join(problems)))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps whatever is raised while it reads the body, including the body size limit's error.
        if isinstance(error.__cause__, CodedError):
            return build_error_response(error.__cause__)
        if error.status_code == 404:
            return build_error_response(NotFoundError("path", request.url.path))
        if error.status_code == 405:
            return build_error_response(CodedError("methodNotAllowed", method=request.method, path=request.url.path))
        return build_error_response(InputError(error.detail))

    @app.exception_handler(psycopg.OperationalError)
    @app.exception_handler(sqlalchemy.exc.OperationalError)
    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        logger.error("database operation failed", exc_info=error)
        return build_error_response(CodedError("unavailable", dependency="the database"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return build_error_response(CodedError("internal"))
