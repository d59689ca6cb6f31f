from collections.abc import Awaitable, Callable, Hashable
from typing import Generic, TypeVar
from uuid import UUID

from cachetools import LRUCache

Value = TypeVar("Value")


class RevisionCache(Generic[Value]):
    """A bounded, per-process cache of values derived from one league's data.

    Every write replaces the league's revision with a random UUID, and every request reads the
    revision from the database, so no worker can serve an outdated entry.
    """

    def __init__(self, max_entries: int) -> None:
        self._entries: LRUCache[Hashable, tuple[UUID, Value]] = LRUCache(max_entries)

    async def get_or_load(
        self, revision: UUID, key: Hashable, load_value: Callable[[], Awaitable[Value]]
    ) -> Value:
        if entry := self._entries.get(key):
            cached_revision, value = entry
            if cached_revision == revision:
                return value
        value = await load_value()
        self._entries[key] = (revision, value)
        return value
