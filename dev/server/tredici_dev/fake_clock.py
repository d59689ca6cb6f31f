from datetime import UTC, datetime, timedelta


class FakeClock:
    """A clock that runs at real speed from an adjustable offset, or stands still when frozen."""

    def __init__(self) -> None:
        self._offset = timedelta()
        self._frozen_time: datetime | None = None

    def now(self) -> datetime:
        return self._frozen_time or datetime.now(UTC) + self._offset

    def set_time(self, time: datetime) -> None:
        self._frozen_time = None
        self._offset = time - datetime.now(UTC)

    def advance_time(self, duration: timedelta) -> None:
        self.set_time(self.now() + duration)

    def freeze_time(self, time: datetime) -> None:
        self._frozen_time = time
