"""The base class and the field types shared by all request and response schemas."""

import unicodedata
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import Path, Query
from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

SUPPORTED_YEARS = range(1970, 2200)
CONTROL_AND_SURROGATE_CATEGORIES = {"Cc", "Cs"}
FORMAT_AND_SPACE_CATEGORIES = {"Cf", "Zs"}


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
        serialize_by_alias=True,
        validate_by_name=True,
    )


def normalize_name(name: str) -> str:
    """Trim `name`, collapse its spaces and compose its accents. Reject control characters."""
    categories = {unicodedata.category(char) for char in name.strip()}
    if categories & CONTROL_AND_SURROGATE_CATEGORIES:
        raise ValueError("must not contain control characters")
    if categories <= FORMAT_AND_SPACE_CATEGORIES:
        raise ValueError("must contain a visible character")
    return unicodedata.normalize("NFC", " ".join(name.split()))


def normalize_timestamp(timestamp: datetime) -> datetime:
    if timestamp.year not in SUPPORTED_YEARS:
        raise ValueError(f"year must be from {SUPPORTED_YEARS[0]} to {SUPPORTED_YEARS[-1]}")
    return timestamp.astimezone(UTC)


Name = Annotated[str, AfterValidator(normalize_name), Field(min_length=1, max_length=40)]
Timestamp = Annotated[AwareDatetime, AfterValidator(normalize_timestamp)]

IdPath = Annotated[UUID, Path(alias="id")]
PlayerIdPath = Annotated[UUID, Path(alias="playerId")]
LeagueIdQuery = Annotated[UUID, Query(alias="leagueId")]
SeasonIdQuery = Annotated[
    UUID | None, Query(alias="seasonId", description="Defaults to the current season.")
]
