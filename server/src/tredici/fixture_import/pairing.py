"""Finds the home and away teams on one line, or in a list that has one team on each line."""

import re
from dataclasses import dataclass
from enum import StrEnum
from itertools import groupby, pairwise

from tredici.fixture_import.cleaning import Line
from tredici.fixture_import.team_index import MAX_NAME_LENGTH, TeamIndex, TeamName
from tredici.fixture_import.vocabulary import CHAT_WORDS
from tredici.teams.clubs import split_name_words


class Separator(StrEnum):
    SPACED_DASH = " - "
    HYPHEN = "-"
    CELL = "|"


@dataclass(frozen=True)
class Pair:
    home: TeamName
    away: TeamName
    separator: Separator


def find_line_pairs(line: Line, teams: TeamIndex) -> list[Pair]:
    """Return the reading of `line` that has the most known teams."""
    if pairs := _pair_known_names(line.cells, teams):
        return pairs
    across_cells = _select_pair(list(pairwise(dict.fromkeys(line.cells))), Separator.CELL, teams)
    within_cells = [pair for cell in line.cells for pair in find_cell_pairs(cell, teams)]
    best = max(across_cells, within_cells, key=lambda pairs: (_count_known(pairs), len(pairs)))
    return [] if len(best) == 1 and _is_conversation(line, teams) else best


def find_cell_pairs(cell: str, teams: TeamIndex) -> list[Pair]:
    """Split at a spaced dash ("Saint-Vincent - Como") unless hyphens give more known teams."""
    parts = [part.strip() for part in cell.split(Separator.SPACED_DASH)]
    across_parts = _select_pair(list(pairwise(parts)), Separator.SPACED_DASH, teams)
    within_parts = [pair for part in parts for pair in _split_at_hyphen(part, teams)]
    return max(across_parts, within_parts, key=lambda pairs: (_count_known(pairs), bool(pairs)))


def select_stacked_names(names: list[TeamName], *, has_match_details: bool) -> list[int]:
    """Return the indexes of the consecutive `names` that alternate between home and away.

    One extra name would shift every later pair, so an odd count selects nothing.
    """
    recognized = [index for index, name in enumerate(names) if name.is_recognized]
    is_mostly_recognized = 2 * len(recognized) > len(names)
    runs = groupby(name.is_recognized for name in names)
    if is_mostly_recognized and all(sum(run) % 2 == 0 for _, run in runs):
        return recognized
    if len(names) % 2 == 0 and (is_mostly_recognized or has_match_details):
        return list(range(len(names)))
    return []


def _is_conversation(line: Line, teams: TeamIndex) -> bool:
    """Tell "Inter-Milan, chi viene?" from an introduction such as "Ecco la prima: Inter-Milan"."""
    return any(
        not CHAT_WORDS.isdisjoint(split_name_words(cell))
        and f"{cell}:" not in line.text
        and not (teams.resolve_name(cell) or Separator.HYPHEN in cell)
        for cell in line.cells
    )


def _pair_known_names(cells: list[str], teams: TeamIndex) -> list[Pair]:
    """Pair a line that holds only known teams, which needs no separator: "Roma Lazio"."""
    fragments = [teams.split_known_names(part) for cell in cells for part in re.split("[-/]", cell)]
    names = [name for fragment in fragments for name in fragment]
    if not all(fragments) or len(names) % 2 == 1:
        return []
    separator = next((item for item in Separator if item in "".join(cells)), Separator.CELL)
    sides = zip(names[::2], names[1::2], strict=True)
    return [pair for side in sides for pair in _select_pair([side], separator, teams)]


def _split_at_hyphen(text: str, teams: TeamIndex) -> list[Pair]:
    if "-" not in text or len(text) > 2 * MAX_NAME_LENGTH + 1 or teams.find_known_name(text):
        return []
    splits = [(text[:index], text[index + 1 :]) for index, char in enumerate(text) if char == "-"]
    return _select_pair(splits, Separator.HYPHEN, teams)


def _select_pair(
    candidates: list[tuple[str, str]], separator: Separator, teams: TeamIndex
) -> list[Pair]:
    """Return the candidate with the most known teams, or nothing if the choice is ambiguous.

    A tie that involves new teams goes to the first candidate, because a venue follows its match.
    """
    pairs = [
        Pair(home, away, separator)
        for home_text, away_text in candidates
        if (home := teams.resolve_name(home_text))
        and (away := teams.resolve_name(away_text))
        and home.text.casefold() != away.text.casefold()
    ]
    best_count = max((_count_known([pair]) for pair in pairs), default=0)
    best_pairs = [pair for pair in pairs if _count_known([pair]) == best_count]
    is_ambiguous = len(best_pairs) > 1 and (best_count == 2 or separator is Separator.HYPHEN)
    return [] if is_ambiguous else best_pairs[:1]


def _count_known(pairs: list[Pair]) -> int:
    return sum(pair.home.is_known + pair.away.is_known for pair in pairs)
