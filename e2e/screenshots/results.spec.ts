import { addMinutes } from 'date-fns/addMinutes';

import type { Coupon } from '@/api/types';

import {
  type ApiDriver,
  captureResizedScreen,
  captureScreen,
  captureStates,
  type LeagueDriver,
  openApp,
  test,
} from '../support';

async function createClosedCoupon(
  api: ApiDriver,
  league: LeagueDriver,
  matches?: [string, string][],
): Promise<Coupon> {
  // The shortest allowed lead, so that the seeded league's coupon stays open.
  const deadline = addMinutes(await api.getServerTime(), 16);
  const coupon = await league.publishCoupon({ deadline, matches });
  await league.passDeadline(coupon);
  return coupon;
}

test('result entry', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague, '/organizer');
  await page.getByRole('button', { name: 'Inserisci i risultati' }).click();
  await page.getByRole('radio', { name: 'Nulla' }).first().click();
  await captureScreen(page, 'results-void-sheet');

  await page.getByRole('button', { name: 'Chiudi' }).click();
  await captureStates(page, 'results', '/dashboards/coupons');
});

test('result entry with failed saves', async ({ page, api, league, network }) => {
  const coupon = await createClosedCoupon(api, league);
  await openApp(page, league.organizer, league, `/organizer/results/${coupon.id}`);
  await page.getByRole('radio', { name: 'Inter – Milan, Nulla' }).click();
  await page.getByRole('button', { name: 'Rinviata' }).click();
  await captureScreen(page, 'results-postponed');

  await network.goOffline();
  await page.getByRole('radio', { name: 'Roma – Lazio, X' }).click();
  await page.getByText('1 risultato non salvato').waitFor();
  await captureScreen(page, 'results-failed-save');
});

test('result entry with 20 matches and the longest team names', async ({ page, api, league }) => {
  const matches = Array.from({ length: 20 }, (_, index): [string, string] => [
    `Polisportiva Sant’Angelo dei Lombardi ${index + 10}`,
    `Borussia Mönchengladbach ${index + 10}`,
  ]);
  const coupon = await createClosedCoupon(api, league, matches);
  await openApp(page, league.organizer, league, `/organizer/results/${coupon.id}`);
  await captureScreen(page, 'results-long');
  await captureResizedScreen(page, 'results-long-320');
});

test('result correction that replays a cup', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague, '/organizer/coupons');
  await page.getByRole('button', { name: 'Giornata 17' }).click();
  await captureScreen(page, 'results-scored');

  for (const index of [0, 2]) {
    await page
      .getByRole('radiogroup')
      .nth(index)
      .getByRole('radio', { checked: false })
      .first()
      .click();
  }
  await captureScreen(page, 'results-correction');

  await page.getByRole('button', { name: 'Conferma' }).click();
  await captureScreen(page, 'results-correction-dialog');
  await captureResizedScreen(page, 'results-correction-dialog-320');
});

test('results of an open coupon', async ({ page, league }) => {
  const coupon = await league.publishCoupon();
  await openApp(page, league.organizer, league, `/organizer/results/${coupon.id}`);
  await captureScreen(page, 'results-not-closed');
});
