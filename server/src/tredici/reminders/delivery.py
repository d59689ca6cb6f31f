"""The job that mails due reminders."""

from datetime import datetime, timedelta

from sqlalchemy import bindparam, delete, exists, or_, select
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

HAS_SUBMITTED = exists().where(
    CouponColumn.coupon_id == Coupon.id, CouponColumn.player_id == Player.id
)
IS_APPLICABLE = exists().where(
    Coupon.id == Reminder.coupon_id,
    User.id == Reminder.user_id,
    Player.league_id == Coupon.league_id,
    Player.user_id == User.id,
    Player.active,
    Coupon.deadline > bindparam("now"),
    or_(
        (Reminder.kind == ReminderKind.PUBLISHED) & User.mail_on_publish,
        (Reminder.kind == ReminderKind.DEADLINE) & User.mail_before_deadline & ~HAS_SUBMITTED,
    ),
)
IS_DUE = Reminder.due_at <= bindparam("now")


async def send_due_reminders(runtime: Runtime) -> None:
    """No transaction is open during SMTP, so a slow mail server blocks no request."""
    async with open_transaction(runtime.engine) as db:
        await db.execute(
            delete(Reminder).where(IS_DUE, ~IS_APPLICABLE), {"now": runtime.clock.now()}
        )
    while True:
        async with open_transaction(runtime.engine) as db:
            reminder = await claim_due_reminder(db, runtime.clock.now())
            if reminder is None:
                return
            message = await load_message(db, reminder)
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
        .where(IS_DUE, IS_APPLICABLE)
        .order_by(Reminder.due_at)
        .limit(1)
        .with_for_update(skip_locked=True),
        {"now": now},
    )
    if reminder is not None:
        reminder.due_at = now + RETRY_DELAY
    return reminder


async def load_message(db: AsyncSession, reminder: Reminder) -> MailMessage:
    user = await db.get_one(User, reminder.user_id)
    coupon = await load_coupon(db, reminder.coupon_id)
    league = await db.get_one(League, coupon.league_id)
    return build_reminder_message(reminder.kind, user, league.name, coupon)
