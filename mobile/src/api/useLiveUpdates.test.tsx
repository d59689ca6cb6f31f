import { act, screen, waitFor } from '@testing-library/react-native';

import { signOut } from '@/store/session';
import {
  addCoupon,
  createLeagueFixture,
  type FakeApi,
  goOffline,
  type LeagueFixture,
  renderCouponTab,
  type RenderedApp,
  setAppState,
} from '@/testing';

let fixture: LeagueFixture;
let fakeApi: FakeApi;
let app: RenderedApp;

beforeEach(async () => {
  fixture = createLeagueFixture();
  fakeApi = fixture.fakeApi;
  app = await renderCouponTab(fixture);
  await screen.findByText('Nessuna schedina aperta');
});

it('opens one socket, without the token in its URL', () => {
  expect(fakeApi.live.connectionUrls).toEqual(['wss://api.example.com/live']);
  expect(fakeApi.live.authenticatedSockets.size).toBe(1);
});

it('shows a published coupon without a refresh', async () => {
  addCoupon(fixture, { matchday: 19 });

  fakeApi.live.emitChange(fixture.league.id, 'coupons');

  expect(await screen.findByText('Giornata 19')).toBeOnTheScreen();
});

it('refetches once for a burst of equal messages', async () => {
  const requestCount = fakeApi.getRequests('GET /dashboards/player').length;
  addCoupon(fixture, { matchday: 19 });

  for (let index = 0; index < 20; index++) fakeApi.live.emitChange(fixture.league.id, 'coupons');

  await screen.findByText('Giornata 19');
  expect(fakeApi.getRequests('GET /dashboards/player')).toHaveLength(requestCount + 1);
});

it('reconnects and fetches what it missed', async () => {
  fakeApi.live.closeSockets();

  addCoupon(fixture, { matchday: 19 });

  expect(await screen.findByText('Giornata 19')).toBeOnTheScreen();
});

it('closes the socket in the background', async () => {
  await setAppState('background');

  expect(fakeApi.live.authenticatedSockets.size).toBe(0);
});

it('fetches what it missed in the background', async () => {
  await setAppState('background');
  addCoupon(fixture, { matchday: 19 });

  await setAppState('active');

  expect(await screen.findByText('Giornata 19')).toBeOnTheScreen();
});

it('closes the socket on sign-out', async () => {
  await act(async () => signOut());

  expect(fakeApi.live.authenticatedSockets.size).toBe(0);
});

it('returns to sign-in when the server revokes the session', async () => {
  await act(async () => fakeApi.live.closeSockets(4401));

  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
  expect(screen.getByText('La sessione è scaduta. Accedi di nuovo.')).toBeOnTheScreen();
});

it('goes offline when the server stops answering', async () => {
  fakeApi.disconnect();

  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
});

it('goes online when the server answers again, without a network event', async () => {
  await goOffline(fakeApi);
  await screen.findByText(/^Offline/);

  fakeApi.reconnect();

  await waitFor(() => expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen());
});
