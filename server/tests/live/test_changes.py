from dataclasses import replace
from uuid import UUID

from tests.helpers import save_result
from tests.live.sockets import build_change, receive_frame, receive_pending_frames
from tests.servers import run_server
from tredici.coupons.closing import close_overdue_coupons_in_all_leagues
from tredici.database import open_transaction
from tredici.realtime.events import LeagueEvent, Topic, emit_event
from tredici_dev.seed.cups import create_cup


async def test_results_confirmed_on_one_server_reach_a_socket_on_another(
    api, connect_user, league, player, closed_coupon
):
    socket = await connect_user(player)

    async with run_server(api) as second_server:
        organizer = replace(league.organizer, client=second_server.client)
        await replace(league, organizer=organizer).confirm_results(closed_coupon, "1X2")

    assert build_change(league, "results") in await receive_pending_frames(socket, league)


async def test_member_of_another_league_receives_nothing(connect_user, league, other_league):
    socket = await connect_user(other_league.organizer)

    await league.play_matchday({league.organizer: "1X2"}, "1X2")

    assert await receive_pending_frames(socket, other_league) == []


async def test_removed_member_receives_nothing(connect_user, league, other_league, player):
    await other_league.join_league(player)
    await league.update_member(player, active=False)
    socket = await connect_user(player)

    await league.publish_coupon()

    assert await receive_pending_frames(socket, other_league) == []


async def test_publishing_is_announced(connect_user, league, organizer, player):
    draft = await league.create_draft()
    socket = await connect_user(player)

    await organizer.post(f"/coupons/{draft['id']}/publish")

    assert await receive_frame(socket) == build_change(league, "coupons")


async def test_closing_is_announced(api, connect_user, league, player, open_coupon):
    socket = await connect_user(player)
    league.pass_deadline(open_coupon)

    await close_overdue_coupons_in_all_leagues(api.runtime)

    assert await receive_frame(socket) == build_change(league, "coupons")


async def test_new_cup_is_announced(connect_user, league, player):
    socket = await connect_user(player)

    await create_cup(league, "Coppa", group_count=1, group_size=2, after_matchday=1)

    assert await receive_frame(socket) == build_change(league, "cups")


async def test_provisional_result_is_announced(connect_user, league, player, closed_coupon):
    socket = await connect_user(player)

    await save_result(league, closed_coupon, 0, "1")

    assert build_change(league, "results") in await receive_pending_frames(socket, league)


async def test_submission_reaches_organizer_and_submitter_without_picks(
    connect_user, league, organizer, player, open_coupon
):
    sockets = [await connect_user(organizer), await connect_user(player)]

    await player.submit_column(open_coupon, "1X2")

    frames = [await receive_pending_frames(socket, league) for socket in sockets]
    assert frames == [[build_change(league, "submissions")]] * 2


async def test_submission_does_not_reach_another_player(connect_user, league, player, open_coupon):
    socket = await connect_user(player)

    await league.organizer.submit_column(open_coupon, "1X2")

    assert await receive_pending_frames(socket, league) == []


async def test_event_is_sent_only_after_commit(api, connect_user, league, player):
    socket = await connect_user(player)

    async with open_transaction(api.runtime.engine) as db:
        await emit_event(db, LeagueEvent(league_id=UUID(league.id), topic=Topic.RESULTS))
        frames_before_commit = await receive_pending_frames(socket, league)

    assert frames_before_commit == []
    assert await receive_frame(socket) == build_change(league, "results")


async def test_refused_write_sends_nothing(connect_user, league, organizer, player):
    socket = await connect_user(player)
    matches = [{"homeTeamName": "Nuova", "awayTeamName": "Nuova"}]

    await organizer.post("/coupons", **league.build_coupon_body(matches=matches))

    assert await receive_pending_frames(socket, league) == []
