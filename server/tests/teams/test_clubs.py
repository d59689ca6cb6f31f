import re

from tredici.teams.clubs import CLUBS, find_club, get_default_kit


def test_every_name_and_alias_denotes_its_own_club():
    for club in CLUBS:
        assert {find_club(name) for name in (club.name, *club.aliases)} == {club}


def test_club_gets_its_own_kit():
    assert get_default_kit("A.C. Milan") == ("#E01E2B", "#111318")


def test_unknown_name_gets_a_kit_that_ignores_case_and_accents():
    kit = get_default_kit("Città di Lago")

    assert kit == get_default_kit("CITTA DI LAGO")
    assert all(re.fullmatch("#[0-9A-F]{6}", color) for color in kit)
