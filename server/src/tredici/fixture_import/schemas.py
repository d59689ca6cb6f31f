from uuid import UUID

from pydantic import Field

from tredici.schemas import Schema

MAX_TEXT_LENGTH = 20_000


class FixtureTextInput(Schema):
    league_id: UUID
    text: str = Field(max_length=MAX_TEXT_LENGTH)


class FixtureTeamView(Schema):
    team_id: UUID | None = Field(description="Null for a team that the league does not have yet.")
    name: str
    primary_color: str
    secondary_color: str


class FixtureView(Schema):
    home: FixtureTeamView
    away: FixtureTeamView
    external_id: int | None = Field(description="The fixture source's id; null for pasted text.")


class SkippedLine(Schema):
    line_number: int
    text: str


class FixtureListView(Schema):
    matches: list[FixtureView]
    skipped_lines: list[SkippedLine]
