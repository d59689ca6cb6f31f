from dataclasses import dataclass
from http import HTTPStatus

from starlette.datastructures import MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tredici.clock import Clock

SERVER_TIME_HEADER = "X-Server-Time"
MAX_BODY_BYTES = 256 * 1024


@dataclass
class ServerTimeMiddleware:
    """Adds the server time to each response; the app derives its clock offset from it."""

    app: ASGIApp
    clock: Clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_time(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers[SERVER_TIME_HEADER] = self.clock.now().isoformat()
                # A response replayed from an HTTP cache would carry an old time.
                headers["Cache-Control"] = "no-store"
            await send(message)

        await self.app(scope, receive, send_with_time)


@dataclass
class BodyLimitMiddleware:
    """Stops reading at MAX_BODY_BYTES. Starlette's own limit answers without an error code."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_with_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                raise HTTPException(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                    f"Request body exceeds {MAX_BODY_BYTES // 1024} KB",
                )
            return message

        await self.app(scope, receive_with_limit, send)
