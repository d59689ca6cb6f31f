"""Parses a list of matches pasted from a chat, a sports page or a spreadsheet.

1. Reduce each line to the cells that may hold names.
2. Find the matches written on one line, and drop low-confidence ones in a minority style.
3. Find the matches written with one team on each line.
4. Report every line that gave no match.
"""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import groupby

from tredici.fixture_import.cleaning import Line, split_lines
from tredici.fixture_import.pairing import (
    Pair,
    Separator,
    find_cell_pairs,
    find_line_pairs,
    select_stacked_names,
)
from tredici.fixture_import.team_index import TeamIndex, TeamName


@dataclass(frozen=True)
class ParsedMatch:
    home_name: str
    away_name: str
    line_numbers: list[int]


@dataclass(frozen=True)
class ParsedList:
    matches: list[ParsedMatch]
    skipped_text_by_line_number: dict[int, str]


def parse_match_list(text: str, league_team_names: Iterable[str]) -> ParsedList:
    """Return the distinct matches of `text`, with league teams in the league's spelling."""
    teams = TeamIndex(league_team_names)
    lines = split_lines(text, teams)
    inline_matches = _find_inline_matches(lines, teams)
    stacked_matches = _find_stacked_matches(lines, _get_line_numbers(inline_matches), teams)
    matches_by_teams: dict[tuple[str, str], ParsedMatch] = {}
    for match in sorted(inline_matches + stacked_matches, key=lambda match: match.line_numbers):
        matches_by_teams.setdefault((match.home_name, match.away_name), match)
    matches = list(matches_by_teams.values())
    return ParsedList(matches, _find_skipped_text(lines, _get_line_numbers(matches), teams))


def _get_line_numbers(matches: list[ParsedMatch]) -> set[int]:
    return {number for match in matches for number in match.line_numbers}


def _find_inline_matches(lines: list[Line], teams: TeamIndex) -> list[ParsedMatch]:
    """Keep a low-confidence pair ("pizza - birra") only if most of the list has its style."""
    candidates = [(line, pair) for line in lines for pair in find_line_pairs(line, teams)]
    style_counts = Counter(_get_style(pair) for _, pair in candidates)
    single_team_count = sum(bool(teams.find_known_name("".join(line.cells))) for line in lines)
    majority = max(2, (len(candidates) + single_team_count) // 2 + 1)
    return [
        ParsedMatch(pair.home.text, pair.away.text, [line.number])
        for line, pair in candidates
        if not _has_low_confidence(pair, line, is_only_line=len(lines) == 1)
        or style_counts[_get_style(pair)] >= majority
    ]


def _get_style(pair: Pair) -> tuple[Separator, bool]:
    return pair.separator, pair.home.is_capitalized and pair.away.is_capitalized


def _has_low_confidence(pair: Pair, line: Line, *, is_only_line: bool) -> bool:
    unrecognized = [name for name in (pair.home, pair.away) if not name.is_recognized]
    if not all(name.is_capitalized for name in unrecognized):
        return True
    match pair.separator:
        case Separator.SPACED_DASH:
            return False
        case Separator.HYPHEN:
            return len(unrecognized) == 2 and not is_only_line
        case Separator.CELL:
            return bool(unrecognized) and "\t" not in line.text and ";" not in line.text


def _find_stacked_matches(
    lines: list[Line], used_line_numbers: set[int], teams: TeamIndex
) -> list[ParsedMatch]:
    """Pair each block of lines that hold either one name or only details, such as a time."""
    names_by_line_number = {
        line.number: name
        for line in lines
        if line.number not in used_line_numbers
        and len(line.cells) == 1
        and (name := teams.resolve_name(line.cells[0]))
    }
    blocks = groupby(lines, key=lambda line: line.number in names_by_line_number or not line.cells)
    return [
        match for _, block in blocks for match in _pair_block(list(block), names_by_line_number)
    ]


def _pair_block(block: list[Line], names_by_line_number: dict[int, TeamName]) -> list[ParsedMatch]:
    if all(line.text[0].isdigit() for line in block if line.cells):
        return []  # A number before every name marks a league table.
    name_lines = [line.number for line in block if line.number in names_by_line_number]
    # Sports pages repeat a name as the alternative text of its crest.
    entries = [
        (name, list(numbers))
        for name, numbers in groupby(name_lines, key=lambda number: names_by_line_number[number])
    ]
    names = [name for name, _ in entries]
    has_recognized_name = any(name.is_recognized for name in names)
    has_match_details = any(
        line.has_separator or has_recognized_name for line in block if not line.cells
    )
    indexes = select_stacked_names(names, has_match_details=has_match_details)
    sides = [entries[index] for index in indexes]
    return [
        ParsedMatch(home.text, away.text, home_lines + away_lines)
        for (home, home_lines), (away, away_lines) in zip(sides[::2], sides[1::2], strict=True)
        if home.text.casefold() != away.text.casefold()
    ]


def _find_skipped_text(
    lines: list[Line], used_line_numbers: set[int], teams: TeamIndex
) -> dict[int, str]:
    """Return each unused line, and the cells of a used line that look like an unread match."""
    skipped = {}
    for line in lines:
        if line.number not in used_line_numbers:
            skipped[line.number] = line.text
        elif unread_cells := [cell for cell in line.cells if _is_unread_match(cell, teams)]:
            skipped[line.number] = "; ".join(unread_cells)
    return skipped


def _is_unread_match(cell: str, teams: TeamIndex) -> bool:
    return "-" in cell and not (
        find_cell_pairs(cell, teams)
        or teams.resolve_name(cell)
        or teams.split_known_names(cell.replace("-", " "))
    )
