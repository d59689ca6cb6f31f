from datetime import datetime, timedelta

import pytest

from tests.helpers import close_and_get_signs, get_error, list_values, publish_coupon_closing_in
from tredici_dev.drivers import parse_response

COLUMN_PATHS = ["/coupons/{id}/columns", "/archive/{id}"]
COUPON_PATHS = ["/coupons/{id}", *COLUMN_PATHS]


@pytest.fixture
async def late_joiner(league, open_coupon):
    return await league.add_player("Tardivo")


@pytest.mark.parametrize("path", COUPON_PATHS)
async def test_player_cannot_read_a_draft(league, player, path):
    draft = await league.create_draft()

    assert get_error(await player.get(path.format(**draft))) == (403, "coupon_not_visible")


async def test_organizer_cannot_submit_on_a_draft(league, organizer):
    response = await organizer.submit_column(await league.create_draft(), "1X2")

    assert get_error(response) == (403, "coupon_not_visible")


@pytest.mark.parametrize("path", COLUMN_PATHS)
async def test_organizer_cannot_read_columns_before_the_deadline(api, organizer, open_coupon, path):
    deadline = datetime.fromisoformat(open_coupon["deadline"])
    api.clock.freeze_time(deadline - timedelta(microseconds=1))

    assert get_error(await organizer.get(path.format(**open_coupon))) == (403, "picks_hidden")


async def test_player_reads_other_columns_from_the_deadline(api, organizer, player, open_coupon):
    await organizer.submit_column(open_coupon, "1X2")
    api.clock.freeze_time(datetime.fromisoformat(open_coupon["deadline"]))

    columns = await player.get_json(f"/coupons/{open_coupon['id']}/columns")

    assert list_values(columns, "displayName") == ["Olga"]


async def test_closed_column_shows_when_it_arrived(league, organizer, player, open_coupon):
    receipt = (await organizer.submit_column(open_coupon, "1X2")).json()
    league.pass_deadline(open_coupon)

    [column] = await player.get_json(f"/coupons/{open_coupon['id']}/columns")

    assert column["submittedAt"] == receipt["submittedAt"]


@pytest.mark.parametrize("path", COUPON_PATHS)
async def test_late_joiner_cannot_read_the_coupon(league, late_joiner, open_coupon, path):
    league.pass_deadline(open_coupon)

    response = await late_joiner.get(path.format(**open_coupon))

    assert get_error(response) == (403, "coupon_not_visible")


async def test_late_joiner_cannot_submit(late_joiner, open_coupon):
    response = await late_joiner.submit_column(open_coupon, "1X2")

    assert get_error(response) == (403, "coupon_not_visible")


async def test_late_joiner_plays_the_next_coupon(league, late_joiner):
    response = await late_joiner.submit_column(await league.publish_coupon(), "1X2")

    assert response.status_code == 200


async def test_member_who_joins_between_draft_and_publish_plays_the_coupon(league, organizer):
    draft = await league.create_draft()
    user = await league.add_player("Anna")

    await organizer.post(f"/coupons/{draft['id']}/publish")

    assert (await user.submit_column(draft, "1X2")).status_code == 200


async def test_late_joiner_gets_no_carried_over_column(league, late_joiner, open_coupon):
    earlier_coupon = await publish_coupon_closing_in(league, timedelta(hours=1))
    parse_response(await late_joiner.submit_column(earlier_coupon, "1X2"))

    assert await close_and_get_signs(league, open_coupon) == {}


async def test_late_organizer_manages_the_coupon(league, late_joiner, open_coupon):
    await league.update_member(late_joiner, role="organizer")
    path = f"/coupons/{open_coupon['id']}"

    responses = [await late_joiner.get(path), await late_joiner.post(f"{path}/withdraw")]

    assert [response.status_code for response in responses] == [200, 200]


async def test_late_organizer_cannot_submit(league, late_joiner, open_coupon):
    await league.update_member(late_joiner, role="organizer")

    response = await late_joiner.submit_column(open_coupon, "1X2")

    assert get_error(response) == (403, "coupon_not_visible")
