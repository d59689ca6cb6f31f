"""Runs the production application as a separate process, for fault tests and the benchmark."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

import httpx

from tredici.settings import Settings
from tredici_dev.databases import PYPROJECT_PATH

LOOPBACK = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 120
UVICORN_COMMAND = (
    *(sys.executable, "-m", "uvicorn", "--factory", "tredici.main:create_production_app"),
    *("--app-dir", str(PYPROJECT_PATH.parent / "src")),
    *("--ws-per-message-deflate", "false", "--timeout-keep-alive", "300"),
)


@dataclass(frozen=True)
class Worker:
    process: subprocess.Popen[bytes]
    port: int

    @property
    def url(self) -> str:
        return f"http://{LOOPBACK}:{self.port}"


@contextmanager
def run_worker(settings: Settings, log_level: str = "warning") -> Iterator[Worker]:
    """Start a worker on the real clock. Its SMTP port refuses connections, so no mail leaves."""
    with socket.create_server((LOOPBACK, 0)) as http_socket, socket.socket() as smtp_socket:
        http_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        smtp_socket.bind((LOOPBACK, 0))
        environment = {
            **os.environ,
            "DATABASE_URL": settings.database_url,
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "IP_ATTEMPT_LIMIT": str(settings.ip_attempt_limit),
            "SMTP_HOST": LOOPBACK,
            "SMTP_PORT": str(smtp_socket.getsockname()[1]),
            "SMTP_SENDER": "tredici@example.com",
        }
        command = [*UVICORN_COMMAND, "--log-level", log_level, "--fd", str(http_socket.fileno())]
        with subprocess.Popen(command, env=environment, pass_fds=[http_socket.fileno()]) as process:
            worker = Worker(process, http_socket.getsockname()[1])
            http_socket.close()
            try:
                # The socket already listens, so this request waits until the worker accepts it.
                httpx.get(f"{worker.url}/health", timeout=STARTUP_TIMEOUT_SECONDS)
                yield worker
            finally:
                process.kill()
