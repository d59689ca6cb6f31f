import { screen } from '@testing-library/react-native';
import { secondsInDay } from 'date-fns/constants';

import {
  addColumn,
  addCoupon,
  createLeagueFixture,
  goOffline,
  type LeagueFixture,
  pickSigns,
  pressButton,
  renderCouponTab,
  skipTime,
} from '@/testing';

let fixture: LeagueFixture;

beforeEach(() => {
  fixture = createLeagueFixture();
});

it('leads an organizer to the entry of its results', async () => {
  const coupon = addCoupon(fixture, { status: 'closed' });
  const app = await renderCouponTab(fixture, fixture.organizer);

  await pressButton('Inserisci i risultati');

  expect(app.getPathname()).toBe(`/organizer/results/${coupon.id}`);
});

it('asks an organizer to confirm once every result is entered', async () => {
  addCoupon(fixture, { status: 'closed', results: ['1', 'X', '2'] });
  await renderCouponTab(fixture, fixture.organizer);

  expect(await screen.findByRole('button', { name: 'Conferma i risultati' })).toBeOnTheScreen();
});

it('offers a player no entry of results', async () => {
  addCoupon(fixture, { status: 'closed' });
  await renderCouponTab(fixture);
  await screen.findByText('Inter');

  expect(screen.queryByRole('button', { name: 'Inserisci i risultati' })).not.toBeOnTheScreen();
});

describe('with partial results', () => {
  beforeEach(async () => {
    const coupon = addCoupon(fixture, { status: 'closed', results: ['1', 'X'] });
    addColumn(fixture, coupon, fixture.player, ['1', '2', '2'], { rank: 2 });
    addColumn(fixture, coupon, fixture.organizer, ['1', 'X', '1']);
    await renderCouponTab(fixture);
  });

  it.each([
    'Inter – Milan, 1, indovinato, 100% della lega',
    'Napoli – Juventus, 2, sbagliato, 50% della lega',
    'Roma – Lazio, 2, in attesa del risultato, 50% della lega',
  ])('shows the pick "%s"', async (expectedLabel) => {
    expect(await screen.findByLabelText(expectedLabel)).toBeChecked();
  });

  it('marks the result of a missed match', async () => {
    expect(await screen.findByLabelText(/Napoli – Juventus, X, risultato/)).not.toBeChecked();
  });

  it('shows the provisional points and rank', async () => {
    expect(await screen.findByText('punto dopo 2 partite · 2° di giornata')).toBeOnTheScreen();
  });
});

it('shows a pick on a postponed match as neutral', async () => {
  const coupon = addCoupon(fixture, {
    status: 'closed',
    matches: [['Inter', 'Milan']],
    results: ['postponed'],
  });
  addColumn(fixture, coupon, fixture.player, ['1']);
  await renderCouponTab(fixture);

  expect(await screen.findByLabelText(/Inter – Milan, 1, partita nulla/)).toBeChecked();
  expect(screen.getByText('Rinviata')).toBeOnTheScreen();
});

it('shows no pick for a match that a carried-over column lacks', async () => {
  const coupon = addCoupon(fixture, { status: 'closed', results: ['1', 'X', '2'] });
  addColumn(fixture, coupon, fixture.player, ['1', 'X'], { submittedAt: null });

  await renderCouponTab(fixture);

  await screen.findByText('Colonna riportata');
  expect(
    screen.queryByRole('radio', { name: /^Roma – Lazio/, checked: true }),
  ).not.toBeOnTheScreen();
});

it('says that the player has no column', async () => {
  addCoupon(fixture, { status: 'closed' });
  await renderCouponTab(fixture);

  expect(await screen.findByText('Nessuna colonna inviata')).toBeOnTheScreen();
});

describe('when the deadline passes on screen', () => {
  it('turns read-only without the server', async () => {
    addColumn(fixture, addCoupon(fixture), fixture.player, ['1', 'X', '2']);
    await renderCouponTab(fixture);
    await screen.findByRole('timer');
    await goOffline(fixture.fakeApi);

    skipTime(secondsInDay);

    expect(await screen.findByText('Chiusa')).toBeOnTheScreen();
    expect(screen.getByLabelText('Inter – Milan, X')).toBeDisabled();
  });

  it('fetches the carried-over column', async () => {
    addColumn(fixture, addCoupon(fixture, { status: 'scored' }), fixture.player, ['2', '2', '2']);
    addCoupon(fixture);
    await renderCouponTab(fixture);
    await screen.findByRole('timer');

    skipTime(secondsInDay);

    expect(await screen.findByText('Colonna riportata')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Inter – Milan, 2/)).toBeChecked();
  });

  it('says that unsent picks do not count', async () => {
    const coupon = addCoupon(fixture);
    await renderCouponTab(fixture);
    await pickSigns(coupon, ['1']);

    skipTime(secondsInDay);

    expect(await screen.findByText(/non arrivati entro la chiusura non contano/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Inter – Milan, 1/)).not.toBeChecked();
  });
});
