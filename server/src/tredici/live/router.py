"""The WebSocket that tells an app what changed in its user's leagues."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from tredici.auth.tokens import TokenClaims, decode_token
from tredici.errors import UnauthorizedError, UnavailableError
from tredici.live.schemas import LiveAuthentication, LiveChange, LiveReady
from tredici.live.service import load_subscriptions
from tredici.realtime.hub import Hub, Subscriber
from tredici.runtime import AppRuntime, Runtime

HANDSHAKE_TIMEOUT_SECONDS = 10
CLOSE_CODE_UNAUTHENTICATED = 4401
CLOSE_CODE_RECONNECT = status.WS_1012_SERVICE_RESTART

router = APIRouter()
# OpenAPI cannot describe a WebSocket, so its frames are documented as a webhook.
frame_documentation = APIRouter(tags=["live"])


@frame_documentation.post("live", response_model=LiveReady | LiveChange)
def describe_live_frames(body: LiveAuthentication) -> None:
    """WebSocket /live: the body is the app's first frame, the responses are the server's frames."""


@router.websocket("/live")
async def serve_socket(socket: WebSocket, runtime: AppRuntime) -> None:
    await socket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await stream_changes(socket, runtime, socket.app.state.hub)
        except (UnauthorizedError, ValidationError):
            await socket.close(CLOSE_CODE_UNAUTHENTICATED)
        except (UnavailableError, TimeoutError):
            await socket.close(status.WS_1013_TRY_AGAIN_LATER)
        else:
            await socket.close(CLOSE_CODE_RECONNECT)


async def stream_changes(socket: WebSocket, runtime: Runtime, hub: Hub) -> None:
    """Authenticate, then send changes until the subscriber is invalidated."""
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        claims = await receive_claims(socket, runtime)
        await hub.is_listening.wait()
    # Registering before loading ensures that a concurrent logout or removal is not missed.
    with hub.register_subscriber(claims.user_id) as subscriber:
        subscriber.subscriptions_by_league = await load_subscriptions(runtime, claims)
        await socket.send_text(LiveReady().model_dump_json())
        await forward_changes(socket, subscriber)
    # Raises UnauthorizedError if the invalidation revoked this session.
    await load_subscriptions(runtime, claims)


async def receive_claims(socket: WebSocket, runtime: Runtime) -> TokenClaims:
    frame = await socket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    authentication = LiveAuthentication.model_validate_json(frame.get("text") or "")
    return decode_token(runtime.settings, authentication.token)


async def forward_changes(socket: WebSocket, subscriber: Subscriber) -> None:
    disconnection = asyncio.create_task(wait_for_disconnect(socket))
    disconnection.add_done_callback(lambda _: subscriber.invalidate())
    try:
        while not subscriber.is_invalidated:
            for league_id, topic in await subscriber.wait_for_changes():
                change = LiveChange(league_id=league_id, topic=topic)
                await socket.send_text(change.model_dump_json())
        if disconnection.done():
            raise WebSocketDisconnect
    finally:
        disconnection.cancel()


async def wait_for_disconnect(socket: WebSocket) -> None:
    while (await socket.receive())["type"] != "websocket.disconnect":
        pass
