import { screen } from '@testing-library/react-native';

import { addCoupon, createLeagueFixture, pressButton, renderCouponTab } from '@/testing';

it('shows an error when the share sheet fails', async () => {
  const fixture = createLeagueFixture();
  addCoupon(fixture);
  const { device } = await renderCouponTab(fixture);
  device.shareText.mockRejectedValue(new Error('No activity handles the intent'));

  await pressButton('Condividi la schedina');

  expect(await screen.findByText('Qualcosa è andato storto. Riprova.')).toBeOnTheScreen();
});
