const MAX_INTERVAL_COUNT = 4;
const RANK_STEPS = [1, 2, 5, 10, 25, 50, 100];
/** Covers the 1,000 members of the largest league in MAX_INTERVAL_COUNT intervals. */
const MAX_RANK_STEP = 250;
/** A round rank above this fraction of the worst rank would overlap the last label. */
const MAX_ROUND_RANK_RATIO = 0.85;

/** Returns 1, round ranks and `worstRank`, such as 1, 5, 10, 14 for 14. */
export function buildRankTicks(worstRank: number): number[] {
  const maxRank = Math.max(worstRank, 2);
  const step =
    RANK_STEPS.find((candidate) => candidate * MAX_INTERVAL_COUNT >= maxRank) ?? MAX_RANK_STEP;
  const multiples = Array.from(
    { length: Math.ceil(maxRank / step) },
    (_, index) => (index + 1) * step,
  );
  const roundRanks = multiples.filter((rank) => rank > 1 && rank <= maxRank * MAX_ROUND_RANK_RATIO);
  return [1, ...roundRanks, maxRank];
}

/** Returns the indexes of the points to label: evenly spaced and ending on the last point. */
export function selectLabelIndexes(pointCount: number): number[] {
  const lastIndex = pointCount - 1;
  const step = Math.ceil(lastIndex / MAX_INTERVAL_COUNT);
  const indexes = Array.from({ length: pointCount }, (_, index) => index);
  return indexes.filter((index) => (lastIndex - index) % step === 0);
}
