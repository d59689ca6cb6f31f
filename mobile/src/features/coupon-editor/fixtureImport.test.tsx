import { screen, userEvent } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import {
  addCoupon,
  createLeagueFixture,
  type LeagueFixture,
  listMatchLabels,
  pressButton,
  renderEditor,
} from '@/testing';

import type { Fixture, SkippedLine } from './types';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

let leagueFixture: LeagueFixture;

beforeEach(() => {
  leagueFixture = createLeagueFixture();
});

function buildMatch(homeName: string, awayName: string): Fixture {
  const team = { teamId: null, primaryColor: '#FFFFFF', secondaryColor: '#111318' };
  return { home: { ...team, name: homeName }, away: { ...team, name: awayName }, externalId: null };
}

async function pasteText(
  text: string,
  matches: Fixture[] = [],
  skippedLines: SkippedLine[] = [],
): Promise<void> {
  jest.mocked(getStringAsync).mockResolvedValue(text);
  leagueFixture.fakeApi.stub('POST /fixtures/parse', { matches, skippedLines });
  await pressButton('Incolla un elenco');
  await pressButton('Incolla dagli appunti');
}

it('previews the new teams of a pasted list', async () => {
  await renderEditor(leagueFixture);

  await pasteText('Como - Pisa', [buildMatch('Como', 'Pisa')]);

  expect(await screen.findByText('Como e Pisa')).toBeOnTheScreen();
});

it('previews the skipped lines of a pasted list', async () => {
  await renderEditor(leagueFixture);

  await pasteText(
    'Como - Pisa\nCiao!',
    [buildMatch('Como', 'Pisa')],
    [{ lineNumber: 2, text: 'Ciao!' }],
  );

  expect(await screen.findByText('Ciao!')).toBeOnTheScreen();
});

it('adds only the selected matches', async () => {
  await renderEditor(leagueFixture);
  await pasteText('Como - Pisa\nBari - Lecce', [
    buildMatch('Como', 'Pisa'),
    buildMatch('Bari', 'Lecce'),
  ]);

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Como – Pisa' }));
  await pressButton('Aggiungi 1 partita');

  expect(listMatchLabels()).toEqual(['Bari – Lecce']);
});

it('does not select a match that the coupon already has', async () => {
  await renderEditor(leagueFixture, addCoupon(leagueFixture, { status: 'draft' }).id);

  await pasteText('Inter - Milan', [buildMatch('Inter', 'Milan')]);

  expect(await screen.findByRole('checkbox', { name: 'Inter – Milan' })).not.toBeChecked();
});

it('selects no more matches than the coupon can hold', async () => {
  await renderEditor(leagueFixture, addCoupon(leagueFixture, { status: 'draft' }).id);

  await pasteText(
    '…',
    Array.from({ length: 18 }, (_, index) => buildMatch(`Casa ${index}`, `Ospite ${index}`)),
  );

  expect(await screen.findByText('In schedina c’è posto solo per 17 partite.')).toBeOnTheScreen();
  expect(screen.getByText('Aggiungi 17 partite')).toBeOnTheScreen();
});

it('keeps a text without matches for correction', async () => {
  await renderEditor(leagueFixture);

  await pasteText('Ciao a tutti');

  expect(await screen.findByHintText(/Nessuna partita trovata/)).toHaveDisplayValue('Ciao a tutti');
});

it.each([
  ['is empty', '', /Negli appunti non c’è testo/],
  ['is too long', 'a'.repeat(20_001), /supera i 20.000 caratteri/],
])('says that the clipboard text %s', async (_description, text, message) => {
  await renderEditor(leagueFixture);

  await pasteText(text);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('offers no import when the server has no fixture source', async () => {
  await renderEditor(leagueFixture);

  await screen.findByText('Aggiungi una partita');
  expect(screen.queryByText('Importa dal calendario')).not.toBeOnTheScreen();
});

it('asks before closing the preview discards the text', async () => {
  await renderEditor(leagueFixture);
  await pasteText('Como - Pisa', [buildMatch('Como', 'Pisa')]);
  await screen.findByText('1 partita trovata');

  await pressButton('Chiudi');

  expect(screen.getByText('Uscire senza salvare?')).toBeOnTheScreen();
});
