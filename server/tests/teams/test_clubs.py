import re

from tredici.teams.clubs import CLUBS, find_club, get_default_kit


def test_every_name_and_alias_denotes_its_own_club():
    for club in CLUBS:
        assert {find_club(name) for name in (club.name, *club.aliases)} == {club}


def test_club_gets_its_own_kit():
    assert get_default_kit("A.C. Milan") == ("#E01E2B", "#111318")


def test_unknown_name_gets_a_kit_of_hex_colors():
    assert all(re.fullmatch("#[0-9A-F]{6}", color) for color in get_default_kit("Città di Lago"))


def test_kit_of_an_unknown_name_ignores_case_and_accents():
    assert get_default_kit("Città di Lago") == get_default_kit("CITTA DI LAGO")
