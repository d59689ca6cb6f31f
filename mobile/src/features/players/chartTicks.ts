const MAX_INTERVAL_COUNT = 4;
const RANK_STEPS = [1, 2, 5, 10, 25, 50, 100];
/** Covers the 1,000 members of the largest league in MAX_INTERVAL_COUNT intervals. */
const MAX_RANK_STEP = 250;

/** Returns 1 and then round ranks up to at least `worstRank`, such as 1, 5, 10, 15 for 14. */
export function buildRankTicks(worstRank: number): number[] {
  const maxRank = Math.max(worstRank, 2);
  const step =
    RANK_STEPS.find((candidate) => candidate * MAX_INTERVAL_COUNT >= maxRank) ?? MAX_RANK_STEP;
  const multiples = Array.from(
    { length: Math.ceil(maxRank / step) },
    (_, index) => (index + 1) * step,
  );
  return [1, ...multiples.filter((rank) => rank > 1)];
}

/** Returns the indexes of the points to label: evenly spaced and ending on the last point. */
export function selectLabelIndexes(pointCount: number): number[] {
  const lastIndex = pointCount - 1;
  const step = Math.ceil(lastIndex / MAX_INTERVAL_COUNT);
  const indexes = Array.from({ length: pointCount }, (_, index) => index);
  return indexes.filter((index) => (lastIndex - index) % step === 0);
}
