"""What every write to a league does first (lock) and last (publish)."""

from enum import Enum, auto
from functools import cache
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Select, Uuid, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.leagues.models import League, LeagueResource
from tredici.realtime.events import LeagueEvent, Topic, emit_event

ResourceModel = type[League] | type[LeagueResource]


class LockMode(Enum):
    """Column submissions share a league's lock. Every other write holds it exclusively."""

    SHARED = auto()
    EXCLUSIVE = auto()


def select_league_id(model: ResourceModel) -> ColumnElement[UUID]:
    """Return the league id of the `model` row whose id is the parameter `resource_id`."""
    resource_id = bindparam("resource_id", type_=Uuid[UUID]())
    if not issubclass(model, LeagueResource):
        return resource_id
    return select(model.league_id).where(model.id == resource_id).correlate(None).scalar_subquery()


@cache
def build_lock_statement(model: ResourceModel, mode: LockMode) -> Select[Any]:
    # Unlike row locks, advisory locks queue fairly: a rush of submissions cannot starve closing.
    key = func.uuid_hash_extended(select_league_id(model), 0)
    if mode is LockMode.SHARED:
        return select(func.pg_advisory_xact_lock_shared(key))
    return select(func.pg_advisory_xact_lock(key))


async def lock_league(
    db: AsyncSession,
    resource_id: UUID,
    model: ResourceModel = League,
    mode: LockMode = LockMode.EXCLUSIVE,
) -> None:
    """Lock the league of the `model` row `resource_id` until the transaction ends."""
    await db.execute(build_lock_statement(model, mode), {"resource_id": resource_id})


async def publish_change(db: AsyncSession, league_id: UUID, topic: Topic) -> None:
    """Invalidate the league's cache entries on all workers and notify its members' sockets."""
    await db.execute(update(League).where(League.id == league_id).values(revision=uuid4()))
    await emit_event(db, LeagueEvent(league_id=league_id, topic=topic))
