import re
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from tredici.schemas import Name, Schema


def normalize_invite_code(code: str) -> str:
    return re.sub(r"[^A-Z0-9]", "", code.upper())


class LeagueInput(Schema):
    name: Name


class JoinInput(Schema):
    code: Annotated[str, Field(max_length=64), AfterValidator(normalize_invite_code)]


class LeagueView(Schema):
    id: UUID
    name: str


class InviteView(Schema):
    league_name: str
    member_count: int


class ManagedLeagueView(LeagueView):
    invite_code: str


class PlayerReference(Schema):
    player_id: UUID
    display_name: str | None = Field(description="Null for a deleted account.")
