"""Reduces pasted text to lines of cells, without numbering, dates, times, scores or channels.

Every repetition in these patterns is bounded or possessive, so matching takes linear time.
"""

import re
import unicodedata
from dataclasses import dataclass

from tredici.fixture_import.columns import select_team_columns
from tredici.fixture_import.team_index import MAX_NAME_LENGTH, TeamIndex
from tredici.teams.clubs import find_club

_MONTH = (
    "(?:gen(?:naio)?|feb(?:braio)?|mar(?:zo)?|apr(?:ile)?|mag(?:gio)?|giu(?:gno)?|lug(?:lio)?"
    "|ago(?:sto)?|set(?:t|tembre)?|ott(?:obre)?|nov(?:embre)?|dic(?:embre)?"
    "|jan|may|jun|jul|aug|sep|oct|dec)"
)
_WEEKDAY = (
    r"(?<!\bdel )(?<!\bdella )(?:(?:lune|marte|mercole|giove|vener)d[iì]'?|sabato|domenica"
    r"|lun|ven|sab|dom|(?:mar|mer|gio|fri|sat|sun|mon)(?=[.,]? \d)|oggi|domani|stasera)"
)
_NUMBER_END = r"(?![/.:]\d)"
_DETAIL_PATTERNS = (
    r"(?:https?://|www\.)\S++",
    r"(?:\d{1,2}[ao^]? ?giornata|(?:giornata|partita|gara|campo) \d{1,2})" + _NUMBER_END,
    r"\d{1,4}[/.-]\d{1,2}[/.-]\d{2,4}(?:T[\d:.+Z]{5,18})?" + _NUMBER_END,
    r"20\d\d[/-](?:20)?\d\d|\d{1,2}/\d{1,2}|\d\d-0\d",
    rf"\d{{1,2}}o?[ -]{_MONTH}(?:\.? 20\d\d|-\d{{2,4}})?",
    rf"{_WEEKDAY}(?: sera| pomeriggio|\.? \d{{1,2}}(?![/.:,-]\d|[ -]{_MONTH}\b))?",
    r"(?:alle ore|ore|alle|h)\.? ?\d{1,2}(?:[:.,]\d\d)?",
    r"\d{1,2}[:.h]\d\d(?::\d\d)?(?: ?[ap]m)?|(?<= )[12]\d,(?:00|15|30|45)",
    r"(?:(?:in )?(?:diretta|esclusiva) (?:tv )?)?(?:su |e )?"
    r"(?:dazn|sky|now|rai|tv8|mediaset|canale 5|italia 1|(?:amazon )?prime video)"
    r"(?: ?(?:sport|calcio|uno|go|tv|\d{1,3}(?![/.:-]\d))){0,3}",
    r"serie [abc]|anticipo|posticipo|recupero|rinv(?:iata)?|sospesa|da definire",
    r"finale|terminata|fine|live|ft|\d{1,2}'",
)
_DETAIL = re.compile(
    rf"\([^()]{{0,80}}\)|(?<!\w)(?:{'|'.join(_DETAIL_PATTERNS)})(?!\w)", re.IGNORECASE
)
_POSSIBLE_NAME_PREFIX = re.compile(
    r"(?:(?<![^\W\d] )|(?<= vs )|(?<= contro ))"
    r"(?:finale|live|now|sky)(?= ([^\W\d][\w .']{1,40}+))",
    re.IGNORECASE,
)
# "Bar" is never a whole name. "Atletico" can be, so only a home name keeps a date.
_POSSIBLE_NAME_SUFFIX = re.compile(
    r"\b(?i:amatori|asd|bar|circolo|oratorio|polisportiva) ((?:\d\d? )?[A-Z]\w++)"
    r"|(?<!-)(?<!- )(?<!vs )\b(?i:atletico|dinamo|real|sporting|virtus) "
    r"(\d\d? [A-Z]\w++)(?= ?-| vs)"
)
_SCORE = re.compile(r"(?<!\w)1?\d ?[-:] ?1?\d(?!\w)")
_GOAL_COUNT = re.compile(r" \d\b")
_NUMBERING = re.compile(r"^(?:[a-z]\)|n\.? ?\d{1,2}\b|\d{1,2} ?-)|(?<!\w)[012]?\d(?:\)|\.(?=.))")
_LEADING_NUMBER = re.compile(r"^([0-9]{1,2})[ao]? ")
_CHAT_HEADER = re.compile(
    r"^(?:\[\d[\d/.,: APM-]{3,30}\]|[\d/.]{5,10},? [\d:.]{4,8}(?: [AP]M)? -) [^:]{1,40}:(?!\d)"
)
_SQUAD_QUALIFIER = re.compile(
    r"\((u\d\d|under \d\d|[bdfw]|ii|femminile|primavera|women|futuro|next gen)\)", re.IGNORECASE
)
_AGE_GROUP_HYPHEN = re.compile(r"(?<=\bu)-(?=[12]\d\b)", re.IGNORECASE)
_SIGN_BOXES = re.compile(r"\b(?:1[ /-]?x[ /-]?2|1x|x2)$", re.IGNORECASE)
_TRAILING_PICK = re.compile(r" [1x2]$", re.IGNORECASE)
_VERSUS_WORD = re.compile(r"(?<!\S)(?:(?i:vs\.?|contro)|v|x)(?!\S)")
_SPACED_DASH = re.compile(r"(?: -|- |--)[ -]*+")
_CELL_DELIMITER = re.compile(r"[\t|;,:()\[\]•·!=>]|(?<!\w)/|/(?!\w)")
_CHARACTER_REPLACEMENTS = {
    "\t": "\t",
    "\N{SQUARED VS}": " - ",
    "\N{MINUS SIGN}": "-",
    "\N{HEAVY MINUS SIGN}": "-",
    "\N{RIGHT SINGLE QUOTATION MARK}": "'",
    "\N{COMBINING ENCLOSING KEYCAP}": ")",
    **dict.fromkeys('*_~"#', " "),
}


@dataclass(frozen=True)
class Line:
    number: int
    text: str
    cells: list[str]
    """The remaining text. Scores and words such as "vs" have become " - "."""
    has_separator: bool


def split_lines(text: str, teams: TeamIndex) -> list[Line]:
    """Return the non-blank lines of `text`, numbered from 1."""
    raw_lines = text.splitlines()
    contents = select_team_columns([_normalize_line(raw_line) for raw_line in raw_lines])
    contents = _remove_goal_counts(_remove_bare_numbering(contents, teams), teams)
    # Without a draw in the list, a trailing digit belongs to the name, as in "Real Borgo 2".
    has_picks = any(content.endswith((" X", " x")) for content in contents)
    lines = []
    for number, (raw_line, content) in enumerate(zip(raw_lines, contents, strict=True), start=1):
        if raw_line.strip():
            remainder = _remove_details(content, teams, has_picks=has_picks)
            lines.append(Line(number, raw_line.strip(), _split_cells(remainder), "-" in remainder))
    return lines


def _normalize_character(char: str) -> str:
    if char in _CHARACTER_REPLACEMENTS:
        return _CHARACTER_REPLACEMENTS[char]
    match unicodedata.category(char):
        case "Pd":  # Dashes.
            return "-"
        case "Cf" | "Mn":  # Invisible formatting and emoji variation selectors.
            return ""
        case "So" | "Sk" | "Pi" | "Pf" | "Cc" | "Cn" | "Zs":  # Emoji, quotes and controls.
            return " "
        case _:
            return char


def _normalize_line(raw_line: str) -> str:
    line = re.sub(r" {3,}+", "\t", unicodedata.normalize("NFKC", raw_line))
    line = re.sub(r" ++", " ", "".join(map(_normalize_character, line))).strip()
    line = _CHAT_HEADER.sub("", line)
    line = _SQUAD_QUALIFIER.sub(r"\1", _AGE_GROUP_HYPHEN.sub("", line))
    return _SIGN_BOXES.sub("", line).strip()


def _remove_bare_numbering(lines: list[str], teams: TeamIndex) -> list[str]:
    """Remove leading numbers that form a sequence, which the 3 of "3 Torri" does not."""
    numbers = [int(match[1]) if (match := _LEADING_NUMBER.match(line)) else None for line in lines]
    sequence = {1} | {number + step for number in numbers if number for step in (-1, 1)}
    return [
        _replace_outside_names(_LEADING_NUMBER, "", line, teams) if number in sequence else line
        for line, number in zip(lines, numbers, strict=True)
    ]


def _remove_goal_counts(lines: list[str], teams: TeamIndex) -> list[str]:
    """Remove the goals of "Inter 2 Milan 1", on one line or two. A lone "Roma 3" is a name."""
    names_by_line = [_split_at_goal_counts(line, teams) for line in lines]
    if sum(map(len, names_by_line)) < 2:
        return lines
    return [" - ".join(names) or line for line, names in zip(lines, names_by_line, strict=True)]


def _split_at_goal_counts(line: str, teams: TeamIndex) -> list[str]:
    *names, remainder = _replace_outside_names(_GOAL_COUNT, "\n", line, teams).split("\n")
    return names if not remainder and all(map(find_club, names)) else []


def _remove_details(line: str, teams: TeamIndex, *, has_picks: bool) -> str:
    line = _replace_outside_names(_DETAIL, "|", line, teams)
    line = _replace_outside_names(_SCORE, " - ", line, teams)
    line = _replace_outside_names(_NUMBERING, "|", line, teams)
    if has_picks:
        line = _replace_outside_names(_TRAILING_PICK, "", line, teams)
    return _SPACED_DASH.sub(" - ", _VERSUS_WORD.sub(" - ", line))


def _replace_outside_names(
    pattern: re.Pattern[str], replacement: str, line: str, teams: TeamIndex
) -> str:
    """Replace the matches of `pattern`, except those that are part of a team's name."""
    if not pattern.search(line):
        return line
    name_offsets = teams.find_name_offsets(line)

    def replace_match(match: re.Match[str]) -> str:
        offsets = {offset for offset in range(*match.span()) if line[offset].isalnum()}
        is_in_name = (
            offsets <= name_offsets
            or _is_new_name_prefix(match, teams)
            or _is_new_name_suffix(match)
        )
        return match.group() if is_in_name else replacement

    return pattern.sub(replace_match, line)


def _is_new_name_prefix(match: re.Match[str], teams: TeamIndex) -> bool:
    """Return True for "Sky" in "Sky Bar", and False in "Sky Roma", "Sky e NOW" or "Lazio Sky"."""
    prefix = _POSSIBLE_NAME_PREFIX.match(match.string, match.start())
    if prefix is None or prefix.end() != match.end():
        return False
    following_text = prefix[1]
    return not (_DETAIL.match(following_text) or teams.count_name_words(following_text.split()))


def _is_new_name_suffix(match: re.Match[str]) -> bool:
    """Return True for "Sky" in "Bar Sky", and for the date in "Atletico 25 Aprile - Como"."""
    start, end = max(0, match.start() - MAX_NAME_LENGTH), match.end() + MAX_NAME_LENGTH
    names = _POSSIBLE_NAME_SUFFIX.finditer(match.string, start, end)
    return any(match.span() in (name.span(1), name.span(2)) for name in names)


def _split_cells(line: str) -> list[str]:
    cells: list[str] = []
    # Parentheses that remain here are part of a league team's name.
    for cell in _CELL_DELIMITER.split(re.sub(r"\(([^()]{1,40})\)", r"\1", line)):
        clauses = cell.split(" e ")
        cells += clauses if all("-" in clause for clause in clauses) else [cell]
    return [cell.strip(" -.") for cell in cells if any(char.isalpha() for char in cell)]
