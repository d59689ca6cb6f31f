"""Converts every failure to the `ErrorResponse` body."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from tredici.clock import Clock
from tredici.errors import DomainError, ErrorCode
from tredici.middleware import SERVER_TIME_HEADER
from tredici.schemas import Schema

CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}


class ErrorResponse(Schema):
    code: ErrorCode
    detail: str
    field: str | None


def build_error_response(
    status: int, code: ErrorCode, detail: str, field: str | None = None
) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, detail=detail, field=field).model_dump(), status)


def register_error_handlers(app: FastAPI, clock: Clock) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        return build_error_response(error.status, error.code, error.detail, error.field)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        source, *path = first_error["loc"]
        field = ".".join(map(str, path)) or None
        detail = f"{field or source}: {first_error['msg']}"
        return build_error_response(
            HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.INVALID_INPUT, detail, field
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_INPUT)
        return build_error_response(error.status_code, code, error.detail)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        response = build_error_response(
            HTTPStatus.INTERNAL_SERVER_ERROR, ErrorCode.INTERNAL_ERROR, "Internal server error"
        )
        # Starlette runs this handler outside all middleware, including ServerTimeMiddleware.
        response.headers[SERVER_TIME_HEADER] = clock.now().isoformat()
        return response
