import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { Coupon } from '@/api';
import { openLeague } from '@/features/shell';
import { signOut, startSession } from '@/store/session';
import {
  addCoupon,
  createLeagueFixture,
  createSession,
  type FakeApi,
  type FakePlayer,
  goOffline,
  goOnline,
  type LeagueFixture,
  renderCouponTab,
  type RenderedApp,
  submitSigns,
  waitForPersistedCache,
} from '@/testing';

let fixture: LeagueFixture;
let fakeApi: FakeApi;
let coupon: Coupon;
let app: RenderedApp;

beforeEach(async () => {
  fixture = createLeagueFixture();
  fakeApi = fixture.fakeApi;
  coupon = addCoupon(fixture);
  app = await renderCouponTab(fixture);
  await waitForPersistedCache('Juventus');
  await goOffline(fakeApi);
  await submitSigns(coupon, ['1', 'X', '2']);
});

async function signInToLeague({ userId, leagueId }: FakePlayer): Promise<void> {
  await act(async () => startSession({ userId, token: createSession(fakeApi.state, userId) }));
  await waitFor(() => expect(app.getPathname()).toBe('/leagues'));
  await act(async () => openLeague(leagueId));
}

describe('when the session expires with a queued column', () => {
  beforeEach(async () => {
    fakeApi.state.userIdsByToken.clear();
    await goOnline(fakeApi);
    await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
  });

  it('sends it after the same user signs in', async () => {
    await signInToLeague(fixture.player);

    expect(await screen.findByText(/^Ricevuta oggi/)).toBeOnTheScreen();
    expect(fakeApi.state.columns).toMatchObject([
      { playerId: fixture.player.playerId, signs: ['1', 'X', '2'] },
    ]);
  });

  it('shows none of its picks to a second account', async () => {
    await signInToLeague(fixture.organizer);

    expect(await screen.findByText('0 di 3 · ne mancano 3')).toBeOnTheScreen();
  });

  it('does not send it under a second account', async () => {
    await signInToLeague(fixture.organizer);

    await submitSigns(coupon, ['2', '2', '2']);

    await screen.findByText('Colonna inviata');
    const authenticatedRequests = fakeApi
      .getRequests('PUT /coupons/{id}/column')
      .filter(({ token = '' }) => fakeApi.state.userIdsByToken.has(token));
    expect(authenticatedRequests).toHaveLength(1);
    expect(fakeApi.state.columns).toMatchObject([
      { playerId: fixture.organizer.playerId, signs: ['2', '2', '2'] },
    ]);
  });

  it('keeps it when a second account signs out', async () => {
    await signInToLeague(fixture.organizer);
    await act(async () => signOut());

    await signInToLeague(fixture.player);

    expect(await screen.findByText(/^Ricevuta /)).toBeOnTheScreen();
  });
});

it('leaves no cache, draft or queued column in storage after sign-out', async () => {
  await act(async () => signOut());

  const storedEntries = JSON.stringify(
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  );
  expect(storedEntries).not.toContain(coupon.id);
  expect(storedEntries).not.toContain(fixture.player.userId);
});

it('does not restore the cache of another account', async () => {
  screen.unmount();

  await renderCouponTab(fixture, fixture.organizer);

  expect(await screen.findByText('Sei offline')).toBeOnTheScreen();
});
