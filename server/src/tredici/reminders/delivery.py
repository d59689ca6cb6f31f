"""The job that mails due reminders."""

from datetime import datetime, timedelta

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.auth.models import User
from tredici.coupons.models import Coupon, CouponColumn
from tredici.coupons.service import load_coupon
from tredici.database import open_transaction
from tredici.errors import UnavailableError
from tredici.leagues.models import League, Player
from tredici.mail.mailer import MailMessage
from tredici.reminders.messages import build_reminder_message
from tredici.reminders.models import Reminder, ReminderKind
from tredici.runtime import Runtime

# Longer than the sum of the SMTP timeouts of one delivery.
RETRY_DELAY = timedelta(minutes=3)


async def send_due_reminders(runtime: Runtime) -> None:
    """No transaction is open during SMTP, so a slow mail server blocks no request."""
    while True:
        now = runtime.clock.now()
        async with open_transaction(runtime.engine) as db:
            reminder = await claim_due_reminder(db, now)
            if reminder is None:
                return
            message = await build_message_if_applicable(db, reminder, now)
        if message is not None:
            try:
                await runtime.mailer.send_message(message)
            except UnavailableError:
                continue
        async with open_transaction(runtime.engine) as db:
            await db.execute(
                delete(Reminder).filter_by(
                    coupon_id=reminder.coupon_id, user_id=reminder.user_id, kind=reminder.kind
                )
            )


async def claim_due_reminder(db: AsyncSession, now: datetime) -> Reminder | None:
    """Postpone one due reminder, which hides it from other workers and schedules its retry."""
    reminder = await db.scalar(
        select(Reminder)
        .where(Reminder.due_at <= now)
        .order_by(Reminder.due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if reminder is not None:
        reminder.due_at = now + RETRY_DELAY
    return reminder


async def build_message_if_applicable(
    db: AsyncSession, reminder: Reminder, now: datetime
) -> MailMessage | None:
    has_submitted = exists().where(
        CouponColumn.coupon_id == Coupon.id, CouponColumn.player_id == Player.id
    )
    is_requested = {
        ReminderKind.PUBLISHED: User.mail_on_publish.is_(True),
        ReminderKind.DEADLINE: User.mail_before_deadline & ~has_submitted,
    }
    recipients = await db.execute(
        select(User, League.name)
        .join_from(User, Player)
        .join_from(Player, League)
        .join_from(League, Coupon)
        .where(
            User.id == reminder.user_id,
            Coupon.id == reminder.coupon_id,
            Coupon.deadline > now,
            Player.active,
            is_requested[reminder.kind],
        )
    )
    recipient = recipients.one_or_none()
    if recipient is None:
        return None
    user, league_name = recipient
    coupon = await load_coupon(db, reminder.coupon_id)
    return build_reminder_message(reminder.kind, user, league_name, coupon)
