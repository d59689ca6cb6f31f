import { abbreviateTeamName } from './labels';

it.each([
  ['Milan', 'MIL'],
  ['A.C. Milan', 'MIL'],
  ['L’Aquila', 'AQU'],
  ['AZ', 'AZ'],
  ['Città di Varese', 'CIT'],
  ['🦁🦁🦁🦁', '🦁🦁🦁'],
])('abbreviates "%s" as "%s"', (name, expected) => {
  expect(abbreviateTeamName(name)).toBe(expected);
});
