from datetime import datetime

import pytest

from tredici.reminders.delivery import send_due_reminders
from tredici.reminders.messages import format_deadline


@pytest.mark.parametrize(
    ("deadline", "expected_text"),
    [
        ("2027-03-27T14:00Z", "sabato 27/03/2027 alle 15:00"),
        ("2027-03-28T13:00Z", "domenica 28/03/2027 alle 15:00"),
        ("2027-10-30T13:00Z", "sabato 30/10/2027 alle 15:00"),
        ("2027-10-30T22:30Z", "domenica 31/10/2027 alle 00:30"),
        ("2027-10-31T14:00Z", "domenica 31/10/2027 alle 15:00"),
    ],
)
def test_deadline_is_in_rome_across_daylight_saving_changes(deadline, expected_text):
    assert format_deadline(datetime.fromisoformat(deadline)) == expected_text


@pytest.mark.parametrize("start_time", [datetime.fromisoformat("2027-03-26T09:00Z")])
async def test_mail_names_the_league_the_matches_and_the_deadline(api, league):
    await league.publish_coupon(deadline="2027-03-28T13:00Z")

    await send_due_reminders(api.runtime)

    [message] = api.mailer.outbox
    assert "Bar dello Sport" in message.text
    assert "3. Casa 3 – Ospite 3" in message.text
    assert "domenica 28/03/2027 alle 15:00" in message.text
