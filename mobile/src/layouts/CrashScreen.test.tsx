import { screen } from '@testing-library/react-native';

import { NoCouponBody } from '@/features/coupons/NoCouponBody';
import { createLeagueFixture, pressButton, renderApp } from '@/testing';

jest.mock('@/features/coupons/NoCouponBody', () => ({ NoCouponBody: jest.fn() }));

it('offers a retry that recovers from an error during rendering', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(NoCouponBody).mockImplementation(() => {
    throw new Error('Injected render error');
  });
  const { fakeApi, player } = createLeagueFixture();
  await renderApp('/coupon', { fakeApi, signedInAs: player });
  await screen.findByText('Qualcosa è andato storto');
  jest
    .mocked(NoCouponBody)
    .mockImplementation(jest.requireActual('@/features/coupons/NoCouponBody').NoCouponBody);

  await pressButton('Riprova');

  expect(await screen.findByText('Nessuna schedina aperta')).toBeOnTheScreen();
});
