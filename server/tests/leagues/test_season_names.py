from datetime import datetime

import pytest

from tredici.leagues.season_names import build_season_name


@pytest.mark.parametrize(
    ("started_at", "expected_name"),
    [
        ("2026-08-22T12:00Z", "2026/27"),
        ("2027-01-09T12:00Z", "2026/27"),
        ("2027-05-31T21:59Z", "2026/27"),
        ("2027-05-31T22:00Z", "2027/28"),
        ("2099-08-22T12:00Z", "2099/00"),
    ],
)
def test_season_name_changes_on_1_june_in_rome(started_at, expected_name):
    assert build_season_name(datetime.fromisoformat(started_at)) == expected_name
