"""Development server. Reads DATABASE_URL, HOST and PORT."""

import argparse
import asyncio
import os
import signal

import asyncpg
import uvicorn

from tredici_dev.app import create_dev_app, create_dev_settings
from tredici_dev.databases import describe_connection_error, get_database_url, prepare_database
from tredici_dev.fake_clock import FakeClock
from tredici_dev.fake_mailer import FakeMailer
from tredici_dev.seed.main import seed_empty_database


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--seed", action="store_true", help="seed the database if it has no user")
    arguments = parser.parse_args()

    settings = create_dev_settings(get_database_url())
    try:
        asyncio.run(prepare_database(settings.database_url))
    except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        raise SystemExit(describe_connection_error(error)) from None
    if arguments.seed:
        # On Ctrl-C, `npm run dev` also sends SIGTERM, which would skip the seed's clean-up.
        signal.pthread_sigmask(signal.SIG_BLOCK, {signal.SIGTERM})
        asyncio.run(seed_empty_database(settings))
        signal.pthread_sigmask(signal.SIG_UNBLOCK, {signal.SIGTERM})
    uvicorn.run(
        create_dev_app(settings, FakeMailer(prints_messages=True), FakeClock()),
        host=os.environ.get("HOST", "127.0.0.1"),
        port=int(os.environ.get("PORT", "8000")),
        log_level="warning",
        # At the default of 5 seconds, a test client can reuse a connection as the server closes it.
        timeout_keep_alive=300,
    )


if __name__ == "__main__":
    main()
