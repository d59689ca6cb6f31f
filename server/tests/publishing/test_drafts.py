import pytest

from tests.helpers import get_error, get_field_error, list_values

DERBY = {"homeTeamName": "Inter", "awayTeamName": "Milan"}


async def post_draft(league, **overrides):
    return await league.organizer.post("/coupons", **league.build_coupon_body(**overrides))


def list_team_names(coupon):
    return [(match["homeTeam"]["name"], match["awayTeam"]["name"]) for match in coupon["matches"]]


async def test_new_coupon_is_a_draft_with_ordered_matches_and_no_results(league):
    response = await post_draft(league, match_count=2)

    draft = response.json()
    assert (response.status_code, draft["status"]) == (201, "draft")
    assert list_values(draft["matches"], "order", "result") == [(1, None), (2, None)]


async def test_match_takes_team_ids(league):
    home_team = await league.create_resource("/teams", name="Roma")
    away_team = await league.create_resource("/teams", name="Lazio")

    draft = await league.create_draft(
        matches=[{"homeTeamId": home_team["id"], "awayTeamId": away_team["id"]}]
    )

    assert list_team_names(draft) == [("Roma", "Lazio")]


async def test_team_names_create_only_the_missing_teams(league):
    await league.create_resource("/teams", name="INTER")

    await league.create_draft(matches=[DERBY, {"homeTeamName": "milan", "awayTeamName": "Roma"}])

    assert list_values(await league.get_json("/teams"), "name") == ["INTER", "Milan", "Roma"]


async def test_refused_draft_creates_no_team(league):
    await post_draft(league, matches=[DERBY, {"homeTeamName": "Roma", "awayTeamName": "Roma"}])

    assert await league.get_json("/teams") == []


async def test_team_may_appear_twice_on_a_coupon(league):
    assert (await post_draft(league, matches=[DERBY, DERBY])).status_code == 201


async def test_match_of_a_team_against_itself_returns_422(league):
    response = await post_draft(league, matches=[{"homeTeamName": "Roma", "awayTeamName": "ROMA"}])

    assert get_error(response) == (422, "same_teams")


async def test_match_with_one_team_returns_422(league):
    response = await post_draft(league, matches=[DERBY, {"homeTeamName": "Roma"}])

    assert get_field_error(response) == (422, "matches.1")


@pytest.mark.parametrize(
    ("match_count", "expected_status"), [(0, 422), (1, 201), (20, 201), (21, 422)]
)
async def test_coupon_has_1_to_20_matches(league, match_count, expected_status):
    assert (await post_draft(league, match_count=match_count)).status_code == expected_status


@pytest.mark.parametrize(
    ("matchday", "expected_status"), [(0, 422), (1, 201), (999, 201), (1000, 422)]
)
async def test_matchday_is_from_1_to_999(league, matchday, expected_status):
    assert (await post_draft(league, matchday=matchday)).status_code == expected_status


async def test_duplicate_matchday_in_a_category_returns_409(league):
    await league.create_draft(matchday=7)

    assert get_error(await post_draft(league, matchday=7)) == (409, "duplicate_matchday")


async def test_another_category_may_repeat_a_matchday(league):
    category = await league.create_resource("/categories", name="Serie B")
    await league.create_draft(matchday=7)

    response = await post_draft(league, matchday=7, categoryId=category["id"])

    assert response.status_code == 201


async def test_deadline_is_returned_in_utc(league):
    draft = await league.create_draft(deadline="2030-07-06T15:00:00+02:00")

    assert draft["deadline"] == "2030-07-06T13:00:00Z"


async def test_deadline_without_an_offset_returns_422(league):
    response = await post_draft(league, deadline="2030-07-06T15:00:00")

    assert get_field_error(response) == (422, "deadline")


async def test_every_field_of_a_draft_can_change(league, organizer):
    category = await league.create_resource("/categories", name="Serie B")
    path = f"/coupons/{(await league.create_draft())['id']}"
    deadline = "2030-07-06T13:00:00Z"

    await organizer.patch(
        path, categoryId=category["id"], matchday=9, deadline=deadline, matches=[DERBY]
    )

    draft = await organizer.get_json(path)
    assert (draft["category"], draft["matchday"], draft["deadline"]) == (category, 9, deadline)
    assert list_team_names(draft) == [("Inter", "Milan")]


async def test_changing_a_draft_to_a_used_matchday_returns_409(league, organizer):
    await league.create_draft(matchday=7)
    draft = await league.create_draft(matchday=8)

    response = await organizer.patch(f"/coupons/{draft['id']}", matchday=7)

    assert get_error(response) == (409, "duplicate_matchday")


async def test_draft_is_deleted(league, organizer):
    draft = await league.create_draft()

    response = await organizer.delete(f"/coupons/{draft['id']}")

    assert response.status_code == 204
    assert await league.get_json("/coupons") == []


async def test_deleting_a_published_coupon_returns_409(organizer, open_coupon):
    response = await organizer.delete(f"/coupons/{open_coupon['id']}")

    assert get_error(response) == (409, "coupon_not_draft")
