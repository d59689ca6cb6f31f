"""The stored cups of a season with their coupons and players, cached by league revision."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass, fields
from typing import TypeVar
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from tredici.cache import RevisionCache
from tredici.cups.inputs import build_cup_timeline, load_published_coupons
from tredici.cups.models import Cup, CupEntrant, CupTie
from tredici.cups.rules import CupRules
from tredici.cups.schemas import CupDefinition
from tredici.cups.state import CupState, Entrant, Tie
from tredici.cups.timeline import CupTimeline
from tredici.errors import ErrorCode, NotFoundError
from tredici.leagues.changes import LockMode, lock_league
from tredici.leagues.context import LeagueContext
from tredici.leagues.models import Player
from tredici.leagues.players import list_player_references
from tredici.leagues.schemas import PlayerReference

Record = TypeVar("Record", Entrant, Tie)


@dataclass(frozen=True)
class CupSnapshot:
    definition: CupDefinition
    rules: CupRules
    state: CupState
    timeline: CupTimeline
    players: Mapping[UUID, PlayerReference]

    def get_player(self, player_id: UUID | None) -> PlayerReference | None:
        return self.players[player_id] if player_id else None


SNAPSHOT_CACHE = RevisionCache[dict[UUID, CupSnapshot]](max_entries=256)

IS_CUP_OF_SEASON = Cup.season_id == bindparam("season_id")
SELECT_SEASON_CUPS = (
    select(Cup)
    .options(joinedload(Cup.category))
    .where(IS_CUP_OF_SEASON)
    .order_by(Cup.created_at.desc())
)


async def get_snapshots(context: LeagueContext, season_id: UUID) -> dict[UUID, CupSnapshot]:
    """Return the cups of `season_id` by id, newest first."""
    return await SNAPSHOT_CACHE.get_or_load(
        context.revision, season_id, lambda: load_snapshots(context, season_id)
    )


async def get_snapshot(context: LeagueContext, cup_id: UUID) -> CupSnapshot:
    season_id = await context.db.scalar(select(Cup.season_id).where(Cup.id == cup_id))
    snapshots = await get_snapshots(context, season_id) if season_id else {}
    if cup_id not in snapshots:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"No Cup with id {cup_id}")
    return snapshots[cup_id]


async def load_snapshots(context: LeagueContext, season_id: UUID) -> dict[UUID, CupSnapshot]:
    db = context.db
    # Without the lock, a replay could commit between the statements that read entrants and ties.
    await lock_league(db, context.league_id, mode=LockMode.SHARED)
    cups = (await db.scalars(SELECT_SEASON_CUPS, {"season_id": season_id})).all()
    if not cups:
        return {}
    coupons = await load_published_coupons(db, season_id)
    entrants = await load_records(db, season_id, CupEntrant, Entrant)
    ties = await load_records(db, season_id, CupTie, Tie)
    player_ids = {entrant.player_id for cup in cups for entrant in entrants[cup.id]}
    players = await list_player_references(db, Player.id.in_(player_ids))
    return {
        cup.id: CupSnapshot(
            definition=CupDefinition.model_validate(cup),
            rules=cup.rules,
            state=CupState(
                cup.status,
                sorted(entrants[cup.id], key=lambda entrant: entrant.seed),
                sorted(ties[cup.id], key=lambda tie: tie.tie_no),
            ),
            timeline=build_cup_timeline(cup, coupons),
            players={player.player_id: player for player in players},
        )
        for cup in cups
    }


async def load_records(
    db: AsyncSession, season_id: UUID, model: type[CupEntrant | CupTie], record_type: type[Record]
) -> defaultdict[UUID, list[Record]]:
    """Return the season's `model` rows as instances of the dataclass `record_type`, by cup id."""
    columns = [model.__table__.columns[field.name] for field in fields(record_type)]
    statement = select(model.cup_id, *columns).join(Cup).where(IS_CUP_OF_SEASON)
    rows = await db.execute(statement, {"season_id": season_id})
    records = defaultdict(list)
    for cup_id, *values in rows:
        records[cup_id].append(record_type(*values))
    return records
