import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import {
  addColumn,
  addCoupon,
  addPlayer,
  createLeagueFixture,
  type LeagueFixture,
  pressButton,
  renderApp,
} from '@/testing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

let fixture: LeagueFixture;

beforeEach(() => {
  fixture = createLeagueFixture();
});

function renderHome() {
  return renderApp('/organizer', { fakeApi: fixture.fakeApi, signedInAs: fixture.organizer });
}

describe('before the first coupon', () => {
  it('says why to invite friends first', async () => {
    await renderHome();

    expect(await screen.findByText(/chi entra dopo gioca dalla successiva/)).toBeOnTheScreen();
  });

  it('shares an invitation with the invite code', async () => {
    const app = await renderHome();

    await pressButton('Invita gli amici');

    expect(app.device.shareText).toHaveBeenCalledWith(
      expect.stringContaining(fixture.league.inviteCode),
    );
  });

  it('opens the editor for matchday 1', async () => {
    const app = await renderHome();

    await pressButton('Prepara la giornata 1');

    expect(app.getPathname()).toBe('/organizer/coupons/new');
  });

  it('resumes an existing draft', async () => {
    const draft = addCoupon(fixture, { status: 'draft' });
    const app = await renderHome();

    await pressButton('Riprendi la bozza');

    expect(app.getPathname()).toBe(`/organizer/coupons/${draft.id}`);
  });
});

describe('with an open coupon', () => {
  it('names the players without a column', async () => {
    addPlayer(fixture, 'Zio Nino');
    addColumn(fixture, addCoupon(fixture), fixture.organizer, ['1', 'X', '2']);

    await renderHome();

    expect(await screen.findByText('Mancano Luca Ferri e Zio Nino.')).toBeOnTheScreen();
  });

  it('shares a reminder that omits its sender', async () => {
    addCoupon(fixture);
    const app = await renderHome();

    await pressButton('Ricordalo in chat');

    expect(app.device.shareText.mock.lastCall?.[0].split('\n')).toEqual([
      '⏰ Bar dello Sport',
      expect.stringMatching(/^La giornata 1 \(Serie A\) chiude .+ alle \d\d:\d\d\.$/),
      'Manca Luca Ferri.',
      'Invia la tua colonna su Tredici!',
    ]);
  });

  it('lists more than five names in a sheet', async () => {
    for (const name of ['Anna Villa', 'Paolo Neri', 'Rita Costa', 'Teo Marini', 'Zio Nino']) {
      addPlayer(fixture, name);
    }
    addCoupon(fixture);
    await renderHome();

    await pressButton('Vedi tutti');

    expect(await screen.findByText('Zio Nino')).toBeOnTheScreen();
  });

  it('leads to the coupon when only the organizer is missing', async () => {
    const coupon = addCoupon(fixture);
    addColumn(fixture, coupon, fixture.player, ['1', 'X', '2']);
    const app = await renderHome();

    await pressButton('Compila la tua colonna');

    expect(app.getPathname()).toBe('/coupon');
    expect(app.getSearchParams().couponId).toBe(coupon.id);
  });

  it('offers no reminder once every column has arrived', async () => {
    const coupon = addCoupon(fixture);
    addColumn(fixture, coupon, fixture.player, ['1', 'X', '2']);
    addColumn(fixture, coupon, fixture.organizer, ['1', '1', '1']);

    await renderHome();

    expect(await screen.findByText('Sono arrivate tutte le colonne.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Ricordalo in chat' })).not.toBeOnTheScreen();
  });

  it('shares the coupon as text', async () => {
    addCoupon(fixture);
    const app = await renderHome();

    await pressButton('Condividi la schedina');

    await waitFor(() =>
      expect(app.device.shareText).toHaveBeenCalledWith(
        expect.stringContaining('1. Inter – Milan'),
      ),
    );
  });

  it('copies the invite code', async () => {
    addCoupon(fixture);
    await renderHome();

    await pressButton('Copia il codice');

    expect(setStringAsync).toHaveBeenCalledWith(fixture.league.inviteCode);
  });
});

describe('task list', () => {
  it('leads from a closed coupon to its results', async () => {
    const coupon = addCoupon(fixture, { status: 'closed', results: ['1'] });
    const app = await renderHome();

    await pressButton(/Inserisci i risultati/);

    expect(app.getPathname()).toBe(`/organizer/results/${coupon.id}`);
  });

  it('asks for confirmation once every result is entered', async () => {
    addCoupon(fixture, { status: 'closed', results: ['1', 'X', '2'] });

    await renderHome();

    expect(await screen.findByText('Conferma i risultati')).toBeOnTheScreen();
  });

  it('keeps a scored coupon with a postponed match', async () => {
    addCoupon(fixture, { status: 'scored', results: ['1', 'X', 'postponed'] });

    await renderHome();

    expect(await screen.findByText('Aggiorna la partita rinviata')).toBeOnTheScreen();
  });

  it('lists missing results before an older postponed match', async () => {
    addCoupon(fixture, {
      status: 'scored',
      results: ['1', 'X', 'postponed'],
      deadline: '2020-01-04T14:00:00Z',
    });
    addCoupon(fixture, { status: 'closed' });

    await renderHome();

    const [firstTask, secondTask] = await screen.findAllByText(/^(Inserisci|Aggiorna)/);
    expect(firstTask).toHaveTextContent('Inserisci i risultati');
    expect(secondTask).toHaveTextContent('Aggiorna la partita rinviata');
  });

  it('leads from a draft to the editor', async () => {
    addCoupon(fixture);
    const draft = addCoupon(fixture, { status: 'draft' });
    const app = await renderHome();

    await pressButton(/Pubblica la bozza/);

    expect(app.getPathname()).toBe(`/organizer/coupons/${draft.id}`);
  });
});
