import pytest

from tests.helpers import list_values, save_result

PATH = "/dashboards/organizer"


async def get_submission_progress(league):
    [progress] = (await league.get_json(PATH))["openCoupons"]
    return list_values(progress["missingPlayers"], "displayName"), progress["recipientCount"]


async def list_awaiting_results(league, *keys):
    return list_values((await league.get_json(PATH))["awaitingResults"], *keys)


async def test_dashboard_has_the_invite_code(league):
    assert (await league.get_json(PATH))["inviteCode"] == league.invite_code


async def test_dashboard_counts_only_this_leagues_rows(league, other_league, open_coupon):
    await other_league.publish_coupon()

    dashboard = await league.get_json(PATH)

    expected_counts = {"couponCount": 1, "memberCount": 2, "teamCount": 6, "categoryCount": 1}
    assert {key: dashboard[key] for key in expected_counts} == expected_counts


async def test_dashboard_lists_who_has_not_submitted(league, organizer, open_coupon):
    await league.get_json(PATH)

    await organizer.submit_column(open_coupon, "1X2")

    assert await get_submission_progress(league) == (["Piero"], 2)


async def test_late_joiners_and_removed_members_are_not_missing(league, player, open_coupon):
    await league.add_player("Tardivo")
    await league.update_member(player, active=False)

    assert await get_submission_progress(league) == (["Olga"], 1)


async def test_dashboard_lists_drafts(league, open_coupon):
    draft = await league.create_draft()

    assert list_values((await league.get_json(PATH))["drafts"], "id") == [draft["id"]]


async def test_closed_coupon_awaits_its_remaining_results(league, closed_coupon):
    await save_result(league, closed_coupon, 0, "1")

    assert await list_awaiting_results(league, "resultCount", "matchCount") == [(1, 3)]


async def test_postponed_match_stays_on_the_to_do_list(league):
    await league.play_matchday({}, ["1", "postponed"])

    assert await list_awaiting_results(league, "status", "postponedCount") == [("scored", 1)]


async def test_postponed_match_stays_on_the_to_do_list_in_the_next_season(league):
    coupon = await league.play_matchday({}, ["1", "postponed"])

    await league.create_resource("/seasons", name="Seconda")

    assert await list_awaiting_results(league, "id") == [coupon["id"]]


@pytest.mark.parametrize("result", ["2", "void"])
async def test_postponed_match_leaves_the_to_do_list_with_its_result(league, result):
    coupon = await league.play_matchday({}, ["1", "postponed"])

    await league.confirm_results(coupon, ["1", result])

    assert await list_awaiting_results(league, "id") == []


async def test_coupon_dashboard_counts_the_submitted_columns(organizer, player, open_coupon):
    await player.submit_column(open_coupon, "1X2")

    dashboard = await organizer.get_json(f"/dashboards/coupons/{open_coupon['id']}")

    assert dashboard["columnCount"] == 1


async def test_editor_offers_import_with_a_fixture_source(league):
    assert (await league.get_json("/dashboards/editor"))["hasFixtureSource"] is True


async def test_league_with_only_a_draft_has_published_no_coupon(league):
    await league.create_draft()

    assert (await league.get_json("/dashboards/organizer"))["hasPublishedCoupon"] is False
