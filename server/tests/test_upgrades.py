"""Rows written under an earlier schema survive the later migrations."""

import asyncio

import asyncpg
import pytest
from alembic import command

from tredici_dev.databases import create_alembic_config, create_temporary_database

INSERT_DELETED_ACCOUNT = """
    WITH league AS (
        INSERT INTO leagues (id, name, invite_code, revision, created_at)
        VALUES (gen_random_uuid(), 'Lega', 'K7M4RX', gen_random_uuid(), now()) RETURNING id
    )
    INSERT INTO players (id, league_id, role, active, removed, joined_at, deactivated_at)
    SELECT gen_random_uuid(), id, 'player', false, false, now(), now() FROM league
    RETURNING deactivated_at
"""


@pytest.fixture
async def upgrade_url():
    async with create_temporary_database("upgrade") as url:
        yield url


@pytest.fixture
async def connection(upgrade_url):
    """A connection to a database with no tables."""
    connection = await asyncpg.connect(upgrade_url)
    await connection.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
    yield connection
    await connection.close()


async def upgrade_database(database_url, revision):
    await asyncio.to_thread(command.upgrade, create_alembic_config(database_url), revision)


async def test_account_deleted_under_0003_gets_its_deactivation_time(upgrade_url, connection):
    await upgrade_database(upgrade_url, "0003")
    deactivated_at = await connection.fetchval(INSERT_DELETED_ACCOUNT)

    await upgrade_database(upgrade_url, "head")

    assert await connection.fetchval("SELECT account_deleted_at FROM players") == deactivated_at
