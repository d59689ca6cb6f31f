import pytest

from tests.cups.builders import build_rules
from tredici.cups.presets import PRESETS, select_presets
from tredici.cups.rules import CupRules, CupRuleViolation, find_rule_violation


@pytest.mark.parametrize(
    "rules",
    [build_rules(1, 2, 2), build_rules(2, 2, 1), build_rules(1, 64, 64), build_rules(32, 2, 1)],
)
def test_rules_at_the_limits_are_valid(rules: CupRules) -> None:
    assert find_rule_violation(rules) is None


@pytest.mark.parametrize(
    ("rules", "expected"),
    [
        (build_rules(4, 1, 1), CupRuleViolation.GROUP_TOO_SMALL),
        (CupRules(9, 2, 4, 2), CupRuleViolation.ENTRANT_COUNT_MISMATCH),
        (build_rules(13, 5, 2), CupRuleViolation.TOO_MANY_ENTRANTS),
        (build_rules(2, 4, 5), CupRuleViolation.TOO_MANY_QUALIFIERS),
        (build_rules(2, 4, 0), CupRuleViolation.TOO_FEW_QUALIFIERS),
        (build_rules(1, 4, 1), CupRuleViolation.TOO_FEW_QUALIFIERS),
        (build_rules(0, 4, 2), CupRuleViolation.TOO_FEW_QUALIFIERS),
        (build_rules(-2, 4, -2), CupRuleViolation.TOO_FEW_QUALIFIERS),
    ],
)
def test_invalid_rules_name_the_violation(rules: CupRules, expected: CupRuleViolation) -> None:
    assert find_rule_violation(rules) is expected


@pytest.mark.parametrize("preset", PRESETS)
def test_preset_is_valid(preset: CupRules) -> None:
    assert find_rule_violation(preset) is None


@pytest.mark.parametrize(
    ("member_count", "expected_sizes"),
    [(1, []), (3, [2, 3]), (9, [3, 4, 6, 8]), (24, [8, 12, 16, 24]), (300, [16, 24, 32, 64])],
)
def test_presets_fit_the_member_count(member_count: int, expected_sizes: list[int]) -> None:
    assert [preset.admit_top_n for preset in select_presets(member_count)] == expected_sizes
