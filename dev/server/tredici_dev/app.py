"""The real application with stand-ins handed in, plus the /dev routes."""

from datetime import datetime, timedelta
from ipaddress import ip_address

from fastapi import APIRouter, Depends, FastAPI, Request
from fastapi.middleware.cors import CORSMiddleware
from pydantic import Field, SecretStr

from tredici.app import create_app
from tredici.errors import ErrorCode, NotFoundError
from tredici.jobs import INTERVAL_SECONDS_BY_JOB
from tredici.mail.mailer import MailMessage
from tredici.middleware import SERVER_TIME_HEADER
from tredici.runtime import AppRuntime
from tredici.schemas import Schema
from tredici.settings import Settings
from tredici_dev.fake_clock import FakeClock
from tredici_dev.fake_fixture_source import FakeFixtureSource
from tredici_dev.fake_mailer import FakeMailer

MAX_CLOCK_ADVANCE = timedelta(days=3650)


class ClockInput(Schema):
    advance_seconds: float = Field(ge=0, le=MAX_CLOCK_ADVANCE.total_seconds())


def create_dev_settings(database_url: str) -> Settings:
    """Cheap hashes and a high IP limit let scripts create hundreds of users from loopback."""
    return Settings(
        database_url=database_url,
        secret_key=SecretStr("development-only-secret-key-of-tredici"),
        bcrypt_rounds=4,
        ip_attempt_limit=100_000,
    )


async def require_loopback(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise NotFoundError(ErrorCode.NOT_FOUND, "/dev routes answer only on loopback")


def create_dev_router(mailer: FakeMailer, clock: FakeClock) -> APIRouter:
    router = APIRouter(prefix="/dev", dependencies=[Depends(require_loopback)])

    @router.get("/mail")
    async def list_mail(to: str) -> list[MailMessage]:
        return mailer.list_messages(to.strip().lower())

    @router.post("/clock")
    async def advance_clock(body: ClockInput, runtime: AppRuntime) -> dict[str, datetime]:
        clock.advance_time(timedelta(seconds=body.advance_seconds))
        for run_job in INTERVAL_SECONDS_BY_JOB:
            await run_job(runtime)
        return {"now": clock.now()}

    return router


def create_dev_app(settings: Settings, mailer: FakeMailer, clock: FakeClock) -> FastAPI:
    app = create_app(settings, mailer, clock, FakeFixtureSource())
    app.include_router(create_dev_router(mailer, clock))
    # Only the browser preview needs CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[SERVER_TIME_HEADER, "Content-Disposition"],
    )
    return app
