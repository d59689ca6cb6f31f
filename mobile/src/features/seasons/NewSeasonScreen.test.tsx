import { screen, userEvent } from '@testing-library/react-native';

import type { ErrorCode } from '@/api';
import { createLeagueFixture, pressButton, renderApp } from '@/testing';
import { buildSeasonOverview } from '@/testing/standingsData';

const NAME_LABEL = 'Nome della nuova stagione';

async function renderNewSeason(blocker: ErrorCode | null = null) {
  const { fakeApi, organizer } = createLeagueFixture();
  const overview = buildSeasonOverview({ blocker });
  fakeApi.stub('GET /seasons', overview);
  fakeApi.stub('POST /seasons', overview.current);
  const app = await renderApp('/organizer/season', { fakeApi, signedInAs: organizer });
  await screen.findByText('Cosa resta');
  return { app, fakeApi };
}

function getSubmitButton() {
  return screen.getByRole('button', { name: 'Inizia la nuova stagione' });
}

async function startSeason(name: string) {
  await userEvent.paste(screen.getByLabelText(NAME_LABEL), name);
  await userEvent.press(getSubmitButton());
  await pressButton('Chiudi la stagione');
}

it('prefills the suggested name', async () => {
  await renderNewSeason();

  expect(await screen.findByDisplayValue('2027/28')).toBeOnTheScreen();
});

it('sends the trimmed name', async () => {
  const { fakeApi } = await renderNewSeason();

  await startSeason(' Ritorno ');
  await screen.findByText('La nuova stagione è iniziata');

  expect(fakeApi.getRequests('POST /seasons').map(({ body }) => body.name)).toEqual(['Ritorno']);
});

it('opens the hall of fame afterwards', async () => {
  await renderNewSeason();

  await startSeason('Ritorno');

  expect(await screen.findByRole('heading', { name: 'Albo d’oro' })).toBeOnTheScreen();
});

it('sends nothing when the confirmation is cancelled', async () => {
  const { fakeApi } = await renderNewSeason();

  await userEvent.press(getSubmitButton());
  await pressButton('Annulla');

  expect(fakeApi.getRequests('POST /seasons')).toEqual([]);
});

it('requires a name', async () => {
  await renderNewSeason();

  await userEvent.clear(screen.getByLabelText(NAME_LABEL));
  await userEvent.press(getSubmitButton());

  expect(await screen.findByText('Scrivi un nome.')).toBeOnTheScreen();
});

it('keeps the name when the server refuses', async () => {
  const { fakeApi } = await renderNewSeason();
  fakeApi.fail('POST /seasons', 409, 'season_has_unscored_coupons');

  await startSeason('Ritorno');
  await screen.findByText(/^Prima conferma i risultati/);

  expect(await screen.findByDisplayValue('Ritorno')).toBeOnTheScreen();
});

it('says why it is disabled', async () => {
  await renderNewSeason('season_has_unscored_coupons');

  expect(screen.getByText(/^Prima conferma i risultati/)).toBeOnTheScreen();
  expect(getSubmitButton()).toBeDisabled();
});

it.each<{ blocker: ErrorCode; expectedPathname: string }>([
  { blocker: 'season_has_unscored_coupons', expectedPathname: '/organizer/coupons' },
  { blocker: 'season_has_cup_under_way', expectedPathname: '/organizer/cups' },
])('links $blocker to $expectedPathname', async ({ blocker, expectedPathname }) => {
  const { app } = await renderNewSeason(blocker);

  await pressButton(/^Vai alle/);

  expect(app.getPathname()).toBe(expectedPathname);
});
