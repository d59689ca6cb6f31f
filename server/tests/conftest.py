from datetime import UTC, datetime

import asyncpg
import pytest

from tredici_dev import databases
from tredici_dev.app import create_dev_settings
from tredici_dev.drivers import open_api_driver, parse_response
from tredici_dev.league_driver import create_league


@pytest.fixture(scope="session")
async def database_url():
    try:
        async with databases.create_temporary_database("pytest") as url:
            await databases.execute_maintenance_statement(
                url, "ALTER DATABASE %I SET synchronous_commit = off"
            )
            yield url
    except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        pytest.exit(databases.describe_connection_error(error), returncode=1)


@pytest.fixture(scope="session")
async def session_api(database_url):
    async with open_api_driver(create_dev_settings(database_url)) as driver:
        yield driver


@pytest.fixture
def start_time():
    """Parametrize `start_time` to run a test on a given date."""
    return datetime.now(UTC)


@pytest.fixture
async def api(session_api, start_time):
    """The application on empty tables, with an empty outbox and the clock at `start_time`."""
    await databases.delete_all_rows(session_api.runtime.engine)
    session_api.clock.set_time(start_time)
    session_api.mailer.outbox.clear()
    yield session_api
    session_api.mailer.is_available = True


@pytest.fixture
async def organizer(api):
    return await api.create_user("Olga")


@pytest.fixture
async def league(api, organizer):
    return await create_league(api, organizer)


@pytest.fixture
async def player(league):
    return await league.add_player("Piero")


@pytest.fixture
async def other_league(api):
    return await create_league(api, await api.create_user("Ettore"), "Altra lega")


@pytest.fixture
async def open_coupon(league, player):
    """Three matches, published to `organizer` and `player`, with no column yet."""
    return await league.publish_coupon()


@pytest.fixture
async def closed_coupon(league, organizer, player):
    """Three matches past the deadline. `organizer` picked 1X2 and `player` picked 122."""
    coupon = await league.publish_coupon()
    parse_response(await organizer.submit_column(coupon, "1X2"))
    parse_response(await player.submit_column(coupon, "122"))
    league.pass_deadline(coupon)
    return coupon
