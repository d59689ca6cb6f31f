from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tredici.auth.models import User
from tredici.auth.rate_limits import RateLimiter
from tredici.auth.sessions import authenticate_user
from tredici.auth.tokens import TokenClaims, decode_token
from tredici.errors import ErrorCode, UnauthorizedError
from tredici.runtime import AppRuntime, Database

Bearer = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_claims(bearer: Bearer, runtime: AppRuntime) -> TokenClaims:
    if bearer is None:
        raise UnauthorizedError(ErrorCode.UNAUTHENTICATED, "Missing bearer token")
    return decode_token(runtime.settings, bearer.credentials)


Claims = Annotated[TokenClaims, Depends(get_claims)]


async def get_current_user(claims: Claims, db: Database, runtime: AppRuntime) -> User:
    return await authenticate_user(db, claims.session_id, runtime.clock.now())


async def create_rate_limiter(request: Request, db: Database, runtime: AppRuntime) -> RateLimiter:
    return RateLimiter(db, runtime, request.client.host if request.client else "")


CurrentUser = Annotated[User, Depends(get_current_user)]
Limiter = Annotated[RateLimiter, Depends(create_rate_limiter)]
