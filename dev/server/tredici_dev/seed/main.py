"""Plays the sample leagues through the real API, with dates relative to today."""

import random
from dataclasses import replace
from datetime import datetime, time, timedelta

from sqlalchemy import delete, select

from tredici.auth.models import User
from tredici.clock import ROME_TIME_ZONE
from tredici.database import open_transaction
from tredici.leagues.season_names import build_season_name
from tredici.reminders.models import Reminder
from tredici.settings import Settings
from tredici_dev.databases import delete_all_rows
from tredici_dev.drivers import ApiDriver, Json, UserDriver, open_api_driver, parse_response
from tredici_dev.league_driver import build_results, create_league
from tredici_dev.seed.cups import create_current_season_cups, create_past_season_cup
from tredici_dev.seed.samples import PLAYER_NAMES
from tredici_dev.seed.simulation import LeagueSimulation

RANDOM_SEED = 13
SCORED_MATCHDAY_COUNT = 17
# From this matchday on, the last player submits no column.
CARRY_OVER_STREAK_START = 16
PAST_SEASON_START_WEEK = -71


def get_deadline(*, weeks: int = 0, days: int = 0) -> datetime:
    """Return 15:00 in Rome on today's date plus the offset."""
    date = datetime.now(ROME_TIME_ZONE).date() + timedelta(weeks=weeks, days=days)
    return datetime.combine(date, time(15), ROME_TIME_ZONE)


async def seed_empty_database(settings: Settings) -> None:
    async with open_api_driver(settings) as api:
        async with open_transaction(api.runtime.engine) as db:
            if await db.scalar(select(User.id).limit(1)):
                return
        print("Seeding the sample leagues...", flush=True)
        try:
            await play_sample_leagues(api)
        except BaseException:
            # After Ctrl-C, the next start would take the partial data for a finished seed.
            await delete_all_rows(api.runtime.engine)
            raise


async def play_sample_leagues(api: ApiDriver) -> None:
    api.clock.set_time(get_deadline(weeks=PAST_SEASON_START_WEEK))
    users = [
        await api.sign_up_user(name, f"{name.split()[0].lower()}@example.com")
        for name in PLAYER_NAMES
    ]
    simulation = await start_simulation(api, "Bar dello Sport", users)
    await play_past_season(simulation)
    await play_current_season(simulation)
    await open_current_coupons(simulation)
    await seed_secondary_leagues(api, simulation.players)
    # The reminders of the simulated past would otherwise be mailed at start-up.
    async with open_transaction(api.runtime.engine) as db:
        await db.execute(delete(Reminder))


async def start_simulation(api: ApiDriver, name: str, users: list[UserDriver]) -> LeagueSimulation:
    """Create a league of `users`; the first is its organizer."""
    league = await create_league(api, users[0], name)
    for user in users[1:]:
        await league.join_league(user)
    return LeagueSimulation(league, users, random.Random(f"{RANDOM_SEED}{name}"))


async def play_past_season(simulation: LeagueSimulation) -> None:
    league = simulation.league
    await create_past_season_cup(league)
    for matchday in range(1, 4):
        await simulation.play_matchday(get_deadline(weeks=PAST_SEASON_START_WEEK + matchday))
    league.api.clock.set_time(get_deadline(weeks=PAST_SEASON_START_WEEK + 52))
    # The sessions expired between the two seasons.
    simulation.players[:] = [await league.api.log_in(user.email) for user in simulation.players]
    league.organizer = simulation.players[0]
    await league.create_resource("/seasons", name=build_season_name(league.api.clock.now()))


async def play_current_season(simulation: LeagueSimulation) -> None:
    league = simulation.league
    await league.update_member(simulation.players[2], role="organizer")
    await create_current_season_cups(league)
    for matchday in range(1, SCORED_MATCHDAY_COUNT + 1):
        deadline = get_deadline(weeks=matchday - SCORED_MATCHDAY_COUNT - 1, days=-1)
        if matchday == CARRY_OVER_STREAK_START:
            simulation = replace(simulation, players=simulation.players[:-1])
        coupon = await simulation.play_matchday(deadline, matchday=matchday)
    # The last matchday gets one correction and one postponed match.
    results = [match["result"] for match in coupon["matches"]]
    results[3] = "1" if results[3] == "X" else "X"
    results[7] = "postponed"
    await league.confirm_results(coupon, results)
    await league.create_resource("/categories", name="Coppa Italia")


async def open_current_coupons(simulation: LeagueSimulation) -> None:
    """Leave one closed coupon with four results, and one open that three players have not sent."""
    league, players = simulation.league, simulation.players
    closed_coupon = await simulation.publish_coupon(
        get_deadline(days=-1), matchday=SCORED_MATCHDAY_COUNT + 1
    )
    await simulation.submit_columns(closed_coupon, players[:-2])
    league.pass_deadline(closed_coupon)
    league.api.clock.advance_time(timedelta(hours=2))
    for entry in build_results(closed_coupon, simulation.generate_signs(closed_coupon)[:4]):
        path = f"/coupons/{closed_coupon['id']}/results"
        parse_response(await league.organizer.patch(path, **entry))
    open_coupon = await simulation.publish_coupon(
        get_deadline(days=2), matchday=SCORED_MATCHDAY_COUNT + 2
    )
    await republish_and_move_deadline(league.organizer, open_coupon, get_deadline(days=1))
    await simulation.submit_columns(open_coupon, players[1:-2])


async def republish_and_move_deadline(
    organizer: UserDriver, coupon: Json, deadline: datetime
) -> None:
    """Add a withdrawal and a moved deadline to the league's history."""
    path = f"/coupons/{coupon['id']}"
    parse_response(await organizer.post(f"{path}/withdraw"))
    parse_response(await organizer.post(f"{path}/publish"))
    parse_response(await organizer.patch(path, deadline=deadline.isoformat()))


async def seed_secondary_leagues(api: ApiDriver, users: list[UserDriver]) -> None:
    """Add two leagues in which the main login is a player. The first has two categories."""
    api.clock.set_time(get_deadline(weeks=-4))
    family = await start_simulation(api, "Cugini e dintorni", [*users[3:11], users[0]])
    await family.play_matchday(get_deadline(weeks=-3))
    await family.play_matchday(get_deadline(weeks=-2))
    category = await family.league.create_resource("/categories", name="Coppa Italia")
    await family.play_matchday(get_deadline(weeks=-1), 4, matchday=1, categoryId=category["id"])
    open_coupon = await family.publish_coupon(get_deadline(days=2), matchday=3)
    await family.submit_columns(open_coupon, family.players[4:])

    api.clock.set_time(get_deadline(weeks=-3))
    office = await start_simulation(api, "Ufficio terzo piano", [*users[10:], users[0]])
    await office.play_matchday(get_deadline(weeks=-2))
    await office.play_matchday(get_deadline(weeks=-1))
