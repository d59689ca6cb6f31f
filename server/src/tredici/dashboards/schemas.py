from datetime import datetime
from uuid import UUID

from pydantic import Field

from tredici.categories.schemas import CategoryListItem
from tredici.coupons.schemas import ColumnView, CouponSummary, CouponView, SignSplit
from tredici.cups.schemas import OwnCupTie
from tredici.leagues.models import Role
from tredici.leagues.schemas import LeagueView, PlayerReference
from tredici.publishing.schemas import CouponSuggestion
from tredici.schemas import Schema
from tredici.teams.schemas import TeamListItem


class OpenCouponStatus(Schema):
    id: UUID
    matchday: int
    deadline: datetime
    submitted: bool


class LeagueListItem(LeagueView):
    role: Role
    player_id: UUID
    member_count: int
    rank: int | None
    open_coupons: list[OpenCouponStatus] = Field(description="Nearest deadline first.")


class PlayerCoupon(Schema):
    coupon: CouponView
    column: ColumnView | None
    splits: list[SignSplit] = Field(description="In match order; empty before the deadline.")
    cup_ties: list[OwnCupTie] = Field(description="The caller's ties that this coupon decides.")


class PlayerDashboard(Schema):
    coupons: list[PlayerCoupon] = Field(
        description="Open coupons, nearest deadline first, then closed ones that are not scored."
    )
    latest_closed: PlayerCoupon | None = Field(
        description="The latest closed or scored coupon; null while a coupon is open."
    )
    starts_from_next_coupon: bool = Field(
        description="The league has published coupons, but all before the caller joined."
    )


class SubmissionProgress(Schema):
    coupon: CouponSummary
    recipient_count: int
    missing_players: list[PlayerReference]


class OrganizerDashboard(Schema):
    invite_code: str
    season_name: str
    has_published_coupon: bool = Field(description="In any season.")
    open_coupons: list[SubmissionProgress]
    awaiting_results: list[CouponSummary] = Field(
        description="Closed coupons, and scored ones with a postponed match."
    )
    drafts: list[CouponSummary]
    next_matchday: int
    coupon_count: int
    cup_count: int
    member_count: int
    team_count: int
    category_count: int


class EditorDashboard(Schema):
    teams: list[TeamListItem]
    categories: list[CategoryListItem]
    suggestions: list[CouponSuggestion] = Field(description="The first is the default.")
    recipient_count: int
    has_fixture_source: bool


class CouponDashboard(Schema):
    """A coupon with what an organizer needs to edit it or enter its results."""

    coupon: CouponView
    column_count: int
    dependent_cup_names: list[str] = Field(
        description="The cups that a correction replays. A postponed match's result changes none."
    )
