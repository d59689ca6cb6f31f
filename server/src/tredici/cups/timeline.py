"""Which coupon decides the admission and each round, and which of those decisions are due.

The assignment is derived on every read. Publishing, moving or withdrawing a coupon therefore needs
no replay: each affects only open coupons, which follow every coupon that has decided something.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import takewhile
from uuid import UUID


@dataclass(frozen=True)
class PublishedCoupon:
    id: UUID
    category_id: UUID
    category_name: str
    matchday: int
    deadline: datetime
    published_at: datetime
    scored_at: datetime | None


@dataclass(frozen=True)
class CupTimeline:
    """The coupons of a cup. Rounds whose coupon is not yet published have no entry.

    A coupon is resolved once it and every earlier coupon of the season are scored.
    `awaited_coupon` is the earliest unscored coupon that blocks the next decision.
    `input_coupons` are those whose results count for a resolved decision, in any category.
    """

    resolved_admission_coupon: PublishedCoupon | None = None
    round_coupons: Sequence[PublishedCoupon] = ()
    resolved_round_coupons: Sequence[PublishedCoupon] = ()
    awaited_coupon: PublishedCoupon | None = None
    input_coupons: Sequence[PublishedCoupon] = ()

    def get_round_coupon(self, round_no: int) -> PublishedCoupon | None:
        return self.round_coupons[round_no - 1] if round_no <= len(self.round_coupons) else None

    def was_admission_due_before(self, time: datetime) -> bool:
        """Return whether the admission coupon and all earlier ones were scored before `time`."""
        if self.resolved_admission_coupon is None:
            return False
        end = self.input_coupons.index(self.resolved_admission_coupon) + 1
        return all(
            coupon.scored_at is not None and coupon.scored_at < time
            for coupon in self.input_coupons[:end]
        )


def build_timeline(
    season_coupons: Sequence[PublishedCoupon],
    *,
    category_id: UUID,
    admit_after_matchday: int,
    rounds_after: datetime,
    round_count: int,
) -> CupTimeline:
    """`season_coupons` are those of all categories, ordered by deadline, then `published_at`."""
    category_coupons = [coupon for coupon in season_coupons if coupon.category_id == category_id]
    matchdays = [coupon.matchday for coupon in category_coupons]
    if admit_after_matchday not in matchdays:
        return CupTimeline()

    admission_coupon, *later_coupons = category_coupons[matchdays.index(admit_after_matchday) :]
    playable_coupons = [coupon for coupon in later_coupons if coupon.deadline > rounds_after]
    round_coupons = playable_coupons[:round_count]

    scored_prefix = list(takewhile(lambda coupon: coupon.scored_at is not None, season_coupons))
    cup_coupons = [admission_coupon, *round_coupons]
    resolved = [coupon for coupon in cup_coupons if coupon in scored_prefix]
    return CupTimeline(
        resolved_admission_coupon=admission_coupon if resolved else None,
        round_coupons=round_coupons,
        resolved_round_coupons=resolved[1:],
        awaited_coupon=None if resolved == cup_coupons else season_coupons[len(scored_prefix)],
        input_coupons=scored_prefix[: scored_prefix.index(resolved[-1]) + 1] if resolved else [],
    )
