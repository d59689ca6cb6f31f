from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select

from tredici.audit.models import AuditEvent, AuditKind
from tredici.audit.schemas import AuditDetails, AuditEventView, AuditPage
from tredici.leagues.context import LeagueContext
from tredici.leagues.models import Player
from tredici.leagues.players import list_player_references

PAGE_SIZE = 50


def record_event(
    context: LeagueContext,
    kind: AuditKind,
    details: AuditDetails | None = None,
    *,
    subject_id: UUID | None = None,
    coupon_published_at: datetime | None = None,
) -> None:
    context.db.add(
        AuditEvent(
            league_id=context.league_id,
            kind=kind,
            actor_id=context.player_id,
            subject_id=subject_id,
            details=details.model_dump(mode="json", exclude_none=True) if details else {},
            coupon_published_at=coupon_published_at,
            created_at=context.now,
        )
    )


async def list_events(context: LeagueContext, cursor: int | None) -> AuditPage:
    """Return one page of events, newest first, starting at the event id `cursor`."""
    statement = select(AuditEvent).where(AuditEvent.league_id == context.league_id)
    if cursor is not None:
        statement = statement.where(AuditEvent.id <= cursor)
    if not context.is_organizer:
        published_at = AuditEvent.coupon_published_at
        statement = statement.where(or_(published_at.is_(None), published_at >= context.joined_at))
    statement = statement.order_by(AuditEvent.id.desc()).limit(PAGE_SIZE + 1)
    events = (await context.db.scalars(statement)).all()

    player_ids = {event.actor_id for event in events} | {event.subject_id for event in events}
    players = await list_player_references(context.db, Player.id.in_(player_ids))
    players_by_id = {player.player_id: player for player in players}
    return AuditPage(
        events=[
            AuditEventView(
                id=event.id,
                kind=event.kind,
                created_at=event.created_at,
                actor=players_by_id[event.actor_id],
                subject=players_by_id[event.subject_id] if event.subject_id else None,
                details=AuditDetails.model_validate(event.details),
            )
            for event in events[:PAGE_SIZE]
        ],
        next_cursor=events[PAGE_SIZE].id if len(events) > PAGE_SIZE else None,
    )
