import { screen, userEvent, within } from '@testing-library/react-native';

import {
  createLeagueFixture,
  type LeagueFixture,
  pressButton,
  pressRadio,
  renderApp,
} from '@/testing';
import { buildStandingRow, buildStandings } from '@/testing/standingsData';

import type { Standings } from './queries';

const TWO_CATEGORIES = [
  { id: 'serie-a', name: 'Serie A' },
  { id: 'coppa-italia', name: 'Coppa Italia' },
];
const FOURTH_POSITION = {
  rank: 4,
  points: 5,
  podiumGap: 3,
  above: buildStandingRow(3, 'Zio Nino', 7),
  below: buildStandingRow(5, 'Sara Conti', 1),
};

let fixture: LeagueFixture;

beforeEach(() => {
  fixture = createLeagueFixture();
});

function renderStandings(overrides: Partial<Standings> = {}) {
  fixture.fakeApi.stub('GET /standings', buildStandings(overrides));
  return renderApp('/standings', { fakeApi: fixture.fakeApi, signedInAs: fixture.player });
}

function buildRows(ranks: number[]) {
  return ranks.map((rank, index) => buildStandingRow(rank, `Giocatore ${index + 1}`, 400 - rank));
}

describe('position', () => {
  it('shows the podium gap', async () => {
    await renderStandings({ position: FOURTH_POSITION });

    expect(await screen.findByText('3 punti al podio')).toBeOnTheScreen();
  });

  it('shows "Sul podio" without a gap', async () => {
    await renderStandings({ position: { ...FOURTH_POSITION, rank: 3, podiumGap: null } });

    expect(await screen.findByText('Sul podio')).toBeOnTheScreen();
  });

  it('shows the adjacent rows', async () => {
    await renderStandings({ position: FOURTH_POSITION });

    expect(await screen.findByLabelText('Subito sopra: Zio Nino, 7 punti')).toBeOnTheScreen();
    expect(screen.getByLabelText('Subito sotto: Sara Conti, 1 punto')).toBeOnTheScreen();
  });

  it('marks an adjacent row with the same rank as tied', async () => {
    const above = buildStandingRow(4, 'Zio Nino', FOURTH_POSITION.points);
    await renderStandings({ position: { ...FOURTH_POSITION, above } });

    expect(await screen.findByLabelText(/^A pari merito: Zio Nino/)).toBeOnTheScreen();
  });
});

describe('podium', () => {
  it.each([
    { ranks: [1], expectedMedals: ['Oro'] },
    { ranks: [1, 2], expectedMedals: ['Argento', 'Oro'] },
    { ranks: [1, 2, 3, 4], expectedMedals: ['Argento', 'Oro', 'Bronzo'] },
    { ranks: [1, 1, 3], expectedMedals: ['Oro', 'Oro', 'Bronzo'] },
    { ranks: [1, 1, 1], expectedMedals: ['Oro', 'Oro', 'Oro'] },
  ])('shows $expectedMedals for ranks $ranks', async ({ ranks, expectedMedals }) => {
    await renderStandings({ rows: buildRows(ranks) });

    const steps = await screen.findAllByLabelText(/^(Oro|Argento|Bronzo):/);

    expect(steps.map((step) => step.props['aria-label'].split(':')[0])).toEqual(expectedMedals);
  });

  it('names the medallists who have no step', async () => {
    await renderStandings({ rows: buildRows([1, 2, 3, 3, 5]) });

    expect(await screen.findByText('Al 3° posto anche Giocatore 4')).toBeOnTheScreen();
  });
});

describe('before the first scored coupon', () => {
  it('lists the players without ranks or medals', async () => {
    await renderStandings({ scoredCouponCount: 0, rows: buildRows([1, 1]) });

    expect(await screen.findByLabelText('Giocatore 1')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/posto|Oro/)).not.toBeOnTheScreen();
  });

  it('offers no sharing', async () => {
    await renderStandings({ scoredCouponCount: 0 });
    await screen.findByText('Si parte da zero');

    expect(screen.queryByLabelText('Condividi la classifica')).not.toBeOnTheScreen();
  });
});

describe('table', () => {
  it.each([
    { overrides: { rankChange: 2 }, expectedNote: 'sale di 2 posizioni' },
    { overrides: { rankChange: -1 }, expectedNote: 'scende di 1 posizione' },
    { overrides: { active: false }, expectedNote: 'Non attivo' },
    { overrides: { decidedByOnTimeCount: true }, expectedNote: '2 colonne in tempo' },
  ])('notes "$expectedNote" on a row with $overrides', async ({ overrides, expectedNote }) => {
    await renderStandings({ rows: [buildStandingRow(1, 'Zio Nino', 7, overrides)] });

    expect(
      await screen.findByLabelText(`1° posto, Zio Nino, 7 punti, ${expectedNote}`),
    ).toBeOnTheScreen();
  });

  it('explains the tie-break when on-time columns separate equal points', async () => {
    await renderStandings({
      rows: [buildStandingRow(1, 'Zio Nino', 7, { decidedByOnTimeCount: true })],
    });

    expect(await screen.findByText(/^A parità di punti/)).toBeOnTheScreen();
  });

  it("marks the user's row", async () => {
    const { playerId } = fixture.player;
    await renderStandings({ rows: [buildStandingRow(1, 'Luca Ferri', 7, { playerId })] });

    expect(await screen.findByLabelText('1° posto, Luca Ferri (tu), 7 punti')).toBeOnTheScreen();
  });

  it('mounts only the first rows of 300', async () => {
    await renderStandings({
      rows: buildRows(Array.from({ length: 300 }, (_, index) => index + 1)),
    });

    const rows = await screen.findAllByLabelText(/posto, Giocatore/);

    expect(rows.length).toBeLessThan(40);
  });

  it("opens a player's page from their row", async () => {
    const app = await renderStandings();

    await userEvent.press(await screen.findByLabelText('2° posto, Marco Sala, 9 punti'));

    expect(app.getPathname()).toBe('/players/marco-sala');
  });
});

describe('category filter', () => {
  it('is hidden with one category', async () => {
    await renderStandings();
    await screen.findByText('Dopo 2 giornate');

    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  it('shows the table of the selected category', async () => {
    await renderStandings({ categories: TWO_CATEGORIES });

    await pressRadio('Coppa Italia');
    await screen.findByText('Dopo 2 giornate');

    expect(fixture.fakeApi.getRequests('GET /standings').at(-1)?.params.categoryId).toBe(
      'coppa-italia',
    );
  });

  it('stays available when a category fails to load', async () => {
    await renderStandings({ categories: TWO_CATEGORIES });
    const categoryChip = await screen.findByRole('radio', { name: 'Coppa Italia' });
    fixture.fakeApi.fail('GET /standings', 500, 'internal_error');

    await userEvent.press(categoryChip);
    await screen.findByText('Caricamento non riuscito');

    expect(screen.getByRole('radio', { name: 'Generale' })).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  async function openShareSheet() {
    await pressButton('Condividi la classifica');
    return within(screen.getByLabelText('Condividi la classifica'));
  }

  it('counts the players that the image omits', async () => {
    await renderStandings({ rows: buildRows([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]) });

    const sheet = await openShareSheet();

    expect(sheet.getByText('e altri 2 giocatori')).toBeOnTheScreen();
  });

  it('hands the image to the share sheet', async () => {
    const { device } = await renderStandings();
    const sheet = await openShareSheet();

    await userEvent.press(sheet.getByRole('button', { name: 'Condividi l’immagine' }));

    expect(device.shareView).toHaveBeenCalledWith('classifica.png', expect.anything());
  });

  it('reports a failed capture', async () => {
    const { device } = await renderStandings();
    device.shareView.mockRejectedValue(new Error('The view cannot be captured'));
    const sheet = await openShareSheet();

    await userEvent.press(sheet.getByRole('button', { name: 'Condividi l’immagine' }));

    expect(await screen.findByText(/^Non siamo riusciti a creare l’immagine/)).toBeOnTheScreen();
  });
});
