import { fitsBesideSelector } from './layout';

it.each([
  { teamName: 'Fiorentina', width: 390, fontScale: 1, expected: true },
  { teamName: 'Hellas Verona', width: 390, fontScale: 1, expected: true },
  { teamName: 'Cremonese', width: 360, fontScale: 1, expected: false },
  { teamName: 'Cremonese', width: 390, fontScale: 1.3, expected: false },
  { teamName: 'Virtus San Marco in Lamis', width: 390, fontScale: 1, expected: false },
])(
  'returns $expected for $teamName at $width pt and font scale $fontScale',
  ({ teamName, expected, ...dimensions }) => {
    expect(fitsBesideSelector(teamName, dimensions)).toBe(expected);
  },
);
