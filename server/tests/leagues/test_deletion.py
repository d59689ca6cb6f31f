from tests.helpers import count_table_rows, get_error, list_values
from tredici.coupons.models import CouponColumn


async def test_only_member_deletes_the_league(league, organizer):
    response = await organizer.delete(f"/leagues/{league.id}")

    assert response.status_code == 204
    assert await organizer.get_json("/leagues") == []


async def test_league_with_another_active_member_returns_409(league, organizer, player):
    response = await organizer.delete(f"/leagues/{league.id}")

    assert get_error(response) == (409, "league_has_members")


async def test_player_gets_403(league, player):
    assert get_error(await player.delete(f"/leagues/{league.id}")) == (403, "not_an_organizer")


async def test_deletion_erases_the_columns_of_inactive_members(api, league, organizer, player):
    await league.play_matchday({player: "1X2"}, "1X2")
    await league.update_member(player, active=False)

    await organizer.delete(f"/leagues/{league.id}")

    assert await count_table_rows(api, CouponColumn) == 0


async def test_deletion_keeps_the_other_leagues_of_the_user(league, other_league, organizer):
    await other_league.join_league(organizer)

    await organizer.delete(f"/leagues/{league.id}")

    assert list_values(await organizer.get_json("/leagues"), "id") == [other_league.id]
