import asyncio

import pytest

from tests.helpers import (
    close_and_get_signs,
    get_error,
    leave_league,
    list_standings,
)


async def remove_member(league, user):
    await league.update_member(user, active=False)


@pytest.fixture(params=[remove_member, leave_league])
def end_membership(request):
    return request.param


async def test_promoted_member_can_read_the_register(league, player):
    await league.update_member(player, role="organizer")

    assert (await player.get("/members", leagueId=league.id)).status_code == 200


async def test_demoted_organizer_cannot_read_the_register(league, organizer, player):
    await league.update_member(player, role="organizer")

    await league.update_member(organizer, role="player")

    response = await organizer.get("/members", leagueId=league.id)
    assert get_error(response) == (403, "not_an_organizer")


@pytest.mark.parametrize("changes", [{"role": "player"}, {"active": False}])
async def test_last_organizer_cannot_be_demoted_or_removed(league, organizer, player, changes):
    members = await league.get_json("/members")

    response = await organizer.patch(f"/members/{await league.get_player_id(organizer)}", **changes)

    assert get_error(response) == (409, "last_organizer")
    assert await league.get_json("/members") == members


async def test_last_organizer_cannot_leave(league, organizer, player):
    response = await organizer.post(f"/leagues/{league.id}/leave")

    assert get_error(response) == (409, "last_organizer")


async def test_removed_organizer_does_not_count_as_an_organizer(league, organizer, player):
    await league.update_member(player, role="organizer")
    await remove_member(league, player)

    response = await organizer.post(f"/leagues/{league.id}/leave")

    assert get_error(response) == (409, "last_organizer")


async def test_organizer_of_another_league_does_not_count(league, organizer, other_league):
    response = await organizer.post(f"/leagues/{league.id}/leave")

    assert get_error(response) == (409, "last_organizer")


async def test_one_of_two_organizers_who_leave_at_once_stays(league, organizer, player):
    await league.update_member(player, role="organizer")
    path = f"/leagues/{league.id}/leave"

    responses = await asyncio.gather(organizer.post(path), player.post(path))

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_former_member_loses_access(league, player, end_membership):
    await end_membership(league, player)

    assert get_error(await player.get("/standings", leagueId=league.id)) == (403, "not_a_member")


async def test_league_is_not_listed_for_a_former_member(league, player, end_membership):
    await end_membership(league, player)

    assert await player.get_json("/leagues") == []


async def test_former_member_loses_their_open_column(league, player, open_coupon, end_membership):
    await player.submit_column(open_coupon, "1X2")

    await end_membership(league, player)

    assert await close_and_get_signs(league, open_coupon) == {}


async def test_former_member_keeps_a_closed_column(league, player, closed_coupon, end_membership):
    await end_membership(league, player)

    assert (await close_and_get_signs(league, closed_coupon))["Piero"] == "122"


async def test_former_member_gets_no_carried_over_column(league, player, end_membership):
    await league.play_matchday({player: "1X2"}, "1X2")
    coupon = await league.publish_coupon()

    await end_membership(league, player)

    assert await close_and_get_signs(league, coupon) == {}


async def test_former_member_keeps_an_inactive_standings_row(league, player, end_membership):
    await league.play_matchday({player: "1X2"}, "1X2")

    await end_membership(league, player)

    rows = await list_standings(league, "points", "active")
    assert rows == [("Piero", 3, False), ("Olga", 0, True)]


async def test_removal_keeps_the_open_column_in_another_league(league, other_league, player):
    await other_league.join_league(player)
    coupon = await other_league.publish_coupon()
    await player.submit_column(coupon, "1X2")

    await remove_member(league, player)

    assert await close_and_get_signs(other_league, coupon) == {"Piero": "1X2"}


async def test_readmitted_member_can_submit(league, player, open_coupon):
    await remove_member(league, player)

    await league.update_member(player, active=True)

    assert (await player.submit_column(open_coupon, "1X2")).status_code == 200


async def test_readmitted_organizer_returns_as_a_player(league, player):
    await league.update_member(player, role="organizer")
    await remove_member(league, player)

    member = await league.update_member(player, active=True)

    assert member["role"] == "player"


async def test_organizer_cannot_readmit_a_member_who_left(league, organizer, player):
    await leave_league(league, player)

    response = await organizer.patch(f"/members/{await league.get_player_id(player)}", active=True)

    assert get_error(response) == (409, "member_left")


async def test_removed_member_cannot_be_promoted(league, organizer, player):
    member = await league.update_member(player, active=False)

    response = await organizer.patch(f"/members/{member['playerId']}", role="organizer")

    assert get_error(response) == (409, "member_inactive")
