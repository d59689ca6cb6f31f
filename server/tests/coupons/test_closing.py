import asyncio
from datetime import timedelta

from tests.helpers import (
    close_and_get_signs,
    count_table_rows,
    list_standings,
    publish_coupon_closing_in,
)
from tredici.coupons.closing import close_overdue_coupons_in_all_leagues
from tredici.coupons.models import Coupon, CouponColumn, CouponStatus


async def count_closed_coupons(api):
    """Read the table, because any league route would close overdue coupons by itself."""
    return await count_table_rows(api, Coupon, Coupon.status == CouponStatus.CLOSED)


async def test_job_closes_overdue_coupons_in_every_league(api, league, other_league):
    await league.publish_coupon()
    other_league.pass_deadline(await other_league.publish_coupon())

    await close_overdue_coupons_in_all_leagues(api.runtime)

    assert await count_closed_coupons(api) == 2


async def test_job_leaves_a_coupon_open_before_its_deadline(api, league, open_coupon):
    league.pass_deadline(await publish_coupon_closing_in(league, timedelta(hours=1)))

    await close_overdue_coupons_in_all_leagues(api.runtime)

    assert await count_closed_coupons(api) == 1


async def test_coupon_reads_as_closed_before_the_job_runs(player, closed_coupon):
    assert (await player.get_json(f"/coupons/{closed_coupon['id']}"))["status"] == "closed"


async def test_results_confirmed_before_the_job_runs_include_carry_over(league, player):
    await league.play_matchday({player: "1X2"}, "X21")

    await league.play_matchday({}, "1X2")

    assert await list_standings(league, "points") == [("Piero", 3), ("Olga", 0)]


async def test_downtime_across_two_deadlines_closes_the_oldest_first(api, league, player):
    await league.play_matchday({player: "1X2"}, "1X2")
    later_coupon = await publish_coupon_closing_in(league, timedelta(days=2), match_count=3)
    await publish_coupon_closing_in(league, timedelta(days=1), match_count=2)
    league.pass_deadline(later_coupon)

    await close_overdue_coupons_in_all_leagues(api.runtime)

    assert await count_closed_coupons(api) == 2
    assert await close_and_get_signs(league, later_coupon) == {"Piero": "1X"}


async def test_concurrent_jobs_and_requests_carry_over_once(api, league, player):
    await league.play_matchday({player: "1X2"}, "1X2")
    league.pass_deadline(await league.publish_coupon())

    await asyncio.gather(
        close_overdue_coupons_in_all_leagues(api.runtime),
        close_overdue_coupons_in_all_leagues(api.runtime),
        league.get_json("/standings"),
        league.get_json("/archive", player),
    )

    assert await count_table_rows(api, CouponColumn, CouponColumn.carried_over) == 1
