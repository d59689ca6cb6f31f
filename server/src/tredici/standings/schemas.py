from pydantic import Field

from tredici.categories.schemas import CategoryView
from tredici.leagues.schemas import PlayerReference
from tredici.schemas import Schema


class StandingRow(PlayerReference):
    active: bool
    rank: int
    points: int
    on_time_count: int
    exact_count: int
    decided_by_on_time_count: bool = Field(
        description="Another player has the same points and a different onTimeCount."
    )
    rank_change: int = Field(0, description="Ranks gained (positive) on the latest scored coupon.")


class Position(Schema):
    rank: int
    points: int
    podium_gap: int | None = Field(description="Null on the podium.")
    above: StandingRow | None
    below: StandingRow | None


class StandingsTable(Schema):
    rows: list[StandingRow]
    scored_coupon_count: int = Field(description="With 0 there is no podium, medal or position.")
    categories: list[CategoryView] = Field(description="Those with a scored coupon in the season.")


class StandingsView(StandingsTable):
    position: Position | None
