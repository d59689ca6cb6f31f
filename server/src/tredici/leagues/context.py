from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tredici.database import count_rows
from tredici.errors import ErrorCode, NotFoundError
from tredici.leagues.models import LeagueResource, Role, Season


@dataclass(frozen=True)
class LeagueContext:
    """An authorized request: its transaction, its time, the league and the calling member.

    `revision` is the league's revision at authorization. It does not cover the request's own
    writes, so code that runs after a write must not read through a RevisionCache.
    """

    db: AsyncSession
    now: datetime
    league_id: UUID
    season_id: UUID
    revision: UUID
    player_id: UUID
    role: Role
    joined_at: datetime

    @property
    def is_organizer(self) -> bool:
        return self.role is Role.ORGANIZER


async def belongs_to_league(
    context: LeagueContext, model: type[LeagueResource], resource_id: UUID
) -> bool:
    conditions = (model.id == resource_id, model.league_id == context.league_id)
    return await count_rows(context.db, *conditions) > 0


async def resolve_season_id(context: LeagueContext, season_id: UUID | None) -> UUID:
    """Return `season_id` if it is a season of the league, or the current season's id for None."""
    if season_id is None:
        return context.season_id
    if not await belongs_to_league(context, Season, season_id):
        raise NotFoundError(ErrorCode.NOT_FOUND, f"No season {season_id} in this league")
    return season_id
