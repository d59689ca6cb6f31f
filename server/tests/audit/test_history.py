from datetime import datetime, timedelta

import pytest

from tests.helpers import leave_league, list_values, move_deadline


async def list_events(league, user=None):
    return (await league.get_json("/history", user))["events"]


async def test_player_reads_who_published_a_coupon_and_when(league, player, open_coupon):
    [event] = await list_events(league, player)

    assert (event["kind"], event["actor"]["displayName"]) == ("coupon_published", "Olga")
    assert (event["details"]["matchday"], event["createdAt"]) == (1, open_coupon["publishedAt"])


async def test_moved_deadline_is_recorded_with_both_times(api, league, player, open_coupon):
    deadline = api.clock.now() + timedelta(days=2)

    await move_deadline(league, open_coupon, deadline)

    [event, _] = await list_events(league, player)
    assert event["kind"] == "deadline_moved"
    assert event["details"]["oldDeadline"] == open_coupon["deadline"]
    assert datetime.fromisoformat(event["details"]["newDeadline"]) == deadline


async def test_coupon_changes_are_listed_newest_first(league, organizer, player, open_coupon):
    path = f"/coupons/{open_coupon['id']}"

    await organizer.patch(path, matches=[{"homeTeamName": "Inter", "awayTeamName": "Milan"}])
    await organizer.post(f"{path}/withdraw")

    kinds = list_values(await list_events(league, player), "kind")
    assert kinds == ["coupon_withdrawn", "matches_changed", "coupon_published"]


async def test_draft_changes_are_not_recorded(api, league):
    draft = await league.create_draft()

    await move_deadline(league, draft, api.clock.now() + timedelta(days=2))

    assert await list_events(league) == []


@pytest.mark.parametrize("old_result", ["X", "void", "postponed"])
async def test_correction_is_recorded_with_the_old_and_new_sign(league, player, old_result):
    coupon = await league.play_matchday({}, ["1", old_result, "2"])

    await league.confirm_results(coupon, "112")

    events = await list_events(league, player)
    corrections = [event["details"] for event in events if event["kind"] == "result_corrected"]
    assert list_values(corrections, "homeTeamName", "oldResult", "newResult") == [
        ("Casa 2", old_result, "1")
    ]


async def test_repeated_confirm_is_recorded_once(league):
    coupon = await league.play_matchday({}, "1X2")

    await league.confirm_results(coupon, "1X2")

    kinds = list_values(await list_events(league), "kind")
    assert kinds == ["results_confirmed", "coupon_published"]


async def test_every_member_change_is_recorded(league, player):
    for changes in ({"role": "organizer"}, {"role": "player"}, {"active": False}, {"active": True}):
        await league.update_member(player, **changes)
    await leave_league(league, player)

    assert list_values(await list_events(league), "kind") == [
        "member_left",
        "member_readmitted",
        "member_removed",
        "member_demoted",
        "member_promoted",
    ]


async def test_member_change_names_the_actor_and_the_subject(league, player):
    await league.update_member(player, role="organizer")

    [event] = await list_events(league)

    assert list_values([event["actor"], event["subject"]], "displayName") == ["Olga", "Piero"]


async def test_events_of_a_deleted_account_stay_without_a_name(league, player, open_coupon):
    await league.organizer.delete("/me")

    [*_, event] = await list_events(league, player)

    assert (event["kind"], event["actor"]["displayName"]) == ("coupon_published", None)


async def test_late_joiner_sees_no_event_of_an_earlier_coupon(league, closed_coupon):
    late_joiner = await league.add_player("Tardivo")

    await league.confirm_results(closed_coupon, "1X2")

    assert await list_events(league, late_joiner) == []


async def test_history_has_no_event_of_another_league(league, other_league):
    await other_league.publish_coupon()

    assert await list_events(league) == []


async def test_pages_list_each_event_once(league):
    coupon = await league.play_matchday({}, "1" * 20)
    for sign in "X21":
        await league.confirm_results(coupon, sign * 20)

    first_page = await league.get_json("/history")
    last_page = await league.get_json("/history", cursor=first_page["nextCursor"])

    event_ids = list_values(first_page["events"] + last_page["events"], "id")
    assert len(event_ids) == len(set(event_ids)) == 2 + 3 * 20
    assert last_page["nextCursor"] is None
