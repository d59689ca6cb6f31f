import { screen, userEvent } from '@testing-library/react-native';

import {
  addCoupon,
  createLeagueFixture,
  type LeagueFixture,
  pressButton,
  renderApp,
} from '@/testing';

function renderCouponList({ fakeApi, organizer }: LeagueFixture) {
  return renderApp('/organizer/coupons', { fakeApi, signedInAs: organizer });
}

it.each([
  { status: 'draft', badge: 'Bozza', route: '/organizer/coupons' },
  { status: 'open', badge: 'Aperta', route: '/organizer/coupons' },
  { status: 'closed', badge: 'In corso', route: '/organizer/results' },
  { status: 'scored', badge: 'Conclusa', route: '/organizer/results' },
] as const)('opens $route for the status $status', async ({ status, badge, route }) => {
  const fixture = createLeagueFixture();
  const coupon = addCoupon(fixture, { status });
  const app = await renderCouponList(fixture);

  await userEvent.press(await screen.findByText(badge));

  expect(app.getPathname()).toBe(`${route}/${coupon.id}`);
});

it('counts the results of a closed coupon', async () => {
  const fixture = createLeagueFixture();
  addCoupon(fixture, { status: 'closed', results: ['1', 'X'] });

  await renderCouponList(fixture);

  expect(await screen.findByText(/2 risultati su 3/)).toBeOnTheScreen();
});

it('leads from the empty list to the editor', async () => {
  const app = await renderCouponList(createLeagueFixture());

  await pressButton('Nuova schedina');

  expect(app.getPathname()).toBe('/organizer/coupons/new');
});
