import asyncio

import httpx
import pytest

from tests.faults.support import block_commits
from tredici_dev.league_driver import build_results


async def test_coupon_of_a_worker_killed_while_closing_is_carried_over_once(
    api, league, player, start_worker
):
    await league.play_matchday({player: "1X2"}, "111")
    coupon = await league.publish_coupon()
    async with block_commits(api) as wait_for_blocked_write:
        killed_worker = await start_worker()
        await wait_for_blocked_write()
        remaining_worker = await start_worker()
        killed_worker.process.kill()

    user = remaining_worker.connect_user(player)
    columns = await user.get_json(f"/coupons/{coupon['id']}/columns")

    assert [(column["displayName"], column["carriedOver"]) for column in columns] == [
        ("Piero", True)
    ]


@pytest.fixture
async def interrupted_coupon(api, league, organizer, start_worker):
    """A coupon whose worker was killed after scoring it and before committing."""
    coupon = await league.publish_coupon()
    await organizer.submit_column(coupon, "1X2")
    worker = await start_worker()
    user = worker.connect_user(organizer)
    await user.get_json(f"/coupons/{coupon['id']}")
    async with block_commits(api) as wait_for_blocked_write:
        confirmation = asyncio.create_task(
            user.post(f"/coupons/{coupon['id']}/results", results=build_results(coupon, "1X2"))
        )
        await wait_for_blocked_write()
        worker.process.kill()
        with pytest.raises(httpx.TransportError):
            await confirmation
    return coupon


async def test_worker_killed_while_scoring_leaves_no_points(
    organizer, interrupted_coupon, start_worker
):
    user = (await start_worker()).connect_user(organizer)

    [column] = await user.get_json(f"/coupons/{interrupted_coupon['id']}/columns")

    assert (column["points"], column["picks"][0]["outcome"]) == (0, "pending")


async def test_confirmation_repeated_after_a_killed_worker_counts_once(
    league, organizer, interrupted_coupon, start_worker
):
    user = (await start_worker()).connect_user(organizer)

    results = build_results(interrupted_coupon, "1X2")
    await user.post(f"/coupons/{interrupted_coupon['id']}/results", results=results)

    assert (await league.get_json("/standings", user))["position"]["points"] == 3
