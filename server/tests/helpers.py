"""Readers that reduce responses and tables to the values that tests compare."""

import asyncio
from operator import itemgetter

from sqlalchemy import func, select, text

from tredici.database import open_transaction
from tredici_dev.drivers import parse_response

# Only bounds a test that would otherwise hang.
TIMEOUT_SECONDS = 60


def get_error(response):
    """Return the status and the error code, which is None on success."""
    return response.status_code, None if response.is_success else response.json()["code"]


def get_field_error(response):
    """Return the status and the field that the error names, which is None on success."""
    return response.status_code, None if response.is_success else response.json()["field"]


def list_values(items, *keys):
    """Return each item's value for one key, or its tuple of values for several."""
    return list(map(itemgetter(*keys), items))


def join_signs(column):
    return "".join(list_values(column["picks"], "sign"))


async def get_columns_by_name(league, coupon):
    columns = await league.organizer.get_json(f"/coupons/{coupon['id']}/columns")
    return {column["displayName"]: column for column in columns}


async def get_signs_by_name(user, coupon):
    columns = await user.get_json(f"/coupons/{coupon['id']}/columns")
    return {column["displayName"]: join_signs(column) for column in columns}


async def close_and_get_signs(league, coupon):
    """Pass the deadline of `coupon` and return each column's signs by display name."""
    league.pass_deadline(coupon)
    return await get_signs_by_name(league.organizer, coupon)


async def list_standings(league, *keys, **query):
    """Return the display name and `keys` of each standings row."""
    standings = await league.get_json("/standings", **query)
    return list_values(standings["rows"], "displayName", *keys)


async def save_result(league, coupon, match_index, result):
    """Save one provisional result."""
    match_id = coupon["matches"][match_index]["id"]
    path = f"/coupons/{coupon['id']}/results"
    return await league.organizer.patch(path, matchId=match_id, result=result)


async def move_deadline(league, coupon, deadline):
    return await league.organizer.patch(f"/coupons/{coupon['id']}", deadline=deadline.isoformat())


async def publish_coupon_closing_in(league, duration, **overrides):
    deadline = league.api.clock.now() + duration
    return await league.publish_coupon(deadline=deadline.isoformat(), **overrides)


async def leave_league(league, user):
    parse_response(await user.post(f"/leagues/{league.id}/leave"))


async def count_table_rows(api, model, *conditions):
    async with open_transaction(api.runtime.engine) as db:
        return await db.scalar(select(func.count()).select_from(model).where(*conditions))


async def query_value(api, sql):
    async with open_transaction(api.runtime.engine) as db:
        return await db.scalar(text(sql))


async def wait_until(condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if await condition():
                return
            await asyncio.sleep(0.05)
