import asyncio
import hmac
from concurrent.futures import ThreadPoolExecutor

from passlib.hash import bcrypt

from tredici.settings import Settings

# A small dedicated pool: a burst of logins queues here instead of occupying every core.
BCRYPT_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="bcrypt")


async def hash_password(settings: Settings, password: str) -> str:
    hasher = bcrypt.using(rounds=settings.bcrypt_rounds)
    return await asyncio.wrap_future(BCRYPT_EXECUTOR.submit(hasher.hash, password))


async def verify_password(password: str, password_hash: str) -> bool:
    return await asyncio.wrap_future(BCRYPT_EXECUTOR.submit(bcrypt.verify, password, password_hash))


def compute_keyed_hash(settings: Settings, *parts: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, "\0".join(parts).encode(), "sha256").hexdigest()
