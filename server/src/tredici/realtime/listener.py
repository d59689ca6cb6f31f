"""Feeds a worker's hub from PostgreSQL LISTEN."""

import asyncio
import logging

import asyncpg

from tredici.database import open_connection
from tredici.errors import UnavailableError
from tredici.realtime.events import CHANNEL, EVENT_ADAPTER
from tredici.realtime.hub import Hub

PING_INTERVAL_SECONDS = 2
PING_TIMEOUT_SECONDS = 10
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


async def run_listener(database_url: str, hub: Hub) -> None:
    """Listen until cancelled. A lost connection loses events, so it closes every socket."""
    while True:
        try:
            await listen_until_disconnected(database_url, hub)
        except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError, UnavailableError) as error:
            logger.warning("LISTEN connection failed: %s", error)
        hub.is_listening.clear()
        hub.invalidate_subscribers()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def listen_until_disconnected(database_url: str, hub: Hub) -> None:
    def handle_notification(_connection: object, _pid: int, _channel: str, payload: object) -> None:
        hub.dispatch_event(EVENT_ADAPTER.validate_json(str(payload)))

    connection = await open_connection(database_url)
    try:
        await connection.add_listener(CHANNEL, handle_notification)
        hub.is_listening.set()
        while True:
            await asyncio.sleep(PING_INTERVAL_SECONDS)
            await connection.execute("SELECT 1", timeout=PING_TIMEOUT_SECONDS)
    finally:
        connection.terminate()
