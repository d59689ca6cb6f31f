from enum import StrEnum, auto
from http import HTTPStatus
from typing import ClassVar


class ErrorCode(StrEnum):
    # Any route
    BODY_TOO_LARGE = auto()
    DATABASE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()
    INVALID_INPUT = auto()
    INVALID_REFERENCE = auto()
    NOT_FOUND = auto()
    TOO_MANY_ATTEMPTS = auto()
    UNAUTHENTICATED = auto()
    # Accounts
    CODE_DAILY_LIMIT_REACHED = auto()
    CODE_REQUESTED_TOO_SOON = auto()
    INVALID_CODE = auto()
    INVALID_CREDENTIALS = auto()
    MAIL_UNAVAILABLE = auto()
    WRONG_PASSWORD = auto()
    # Leagues and members
    INVALID_INVITE_CODE = auto()
    LAST_ORGANIZER = auto()
    LEAGUE_HAS_MEMBERS = auto()
    LEAGUE_LIMIT_REACHED = auto()
    MEMBER_INACTIVE = auto()
    MEMBER_LEFT = auto()
    MEMBER_LIMIT_REACHED = auto()
    MEMBER_REMOVED = auto()
    NOT_A_MEMBER = auto()
    NOT_AN_ORGANIZER = auto()
    # Teams and categories
    CATEGORY_IN_USE = auto()
    CATEGORY_LIMIT_REACHED = auto()
    DUPLICATE_CATEGORY = auto()
    DUPLICATE_TEAM = auto()
    TEAM_IN_USE = auto()
    TEAM_LIMIT_REACHED = auto()
    # Coupons, columns and results
    COLUMN_OUTDATED = auto()
    COUPON_HAS_COLUMNS = auto()
    COUPON_NOT_CLOSED = auto()
    COUPON_NOT_DRAFT = auto()
    COUPON_NOT_OPEN = auto()
    COUPON_NOT_VISIBLE = auto()
    COUPON_SCORED = auto()
    DEADLINE_PASSED = auto()
    DEADLINE_TOO_SOON = auto()
    DUPLICATE_MATCHDAY = auto()
    INVALID_PICKS = auto()
    INVALID_RESULTS = auto()
    PICKS_HIDDEN = auto()
    SAME_TEAMS = auto()
    # Cups
    CUP_LIMIT_REACHED = auto()
    CUP_STARTED = auto()
    INVALID_CUP_RULES = auto()
    # Fixture import
    FIXTURE_SOURCE_UNAVAILABLE = auto()
    # Seasons
    SEASON_EMPTY = auto()
    SEASON_HAS_CUP_UNDER_WAY = auto()
    SEASON_HAS_UNSCORED_COUPONS = auto()


class DomainError(Exception):
    """An expected failure. `field` is the camelCase request field that caused it, if any."""

    status: ClassVar[HTTPStatus]

    def __init__(self, code: ErrorCode, detail: str, field: str | None = None) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.field = field


class UnauthorizedError(DomainError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(DomainError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(DomainError):
    status = HTTPStatus.NOT_FOUND


class ConflictError(DomainError):
    status = HTTPStatus.CONFLICT


class InvalidInputError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(DomainError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class UnavailableError(DomainError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
