from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tredici.auth.models import User
from tredici.coupons.models import Coupon
from tredici.database import Model


class ReminderKind(StrEnum):
    PUBLISHED = auto()
    DEADLINE = auto()


class Reminder(Model):
    """An unsent mail. The row is deleted once the mail is sent or no longer applies."""

    __tablename__ = "reminders"

    coupon_id: Mapped[UUID] = mapped_column(
        ForeignKey(Coupon.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    kind: Mapped[ReminderKind] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(index=True)
