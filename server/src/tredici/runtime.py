"""The process-wide collaborators, and the dependencies that hand them to routes."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from tredici.clock import Clock
from tredici.database import open_transaction
from tredici.mail.mailer import Mailer
from tredici.settings import Settings


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    engine: AsyncEngine
    mailer: Mailer
    clock: Clock


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


AppRuntime = Annotated[Runtime, Depends(get_runtime)]


async def open_request_transaction(runtime: AppRuntime) -> AsyncIterator[AsyncSession]:
    async with open_transaction(runtime.engine) as db:
        yield db


# scope="function" commits before the response starts.
Database = Annotated[AsyncSession, Depends(open_request_transaction, scope="function")]
