import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { expireSession } from '@/api/expireSession';
import {
  addCoupon,
  createLeagueFixture,
  type FakeApi,
  goOffline,
  goOnline,
  type LeagueFixture,
  pickSigns,
  pressButton,
  renderApp,
  renderCouponTab,
  submitSigns,
} from '@/testing';

let fixture: LeagueFixture;
let fakeApi: FakeApi;

beforeEach(() => {
  fixture = createLeagueFixture();
  fakeApi = fixture.fakeApi;
});

it('returns to sign-in', async () => {
  await renderApp('/profile', { fakeApi, signedInAs: fixture.player });

  await pressButton('Esci');

  expect(await screen.findByRole('button', { name: 'Accedi' })).toBeOnTheScreen();
});

it('revokes the session', async () => {
  await renderApp('/profile', { fakeApi, signedInAs: fixture.player });

  await pressButton('Esci');

  await waitFor(() => expect(fakeApi.state.userIdsByToken.size).toBe(0));
});

it('revokes a session that ended offline on reconnect, also after a restart', async () => {
  const app = await renderApp('/profile', { fakeApi, signedInAs: fixture.player });
  await goOffline(fakeApi);
  await pressButton('Esci');
  await app.restart();
  expect(fakeApi.state.userIdsByToken.size).toBe(1);

  await goOnline(fakeApi);

  await waitFor(() => expect(fakeApi.state.userIdsByToken.size).toBe(0));
});

it('retries the revocation after a server error', async () => {
  const restoreRoute = fakeApi.fail('POST /auth/logout', 503, 'database_unavailable');
  await renderApp('/profile', { fakeApi, signedInAs: fixture.player });
  await pressButton('Esci');
  await waitFor(() => expect(fakeApi.getRequests('POST /auth/logout')).not.toHaveLength(0));

  restoreRoute();

  await waitFor(() => expect(fakeApi.state.userIdsByToken.size).toBe(0));
});

it('deletes the stored token of a session that the server has already revoked', async () => {
  fakeApi.fail('POST /auth/logout', 401, 'unauthenticated');
  await renderApp('/profile', { fakeApi, signedInAs: fixture.player });
  const [token] = fakeApi.state.userIdsByToken.keys();

  await pressButton('Esci');

  await waitFor(async () =>
    expect(await AsyncStorage.getItem('pending-logouts')).not.toContain(token),
  );
});

it('signs out although the account cannot be loaded', async () => {
  fakeApi.fail('GET /me', 500, 'internal_error');
  await renderApp('/profile', { fakeApi, signedInAs: fixture.player });

  await pressButton('Esci');

  expect(await screen.findByRole('button', { name: 'Accedi' })).toBeOnTheScreen();
});

describe('with a queued column', () => {
  beforeEach(async () => {
    const coupon = addCoupon(fixture);
    await renderCouponTab(fixture);
    await screen.findByText('Juventus');
    await goOffline(fakeApi);
    await submitSigns(coupon, ['1', 'X', '2']);
    await act(async () => router.navigate('/profile'));
    await pressButton('Esci');
  });

  it('warns that the column would be lost', () => {
    expect(screen.getByText(/Una tua colonna aspetta la connessione/)).toBeOnTheScreen();
  });

  it('signs out offline after confirmation', async () => {
    await pressButton('Esci comunque');

    expect(await screen.findByRole('button', { name: 'Accedi' })).toBeOnTheScreen();
  });

  it('still sends the column when the warning is cancelled', async () => {
    await pressButton('Annulla');

    await goOnline(fakeApi);

    await waitFor(() => expect(fakeApi.state.columns).toMatchObject([{ signs: ['1', 'X', '2'] }]));
  });

  it('closes the warning once the column is received', async () => {
    await goOnline(fakeApi);

    await screen.findByText('Colonna inviata');
    expect(screen.queryByRole('button', { name: 'Esci comunque' })).not.toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  beforeEach(async () => {
    await renderApp('/profile', { fakeApi, signedInAs: fixture.player });
    await pressButton('Elimina account');
  });

  it('says who takes over a league that loses its only organizer', () => {
    expect(screen.getByText(/passa a chi ne fa parte da più tempo/)).toBeOnTheScreen();
  });

  it('deletes the account and returns to sign-in', async () => {
    await pressButton('Elimina per sempre');

    expect(await screen.findByRole('button', { name: 'Accedi' })).toBeOnTheScreen();
    expect(fakeApi.state.users).toMatchObject([{ displayName: 'Giulia Riva' }]);
  });

  it('cannot be cancelled while the request is in flight', async () => {
    const releaseResponse = fakeApi.holdResponses('DELETE /me');

    await pressButton('Elimina per sempre');

    expect(screen.getByRole('button', { name: 'Annulla' })).toBeDisabled();
    releaseResponse();
    await screen.findByText('Account eliminato');
  });

  it('keeps the dialog open with the reason when it fails', async () => {
    fakeApi.fail('DELETE /me', 500, 'internal_error');

    await pressButton('Elimina per sempre');

    expect(await screen.findByText(/Il server ha avuto un problema/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Elimina per sempre' })).toBeEnabled();
  });

  it('reopens the dialog without the error of a cancelled attempt', async () => {
    fakeApi.fail('DELETE /me', 500, 'internal_error');
    await pressButton('Elimina per sempre');
    await screen.findByText(/Il server ha avuto un problema/);
    await pressButton('Annulla');

    await pressButton('Elimina account');

    expect(screen.queryByText(/Il server ha avuto un problema/)).not.toBeOnTheScreen();
  });
});

it('erases the picks of a deleted account whose session expires before the response', async () => {
  const coupon = addCoupon(fixture);
  await renderCouponTab(fixture);
  await pickSigns(coupon, ['1']);
  expect(await AsyncStorage.getItem('drafts')).toContain(coupon.id);
  const [token = ''] = fakeApi.state.userIdsByToken.keys();
  const releaseResponse = fakeApi.holdResponses('DELETE /me');
  await act(async () => router.navigate('/profile'));
  await pressButton('Elimina account');
  await pressButton('Elimina per sempre');

  await act(async () => expireSession(token));
  releaseResponse();

  await screen.findByText('Account eliminato');
  expect(await AsyncStorage.getItem('drafts')).not.toContain(coupon.id);
});
