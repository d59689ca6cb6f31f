"""The numbers that define a cup's format, and which combinations are valid."""

from dataclasses import dataclass
from enum import StrEnum

MAX_ENTRANT_COUNT = 64
MIN_GROUP_SIZE = 2
MIN_QUALIFIER_COUNT = 2


@dataclass(frozen=True)
class CupRules:
    admit_top_n: int
    group_count: int
    group_size: int
    qualifiers_per_group: int

    @property
    def qualifier_count(self) -> int:
        return self.group_count * self.qualifiers_per_group

    @property
    def group_numbers(self) -> range:
        return range(1, self.group_count + 1)

    def count_missing_members(self, member_count: int) -> int:
        return max(0, self.admit_top_n - member_count)


class CupRuleViolation(StrEnum):
    GROUP_TOO_SMALL = "group_too_small"
    ENTRANT_COUNT_MISMATCH = "entrant_count_mismatch"
    TOO_MANY_ENTRANTS = "too_many_entrants"
    TOO_MANY_QUALIFIERS = "too_many_qualifiers"
    TOO_FEW_QUALIFIERS = "too_few_qualifiers"


def find_rule_violation(rules: CupRules) -> CupRuleViolation | None:
    """Return the first constraint that `rules` violates, or None when they are valid."""
    if rules.group_size < MIN_GROUP_SIZE:
        return CupRuleViolation.GROUP_TOO_SMALL
    if rules.admit_top_n != rules.group_count * rules.group_size:
        return CupRuleViolation.ENTRANT_COUNT_MISMATCH
    if rules.admit_top_n > MAX_ENTRANT_COUNT:
        return CupRuleViolation.TOO_MANY_ENTRANTS
    if rules.qualifiers_per_group > rules.group_size:
        return CupRuleViolation.TOO_MANY_QUALIFIERS
    if rules.qualifiers_per_group < 1 or rules.qualifier_count < MIN_QUALIFIER_COUNT:
        return CupRuleViolation.TOO_FEW_QUALIFIERS
    return None
