from uuid import UUID

from tredici.standings.schemas import Position, StandingRow, StandingsTable

PODIUM_SIZE = 3


def compute_podium_gap(rows: list[StandingRow], row: StandingRow) -> int | None:
    if row.rank <= PODIUM_SIZE:
        return None
    return rows[PODIUM_SIZE - 1].points - row.points + 1


def find_position(table: StandingsTable, player_id: UUID) -> Position | None:
    """Return None before the first scored coupon, and for a player who has no row."""
    if table.scored_coupon_count == 0:
        return None
    rows = table.rows
    for index, row in enumerate(rows):
        if row.player_id == player_id:
            return Position(
                rank=row.rank,
                points=row.points,
                podium_gap=compute_podium_gap(rows, row),
                above=rows[index - 1] if index > 0 else None,
                below=rows[index + 1] if index + 1 < len(rows) else None,
            )
    return None
