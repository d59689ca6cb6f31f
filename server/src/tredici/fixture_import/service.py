"""Previews of imported fixtures. Nothing is written: saving the coupon creates the new teams."""

import asyncio

from tredici.errors import ErrorCode, NotFoundError, UnavailableError
from tredici.fixture_import.parser import parse_match_list
from tredici.fixture_import.schemas import (
    FixtureListView,
    FixtureTeamView,
    FixtureView,
    SkippedLine,
)
from tredici.fixture_import.source import FixtureSource
from tredici.fixture_import.team_index import TeamIndex
from tredici.leagues.context import LeagueContext
from tredici.teams.clubs import get_default_kit
from tredici.teams.schemas import TeamView
from tredici.teams.service import list_teams


async def parse_fixtures(context: LeagueContext, text: str) -> FixtureListView:
    teams_by_name = await load_teams_by_name(context)
    # The longest allowed text would block the event loop for up to a second.
    parsed = await asyncio.to_thread(parse_match_list, text, teams_by_name)
    matches = [
        FixtureView(
            home=build_team_view(match.home_name, teams_by_name),
            away=build_team_view(match.away_name, teams_by_name),
            external_id=None,
        )
        for match in parsed.matches
    ]
    skipped_lines = [
        SkippedLine(line_number=line_number, text=line_text)
        for line_number, line_text in parsed.skipped_text_by_line_number.items()
    ]
    return FixtureListView(matches=matches, skipped_lines=skipped_lines)


async def list_fixtures(
    context: LeagueContext, source: FixtureSource | None, matchday: int
) -> FixtureListView:
    if source is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, "This server has no fixture source")
    try:
        fixtures = await source.fetch_fixtures(matchday)
    except OSError as error:
        raise UnavailableError(
            ErrorCode.FIXTURE_SOURCE_UNAVAILABLE, "The fixture source cannot be reached"
        ) from error
    teams_by_name = await load_teams_by_name(context)
    index = TeamIndex(teams_by_name)

    def resolve_team(name: str) -> FixtureTeamView:
        return build_team_view(index.find_known_name(name) or name, teams_by_name)

    matches = [
        FixtureView(
            home=resolve_team(fixture.home_name),
            away=resolve_team(fixture.away_name),
            external_id=fixture.external_id,
        )
        for fixture in fixtures
    ]
    return FixtureListView(matches=matches, skipped_lines=[])


async def load_teams_by_name(context: LeagueContext) -> dict[str, TeamView]:
    return {team.name: team for team in await list_teams(context)}


def build_team_view(name: str, teams_by_name: dict[str, TeamView]) -> FixtureTeamView:
    team = teams_by_name.get(name)
    primary_color, secondary_color = (
        (team.primary_color, team.secondary_color) if team else get_default_kit(name)
    )
    return FixtureTeamView(
        team_id=team.id if team else None,
        name=name,
        primary_color=primary_color,
        secondary_color=secondary_color,
    )
