"""The interface through which the server reads fixtures from a football data provider."""

from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Fixture:
    external_id: int
    home_name: str
    away_name: str


class FixtureSource(Protocol):
    async def fetch_fixtures(self, matchday: int) -> list[Fixture]:
        """Return the fixtures of `matchday` in kick-off order; empty for an unknown matchday.

        Raise OSError (such as ConnectionError or TimeoutError) if the provider is unavailable.
        """
