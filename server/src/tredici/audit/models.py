from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tredici.database import Model
from tredici.leagues.models import League, Player


class AuditKind(StrEnum):
    COUPON_PUBLISHED = auto()
    DEADLINE_MOVED = auto()
    MATCHES_CHANGED = auto()
    COUPON_WITHDRAWN = auto()
    RESULTS_CONFIRMED = auto()
    RESULT_CORRECTED = auto()
    MEMBER_PROMOTED = auto()
    MEMBER_DEMOTED = auto()
    MEMBER_REMOVED = auto()
    MEMBER_READMITTED = auto()
    MEMBER_LEFT = auto()
    SEASON_STARTED = auto()


class AuditEvent(Model):
    """People are stored as player ids only, so deleting an account leaves no name here."""

    __tablename__ = "audit_events"
    __table_args__ = (Index(None, "league_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    league_id: Mapped[UUID] = mapped_column(ForeignKey(League.id, ondelete="CASCADE"))
    kind: Mapped[AuditKind]
    actor_id: Mapped[UUID] = mapped_column(ForeignKey(Player.id, ondelete="CASCADE"), index=True)
    subject_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Player.id, ondelete="CASCADE"), index=True
    )
    details: Mapped[dict[str, object]] = mapped_column(JSONB)
    # Hides an event about a coupon from players who joined after its publication.
    coupon_published_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
