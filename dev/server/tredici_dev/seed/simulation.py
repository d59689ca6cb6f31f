"""Plays generated matchdays in one league."""

import random
from dataclasses import dataclass
from datetime import datetime, timedelta

from tredici_dev.drivers import Json, UserDriver, parse_response
from tredici_dev.league_driver import LeagueDriver
from tredici_dev.seed.samples import CLUB_RATINGS

PUBLICATION_LEAD = timedelta(days=4)
CONFIRMATION_DELAY = timedelta(days=2, hours=8)
SUBMISSION_RATE = 0.9


@dataclass(frozen=True)
class LeagueSimulation:
    league: LeagueDriver
    players: list[UserDriver]
    generator: random.Random

    def generate_signs(self, coupon: Json) -> str:
        """Draw one sign for each match, favouring the higher-rated team and the home team."""
        signs = ""
        for match in coupon["matches"]:
            home_weight = (CLUB_RATINGS[match["homeTeam"]["name"]] + 1) ** 3
            away_weight = CLUB_RATINGS[match["awayTeam"]["name"]] ** 3
            weights = (home_weight, min(home_weight, away_weight), away_weight)
            signs += self.generator.choices("1X2", weights)[0]
        return signs

    async def publish_coupon(
        self, deadline: datetime, match_count: int = 10, **overrides: Json
    ) -> Json:
        clock = self.league.api.clock
        clock.set_time(max(clock.now(), deadline - PUBLICATION_LEAD))
        clubs = self.generator.sample(list(CLUB_RATINGS), 2 * match_count)
        matches = [
            {"homeTeamName": home, "awayTeamName": away}
            for home, away in zip(clubs[::2], clubs[1::2], strict=True)
        ]
        return await self.league.publish_coupon(
            deadline=deadline.isoformat(), matches=matches, **overrides
        )

    async def submit_columns(self, coupon: Json, players: list[UserDriver]) -> None:
        for player in players:
            self.league.api.clock.advance_time(timedelta(minutes=self.generator.randint(1, 15)))
            parse_response(await player.submit_column(coupon, self.generate_signs(coupon)))

    async def play_matchday(
        self, deadline: datetime, match_count: int = 10, **overrides: Json
    ) -> Json:
        """Play a coupon from publication to confirmed results, and return it."""
        coupon = await self.publish_coupon(deadline, match_count, **overrides)
        submitters = [user for user in self.players if self.generator.random() < SUBMISSION_RATE]
        await self.submit_columns(coupon, submitters)
        self.league.api.clock.set_time(deadline + CONFIRMATION_DELAY)
        return await self.league.confirm_results(coupon, self.generate_signs(coupon))
