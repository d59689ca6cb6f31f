import asyncio
from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID

from slugify import slugify
from sqlalchemy import select

from tredici.exports.csv_format import encode_csv
from tredici.exports.tables import build_coupon_rows, build_score_rows, build_standings_rows
from tredici.leagues.context import LeagueContext
from tredici.leagues.models import League, Season


class ExportKind(StrEnum):
    COUPONS = auto()
    SCORES = auto()
    STANDINGS = auto()


TITLES_AND_BUILDERS = {
    ExportKind.COUPONS: ("schedine", build_coupon_rows),
    ExportKind.SCORES: ("punteggi", build_score_rows),
    ExportKind.STANDINGS: ("classifica", build_standings_rows),
}


@dataclass(frozen=True)
class ExportFile:
    name: str
    content: bytes


async def build_export(context: LeagueContext, kind: ExportKind, season_id: UUID) -> ExportFile:
    title, build_rows = TITLES_AND_BUILDERS[kind]
    names = await context.db.execute(
        select(League.name, Season.name).join(Season).where(Season.id == season_id)
    )
    league_name, season_name = names.one()
    suffix = "" if season_id == context.season_id else season_name
    file_stem = slugify(f"{title} {league_name} {suffix}", max_length=100)
    # Encoding the scores of a large league would block the event loop for half a second.
    content = await asyncio.to_thread(encode_csv, await build_rows(context, season_id))
    return ExportFile(f"{file_stem}.csv", content)
