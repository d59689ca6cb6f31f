import { screen } from '@testing-library/react-native';

import { createLeagueFixture, type LeagueFixture, pressButton, renderApp } from '@/testing';

import type { AuditEvent } from './queries';

const NO_DETAILS: AuditEvent['details'] = {
  matchday: null,
  categoryName: null,
  oldDeadline: null,
  newDeadline: null,
  homeTeamName: null,
  awayTeamName: null,
  oldResult: null,
  newResult: null,
  seasonName: null,
};

let fixture: LeagueFixture;

beforeEach(() => {
  fixture = createLeagueFixture();
});

function buildEvent(
  kind: AuditEvent['kind'],
  details: Partial<AuditEvent['details']> = {},
): AuditEvent {
  return {
    id: 1,
    kind,
    createdAt: '2025-09-13T10:30:00Z',
    actor: { playerId: 'giulia-riva', displayName: 'Giulia Riva' },
    subject: { playerId: 'zio-nino', displayName: 'Zio Nino' },
    details: { ...NO_DETAILS, ...details },
  };
}

function renderHistory() {
  return renderApp('/history', { fakeApi: fixture.fakeApi, signedInAs: fixture.player });
}

function renderHistoryWith(...events: AuditEvent[]) {
  fixture.fakeApi.stub('GET /history', { events, nextCursor: null });
  return renderHistory();
}

it('says who changed which member', async () => {
  await renderHistoryWith(buildEvent('member_removed'));

  expect(await screen.findByText('Giulia Riva ha rimosso Zio Nino dalla lega')).toBeOnTheScreen();
});

it('words a self-demotion without repeating the name', async () => {
  const event = buildEvent('member_demoted');
  await renderHistoryWith({ ...event, subject: event.actor });

  expect(
    await screen.findByText('Giulia Riva ha lasciato il ruolo di organizzatore'),
  ).toBeOnTheScreen();
});

it('distinguishes the late result of a postponed match from a correction', async () => {
  await renderHistoryWith(
    buildEvent('result_corrected', { oldResult: 'postponed', newResult: 'X' }),
  );

  expect(
    await screen.findByText(/ha inserito il risultato di una partita rinviata/),
  ).toBeOnTheScreen();
});

it('shows the time and the coupon of an event', async () => {
  await renderHistoryWith(buildEvent('coupon_published', { matchday: 3, categoryName: 'Serie A' }));

  expect(await screen.findByText('12:30 · Serie A · Giornata 3')).toBeOnTheScreen();
});

it('shows the old and new result of a correction', async () => {
  const teams = { homeTeamName: 'Inter', awayTeamName: 'Milan' };
  await renderHistoryWith(
    buildEvent('result_corrected', { ...teams, oldResult: 'postponed', newResult: 'X' }),
  );

  expect(await screen.findByLabelText('Prima: Rinviata. Dopo: X.')).toBeOnTheScreen();
});

it('shows the old and new deadline', async () => {
  const deadlines = { oldDeadline: '2025-09-13T13:00:00Z', newDeadline: '2025-09-14T16:00:00Z' };
  await renderHistoryWith(buildEvent('deadline_moved', deadlines));

  expect(
    await screen.findByLabelText(/Prima: .*13 set.*15:00\. Dopo: .*14 set.*18:00/),
  ).toBeOnTheScreen();
});

it('groups the events of one day under one heading', async () => {
  await renderHistoryWith(
    { ...buildEvent('member_readmitted'), id: 2 },
    buildEvent('member_removed'),
  );
  await screen.findByText(/ha rimosso/);

  expect(screen.getAllByText('sabato 13 settembre 2025')).toHaveLength(1);
});

it('explains an empty history', async () => {
  await renderHistoryWith();

  expect(await screen.findByText('Ancora nessuna attività')).toBeOnTheScreen();
});

it('opens the coupon from an empty history', async () => {
  const app = await renderHistoryWith();

  await pressButton('Vai alla schedina');

  expect(app.getPathname()).toBe('/coupon');
});

describe('paging', () => {
  const firstPage = { events: [{ ...buildEvent('member_readmitted'), id: 2 }], nextCursor: 1 };
  const lastPage = { events: [buildEvent('member_removed')], nextCursor: null };

  it('appends the next page at the end of the list', async () => {
    fixture.fakeApi.handle('GET /history', ({ params }) => (params.cursor ? lastPage : firstPage));

    await renderHistory();

    expect(await screen.findByText(/ha rimosso/)).toBeOnTheScreen();
    expect(screen.getByText(/ha riammesso/)).toBeOnTheScreen();
  });

  it('retries a page that failed', async () => {
    fixture.fakeApi.handle('GET /history', () => {
      fixture.fakeApi.fail('GET /history', 500, 'internal_error');
      return firstPage;
    });
    await renderHistory();
    await screen.findByText(/^Errore del server/);
    fixture.fakeApi.stub('GET /history', lastPage);

    await pressButton('Mostra le attività precedenti');

    expect(await screen.findByText(/ha rimosso/)).toBeOnTheScreen();
  });
});
