import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { addCoupon, createLeagueFixture, goOffline, renderApp } from '@/testing';

it('tells screen readers once that the connection is lost', async () => {
  const fixture = createLeagueFixture();
  addCoupon(fixture);
  await renderApp('/coupon', { fakeApi: fixture.fakeApi, signedInAs: fixture.player });
  await screen.findByRole('timer');

  await goOffline(fixture.fakeApi);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([['Offline']]);
});
