import asyncio
from itertools import cycle, product

import pytest

from tests.faults.support import publish_coupon_due_in
from tests.helpers import get_signs_by_name, query_value, wait_until
from tredici_dev.league_driver import build_results

PREVIOUS_SIGNS = "222"


async def submit_until_refused(user, coupon):
    """Submit a different column each time and return the last accepted one, if any."""
    accepted_signs = None
    for signs in cycle(map("".join, product("1X", "1X2", "1X2"))):
        response = await user.submit_column(coupon, signs)
        if response.status_code != 200:
            assert response.json()["code"] == "deadline_passed"
            # This read closes the coupon while other submissions are still in flight.
            await user.get_json(f"/coupons/{coupon['id']}")
            return accepted_signs
        accepted_signs = signs
    return None


async def test_submissions_racing_the_deadline_count_exactly_when_accepted(league, start_worker):
    players = [await league.add_player(f"Giocatore {index}") for index in range(16)]
    await league.play_matchday(dict.fromkeys(players, PREVIOUS_SIGNS), "111")
    workers = [await start_worker(), await start_worker()]
    coupon = await publish_coupon_due_in(league, seconds=3)
    users = [worker.connect_user(user) for user, worker in zip(players, cycle(workers))]

    accepted = await asyncio.gather(*(submit_until_refused(user, coupon) for user in users))

    assert await get_signs_by_name(users[0], coupon) == {
        user.display_name: signs or PREVIOUS_SIGNS
        for user, signs in zip(users, accepted, strict=True)
    }


async def test_workers_close_two_missed_deadlines_oldest_first(api, league, player, start_worker):
    await league.play_matchday({player: "1X2"}, "111")
    await publish_coupon_due_in(league, seconds=-120, match_count=2)
    last_coupon = await publish_coupon_due_in(league, seconds=-60)

    worker, _ = await start_worker(), await start_worker()
    await wait_until(lambda: query_value(api, "SELECT bool_and(status <> 'open') FROM coupons"))

    assert await get_signs_by_name(worker.connect_user(player), last_coupon) == {"Piero": "1X"}


@pytest.fixture
async def concurrently_confirmed_coupon(league, organizer, player, start_worker):
    """A coupon on which two organizers confirmed different results on two workers at once."""
    await league.update_member(player, role="organizer")
    coupon = await league.publish_coupon()
    await organizer.submit_column(coupon, "111")
    await player.submit_column(coupon, "222")
    workers = [await start_worker(), await start_worker()]
    path = f"/coupons/{coupon['id']}/results"
    await asyncio.gather(
        workers[0].connect_user(organizer).post(path, results=build_results(coupon, "111")),
        workers[1].connect_user(player).post(path, results=build_results(coupon, "222")),
    )
    return await organizer.get_json(f"/coupons/{coupon['id']}")


async def test_concurrent_confirmations_leave_the_standings_of_one_of_them(
    league, concurrently_confirmed_coupon
):
    results = "".join(match["result"] for match in concurrently_confirmed_coupon["matches"])

    rows = (await league.get_json("/standings"))["rows"]

    expected_points = {"111": {"Olga": 3, "Piero": 0}, "222": {"Olga": 0, "Piero": 3}}[results]
    assert {row["displayName"]: row["points"] for row in rows} == expected_points


@pytest.mark.usefixtures("concurrently_confirmed_coupon")
async def test_the_later_of_concurrent_confirmations_is_audited_as_a_correction(league):
    kinds = [event["kind"] for event in (await league.get_json("/history"))["events"]]

    assert kinds[:4] == ["result_corrected"] * 3 + ["results_confirmed"]
