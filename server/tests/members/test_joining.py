import asyncio

import pytest

from tests.helpers import close_and_get_signs, get_error, leave_league, list_values


@pytest.fixture
async def user(api):
    return await api.create_user("Anna")


async def test_invite_code_makes_the_user_a_player(league, user):
    response = await user.post("/leagues/join", code=league.invite_code)

    assert (response.status_code, response.json()["id"]) == (200, league.id)
    assert list_values(await user.get_json("/leagues"), "role") == ["player"]


async def test_invite_code_ignores_case_and_spaces(league, user):
    code = league.invite_code.lower()

    response = await user.post("/leagues/join", code=f" {code[:3]} {code[3:]} ")

    assert response.status_code == 200


@pytest.mark.parametrize("code", ["000000", "", "ABC", "%"])
async def test_invalid_invite_code_returns_404(league, user, code):
    assert get_error(await user.post("/leagues/join", code=code)) == (404, "invalid_invite_code")


async def test_joining_twice_changes_nothing(league, organizer):
    members = await league.get_json("/members")

    await league.join_league(organizer)

    assert await league.get_json("/members") == members


async def test_concurrent_joins_create_one_membership(league, user):
    await asyncio.gather(league.join_league(user), league.join_league(user))

    assert list_values(await league.get_json("/members"), "displayName") == ["Anna", "Olga"]


async def test_invite_code_does_not_readmit_a_removed_member(league, player):
    await league.update_member(player, active=False)

    response = await player.post("/leagues/join", code=league.invite_code)

    assert get_error(response) == (403, "member_removed")


async def test_member_who_left_rejoins_with_their_points(league, player):
    await league.play_matchday({player: "1X2"}, "1X2")
    await leave_league(league, player)

    await league.join_league(player)

    assert (await league.get_json("/standings", player))["position"]["points"] == 3


async def test_rejoining_before_the_closing_job_gives_no_carried_over_column(league, player):
    await league.play_matchday({player: "1X2"}, "1X2")
    coupon = await league.publish_coupon()
    await leave_league(league, player)
    league.pass_deadline(coupon)

    await league.join_league(player)

    assert await close_and_get_signs(league, coupon) == {}


async def test_invite_preview_names_the_league(league, player, user):
    response = await user.post("/leagues/join/preview", code=league.invite_code)

    [expected_name] = list_values(await player.get_json("/leagues"), "name")
    assert response.json() == {"leagueName": expected_name, "memberCount": 2}


async def test_invite_preview_does_not_join(league, user):
    await user.post("/leagues/join/preview", code=league.invite_code)

    assert await user.get_json("/leagues") == []


async def test_failed_invite_previews_count_as_failed_invite_codes(league, user):
    for _ in range(10):
        await user.post("/leagues/join/preview", code="000000")

    response = await user.post("/leagues/join", code=league.invite_code)

    assert get_error(response) == (429, "too_many_attempts")
