from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from datetime import datetime
from enum import StrEnum
from functools import partial
from typing import Annotated
from uuid import UUID, uuid4

import asyncpg
from sqlalchemy import ColumnElement, DateTime, Enum, MetaData, Text, exc, func, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from tredici.errors import DomainError, ErrorCode, UnavailableError

CONNECT_TIMEOUT_SECONDS = 5

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
ItalianText = Annotated[str, mapped_column(Text(collation="it-x-icu"))]


class Model(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "pk": "pk_%(table_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                create_constraint=True,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


async def open_connection(database_url: str) -> "asyncpg.Connection[asyncpg.Record]":
    try:
        return await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except (OSError, asyncpg.PostgresError) as error:
        raise UnavailableError(
            ErrorCode.DATABASE_UNAVAILABLE, "Cannot connect to the database"
        ) from error


def create_engine(database_url: str, pool_size: int) -> AsyncEngine:
    # asyncpg parses the URL itself, so libpq parameters such as sslmode work.
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(open_connection, database_url),
        pool_size=pool_size,
        max_overflow=0,
        hide_parameters=True,
    )


@asynccontextmanager
async def open_transaction(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    """Yield a session that commits on success and rolls back on any exception."""
    try:
        async with AsyncSession(engine, expire_on_commit=False) as db:
            yield db
            await db.commit()
    except (OSError, exc.TimeoutError, exc.DBAPIError) as error:
        if isinstance(error, exc.DBAPIError) and not error.connection_invalidated:
            raise
        raise UnavailableError(
            ErrorCode.DATABASE_UNAVAILABLE, "The database connection was lost or timed out"
        ) from error


@contextmanager
def translate_integrity_error(domain_error: DomainError) -> Iterator[None]:
    """Raise `domain_error` when a statement in the block violates a constraint."""
    try:
        yield
    except exc.IntegrityError as error:
        raise domain_error from error


async def count_rows(db: AsyncSession, *conditions: ColumnElement[bool]) -> int:
    return (await db.scalars(select(func.count()).where(*conditions))).one()
