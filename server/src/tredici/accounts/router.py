from fastapi import APIRouter

from tredici.accounts import deletion, service
from tredici.accounts.schemas import AccountUpdate, PasswordChangeInput
from tredici.auth.dependencies import Claims, CurrentUser, Limiter
from tredici.auth.rate_limits import FAILED_PASSWORDS
from tredici.auth.schemas import UserView
from tredici.runtime import AppRuntime, Database

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser) -> UserView:
    return UserView.model_validate(user)


@router.patch("")
async def update_account(body: AccountUpdate, user: CurrentUser, db: Database) -> UserView:
    await service.update_account(db, user, body)
    return UserView.model_validate(user)


@router.put("/password", status_code=204)
async def change_password(
    body: PasswordChangeInput,
    user: CurrentUser,
    claims: Claims,
    db: Database,
    runtime: AppRuntime,
    limiter: Limiter,
) -> None:
    async with limiter.limit_failures(FAILED_PASSWORDS, user.email):
        await service.change_password(db, runtime.settings, user, claims.session_id, body)


@router.delete("", status_code=204)
async def delete_account(user: CurrentUser, db: Database, runtime: AppRuntime) -> None:
    await deletion.delete_account(db, runtime.clock, user)
