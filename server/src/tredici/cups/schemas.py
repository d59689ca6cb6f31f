from datetime import datetime
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from pydantic import Field

from tredici.categories.schemas import CategoryView
from tredici.coupons.models import MAX_MATCHDAY, CouponStatus
from tredici.coupons.schemas import ColumnView, MatchView
from tredici.cups.progress import CupProgress
from tredici.cups.rules import CupRules, CupRuleViolation
from tredici.cups.schedule import CupRoundKind
from tredici.cups.state import CupStage, CupStatus, Tiebreak
from tredici.leagues.schemas import PlayerReference
from tredici.schemas import Name, Schema


class CupRuleFields(Schema):
    admit_top_n: int
    group_count: int
    group_size: int
    qualifiers_per_group: int

    @property
    def rules(self) -> CupRules:
        return CupRules(
            self.admit_top_n, self.group_count, self.group_size, self.qualifiers_per_group
        )


class CupSettings(CupRuleFields):
    category_id: UUID
    admit_after_matchday: int = Field(ge=1, le=MAX_MATCHDAY)


class CupPreviewInput(CupSettings):
    league_id: UUID


class CupUpdate(CupSettings):
    name: Name


class CupInput(CupUpdate):
    league_id: UUID


class CupFormat(CupRuleFields):
    round_kinds: list[CupRoundKind] = Field(description="One for each round, in order.")
    bye_count: int


class CupPreview(Schema):
    violation: CupRuleViolation | None
    format: CupFormat | None = Field(description="Null when there is a violation.")
    missing_member_count: int
    starts_immediately: bool = Field(description="Admission would happen when the cup is saved.")


class CupCategoryOption(CategoryView):
    suggested_matchday: int


class CupFormValues(CupSettings):
    name: str


class CupFormOptions(Schema):
    initial_values: CupFormValues | None = Field(description="Null if the league has no category.")
    categories: list[CupCategoryOption] = Field(description="The one with most coupons first.")
    presets: list[CupFormat] = Field(description="Those that the league can fill, smallest first.")


class CupCoupon(Schema):
    id: UUID
    category_name: str
    matchday: int
    deadline: datetime
    status: CouponStatus
    visible: bool = Field(description="False if it was published before the calling player joined.")


class CupRound(Schema):
    round: int
    kind: CupRoundKind
    coupon: CupCoupon | None = Field(description="Null until the coupon is published.")


class OwnCupTie(Schema):
    cup_id: UUID
    cup_name: str
    tie_no: int
    round: CupRound
    opponent: PlayerReference | None = Field(description="Null while not known.")
    decided: bool


class OwnCupState(Schema):
    player_id: UUID
    progress: CupProgress
    provisional_seed: int | None = Field(description="By today's standings; only during setup.")
    tie: OwnCupTie | None = Field(description="The caller's next tie, or else their last.")


class CupSetupReason(StrEnum):
    """Why admission has not happened."""

    AWAITING_MATCHDAY = auto()
    TOO_FEW_MEMBERS = auto()
    # Members joined after the matchday was scored; the next confirmation of results admits them.
    AWAITING_CONFIRMATION = auto()


class CupDefinition(Schema):
    id: UUID
    name: str
    status: CupStatus
    category: CategoryView
    admit_after_matchday: int


class CupSummary(CupFormat, CupDefinition):
    setup_reason: CupSetupReason | None
    missing_member_count: int = Field(description="0 after setup.")
    current_round: CupRound | None = Field(description="Null during setup and after the final.")
    awaited_coupon: CupCoupon | None = Field(
        description="The earliest unscored coupon that the next decision needs."
    )
    champion: PlayerReference | None
    me: OwnCupState


class CupCandidate(PlayerReference):
    seed: int
    points: int


class CupEntrantView(PlayerReference):
    group_no: int
    seed: int
    progress: CupProgress


class CupGroupRow(Schema):
    seed: int
    player_id: UUID | None = Field(default=None, description="Null during setup.")
    win_count: int = 0
    draw_count: int = 0
    loss_count: int = 0
    coupon_points: int = 0
    tie_points: int = 0


class CupGroup(Schema):
    group_no: int
    rows: list[CupGroupRow] = Field(description="Best first.")


class CupSeedSlot(Schema):
    kind: Literal["seed"] = "seed"
    seed: int


class CupGroupSlot(Schema):
    kind: Literal["group"] = "group"
    group_no: int
    position: int


class CupWinnerSlot(Schema):
    kind: Literal["winner"] = "winner"
    round_kind: CupRoundKind
    position: int


CupSlot = CupSeedSlot | CupGroupSlot | CupWinnerSlot


class CupTieResult(Schema):
    tie_no: int
    stage: CupStage
    group_no: int | None
    points_a: int | None
    points_b: int | None
    winner: UUID | None
    tiebreak: Tiebreak | None


class CupTieView(CupTieResult):
    round: int
    coupon_id: UUID | None
    player_a: UUID | None
    player_b: UUID | None
    slot_a: CupSlot = Field(description="Where playerA comes from.")
    slot_b: CupSlot | None = Field(description="Null for a bye.")


class CupView(CupSummary):
    candidates: list[CupCandidate] = Field(
        description="The active members by today's standings; only during setup."
    )
    entrants: list[CupEntrantView]
    groups: list[CupGroup]
    rounds: list[CupRound]
    ties: list[CupTieView] = Field(description="By round; knockout ties top to bottom.")


class CupTieSide(Schema):
    player: PlayerReference
    column: ColumnView | None


class CupTieColumns(Schema):
    cup_name: str
    round: CupRound
    tie: CupTieResult = Field(description="Unlike the columns, its points omit late results.")
    matches: list[MatchView]
    side_a: CupTieSide
    side_b: CupTieSide


class CupWinner(Schema):
    cup_id: UUID
    cup_name: str
    champion: PlayerReference
