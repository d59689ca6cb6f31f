import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createLeagueFixture, pressButton, renderApp } from '@/testing';
import { buildArchiveEntry, buildSeasonOverview, buildStandings } from '@/testing/standingsData';

const SEASON_ID = 'past-season';

/** Only the past season has standings and matchdays. */
async function renderPastSeason(role: 'player' | 'organizer' = 'player') {
  const fixture = createLeagueFixture();
  const { fakeApi } = fixture;
  fakeApi.stub('GET /seasons', buildSeasonOverview());
  fakeApi.handle('GET /standings', ({ params }) =>
    buildStandings(params.seasonId === SEASON_ID ? {} : { rows: [] }),
  );
  fakeApi.handle('GET /archive', ({ params }) =>
    params.seasonId === SEASON_ID ? [buildArchiveEntry({ matchday: 38 })] : [],
  );
  const app = await renderApp(`/seasons/${SEASON_ID}`, { fakeApi, signedInAs: fixture[role] });
  await screen.findByRole('heading', { name: 'Stagione 2025/26' });
  return { app, fakeApi };
}

it("shows the season's table", async () => {
  await renderPastSeason();

  expect(await screen.findByLabelText('1° posto, Giulia Riva, 10 punti')).toBeOnTheScreen();
});

it("shows the season's matchdays", async () => {
  await renderPastSeason();

  await userEvent.press(screen.getByRole('tab', { name: 'Giornate' }));

  expect(await screen.findByText('Giornata 38')).toBeOnTheScreen();
});

it("opens a player's page for that season", async () => {
  const { fakeApi } = await renderPastSeason();

  await userEvent.press(await screen.findByLabelText('1° posto, Giulia Riva, 10 punti'));

  await waitFor(() =>
    expect(fakeApi.getRequests('GET /players/{playerId}').at(-1)?.params).toEqual({
      playerId: 'giulia-riva',
      seasonId: SEASON_ID,
    }),
  );
});

it('leads an organizer to the export', async () => {
  const { app } = await renderPastSeason('organizer');

  await pressButton('Esporta la stagione');

  expect(app.getPathname()).toBe('/organizer/export');
});

it('offers a player no export', async () => {
  await renderPastSeason();

  expect(screen.queryByText('Esporta la stagione')).not.toBeOnTheScreen();
});
