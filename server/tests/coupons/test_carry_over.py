from datetime import timedelta

from tests.helpers import (
    close_and_get_signs,
    get_columns_by_name,
    join_signs,
    list_values,
    publish_coupon_closing_in,
)


async def test_missing_column_is_copied_and_marked_carried_over(league, player):
    await league.play_matchday({player: "1X2"}, "111")
    coupon = await league.publish_coupon()

    league.pass_deadline(coupon)

    column = (await get_columns_by_name(league, coupon))["Piero"]
    assert (join_signs(column), column["carriedOver"], column["submittedAt"]) == ("1X2", True, None)


async def test_member_with_no_earlier_column_gets_none(league, open_coupon):
    assert await close_and_get_signs(league, open_coupon) == {}


async def test_carry_over_does_not_replace_a_submitted_column(league, player, closed_coupon):
    coupon = await league.publish_coupon()

    await player.submit_column(coupon, "XXX")

    assert await close_and_get_signs(league, coupon) == {"Olga": "1X2", "Piero": "XXX"}


async def test_source_need_not_be_scored(league, closed_coupon):
    coupon = await league.publish_coupon()

    assert await close_and_get_signs(league, coupon) == {"Olga": "1X2", "Piero": "122"}


async def test_source_is_chosen_by_deadline_not_by_matchday_or_publication(league, player):
    for matchday, days, signs in [(1, 2, "222"), (2, 1, "111")]:
        source = await publish_coupon_closing_in(league, timedelta(days=days), matchday=matchday)
        await player.submit_column(source, signs)

    coupon = await publish_coupon_closing_in(league, timedelta(days=3), matchday=3)

    assert await close_and_get_signs(league, coupon) == {"Piero": "222"}


async def test_equal_deadlines_are_ordered_by_publication(api, league, player):
    deadline = (api.clock.now() + timedelta(days=1)).isoformat()
    for matchday, signs in [(9, "111"), (8, "XXX"), (7, "222")]:
        source = await league.publish_coupon(deadline=deadline, matchday=matchday)
        await player.submit_column(source, signs)

    coupon = await league.publish_coupon(deadline=deadline, matchday=6)

    assert await close_and_get_signs(league, coupon) == {"Piero": "222"}


async def test_column_on_a_later_coupon_is_not_a_source(league, player, open_coupon):
    await player.submit_column(open_coupon, "1X2")

    coupon = await publish_coupon_closing_in(league, timedelta(hours=1))

    assert await close_and_get_signs(league, coupon) == {}


async def test_column_in_another_category_is_not_a_source(league, player):
    category = await league.create_resource("/categories", name="Serie B")
    await league.play_matchday({player: "111"}, "111")
    await league.play_matchday({player: "222"}, "111", categoryId=category["id"])

    assert await close_and_get_signs(league, await league.publish_coupon()) == {"Piero": "111"}


async def test_source_skips_a_coupon_on_which_the_member_has_no_column(league, player):
    await league.play_matchday({player: "1X2"}, "111")
    await league.update_member(player, active=False)
    await league.play_matchday({}, "111")
    await league.update_member(player, active=True)

    assert await close_and_get_signs(league, await league.publish_coupon()) == {"Piero": "1X2"}


async def test_10_then_8_then_10_matches_leaves_the_last_two_picks_empty(league, player):
    await league.play_matchday({player: "1X21X21X21"}, "1" * 10)
    await league.play_matchday({}, "1" * 8)

    coupon = await league.play_matchday({}, "1" * 10)

    picks = (await get_columns_by_name(league, coupon))["Piero"]["picks"]
    match_ids = list_values(coupon["matches"][:8], "id")
    assert list_values(picks, "matchId", "sign") == list(zip(match_ids, "1X21X21X", strict=True))


async def test_empty_pick_scores_0(league, player):
    await league.play_matchday({player: "1"}, "1")

    coupon = await league.play_matchday({}, "111")

    assert (await get_columns_by_name(league, coupon))["Piero"]["points"] == 1
