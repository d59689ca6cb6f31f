import asyncio
from datetime import datetime, timedelta

import pytest

from tests.helpers import move_deadline, publish_coupon_closing_in
from tredici.database import open_transaction
from tredici.reminders.delivery import RETRY_DELAY, claim_due_reminder, send_due_reminders

PUBLISHED = "È aperta la schedina della giornata 1"
MISSING_COLUMN = "Manca la tua colonna per la giornata 1"


async def deliver_and_list_subjects(api, user, at=None):
    """Run the job at the time `at`, and return the subjects of all mail ever sent to `user`."""
    api.clock.set_time(at or api.clock.now())
    await send_due_reminders(api.runtime)
    return [message.subject for message in api.mailer.list_messages(user.email)]


@pytest.fixture
def last_hour(open_coupon):
    """One hour before the deadline of `open_coupon`."""
    return datetime.fromisoformat(open_coupon["deadline"]) - timedelta(hours=1)


async def test_publication_is_mailed_only_to_the_coupons_recipients(
    api, league, other_league, organizer, player
):
    await league.update_member(await league.add_player("Anna"), active=False)
    await league.publish_coupon()
    await league.add_player("Tardivo")

    await send_due_reminders(api.runtime)

    recipients = sorted(message.recipient for message in api.mailer.outbox)
    assert recipients == sorted([organizer.email, player.email])


async def test_deadline_reminder_is_not_sent_at_publication(api, player, open_coupon):
    assert await deliver_and_list_subjects(api, player) == [PUBLISHED]


async def test_deadline_reminder_is_not_sent_at_a_late_publication(api, league, player):
    await publish_coupon_closing_in(league, timedelta(minutes=30))

    assert await deliver_and_list_subjects(api, player) == [PUBLISHED]


async def test_each_reminder_is_sent_once(api, player, last_hour):
    await deliver_and_list_subjects(api, player, at=last_hour)

    subjects = await deliver_and_list_subjects(api, player, at=last_hour + timedelta(minutes=30))

    assert subjects == [PUBLISHED, MISSING_COLUMN]


async def test_only_players_without_a_column_get_the_deadline_reminder(
    api, organizer, player, open_coupon, last_hour
):
    await player.submit_column(open_coupon, "1X2")

    assert await deliver_and_list_subjects(api, player, at=last_hour) == [PUBLISHED]
    assert await deliver_and_list_subjects(api, organizer) == [PUBLISHED, MISSING_COLUMN]


@pytest.mark.parametrize(
    ("switch", "expected_subject"),
    [("mailOnPublish", MISSING_COLUMN), ("mailBeforeDeadline", PUBLISHED)],
)
async def test_switch_turns_off_only_its_reminder(api, player, last_hour, switch, expected_subject):
    await player.patch("/me", **{switch: False})

    assert await deliver_and_list_subjects(api, player, at=last_hour) == [expected_subject]


async def test_later_deadline_postpones_the_reminder(api, league, player, open_coupon, last_hour):
    await move_deadline(league, open_coupon, last_hour + timedelta(days=2))

    assert await deliver_and_list_subjects(api, player, at=last_hour) == [PUBLISHED]


async def test_earlier_deadline_advances_the_reminder(api, league, player, open_coupon):
    deadline = api.clock.now() + timedelta(hours=8)
    await move_deadline(league, open_coupon, deadline)

    subjects = await deliver_and_list_subjects(api, player, at=deadline - timedelta(hours=1))

    assert subjects == [PUBLISHED, MISSING_COLUMN]


async def test_moved_deadline_does_not_repeat_a_sent_reminder(
    api, league, player, open_coupon, last_hour
):
    await deliver_and_list_subjects(api, player, at=last_hour)
    await move_deadline(league, open_coupon, last_hour + timedelta(days=1, hours=1))

    subjects = await deliver_and_list_subjects(api, player, at=last_hour + timedelta(days=1))

    assert subjects == [PUBLISHED, MISSING_COLUMN]


async def test_withdrawn_coupon_sends_nothing(api, organizer, player, open_coupon, last_hour):
    await organizer.post(f"/coupons/{open_coupon['id']}/withdraw")

    assert await deliver_and_list_subjects(api, player, at=last_hour) == []


async def test_republished_coupon_is_mailed_again(api, organizer, player, open_coupon):
    await send_due_reminders(api.runtime)

    await organizer.post(f"/coupons/{open_coupon['id']}/withdraw")
    await organizer.post(f"/coupons/{open_coupon['id']}/publish")

    assert await deliver_and_list_subjects(api, player) == [PUBLISHED, PUBLISHED]


async def test_removed_member_gets_no_queued_reminder(api, league, player, last_hour):
    await league.update_member(player, active=False)

    assert await deliver_and_list_subjects(api, player, at=last_hour) == []


async def test_nothing_is_sent_after_the_deadline(api, league, player, open_coupon):
    league.pass_deadline(open_coupon)

    assert await deliver_and_list_subjects(api, player) == []


async def test_reminder_is_retried_after_an_smtp_outage(api, league, player):
    api.mailer.is_available = False
    await league.publish_coupon()
    await send_due_reminders(api.runtime)
    api.mailer.is_available = True

    subjects = await deliver_and_list_subjects(api, player, at=api.clock.now() + RETRY_DELAY)

    assert subjects == [PUBLISHED]


async def test_undelivered_code_is_not_queued(api, organizer):
    api.mailer.is_available = False
    await api.post("/auth/forgot-password", email=organizer.email)
    api.mailer.is_available = True

    assert await deliver_and_list_subjects(api, organizer, at=api.clock.now() + RETRY_DELAY) == []


async def test_two_concurrent_senders_mail_each_member_once(api, league, organizer):
    members = [organizer, *[await league.add_player(f"Giocatore {index}") for index in range(9)]]
    await league.publish_coupon()

    await asyncio.gather(send_due_reminders(api.runtime), send_due_reminders(api.runtime))

    recipients = sorted(message.recipient for message in api.mailer.outbox)
    assert recipients == sorted(member.email for member in members)


async def test_sender_skips_a_reminder_that_another_is_claiming(api, league):
    await league.publish_coupon()

    async with open_transaction(api.runtime.engine) as db:
        await claim_due_reminder(db, api.clock.now())
        await send_due_reminders(api.runtime)

    assert api.mailer.outbox == []


async def test_republication_asks_to_submit_a_discarded_column_again(
    api, organizer, player, open_coupon
):
    await player.submit_column(open_coupon, "1X2")
    await organizer.post(f"/coupons/{open_coupon['id']}/withdraw")

    await organizer.post(f"/coupons/{open_coupon['id']}/publish")

    assert await deliver_and_list_subjects(api, player) == [
        "La giornata 1 è stata ripubblicata: invia di nuovo la colonna"
    ]
