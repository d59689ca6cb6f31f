"""A fixture source that needs no football data provider."""

from tredici.fixture_import.source import Fixture

MATCHDAY_COUNT = 38

_TEAM_PAIRS = (
    ("Atalanta", "Torino"),
    ("Genoa", "Cagliari"),
    ("Como", "Udinese"),
    ("Parma", "Lecce"),
    ("Sassuolo", "Cremonese"),
    ("Hellas Verona", "Pisa"),
    ("Fiorentina", "Bologna"),
    ("Roma", "Lazio"),
    ("Napoli", "Juventus"),
    ("Inter", "Milan"),
)


class FakeFixtureSource:
    """Returns the same ten fixtures for each matchday from 1 to `MATCHDAY_COUNT`."""

    async def fetch_fixtures(self, matchday: int) -> list[Fixture]:
        if matchday > MATCHDAY_COUNT:
            return []
        return [
            Fixture(external_id=matchday * 100 + index, home_name=home_name, away_name=away_name)
            for index, (home_name, away_name) in enumerate(_TEAM_PAIRS)
        ]
