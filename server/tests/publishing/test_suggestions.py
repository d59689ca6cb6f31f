from datetime import UTC, datetime

import pytest

from tests.helpers import list_values
from tredici.clock import ROME_TIME_ZONE
from tredici.publishing.usual_deadline import suggest_deadline


def parse_rome_time(text):
    return datetime.strptime(text, "%a %Y-%m-%d %H:%M").replace(tzinfo=ROME_TIME_ZONE)


def suggest_rome_deadline(deadlines, now):
    suggestion = suggest_deadline(
        [parse_rome_time(deadline).astimezone(UTC) for deadline in deadlines],
        parse_rome_time(now).astimezone(UTC),
    )
    return f"{suggestion.astimezone(ROME_TIME_ZONE):%a %Y-%m-%d %H:%M}"


async def list_suggestions(league):
    return (await league.get_json("/dashboards/editor"))["suggestions"]


def test_first_deadline_is_next_saturday_at_15():
    assert suggest_rome_deadline([], now="Mon 2027-01-04 10:00") == "Sat 2027-01-09 15:00"


def test_deadline_within_an_hour_moves_to_the_next_week():
    assert suggest_rome_deadline([], now="Sat 2027-01-09 14:30") == "Sat 2027-01-16 15:00"


def test_midweek_matchday_does_not_change_the_usual_weekday_and_hour():
    deadlines = ["Fri 2027-01-01 20:45", "Fri 2027-01-08 20:45", "Tue 2027-01-12 18:30"]

    assert suggest_rome_deadline(deadlines, now="Wed 2027-01-13 10:00") == "Fri 2027-01-15 20:45"


def test_early_matchday_is_not_followed_on_the_same_weekend():
    deadlines = ["Sat 2027-01-02 15:00", "Sat 2027-01-09 15:00", "Fri 2027-01-15 20:45"]

    assert suggest_rome_deadline(deadlines, now="Thu 2027-01-14 10:00") == "Sat 2027-01-23 15:00"


def test_deadline_after_a_break_is_in_the_future():
    suggestion = suggest_rome_deadline(["Sun 2026-12-20 12:30"], now="Mon 2027-01-04 10:00")

    assert suggestion == "Sun 2027-01-10 12:30"


@pytest.mark.parametrize(
    ("last_deadline", "expected_deadline"),
    [
        ("Sat 2027-03-27 15:00", "Sat 2027-04-03 15:00"),
        ("Sat 2027-10-30 15:00", "Sat 2027-11-06 15:00"),
    ],
)
def test_usual_hour_survives_a_daylight_saving_change(last_deadline, expected_deadline):
    assert suggest_rome_deadline([last_deadline], now=last_deadline) == expected_deadline


@pytest.mark.parametrize("start_time", [parse_rome_time("Mon 2027-01-04 10:00")])
async def test_editor_suggests_the_next_matchday_a_week_later(league):
    await league.publish_coupon(matchday=18, deadline="2027-01-08T20:45:00+01:00")

    [suggestion, *_] = await list_suggestions(league)

    assert suggestion == {
        "categoryId": league.category_id,
        "matchday": 19,
        "deadline": "2027-01-15T19:45:00Z",
    }


async def test_editor_suggests_the_most_used_category_first(league):
    category = await league.create_resource("/categories", name="Serie B")
    await league.create_draft(categoryId=category["id"], matchday=4)

    suggestions = list_values(await list_suggestions(league), "categoryId", "matchday")

    assert suggestions == [(category["id"], 5), (league.category_id, 1), (None, 1)]
