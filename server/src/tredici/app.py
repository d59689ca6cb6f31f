import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from tredici import health
from tredici.accounts.router import router as accounts_router
from tredici.archive.router import router as archive_router
from tredici.audit.router import router as audit_router
from tredici.auth.router import router as auth_router
from tredici.categories.router import router as categories_router
from tredici.clock import Clock
from tredici.coupons.router import router as coupons_router
from tredici.cups.router import router as cups_router
from tredici.dashboards.router import router as dashboards_router
from tredici.database import create_engine
from tredici.error_handlers import ErrorResponse, register_error_handlers
from tredici.exports.router import router as exports_router
from tredici.fixture_import.router import router as fixtures_router
from tredici.fixture_import.source import FixtureSource
from tredici.jobs import create_scheduler
from tredici.leagues.router import router as leagues_router
from tredici.live.router import frame_documentation
from tredici.live.router import router as live_router
from tredici.mail.mailer import Mailer
from tredici.members.router import router as members_router
from tredici.middleware import BodyLimitMiddleware, ServerTimeMiddleware
from tredici.publishing.router import router as publishing_router
from tredici.realtime.hub import Hub
from tredici.realtime.listener import run_listener
from tredici.results.router import router as results_router
from tredici.runtime import Runtime
from tredici.seasons.router import router as seasons_router
from tredici.settings import Settings
from tredici.standings.router import router as standings_router
from tredici.teams.router import router as teams_router

ROUTERS = (
    health.router,
    coupons_router,
    standings_router,
    dashboards_router,
    archive_router,
    cups_router,
    auth_router,
    accounts_router,
    leagues_router,
    members_router,
    teams_router,
    categories_router,
    publishing_router,
    fixtures_router,
    results_router,
    seasons_router,
    audit_router,
    exports_router,
    live_router,
)


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    listener = asyncio.create_task(run_listener(runtime.settings.database_url, app.state.hub))
    scheduler = create_scheduler(runtime)
    scheduler.start()
    yield
    scheduler.shutdown()
    listener.cancel()
    await asyncio.wait([listener])
    await runtime.engine.dispose()


def create_app(
    settings: Settings, mailer: Mailer, clock: Clock, fixture_source: FixtureSource | None
) -> FastAPI:
    app = FastAPI(
        title="Tredici",
        version="1.0.0",
        lifespan=run_background_tasks,
        openapi_url=None,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        webhooks=frame_documentation,
    )
    engine = create_engine(settings.database_url, settings.database_pool_size)
    app.state.runtime = Runtime(settings, engine, mailer, clock)
    app.state.hub = Hub()
    app.state.fixture_source = fixture_source
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ServerTimeMiddleware, clock=clock)
    register_error_handlers(app, clock)
    for router in ROUTERS:
        app.include_router(router)
    return app
