from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.cache import RevisionCache
from tredici.coupons.models import STATUSES_AFTER_DEADLINE, CouponColumn
from tredici.coupons.percentages import compute_percentages
from tredici.coupons.schemas import CouponView, SignSplit
from tredici.coupons.signs import Sign
from tredici.leagues.context import LeagueContext

SPLIT_CACHE = RevisionCache[list[SignSplit]](max_entries=512)


async def get_sign_splits(context: LeagueContext, coupon: CouponView) -> list[SignSplit]:
    """Return one split for each match, or none before the deadline."""
    if coupon.status not in STATUSES_AFTER_DEADLINE:
        return []
    return await SPLIT_CACHE.get_or_load(
        context.revision, coupon.id, lambda: load_sign_splits(context.db, coupon)
    )


async def load_sign_splits(db: AsyncSession, coupon: CouponView) -> list[SignSplit]:
    statement = select(CouponColumn.signs).where(CouponColumn.coupon_id == coupon.id)
    columns = (await db.scalars(statement)).all()
    splits = []
    for index, match in enumerate(coupon.matches):
        picks = [signs[index] for signs in columns if index < len(signs)]
        home, draw, away = compute_percentages([picks.count(sign) for sign in Sign])
        splits.append(SignSplit(match_id=match.id, home=home, draw=draw, away=away))
    return splits
