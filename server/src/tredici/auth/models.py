from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tredici.database import ItalianText, Model, PrimaryKey


class Theme(StrEnum):
    SYSTEM = auto()
    LIGHT = auto()
    DARK = auto()


class CodePurpose(StrEnum):
    SIGNUP = auto()
    PASSWORD_RESET = auto()


class User(Model):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[ItalianText]
    theme: Mapped[Theme] = mapped_column(default=Theme.SYSTEM)
    mail_on_publish: Mapped[bool] = mapped_column(default=True)
    mail_before_deadline: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]


class AuthSession(Model):
    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class VerificationCode(Model):
    """A mailed code. A sign-up's code holds the name and password that it will confirm."""

    __tablename__ = "verification_codes"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(index=True)
    purpose: Mapped[CodePurpose]
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
    display_name: Mapped[str | None]
    password_hash: Mapped[str | None]


class AttemptCounter(Model):
    """A rate limit window. The key is a keyed hash, so it reveals no email or IP address."""

    __tablename__ = "attempt_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
