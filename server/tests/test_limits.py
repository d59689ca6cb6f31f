import json
from uuid import UUID, uuid4

from sqlalchemy import insert

from tests.helpers import count_table_rows, get_error
from tredici.auth.models import User
from tredici.categories.models import Category
from tredici.database import open_transaction
from tredici.leagues.models import League, Player, Role
from tredici.leagues.service import create_league
from tredici.teams.models import Team

MAX_BODY_BYTES = 256 * 1024
KIT = {"primary_color": "#000000", "secondary_color": "#FFFFFF"}


async def insert_rows(api, model, rows):
    async with open_transaction(api.runtime.engine) as db:
        await db.execute(insert(model), rows)


async def insert_named_rows(league, model, row_count, **values):
    rows = [
        {**values, "league_id": league.id, "name": f"Nome {index}"} for index in range(row_count)
    ]
    await insert_rows(league.api, model, rows)


async def insert_members(league, member_count):
    now = league.api.clock.now()
    account = {"password_hash": "", "display_name": "Socio", "created_at": now}
    users = [
        {**account, "id": uuid4(), "email": f"{uuid4()}@example.com"} for _ in range(member_count)
    ]
    membership = {"league_id": league.id, "role": Role.PLAYER, "joined_at": now}
    await insert_rows(league.api, User, users)
    await insert_rows(league.api, Player, [{**membership, "user_id": user["id"]} for user in users])


async def create_user_with_leagues(api, league_count):
    user = await api.create_user("Anna")
    user_id = UUID((await user.get_json("/me"))["id"])
    async with open_transaction(api.runtime.engine) as db:
        for index in range(league_count):
            await create_league(db, user_id, f"Lega {index}", api.clock.now())
    return user


async def post_league_body(user, content):
    headers = {"Authorization": f"Bearer {user.token}", "Content-Type": "application/json"}
    return await user.client.post("/leagues", content=content, headers=headers)


def build_league_body(byte_count):
    return json.dumps({"name": "Circolo"}).encode().ljust(byte_count)


async def post_pasted_text(league, length):
    text = "Inter - Milan".ljust(length)
    return await league.organizer.post("/fixtures/parse", leagueId=league.id, text=text)


def assert_limit_error(response, status, code, limit):
    assert get_error(response) == (status, code)
    assert limit in response.json()["detail"]


async def test_league_has_at_most_1000_members(api, league):
    await insert_members(league, 998)
    await league.add_player("Millesimo")
    user = await api.create_user("Anna")

    response = await user.post("/leagues/join", code=league.invite_code)

    assert_limit_error(response, 409, "member_limit_reached", "1000 members")
    assert await count_table_rows(api, Player) == 1000


async def test_readmission_into_a_full_league_returns_409(league, organizer, player):
    member = await league.update_member(player, active=False)
    await insert_members(league, 998)
    await league.add_player("Millesimo")

    response = await organizer.patch(f"/members/{member['playerId']}", active=True)

    assert get_error(response) == (409, "member_limit_reached")


async def test_league_has_at_most_500_teams(api, league, organizer):
    await insert_named_rows(league, Team, 499, **KIT)
    await league.create_resource("/teams", name="Ultima")

    response = await organizer.post("/teams", leagueId=league.id, name="Virtus")

    assert_limit_error(response, 409, "team_limit_reached", "500 teams")
    assert await count_table_rows(api, Team) == 500


async def test_coupon_cannot_create_teams_past_the_limit(api, league, organizer):
    await insert_named_rows(league, Team, 499, **KIT)

    response = await organizer.post("/coupons", **league.build_coupon_body(match_count=1))

    assert get_error(response) == (409, "team_limit_reached")
    assert await count_table_rows(api, Team) == 499


async def test_league_has_at_most_50_categories(api, league, organizer):
    await insert_named_rows(league, Category, 48)
    await league.create_resource("/categories", name="Ultima")

    response = await organizer.post("/categories", leagueId=league.id, name="Amatori")

    assert_limit_error(response, 409, "category_limit_reached", "50 categories")
    assert await count_table_rows(api, Category) == 50


async def test_user_creates_at_most_50_leagues(api):
    user = await create_user_with_leagues(api, 50)

    response = await user.post("/leagues", name="Circolo")

    assert_limit_error(response, 409, "league_limit_reached", "50 leagues")
    assert await count_table_rows(api, League) == 50


async def test_user_with_50_leagues_cannot_join_another(api, league):
    user = await create_user_with_leagues(api, 50)

    response = await user.post("/leagues/join", code=league.invite_code)

    assert get_error(response) == (409, "league_limit_reached")


async def test_pasted_text_of_20000_characters_is_accepted(league):
    assert (await post_pasted_text(league, 20_000)).status_code == 200


async def test_pasted_text_over_20000_characters_returns_422(league):
    response = await post_pasted_text(league, 20_001)

    assert_limit_error(response, 422, "invalid_input", "20000 characters")


async def test_body_of_256_kb_is_accepted(organizer):
    response = await post_league_body(organizer, build_league_body(MAX_BODY_BYTES))

    assert response.status_code == 201


async def test_body_over_256_kb_returns_413(organizer):
    response = await post_league_body(organizer, build_league_body(MAX_BODY_BYTES + 1))

    assert_limit_error(response, 413, "body_too_large", "256 KB")
    assert await organizer.get_json("/leagues") == []


async def test_chunked_body_is_not_read_past_the_limit(organizer):
    chunks = [b" " * 1024] * 1000

    async def stream_chunks():
        while chunks:
            yield chunks.pop()

    response = await post_league_body(organizer, stream_chunks())

    assert (response.status_code, len(chunks)) == (413, 1000 - 257)
