import { buildCupFormat } from '@/testing/cupData';

import { formatCupOutline, formatGroupLetter } from './labels';

it.each([
  [1, 'A'],
  [26, 'Z'],
  [27, 'AA'],
  [32, 'AF'],
])('names group %i "%s"', (groupNo, expected) => {
  expect(formatGroupLetter(groupNo)).toBe(expected);
});

it('outlines a format with several groups', () => {
  expect(formatCupOutline(buildCupFormat())).toBe(
    '8 ammessi · 2 gironi da 4 · 3\u00a0turni, semifinali e finale',
  );
});

it('outlines a format with one group and one round', () => {
  const format = buildCupFormat({ admitTopN: 2, groupCount: 1, roundKinds: ['group', 'final'] });

  expect(formatCupOutline(format)).toBe('2 ammessi · girone unico · 1\u00a0turno e finale');
});
