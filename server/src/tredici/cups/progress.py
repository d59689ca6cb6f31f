"""Where one player stands in a cup."""

from enum import StrEnum
from uuid import UUID

from tredici.cups.state import CupState, CupStatus, Tie


class CupProgress(StrEnum):
    UNRANKED = "unranked"
    WOULD_QUALIFY = "would_qualify"
    WOULD_NOT_QUALIFY = "would_not_qualify"
    NOT_ADMITTED = "not_admitted"
    PLAYING = "playing"
    ELIMINATED = "eliminated"
    CHAMPION = "champion"


def compute_provisional_progress(seed: int | None, admit_top_n: int) -> CupProgress:
    """`seed` is the player's row in the current standings, or None before any coupon is scored."""
    if seed is None:
        return CupProgress.UNRANKED
    return CupProgress.WOULD_QUALIFY if seed <= admit_top_n else CupProgress.WOULD_NOT_QUALIFY


def compute_progress(state: CupState, player_id: UUID) -> CupProgress:
    """Return the progress of `player_id` in a cup whose admission has happened."""
    if all(entrant.player_id != player_id for entrant in state.entrants):
        return CupProgress.NOT_ADMITTED
    if state.champion == player_id:
        return CupProgress.CHAMPION
    has_undecided_tie = any(tie.has_player(player_id) and not tie.is_decided for tie in state.ties)
    # A player who rests in the last group round has no undecided tie and can still qualify.
    if has_undecided_tie or state.status is CupStatus.GROUPS:
        return CupProgress.PLAYING
    return CupProgress.ELIMINATED


def find_current_tie(state: CupState, player_id: UUID) -> Tie | None:
    """Return the first undecided tie of `player_id`, or else their last one."""
    ties = [tie for tie in state.ties if tie.has_player(player_id)]
    return next((tie for tie in ties if not tie.is_decided), ties[-1] if ties else None)
