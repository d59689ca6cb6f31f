import { screen, userEvent } from '@testing-library/react-native';

import {
  createLeagueFixture,
  type LeagueFixture,
  pressButton,
  pressRadio,
  renderApp,
  type RenderedApp,
} from '@/testing';
import { buildCup, buildCupCoupon, buildCupFinal, CUP_ME, CUP_OPPONENT } from '@/testing/cupData';

import type { Cup } from '../types';

async function renderCup(overrides: Partial<Cup> = {}, tabName?: string): Promise<RenderedApp> {
  const { fakeApi, player } = createLeagueFixture();
  fakeApi.stub('GET /cups/{id}', buildCup(overrides));
  const app = await renderApp('/cup/cup', { fakeApi, signedInAs: player });
  if (tabName) await userEvent.press(await screen.findByRole('tab', { name: tabName }));
  return app;
}

it('opens a cup in setup on the provisional cut', async () => {
  const candidates = [
    { ...CUP_ME, seed: 1, points: 9 },
    { ...CUP_OPPONENT, seed: 2, points: 8 },
  ];

  await renderCup({ status: 'setup', candidates });

  expect(await screen.findByText('Entrano i primi 2')).toBeOnTheScreen();
});

describe('when the loaded cup advances to the knockout stage', () => {
  let fixture: LeagueFixture;

  beforeEach(async () => {
    fixture = createLeagueFixture();
    fixture.fakeApi.stub('GET /cups/{id}', buildCup({ status: 'groups' }));
    await renderApp('/cup/cup', { fakeApi: fixture.fakeApi, signedInAs: fixture.player });
    await screen.findByRole('tab', { name: 'Gironi', selected: true });
  });

  async function advanceCup(): Promise<void> {
    const name = 'Coppa di primavera';
    fixture.fakeApi.stub('GET /cups/{id}', buildCup({ status: 'knockout', name }));
    fixture.fakeApi.live.emitChange(fixture.league.id, 'cups');
    await screen.findByRole('heading', { name });
  }

  it('shows the bracket', async () => {
    await advanceCup();

    expect(screen.getByRole('tab', { name: 'Tabellone' })).toBeSelected();
  });

  it('keeps a tab that the user selected', async () => {
    await userEvent.press(screen.getByRole('tab', { name: 'Calendario' }));

    await advanceCup();

    expect(screen.getByRole('tab', { name: 'Calendario' })).toBeSelected();
  });
});

it('says how many members are missing', async () => {
  await renderCup({ status: 'setup', setupReason: 'too_few_members', missingMemberCount: 1 });

  expect(await screen.findByText('Manca 1 giocatore')).toBeOnTheScreen();
});

it('names an earlier coupon whose results the cup awaits', async () => {
  const awaitedCoupon = buildCupCoupon({ status: 'closed', categoryName: 'Serie B', matchday: 3 });

  await renderCup({ awaitedCoupon });

  expect(await screen.findByText(/risultati della giornata 3 di Serie B/)).toBeOnTheScreen();
});

it('shows the group table', async () => {
  await renderCup({}, 'Gironi');

  expect(
    screen.getByLabelText('1°, Luca Ferri. Punti 3, vinte 1, pari 0, perse 0, indovinati 7'),
  ).toBeOnTheScreen();
});

it('draws a bye in the bracket', async () => {
  await renderCup({
    rounds: [
      { round: 1, kind: 'semifinal', coupon: null },
      { round: 2, kind: 'final', coupon: null },
    ],
    ties: [
      buildCupFinal({
        tieNo: 1,
        round: 1,
        stage: 'knockout',
        playerB: null,
        slotB: null,
        winner: CUP_ME.playerId,
      }),
      buildCupFinal(),
    ],
  });

  expect(await screen.findByLabelText('Luca Ferri passa il turno')).toBeOnTheScreen();
});

it('says that the standings decided a drawn final', async () => {
  const final = buildCupFinal({
    pointsA: 6,
    pointsB: 6,
    winner: CUP_ME.playerId,
    tiebreak: 'rank',
  });

  await renderCup({ status: 'finished', champion: CUP_ME, ties: [final] });

  expect(await screen.findByText('Vince per classifica')).toBeOnTheScreen();
});

it('names who rests in a round of an odd group', async () => {
  const third = { playerId: 'nino', displayName: 'Zio Nino', seed: 3, groupNo: 1 };

  await renderCup(
    { entrants: [...buildCup().entrants, { ...third, progress: 'playing' }] },
    'Calendario',
  );

  expect(await screen.findByText('Riposa Zio Nino')).toBeOnTheScreen();
});

it('filters the schedule to the ties of the user', async () => {
  await renderCup({ ties: [buildCupFinal({ playerA: null })] }, 'Calendario');
  await screen.findByLabelText('1° girone A contro Giulia Riva');

  await pressRadio('Le mie');

  expect(screen.queryByLabelText('1° girone A contro Giulia Riva')).not.toBeOnTheScreen();
});

it('links a round to its matchday', async () => {
  const app = await renderCup({}, 'Calendario');

  await pressButton('Giornata 6');

  expect(app.getPathname()).toBe('/matchdays/coupon');
});

it('opens the columns of a closed tie', async () => {
  const app = await renderCup({}, 'Calendario');

  await userEvent.press(await screen.findByLabelText('Luca Ferri contro Giulia Riva, 7 a 5'));

  expect(app.getPathname()).toBe('/cup/cup/ties/1');
});

it('shares the ties of the current round', async () => {
  const { device } = await renderCup();

  await pressButton('Condividi');

  expect(device.shareText).toHaveBeenCalledWith(
    '🏆 Coppa d’inverno\nFinale · Giornata da assegnare\n\nLuca Ferri contro Giulia Riva',
  );
});
