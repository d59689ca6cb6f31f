from tests.helpers import get_error
from tredici.teams.clubs import get_default_kit
from tredici_dev.drivers import open_api_driver, parse_response
from tredici_dev.fake_fixture_source import MATCHDAY_COUNT, FakeFixtureSource


async def post_text(league, text):
    return await league.organizer.post("/fixtures/parse", leagueId=league.id, text=text)


async def test_parse_returns_the_id_and_kit_of_a_league_team(league):
    team = await league.create_resource("/teams", name="Juve")
    kit = {"primaryColor": "#000001", "secondaryColor": "#000002"}
    await league.organizer.patch(f"/teams/{team['id']}", **kit)

    [match] = parse_response(await post_text(league, "Juventus - Como"))["matches"]

    assert match["home"] == {"teamId": team["id"], "name": "Juve", **kit}


async def test_parse_returns_a_null_id_and_the_default_kit_for_a_new_team(league, other_league):
    await other_league.create_resource("/teams", name="Como")

    [match] = parse_response(await post_text(league, "Juventus - Como"))["matches"]

    away = match["away"]
    assert away["teamId"] is None
    assert (away["primaryColor"], away["secondaryColor"]) == get_default_kit("Como")


async def test_parse_reports_skipped_lines(league):
    body = parse_response(await post_text(league, "Inter - Milan\n\nIn bocca al lupo!"))

    assert body["skippedLines"] == [{"lineNumber": 3, "text": "In bocca al lupo!"}]


async def test_parse_creates_no_team(league):
    parse_response(await post_text(league, "Inter - Milan"))

    assert await league.get_json("/teams") == []


async def test_source_fixtures_resolve_to_league_teams(league):
    team = await league.create_resource("/teams", name="Verona")

    matches = (await league.get_json("/fixtures", matchday=20))["matches"]

    [match] = [match for match in matches if match["home"]["teamId"] == team["id"]]
    assert (match["away"]["name"], match["externalId"]) == ("Pisa", 2005)


async def test_matchday_unknown_to_the_source_has_no_fixtures(league):
    body = await league.get_json("/fixtures", matchday=MATCHDAY_COUNT + 1)

    assert body["matches"] == []


async def test_unreachable_source_returns_503(league, monkeypatch):
    async def raise_timeout(*_):
        raise TimeoutError

    monkeypatch.setattr(FakeFixtureSource, "fetch_fixtures", raise_timeout)

    response = await league.organizer.get("/fixtures", leagueId=league.id, matchday=1)

    assert get_error(response) == (503, "fixture_source_unavailable")


async def test_server_without_a_source_returns_404(api, league, monkeypatch):
    monkeypatch.setattr("tredici_dev.app.FakeFixtureSource", lambda: None)

    async with open_api_driver(api.runtime.settings) as api_without_source:
        organizer = await api_without_source.log_in(league.organizer.email)
        response = await organizer.get("/fixtures", leagueId=league.id, matchday=1)

    assert response.status_code == 404
