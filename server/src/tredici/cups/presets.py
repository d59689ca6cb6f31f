"""Predefined formats that the organizer's form offers."""

from tredici.cups.rules import CupRules

OFFERED_PRESET_COUNT = 4
DEFAULT_ENTRANT_COUNT = 8

PRESETS = (
    CupRules(admit_top_n=2, group_count=1, group_size=2, qualifiers_per_group=2),
    CupRules(admit_top_n=3, group_count=1, group_size=3, qualifiers_per_group=2),
    CupRules(admit_top_n=4, group_count=1, group_size=4, qualifiers_per_group=2),
    CupRules(admit_top_n=6, group_count=2, group_size=3, qualifiers_per_group=2),
    CupRules(admit_top_n=8, group_count=2, group_size=4, qualifiers_per_group=2),
    CupRules(admit_top_n=12, group_count=3, group_size=4, qualifiers_per_group=2),
    CupRules(admit_top_n=16, group_count=4, group_size=4, qualifiers_per_group=2),
    CupRules(admit_top_n=24, group_count=6, group_size=4, qualifiers_per_group=2),
    CupRules(admit_top_n=32, group_count=8, group_size=4, qualifiers_per_group=2),
    CupRules(admit_top_n=64, group_count=16, group_size=4, qualifiers_per_group=2),
)


def select_presets(member_count: int) -> list[CupRules]:
    """Return the largest presets that `member_count` members can fill, smallest first."""
    fitting_presets = [preset for preset in PRESETS if preset.admit_top_n <= member_count]
    return fitting_presets[-OFFERED_PRESET_COUNT:]


def select_default_preset(member_count: int) -> CupRules:
    """Return the offered preset nearest in size to DEFAULT_ENTRANT_COUNT."""
    presets = select_presets(member_count) or PRESETS
    return min(presets, key=lambda preset: abs(preset.admit_top_n - DEFAULT_ENTRANT_COUNT))
