import asyncio
from datetime import datetime, timedelta

import pytest

from tests.helpers import close_and_get_signs, get_error, join_signs, list_values


def format_time_from_now(api, **duration):
    return (api.clock.now() + timedelta(**duration)).isoformat()


async def submit_picks(user, coupon, picks):
    """Submit `picks`, a list of (match index, sign)."""
    entries = [{"matchId": coupon["matches"][index]["id"], "sign": sign} for index, sign in picks]
    return await user.put(f"/coupons/{coupon['id']}/column", picks=entries)


async def test_submit_returns_the_column_with_pending_picks(player, open_coupon):
    column = (await player.submit_column(open_coupon, "1X2")).json()

    assert (column["displayName"], column["carriedOver"], column["points"]) == ("Piero", False, 0)
    assert list_values(column["picks"], "sign", "outcome") == [(sign, "pending") for sign in "1X2"]


async def test_submitted_at_is_the_server_time_of_receipt(api, player, open_coupon):
    api.clock.freeze_time(api.clock.now())
    edited_at = format_time_from_now(api, hours=-1)

    column = (await player.submit_column(open_coupon, "1X2", editedAt=edited_at)).json()

    assert datetime.fromisoformat(column["submittedAt"]) == api.clock.now()


async def test_picks_may_arrive_in_any_order(player, open_coupon):
    response = await submit_picks(player, open_coupon, [(2, "2"), (0, "1"), (1, "X")])

    assert join_signs(response.json()) == "1X2"


async def test_second_submission_replaces_the_column(league, player, open_coupon):
    await player.submit_column(open_coupon, "111")

    await player.submit_column(open_coupon, "X2X")

    assert await close_and_get_signs(league, open_coupon) == {"Piero": "X2X"}


async def test_second_submission_replaces_submitted_at(api, player, open_coupon):
    await player.submit_column(open_coupon, "111")
    api.clock.freeze_time(api.clock.now() + timedelta(hours=1))

    column = (await player.submit_column(open_coupon, "222")).json()

    assert datetime.fromisoformat(column["submittedAt"]) == api.clock.now()


async def test_concurrent_submissions_are_all_stored(league, organizer, player, open_coupon):
    await asyncio.gather(
        organizer.submit_column(open_coupon, "111"), player.submit_column(open_coupon, "222")
    )

    assert await close_and_get_signs(league, open_coupon) == {"Olga": "111", "Piero": "222"}


@pytest.mark.parametrize("match_indexes", [[], [0, 1], [0, 1, 1], [0, 1, 2, 2]])
async def test_column_without_one_pick_per_match_returns_422(player, open_coupon, match_indexes):
    response = await submit_picks(player, open_coupon, [(index, "1") for index in match_indexes])

    assert get_error(response) == (422, "invalid_picks")


@pytest.mark.parametrize("sign", ["3", "1X", "void"])
async def test_unknown_sign_returns_422(player, open_coupon, sign):
    response = await player.submit_column(open_coupon, ["1", "X", sign])

    assert get_error(response) == (422, "invalid_input")


async def test_submit_a_microsecond_before_the_deadline_succeeds(api, player, open_coupon):
    deadline = datetime.fromisoformat(open_coupon["deadline"])
    api.clock.freeze_time(deadline - timedelta(microseconds=1))

    assert (await player.submit_column(open_coupon, "1X2")).status_code == 200


async def test_submit_at_the_deadline_returns_409(api, player, open_coupon):
    api.clock.freeze_time(datetime.fromisoformat(open_coupon["deadline"]))

    assert get_error(await player.submit_column(open_coupon, "1X2")) == (409, "deadline_passed")


async def test_submit_after_deadline_returns_409_and_keeps_the_column(
    league, player, closed_coupon
):
    response = await player.submit_column(closed_coupon, "XXX")

    assert get_error(response) == (409, "deadline_passed")
    assert (await close_and_get_signs(league, closed_coupon))["Piero"] == "122"


async def test_closed_coupon_stays_closed_when_the_clock_goes_back(api, player, closed_coupon):
    await player.get_json(f"/coupons/{closed_coupon['id']}")

    api.clock.advance_time(timedelta(hours=-1))

    assert get_error(await player.submit_column(closed_coupon, "XXX")) == (409, "deadline_passed")


async def test_edited_at_before_the_deadline_does_not_admit_a_late_column(
    api, player, closed_coupon
):
    edited_at = format_time_from_now(api, hours=-1)

    response = await player.submit_column(closed_coupon, "XXX", editedAt=edited_at)

    assert get_error(response) == (409, "deadline_passed")


async def test_edited_at_after_the_deadline_does_not_refuse_a_column(api, player, open_coupon):
    edited_at = format_time_from_now(api, days=7)

    assert (await player.submit_column(open_coupon, "1X2", editedAt=edited_at)).status_code == 200


async def test_older_edited_at_returns_409_and_keeps_the_column(api, league, player, open_coupon):
    await player.submit_column(open_coupon, "111")
    edited_at = format_time_from_now(api, hours=-1)

    response = await player.submit_column(open_coupon, "222", editedAt=edited_at)

    assert get_error(response) == (409, "column_outdated")
    assert await close_and_get_signs(league, open_coupon) == {"Piero": "111"}


async def test_edited_at_is_compared_with_the_latest_submission(api, player, open_coupon):
    await player.submit_column(open_coupon, "111", editedAt=format_time_from_now(api, hours=-3))
    await player.submit_column(open_coupon, "XXX", editedAt=format_time_from_now(api, hours=-1))
    edited_at = format_time_from_now(api, hours=-2)

    response = await player.submit_column(open_coupon, "222", editedAt=edited_at)

    assert get_error(response) == (409, "column_outdated")


async def test_equal_edited_at_is_a_retry_and_succeeds(api, player, open_coupon):
    edited_at = format_time_from_now(api, minutes=-1)
    await player.submit_column(open_coupon, "1X2", editedAt=edited_at)

    assert (await player.submit_column(open_coupon, "1X2", editedAt=edited_at)).status_code == 200


async def test_future_edited_at_does_not_block_the_next_submission(api, player, open_coupon):
    await player.submit_column(open_coupon, "111", editedAt=format_time_from_now(api, hours=5))

    assert (await player.submit_column(open_coupon, "222")).status_code == 200
