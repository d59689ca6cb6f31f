import { screen } from '@testing-library/react-native';

import type { Coupon } from '@/api';
import {
  addColumn,
  addCoupon,
  createLeagueFixture,
  type LeagueFixture,
  pickSigns,
  pressButton,
  renderCouponTab,
  submitSigns,
} from '@/testing';

let fixture: LeagueFixture;
let coupon: Coupon;

beforeEach(() => {
  fixture = createLeagueFixture();
  coupon = addCoupon(fixture);
});

it('disables submit while a match has no pick', async () => {
  await renderCouponTab(fixture);

  await pickSigns(coupon, ['1', 'X']);

  expect(screen.getByText('2 di 3 · ne manca 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Invia colonna' })).toBeDisabled();
});

it('says that a complete column is not submitted yet', async () => {
  await renderCouponTab(fixture);

  await pickSigns(coupon, ['1', 'X', '2']);

  expect(screen.getByText('Non ancora inviata')).toBeOnTheScreen();
  expect(fixture.fakeApi.state.columns).toEqual([]);
});

it('submits a complete column and shows when it was received', async () => {
  await renderCouponTab(fixture);

  await submitSigns(coupon, ['1', 'X', '2']);

  expect(await screen.findByText('Colonna inviata')).toBeOnTheScreen();
  expect(screen.getByText(/^Ricevuta oggi alle \d\d:\d\d$/)).toBeOnTheScreen();
  expect(fixture.fakeApi.state.columns).toMatchObject([{ signs: ['1', 'X', '2'] }]);
});

it('keeps unsubmitted taps across a restart', async () => {
  const app = await renderCouponTab(fixture);
  await pickSigns(coupon, ['X']);

  await app.restart();

  expect(await screen.findByLabelText('Inter – Milan, X')).toBeChecked();
});

it('ignores taps on matches that the organizer has replaced', async () => {
  const app = await renderCouponTab(fixture);
  await pickSigns(coupon, ['1', 'X', '2']);

  coupon.matches = addCoupon(fixture, { status: 'draft', matches: [['Como', 'Parma']] }).matches;
  await app.restart();

  expect(await screen.findByText('0 di 1 · ne manca 1')).toBeOnTheScreen();
});

describe('after a column was received', () => {
  beforeEach(async () => {
    addColumn(fixture, coupon, fixture.player, ['1', 'X', '2']);
    await renderCouponTab(fixture);
  });

  it('marks a changed pick as unsent', async () => {
    await pickSigns(coupon, ['2']);

    expect(screen.getByText('Modifiche non inviate')).toBeOnTheScreen();
  });

  it('shows it as received again when the pick is changed back', async () => {
    await pickSigns(coupon, ['2']);
    await pickSigns(coupon, ['1']);

    expect(screen.getByText(/^Ricevuta /)).toBeOnTheScreen();
  });

  it('restores the received picks when changes are discarded', async () => {
    await pickSigns(coupon, ['2']);

    await pressButton('Annulla modifiche');

    expect(screen.getByLabelText('Inter – Milan, 1')).toBeChecked();
  });

  it('submits the changed pick with the unchanged ones', async () => {
    await submitSigns(coupon, ['2']);

    await screen.findByText('Colonna inviata');
    expect(fixture.fakeApi.state.columns).toMatchObject([{ signs: ['2', 'X', '2'] }]);
  });
});
