import { act, screen, waitFor } from '@testing-library/react-native';
import { secondsInDay } from 'date-fns/constants';

import type { Coupon } from '@/api';
import {
  addColumn,
  addCoupon,
  createLeagueFixture,
  type FakeApi,
  goOffline,
  goOnline,
  type LeagueFixture,
  pickSigns,
  pressButton,
  pressRadio,
  renderCouponTab,
  type RenderedApp,
  setAppState,
  skipTime,
  submitSigns,
  waitForPersistedCache,
} from '@/testing';

const SUBMIT_ROUTE = 'PUT /coupons/{id}/column';

let fixture: LeagueFixture;
let fakeApi: FakeApi;
let coupon: Coupon;
let app: RenderedApp;

beforeEach(async () => {
  fixture = createLeagueFixture();
  fakeApi = fixture.fakeApi;
  coupon = addCoupon(fixture, { matchday: 19 });
  app = await renderCouponTab(fixture);
  await screen.findByRole('timer');
});

describe('a column submitted offline', () => {
  beforeEach(async () => {
    await goOffline(fakeApi);
    await submitSigns(coupon, ['1', 'X', '2']);
  });

  it('shows as waiting, with what the player must do', () => {
    expect(screen.getByText('Colonna in attesa di invio')).toBeOnTheScreen();
    expect(screen.getByText(/apri l’app online prima della chiusura/)).toBeOnTheScreen();
  });

  it('is counted in the offline banner', () => {
    expect(screen.getByText(/^Offline · .* · 1 colonna in attesa$/)).toBeOnTheScreen();
  });

  it('survives a restart and arrives on reconnect', async () => {
    await waitForPersistedCache('Juventus');
    await app.restart();
    expect(await screen.findByText('Colonna in attesa di invio')).toBeOnTheScreen();

    await goOnline(fakeApi);

    expect(await screen.findByText(/^Ricevuta oggi/)).toBeOnTheScreen();
    expect(fakeApi.state.columns).toMatchObject([{ signs: ['1', 'X', '2'] }]);
  });

  it('is sent at launch', async () => {
    await setAppState('background');
    fakeApi.reconnect();

    await app.restart();

    expect(await screen.findByText('Colonna inviata')).toBeOnTheScreen();
  });

  it('is sent on return to the foreground', async () => {
    await setAppState('background');
    fakeApi.reconnect();

    await setAppState('active');

    expect(await screen.findByText('Colonna inviata')).toBeOnTheScreen();
  });

  it('is replaced by a newer one', async () => {
    await submitSigns(coupon, ['2']);

    await goOnline(fakeApi);

    await screen.findByText('Colonna inviata');
    expect(fakeApi.getRequests(SUBMIT_ROUTE)).toHaveLength(1);
    expect(fakeApi.state.columns).toMatchObject([{ signs: ['2', 'X', '2'] }]);
  });

  it('does not overwrite a newer column from another phone', async () => {
    skipTime(60);
    addColumn(fixture, coupon, fixture.player, ['X', 'X', 'X'], {
      editedAt: fakeApi.state.getTimestamp(),
    });

    await goOnline(fakeApi);

    expect(await screen.findByText(/^Hai inviato una colonna più recente/)).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByLabelText('Inter – Milan, X')).toBeChecked());
  });

  it('shows as received when another phone has sent the same signs since', async () => {
    skipTime(60);
    addColumn(fixture, coupon, fixture.player, ['1', 'X', '2'], {
      editedAt: fakeApi.state.getTimestamp(),
    });

    await goOnline(fakeApi);

    expect(await screen.findByText('Colonna inviata')).toBeOnTheScreen();
  });

  describe('and still queued at the deadline', () => {
    beforeEach(() => skipTime(secondsInDay));

    it('warns that it has not arrived', async () => {
      expect(
        await screen.findByText(/^Non risulta arrivata prima della chiusura/),
      ).toBeOnTheScreen();
    });

    it('is refused with a toast', async () => {
      await goOnline(fakeApi);

      expect(await screen.findByText(/^Colonna rifiutata\. Tempo scaduto/)).toBeOnTheScreen();
    });

    it('leaves a status that outlasts a restart', async () => {
      await goOnline(fakeApi);
      await screen.findByText('Giornata 19: colonna rifiutata');

      await app.restart();

      expect(await screen.findByText('Giornata 19: colonna rifiutata')).toBeOnTheScreen();
      expect(fakeApi.getRequests(SUBMIT_ROUTE)).toHaveLength(1);
    });

    it('leaves a status that the player can dismiss', async () => {
      await goOnline(fakeApi);

      await pressButton('Ho capito');

      expect(screen.queryByText('Giornata 19: colonna rifiutata')).not.toBeOnTheScreen();
    });

    it('gives way to the column that counts', async () => {
      addColumn(fixture, coupon, fixture.player, ['2', '2', '2']);

      await goOnline(fakeApi);

      await screen.findByText('Giornata 19: colonna rifiutata');
      expect(await screen.findByLabelText(/^Inter – Milan, 2, in attesa/)).toBeChecked();
    });

    it('is refused even if the carried-over column has the same signs', async () => {
      addColumn(fixture, addCoupon(fixture, { status: 'scored' }), fixture.player, ['1', 'X', '2']);

      await goOnline(fakeApi);

      expect(await screen.findByText('Giornata 19: colonna rifiutata')).toBeOnTheScreen();
    });
  });
});

it('shows a column as received when its response was lost and the retry is late', async () => {
  fakeApi.disconnectAfter(SUBMIT_ROUTE);
  await submitSigns(coupon, ['1', 'X', '2']);
  await screen.findByText('Colonna in attesa di invio');
  skipTime(secondsInDay);

  await goOnline(fakeApi);

  expect(await screen.findByText('Colonna inviata')).toBeOnTheScreen();
  expect(fakeApi.getRequests(SUBMIT_ROUTE)).toHaveLength(2);
  expect(screen.getByText(/^Ricevuta /)).toBeOnTheScreen();
  expect(screen.queryByText(/rifiutata/)).not.toBeOnTheScreen();
});

it('keeps a tap made while the column is in flight', async () => {
  const releaseResponse = fakeApi.holdResponses(SUBMIT_ROUTE);
  await submitSigns(coupon, ['1', 'X', '2']);
  await pickSigns(coupon, ['2']);

  await act(async () => releaseResponse());

  await screen.findByText('Colonna inviata');
  expect(screen.getByLabelText('Inter – Milan, 2')).toBeChecked();
  expect(screen.getByText('Modifiche non inviate')).toBeOnTheScreen();
});

it('keeps a newer column queued when the response to an older one arrives', async () => {
  const releaseResponses = fakeApi.holdResponses(SUBMIT_ROUTE);
  await submitSigns(coupon, ['1', 'X', '2']);
  await waitFor(() => expect(fakeApi.state.columns).toHaveLength(1));
  const restoreRoute = fakeApi.fail(SUBMIT_ROUTE, 503, 'database_unavailable');
  await submitSigns(coupon, ['2']);

  await act(async () => releaseResponses());
  restoreRoute();

  await waitFor(() => expect(fakeApi.state.columns).toMatchObject([{ signs: ['2', 'X', '2'] }]));
});

it('queues a column for each coupon', async () => {
  const nextCoupon = addCoupon(fixture, { matchday: 20, matches: [['Como', 'Parma']] });
  fakeApi.live.emitChange(fixture.league.id, 'coupons');
  await screen.findByRole('radio', { name: 'Giornata 20' });
  await goOffline(fakeApi);
  await submitSigns(coupon, ['1', 'X', '2']);
  await pressRadio('Giornata 20');
  await submitSigns(nextCoupon, ['X']);

  await goOnline(fakeApi);

  await waitFor(() => expect(fakeApi.state.columns).toHaveLength(2));
});

it.each([
  [429, 'too_many_attempts'],
  [503, 'database_unavailable'],
] as const)('repeats the same request after a %i', async (status, code) => {
  const restoreRoute = fakeApi.fail(SUBMIT_ROUTE, status, code);
  await submitSigns(coupon, ['1', 'X', '2']);
  await waitFor(() => expect(fakeApi.getRequests(SUBMIT_ROUTE)).not.toHaveLength(0));

  restoreRoute();

  await screen.findByText('Colonna inviata');
  const [firstRequest, secondRequest] = fakeApi.getRequests(SUBMIT_ROUTE);
  expect(secondRequest).toEqual(firstRequest);
});

it.each([
  [403, 'coupon_not_visible', /^La schedina è stata ritirata/],
  [404, 'not_found', /^Questo contenuto non esiste più/],
  [422, 'invalid_picks', /^Le partite sono cambiate/],
] as const)(
  'drops a column after a %i, says why and keeps the taps',
  async (status, code, expectedReason) => {
    fakeApi.fail(SUBMIT_ROUTE, status, code);

    await submitSigns(coupon, ['1', 'X', '2']);

    expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
    expect(screen.getByText('Non ancora inviata')).toBeOnTheScreen();
    expect(screen.getByLabelText('Inter – Milan, 1')).toBeChecked();
  },
);
