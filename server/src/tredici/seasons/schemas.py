from datetime import datetime
from uuid import UUID

from pydantic import Field

from tredici.cups.schemas import CupWinner
from tredici.errors import ErrorCode
from tredici.schemas import Name, Schema
from tredici.standings.schemas import StandingRow


class SeasonInput(Schema):
    league_id: UUID
    name: Name


class SeasonView(Schema):
    id: UUID
    name: str
    started_at: datetime
    ended_at: datetime | None


class PastSeason(SeasonView):
    podium: list[StandingRow] = Field(description="Every row ranked 1 to 3.")
    cup_winners: list[CupWinner]


class SeasonOverview(Schema):
    current: SeasonView
    past: list[PastSeason] = Field(description="Latest first.")
    suggested_name: str
    blocker: ErrorCode | None = Field(description="Why a new season cannot start now.")
