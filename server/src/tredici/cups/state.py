"""What a replay derives: who plays, every tie, and how far the cup has come."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID


class CupStatus(StrEnum):
    SETUP = "setup"
    GROUPS = "groups"
    KNOCKOUT = "knockout"
    FINISHED = "finished"


class CupStage(StrEnum):
    GROUP = "group"
    KNOCKOUT = "knockout"
    FINAL = "final"


class Tiebreak(StrEnum):
    """What decided a knockout tie or final that ended level on points."""

    RANK = "rank"
    SEED = "seed"


@dataclass(frozen=True)
class Entrant:
    player_id: UUID
    seed: int
    group_no: int


@dataclass(frozen=True)
class Tie:
    """A tie of the schedule. Players, points and winner are None until they are known."""

    tie_no: int
    stage: CupStage
    round: int
    group_no: int | None
    player_a: UUID | None = None
    player_b: UUID | None = None
    points_a: int | None = None
    points_b: int | None = None
    winner: UUID | None = None
    tiebreak: Tiebreak | None = None

    @property
    def is_decided(self) -> bool:
        """A drawn group tie has points and no winner; a bye has a winner and no points."""
        return self.points_a is not None or self.winner is not None

    @property
    def is_bye(self) -> bool:
        return self.winner is not None and self.player_b is None

    def has_player(self, player_id: UUID) -> bool:
        return player_id in (self.player_a, self.player_b)

    def get_opponent(self, player_id: UUID) -> UUID | None:
        return self.player_b if player_id == self.player_a else self.player_a


@dataclass(frozen=True)
class CupState:
    """`entrants` are in seed order and `ties` in `tie_no` order, so the final is the last tie."""

    status: CupStatus
    entrants: list[Entrant]
    ties: list[Tie]

    @property
    def champion(self) -> UUID | None:
        return self.ties[-1].winner
