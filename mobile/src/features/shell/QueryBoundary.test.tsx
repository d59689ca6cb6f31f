import { screen } from '@testing-library/react-native';

import {
  addCoupon,
  createLeagueFixture,
  type FakeApi,
  goOffline,
  goOnline,
  type LeagueFixture,
  pressButton,
  renderCouponTab,
  type RenderedApp,
  waitForPersistedCache,
} from '@/testing';

const ROUTE = 'GET /dashboards/player';

let fixture: LeagueFixture;
let fakeApi: FakeApi;

beforeEach(() => {
  fixture = createLeagueFixture();
  fakeApi = fixture.fakeApi;
  addCoupon(fixture, { matchday: 19 });
});

it('shows a skeleton during the first load', async () => {
  fakeApi.holdResponses(ROUTE);

  await renderCouponTab(fixture);

  expect(screen.getByLabelText('Caricamento in corso')).toBeOnTheScreen();
});

it('loads the content when a failed read is retried', async () => {
  const restoreRoute = fakeApi.fail(ROUTE, 500, 'internal_error');
  await renderCouponTab(fixture);
  await screen.findByText('Caricamento non riuscito');
  restoreRoute();

  await pressButton('Riprova');

  expect(await screen.findByText('Giornata 19')).toBeOnTheScreen();
});

describe('offline with nothing cached', () => {
  beforeEach(async () => {
    fakeApi.disconnect();
    await renderCouponTab(fixture);
  });

  it('says that the data is not on the phone', async () => {
    expect(await screen.findByText(/non sono ancora sul telefono/)).toBeOnTheScreen();
  });

  it('loads the content on reconnect', async () => {
    await screen.findByText('Sei offline');

    await goOnline(fakeApi);

    expect(await screen.findByText('Giornata 19')).toBeOnTheScreen();
  });
});

describe('with cached data', () => {
  let app: RenderedApp;

  beforeEach(async () => {
    app = await renderCouponTab(fixture);
    await waitForPersistedCache('Juventus');
  });

  it('shows the coupon at launch before any response', async () => {
    fakeApi.holdResponses(ROUTE);
    fakeApi.holdResponses('GET /leagues');

    await app.restart();

    expect(screen.getByText('Giornata 19')).toBeOnTheScreen();
  });

  it('shows it with its age at an offline launch', async () => {
    await goOffline(fakeApi);

    await app.restart();

    expect(await screen.findByText(/^Offline · dati aggiornati alle \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByText('Giornata 19')).toBeOnTheScreen();
  });

  it('keeps it under a warning when a refetch fails', async () => {
    fakeApi.fail(ROUTE, 503, 'database_unavailable');

    fakeApi.live.emitChange(fixture.league.id, 'coupons');

    expect(await screen.findByText(/^Errore del server · dati aggiornati/)).toBeOnTheScreen();
    expect(screen.getByText('Giornata 19')).toBeOnTheScreen();
  });

  it.each([
    [403, 'coupon_not_visible', 'Accesso non consentito'],
    [404, 'not_found', 'Contenuto non trovato'],
  ] as const)('replaces it with a message after a %i', async (status, code, expectedTitle) => {
    fakeApi.fail(ROUTE, status, code);

    fakeApi.live.emitChange(fixture.league.id, 'coupons');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByText('Giornata 19')).not.toBeOnTheScreen();
  });
});
