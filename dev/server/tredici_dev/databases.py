"""Creates, migrates and drops development and test databases."""

import asyncio
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from urllib.parse import unquote, urlsplit

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy.ext.asyncio import AsyncEngine

from tredici.database import CONNECT_TIMEOUT_SECONDS, Model, open_transaction

DEFAULT_DATABASE_URL = "postgresql://localhost/tredici"
PYPROJECT_PATH = Path(__file__).parents[3] / "server" / "pyproject.toml"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_database_name(database_url: str) -> str:
    return unquote(urlsplit(database_url).path.removeprefix("/"))


def replace_database_name(database_url: str, name: str) -> str:
    parts = urlsplit(database_url)
    return f"{parts.scheme}://{parts.netloc}/{name}?{parts.query}".removesuffix("?")


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


async def execute_maintenance_statement(database_url: str, template: str) -> None:
    """Run `template` on the `postgres` database, with %I replaced by the URL's database name."""
    connection = await asyncpg.connect(replace_database_name(database_url, "postgres"))
    try:
        name = get_database_name(database_url)
        statement = await connection.fetchval("SELECT format($1, $2::text)", template, name)
        await connection.execute(statement)
    finally:
        await connection.close()


async def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and apply all migrations."""
    try:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
        await connection.close()
    except asyncpg.InvalidCatalogNameError:
        await execute_maintenance_statement(
            database_url, "CREATE DATABASE %I TEMPLATE template0 ENCODING 'UTF8'"
        )
    # Alembic's env.py starts an event loop of its own.
    await asyncio.to_thread(command.upgrade, create_alembic_config(database_url), "head")


async def delete_all_rows(engine: AsyncEngine) -> None:
    async with open_transaction(engine) as db:
        for table in reversed(Model.metadata.sorted_tables):
            await db.execute(table.delete())


async def drop_database(database_url: str) -> None:
    await execute_maintenance_statement(database_url, "DROP DATABASE IF EXISTS %I WITH (FORCE)")


@asynccontextmanager
async def create_temporary_database(label: str) -> AsyncIterator[str]:
    """Yield the URL of a migrated database beside the one that DATABASE_URL names."""
    base_url = get_database_url()
    name = f"{get_database_name(base_url)}_{label}_{os.getpid()}"
    database_url = replace_database_name(base_url, name)
    await prepare_database(database_url)
    try:
        yield database_url
    finally:
        await drop_database(database_url)


def describe_connection_error(error: Exception) -> str:
    cause = str(error) or type(error).__name__
    return (
        f"Cannot use PostgreSQL ({cause}). Start it, or set DATABASE_URL "
        "in .env to postgresql://USER:PASSWORD@HOST/tredici for a user that can create databases."
    )
