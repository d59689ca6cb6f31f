"""Reads spreadsheet rows through their header, so that the order of columns does not matter."""

import re

from tredici.fixture_import import vocabulary
from tredici.teams.clubs import split_name_words

_COLUMN_DELIMITER = re.compile(r"[\t;,|]")


def select_team_columns(lines: list[str]) -> list[str]:
    """Rewrite as "home - away" each row under a header that names those two columns."""
    selected = []
    column_count, team_columns = 0, (0, 0)
    for line in lines:
        cells = _COLUMN_DELIMITER.split(line)
        if header_columns := _find_team_columns(cells):
            column_count, team_columns = len(cells), header_columns
        is_row = len(cells) == column_count
        selected.append(" - ".join(cells[column] for column in team_columns) if is_row else line)
    return selected


def _find_team_columns(cells: list[str]) -> tuple[int, int] | None:
    home_column = _find_column(cells, vocabulary.HOME_WORDS)
    away_column = _find_column(cells, vocabulary.AWAY_WORDS)
    if home_column is None or away_column is None or home_column == away_column:
        return None
    return home_column, away_column


def _find_column(cells: list[str], side_words: frozenset[str]) -> int | None:
    for column, cell in enumerate(cells):
        words = set(split_name_words(cell))
        if words & side_words and words <= vocabulary.COLUMN_WORDS:
            return column
    return None
