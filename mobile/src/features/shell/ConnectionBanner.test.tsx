import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createLeagueFixture, goOffline, renderCouponTab } from '@/testing';

it('shows no data age above a screen that has no data', async () => {
  const fixture = createLeagueFixture();
  await renderCouponTab(fixture);
  await screen.findByText('Nessuna schedina aperta');
  await goOffline(fixture.fakeApi);

  await act(async () => router.push('/history'));

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});
