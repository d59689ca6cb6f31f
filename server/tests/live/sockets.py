import asyncio
import json
from contextlib import asynccontextmanager, suppress

from websockets import ConnectionClosed, connect

from tests.helpers import TIMEOUT_SECONDS


def open_socket(server, **options):
    url = server.client.base_url.copy_with(scheme="ws", path="/live")
    return connect(str(url), proxy=None, open_timeout=TIMEOUT_SECONDS, **options)


@asynccontextmanager
async def open_authenticated_socket(server, user, **options):
    async with open_socket(server, **options) as socket:
        await socket.send(json.dumps({"token": user.token}))
        assert await receive_frame(socket) == {"type": "ready"}
        yield socket


def build_change(league, topic):
    return {"type": "changed", "leagueId": league.id, "topic": topic}


async def receive_frame(socket):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        return json.loads(await socket.recv())


async def receive_frames_before(socket, sentinel):
    frames = []
    while (frame := await receive_frame(socket)) != sentinel:
        frames.append(frame)
    return frames


async def receive_pending_frames(socket, league):
    """Return every frame sent so far. Renaming `league` emits a sentinel that follows them."""
    await league.organizer.patch(f"/leagues/{league.id}", name="Sentinella")
    return await receive_frames_before(socket, build_change(league, "league"))


async def receive_close_code(socket):
    with suppress(ConnectionClosed):
        while True:
            await receive_frame(socket)
    return socket.close_code
