from datetime import datetime

import pytest


@pytest.fixture
def start_time():
    return datetime.fromisoformat("2027-01-08T09:00Z")


async def get_export(league, kind, **query):
    return await league.organizer.get(f"/export/{kind}", leagueId=league.id, **query)


async def list_export_lines(league, kind):
    return (await get_export(league, kind)).content.decode("utf-8-sig").splitlines()


@pytest.mark.parametrize(
    ("kind", "expected_name"),
    [
        ("standings", "classifica-bar-dello-sport.csv"),
        ("scores", "punteggi-bar-dello-sport.csv"),
        ("coupons", "schedine-bar-dello-sport.csv"),
    ],
)
async def test_export_is_a_csv_file_named_after_the_league(league, kind, expected_name):
    headers = (await get_export(league, kind)).headers

    assert headers["Content-Type"] == "text/csv; charset=utf-8"
    assert headers["Content-Disposition"] == f'attachment; filename="{expected_name}"'


async def test_file_name_has_no_accent_quote_or_path(league, organizer):
    await organizer.patch(f"/leagues/{league.id}", name='../Caffè "Sport" ⚽')

    headers = (await get_export(league, "standings")).headers

    assert headers["Content-Disposition"] == 'attachment; filename="classifica-caffe-sport.csv"'


async def test_file_name_of_a_past_season_includes_the_season(league):
    season = (await league.get_json("/seasons"))["current"]
    await league.play_matchday({}, "1")
    await league.create_resource("/seasons", name="Seconda")

    headers = (await get_export(league, "standings", seasonId=season["id"])).headers

    assert "classifica-bar-dello-sport-2026-27.csv" in headers["Content-Disposition"]


async def test_standings_export_starts_with_rank_name_and_points(league, closed_coupon):
    await league.confirm_results(closed_coupon, "1X2")

    assert await list_export_lines(league, "standings") == [
        "Posizione;Nome;Punti;Colonne inviate in tempo;Colonne perfette;Attivo",
        "1;Olga;3;1;1;Sì",
        "2;Piero;2;1;0;Sì",
    ]


async def test_standings_export_has_no_rank_before_the_first_scored_coupon(league):
    [_, line] = await list_export_lines(league, "standings")

    assert line.startswith(";Olga;0;")


async def test_exported_name_cannot_start_a_formula(league, organizer):
    await organizer.patch("/me", displayName="=1+1")

    [_, line] = await list_export_lines(league, "standings")

    assert line.split(";")[1] == "'=1+1"


async def test_coupons_export_has_one_row_for_each_match(league):
    await league.play_matchday({}, ["X", "void", "postponed"], deadline="2027-01-09T14:00Z")
    await league.publish_coupon(match_count=1, deadline="2027-04-03T13:00Z")

    assert await list_export_lines(league, "coupons") == [
        "Categoria;Giornata;Chiusura;Stato;Partita;Casa;Ospite;Risultato",
        "Serie A;1;09/01/2027 15:00;Conclusa;1;Casa 1;Ospite 1;X",
        "Serie A;1;09/01/2027 15:00;Conclusa;2;Casa 2;Ospite 2;Nulla",
        "Serie A;1;09/01/2027 15:00;Conclusa;3;Casa 3;Ospite 3;Rinviata",
        "Serie A;2;03/04/2027 15:00;Aperta;1;Casa 1;Ospite 1;",
    ]


async def test_scores_export_has_one_row_for_each_scored_column(api, league, player):
    api.clock.freeze_time(datetime.fromisoformat("2027-01-09T10:30Z"))
    await league.play_matchday({player: "1X"}, "12")
    await league.play_matchday({}, "1X")

    assert await list_export_lines(league, "scores") == [
        "Categoria;Giornata;Nome;Punti;Colonna riportata;Inviata il;Partita 1;Partita 2",
        "Serie A;1;Piero;1;No;09/01/2027 11:30;1;X",
        "Serie A;2;Piero;2;Sì;;1;X",
    ]


async def test_scores_export_shows_a_deleted_account_as_a_former_player(league, player):
    await league.play_matchday({player: "1"}, "1")
    await player.delete("/me")

    [_, line] = await list_export_lines(league, "scores")

    assert line.startswith("Serie A;1;Ex giocatore;1;")
