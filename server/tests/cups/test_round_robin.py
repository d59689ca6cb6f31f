from tredici.cups.round_robin import build_round_robin


def test_even_group_plays_one_round_fewer_than_its_size() -> None:
    assert build_round_robin([1, 4, 5, 8]) == [
        [(1, 8), (4, 5)],
        [(1, 5), (4, 8)],
        [(1, 4), (5, 8)],
    ]


def test_odd_group_rests_each_player_once() -> None:
    seeds = [1, 2, 3, 4, 5]

    resting_seeds = [
        seed
        for pairs in build_round_robin(seeds)
        for seed in seeds
        if not any(seed in pair for pair in pairs)
    ]

    assert sorted(resting_seeds) == seeds
