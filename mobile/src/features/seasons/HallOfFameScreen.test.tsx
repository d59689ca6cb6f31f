import { screen, userEvent } from '@testing-library/react-native';

import type { Schemas } from '@/api';
import { createLeagueFixture, renderApp } from '@/testing';
import { buildPastSeason, buildSeasonOverview } from '@/testing/standingsData';

function renderHallOfFame(past: Schemas['PastSeason'][]) {
  const { fakeApi, player } = createLeagueFixture();
  fakeApi.stub('GET /seasons', buildSeasonOverview({ past }));
  return renderApp('/hall-of-fame', { fakeApi, signedInAs: player });
}

it('shows the podium of a past season', async () => {
  await renderHallOfFame([buildPastSeason()]);

  expect(await screen.findByLabelText('Oro: Giulia Riva, 10 punti')).toBeOnTheScreen();
});

it('opens a cup in its own season from its winner', async () => {
  const champion = { playerId: 'zio-nino', displayName: 'Zio Nino' };
  const cupWinners = [{ cupId: 'supercoppa', cupName: 'Supercoppa', champion }];
  const app = await renderHallOfFame([buildPastSeason({ cupWinners })]);

  await userEvent.press(await screen.findByText('Zio Nino'));

  expect(app.getPathname()).toBe('/cup/supercoppa');
  expect(app.getSearchParams().seasonId).toBe('past-season');
});

it('opens a past season', async () => {
  const app = await renderHallOfFame([buildPastSeason()]);

  await userEvent.press(await screen.findByText('Classifica e giornate'));

  expect(app.getPathname()).toBe('/seasons/past-season');
});

it('leads to the standings until a season has ended', async () => {
  const app = await renderHallOfFame([]);

  await userEvent.press(await screen.findByText('Vai alla classifica'));

  expect(app.getPathname()).toBe('/standings');
});
