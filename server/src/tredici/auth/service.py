from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.auth import messages
from tredici.auth.codes import InvalidCodeError, issue_code, redeem_code
from tredici.auth.hashing import hash_password, verify_password
from tredici.auth.models import AttemptCounter, AuthSession, CodePurpose, User, VerificationCode
from tredici.auth.schemas import (
    ConfirmationInput,
    LoginInput,
    PasswordResetInput,
    SessionView,
    SignupInput,
    UserView,
)
from tredici.auth.sessions import create_session, revoke_sessions
from tredici.database import open_transaction, translate_integrity_error
from tredici.errors import ErrorCode, UnauthorizedError
from tredici.runtime import Runtime


class InvalidCredentialsError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_CREDENTIALS, "Wrong email or password")


async def find_user(db: AsyncSession, email: str) -> User | None:
    return (await db.scalars(select(User).where(User.email == email))).one_or_none()


async def request_signup(db: AsyncSession, runtime: Runtime, signup: SignupInput) -> None:
    """Known and unknown addresses both cost one hash and one mail, so they answer alike."""
    password_hash = await hash_password(runtime.settings, signup.password)
    if await find_user(db, signup.email):
        message = messages.build_existing_account_message(signup.email)
    else:
        code = issue_code(
            db,
            runtime,
            signup.email,
            CodePurpose.SIGNUP,
            display_name=signup.display_name,
            password_hash=password_hash,
        )
        message = messages.build_signup_code_message(signup.email, code)
    await db.commit()
    await runtime.mailer.send_message(message)


async def confirm_signup(
    db: AsyncSession, runtime: Runtime, confirmation: ConfirmationInput
) -> None:
    signup = await redeem_code(
        db, runtime, confirmation.email, CodePurpose.SIGNUP, confirmation.code
    )
    db.add(
        User(
            email=signup.email,
            password_hash=signup.password_hash,
            display_name=signup.display_name,
            created_at=runtime.clock.now(),
        )
    )
    with translate_integrity_error(InvalidCodeError()):
        await db.flush()


async def log_in(db: AsyncSession, runtime: Runtime, login: LoginInput) -> SessionView:
    user = await find_user(db, login.email)
    await db.commit()  # Returns the connection to the pool while bcrypt runs.
    if user is None:
        await hash_password(runtime.settings, login.password)  # Equalizes the response time.
        raise InvalidCredentialsError
    if not await verify_password(login.password, user.password_hash):
        raise InvalidCredentialsError
    # A reset or deletion during bcrypt revoked all sessions; it must not miss this one.
    unchanged_user_id = await db.scalar(
        select(User.id)
        .where(User.id == user.id, User.password_hash == user.password_hash)
        .with_for_update(read=True)
    )
    if unchanged_user_id is None:
        raise InvalidCredentialsError
    token = await create_session(db, runtime, user.id)
    return SessionView(token=token, user=UserView.model_validate(user))


async def request_password_reset(db: AsyncSession, runtime: Runtime, email: str) -> None:
    if await find_user(db, email):
        code = issue_code(db, runtime, email, CodePurpose.PASSWORD_RESET)
        message = messages.build_reset_code_message(email, code)
    else:
        message = messages.build_unknown_account_message(email)
    await db.commit()
    await runtime.mailer.send_message(message)


async def reset_password(db: AsyncSession, runtime: Runtime, reset: PasswordResetInput) -> None:
    await redeem_code(db, runtime, reset.email, CodePurpose.PASSWORD_RESET, reset.code)
    user = await find_user(db, reset.email)
    if user is None:
        raise InvalidCodeError
    user.password_hash = await hash_password(runtime.settings, reset.password)
    await revoke_sessions(db, user.id)


async def purge_expired_rows(runtime: Runtime) -> None:
    for model in (AuthSession, VerificationCode, AttemptCounter):
        async with open_transaction(runtime.engine) as db:
            await db.execute(delete(model).where(model.expires_at <= runtime.clock.now()))
