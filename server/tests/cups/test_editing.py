import pytest

from tests.cups.readers import get_cup, list_entrant_names
from tests.helpers import get_error, get_field_error
from tredici.cups import editing
from tredici_dev.drivers import parse_response


@pytest.fixture
def body(league):
    return {
        "leagueId": league.id,
        "categoryId": league.category_id,
        "name": "Coppa d’inverno",
        "admitAfterMatchday": 1,
        "admitTopN": 8,
        "groupCount": 2,
        "groupSize": 4,
        "qualifiersPerGroup": 2,
    }


TWO_PLAYER_RULES = {"admitTopN": 2, "groupCount": 1, "groupSize": 2}


async def test_new_cup_has_its_whole_schedule_without_players_or_coupons(organizer, body):
    response = await organizer.post("/cups", **body)

    cup = response.json()
    assert (response.status_code, cup["status"], cup["entrants"]) == (201, "setup", [])
    assert cup["roundKinds"] == ["group", "group", "group", "semifinal", "final"]
    assert [(tie["playerA"], tie["couponId"]) for tie in cup["ties"]] == [(None, None)] * 15


async def test_semifinal_placeholders_name_group_positions(organizer, body):
    semifinal = (await organizer.post("/cups", **body)).json()["ties"][12]

    assert semifinal["slotA"] == {"kind": "group", "groupNo": 1, "position": 1}
    assert semifinal["slotB"] == {"kind": "group", "groupNo": 2, "position": 2}


async def test_final_placeholders_name_the_semifinals(organizer, body):
    final = (await organizer.post("/cups", **body)).json()["ties"][-1]

    assert final["slotB"] == {"kind": "winner", "roundKind": "semifinal", "position": 2}


@pytest.mark.parametrize("change", [{"admitTopN": 9}, {"qualifiersPerGroup": 10**30}])
async def test_invalid_rules_return_422(organizer, body, change):
    response = await organizer.post("/cups", **body | change)

    assert get_error(response) == (422, "invalid_cup_rules")


@pytest.mark.parametrize("path", ["/cups", "/cups/preview"])
async def test_category_of_another_league_returns_422(organizer, body, other_league, path):
    response = await organizer.post(path, **body | {"categoryId": other_league.category_id})

    assert get_field_error(response) == (422, "categoryId")


async def test_cup_beyond_the_season_limit_returns_409(organizer, body, cup, monkeypatch):
    monkeypatch.setattr(editing, "MAX_CUPS_PER_SEASON", 1)

    response = await organizer.post("/cups", **body)

    assert get_error(response) == (409, "cup_limit_reached")


async def test_edit_during_setup_rebuilds_the_schedule(organizer, body, cup):
    await organizer.put(f"/cups/{cup['id']}", **body)

    cup = await get_cup(organizer, cup)
    assert (cup["name"], len(cup["ties"])) == ("Coppa d’inverno", 15)


async def test_each_cup_of_a_league_has_its_own_schedule(organizer, body, cup):
    larger_cup = parse_response(await organizer.post("/cups", **body))

    views = [await get_cup(organizer, cup), await get_cup(organizer, larger_cup)]

    assert [len(view["ties"]) for view in views] == [2, 15]


async def test_edit_after_admission_returns_409(league, organizer, player, body, cup):
    await league.play_matchday({}, "111")

    response = await organizer.put(f"/cups/{cup['id']}", **body)

    assert get_error(response) == (409, "cup_started")


async def test_shrinking_a_cup_with_too_few_members_starts_it(league, organizer, player, body):
    cup = (await organizer.post("/cups", **body)).json()
    await league.play_matchday({player: "111"}, "111")

    response = await organizer.put(f"/cups/{cup['id']}", **body | TWO_PLAYER_RULES)

    assert list_entrant_names(response.json()) == ["Piero", "Olga"]


async def test_deleted_cup_leaves_the_list(league, organizer, player, cup):
    await league.play_matchday({}, "111")

    response = await organizer.delete(f"/cups/{cup['id']}")

    assert (response.status_code, await league.get_json("/cups")) == (204, [])


async def test_category_of_a_cup_cannot_be_deleted(league, organizer, cup):
    response = await organizer.delete(f"/categories/{league.category_id}")

    assert get_error(response) == (409, "category_in_use")


async def test_preview_describes_the_format(organizer, body):
    preview = (await organizer.post("/cups/preview", **body | {"qualifiersPerGroup": 3})).json()

    assert preview["format"]["roundKinds"][3:] == ["quarterfinal", "semifinal", "final"]
    assert preview["format"]["byeCount"] == 2


async def test_preview_counts_the_missing_members(organizer, body):
    preview = (await organizer.post("/cups/preview", **body)).json()

    assert preview["missingMemberCount"] == 7


async def test_preview_creates_no_cup(league, organizer, body):
    parse_response(await organizer.post("/cups/preview", **body))

    assert await league.get_json("/cups") == []


async def test_preview_names_the_violation(organizer, body):
    preview = (await organizer.post("/cups/preview", **body | {"qualifiersPerGroup": 5})).json()

    assert (preview["violation"], preview["format"]) == ("too_many_qualifiers", None)


async def test_preview_reports_that_a_scored_matchday_starts_the_cup(
    league, organizer, player, body
):
    await league.play_matchday({}, "111")

    preview = (await organizer.post("/cups/preview", **body | TWO_PLAYER_RULES)).json()

    assert preview["startsImmediately"] is True


async def test_form_offers_the_presets_that_the_league_can_fill(league, four_players):
    options = await league.get_json("/cups/options")

    assert [preset["admitTopN"] for preset in options["presets"]] == [2, 3, 4]


async def test_form_of_a_small_league_starts_from_its_largest_preset(league, four_players):
    options = await league.get_json("/cups/options")

    assert options["initialValues"]["admitTopN"] == 4


async def test_form_preselects_the_only_category(league):
    options = await league.get_json("/cups/options")

    assert options["initialValues"]["categoryId"] == league.category_id


async def test_form_suggests_the_matchday_after_the_latest_scored_one(league):
    await league.play_matchday({}, "111", matchday=7)

    options = await league.get_json("/cups/options")

    assert options["initialValues"]["admitAfterMatchday"] == 8


async def test_form_of_an_existing_cup_starts_from_its_rules(organizer, cup):
    options = await organizer.get_json(f"/cups/{cup['id']}/options")

    assert options["initialValues"].items() >= {"name": "Coppa", **TWO_PLAYER_RULES}.items()
