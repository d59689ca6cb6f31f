"""Serie A and Serie B clubs of recent seasons, with their aliases and kit colours."""

import re
import unicodedata
import zlib
from dataclasses import dataclass

BLACK = "#111318"
WHITE = "#FFFFFF"
GREY = "#9AA3AF"
RED = "#E01E2B"
CRIMSON = "#A81C30"
MAROON = "#7D1D1B"
PINK = "#F5A3C0"
ORANGE = "#F47920"
GOLD = "#F2B705"
YELLOW = "#FFD21F"
GREEN = "#12A150"
LIGHT_BLUE = "#8FD3F7"
AZURE = "#29A3E3"
BLUE = "#1160C9"
ROYAL_BLUE = "#1441A0"
NAVY = "#14284B"
PURPLE = "#5B2FA8"


@dataclass(frozen=True)
class Club:
    name: str
    founding_year: int
    kit: tuple[str, str]
    aliases: tuple[str, ...] = ()


CLUBS = (
    Club("Alessandria", 1912, (GREY, GREY)),
    Club("Arezzo", 1923, (MAROON, MAROON)),
    Club("Ascoli", 1898, (WHITE, BLACK), ("Ascoli Picchio",)),
    Club("Atalanta", 1907, (BLACK, BLUE), ("Atalanta Bergamasca", "Atalanta Bergamo", "Dea")),
    Club("Avellino", 1912, (GREEN, WHITE)),
    Club("Bari", 1908, (WHITE, RED)),
    Club("Benevento", 1929, (YELLOW, RED)),
    Club("Bologna", 1909, (CRIMSON, NAVY)),
    Club("Brescia", 1911, (BLUE, WHITE)),
    Club("Cagliari", 1920, (NAVY, CRIMSON)),
    Club("Carrarese", 1908, (AZURE, YELLOW)),
    Club("Catania", 1946, (RED, AZURE)),
    Club("Catanzaro", 1929, (RED, YELLOW)),
    Club("Cesena", 1940, (WHITE, BLACK)),
    Club("Chievo", 1929, (YELLOW, BLUE), ("Chievo Verona",)),
    Club("Cittadella", 1973, (MAROON, WHITE)),
    Club("Como", 1907, (ROYAL_BLUE, WHITE)),
    Club("Cosenza", 1914, (RED, NAVY)),
    Club("Cremonese", 1903, (GREY, RED), ("Cremo",)),
    Club("Crotone", 1910, (RED, NAVY)),
    Club("Empoli", 1920, (BLUE, BLUE)),
    Club("Feralpisalò", 2009, (GREEN, BLUE), ("Feralpi",)),
    Club("Fiorentina", 1926, (PURPLE, PURPLE), ("Fiore", "Viola")),
    Club("Frosinone", 1928, (YELLOW, BLUE)),
    Club("Genoa", 1893, (CRIMSON, NAVY)),
    Club("Inter", 1908, (BLUE, BLACK), ("Internazionale", "Internazionale Milano")),
    Club("Juve Stabia", 1907, (YELLOW, ROYAL_BLUE), ("J. Stabia",)),
    Club("Juventus", 1897, (WHITE, BLACK), ("Juve",)),
    Club("Lazio", 1900, (LIGHT_BLUE, WHITE)),
    Club("Lecce", 1908, (YELLOW, RED)),
    Club("Lecco", 1912, (NAVY, LIGHT_BLUE)),
    Club("Livorno", 1915, (MAROON, MAROON)),
    Club("Mantova", 1911, (WHITE, RED)),
    Club("Milan", 1899, (RED, BLACK)),
    Club("Modena", 1912, (YELLOW, NAVY)),
    Club("Monza", 1912, (RED, WHITE)),
    Club("Napoli", 1926, (AZURE, AZURE)),
    Club("Padova", 1910, (WHITE, RED)),
    Club("Palermo", 1900, (PINK, BLACK)),
    Club("Parma", 1913, (YELLOW, ROYAL_BLUE)),
    Club("Perugia", 1905, (RED, WHITE)),
    Club("Pescara", 1936, (WHITE, AZURE), ("Delfino Pescara",)),
    Club("Pisa", 1909, (BLACK, BLUE), ("Pisa Sporting Club",)),
    Club("Pordenone", 1920, (BLACK, GREEN)),
    Club("Reggiana", 1919, (MAROON, WHITE)),
    Club("Reggina", 1914, (MAROON, MAROON)),
    Club("Roma", 1927, (CRIMSON, GOLD)),
    Club("Salernitana", 1919, (MAROON, MAROON)),
    Club("Sampdoria", 1946, (BLUE, WHITE), ("Samp", "Doria")),
    Club("Sassuolo", 1920, (GREEN, BLACK)),
    Club("SPAL", 1907, (WHITE, AZURE)),
    Club("Spezia", 1906, (WHITE, BLACK), ("La Spezia",)),
    Club("Südtirol", 1974, (WHITE, RED), ("Suedtirol", "Südtirol Alto Adige")),
    Club("Ternana", 1925, (RED, GREEN)),
    Club("Torino", 1906, (MAROON, MAROON), ("Toro",)),
    Club("Udinese", 1896, (BLACK, WHITE)),
    Club("Venezia", 1907, (ORANGE, GREEN)),
    Club("Verona", 1903, (NAVY, YELLOW), ("Hellas Verona", "Hellas", "H. Verona", "Verona H.")),
    Club("Vicenza", 1902, (WHITE, RED), ("L.R. Vicenza", "Lanerossi Vicenza")),
    Club("Virtus Entella", 1914, (LIGHT_BLUE, WHITE), ("Entella", "V. Entella")),
)

_FALLBACK_KITS = (
    (RED, WHITE),
    (BLUE, WHITE),
    (GREEN, WHITE),
    (ORANGE, BLACK),
    (YELLOW, GREEN),
    (PURPLE, WHITE),
    (AZURE, NAVY),
    (MAROON, LIGHT_BLUE),
    (YELLOW, BLACK),
    (ORANGE, ROYAL_BLUE),
    (PINK, NAVY),
    (GREEN, NAVY),
)

# Amateur forms such as "ASD" are absent on purpose: "ASD Roma" is a different club.
_LEGAL_FORM_WORDS = frozenset(
    {"ac", "acf", "as", "bc", "calcio", "cfc", "fbc", "fc", "sc", "ss", "ssc", "uc", "us"}
)
_ACCENT_OR_DOT = re.compile(r"[\u0300-\u036f.]")
_WORD = re.compile(r"[^\W_]+")


def split_name_words(name: str) -> list[str]:
    """Return the words of `name` without case, accents, dots or other punctuation."""
    decomposed = unicodedata.normalize("NFKD", name.casefold())
    return _WORD.findall(_ACCENT_OR_DOT.sub("", decomposed))


def _build_club_key(name: str) -> str:
    return "".join(word for word in split_name_words(name) if word not in _LEGAL_FORM_WORDS)


_CLUBS_BY_KEY = {
    _build_club_key(f"{name} {suffix}"): club
    for club in CLUBS
    for name in (club.name, *club.aliases)
    for suffix in ("", club.founding_year, "Football Club")
}


def find_club(name: str) -> Club | None:
    """Return the club that the whole of `name` denotes: "AS Roma", but not "Virtus Roma"."""
    return _CLUBS_BY_KEY.get(_build_club_key(name))


def get_default_kit(name: str) -> tuple[str, str]:
    """Return the club's two #RRGGBB colours, or a palette pair that depends only on `name`."""
    if club := find_club(name):
        return club.kit
    checksum = zlib.crc32("".join(split_name_words(name)).encode())
    return _FALLBACK_KITS[checksum % len(_FALLBACK_KITS)]
