from datetime import datetime
from enum import StrEnum

from pydantic import Field

from tredici.audit.models import AuditKind
from tredici.leagues.schemas import PlayerReference
from tredici.schemas import Schema


class AuditedResult(StrEnum):
    HOME = "1"
    DRAW = "X"
    AWAY = "2"
    VOID = "void"
    POSTPONED = "postponed"


class AuditDetails(Schema):
    """Values at the time of the event. Every coupon event has `matchday` and `categoryName`."""

    matchday: int | None = None
    category_name: str | None = None
    old_deadline: datetime | None = None
    new_deadline: datetime | None = None
    home_team_name: str | None = None
    away_team_name: str | None = None
    old_result: AuditedResult | None = None
    new_result: AuditedResult | None = None
    season_name: str | None = None


class AuditEventView(Schema):
    id: int
    kind: AuditKind
    created_at: datetime
    actor: PlayerReference
    subject: PlayerReference | None
    details: AuditDetails


class AuditPage(Schema):
    events: list[AuditEventView]
    next_cursor: int | None = Field(description="The `cursor` of the next page; null on the last.")
