import calendar
from collections.abc import Sequence
from datetime import UTC, datetime, time, timedelta
from statistics import mode

from tredici.clock import ROME_TIME_ZONE

DEFAULT_WEEKDAY_AND_TIME = (int(calendar.SATURDAY), time(15))
SAMPLE_SIZE = 5
MIN_LEAD = timedelta(hours=1)
# A matchday that starts on Friday is still being played on Saturday.
MIN_MATCHDAY_INTERVAL = timedelta(days=2)


def suggest_deadline(deadlines: Sequence[datetime], now: datetime) -> datetime:
    """Return the first usual weekday and time, in Rome, after `now` and after all `deadlines`.

    "Usual" is the most frequent among the latest deadlines; the latest one wins a tie.
    """
    latest_deadlines = sorted(deadlines, reverse=True)[:SAMPLE_SIZE]
    local_deadlines = [deadline.astimezone(ROME_TIME_ZONE) for deadline in latest_deadlines]
    samples = [(deadline.weekday(), deadline.time()) for deadline in local_deadlines]
    weekday, local_time = mode(samples or [DEFAULT_WEEKDAY_AND_TIME])

    lower_bounds = [now + MIN_LEAD, *(deadline + MIN_MATCHDAY_INTERVAL for deadline in deadlines)]
    earliest = max(lower_bounds).astimezone(ROME_TIME_ZONE)
    date = earliest.date() + timedelta(days=(weekday - earliest.weekday()) % 7)
    suggestion = datetime.combine(date, local_time, ROME_TIME_ZONE)
    if suggestion < earliest:
        suggestion += timedelta(weeks=1)
    return suggestion.astimezone(UTC)
