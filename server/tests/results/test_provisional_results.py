from tests.helpers import get_columns_by_name, get_error, list_values, save_result


async def test_saved_results_tint_picks_and_give_provisional_points(league, closed_coupon):
    await save_result(league, closed_coupon, 0, "1")
    await save_result(league, closed_coupon, 1, "X")

    column = (await get_columns_by_name(league, closed_coupon))["Piero"]

    assert list_values(column["picks"], "outcome") == ["correct", "wrong", "pending"]
    assert column["points"] == 1


async def test_saved_result_ranks_the_day(league, player, closed_coupon):
    await save_result(league, closed_coupon, 1, "2")

    columns = await player.get_json(f"/coupons/{closed_coupon['id']}/columns")

    assert list_values(columns, "displayName", "rank") == [("Piero", 1), ("Olga", 2)]


async def test_saving_every_result_does_not_change_the_standings(league, closed_coupon):
    standings = await league.get_json("/standings")

    responses = [await save_result(league, closed_coupon, index, "1") for index in range(3)]

    assert responses[-1].json()["status"] == "closed"
    assert await league.get_json("/standings") == standings


async def test_cleared_result_restores_the_columns(league, closed_coupon):
    columns = await get_columns_by_name(league, closed_coupon)
    await save_result(league, closed_coupon, 0, "1")

    await save_result(league, closed_coupon, 0, None)

    assert await get_columns_by_name(league, closed_coupon) == columns


async def test_result_saved_before_the_closing_job_scores_carried_over_columns(league, player):
    await league.play_matchday({player: "1X2"}, "1X2")
    coupon = await league.publish_coupon()
    league.pass_deadline(coupon)

    await save_result(league, coupon, 0, "1")

    assert (await get_columns_by_name(league, coupon))["Piero"]["points"] == 1


async def test_saving_a_result_before_the_deadline_returns_409(league, open_coupon):
    assert get_error(await save_result(league, open_coupon, 0, "1")) == (409, "coupon_not_closed")


async def test_saving_one_result_of_a_scored_coupon_returns_409(league):
    coupon = await league.play_matchday({}, "1X2")

    assert get_error(await save_result(league, coupon, 0, "2")) == (409, "coupon_scored")
