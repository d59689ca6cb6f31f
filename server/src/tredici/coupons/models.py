from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tredici.categories.models import Category
from tredici.coupons.signs import MatchResult
from tredici.database import Model, PrimaryKey
from tredici.leagues.models import LeagueResource, Player, Season
from tredici.teams.models import Team

MAX_MATCHDAY = 999
MAX_MATCHES_PER_COUPON = 20


class CouponStatus(StrEnum):
    DRAFT = auto()
    OPEN = auto()
    CLOSED = auto()
    SCORED = auto()


STATUSES_AFTER_DEADLINE = (CouponStatus.CLOSED, CouponStatus.SCORED)


class Coupon(LeagueResource):
    __tablename__ = "coupons"
    __table_args__ = (
        UniqueConstraint("season_id", "category_id", "matchday"),
        CheckConstraint(f"matchday BETWEEN 1 AND {MAX_MATCHDAY}", "matchday_range"),
        CheckConstraint("(status = 'draft') = (published_at IS NULL)", "publication_time"),
        CheckConstraint("(status = 'scored') = (scored_at IS NOT NULL)", "scoring_time"),
        Index(None, "status", "deadline"),
    )

    season_id: Mapped[UUID] = mapped_column(ForeignKey(Season.id, ondelete="CASCADE"))
    category_id: Mapped[UUID] = mapped_column(ForeignKey(Category.id), index=True)
    matchday: Mapped[int]
    deadline: Mapped[datetime]
    status: Mapped[CouponStatus] = mapped_column(default=CouponStatus.DRAFT)
    published_at: Mapped[datetime | None]
    # The first confirmation of results. Corrections do not change it.
    scored_at: Mapped[datetime | None]
    # A withdrawal deleted submitted columns, so their players must submit again.
    has_discarded_columns: Mapped[bool] = mapped_column(server_default="false")

    category: Mapped[Category] = relationship(lazy="raise")
    matches: Mapped[list["Match"]] = relationship(
        lazy="raise", order_by="Match.order", cascade="all, delete-orphan", passive_deletes=True
    )


# The order that defines "earlier" for carry-over, standings and cups.
COUPON_ORDER = (Coupon.deadline, Coupon.published_at, Coupon.id)
REVERSE_COUPON_ORDER = tuple(column.desc() for column in COUPON_ORDER)


class Match(Model):
    __tablename__ = "matches"
    __table_args__ = (
        UniqueConstraint("coupon_id", "order"),
        CheckConstraint(f'"order" BETWEEN 1 AND {MAX_MATCHES_PER_COUPON}', "order_range"),
        CheckConstraint("home_team_id <> away_team_id", "different_teams"),
        CheckConstraint("NOT postponed OR result IS NOT DISTINCT FROM 'void'", "postponed_is_void"),
        Index("ix_matches_late", "coupon_id", postgresql_where="late_result_at IS NOT NULL"),
    )

    id: Mapped[PrimaryKey]
    coupon_id: Mapped[UUID] = mapped_column(ForeignKey(Coupon.id, ondelete="CASCADE"))
    order: Mapped[int]
    home_team_id: Mapped[UUID] = mapped_column(ForeignKey(Team.id), index=True)
    away_team_id: Mapped[UUID] = mapped_column(ForeignKey(Team.id), index=True)
    result: Mapped[MatchResult | None]
    postponed: Mapped[bool] = mapped_column(default=False)
    # When a match that had been confirmed as postponed received its result.
    late_result_at: Mapped[datetime | None]
    external_id: Mapped[int | None]

    home_team: Mapped[Team] = relationship(lazy="raise", foreign_keys=home_team_id)
    away_team: Mapped[Team] = relationship(lazy="raise", foreign_keys=away_team_id)


class CouponColumn(Model):
    """One player's picks on one coupon.

    Character n of `signs` is the pick for the match with order n. A carried-over column can be
    shorter than its coupon: the remaining picks are empty.
    """

    __tablename__ = "coupon_columns"
    __table_args__ = (
        CheckConstraint("signs ~ '^[1X2]+$'", "valid_signs"),
        CheckConstraint("carried_over = (submitted_at IS NULL)", "submission_time"),
        Index(None, "player_id", "coupon_id"),
    )

    coupon_id: Mapped[UUID] = mapped_column(
        ForeignKey(Coupon.id, ondelete="CASCADE"), primary_key=True
    )
    player_id: Mapped[UUID] = mapped_column(
        ForeignKey(Player.id, ondelete="CASCADE"), primary_key=True
    )
    signs: Mapped[str]
    carried_over: Mapped[bool] = mapped_column(server_default="false")
    submitted_at: Mapped[datetime | None]
    edited_at: Mapped[datetime | None]
    # Derived by score_columns; provisional until the coupon is scored.
    points: Mapped[int] = mapped_column(server_default="0")
    exact: Mapped[bool] = mapped_column(server_default="false")
    rank: Mapped[int | None]
