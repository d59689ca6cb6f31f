from fastapi import APIRouter

from tredici.auth import service
from tredici.auth.dependencies import Claims, CurrentUser, Limiter
from tredici.auth.models import AuthSession, CodePurpose
from tredici.auth.rate_limits import FAILED_PASSWORDS
from tredici.auth.schemas import (
    ConfirmationInput,
    ForgotPasswordInput,
    LoginInput,
    PasswordResetInput,
    SessionView,
    SignupInput,
)
from tredici.auth.sessions import revoke_sessions
from tredici.runtime import AppRuntime, Database

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=202)
async def request_signup(
    body: SignupInput, db: Database, runtime: AppRuntime, limiter: Limiter
) -> None:
    """Mail a confirmation code. To resend, repeat the request: each code confirms its own body."""
    await limiter.count_code_request(body.email, CodePurpose.SIGNUP)
    await service.request_signup(db, runtime, body)


@router.post("/confirm", status_code=204)
async def confirm_signup(body: ConfirmationInput, db: Database, runtime: AppRuntime) -> None:
    await service.confirm_signup(db, runtime, body)


@router.post("/login")
async def log_in(
    body: LoginInput, db: Database, runtime: AppRuntime, limiter: Limiter
) -> SessionView:
    async with limiter.limit_failures(FAILED_PASSWORDS, body.email):
        return await service.log_in(db, runtime, body)


@router.post("/logout", status_code=204)
async def log_out(user: CurrentUser, claims: Claims, db: Database) -> None:
    await revoke_sessions(db, user.id, AuthSession.id == claims.session_id)


@router.post("/forgot-password", status_code=202)
async def request_password_reset(
    body: ForgotPasswordInput, db: Database, runtime: AppRuntime, limiter: Limiter
) -> None:
    """Mail a reset code. To resend, repeat the request."""
    await limiter.count_code_request(body.email, CodePurpose.PASSWORD_RESET)
    await service.request_password_reset(db, runtime, body.email)


@router.post("/reset-password", status_code=204)
async def reset_password(
    body: PasswordResetInput, db: Database, runtime: AppRuntime, limiter: Limiter
) -> None:
    await service.reset_password(db, runtime, body)
    await limiter.clear_attempts(FAILED_PASSWORDS, body.email)
