from collections.abc import Awaitable, Callable, Hashable
from typing import Generic, TypeVar

from cachetools import LRUCache

Value = TypeVar("Value")


class RevisionCache(Generic[Value]):
    """A bounded, per-process cache of values derived from one league's data.

    Every write replaces the league's revision with a random UUID, and every request reads the
    revision from the database, so no worker can serve an outdated entry.
    """

    def __init__(self, max_entries: int) -> None:
        self._entries: LRUCache[Hashable, Value] = LRUCache(max_entries)

    async def get_or_load(
        self, revision: Hashable, key: Hashable, load_value: Callable[[], Awaitable[Value]]
    ) -> Value:
        value = self._entries.get((revision, key))
        if value is None:
            value = self._entries[revision, key] = await load_value()
        return value
