import pytest

from tests.cups.builders import (
    BETTER_SEED_WINS,
    build_result,
    build_rules,
    get_player_id,
    play_rounds,
)
from tredici.cups.replay import derive_cup_state
from tredici.cups.state import CupStage, CupStatus, Tiebreak

TWO_PLAYERS = build_rules(1, 2, 2)
EIGHT_PLAYERS = build_rules(2, 4, 2)


def test_cup_without_entrants_has_the_whole_schedule_and_no_players() -> None:
    state = derive_cup_state(EIGHT_PLAYERS, [], [])

    assert state.status is CupStatus.SETUP
    assert [(tie.player_a, tie.player_b) for tie in state.ties] == [(None, None)] * 15


@pytest.mark.parametrize(
    ("round_count", "expected"),
    [
        (0, CupStatus.GROUPS),
        (2, CupStatus.GROUPS),
        (3, CupStatus.KNOCKOUT),
        (4, CupStatus.KNOCKOUT),
        (5, CupStatus.FINISHED),
    ],
)
def test_status_follows_the_resolved_rounds(round_count: int, expected: CupStatus) -> None:
    assert play_rounds(EIGHT_PLAYERS, [BETTER_SEED_WINS] * round_count).status is expected


def test_bracket_is_empty_until_the_last_group_round() -> None:
    state = play_rounds(EIGHT_PLAYERS, [BETTER_SEED_WINS] * 2)

    assert {tie.player_a for tie in state.ties if tie.stage is not CupStage.GROUP} == {None}


def test_group_positions_fill_the_semifinals() -> None:
    state = play_rounds(EIGHT_PLAYERS, [BETTER_SEED_WINS] * 3)

    assert [(tie.player_a, tie.player_b) for tie in state.ties if tie.round == 4] == [
        (get_player_id(1), get_player_id(3)),
        (get_player_id(2), get_player_id(4)),
    ]


def test_missing_column_scores_zero() -> None:
    tie = play_rounds(TWO_PLAYERS, [build_result({2: 1})]).ties[0]

    assert (tie.points_a, tie.points_b, tie.winner) == (0, 1, get_player_id(2))


def test_drawn_group_tie_has_no_winner() -> None:
    tie = play_rounds(TWO_PLAYERS, [build_result({1: 4, 2: 4})]).ties[0]

    assert (tie.points_a, tie.points_b, tie.winner) == (4, 4, None)


def test_drawn_final_goes_to_the_better_rank() -> None:
    draw = build_result({1: 4, 2: 4}, ranks={1: 5, 2: 3})

    final = play_rounds(TWO_PLAYERS, [BETTER_SEED_WINS, draw]).ties[-1]

    assert (final.winner, final.tiebreak) == (get_player_id(2), Tiebreak.RANK)


def test_drawn_final_at_equal_rank_goes_to_the_better_admission_seed() -> None:
    second_seed_wins = build_result({1: 0, 2: 9})
    draw = build_result({1: 4, 2: 4}, ranks={1: 1, 2: 1})

    final = play_rounds(TWO_PLAYERS, [second_seed_wins, draw]).ties[-1]

    assert (final.winner, final.tiebreak) == (get_player_id(1), Tiebreak.SEED)


def test_bye_advances_before_its_round_is_played() -> None:
    *_, bye, _, final = play_rounds(build_rules(1, 4, 3), [BETTER_SEED_WINS] * 3).ties

    assert (bye.player_a, bye.player_b, bye.winner) == (get_player_id(1), None, get_player_id(1))
    assert final.player_a == get_player_id(1)
