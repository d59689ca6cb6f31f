import { screen } from '@testing-library/react-native';

import type { Column, Team } from '@/api';
import { createLeagueFixture, renderApp } from '@/testing';
import { buildCupCoupon, buildCupTie, CUP_ME, CUP_OPPONENT } from '@/testing/cupData';

import type { CupTie } from '../types';

const CARRIED_OVER_COLUMN: Column = {
  ...CUP_ME,
  submittedAt: null,
  carriedOver: true,
  points: 1,
  rank: 1,
  isBest: true,
  picks: [{ matchId: 'match', sign: 'X', outcome: 'correct' }],
};

function buildTeam(name: string): Team {
  return { id: name, name, primaryColor: '#000000', secondaryColor: '#FFFFFF' };
}

/** The tie has one match, which the first player got right. The second player has no column. */
async function renderTie(tie: Partial<CupTie> = {}): Promise<void> {
  const { fakeApi, player } = createLeagueFixture();
  const teams = { homeTeam: buildTeam('Inter'), awayTeam: buildTeam('Milan') };
  fakeApi.stub('GET /cups/{id}/ties/{tieNo}', {
    cupName: 'Coppa d’inverno',
    round: { round: 1, kind: 'group', coupon: buildCupCoupon() },
    tie: buildCupTie({ pointsA: 1, pointsB: 0, ...tie }),
    matches: [{ ...teams, id: 'match', order: 1, result: 'X', postponed: false, externalId: null }],
    sideA: { player: CUP_ME, column: CARRIED_OVER_COLUMN },
    sideB: { player: CUP_OPPONENT, column: null },
  });
  await renderApp('/cup/cup/ties/1', { fakeApi, signedInAs: player });
  await screen.findByText('Inter – Milan');
}

it('shows the picks of both players for a match', async () => {
  await renderTie();

  const [pickA, pickB] = screen.getAllByRole('img');
  expect(pickA).toHaveAccessibleName('X, indovinato');
  expect(pickB).toHaveAccessibleName('Nessun pronostico');
});

it.each(['Colonna riportata', 'Nessuna colonna'])('marks a side with "%s"', async (label) => {
  await renderTie();

  expect(screen.getByText(label)).toBeOnTheScreen();
});

it('calls the score provisional until the round is resolved', async () => {
  await renderTie({ pointsA: null, pointsB: null, winner: null });

  expect(screen.getByText('Punteggio provvisorio')).toBeOnTheScreen();
});

it('explains why a late result is missing from the score', async () => {
  await renderTie({ pointsA: 0, winner: null });

  expect(screen.getByText(/partite rinviate contano in classifica/)).toBeOnTheScreen();
});
