import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  addCoupon,
  addLeague,
  addPlayer,
  createLeagueFixture,
  type FakeApi,
  type LeagueFixture,
  pressButton,
  renderApp,
  renderCouponTab,
  type RenderedApp,
} from '@/testing';

let fixture: LeagueFixture;
let fakeApi: FakeApi;

beforeEach(() => {
  fixture = createLeagueFixture();
  fakeApi = fixture.fakeApi;
});

async function expectPathname(app: RenderedApp, expectedPathname: string): Promise<void> {
  await waitFor(() => expect(app.getPathname()).toBe(expectedPathname));
}

it.each(['/', '/leagues', '/coupon'])('sends a signed-out user from %s to sign-in', async (url) => {
  await expectPathname(await renderApp(url, { fakeApi }), '/sign-in');
});

it('sends a user with no selected league to the picker', async () => {
  const app = await renderApp('/coupon', {
    fakeApi,
    signedInAs: { userId: fixture.player.userId },
  });

  await expectPathname(app, '/leagues');
});

it('reopens the last league after a restart', async () => {
  const app = await renderCouponTab(fixture);

  await expectPathname(await app.restart(), '/coupon');
});

it('switches league through the name in the header', async () => {
  const otherLeague = { fakeApi, league: addLeague(fakeApi, 'Ufficio') };
  addPlayer(otherLeague, 'Luca Ferri', { userId: fixture.player.userId });
  addCoupon(otherLeague, { matches: [['Como', 'Parma']] });
  await renderCouponTab(fixture);

  await userEvent.press(await screen.findByLabelText('Bar dello Sport, cambia lega'));
  await userEvent.press(await screen.findByText('Ufficio'));

  expect(await screen.findByText('Como')).toBeOnTheScreen();
});

it('returns a removed member to the picker and says why', async () => {
  const app = await renderCouponTab(fixture);

  fixture.player.active = false;
  fakeApi.live.closeSockets(1012);

  await expectPathname(app, '/leagues');
  expect(screen.getByText('Non fai più parte di questa lega.')).toBeOnTheScreen();
});

it('opens the organizer area from the header', async () => {
  const app = await renderCouponTab(fixture, fixture.organizer);

  await pressButton('Gestione lega');

  await expectPathname(app, '/organizer');
});

it('shows a player an access message in the organizer area', async () => {
  await renderApp('/organizer', { fakeApi, signedInAs: fixture.player });

  expect(
    await screen.findByText('Solo gli organizzatori possono gestire la lega.'),
  ).toBeOnTheScreen();
});

it.each(['GET /standings', 'GET /cups', 'GET /archive', 'GET /me'] as const)(
  'prefetches %s when a league opens',
  async (route) => {
    await renderCouponTab(fixture);

    await waitFor(() => expect(fakeApi.getRequests(route)).not.toHaveLength(0));
  },
);
