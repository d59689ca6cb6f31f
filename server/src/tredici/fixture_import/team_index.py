"""Resolves pasted names to a league's teams, to well-known clubs or to new teams."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from tredici.fixture_import import vocabulary
from tredici.teams.clubs import find_club, split_name_words

MAX_NAME_LENGTH = 40
_MAX_NAME_WORDS = 6
_NAME_CHARACTERS = re.compile(r"[\w .'&/-]++")
_WORD = re.compile(r"[^\W_]++")


@dataclass(frozen=True)
class TeamName:
    text: str
    is_known: bool
    """The name denotes a team of the league or a well-known club."""
    is_recognized: bool
    """The name is known, or has a word that is typical of teams, such as "Virtus"."""
    is_capitalized: bool


class TeamIndex:
    def __init__(self, league_team_names: Iterable[str]) -> None:
        self._names_by_key = {_build_key(name): name for name in league_team_names}
        self._names_by_club = {
            club: name for name in self._names_by_key.values() if (club := find_club(name))
        }
        self._key_prefixes = {key[:end] for key in self._names_by_key for end in range(len(key))}

    def find_known_name(self, text: str) -> str | None:
        """Return the league's spelling of the team that `text` denotes, else the club's name."""
        if name := self._names_by_key.get(_build_key(text)):
            return name
        club = find_club(text)
        return self._names_by_club.get(club, club.name) if club else None

    def resolve_name(self, text: str) -> TeamName | None:
        """Return the known or new team that `text` names, or None if `text` is not a name."""
        if len(text) > 2 * MAX_NAME_LENGTH:
            return None
        known_name = self.find_known_name(text)
        if known_name is None and not _is_plausible_name(text):
            return None
        has_team_word = not vocabulary.TEAM_WORDS.isdisjoint(split_name_words(text))
        return TeamName(
            text=known_name or _normalize_case(text),
            is_known=known_name is not None,
            is_recognized=known_name is not None or has_team_word,
            is_capitalized=_is_capitalized(text),
        )

    def count_name_words(self, words: list[str]) -> int:
        """Return the word count of the longest known name that `words` starts with, or 0."""
        counts = range(min(len(words), _MAX_NAME_WORDS), 0, -1)
        return next((count for count in counts if self.find_known_name(" ".join(words[:count]))), 0)

    def split_known_names(self, text: str) -> list[str]:
        """Split `text` into known names, longest first; empty if any word is left over."""
        words = text.split()
        names: list[str] = []
        start = 0
        while start < len(words):
            word_count = self.count_name_words(words[start : start + _MAX_NAME_WORDS])
            if word_count == 0:
                return []
            names.append(" ".join(words[start : start + word_count]))
            start += word_count
        return names

    def find_name_offsets(self, line: str) -> set[int]:
        """Return the offsets of the characters of `line` inside a league team's name."""
        words = list(_WORD.finditer(line))
        word_keys = [_build_key(word.group()) for word in words]
        offsets: set[int] = set()
        for first, first_word in enumerate(words):
            key = ""
            for last in range(first, min(first + _MAX_NAME_WORDS, len(words))):
                key += word_keys[last]
                if key in self._names_by_key:
                    offsets.update(range(first_word.start(), words[last].end()))
                if key not in self._key_prefixes:
                    break
        return offsets


def _build_key(name: str) -> str:
    return "".join(split_name_words(name)) or name


def _is_plausible_name(text: str) -> bool:
    words = split_name_words(text)
    return (
        len(_normalize_case(text)) <= MAX_NAME_LENGTH
        and len(words) <= _MAX_NAME_WORDS
        and sum(char.isalpha() for char in text) >= 2
        and _NAME_CHARACTERS.fullmatch(text) is not None
        and " - " not in text
        and not vocabulary.COLUMN_WORDS.issuperset(words)
        and (
            vocabulary.NON_TEAM_WORDS.isdisjoint(words)
            or (words[0] in vocabulary.TEAM_WORDS and _is_capitalized(text))
        )
    )


def _is_capitalized(text: str) -> bool:
    return all(word in vocabulary.PARTICLES or not word.islower() for word in _WORD.findall(text))


def _normalize_case(text: str) -> str:
    """Capitalize a name typed in one case; mixed case is the author's choice and stays."""
    if not (text.isupper() or text[1:].islower()):
        return text
    return _WORD.sub(_capitalize_word, text.lower())


def _capitalize_word(match: re.Match[str]) -> str:
    word = match.group()
    if word in vocabulary.ACRONYMS:
        return word.upper()
    is_particle = word in vocabulary.PARTICLES and match.string[: match.start()].endswith(" ")
    return word if is_particle else word.capitalize()
