"""Fixed-window counters in PostgreSQL, shared by all workers."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.auth.hashing import compute_keyed_hash
from tredici.auth.models import AttemptCounter, CodePurpose
from tredici.errors import ErrorCode, RateLimitError
from tredici.runtime import Runtime

ATTEMPT_WINDOW = timedelta(minutes=15)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta = ATTEMPT_WINDOW
    error_code: ErrorCode = ErrorCode.TOO_MANY_ATTEMPTS


FAILED_PASSWORDS = RateLimit("failed passwords", 10)
FAILED_INVITE_CODES = RateLimit("failed invite codes", 10)
CODE_COOLDOWN = RateLimit("codes", 1, timedelta(seconds=60), ErrorCode.CODE_REQUESTED_TOO_SOON)
DAILY_CODES = RateLimit("daily codes", 10, timedelta(days=1), ErrorCode.CODE_DAILY_LIMIT_REACHED)


@dataclass(frozen=True)
class RateLimiter:
    db: AsyncSession
    runtime: Runtime
    ip_address: str

    @asynccontextmanager
    async def limit_failures(self, limit: RateLimit, subject: str) -> AsyncIterator[None]:
        """Count the block against `subject` and the IP address if it raises.

        The attempt is committed first and refunded on success, so concurrent attempts cannot
        exceed the limit and the block's rollback cannot undo the count.
        """
        counters = [(self._get_ip_limit(limit), self.ip_address), (limit, subject)]
        for counter in counters:
            await self._count_attempt(*counter)
        await self.db.commit()
        yield
        for counter in counters:
            await self._refund_attempt(*counter)

    async def count_code_request(self, email: str, purpose: CodePurpose) -> None:
        """Commit a request for a mailed code, or raise RateLimitError."""
        await self._count_attempt(self._get_ip_limit(CODE_COOLDOWN), self.ip_address)
        await self._count_attempt(CODE_COOLDOWN, f"{purpose}:{email}")
        await self._count_attempt(DAILY_CODES, email)
        await self.db.commit()

    async def clear_attempts(self, limit: RateLimit, subject: str) -> None:
        key = self._build_key(limit, subject)
        await self.db.execute(delete(AttemptCounter).where(AttemptCounter.key == key))

    def _get_ip_limit(self, limit: RateLimit) -> RateLimit:
        return RateLimit(f"{limit.name} per IP address", self.runtime.settings.ip_attempt_limit)

    def _build_key(self, limit: RateLimit, subject: str) -> str:
        return compute_keyed_hash(self.runtime.settings, limit.name, subject)

    async def _count_attempt(self, limit: RateLimit, subject: str) -> None:
        now = self.runtime.clock.now()
        window_end = now + limit.window
        is_running = (AttemptCounter.expires_at > now) & (AttemptCounter.attempt_count > 0)
        counts = await self.db.scalars(
            insert(AttemptCounter)
            .values(key=self._build_key(limit, subject), attempt_count=1, expires_at=window_end)
            .on_conflict_do_update(
                index_elements=[AttemptCounter.key],
                set_={
                    "attempt_count": case((is_running, AttemptCounter.attempt_count + 1), else_=1),
                    "expires_at": case((is_running, AttemptCounter.expires_at), else_=window_end),
                },
            )
            .returning(AttemptCounter.attempt_count)
        )
        if counts.one() > limit.max_attempts:
            raise RateLimitError(
                limit.error_code,
                f"Limit of {limit.name} reached: {limit.max_attempts} in {limit.window}",
            )

    async def _refund_attempt(self, limit: RateLimit, subject: str) -> None:
        await self.db.execute(
            update(AttemptCounter)
            .where(AttemptCounter.key == self._build_key(limit, subject))
            .values(attempt_count=AttemptCounter.attempt_count - 1)
        )
