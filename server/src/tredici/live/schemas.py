from typing import Literal
from uuid import UUID

from tredici.realtime.events import Topic
from tredici.schemas import Schema


class LiveAuthentication(Schema):
    token: str


class LiveReady(Schema):
    type: Literal["ready"] = "ready"


class LiveChange(Schema):
    type: Literal["changed"] = "changed"
    league_id: UUID
    topic: Topic
