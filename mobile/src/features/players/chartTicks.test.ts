import { buildRankTicks, selectLabelIndexes } from './chartTicks';

describe('buildRankTicks', () => {
  it.each([
    { worstRank: 1, expected: [1, 2] },
    { worstRank: 4, expected: [1, 2, 3, 4] },
    { worstRank: 14, expected: [1, 5, 10, 14] },
    { worstRank: 21, expected: [1, 10, 21] },
    { worstRank: 24, expected: [1, 10, 20, 24] },
    { worstRank: 300, expected: [1, 100, 200, 300] },
    { worstRank: 1000, expected: [1, 250, 500, 750, 1000] },
  ])('returns $expected for rank $worstRank', ({ worstRank, expected }) => {
    expect(buildRankTicks(worstRank)).toEqual(expected);
  });
});

describe('selectLabelIndexes', () => {
  it.each([
    { pointCount: 2, expected: [0, 1] },
    { pointCount: 17, expected: [0, 4, 8, 12, 16] },
    { pointCount: 38, expected: [7, 17, 27, 37] },
  ])('returns $expected for $pointCount points', ({ pointCount, expected }) => {
    expect(selectLabelIndexes(pointCount)).toEqual(expected);
  });
});
