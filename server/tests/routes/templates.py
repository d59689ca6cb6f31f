from dataclasses import asdict, dataclass, field
from functools import reduce
from operator import getitem


@dataclass(frozen=True)
class RequestTemplate:
    """A request's input. A location is a tuple of keys, such as ("body", "picks", 0, "sign")."""

    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: dict | None = None

    def list_fields(self):
        """Return the location and value of every field at any depth."""
        return [
            entry for part, value in asdict(self).items() for entry in walk_json(value, (part,))
        ]

    def replace_field(self, location, value):
        parts = asdict(self)
        reduce(getitem, location[:-1], parts)[location[-1]] = value
        return RequestTemplate(**parts)


def walk_json(value, location):
    """Yield the location and value of every descendant of `value`."""
    if isinstance(value, list):
        value = dict(enumerate(value))
    if isinstance(value, dict):
        for key, child in value.items():
            yield (*location, key), child
            yield from walk_json(child, (*location, key))
