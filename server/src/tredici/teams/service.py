from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import column, delete, func, or_, select, table

from tredici.database import count_rows, translate_integrity_error
from tredici.errors import ConflictError, ErrorCode
from tredici.leagues.changes import publish_change
from tredici.leagues.context import LeagueContext
from tredici.realtime.events import Topic
from tredici.teams.clubs import get_default_kit
from tredici.teams.models import Team
from tredici.teams.schemas import TeamListItem, TeamUpdate

MAX_TEAMS_PER_LEAGUE = 500
# The Match model belongs to the coupons package, which imports this one.
MATCHES = table("matches", column("home_team_id"), column("away_team_id"))


async def list_teams(context: LeagueContext) -> list[TeamListItem]:
    match_count = select(func.count()).where(
        or_(MATCHES.c.home_team_id == Team.id, MATCHES.c.away_team_id == Team.id)
    )
    rows = await context.db.execute(
        select(*Team.__table__.columns, match_count.label("match_count"))
        .where(Team.league_id == context.league_id)
        .order_by(Team.name)
    )
    return [TeamListItem.model_validate(row._asdict()) for row in rows]


async def create_teams(context: LeagueContext, names: Sequence[str]) -> list[Team]:
    team_count = await count_rows(context.db, Team.league_id == context.league_id)
    if team_count + len(names) > MAX_TEAMS_PER_LEAGUE:
        raise ConflictError(
            ErrorCode.TEAM_LIMIT_REACHED, f"A league has at most {MAX_TEAMS_PER_LEAGUE} teams"
        )
    teams = [Team(league_id=context.league_id, name=name) for name in names]
    for team in teams:
        team.primary_color, team.secondary_color = get_default_kit(team.name)
    context.db.add_all(teams)
    await save_teams(context)
    return teams


async def update_team(context: LeagueContext, team_id: UUID, changes: TeamUpdate) -> Team:
    team = await context.db.get_one(Team, team_id)
    team.name = changes.name or team.name
    team.primary_color = changes.primary_color or team.primary_color
    team.secondary_color = changes.secondary_color or team.secondary_color
    await save_teams(context)
    return team


async def save_teams(context: LeagueContext) -> None:
    duplicate = ConflictError(ErrorCode.DUPLICATE_TEAM, "A team with this name exists", "name")
    with translate_integrity_error(duplicate):
        await context.db.flush()
    await publish_change(context.db, context.league_id, Topic.TEAMS)


async def delete_team(context: LeagueContext, team_id: UUID) -> None:
    in_use = ConflictError(ErrorCode.TEAM_IN_USE, f"Team {team_id} is used by a match")
    with translate_integrity_error(in_use):
        await context.db.execute(delete(Team).where(Team.id == team_id))
    await publish_change(context.db, context.league_id, Topic.TEAMS)
