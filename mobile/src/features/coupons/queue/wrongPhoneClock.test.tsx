import { screen } from '@testing-library/react-native';

import type { Coupon } from '@/api';
import {
  addCoupon,
  createLeagueFixture,
  type FakeApi,
  goOffline,
  renderCouponTab,
  type RenderedApp,
  skipTime,
  submitSigns,
  waitForPersistedCache,
} from '@/testing';

const SECONDS_TO_DEADLINE = 30 * 60;
/** Allows for a first render that takes minutes. The phone's clock would be off by 60. */
const EXPECTED_COUNTDOWN = /: (2\d|30) min/;

describe.each([
  ['ahead', -3600],
  ['behind', 3600],
])('with the phone clock an hour %s', (_, serverOffsetSeconds) => {
  let fakeApi: FakeApi;
  let coupon: Coupon;
  let app: RenderedApp;

  beforeEach(async () => {
    const fixture = createLeagueFixture();
    fakeApi = fixture.fakeApi;
    fakeApi.advanceClock(serverOffsetSeconds);
    coupon = addCoupon(fixture, { deadline: fakeApi.state.getTimestamp(SECONDS_TO_DEADLINE) });
    app = await renderCouponTab(fixture);
  });

  it('counts down on server time', async () => {
    expect(await screen.findByRole('timer')).toHaveAccessibleName(EXPECTED_COUNTDOWN);
  });

  it('counts down on server time after an offline restart', async () => {
    await waitForPersistedCache('Juventus');
    await goOffline(fakeApi);

    await app.restart();

    expect(await screen.findByRole('timer')).toHaveAccessibleName(EXPECTED_COUNTDOWN);
  });

  it('submits a column stamped with server time', async () => {
    await submitSigns(coupon, ['1', 'X', '2']);

    await screen.findByText('Colonna inviata');
    const editedAt = fakeApi.getRequests('PUT /coupons/{id}/column')[0]?.body.editedAt ?? '';
    const errorMs = Date.parse(editedAt) - Date.parse(fakeApi.state.getTimestamp());
    expect(Math.abs(errorMs)).toBeLessThan(60_000);
  });

  it('closes the coupon at the deadline of the server', async () => {
    await screen.findByRole('timer');
    await goOffline(fakeApi);

    skipTime(SECONDS_TO_DEADLINE);

    expect(await screen.findByText('Chiusa')).toBeOnTheScreen();
  });
});
