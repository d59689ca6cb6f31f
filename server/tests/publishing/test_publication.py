from datetime import timedelta

import pytest

from tests.helpers import close_and_get_signs, get_error, list_values, move_deadline

NEW_MATCHES = [{"homeTeamName": "Inter", "awayTeamName": "Milan"}] * 3
DEADLINE_LEAD_CASES = [
    (timedelta(minutes=15), (200, None)),
    (timedelta(minutes=15, seconds=-1), (422, "deadline_too_soon")),
]


async def test_publish_opens_the_coupon_to_members(player, open_coupon):
    coupon = await player.get_json(f"/coupons/{open_coupon['id']}")

    assert coupon["status"] == "open"


async def test_publish_counts_active_members_as_recipients(league, player):
    await league.update_member(await league.add_player("Anna"), active=False)

    assert (await league.publish_coupon())["recipientCount"] == 2


@pytest.mark.parametrize(("lead", "expected_error"), DEADLINE_LEAD_CASES)
async def test_publish_needs_a_deadline_15_minutes_ahead(api, league, lead, expected_error):
    api.clock.freeze_time(api.clock.now())
    draft = await league.create_draft(deadline=(api.clock.now() + lead).isoformat())

    response = await league.organizer.post(f"/coupons/{draft['id']}/publish")

    assert get_error(response) == expected_error


async def test_second_publish_returns_409(organizer, open_coupon):
    response = await organizer.post(f"/coupons/{open_coupon['id']}/publish")

    assert get_error(response) == (409, "coupon_not_draft")


@pytest.mark.parametrize(("lead", "expected_error"), DEADLINE_LEAD_CASES)
async def test_moved_deadline_is_15_minutes_ahead(api, league, open_coupon, lead, expected_error):
    api.clock.freeze_time(api.clock.now())

    response = await move_deadline(league, open_coupon, api.clock.now() + lead)

    assert get_error(response) == expected_error


async def test_later_deadline_accepts_a_column_after_the_old_one(api, league, player, open_coupon):
    await move_deadline(league, open_coupon, api.clock.now() + timedelta(days=3))

    league.pass_deadline(open_coupon)

    assert (await player.submit_column(open_coupon, "1X2")).status_code == 200


async def test_earlier_deadline_refuses_a_column_before_the_old_one(
    api, league, player, open_coupon
):
    await player.submit_column(open_coupon, "111")
    await move_deadline(league, open_coupon, api.clock.now() + timedelta(hours=1))

    api.clock.advance_time(timedelta(hours=1))

    assert get_error(await player.submit_column(open_coupon, "1X2")) == (409, "deadline_passed")


async def test_matches_change_before_the_first_column(organizer, player, open_coupon):
    path = f"/coupons/{open_coupon['id']}"

    await organizer.patch(path, matches=NEW_MATCHES)

    assert (await player.get_json(path))["matches"][0]["homeTeam"]["name"] == "Inter"


async def test_column_for_replaced_matches_returns_422(organizer, player, open_coupon):
    await organizer.patch(f"/coupons/{open_coupon['id']}", matches=NEW_MATCHES)

    assert get_error(await player.submit_column(open_coupon, "1X2")) == (422, "invalid_picks")


async def test_changing_matches_after_the_first_column_returns_409(organizer, player, open_coupon):
    await player.submit_column(open_coupon, "1X2")

    response = await organizer.patch(f"/coupons/{open_coupon['id']}", matches=NEW_MATCHES)

    assert get_error(response) == (409, "coupon_has_columns")


async def test_unchanged_matches_keep_their_ids_after_the_first_column(league, organizer):
    coupon = await league.publish_coupon(matches=NEW_MATCHES)
    await organizer.submit_column(coupon, "1X2")

    response = await organizer.patch(f"/coupons/{coupon['id']}", matches=NEW_MATCHES)

    assert list_values(response.json()["matches"], "id") == list_values(coupon["matches"], "id")


async def test_changing_the_matchday_of_an_open_coupon_returns_409(organizer, open_coupon):
    response = await organizer.patch(f"/coupons/{open_coupon['id']}", matchday=9)

    assert get_error(response) == (409, "coupon_not_draft")


async def test_withdrawn_coupon_is_hidden_from_players(organizer, player, open_coupon):
    await organizer.post(f"/coupons/{open_coupon['id']}/withdraw")

    response = await player.get(f"/coupons/{open_coupon['id']}")

    assert get_error(response) == (403, "coupon_not_visible")


async def test_withdrawal_discards_the_columns(league, organizer, player, open_coupon):
    await player.submit_column(open_coupon, "1X2")

    await organizer.post(f"/coupons/{open_coupon['id']}/withdraw")

    await organizer.post(f"/coupons/{open_coupon['id']}/publish")
    assert await close_and_get_signs(league, open_coupon) == {}


async def test_republished_coupon_reaches_a_late_joiner(league, organizer, open_coupon):
    late_joiner = await league.add_player("Tardivo")

    await organizer.post(f"/coupons/{open_coupon['id']}/withdraw")
    await organizer.post(f"/coupons/{open_coupon['id']}/publish")

    assert get_error(await late_joiner.submit_column(open_coupon, "1X2")) == (200, None)


async def test_moving_the_deadline_of_a_closed_coupon_returns_409(api, league, closed_coupon):
    response = await move_deadline(league, closed_coupon, api.clock.now() + timedelta(days=1))

    assert get_error(response) == (409, "coupon_not_open")


async def test_withdrawing_a_closed_coupon_returns_409(organizer, closed_coupon):
    response = await organizer.post(f"/coupons/{closed_coupon['id']}/withdraw")

    assert get_error(response) == (409, "coupon_not_open")


async def test_changing_matches_keeps_the_id_of_an_unchanged_one(organizer, open_coupon):
    kept_match = open_coupon["matches"][1]
    pairing = {
        "homeTeamId": kept_match["homeTeam"]["id"],
        "awayTeamId": kept_match["awayTeam"]["id"],
    }

    response = await organizer.patch(f"/coupons/{open_coupon['id']}", matches=[pairing, pairing])

    assert [match["id"] == kept_match["id"] for match in response.json()["matches"]] == [
        True,
        False,
    ]


@pytest.mark.parametrize("has_column", [True, False])
async def test_withdrawal_records_whether_it_discarded_columns(
    organizer, player, open_coupon, has_column
):
    if has_column:
        await player.submit_column(open_coupon, "1X2")

    response = await organizer.post(f"/coupons/{open_coupon['id']}/withdraw")

    assert response.json()["hasDiscardedColumns"] is has_column
