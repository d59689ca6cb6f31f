"""The rows of each export, headers first."""

from uuid import UUID

from sqlalchemy import SQLColumnExpression, case, select

from tredici.auth.models import User
from tredici.categories.models import Category
from tredici.coupons.models import COUPON_ORDER, Coupon, CouponColumn, CouponStatus, Match
from tredici.coupons.service import IS_IN_SEASON
from tredici.coupons.signs import MatchResult
from tredici.exports.csv_format import Cell, Row
from tredici.leagues.context import LeagueContext
from tredici.leagues.models import Player
from tredici.standings.queries import IS_SCORED_IN_SEASON
from tredici.standings.service import get_table
from tredici.teams.models import Team

FORMER_PLAYER_LABEL = "Ex giocatore"
STATUS_LABELS = {
    CouponStatus.DRAFT: "Bozza",
    CouponStatus.OPEN: "Aperta",
    CouponStatus.CLOSED: "Chiusa",
    CouponStatus.SCORED: "Conclusa",
}
COUPON_CELLS_BY_HEADER: dict[str, SQLColumnExpression[Cell]] = {
    "Categoria": Category.name,
    "Giornata": Coupon.matchday,
    "Chiusura": Coupon.deadline,
    "Stato": case(STATUS_LABELS, value=Coupon.status),
    "Partita": Match.order,
    "Casa": select(Team.name).where(Team.id == Match.home_team_id).scalar_subquery(),
    "Ospite": select(Team.name).where(Team.id == Match.away_team_id).scalar_subquery(),
    "Risultato": case(
        (Match.postponed, "Rinviata"),
        (Match.result == MatchResult.VOID, "Nulla"),
        else_=Match.result,
    ),
}
SELECT_COUPON_ROWS = (
    select(*COUPON_CELLS_BY_HEADER.values())
    .join_from(Coupon, Category)
    .join(Coupon.matches)
    .where(IS_IN_SEASON)
    .order_by(*COUPON_ORDER, Match.order)
)
SELECT_SCORED_COLUMNS = (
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
    .where(IS_SCORED_IN_SEASON)
    .order_by(*COUPON_ORDER, CouponColumn.points.desc(), User.display_name)
)


async def build_standings_rows(context: LeagueContext, season_id: UUID) -> list[Row]:
    table = await get_table(context.db, context.revision, season_id)
    rows: list[Row] = [
        ("Posizione", "Nome", "Punti", "Colonne inviate in tempo", "Colonne perfette", "Attivo")
    ]
    for row in table.rows:
        rank = row.rank if table.scored_coupon_count else None
        name = row.display_name or FORMER_PLAYER_LABEL
        rows.append((rank, name, row.points, row.on_time_count, row.exact_count, row.active))
    return rows


async def build_coupon_rows(context: LeagueContext, season_id: UUID) -> list[Row]:
    matches = await context.db.execute(SELECT_COUPON_ROWS, {"season_id": season_id})
    return [list(COUPON_CELLS_BY_HEADER), *matches]


async def build_score_rows(context: LeagueContext, season_id: UUID) -> list[Row]:
    """One row for each column of a scored coupon, with one cell for each pick."""
    columns = (await context.db.execute(SELECT_SCORED_COLUMNS, {"season_id": season_id})).all()
    pick_count = max((len(column.signs) for column in columns), default=0)
    pick_headers = [f"Partita {index + 1}" for index in range(pick_count)]
    rows: list[Row] = [
        ("Categoria", "Giornata", "Nome", "Punti", "Colonna riportata", "Inviata il", *pick_headers)
    ]
    rows += [
        (
            category,
            matchday,
            name or FORMER_PLAYER_LABEL,
            points,
            carried_over,
            submitted_at,
            *signs,
        )
        for category, matchday, name, points, carried_over, submitted_at, signs in columns
    ]
    return rows
