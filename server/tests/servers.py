"""Runs an application instance on uvicorn inside the test process."""

import asyncio
import socket
from contextlib import asynccontextmanager
from dataclasses import dataclass

import uvicorn
from fastapi import FastAPI
from httpx import AsyncClient

from tests.helpers import TIMEOUT_SECONDS
from tredici.app import create_app
from tredici_dev.workers import LOOPBACK


@dataclass(frozen=True)
class RunningServer:
    app: FastAPI
    listening_socket: socket.socket
    client: AsyncClient


@asynccontextmanager
async def run_server(api):
    """Serve a new instance, with its jobs and listener, on the database and stand-ins of `api`."""
    app = create_app(api.runtime.settings, api.mailer, api.clock, None)
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, ws_per_message_deflate=False))
    with socket.create_server((LOOPBACK, 0)) as listening_socket:
        base_url = f"http://{LOOPBACK}:{listening_socket.getsockname()[1]}"
        serving = asyncio.create_task(server.serve([listening_socket]))
        try:
            async with AsyncClient(
                base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False
            ) as client:
                # The socket already listens, so this request waits for start-up.
                await client.get("/health")
                yield RunningServer(app, listening_socket, client)
        finally:
            server.should_exit = True
            await serving
