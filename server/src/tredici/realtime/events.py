"""Events between workers. PostgreSQL delivers them only if the transaction commits."""

from enum import StrEnum, auto
from uuid import UUID

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL = "tredici_events"
NOTIFY_STATEMENT = select(func.pg_notify(CHANNEL, bindparam("payload")))


class Topic(StrEnum):
    COUPONS = auto()
    SUBMISSIONS = auto()
    RESULTS = auto()
    CUPS = auto()
    MEMBERS = auto()
    TEAMS = auto()
    LEAGUE = auto()


class LeagueEvent(BaseModel):
    """Data of a league changed. With `submitter_id`, only that player and organizers hear it."""

    league_id: UUID
    topic: Topic
    submitter_id: UUID | None = None


class AccessEvent(BaseModel):
    """A session or membership of `user_id` changed, so their sockets must authenticate again."""

    user_id: UUID


Event = LeagueEvent | AccessEvent
EVENT_ADAPTER: TypeAdapter[Event] = TypeAdapter(Event)


async def emit_event(db: AsyncSession, event: Event) -> None:
    await db.execute(NOTIFY_STATEMENT, {"payload": event.model_dump_json()})
