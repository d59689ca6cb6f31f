from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from tredici.schemas import Name, Schema

Color = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$", to_upper=True)]


class TeamInput(Schema):
    league_id: UUID
    name: Name


class TeamUpdate(Schema):
    name: Name | None = None
    primary_color: Color | None = None
    secondary_color: Color | None = None


class TeamView(Schema):
    id: UUID
    name: str
    primary_color: str
    secondary_color: str


class TeamListItem(TeamView):
    match_count: int = Field(description="A team with matches cannot be deleted.")
