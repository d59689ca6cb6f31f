import { screen, userEvent } from '@testing-library/react-native';

import type { Coupon, Sign } from '@/api';

import type { LeagueFixture } from '../../../dev/fake-api';
import { renderApp, type RenderedApp } from './renderApp';

/** Taps `signs` on the Coupon tab, one for each match of `coupon` in order. */
export async function pickSigns(coupon: Coupon, signs: Sign[]): Promise<void> {
  for (const [index, { homeTeam, awayTeam }] of coupon.matches.slice(0, signs.length).entries()) {
    await userEvent.press(
      await screen.findByLabelText(`${homeTeam.name} – ${awayTeam.name}, ${signs[index]}`),
    );
  }
}

export async function submitSigns(coupon: Coupon, signs: Sign[]): Promise<void> {
  await pickSigns(coupon, signs);
  await userEvent.press(screen.getByRole('button', { name: 'Invia colonna' }));
}

export function renderCouponTab(
  fixture: LeagueFixture,
  signedInAs = fixture.player,
): Promise<RenderedApp> {
  return renderApp('/coupon', { fakeApi: fixture.fakeApi, signedInAs });
}
