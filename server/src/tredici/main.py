"""Production entry point: `uvicorn --factory tredici.main:create_production_app`."""

import gc
import sys

from fastapi import FastAPI
from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from tredici.app import create_app
from tredici.clock import SystemClock
from tredici.mail.smtp import SmtpMailer
from tredici.settings import ProductionSettings


def load_settings() -> ProductionSettings:
    """Exit with the name of each missing or invalid variable. Values are never printed."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        print(f"Invalid environment. {'; '.join(problems)}", file=sys.stderr)
        # With --workers, uvicorn restarts a worker that exits with any other code.
        raise SystemExit(STARTUP_FAILURE) from None


def create_production_app() -> FastAPI:
    settings = load_settings()
    app = create_app(settings, SmtpMailer(settings), SystemClock(), fixture_source=None)
    # Each full garbage collection would otherwise pause requests to scan all imported modules.
    gc.freeze()
    return app
