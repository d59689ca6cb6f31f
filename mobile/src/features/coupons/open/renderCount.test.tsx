import { screen, waitFor } from '@testing-library/react-native';

import type { Coupon } from '@/api';
import { SignSelector, Text } from '@/components';
import { addCoupon, createLeagueFixture, pickSigns, renderCouponTab } from '@/testing';

jest.mock('@/components/Text', () => ({
  Text: jest.fn(jest.requireActual('@/components/Text').Text),
}));
jest.mock('@/components/game/SignSelector', () => {
  const actualModule = jest.requireActual('@/components/game/SignSelector');
  return { ...actualModule, SignSelector: jest.fn(actualModule.SignSelector) };
});

let coupon: Coupon;

/** Every part of the screen draws text, so a Text that renders shows that its owner did. */
function listRenderedTexts(): unknown[] {
  return jest.mocked(Text).mock.calls.map(([props]) => props.children);
}

beforeEach(async () => {
  const fixture = createLeagueFixture();
  coupon = addCoupon(fixture);
  await renderCouponTab(fixture);
  await screen.findByRole('timer');
  jest.mocked(Text).mockClear();
  jest.mocked(SignSelector).mockClear();
});

it('re-renders only the row and the footer on a pick', async () => {
  await pickSigns(coupon, ['1']);

  const renderedRows = jest.mocked(SignSelector).mock.calls.map(([props]) => props.matchLabel);
  expect(renderedRows).toEqual(['Inter – Milan']);
  expect(listRenderedTexts()).toContain('1 di 3');
  expect(listRenderedTexts()).not.toContain('Giornata 1');
  expect(listRenderedTexts()).not.toContain('Bar dello Sport');
});

it('re-renders only the countdown on a tick', async () => {
  await waitFor(() => expect(Text).toHaveBeenCalled());

  expect(listRenderedTexts()).toEqual([
    expect.any(Number),
    expect.stringMatching(/giorno|ore/),
    expect.any(Number),
    expect.stringMatching(/ore|min/),
    expect.stringMatching(/^Chiude /),
  ]);
});
