import { screen, userEvent } from '@testing-library/react-native';

import { createLeagueFixture, renderApp, type RenderedApp } from '@/testing';
import { buildCup } from '@/testing/cupData';

import type { CupSummary } from '../types';

function renderCups(
  cups: CupSummary[],
  role: 'player' | 'organizer' = 'player',
): Promise<RenderedApp> {
  const fixture = createLeagueFixture();
  fixture.fakeApi.stub('GET /cups', cups);
  return renderApp('/cups', { fakeApi: fixture.fakeApi, signedInAs: fixture[role] });
}

it.each<[Partial<CupSummary['me']>, string]>([
  [{ progress: 'would_qualify', provisionalSeed: 2 }, 'Oggi saresti dentro'],
  [{ progress: 'would_not_qualify', provisionalSeed: 3 }, '3° posto, entrano i primi 2'],
  [{ progress: 'not_admitted' }, 'Non partecipi a questa coppa'],
  [{ progress: 'playing' }, 'Giochi contro Giulia Riva'],
  [{ progress: 'eliminated' }, 'Hai perso in finale'],
  [{ progress: 'champion' }, 'Hai vinto la coppa!'],
])('shows the state %j as "%s"', async (me, expected) => {
  await renderCups([buildCup({ me: { ...buildCup().me, ...me } })]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('opens a cup', async () => {
  const app = await renderCups([buildCup()]);

  await userEvent.press(await screen.findByText('Coppa d’inverno'));

  expect(app.getPathname()).toBe('/cup/cup');
});

it('offers an organizer to create the first cup', async () => {
  await renderCups([], 'organizer');

  expect(await screen.findByRole('button', { name: 'Crea una coppa' })).toBeOnTheScreen();
});

it('offers a player no way to create a cup', async () => {
  await renderCups([]);

  await screen.findByText('Ancora nessuna coppa');
  expect(screen.queryByRole('button', { name: /(Crea una|Nuova) coppa/ })).not.toBeOnTheScreen();
});
