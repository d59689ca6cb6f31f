import { extractInviteCode } from './inviteCode';
import { buildInviteText } from './inviteText';

jest.mock('expo-linking', () => ({ createURL: (path: string) => `tredici://${path}` }));

it.each([
  ['k7m', 'K7M'],
  [' k7m 4rx\n', 'K7M4RX'],
  ['K7M4RXA', 'K7M4RX'],
  ['Codice: k7m4rx', 'K7M4RX'],
  ['tredici://join/K7M4RX', 'K7M4RX'],
])('reads %j as %s', (text, expected) => {
  expect(extractInviteCode(text)).toBe(expected);
});

it('finds the code in a whole pasted invitation, whatever the league is called', () => {
  expect(extractInviteCode(buildInviteText('Torneo: Cugini e zii', 'K7M4RX'))).toBe('K7M4RX');
});

it('writes both the link and the plain code in an invitation', () => {
  expect(buildInviteText('Bar dello Sport', 'K7M4RX')).toMatch(
    /tredici:\/\/join\/K7M4RX\n.*codice: K7M4RX$/,
  );
});
