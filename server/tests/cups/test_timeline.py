from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from tredici.cups.timeline import CupTimeline, PublishedCoupon, build_timeline

SEASON_START = datetime(2026, 9, 1, tzinfo=UTC)
CUP_CATEGORY_ID, OTHER_CATEGORY_ID = uuid4(), uuid4()


def build_coupon(
    matchday: int, *, day: int, scored: bool = False, category_id: UUID = CUP_CATEGORY_ID
) -> PublishedCoupon:
    deadline = SEASON_START + timedelta(days=day)
    return PublishedCoupon(
        id=uuid4(),
        category_id=category_id,
        category_name="Serie A",
        matchday=matchday,
        deadline=deadline,
        published_at=SEASON_START,
        scored_at=deadline if scored else None,
    )


def build_two_round_timeline(coupons: list[PublishedCoupon], created_day: int = 0) -> CupTimeline:
    return build_timeline(
        coupons,
        category_id=CUP_CATEGORY_ID,
        admit_after_matchday=1,
        rounds_after=SEASON_START + timedelta(days=created_day),
        round_count=2,
    )


def list_matchdays(coupons: Sequence[PublishedCoupon]) -> list[int]:
    return [coupon.matchday for coupon in coupons]


def test_rounds_have_no_coupon_until_the_admission_matchday_is_published() -> None:
    assert not build_two_round_timeline([build_coupon(2, day=1)]).round_coupons


def test_rounds_follow_deadline_order_and_ignore_matchday_numbers() -> None:
    coupons = [build_coupon(matchday, day=day) for day, matchday in enumerate([5, 1, 9, 2, 3])]

    assert list_matchdays(build_two_round_timeline(coupons).round_coupons) == [9, 2]


def test_rounds_skip_other_categories() -> None:
    other = build_coupon(2, day=2, category_id=OTHER_CATEGORY_ID)

    timeline = build_two_round_timeline([build_coupon(1, day=1), other, build_coupon(3, day=3)])

    assert list_matchdays(timeline.round_coupons) == [3]


def test_rounds_skip_coupons_closed_when_the_cup_was_created() -> None:
    coupons = [build_coupon(matchday, day=matchday) for matchday in (1, 2, 3)]

    assert list_matchdays(build_two_round_timeline(coupons, created_day=2).round_coupons) == [3]


def test_admission_awaits_an_earlier_coupon_of_another_category() -> None:
    other = build_coupon(7, day=1, category_id=OTHER_CATEGORY_ID)

    timeline = build_two_round_timeline([other, build_coupon(1, day=2, scored=True)])

    assert (timeline.resolved_admission_coupon, timeline.awaited_coupon) == (None, other)


def test_round_scored_out_of_order_awaits_the_earlier_round() -> None:
    first_round = build_coupon(2, day=2)

    timeline = build_two_round_timeline(
        [build_coupon(1, day=1, scored=True), first_round, build_coupon(3, day=3, scored=True)]
    )

    assert (timeline.resolved_round_coupons, timeline.awaited_coupon) == ([], first_round)


def test_unscored_coupon_after_the_final_is_not_awaited() -> None:
    coupons = [
        build_coupon(matchday, day=matchday, scored=matchday < 4) for matchday in range(1, 5)
    ]

    assert build_two_round_timeline(coupons).awaited_coupon is None
