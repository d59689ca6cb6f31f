from datetime import datetime
from uuid import UUID

from pydantic import Field

from tredici.coupons.models import CouponStatus
from tredici.coupons.schemas import ColumnView, CouponView
from tredici.coupons.signs import Outcome, Sign
from tredici.leagues.schemas import PlayerReference
from tredici.schemas import Schema


class ScoredSign(Schema):
    sign: Sign
    outcome: Outcome


class PlayerMatchday(Schema):
    """One player's column on one coupon. `picks` is empty without a column, and while hidden."""

    coupon_id: UUID
    category_name: str
    matchday: int
    status: CouponStatus
    deadline: datetime
    match_count: int
    hidden: bool = Field(description="True for another player's column before the deadline.")
    picks: list[ScoredSign] = Field(description="In match order. Empty picks are the last ones.")
    points: int
    rank: int | None
    carried_over: bool


class ArchiveEntry(PlayerMatchday):
    best_points: int
    best_players: list[PlayerReference]


class MatchdayView(Schema):
    coupon: CouponView
    columns: list[ColumnView]


class RankPoint(Schema):
    matchday: int
    rank: int
    caller_rank: int | None


class PlayerStatistics(Schema):
    hit_rate: int | None = Field(description="Correct picks on non-void matches, in percent.")
    best_points: int | None
    matchdays_won: int


class PlayerProfile(PlayerReference):
    active: bool
    rank: int | None
    points: int
    statistics: PlayerStatistics
    rank_history: list[RankPoint]
    matchdays: list[PlayerMatchday]
