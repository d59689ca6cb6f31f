import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Coupon } from '@/api';
import {
  addCoupon,
  createLeagueFixture,
  goOffline,
  goOnline,
  type LeagueFixture,
  pressButton,
  pressRadio,
  renderApp,
} from '@/testing';

const SAVE_ROUTE = 'PATCH /coupons/{id}/results';
const CONFIRM_ROUTE = 'POST /coupons/{id}/results';

let fixture: LeagueFixture;
let coupon: Coupon;

beforeEach(() => {
  fixture = createLeagueFixture();
});

async function renderResults() {
  const app = await renderApp('/organizer', {
    fakeApi: fixture.fakeApi,
    signedInAs: fixture.organizer,
  });
  await screen.findByText('Schedine e risultati');
  act(() => router.push(`/organizer/results/${coupon.id}`));
  return app;
}

function getStoredResults() {
  return coupon.matches.map(({ result }) => result);
}

describe('closed coupon', () => {
  beforeEach(() => {
    coupon = addCoupon(fixture, { status: 'closed', results: [null, 'X', 'void'] });
  });

  it('saves a result as soon as it is pressed', async () => {
    await renderResults();

    await pressRadio('Inter – Milan, 1');

    await waitFor(() => expect(getStoredResults()).toEqual(['1', 'X', 'void']));
  });

  it('keeps a saved result selected until the refetch completes', async () => {
    await renderResults();
    await screen.findByRole('radio', { name: 'Inter – Milan, 1' });
    fixture.fakeApi.holdResponses('GET /dashboards/coupons/{id}');

    await pressRadio('Inter – Milan, 1');
    await waitFor(() =>
      expect(screen.queryByLabelText('Salvataggio in corso')).not.toBeOnTheScreen(),
    );

    expect(screen.getByRole('radio', { name: 'Inter – Milan, 1' })).toBeChecked();
  });

  it('clears a result that is pressed again', async () => {
    await renderResults();

    await pressRadio('Napoli – Juventus, X');

    await waitFor(() => expect(getStoredResults()).toEqual([null, null, 'void']));
  });

  it.each([
    { reason: /Rinviata/, postponed: true },
    { reason: /Annullata/, postponed: false },
  ])('saves a void result with postponed=$postponed', async ({ reason, postponed }) => {
    await renderResults();

    await pressRadio('Inter – Milan, Nulla');
    await pressButton(reason);

    await waitFor(() => expect(coupon.matches[0]).toMatchObject({ result: 'void', postponed }));
  });

  it('takes a double tap for one', async () => {
    await renderResults();
    const sign = await screen.findByRole('radio', { name: 'Inter – Milan, 1' });
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

    fireEvent.press(sign);
    fireEvent.press(sign);
    clock.mockRestore();

    expect(sign).toBeChecked();
  });

  it('clears a void result from its sheet', async () => {
    await renderResults();

    await pressRadio('Roma – Lazio, Nulla');
    await pressButton('Togli il risultato');

    await waitFor(() => expect(getStoredResults()).toEqual([null, 'X', null]));
  });

  it('disables confirmation while a result is missing', async () => {
    await renderResults();

    expect(await screen.findByRole('button', { name: 'Conferma' })).toBeDisabled();
  });

  it('scores the coupon on confirmation', async () => {
    await renderResults();

    await pressRadio('Inter – Milan, 1');
    await pressButton('Conferma');

    expect(
      await screen.findByText('Risultati confermati: classifica aggiornata'),
    ).toBeOnTheScreen();
    expect(coupon.status).toBe('scored');
  });

  it('sends a result entered offline when the connection returns', async () => {
    await renderResults();
    await screen.findByRole('radio', { name: 'Inter – Milan, 1' });
    await goOffline(fixture.fakeApi);
    await pressRadio('Inter – Milan, 1');
    await screen.findByText('Non salvato');

    await goOnline(fixture.fakeApi);

    await waitFor(() => expect(getStoredResults()[0]).toBe('1'));
  });

  describe('while a save is pending', () => {
    let releaseResponses: () => void;

    beforeEach(async () => {
      releaseResponses = fixture.fakeApi.holdResponses(SAVE_ROUTE);
      await renderResults();
      await pressRadio('Inter – Milan, 1');
    });

    // A pending mutation keeps restarting its garbage collection timer, so Jest would never exit.
    afterEach(async () => {
      await act(async () => releaseResponses());
    });

    it('already shows the result as selected', () => {
      expect(screen.getByRole('radio', { name: 'Inter – Milan, 1' })).toBeChecked();
    });

    it('sends the next result only after the response', async () => {
      await pressRadio('Inter – Milan, 2');
      expect(getStoredResults()[0]).toBe('1');

      releaseResponses();

      await waitFor(() => expect(getStoredResults()[0]).toBe('2'));
    });
  });

  describe('after a failed save', () => {
    let restoreRoute: () => void;

    beforeEach(async () => {
      restoreRoute = fixture.fakeApi.fail(SAVE_ROUTE, 500, 'internal_error');
      await renderResults();
      await pressRadio('Inter – Milan, 1');
      await screen.findByText('1 risultato non salvato');
    });

    it('names the match and the cause', () => {
      expect(
        screen.getByText(/^Inter – Milan: risultato non salvato\. Il server/),
      ).toBeOnTheScreen();
    });

    it('saves the same result on retry', async () => {
      restoreRoute();

      await pressButton('Riprova');

      await waitFor(() => expect(getStoredResults()[0]).toBe('1'));
    });

    it('offers the result as a correction once another organizer has confirmed', async () => {
      coupon.status = 'scored';
      for (const match of coupon.matches) match.result = '2';

      act(() => fixture.fakeApi.live.emitChange(fixture.league.id, 'results'));

      expect(await screen.findByText('Era 2, ora 1')).toBeOnTheScreen();
    });

    it('asks before leaving', async () => {
      await pressButton('Indietro');

      expect(await screen.findByText('Uscire senza salvare?')).toBeOnTheScreen();
    });
  });
});

describe('scored coupon', () => {
  beforeEach(() => {
    coupon = addCoupon(fixture, { status: 'scored', results: ['1', 'X', 'postponed'] });
  });

  async function reviewCorrection(optionName: string) {
    await renderResults();
    await pressRadio(optionName);
    await pressButton('Conferma');
    await screen.findByText(/Punti e classifica vengono ricalcolati/);
  }

  function stubDependentCup(name: string) {
    fixture.fakeApi.stub('GET /dashboards/coupons/{id}', {
      coupon,
      columnCount: 0,
      dependentCupNames: [name],
    });
  }

  it('names the postponed match', async () => {
    await renderResults();

    expect(await screen.findByText('Da recuperare: Roma – Lazio')).toBeOnTheScreen();
  });

  it('shows the old and the new sign', async () => {
    await renderResults();

    await pressRadio('Napoli – Juventus, 1');

    expect(screen.getByText('Era X, ora 1')).toBeOnTheScreen();
  });

  it('drops a correction that returns to the stored sign', async () => {
    await renderResults();

    await pressRadio('Napoli – Juventus, 1');
    await pressRadio('Napoli – Juventus, X');

    expect(screen.getByRole('button', { name: 'Conferma' })).toBeDisabled();
  });

  it('sends nothing before the dialog is confirmed', async () => {
    await reviewCorrection('Napoli – Juventus, 1');

    expect(fixture.fakeApi.getRequests(SAVE_ROUTE)).toEqual([]);
    expect(fixture.fakeApi.getRequests(CONFIRM_ROUTE)).toEqual([]);
  });

  it('changes only the corrected match', async () => {
    await reviewCorrection('Napoli – Juventus, 1');

    await pressButton('Correggi e ricalcola');

    await screen.findByText('Risultati corretti: classifica aggiornata');
    expect(coupon.matches).toMatchObject([
      { result: '1' },
      { result: '1' },
      { result: 'void', postponed: true },
    ]);
  });

  it('keeps the correction when the request fails', async () => {
    fixture.fakeApi.fail(CONFIRM_ROUTE, 500, 'internal_error');
    await reviewCorrection('Napoli – Juventus, 1');

    await pressButton('Correggi e ricalcola');

    await screen.findByText(/Il server ha avuto un problema/);
    expect(screen.getByText('Era X, ora 1')).toBeOnTheScreen();
  });

  it('names the cup that a correction replays', async () => {
    stubDependentCup('Coppa del Bar');

    await reviewCorrection('Napoli – Juventus, 1');

    expect(screen.getByText(/Coppa del Bar/)).toBeOnTheScreen();
  });

  it('shows no cup warning for the result of a postponed match', async () => {
    stubDependentCup('Coppa del Bar');

    await reviewCorrection('Roma – Lazio, 2');

    expect(screen.queryByText(/Coppa del Bar/)).not.toBeOnTheScreen();
  });

  it('asks before discarding a correction', async () => {
    await renderResults();
    await pressRadio('Napoli – Juventus, 1');

    await pressButton('Indietro');

    expect(await screen.findByText('Uscire senza salvare?')).toBeOnTheScreen();
  });
});

it('offers no result entry for an open coupon', async () => {
  coupon = addCoupon(fixture);

  await renderResults();

  expect(await screen.findByText('La giornata 1 non è ancora chiusa')).toBeOnTheScreen();
});
