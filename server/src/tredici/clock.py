from datetime import UTC, datetime
from typing import Protocol
from zoneinfo import ZoneInfo

ROME_TIME_ZONE = ZoneInfo("Europe/Rome")


class Clock(Protocol):
    def now(self) -> datetime: ...


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)
