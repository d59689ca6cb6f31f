import json

import pytest

from tests.helpers import leave_league
from tests.live.sockets import open_socket, receive_close_code

UNAUTHENTICATED = 4401
RECONNECT = 1012
TRY_AGAIN_LATER = 1013


@pytest.mark.parametrize("frame", ['{"token": "a.b.c"}', "{}", "token", b"\xff"])
async def test_invalid_first_frame_closes_with_4401(server, frame):
    async with open_socket(server) as socket:
        await socket.send(frame)

        assert await receive_close_code(socket) == UNAUTHENTICATED


async def test_revoked_token_closes_with_4401(server, organizer):
    await organizer.post("/auth/logout")

    async with open_socket(server) as socket:
        await socket.send(json.dumps({"token": organizer.token}))

        assert await receive_close_code(socket) == UNAUTHENTICATED


async def test_socket_that_never_authenticates_is_closed(server, monkeypatch):
    monkeypatch.setattr("tredici.live.router.HANDSHAKE_TIMEOUT_SECONDS", 0)

    async with open_socket(server) as socket:
        assert await receive_close_code(socket) == TRY_AGAIN_LATER


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/logout"), ("DELETE", "/me")])
async def test_ending_the_session_closes_with_4401(connect_user, player, method, path):
    socket = await connect_user(player)

    await player.send_request(method, path)

    assert await receive_close_code(socket) == UNAUTHENTICATED


async def test_logout_on_another_phone_does_not_sign_the_socket_out(api, connect_user, player):
    socket = await connect_user(await api.log_in(player.email))

    await player.post("/auth/logout")

    assert await receive_close_code(socket) == RECONNECT


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "organizer"}])
async def test_membership_change_closes_with_1012(connect_user, league, player, changes):
    socket = await connect_user(player)

    await league.update_member(player, **changes)

    assert await receive_close_code(socket) == RECONNECT


async def test_leaving_a_league_closes_with_1012(connect_user, league, player):
    socket = await connect_user(player)

    await leave_league(league, player)

    assert await receive_close_code(socket) == RECONNECT


async def test_joining_a_league_closes_with_1012(connect_user, other_league, player):
    socket = await connect_user(player)

    await other_league.join_league(player)

    assert await receive_close_code(socket) == RECONNECT
