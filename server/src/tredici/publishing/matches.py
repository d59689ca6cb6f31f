"""Turns match input into Match rows, creating the teams that it names."""

from uuid import UUID

from sqlalchemy import select

from tredici.coupons.models import Match
from tredici.errors import ErrorCode, InvalidInputError
from tredici.leagues.context import LeagueContext
from tredici.publishing.schemas import MatchInput
from tredici.teams.models import Team
from tredici.teams.service import create_teams


async def build_matches(context: LeagueContext, inputs: list[MatchInput]) -> list[Match]:
    teams = list(await context.db.scalars(select(Team).where(Team.league_id == context.league_id)))
    if new_names := list_new_team_names(teams, inputs):
        teams += await create_teams(context, new_names)
    matches = []
    for index, match in enumerate(inputs):
        field = f"matches.{index}"
        home_team = find_team(teams, match.home_team_id, match.home_team_name)
        away_team = find_team(teams, match.away_team_id, match.away_team_name)
        if home_team is None or away_team is None:
            raise InvalidInputError(
                ErrorCode.INVALID_REFERENCE, f"{field} must name two teams of this league", field
            )
        if home_team is away_team:
            raise InvalidInputError(
                ErrorCode.SAME_TEAMS, f"{field} must have two different teams", field
            )
        matches.append(
            Match(
                order=index + 1,
                home_team=home_team,
                away_team=away_team,
                external_id=match.external_id,
            )
        )
    return matches


def list_new_team_names(teams: list[Team], inputs: list[MatchInput]) -> list[str]:
    names_by_lower_case: dict[str, str] = {}
    for match in inputs:
        for team_id, name in (
            (match.home_team_id, match.home_team_name),
            (match.away_team_id, match.away_team_name),
        ):
            if team_id is None and name and find_team(teams, None, name) is None:
                names_by_lower_case.setdefault(name.lower(), name)
    return list(names_by_lower_case.values())


def find_team(teams: list[Team], team_id: UUID | None, name: str | None) -> Team | None:
    if team_id is None and name:
        return next((team for team in teams if team.name.lower() == name.lower()), None)
    return next((team for team in teams if team.id == team_id), None)


def list_pairings(matches: list[Match]) -> list[tuple[UUID, UUID]]:
    return [(match.home_team.id, match.away_team.id) for match in matches]


def reuse_match_ids(old_matches: list[Match], new_matches: list[Match]) -> None:
    """Give each unchanged pairing its old id, so that the unsent picks on it stay valid."""
    ids_by_pairing = {(match.home_team.id, match.away_team.id): match.id for match in old_matches}
    for match, pairing in zip(new_matches, list_pairings(new_matches), strict=True):
        if pairing in ids_by_pairing:
            match.id = ids_by_pairing.pop(pairing)
