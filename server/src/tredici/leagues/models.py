from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tredici.auth.models import User
from tredici.database import ItalianText, Model, PrimaryKey


class Role(StrEnum):
    ORGANIZER = auto()
    PLAYER = auto()


class League(Model):
    __tablename__ = "leagues"

    id: Mapped[PrimaryKey]
    name: Mapped[ItalianText]
    invite_code: Mapped[str] = mapped_column(unique=True)
    revision: Mapped[UUID] = mapped_column(default=uuid4)
    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]


class LeagueResource(Model):
    """A row that belongs to one league. Its id is enough to authorize a request."""

    __abstract__ = True

    id: Mapped[PrimaryKey] = mapped_column(sort_order=-2)
    league_id: Mapped[UUID] = mapped_column(
        ForeignKey("leagues.id", ondelete="CASCADE"), index=True, sort_order=-1
    )


class Season(LeagueResource):
    __tablename__ = "seasons"
    __table_args__ = (
        Index("uq_seasons_current", "league_id", unique=True, postgresql_where="ended_at IS NULL"),
    )

    name: Mapped[str]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]


class Player(LeagueResource):
    """A membership. It outlives the account, with a null `user_id`, to own past columns."""

    __tablename__ = "players"
    __table_args__ = (
        UniqueConstraint("user_id", "league_id"),
        CheckConstraint("active = (deactivated_at IS NULL)", "deactivation_time"),
        CheckConstraint("user_id IS NOT NULL OR NOT active", "active_has_account"),
    )

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    # True when an organizer deactivated the player; false when the player left.
    removed: Mapped[bool] = mapped_column(default=False)
    joined_at: Mapped[datetime]
    deactivated_at: Mapped[datetime | None]
    account_deleted_at: Mapped[datetime | None]
