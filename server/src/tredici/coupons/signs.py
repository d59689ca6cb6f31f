from enum import StrEnum, auto


class Sign(StrEnum):
    HOME = "1"
    DRAW = "X"
    AWAY = "2"


class MatchResult(StrEnum):
    HOME = "1"
    DRAW = "X"
    AWAY = "2"
    VOID = "void"


class Outcome(StrEnum):
    CORRECT = auto()
    WRONG = auto()
    PENDING = auto()
    VOID = auto()


def get_outcome(sign: str, result: MatchResult | None) -> Outcome:
    if result is None:
        return Outcome.PENDING
    if result == MatchResult.VOID:
        return Outcome.VOID
    return Outcome.CORRECT if sign == result else Outcome.WRONG
