"""Keeps a coupon's reminder rows in step with its publication and deadline."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, insert, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.coupons.models import Coupon
from tredici.leagues.models import Player
from tredici.reminders.models import Reminder, ReminderKind

DEADLINE_REMINDER_LEAD = timedelta(hours=3)


def compute_deadline_reminder_time(deadline: datetime, now: datetime) -> datetime:
    """On short notice the reminder is due halfway, so it does not arrive with the first mail."""
    return deadline - min(DEADLINE_REMINDER_LEAD, (deadline - now) / 2)


async def schedule_reminders(db: AsyncSession, coupon: Coupon, now: datetime) -> None:
    """Queue both kinds for every member. Switches and membership are checked at delivery."""
    due_times = {
        ReminderKind.PUBLISHED: now,
        ReminderKind.DEADLINE: compute_deadline_reminder_time(coupon.deadline, now),
    }
    for kind, due_at in due_times.items():
        rows = select(
            literal(coupon.id), Player.user_id, literal(kind.value), literal(due_at)
        ).where(Player.league_id == coupon.league_id, Player.user_id.is_not(None))
        await db.execute(
            insert(Reminder).from_select(["coupon_id", "user_id", "kind", "due_at"], rows)
        )


async def reschedule_deadline_reminders(db: AsyncSession, coupon: Coupon, now: datetime) -> None:
    await db.execute(
        update(Reminder)
        .where(Reminder.coupon_id == coupon.id, Reminder.kind == ReminderKind.DEADLINE)
        .values(due_at=compute_deadline_reminder_time(coupon.deadline, now))
    )


async def cancel_reminders(db: AsyncSession, coupon_id: UUID) -> None:
    await db.execute(delete(Reminder).where(Reminder.coupon_id == coupon_id))
