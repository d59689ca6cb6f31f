from datetime import datetime

from tests.helpers import leave_league, list_values


async def get_member(league, user):
    members = await league.get_json("/members")
    return next(member for member in members if member["displayName"] == user.display_name)


async def test_register_lists_active_members_first_then_by_name(league, player):
    await league.update_member(await league.add_player("Anna"), active=False)
    await leave_league(league, await league.add_player("Bruno"))

    members = await league.get_json("/members")

    assert list_values(members, "displayName", "role", "active", "removed") == [
        ("Olga", "organizer", True, False),
        ("Piero", "player", True, False),
        ("Anna", "player", False, True),
        ("Bruno", "player", False, False),
    ]


async def test_register_shows_the_join_time(api, league):
    api.clock.freeze_time(api.clock.now())

    member = await get_member(league, await league.add_player("Anna"))

    assert datetime.fromisoformat(member["joinedAt"]) == api.clock.now()


async def test_streak_counts_carried_over_columns_since_the_last_submission(league, player):
    for columns in ({player: "1"}, {}, {player: "X"}, {}, {}):
        await league.play_matchday(columns, "1")

    assert (await get_member(league, player))["carriedOverStreak"] == 2


async def test_submission_on_an_open_coupon_resets_the_streak(league, player):
    for columns in ({player: "1"}, {}):
        await league.play_matchday(columns, "1")

    await player.submit_column(await league.publish_coupon(), "1X2")

    assert (await get_member(league, player))["carriedOverStreak"] == 0
