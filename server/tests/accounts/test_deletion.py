from sqlalchemy import text

from tests.helpers import (
    close_and_get_signs,
    count_table_rows,
    get_error,
    list_standings,
    list_values,
)
from tredici.database import open_transaction
from tredici.leagues.models import League
from tredici_dev.league_driver import create_league


async def list_tables_containing(api, *values):
    """Search every row of every table in the database, ignoring case."""
    table_names = []
    async with open_transaction(api.runtime.engine) as db:
        all_names = text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        for name in await db.scalars(all_names):
            rows = await db.scalars(text(f'SELECT lower(t::text) FROM "{name}" t'))
            if any(value.lower() in row for row in rows for value in values):
                table_names.append(name)
    return table_names


async def test_no_table_holds_a_deleted_accounts_name_email_or_id(api, league, player):
    user = await api.sign_up_user("Zebedeo", "cancellami@example.com")
    user_id = (await user.get_json("/me"))["id"]
    own_league = await create_league(api, user)
    await own_league.join_league(player)
    await own_league.play_matchday({user: "1X2"}, "1X2")
    await league.join_league(user)
    await league.update_member(user, role="organizer")
    await user.submit_column(await league.publish_coupon(), "111")
    await api.post("/auth/login", email=user.email, password="wrong-password")
    await api.post("/auth/forgot-password", email=user.email)
    assert "users" in await list_tables_containing(api, "Zebedeo")

    await user.delete("/me")

    assert await list_tables_containing(api, "Zebedeo", "cancellami", user_id) == []


async def test_deletion_revokes_every_session(api, player):
    sessions = [player, await api.log_in(player.email)]

    response = await player.delete("/me")

    assert response.status_code == 204
    assert [(await session.get("/me")).status_code for session in sessions] == [401, 401]


async def test_deleted_address_signs_up_again_with_no_league(api, player):
    await player.delete("/me")

    user = await api.sign_up_user("Piero", player.email)

    assert await user.get_json("/leagues") == []


async def test_deleted_account_leaves_the_standings(league, organizer, player):
    await league.play_matchday({player: "11", organizer: "1X"}, "11")
    await list_standings(league)

    await player.delete("/me")

    assert await list_standings(league, "rank") == [("Olga", 1)]


async def test_deleted_account_leaves_the_register(league, player):
    await player.delete("/me")

    assert list_values(await league.get_json("/members"), "displayName") == ["Olga"]


async def test_deleted_account_of_a_removed_member_leaves_the_standings(league, player):
    await league.update_member(player, active=False)
    await list_standings(league)

    await player.delete("/me")

    assert await list_standings(league) == ["Olga"]


async def test_past_column_keeps_its_player_id_without_a_name(league, organizer, player):
    player_id = await league.get_player_id(player)
    coupon = await league.play_matchday({player: "1X2"}, "1X1")

    await player.delete("/me")

    columns = await organizer.get_json(f"/coupons/{coupon['id']}/columns")
    assert list_values(columns, "playerId", "displayName", "points") == [(player_id, None, 2)]


async def test_deletion_discards_the_column_on_an_open_coupon(league, player, open_coupon):
    await player.submit_column(open_coupon, "1X2")

    await player.delete("/me")

    assert await close_and_get_signs(league, open_coupon) == {}


async def test_deletion_before_the_closing_job_keeps_the_column(league, player, closed_coupon):
    await player.delete("/me")

    assert await close_and_get_signs(league, closed_coupon) == {"Olga": "1X2", None: "122"}


async def test_deleted_account_cannot_be_readmitted(league, organizer, player):
    player_id = await league.get_player_id(player)
    await player.delete("/me")

    response = await organizer.patch(f"/members/{player_id}", active=True)

    assert get_error(response) == (404, "not_found")


async def test_last_organizer_is_replaced_by_the_longest_standing_active_member(league, player):
    successor = await league.add_player("Zeno")
    await league.add_player("Anna")
    await league.update_member(player, active=False)

    await league.organizer.delete("/me")

    members = await league.get_json("/members", successor)
    roles = dict(list_values(members, "displayName", "role"))
    assert roles == {"Zeno": "organizer", "Anna": "player", "Piero": "player"}


async def test_nobody_is_promoted_while_an_organizer_remains(league, organizer, player):
    await league.update_member(await league.add_player("Anna"), role="organizer")

    await organizer.delete("/me")

    assert list_values(await player.get_json("/leagues"), "role") == ["player"]


async def test_successor_is_not_taken_from_another_league(league, organizer, other_league):
    successor = await league.add_player("Zeno")

    await organizer.delete("/me")

    assert list_values(await successor.get_json("/leagues"), "role") == ["organizer"]


async def test_league_with_no_active_member_is_deleted(api, league, organizer, player):
    await league.play_matchday({organizer: "1X2", player: "111"}, "1X2")
    await league.publish_coupon()
    await league.update_member(player, active=False)

    response = await organizer.delete("/me")

    assert response.status_code == 204
    assert await count_table_rows(api, League) == 0
