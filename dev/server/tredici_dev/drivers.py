"""Drives the application in process through its HTTP API, for the seed and the tests."""

import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Any
from uuid import uuid4

from httpx import ASGITransport, AsyncClient, Response

from tredici.auth.hashing import hash_password
from tredici.auth.models import User
from tredici.auth.sessions import create_session
from tredici.database import open_transaction
from tredici.runtime import Runtime
from tredici.settings import Settings
from tredici_dev.app import create_dev_app
from tredici_dev.fake_clock import FakeClock
from tredici_dev.fake_mailer import FakeMailer

Json = Any
PASSWORD = "tredici13"


def parse_response(response: Response) -> Json:
    """Return the JSON body of a successful `response`, or raise with the error body."""
    if not response.is_success:
        request = response.request
        raise RuntimeError(
            f"{request.method} {request.url.path}: {response.status_code} {response.text}"
        )
    return response.json() if response.content else None


@dataclass(frozen=True)
class UserDriver:
    """Sends requests as one signed-in user. Keyword arguments are the query or the JSON body."""

    client: AsyncClient
    email: str
    display_name: str
    token: str

    async def send_request(
        self, method: str, path: str, *, query: Json = None, body: Json = None
    ) -> Response:
        headers = {"Authorization": f"Bearer {self.token}"}
        return await self.client.request(method, path, params=query, json=body, headers=headers)

    async def get(self, path: str, **query: Json) -> Response:
        return await self.send_request("GET", path, query=query)

    async def get_json(self, path: str, **query: Json) -> Json:
        return parse_response(await self.get(path, **query))

    async def post(self, path: str, **body: Json) -> Response:
        return await self.send_request("POST", path, body=body)

    async def put(self, path: str, **body: Json) -> Response:
        return await self.send_request("PUT", path, body=body)

    async def patch(self, path: str, **body: Json) -> Response:
        return await self.send_request("PATCH", path, body=body)

    async def delete(self, path: str) -> Response:
        return await self.send_request("DELETE", path)

    async def submit_column(self, coupon: Json, signs: str, **body: Json) -> Response:
        picks = [
            {"matchId": match["id"], "sign": sign}
            for match, sign in zip(coupon["matches"], signs, strict=False)
        ]
        return await self.put(f"/coupons/{coupon['id']}/column", picks=picks, **body)


@dataclass(frozen=True)
class ApiDriver:
    """The application with its stand-ins. `client` is signed out. No job runs by itself."""

    client: AsyncClient
    runtime: Runtime
    mailer: FakeMailer
    clock: FakeClock

    async def post(self, path: str, **body: Json) -> Response:
        return await self.client.post(path, json=body)

    def get_mailed_code(self, email: str) -> str:
        code: str = re.findall(r"\b\d{6}\b", self.mailer.list_messages(email)[-1].text)[0]
        return code

    async def create_user(self, display_name: str) -> UserDriver:
        """Insert a signed-in user: one transaction instead of the three requests of a sign-up."""
        user = User(
            email=f"{uuid4().hex}@example.com",
            password_hash=await hash_password(self.runtime.settings, PASSWORD),
            display_name=display_name,
            created_at=self.clock.now(),
        )
        async with open_transaction(self.runtime.engine) as db:
            db.add(user)
            await db.flush()
            token = await create_session(db, self.runtime, user.id)
        return UserDriver(self.client, user.email, display_name, token)

    async def sign_up_user(self, display_name: str, email: str) -> UserDriver:
        signup = {"email": email, "password": PASSWORD, "displayName": display_name}
        parse_response(await self.post("/auth/signup", **signup))
        code = self.get_mailed_code(email)
        parse_response(await self.post("/auth/confirm", email=email, code=code))
        return await self.log_in(email)

    async def log_in(self, email: str) -> UserDriver:
        session = parse_response(await self.post("/auth/login", email=email, password=PASSWORD))
        return UserDriver(self.client, email, session["user"]["displayName"], session["token"])


@asynccontextmanager
async def open_api_driver(settings: Settings) -> AsyncIterator[ApiDriver]:
    mailer, clock = FakeMailer(), FakeClock()
    app = create_dev_app(settings, mailer, clock)
    try:
        async with AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as client:
            yield ApiDriver(client, app.state.runtime, mailer, clock)
    finally:
        await app.state.runtime.engine.dispose()
