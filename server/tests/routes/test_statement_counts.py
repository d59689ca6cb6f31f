"""The number of SQL statements of a request does not depend on the number of players."""

from datetime import timedelta

from sqlalchemy import event

from tests.routes.catalog import READ_ROUTES
from tests.routes.scenario import create_scenario
from tredici.coupons.closing import close_overdue_coupons_in_all_leagues

MEASURED_ROUTES = [
    *READ_ROUTES,
    "PUT /coupons/{id}/column",
    "PATCH /coupons/{id}/results",
    "POST /coupons/{id}/results",
    "POST /coupons/{id}/publish",
    "PATCH /members/{playerId}",
    "POST /cups",
]


async def count_statements(api, operation):
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    engine = api.runtime.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    try:
        await operation
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


async def count_statements_by_operation(api, extra_player_count):
    scenario = await create_scenario(api, extra_player_count)

    async def send_request(route):
        (await scenario.send_request(route, scenario.organizer)).raise_for_status()

    counts = {}
    for route in MEASURED_ROUTES:
        await scenario.invalidate_caches()
        counts[route] = await count_statements(api, send_request(route))
    api.clock.advance_time(timedelta(days=2))
    counts["closing"] = await count_statements(
        api, close_overdue_coupons_in_all_leagues(api.runtime)
    )
    return counts


async def test_3_and_30_players_need_the_same_number_of_statements(api):
    small_league_counts = await count_statements_by_operation(api, extra_player_count=0)

    large_league_counts = await count_statements_by_operation(api, extra_player_count=27)

    assert large_league_counts == small_league_counts
    assert min(small_league_counts.values()) > 0
