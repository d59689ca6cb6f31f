"""Six-digit codes that prove control of an email address."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.auth.hashing import compute_keyed_hash
from tredici.auth.models import CodePurpose, VerificationCode
from tredici.errors import ErrorCode, InvalidInputError
from tredici.runtime import Runtime

CODE_LIFETIME_MINUTES = 15
MAX_CODE_ATTEMPTS = 5


class InvalidCodeError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_CODE, "The code is wrong, used or expired", "code")


def issue_code(
    db: AsyncSession,
    runtime: Runtime,
    email: str,
    purpose: CodePurpose,
    *,
    display_name: str | None = None,
    password_hash: str | None = None,
) -> str:
    """Store the hash of a new code and return the code."""
    code = f"{secrets.randbelow(1_000_000):06}"
    db.add(
        VerificationCode(
            email=email,
            purpose=purpose,
            code_hash=compute_keyed_hash(runtime.settings, purpose, email, code),
            expires_at=runtime.clock.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            display_name=display_name,
            password_hash=password_hash,
        )
    )
    return code


async def redeem_code(
    db: AsyncSession, runtime: Runtime, email: str, purpose: CodePurpose, code: str
) -> VerificationCode:
    """Return the row of `code` and delete every code of `email`.

    A wrong code commits one attempt against each live code of `email`, then raises.
    """
    live_codes = await db.scalars(
        update(VerificationCode)
        .where(
            VerificationCode.email == email,
            VerificationCode.purpose == purpose,
            VerificationCode.expires_at > runtime.clock.now(),
            VerificationCode.attempt_count < MAX_CODE_ATTEMPTS,
        )
        .values(attempt_count=VerificationCode.attempt_count + 1)
        .returning(VerificationCode)
    )
    code_hash = compute_keyed_hash(runtime.settings, purpose, email, code)
    for live_code in live_codes.all():
        if hmac.compare_digest(live_code.code_hash, code_hash):
            await delete_codes(db, email)
            return live_code
    await db.commit()
    raise InvalidCodeError


async def delete_codes(db: AsyncSession, email: str) -> None:
    await db.execute(delete(VerificationCode).where(VerificationCode.email == email))
