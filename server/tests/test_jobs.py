"""A running server starts each periodic job by itself."""

from datetime import timedelta

from tests.helpers import count_table_rows, wait_until
from tests.servers import run_server
from tredici.auth.models import AuthSession
from tredici.coupons.models import Coupon, CouponStatus
from tredici.reminders.models import Reminder, ReminderKind


async def run_server_until_no_rows(api, model, *conditions):
    async def has_no_rows():
        return await count_table_rows(api, model, *conditions) == 0

    async with run_server(api):
        await wait_until(has_no_rows)


async def test_server_closes_an_overdue_coupon(api, closed_coupon):
    await run_server_until_no_rows(api, Coupon, Coupon.status == CouponStatus.OPEN)

    assert await count_table_rows(api, Coupon, Coupon.status == CouponStatus.CLOSED) == 1


async def test_server_sends_a_due_reminder(api, league, organizer):
    await league.publish_coupon()

    await run_server_until_no_rows(api, Reminder, Reminder.kind == ReminderKind.PUBLISHED)

    assert [message.recipient for message in api.mailer.outbox] == [organizer.email]


async def test_server_purges_an_expired_session(api, organizer):
    api.clock.advance_time(timedelta(days=90))
    await api.log_in(organizer.email)

    await run_server_until_no_rows(api, AuthSession, AuthSession.expires_at <= api.clock.now())

    assert await count_table_rows(api, AuthSession) == 1
