from datetime import datetime
from uuid import UUID

from pydantic import Field

from tredici.categories.schemas import CategoryView
from tredici.coupons.models import MAX_MATCHES_PER_COUPON, CouponStatus
from tredici.coupons.signs import MatchResult, Outcome, Sign
from tredici.leagues.schemas import PlayerReference
from tredici.schemas import Schema, Timestamp
from tredici.teams.schemas import TeamView


class MatchView(Schema):
    id: UUID
    order: int
    home_team: TeamView
    away_team: TeamView
    result: MatchResult | None
    postponed: bool
    external_id: int | None


class CouponView(Schema):
    id: UUID
    league_id: UUID
    category: CategoryView
    matchday: int
    status: CouponStatus
    deadline: datetime
    published_at: datetime | None
    has_discarded_columns: bool = Field(description="A withdrawal deleted submitted columns.")
    matches: list[MatchView]


class CouponSummary(Schema):
    id: UUID
    category_name: str
    matchday: int
    status: CouponStatus
    deadline: datetime
    match_count: int
    result_count: int
    postponed_count: int
    column_count: int


class PickInput(Schema):
    match_id: UUID
    sign: Sign


class ColumnInput(Schema):
    picks: list[PickInput] = Field(max_length=MAX_MATCHES_PER_COUPON)
    edited_at: Timestamp | None = None


class PickView(PickInput):
    outcome: Outcome


class ColumnView(PlayerReference):
    submitted_at: datetime | None
    carried_over: bool
    points: int
    rank: int | None = Field(description="The rank of the day; null until a result is saved.")
    is_best: bool = Field(description="First of the day, with at least one point.")
    picks: list[PickView] = Field(description="In match order. Empty picks are absent.")


class SignSplit(Schema):
    """How the league's picks on one match divide, in whole percentages that sum to 100 or 0."""

    match_id: UUID
    home: int
    draw: int
    away: int
