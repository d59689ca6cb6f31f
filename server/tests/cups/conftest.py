import pytest

from tredici_dev.seed.cups import create_cup


@pytest.fixture
async def four_players(league, organizer):
    """The league's members in alphabetical order: Anna, Bruno, Carla and the organizer, Olga."""
    return [*[await league.add_player(name) for name in ("Anna", "Bruno", "Carla")], organizer]


@pytest.fixture
async def cup(league):
    """The top two after matchday 1 play one group round, then the final."""
    return await create_cup(league, "Coppa", group_count=1, group_size=2, after_matchday=1)
