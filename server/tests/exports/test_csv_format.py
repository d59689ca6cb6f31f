from datetime import datetime

import pytest

from tredici.exports.csv_format import encode_csv, format_cell


def test_file_is_utf_8_with_a_bom_semicolons_and_crlf():
    content = encode_csv([("Nome", "Punti"), ("Èlia", 7)])

    assert content == b"\xef\xbb\xbfNome;Punti\r\n\xc3\x88lia;7\r\n"


def test_text_with_a_separator_or_quote_is_quoted():
    content = encode_csv([('Bar "Sport"; Roma', 7)])

    assert content.decode("utf-8-sig") == '"Bar ""Sport""; Roma";7\r\n'


@pytest.mark.parametrize("prefix", ["=", "+", "-", "@", "\t", "\r"])
def test_text_that_starts_like_a_formula_gets_an_apostrophe(prefix):
    assert format_cell(f"{prefix}A1") == f"'{prefix}A1"


@pytest.mark.parametrize("text", ["7/10", "1-2", "1 - 2", "4-4-2"])
def test_text_that_looks_like_a_date_gets_an_apostrophe(text):
    assert format_cell(text) == f"'{text}"


@pytest.mark.parametrize("text", ["1", "X", "Gian-Luca", "Schalke 04", "a=b"])
def test_other_text_is_unchanged(text):
    assert format_cell(text) == text


@pytest.mark.parametrize(
    ("timestamp", "expected_cell"),
    [
        ("2027-03-28T00:59Z", "28/03/2027 01:59"),
        ("2027-03-28T01:00Z", "28/03/2027 03:00"),
        ("2027-10-31T00:59Z", "31/10/2027 02:59"),
        ("2027-10-31T01:00Z", "31/10/2027 02:00"),
    ],
)
def test_time_is_in_rome_across_daylight_saving_changes(timestamp, expected_cell):
    assert format_cell(datetime.fromisoformat(timestamp)) == expected_cell
