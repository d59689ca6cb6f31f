from datetime import datetime
from uuid import UUID

from pydantic import Field

from tredici.leagues.models import Role
from tredici.schemas import Schema


class MemberUpdate(Schema):
    role: Role | None = None
    active: bool | None = None


class MemberView(Schema):
    player_id: UUID
    display_name: str
    role: Role
    active: bool
    removed: bool = Field(
        description="An organizer can readmit a removed member; one who left needs the invite code."
    )
    joined_at: datetime
    carried_over_streak: int = Field(
        description="Columns carried over in this season since the member's latest submission."
    )
