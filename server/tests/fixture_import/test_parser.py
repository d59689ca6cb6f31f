from itertools import pairwise

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from tredici.fixture_import.parser import parse_match_list
from tredici.teams.clubs import CLUBS

LEAGUE_TEAMS = ["Inter", "Milan", "Juventus", "Verona", "Roma", "Lazio", "Como", "Real Borgo"]
DERBIES = ["Inter|Milan", "Roma|Lazio"]


def parse_pairs(text: str, team_names: list[str] = LEAGUE_TEAMS) -> list[str]:
    matches = parse_match_list(text, team_names).matches
    return [f"{match.home_name}|{match.away_name}" for match in matches]


@pytest.mark.parametrize(
    "text",
    [
        "Inter - Milan\nRoma - Lazio",
        "inter-milan\r\n\r\n  ROMA \N{EN DASH} LAZIO  \r\n",
        "Inter vs. Milan\nRoma contro Lazio",
        "Inter v Milan\nRoma x Lazio",
        "Inter -Milan\nRoma--Lazio",
        "Inter / Milan\nRoma : Lazio",
        "Inter Milan\nRoma Lazio",
        "1) Inter - Milan; 2) Roma - Lazio;",
        "1. Inter - Milan 2. Roma - Lazio",
        "1 Inter - Milan\n2 Roma - Lazio",
        "01 - Inter - Milan\n02 - Roma - Lazio",
        "1° Inter-Milan\n2° Roma-Lazio",
        "a) Inter-Milan\nb) Roma-Lazio",
        "- Inter - Milan\n* Roma - Lazio.",
        "Inter-Milan Roma-Lazio",
        "Ecco le partite: 1) Inter-Milan\n2) Roma-Lazio",
        "Ecco le partite: Inter-Milan e Roma-Lazio",
        "Inter - Milan 1 X 2\nRoma - Lazio 1X2",
        "Inter - Milan 2\nRoma - Lazio X",
        "Inter - Milan 1X\nRoma - Lazio X2",
        "\ufeffInter\u00a0-\u00a0Milan\n\u200eRoma\u202f\u2011\u202fLazio\u200b",
    ],
)
def test_typed_list_is_parsed(text: str) -> None:
    assert parse_pairs(text) == DERBIES


@pytest.mark.parametrize(
    "text",
    [
        "[14/01/27, 18:02:11] Marco Rossi: Inter - Milan\n[14/01/27, 18:02:40] Zio: Roma - Lazio",
        "[18:02, 14/1/2027] Gian-Luca: Inter-Milan\n[18:03, 14/1/2027] +39 333 1234: Roma-Lazio",
        "14/01/27, 18:02 - Toro: Inter - Milan\nRoma - Lazio\n14/01/27, 18:05 - Anna: ok grazie",
        "Marco, [14.01.27 18:02]\nInter - Milan\nRoma - Lazio",
        "Marco: Inter - Milan\nLuca: Roma - Lazio",
        "*20ª GIORNATA* ⚽\n_Inter_ - _Milan_\n*Roma-Lazio*\nIn bocca al lupo!",
        "1️⃣ Inter 🆚 Milan 🔥\n2️⃣ 🟡🔴 Roma - Lazio 🦅",
        "👉🏻 Inter ⚫🔵 - 🔴⚫ Milan\n▪️Roma ⚽ Lazio",
    ],
)
def test_chat_message_is_parsed(text: str) -> None:
    assert parse_pairs(text) == DERBIES


@pytest.mark.parametrize(
    "text",
    [
        "• Sabato 16/01, ore 20:45: Inter-Milan\nRoma-Lazio domenica 17 gennaio ore 18",
        "16/01/2027 | sabato 15.00 | INTER-MILAN | DAZN/SKY\n17/01/2027 | ROMA-LAZIO | DAZN",
        "Sab 16 gen 20:45 Inter - Milan (DAZN)\nDom. 17 h 18 Roma - Lazio [Sky Sport 251]",
        "Inter-Milan in diretta su DAZN e Sky Sport Calcio\nRoma-Lazio alle 20,45 su NOW",
        "Sabato - 15:00 - Inter - Milan - DAZN\nPosticipo - Roma-Lazio - Stadio Olimpico",
        "Inter - Milan, Stadio Meazza, Milano\nRoma, Roma - Lazio",
        "Finale Inter - Milan\nSky AS Roma vs Lazio",
        "Inter - Milan Sky Arena\nRoma - Lazio - Sky e NOW",
        "Inter 2-1 Milan\nRoma 0 : 0 Lazio",
        "Inter-Milan 2 \N{EN DASH} 1\nRoma - Lazio 1-0 (23' Dybala)",
        "Inter 2 Milan 1\nRoma 0 - Lazio 0",
        "Inter 20:45 Milan\nRoma 18.00 Lazio",
        "Inter (1°) - Milan (3°)\nRoma (5°) - Lazio (6°)",
        "Serie A - 20ª giornata\nInter - Milan\nRoma - Lazio\nhttps://example.com/como-verona",
    ],
)
def test_sports_page_is_parsed(text: str) -> None:
    assert parse_pairs(text) == DERBIES


@pytest.mark.parametrize(
    "text",
    [
        "Inter\nMilan\n\nRoma\nLazio",
        "Inter\n-\nMilan\nRoma\nvs\nLazio",
        "Inter\n20:45\nMilan\nRoma\n18:00\nLazio",
        "Inter\nMilan\n2-1\nRoma\nLazio\n0-0",
        "Inter 2\nMilan 1\nRoma 0\nLazio 0",
        "Giornata 20 di 38\nInter\n2\nMilan\n1\nFine\nSab 16/01\nRoma\nLazio\nDomani\n18:00",
        "16.01. 15:00\nInter\nInter\nMilan\nMilan\n-\n-\n17.01. 18:00\nRoma\nRoma\nLazio\nLazio",
        "Bar dello Sport\nInter\nMilan\nMilano\nRoma\nLazio\nForo Italico",
    ],
)
def test_list_with_one_team_on_each_line_is_parsed(text: str) -> None:
    assert parse_pairs(text) == DERBIES


@pytest.mark.parametrize(
    "text",
    [
        "Casa\tOspite\nInter\tMilan\nRoma\tLazio",
        "Squadra di casa;Squadra ospite\nInter;Milan\n;\nRoma;Lazio",
        '"Data","Casa","Fuori"\n"2027-01-16","Inter","Milan"\n"2027-01-17","Roma","Lazio"',
        "20\t16-gen-27\t15:00:00\tInter\tMilan\tMilano\n20\t17-gen-27\t18:00:00\tRoma\tLazio\t",
        "1\tInter\t2\t-\t1\tMilan\n2\tRoma\tvs\tLazio",
        "2027-01-16T15:00:00Z,Inter,Milan,2,1,1\n2027-01-17T18:00:00Z,Roma,Lazio,0,0,X",
        "| Casa | Ospite |\n|---|---|\n| Inter | Milan |\n| Roma | Lazio |",
        "Inter;Milan;Milano\nRoma;Lazio;Roma",
        "Sede,Ospite,Casa\nMilano,Milan,Inter\nRoma,Lazio,Roma",
        "Inter      Milan\nRoma       Lazio",
    ],
)
def test_spreadsheet_cells_are_parsed(text: str) -> None:
    assert parse_pairs(text) == DERBIES


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Juve", "Juventus"),
        ("Hellas Verona FC", "Verona"),
        ("FC Internazionale Milano", "Inter"),
        ("A.S. Roma", "Roma"),
        ("Como 1907", "Como"),
        ("REAL  BORGO", "Real Borgo"),
        ("samp", "Sampdoria"),
        ("Sud-Tirol", "Südtirol"),
    ],
)
def test_alias_resolves_to_known_team(name: str, expected: str) -> None:
    assert parse_pairs(f"{name} - Lazio") == [f"{expected}|Lazio"]


@pytest.mark.parametrize("template", ["1) {} - {} sab 15:00", "dom 17 {}-{} DAZN", "{} 2-1 {}"])
def test_every_club_is_found_among_details(template: str) -> None:
    pairs = list(pairwise(club.name for club in CLUBS))
    text = "\n".join(template.format(*pair) for pair in pairs)

    assert parse_pairs(text) == ["|".join(pair) for pair in pairs]


def test_club_resolves_to_the_spelling_of_the_league() -> None:
    assert parse_pairs("Juventus - Verona", ["Juve", "Hellas"]) == ["Juve|Hellas"]


def test_accents_and_apostrophes_are_ignored() -> None:
    assert parse_pairs("citta' di lago - como", ["Città di Lago"]) == ["Città di Lago|Como"]


@pytest.mark.parametrize("separator", [" - ", "-", "\t", " vs ", " 2-1 ", "\n-\n"])
@pytest.mark.parametrize(
    "name",
    [
        "Virtus Roma",
        "Inter U23",
        "Milan Futuro",
        "Juve Stabia",
        "Juventus Next Gen",
        "Virtus Verona",
        "ASD Roma",
        "Roma 1980",
        "Real Borgo 2",
        "Atletico Ponte 81",
        "3 Torri",
        "Paris Saint-Germain",
        "Bodø/Glimt",
        "Atletico Ma Non Troppo",
        "Sky Bar",
        "Bar Sky",
        "Circolo 25 Aprile",
        "Finale Ligure",
        "Bosnia ed Erzegovina",
    ],
)
def test_different_team_keeps_its_own_name(name: str, separator: str) -> None:
    text = f"{name}{separator}Lazio\nComo{separator}{name}"

    assert parse_pairs(text) == [f"{name}|Lazio", f"Como|{name}"]


def test_date_in_a_new_home_name_is_kept() -> None:
    assert parse_pairs("Atletico 25 Aprile - Como") == ["Atletico 25 Aprile|Como"]


@pytest.mark.parametrize("details", ["25 Aprile", "Sky", "Sabato - DAZN"])
def test_details_after_a_one_word_away_name_are_removed(details: str) -> None:
    assert parse_pairs(f"Inter - Atletico {details}") == ["Inter|Atletico"]


@pytest.mark.parametrize("name", ["Inter (U23)", "Inter U-23", "INTER U23"])
def test_age_group_stays_in_the_name(name: str) -> None:
    assert parse_pairs(f"Como - {name}") == ["Como|Inter U23"]


@pytest.mark.parametrize(
    "name", ["Sky Bar", "25 Aprile", "Forza Ragazzi", "Borgo (VI)", "Giana-Erminio", "Sabato Sera"]
)
def test_league_team_is_found_when_its_name_resembles_other_text(name: str) -> None:
    assert parse_pairs(f"1) {name}-Como ore 21", [name]) == [f"{name}|Como"]


@pytest.mark.parametrize(
    "text",
    [
        "Longobarda - Borgorosso\nBar dello Sport - Casa del Popolo",
        "longobarda-borgorosso\nbar dello sport-casa del popolo",
        "LONGOBARDA\tBORGOROSSO\nBAR DELLO SPORT\tCASA DEL POPOLO",
        "Casa,Ospite\nLongobarda,Borgorosso\nBar dello Sport,Casa del Popolo",
        "Longobarda;Borgorosso;Valle Verde\nBar dello Sport;Casa del Popolo;Tre Pini",
        "Longobarda\nvs\nBorgorosso\nBar dello Sport\nvs\nCasa del Popolo",
    ],
)
def test_list_of_new_teams_is_parsed(text: str) -> None:
    assert parse_pairs(text) == ["Longobarda|Borgorosso", "Bar dello Sport|Casa del Popolo"]


@pytest.mark.parametrize(
    "line",
    [
        "Ciao ragazzi - ecco la schedina",
        "Mi raccomando - entro sabato",
        "Chi viene a vedere Juve-Como da me?",
        "Forza Roma - Abbasso Lazio",
        "Stasera Juve-Como, chi viene?",
        "Che partita, Juve-Como!",
        "pizza - birra",
        "Juve - vergogna",
        "Juve e Como",
        "Juve, Como, Verona",
        "Mancano: Marco, Luca",
        "Buon week-end",
        "Emilia-Romagna",
        "Scadenza - Venerdì 15 gennaio",
        "Bar dello Sport - Giornata 20",
        "Stadio Olimpico - Roma",
        "Classifica: Juve 45, Como 42",
        "Juve - Juventus",
        "Inter - Milan",
        "14/01/27, 18:02 - Marco ha aggiunto Luca",
        f"Como - {'A' * 41}",
    ],
)
def test_line_without_a_new_match_is_reported(line: str) -> None:
    parsed = parse_match_list(f"Inter - Milan\n\n{line}\nRoma - Lazio", LEAGUE_TEAMS)

    assert len(parsed.matches) == 2
    assert parsed.skipped_text_by_line_number == {3: line}


def test_unread_match_beside_a_parsed_one_is_reported() -> None:
    parsed = parse_match_list("Inter - Milan; Roma - non si sa", LEAGUE_TEAMS)

    assert parsed.skipped_text_by_line_number == {1: "Roma - non si sa"}


def test_odd_number_of_stacked_teams_gives_no_match() -> None:
    assert parse_pairs("Inter\nMilan\nRoma") == []


def test_league_table_gives_no_match() -> None:
    assert parse_pairs("1\tInter\t45\n2\tMilan\t42\n3\tRoma\t40\n4\tLazio\t33") == []


LIST_FRAGMENTS = st.sampled_from(
    [*LEAGUE_TEAMS, "Virtus", "sabato", "vs", "2", "20:45", *" -\n\t;,.()[]:/"]
)


@seed(13)
@settings(max_examples=500, deadline=None, database=None)
@given(
    text=st.lists(LIST_FRAGMENTS | st.text(max_size=8), max_size=60).map("".join),
    team_names=st.lists(st.text(min_size=1, max_size=40), max_size=5),
)
def test_any_text_gives_valid_matches(text: str, team_names: list[str]) -> None:
    for match in parse_match_list(text, team_names).matches:
        assert match.home_name != match.away_name
        assert all(1 <= len(name) <= 40 for name in (match.home_name, match.away_name))
