from socket import SO_RCVBUF, SO_SNDBUF, SOL_SOCKET, socket
from uuid import UUID

import pytest
from sqlalchemy import text

from tests.live.sockets import (
    build_change,
    open_authenticated_socket,
    receive_close_code,
    receive_frame,
    receive_pending_frames,
)
from tredici.database import open_transaction
from tredici.realtime.events import LeagueEvent, Topic

SOCKET_BUFFER_BYTES = 4096
# Their frames exceed the socket buffers and the 64 KB write buffer of asyncio.
EVENT_COUNT = 3000


@pytest.fixture
async def stalled_socket(server, player):
    """An authenticated socket with small buffers that has stopped reading."""
    server.listening_socket.setsockopt(SOL_SOCKET, SO_SNDBUF, SOCKET_BUFFER_BYTES)
    tcp_socket = socket()
    tcp_socket.setsockopt(SOL_SOCKET, SO_RCVBUF, SOCKET_BUFFER_BYTES)
    tcp_socket.connect(server.listening_socket.getsockname())
    async with open_authenticated_socket(server, player, sock=tcp_socket) as websocket:
        websocket.transport.pause_reading()
        yield websocket


async def drop_listen_connection(api):
    """The listener's latest statement is LISTEN or its ping."""
    async with open_transaction(api.runtime.engine) as db:
        await db.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND query ~ '^(LISTEN|SELECT 1$)'"
            )
        )


async def test_stalled_client_delays_nobody(server, connect_user, league, stalled_socket):
    websocket = await connect_user(league.organizer)
    event = LeagueEvent(league_id=UUID(league.id), topic=Topic.RESULTS)

    for _ in range(EVENT_COUNT):
        server.app.state.hub.dispatch_event(event)
        assert await receive_frame(websocket) == build_change(league, "results")

    # Coalesced frames show that writes to the stalled socket did block.
    stalled_socket.transport.resume_reading()
    assert 0 < len(await receive_pending_frames(stalled_socket, league)) < EVENT_COUNT


async def test_dropped_listen_connection_makes_clients_reconnect(api, connect_user, player):
    websocket = await connect_user(player)

    await drop_listen_connection(api)

    assert await receive_close_code(websocket) == 1012


async def test_changes_resume_after_a_dropped_listen_connection(api, connect_user, league, player):
    first_socket = await connect_user(player)
    await drop_listen_connection(api)
    await receive_close_code(first_socket)
    websocket = await connect_user(player)

    await league.create_resource("/teams", name="Virtus")

    assert await receive_frame(websocket) == build_change(league, "teams")
