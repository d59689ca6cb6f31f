from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.coupons.models import COUPON_ORDER, Coupon, CouponColumn, CouponStatus
from tredici.dashboards.schemas import LeagueListItem, OpenCouponStatus
from tredici.leagues.models import League, Player, Season
from tredici.standings.position import find_position
from tredici.standings.service import get_table


async def list_user_leagues(db: AsyncSession, user_id: UUID, now: datetime) -> list[LeagueListItem]:
    memberships = await db.execute(
        select(League.id, League.name, League.revision, Season.id, Player.id, Player.role)
        .join_from(Player, League)
        .join_from(League, Season)
        .where(Player.user_id == user_id, Player.active, Season.ended_at.is_(None))
        .order_by(League.name, League.id)
    )
    open_coupons = await get_open_coupons_by_league(db, user_id, now)
    leagues = []
    for league_id, name, revision, season_id, player_id, role in memberships:
        table = await get_table(db, revision, season_id)
        position = find_position(table, player_id)
        leagues.append(
            LeagueListItem(
                id=league_id,
                name=name,
                role=role,
                player_id=player_id,
                member_count=sum(row.active for row in table.rows),
                rank=position.rank if position else None,
                open_coupons=open_coupons[league_id],
            )
        )
    return leagues


async def get_open_coupons_by_league(
    db: AsyncSession, user_id: UUID, now: datetime
) -> defaultdict[UUID, list[OpenCouponStatus]]:
    submitted = exists().where(
        CouponColumn.coupon_id == Coupon.id, CouponColumn.player_id == Player.id
    )
    rows = await db.execute(
        select(
            Coupon.league_id,
            Coupon.id,
            Coupon.matchday,
            Coupon.deadline,
            submitted.label("submitted"),
        )
        .join(Player, Player.league_id == Coupon.league_id)
        .where(
            Player.user_id == user_id,
            Coupon.status == CouponStatus.OPEN,
            Coupon.deadline > now,
            Coupon.published_at >= Player.joined_at,
        )
        .order_by(*COUPON_ORDER)
    )
    coupons_by_league = defaultdict(list)
    for row in rows:
        coupons_by_league[row.league_id].append(OpenCouponStatus.model_validate(row._asdict()))
    return coupons_by_league
