from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, UniqueConstraint, Uuid
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tredici.categories.models import Category
from tredici.coupons.models import MAX_MATCHDAY
from tredici.cups.rules import MAX_ENTRANT_COUNT, MIN_GROUP_SIZE, MIN_QUALIFIER_COUNT, CupRules
from tredici.cups.state import CupStage, CupStatus, Tiebreak
from tredici.database import Model
from tredici.leagues.models import LeagueResource, Player, Season


class Cup(LeagueResource):
    __tablename__ = "cups"
    __table_args__ = (
        CheckConstraint("admit_top_n = group_count * group_size", "full_groups"),
        CheckConstraint(f"admit_top_n <= {MAX_ENTRANT_COUNT}", "entrant_count"),
        CheckConstraint(f"group_size >= {MIN_GROUP_SIZE}", "group_size"),
        CheckConstraint("qualifiers_per_group BETWEEN 1 AND group_size", "qualifiers_per_group"),
        CheckConstraint(
            f"group_count * qualifiers_per_group >= {MIN_QUALIFIER_COUNT}", "qualifier_count"
        ),
        CheckConstraint(f"admit_after_matchday BETWEEN 1 AND {MAX_MATCHDAY}", "matchday_range"),
        CheckConstraint("(status = 'setup') = (eligible_player_ids IS NULL)", "admission"),
    )

    season_id: Mapped[UUID] = mapped_column(ForeignKey(Season.id, ondelete="CASCADE"), index=True)
    category_id: Mapped[UUID] = mapped_column(ForeignKey(Category.id), index=True)
    name: Mapped[str]
    admit_top_n: Mapped[int]
    admit_after_matchday: Mapped[int]
    group_count: Mapped[int]
    group_size: Mapped[int]
    qualifiers_per_group: Mapped[int]
    status: Mapped[CupStatus] = mapped_column(default=CupStatus.SETUP)
    # The active members at admission, in alphabetical order. A replay ranks this list, so a later
    # join, removal, rename or account deletion cannot change the draw.
    eligible_player_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    # Rounds take only coupons with a later deadline: the time of creation or of a late admission.
    rounds_after: Mapped[datetime]
    created_at: Mapped[datetime]

    category: Mapped[Category] = relationship(lazy="raise")

    @property
    def rules(self) -> CupRules:
        return CupRules(
            self.admit_top_n, self.group_count, self.group_size, self.qualifiers_per_group
        )


class CupEntrant(Model):
    """A stored `state.Entrant`. Every replay rewrites the cup's rows."""

    __tablename__ = "cup_entrants"
    __table_args__ = (UniqueConstraint("cup_id", "seed"),)

    cup_id: Mapped[UUID] = mapped_column(ForeignKey(Cup.id, ondelete="CASCADE"), primary_key=True)
    player_id: Mapped[UUID] = mapped_column(
        ForeignKey(Player.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    seed: Mapped[int]
    group_no: Mapped[int]


class CupTie(Model):
    """A stored `state.Tie`. Every replay rewrites the cup's rows; `timeline` gives its coupon."""

    __tablename__ = "cup_ties"
    __table_args__ = (CheckConstraint("winner IN (player_a, player_b)", "winner_is_a_player"),)

    cup_id: Mapped[UUID] = mapped_column(ForeignKey(Cup.id, ondelete="CASCADE"), primary_key=True)
    tie_no: Mapped[int] = mapped_column(primary_key=True)
    stage: Mapped[CupStage]
    round: Mapped[int]
    group_no: Mapped[int | None]
    player_a: Mapped[UUID | None] = mapped_column(ForeignKey(Player.id), index=True)
    player_b: Mapped[UUID | None] = mapped_column(ForeignKey(Player.id), index=True)
    points_a: Mapped[int | None]
    points_b: Mapped[int | None]
    winner: Mapped[UUID | None]
    tiebreak: Mapped[Tiebreak | None]
