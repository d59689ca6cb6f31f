import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { Column, Coupon } from '@/api';
import {
  addCoupon,
  createLeagueFixture,
  type LeagueFixture,
  pressButton,
  renderApp,
} from '@/testing';

let fixture: LeagueFixture;
let coupon: Coupon;

beforeEach(() => {
  fixture = createLeagueFixture();
  coupon = addCoupon(fixture, { status: 'scored', matchday: 18, results: ['1', 'X', 'void'] });
});

function buildColumn(overrides: Partial<Column> = {}): Column {
  return {
    playerId: 'marco-sala',
    displayName: 'Marco Sala',
    submittedAt: '2026-09-12T10:30:00Z',
    carriedOver: false,
    points: 1,
    rank: 1,
    isBest: true,
    picks: [
      { matchId: 'match-1', sign: '1', outcome: 'correct' },
      { matchId: 'match-2', sign: '2', outcome: 'wrong' },
    ],
    ...overrides,
  };
}

function renderMatchday(columns: Column[], shownCoupon = coupon, signedInAs = fixture.player) {
  const { fakeApi } = fixture;
  fakeApi.stub('GET /archive/{id}', { coupon: shownCoupon, columns });
  return renderApp(`/matchdays/${shownCoupon.id}`, { fakeApi, signedInAs });
}

describe('grid', () => {
  it('shows the result of each match', async () => {
    await renderMatchday([buildColumn()]);

    expect(await screen.findByLabelText('Inter – Milan: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Roma – Lazio: Nulla')).toBeOnTheScreen();
  });

  it('refetches when it is pulled down', async () => {
    await renderMatchday([buildColumn()]);
    await screen.findByText('Risultati');
    const columns = [buildColumn({ displayName: 'Rita Costa' })];
    fixture.fakeApi.stub('GET /archive/{id}', { coupon, columns });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByRole('button', { name: /Rita Costa/ })).toBeOnTheScreen();
  });

  it('leads an organizer to the results', async () => {
    const app = await renderMatchday([buildColumn()], coupon, fixture.organizer);

    await pressButton('Modifica i risultati');

    expect(app.getPathname()).toBe(`/organizer/results/${coupon.id}`);
  });

  it('does not offer a player to edit the results', async () => {
    await renderMatchday([buildColumn()]);
    await screen.findByText('Risultati');

    expect(screen.queryByLabelText('Modifica i risultati')).not.toBeOnTheScreen();
  });

  it('distinguishes a postponed match from a void one', async () => {
    coupon = addCoupon(fixture, { status: 'scored', results: ['1', 'X', 'postponed'] });
    await renderMatchday([buildColumn()]);

    expect(await screen.findByLabelText('Roma – Lazio: Rinviata')).toBeOnTheScreen();
  });

  it('shows one tile for each match in a row', async () => {
    await renderMatchday([buildColumn()]);

    const tiles = within(await screen.findByLabelText(/Marco Sala/)).getAllByRole('img');

    expect(tiles.map((tile) => tile.props['aria-label'])).toEqual([
      '1, indovinato',
      '2, sbagliato',
      'Nessun pronostico',
    ]);
  });

  it('shows when a column arrived', async () => {
    await renderMatchday([buildColumn({ submittedAt: '2026-09-12T10:30:00Z' })]);

    expect(await screen.findByText('12 set 12:30')).toBeOnTheScreen();
  });

  it('marks a carried-over column', async () => {
    await renderMatchday([buildColumn({ submittedAt: null, carriedOver: true })]);

    expect(await screen.findByLabelText(/Marco Sala.*Colonna riportata/)).toBeOnTheScreen();
  });

  it("marks the user's row", async () => {
    await renderMatchday([
      buildColumn({ playerId: fixture.player.playerId, displayName: 'Luca Ferri' }),
    ]);

    expect(await screen.findByLabelText(/Luca Ferri \(tu\)/)).toBeOnTheScreen();
  });

  it('names a deleted account "Ex giocatore"', async () => {
    await renderMatchday([buildColumn({ displayName: null })]);

    expect(await screen.findByLabelText(/^1° posto, Ex giocatore/)).toBeOnTheScreen();
  });

  it('mounts only the first rows of 300', async () => {
    await renderMatchday(
      Array.from({ length: 300 }, (_, index) => buildColumn({ playerId: `player-${index}` })),
    );

    const rows = await screen.findAllByLabelText(/Marco Sala/);

    expect(rows.length).toBeLessThan(40);
  });

  it("leads from a row to the player's page", async () => {
    const app = await renderMatchday([buildColumn()]);

    await userEvent.press(await screen.findByLabelText(/Marco Sala/));
    await pressButton('Vedi le statistiche');

    expect(app.getPathname()).toBe('/players/marco-sala');
  });
});

describe('summary', () => {
  it('names the players who share the best score', async () => {
    await renderMatchday([
      buildColumn(),
      buildColumn({ playerId: 'zio-nino', displayName: 'Zio Nino' }),
    ]);

    expect(await screen.findByText('Migliori di giornata')).toBeOnTheScreen();
    expect(screen.getByText('Marco Sala e Zio Nino')).toBeOnTheScreen();
  });

  it('is provisional while results come in', async () => {
    await renderMatchday(
      [buildColumn()],
      addCoupon(fixture, { status: 'closed', results: ['1', 'X'] }),
    );

    expect(await screen.findByText('In testa')).toBeOnTheScreen();
    expect(screen.getByText('Classifica provvisoria: 2 risultati su 3')).toBeOnTheScreen();
  });

  it('awaits the first result', async () => {
    const column = buildColumn({ rank: null, points: 0, isBest: false });
    await renderMatchday([column], addCoupon(fixture, { status: 'closed' }));

    expect(await screen.findByText('In attesa dei risultati')).toBeOnTheScreen();
  });

  it('has no best when nobody scored', async () => {
    await renderMatchday([buildColumn({ points: 0, isBest: false })]);

    expect(await screen.findByText('Nessuno ha fatto punti')).toBeOnTheScreen();
  });

  it('is shared as an image', async () => {
    const { device } = await renderMatchday([buildColumn()]);

    await pressButton('Condividi la giornata');
    await pressButton('Condividi l’immagine');

    expect(device.shareView).toHaveBeenCalledWith('giornata-18.png', expect.anything());
  });
});

it('lists the results of a matchday without columns', async () => {
  await renderMatchday([]);

  expect(await screen.findByText('Nessuno ha giocato questa giornata.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Napoli – Juventus: X')).toBeOnTheScreen();
});

it('says that the columns of an open coupon are hidden', async () => {
  const { fakeApi, player } = fixture;
  fakeApi.fail('GET /archive/{id}', 403, 'picks_hidden');

  await renderApp(`/matchdays/${coupon.id}`, { fakeApi, signedInAs: player });

  expect(await screen.findByText('Visibile dopo la chiusura')).toBeOnTheScreen();
});
