from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from tredici.coupons.models import MAX_MATCHES_PER_COUPON
from tredici.coupons.signs import MatchResult
from tredici.schemas import Schema


class ProvisionalResultInput(Schema):
    match_id: UUID
    result: MatchResult | None = Field(description="Null clears the result.")
    postponed: bool = False

    @model_validator(mode="after")
    def check_postponed_is_void(self) -> Self:
        if self.postponed and self.result is not MatchResult.VOID:
            raise ValueError('postponed requires the result "void"')
        return self


class ResultInput(ProvisionalResultInput):
    result: MatchResult


class ResultsInput(Schema):
    results: list[ResultInput] = Field(max_length=MAX_MATCHES_PER_COUPON)
