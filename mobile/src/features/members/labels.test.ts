import { formatMembership } from './labels';

it.each([
  ['2026-09-08T12:00:00', 'Giocatore · dall’8 settembre 2026'],
  ['2026-09-11T12:00:00', 'Giocatore · dall’11 settembre 2026'],
  ['2026-09-18T12:00:00', 'Giocatore · dal 18 settembre 2026'],
])('formats the join date %s as "%s"', (joinedAt, expected) => {
  expect(formatMembership({ role: 'player', joinedAt })).toBe(expected);
});
