import { screen } from '@testing-library/react-native';

import { createLeagueFixture, type LeagueFixture, renderApp } from '@/testing';
import { buildPlayerMatchday } from '@/testing/standingsData';

import type { PlayerProfile } from './queries';

const RANK_HISTORY = [
  { matchday: 1, rank: 9, callerRank: 3 },
  { matchday: 2, rank: 1, callerRank: 4 },
];

let fixture: LeagueFixture;

beforeEach(() => {
  fixture = createLeagueFixture();
});

async function renderPlayer(overrides: Partial<PlayerProfile> = {}) {
  const profile: PlayerProfile = {
    playerId: 'marco-sala',
    displayName: 'Marco Sala',
    active: true,
    rank: 1,
    points: 99,
    statistics: { hitRate: 55, bestPoints: 9, matchdaysWon: 4 },
    rankHistory: RANK_HISTORY,
    matchdays: [buildPlayerMatchday()],
    ...overrides,
  };
  fixture.fakeApi.stub('GET /players/{playerId}', profile);
  await renderApp(`/players/${profile.playerId}`, {
    fakeApi: fixture.fakeApi,
    signedInAs: fixture.player,
  });
  await screen.findByText('Colonne');
}

it('shows the rank and the points', async () => {
  await renderPlayer();

  expect(screen.getByText('1° posto · 99 punti')).toBeOnTheScreen();
});

it('shows the statistics', async () => {
  await renderPlayer();

  expect(screen.root).toHaveTextContent(/55%indovinati9record4giornate vinte/);
});

it('shows dashes instead of statistics before the first scored coupon', async () => {
  await renderPlayer({ statistics: { hitRate: null, bestPoints: null, matchdaysWon: 0 } });

  expect(screen.root).toHaveTextContent(/–indovinati–record/);
});

it('names a deleted account "Ex giocatore"', async () => {
  await renderPlayer({ displayName: null, active: false, rank: null, rankHistory: [] });

  expect(screen.getByRole('heading', { name: 'Ex giocatore' })).toBeOnTheScreen();
});

it('marks an inactive member', async () => {
  await renderPlayer({ active: false });

  expect(screen.getByText('Non fa più parte della lega')).toBeOnTheScreen();
});

describe('rank chart', () => {
  it("compares the player's ranks with the user's", async () => {
    await renderPlayer();

    expect(screen.getByLabelText('Marco Sala: 9°, 1°. Tu: 3°, 4°')).toBeOnTheScreen();
  });

  it("has one series on the user's own page", async () => {
    await renderPlayer({ playerId: fixture.player.playerId });

    expect(screen.getByLabelText('Tu: 3°, 4°')).toBeOnTheScreen();
  });

  it('omits a user who has no rank in the season', async () => {
    await renderPlayer({
      rankHistory: RANK_HISTORY.map((point) => ({ ...point, callerRank: null })),
    });

    expect(screen.getByLabelText('Marco Sala: 9°, 1°')).toBeOnTheScreen();
  });

  it('is hidden with one scored coupon', async () => {
    await renderPlayer({ rankHistory: RANK_HISTORY.slice(0, 1) });

    expect(screen.queryByText('Posizione')).not.toBeOnTheScreen();
  });
});

describe('columns', () => {
  it('shows the picks of a closed coupon', async () => {
    await renderPlayer();

    expect(await screen.findByLabelText('1, indovinato')).toBeOnTheScreen();
    expect(screen.getByLabelText('X, sbagliato')).toBeOnTheScreen();
  });

  it('says that the column of an open coupon is hidden', async () => {
    await renderPlayer({
      matchdays: [buildPlayerMatchday({ status: 'open', hidden: true, picks: [] })],
    });

    expect(await screen.findByText('Visibile dopo la chiusura')).toBeOnTheScreen();
  });

  it('names the category when there are several', async () => {
    const cupColumn = buildPlayerMatchday({ couponId: 'coupon-2', categoryName: 'Coppa Italia' });
    await renderPlayer({ matchdays: [cupColumn, buildPlayerMatchday()] });

    expect(await screen.findByText('Coppa Italia')).toBeOnTheScreen();
  });
});
