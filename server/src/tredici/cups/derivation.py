"""Replays cups from the database and stores the outcome. The caller holds the league's lock."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.cups.inputs import build_cup_timeline, load_points, load_published_coupons, load_ranks
from tredici.cups.models import Cup, CupEntrant, CupTie
from tredici.cups.replay import RoundResult, derive_cup_state
from tredici.cups.round_robin import count_group_rounds
from tredici.cups.rules import CupRules
from tredici.cups.seeding import seed_entrants
from tredici.cups.state import CupState, CupStatus, Entrant
from tredici.cups.timeline import PublishedCoupon
from tredici.leagues.models import Player
from tredici.leagues.players import list_player_references


async def replay_season_cups(db: AsyncSession, season_id: UUID, now: datetime) -> None:
    season_coupons = await load_published_coupons(db, season_id)
    for cup in (await db.scalars(select(Cup).where(Cup.season_id == season_id))).all():
        await replay_cup(db, cup, season_coupons, now)


async def replay_cup(
    db: AsyncSession, cup: Cup, season_coupons: Sequence[PublishedCoupon], now: datetime
) -> None:
    timeline = build_cup_timeline(cup, season_coupons)
    if cup.status is CupStatus.SETUP and timeline.was_admission_due_before(now):
        # Without this, a late admission would decide rounds on coupons that are already closed.
        cup.rounds_after = now
        timeline = build_cup_timeline(cup, season_coupons)
    admission_coupon = timeline.resolved_admission_coupon
    eligible_ids = cup.eligible_player_ids or await list_active_player_ids(db, cup.league_id)
    if admission_coupon is None or len(eligible_ids) < cup.admit_top_n:
        await store_state(db, cup, derive_cup_state(cup.rules, entrants=[], results=[]))
        return

    admission_ranks = await load_ranks(db, admission_coupon.id, eligible_ids)
    entrants = seed_entrants(cup.rules, eligible_ids, admission_ranks)
    results = await load_round_results(db, cup.rules, entrants, timeline.resolved_round_coupons)
    cup.eligible_player_ids = eligible_ids
    await store_state(db, cup, derive_cup_state(cup.rules, entrants, results))


async def list_active_player_ids(db: AsyncSession, league_id: UUID) -> list[UUID]:
    players = await list_player_references(
        db, Player.league_id == league_id, Player.active.is_(True)
    )
    return [player.player_id for player in players]


async def load_round_results(
    db: AsyncSession,
    rules: CupRules,
    entrants: Sequence[Entrant],
    coupons: Sequence[PublishedCoupon],
) -> list[RoundResult]:
    player_ids = [entrant.player_id for entrant in entrants]
    points = await load_points(db, coupons, player_ids)
    knockout_coupons = coupons[count_group_rounds(rules.group_size) :]
    ranks = {coupon.id: await load_ranks(db, coupon.id, player_ids) for coupon in knockout_coupons}
    return [RoundResult(points[coupon.id], ranks.get(coupon.id, {})) for coupon in coupons]


async def store_state(db: AsyncSession, cup: Cup, state: CupState) -> None:
    cup.status = state.status
    await db.execute(delete(CupEntrant).where(CupEntrant.cup_id == cup.id))
    await db.execute(delete(CupTie).where(CupTie.cup_id == cup.id))
    if state.entrants:
        await db.execute(
            insert(CupEntrant), [{"cup_id": cup.id, **vars(entrant)} for entrant in state.entrants]
        )
    # Without render_nulls, rows with different null columns go in separate statements.
    await db.execute(
        insert(CupTie).execution_options(render_nulls=True),
        [{"cup_id": cup.id, **vars(tie)} for tie in state.ties],
    )
