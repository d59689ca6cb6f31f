"""Routes events to the sockets of one worker."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from tredici.realtime.events import AccessEvent, Event, LeagueEvent, Topic


@dataclass(frozen=True)
class Subscription:
    player_id: UUID
    is_organizer: bool


@dataclass(eq=False)
class Subscriber:
    """One socket's unsent changes. Repeats coalesce, so a slow client uses bounded memory."""

    user_id: UUID
    subscriptions_by_league: dict[UUID, Subscription] = field(default_factory=dict)
    is_invalidated: bool = False
    _changes: set[tuple[UUID, Topic]] = field(default_factory=set)
    _has_updates: asyncio.Event = field(default_factory=asyncio.Event)

    def enqueue_event(self, event: LeagueEvent) -> None:
        subscription = self.subscriptions_by_league.get(event.league_id)
        if subscription is None:
            return
        if subscription.is_organizer or event.submitter_id in (None, subscription.player_id):
            self._changes.add((event.league_id, event.topic))
            self._has_updates.set()

    def invalidate(self) -> None:
        self.is_invalidated = True
        self.subscriptions_by_league = {}
        self._has_updates.set()

    async def wait_for_changes(self) -> set[tuple[UUID, Topic]]:
        await self._has_updates.wait()
        self._has_updates.clear()
        changes, self._changes = self._changes, set()
        return changes


class Hub:
    def __init__(self) -> None:
        self.is_listening = asyncio.Event()
        self._subscribers: set[Subscriber] = set()

    @contextmanager
    def register_subscriber(self, user_id: UUID) -> Iterator[Subscriber]:
        subscriber = Subscriber(user_id)
        self._subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            self._subscribers.remove(subscriber)

    def dispatch_event(self, event: Event) -> None:
        if isinstance(event, AccessEvent):
            for subscriber in self._subscribers:
                if subscriber.user_id == event.user_id:
                    subscriber.invalidate()
        else:
            for subscriber in self._subscribers:
                subscriber.enqueue_event(event)

    def invalidate_subscribers(self) -> None:
        for subscriber in self._subscribers:
            subscriber.invalidate()
