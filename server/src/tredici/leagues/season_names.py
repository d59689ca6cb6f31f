from datetime import datetime

from tredici.clock import ROME_TIME_ZONE

FIRST_MONTH_OF_SEASON = 6


def build_season_name(started_at: datetime) -> str:
    """Return the football season of `started_at`, such as "2026/27" from June 2026 to May 2027."""
    date = started_at.astimezone(ROME_TIME_ZONE)
    first_year = date.year if date.month >= FIRST_MONTH_OF_SEASON else date.year - 1
    return f"{first_year}/{(first_year + 1) % 100:02}"
