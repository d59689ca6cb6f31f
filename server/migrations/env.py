"""Runs migrations against DATABASE_URL, or the `database_url` attribute of the Alembic config."""

import asyncio
import os
from importlib import import_module

from alembic import context
from sqlalchemy import Connection

from tredici.database import Model, create_engine

import_module("tredici.app")  # Registers every model in Model.metadata.


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Model.metadata)
    context.run_migrations()


async def connect_and_migrate() -> None:
    database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
    engine = create_engine(database_url, pool_size=1)
    try:
        async with engine.begin() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(connect_and_migrate())
