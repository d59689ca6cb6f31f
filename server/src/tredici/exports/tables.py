"""The rows of each export, headers first."""

from uuid import UUID

from sqlalchemy import select

from tredici.auth.models import User
from tredici.categories.models import Category
from tredici.coupons.models import COUPON_ORDER, Coupon, CouponColumn, CouponStatus, Match
from tredici.coupons.service import SELECT_COUPONS_WITH_MATCHES
from tredici.coupons.signs import MatchResult
from tredici.exports.csv_format import Row
from tredici.leagues.context import LeagueContext
from tredici.leagues.models import Player
from tredici.standings.queries import is_scored_in_season
from tredici.standings.service import get_table

STATUS_LABELS = {
    CouponStatus.DRAFT: "Bozza",
    CouponStatus.OPEN: "Aperta",
    CouponStatus.CLOSED: "Chiusa",
    CouponStatus.SCORED: "Conclusa",
}


async def build_standings_rows(context: LeagueContext, season_id: UUID) -> list[Row]:
    table = await get_table(context.db, context.revision, season_id)
    rows: list[Row] = [
        ("Posizione", "Nome", "Punti", "Colonne inviate in tempo", "Colonne perfette", "Attivo")
    ]
    for row in table.rows:
        rank = row.rank if table.scored_coupon_count else None
        rows.append(
            (rank, row.display_name, row.points, row.on_time_count, row.exact_count, row.active)
        )
    return rows


async def build_coupon_rows(context: LeagueContext, season_id: UUID) -> list[Row]:
    coupons = await context.db.scalars(
        SELECT_COUPONS_WITH_MATCHES.where(Coupon.season_id == season_id).order_by(*COUPON_ORDER)
    )
    rows: list[Row] = [
        ("Categoria", "Giornata", "Chiusura", "Stato", "Partita", "Casa", "Ospite", "Risultato")
    ]
    rows += [
        (
            coupon.category.name,
            coupon.matchday,
            coupon.deadline,
            STATUS_LABELS[coupon.status],
            match.order,
            match.home_team.name,
            match.away_team.name,
            get_result_label(match),
        )
        for coupon in coupons.unique()
        for match in coupon.matches
    ]
    return rows


def get_result_label(match: Match) -> str | None:
    if match.postponed:
        return "Rinviata"
    return "Nulla" if match.result is MatchResult.VOID else match.result


async def build_score_rows(context: LeagueContext, season_id: UUID) -> list[Row]:
    """One row for each column of a scored coupon, with one cell for each pick."""
    statement = (
        select(
            Category.name,
            Coupon.matchday,
            User.display_name,
            CouponColumn.points,
            CouponColumn.carried_over,
            CouponColumn.submitted_at,
            CouponColumn.signs,
        )
        .join_from(CouponColumn, Coupon)
        .join(Coupon.category)
        .join_from(CouponColumn, Player)
        .outerjoin(User)
        .where(is_scored_in_season(season_id))
        .order_by(*COUPON_ORDER, CouponColumn.points.desc(), User.display_name)
    )
    columns = (await context.db.execute(statement)).all()
    pick_count = max((len(column.signs) for column in columns), default=0)
    pick_headers = [f"Partita {index + 1}" for index in range(pick_count)]
    rows: list[Row] = [
        ("Categoria", "Giornata", "Nome", "Punti", "Colonna riportata", "Inviata il", *pick_headers)
    ]
    rows += [
        (category, matchday, name or "Ex giocatore", points, carried_over, submitted_at, *signs)
        for category, matchday, name, points, carried_over, submitted_at, signs in columns
    ]
    return rows
