import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createLeagueFixture, goOffline, renderCouponTab } from '@/testing';

beforeEach(async () => {
  const fixture = createLeagueFixture();
  fixture.fakeApi.fail('GET /cups', 500, 'internal_error');
  await renderCouponTab(fixture);
  await screen.findByText('Nessuna schedina aperta');
  await goOffline(fixture.fakeApi);
  await act(async () => router.navigate('/cups'));
  await screen.findByText('Sei offline');
});

it('shows no data age above a screen that has no data', async () => {
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

it('shows the data age again on a screen that has data', async () => {
  await act(async () => router.navigate('/coupon'));

  expect(await screen.findByText(/^Offline · dati aggiornati/)).toBeOnTheScreen();
});
