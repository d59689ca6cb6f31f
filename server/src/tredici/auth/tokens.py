from dataclasses import dataclass
from uuid import UUID

from jose import JWTError, jwt

from tredici.errors import ErrorCode, UnauthorizedError
from tredici.settings import Settings

ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID


def encode_token(settings: Settings, claims: TokenClaims) -> str:
    """The token has no expiry of its own: the session row that it names has one."""
    payload = {"sub": str(claims.user_id), "sid": str(claims.session_id)}
    return jwt.encode(payload, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_token(settings: Settings, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(token, settings.secret_key.get_secret_value(), [ALGORITHM])
    # The header is parsed before the signature is checked, and can nest to any depth.
    except (JWTError, RecursionError) as error:
        raise UnauthorizedError(ErrorCode.UNAUTHENTICATED, "Invalid bearer token") from error
    return TokenClaims(UUID(payload["sub"]), UUID(payload["sid"]))
