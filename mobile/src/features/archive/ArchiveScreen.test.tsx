import { screen, userEvent } from '@testing-library/react-native';

import { createLeagueFixture, renderApp } from '@/testing';
import { buildArchiveEntry } from '@/testing/standingsData';

import type { ArchiveEntry } from './queries';

function renderArchive(entries: ArchiveEntry[]) {
  const { fakeApi, player } = createLeagueFixture();
  fakeApi.stub('GET /archive', entries);
  return renderApp('/archive', { fakeApi, signedInAs: player });
}

it("shows the user's points and rank of the day", async () => {
  await renderArchive([buildArchiveEntry({ points: 8, rank: 3 })]);

  expect(await screen.findByText('8 punti')).toBeOnTheScreen();
  expect(screen.getByText('3° di giornata')).toBeOnTheScreen();
});

it('names the best of a scored matchday', async () => {
  await renderArchive([buildArchiveEntry()]);

  expect(
    await screen.findByLabelText('Migliore di giornata: Giulia Riva, 2 punti'),
  ).toBeOnTheScreen();
});

it.each<{ overrides: Partial<ArchiveEntry>; expectedBadge: string }>([
  { overrides: { status: 'closed' }, expectedBadge: 'In corso' },
  { overrides: { carriedOver: true }, expectedBadge: 'Colonna riportata' },
  { overrides: { picks: [] }, expectedBadge: 'Nessuna colonna' },
])('shows "$expectedBadge" for $overrides', async ({ overrides, expectedBadge }) => {
  await renderArchive([buildArchiveEntry(overrides)]);

  expect(await screen.findByText(expectedBadge)).toBeOnTheScreen();
});

it('pads a column that is shorter than its coupon with empty picks', async () => {
  await renderArchive([
    buildArchiveEntry({ matchCount: 3, picks: [{ sign: '1', outcome: 'correct' }] }),
  ]);

  expect(await screen.findAllByLabelText('Nessun pronostico')).toHaveLength(2);
});

it('opens a matchday from its row', async () => {
  const app = await renderArchive([buildArchiveEntry({ couponId: 'coupon-7', matchday: 7 })]);

  await userEvent.press(await screen.findByText('Giornata 7'));

  expect(app.getPathname()).toBe('/matchdays/coupon-7');
});

it('links to past seasons when it is empty', async () => {
  const app = await renderArchive([]);
  await screen.findByText('Ancora nessuna giornata');

  await userEvent.press(screen.getByText('Albo d’oro'));

  expect(app.getPathname()).toBe('/hall-of-fame');
});
