import pytest

from tests.cups.builders import BETTER_SEED_WINS, build_rules, get_player_id, play_rounds
from tredici.cups.progress import (
    CupProgress,
    compute_progress,
    compute_provisional_progress,
    find_current_tie,
)

EIGHT_PLAYERS = build_rules(2, 4, 2)


@pytest.mark.parametrize(
    ("seed", "expected"),
    [
        (None, CupProgress.UNRANKED),
        (8, CupProgress.WOULD_QUALIFY),
        (9, CupProgress.WOULD_NOT_QUALIFY),
    ],
)
def test_provisional_progress_follows_the_cutoff(seed: int | None, expected: CupProgress) -> None:
    assert compute_provisional_progress(seed, admit_top_n=8) is expected


@pytest.mark.parametrize(
    ("round_count", "seed", "expected"),
    [
        (0, 9, CupProgress.NOT_ADMITTED),
        (2, 8, CupProgress.PLAYING),
        (3, 8, CupProgress.ELIMINATED),
        (3, 4, CupProgress.PLAYING),
        (4, 4, CupProgress.ELIMINATED),
        (5, 2, CupProgress.ELIMINATED),
        (5, 1, CupProgress.CHAMPION),
    ],
)
def test_progress_follows_the_ties(round_count: int, seed: int, expected: CupProgress) -> None:
    state = play_rounds(EIGHT_PLAYERS, [BETTER_SEED_WINS] * round_count)

    assert compute_progress(state, get_player_id(seed)) is expected


def test_player_resting_in_the_last_group_round_is_still_playing() -> None:
    state = play_rounds(build_rules(1, 3, 2), [BETTER_SEED_WINS] * 2)

    assert compute_progress(state, get_player_id(3)) is CupProgress.PLAYING


@pytest.mark.parametrize(("round_count", "expected_round"), [(1, 2), (3, 4), (5, 4)])
def test_current_tie_is_the_next_or_else_the_last(round_count: int, expected_round: int) -> None:
    state = play_rounds(EIGHT_PLAYERS, [BETTER_SEED_WINS] * round_count)

    tie = find_current_tie(state, get_player_id(4))

    assert tie is not None
    assert tie.round == expected_round
