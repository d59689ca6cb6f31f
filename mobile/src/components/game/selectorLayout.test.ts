import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsSelectorStacked } from './selectorLayout';

it.each([
  { name: 'Cremonese', optionCount: 3, width: 320, fontScale: 1, expected: false },
  { name: 'Cremonese', optionCount: 3, width: 320, fontScale: 1.3, expected: true },
  { name: 'Cremonese', optionCount: 4, width: 360, fontScale: 1, expected: true },
  { name: 'Cremonese', optionCount: 4, width: 375, fontScale: 1, expected: false },
  { name: 'Fiorentina', optionCount: 4, width: 375, fontScale: 1, expected: false },
  { name: 'Hellas Verona', optionCount: 4, width: 375, fontScale: 1, expected: false },
  { name: 'Virtus San Marco in Lamis', optionCount: 4, width: 390, fontScale: 1, expected: true },
])(
  'returns $expected for $name and $optionCount options at $width pt and font scale $fontScale',
  async ({ name, optionCount, width, fontScale, expected }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), width, fontScale } });
    const matches = [{ homeTeam: { name: 'Roma' }, awayTeam: { name } }];

    const { result } = await renderHook(() => useIsSelectorStacked(matches, optionCount));

    expect(result.current).toBe(expected);
  },
);
