from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tredici.coupons.models import MAX_MATCHDAY, MAX_MATCHES_PER_COUPON
from tredici.coupons.schemas import CouponView
from tredici.schemas import Name, Schema, Timestamp


class MatchInput(Schema):
    """Each side is a team id or, without an id, a name. An unknown name creates the team."""

    home_team_id: UUID | None = None
    home_team_name: Name | None = None
    away_team_id: UUID | None = None
    away_team_name: Name | None = None
    external_id: int | None = Field(None, ge=0, lt=2**31)


Matchday = Annotated[int, Field(ge=1, le=MAX_MATCHDAY)]
Matches = Annotated[list[MatchInput], Field(min_length=1, max_length=MAX_MATCHES_PER_COUPON)]


class CouponInput(Schema):
    league_id: UUID
    category_id: UUID
    matchday: Matchday
    deadline: Timestamp
    matches: Matches


class CouponUpdate(Schema):
    """An absent field, or one equal to the stored value, changes nothing."""

    category_id: UUID | None = None
    matchday: Matchday | None = None
    deadline: Timestamp | None = None
    matches: Matches | None = None


class PublishedCouponView(CouponView):
    recipient_count: int


class CouponSuggestion(Schema):
    category_id: UUID | None = Field(description="Null for a category that does not exist yet.")
    matchday: int
    deadline: datetime
