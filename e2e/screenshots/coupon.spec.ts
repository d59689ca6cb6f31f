import { addHours } from 'date-fns/addHours';

import {
  type ApiDriver,
  captureResizedScreen,
  captureScreen,
  captureStates,
  createLeague,
  expect,
  openApp,
  parseResponse,
  test,
} from '../support';

const LONG_MATCHES: [string, string][] = [
  ['Polisportiva Dilettantistica San Martino', 'Atletico Castelnuovo di Garfagnana 1922'],
  ['Borussia Mönchengladbach', 'Sampdoria'],
  ['Cremonese', 'Salernitana'],
];

/** Returns a deadline that a test can pass without closing the seeded league's open coupon. */
async function getNearDeadline(api: ApiDriver): Promise<Date> {
  return addHours(await api.getServerTime(), 1);
}

test('open coupon', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague);
  const selectors = page.getByRole('radiogroup', { name: '–' });
  for (const [index, sign] of ['1', '2', '2', '1', 'X'].entries()) {
    await selectors.nth(index).getByText(sign).click();
  }

  await captureStates(page, 'coupon-open', '/dashboards/player');
});

test('closed coupon', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague);
  await page.getByRole('radio', { name: 'Giornata 18' }).click();
  await expect(page.getByText('Tutte le colonne')).toBeVisible();

  await captureScreen(page, 'coupon-closed');
  await captureResizedScreen(page, 'coupon-closed-320');
});

test('column statuses', async ({ page, api, league, network }) => {
  const player = await league.addPlayer('Giulia Riva');
  const coupon = await league.publishCoupon({ deadline: await getNearDeadline(api) });
  await league.submitColumn(player, coupon, ['1', 'X', '2']);
  await openApp(page, player, league);
  await captureScreen(page, 'coupon-received');

  await page.getByRole('radio', { name: 'Inter – Milan, 2' }).click();
  await captureScreen(page, 'coupon-unsent');
  await captureResizedScreen(page, 'coupon-unsent-320');

  await network.goOffline();
  await page.getByRole('button', { name: 'Invia colonna' }).click();
  await expect(page.getByText('Colonna in attesa di invio')).toBeVisible();
  await captureScreen(page, 'coupon-queued');

  await league.passDeadline(coupon);
  network.goOnline();
  await expect(page.getByText('Tutte le colonne')).toBeVisible();
  await captureScreen(page, 'coupon-refused');
});

test('carried-over column with unsent picks', async ({ page, api, league }) => {
  const player = await league.addPlayer('Giulia Riva');
  await league.playMatchday([[player, ['1', 'X', '2']]], ['1', '1', '1']);
  const coupon = await league.publishCoupon({ deadline: await getNearDeadline(api) });
  await openApp(page, player, league);
  await page.getByRole('radio', { name: 'Inter – Milan, 2' }).click();

  await league.passDeadline(coupon);
  await league.saveResult(coupon, 0, '1');
  await league.saveResult(coupon, 1, '2');
  await expect(page.getByText('dopo 2 partite')).toBeVisible();
  await captureScreen(page, 'coupon-carried-over');
});

test('republished coupon', async ({ page, league }) => {
  const coupon = await league.publishCoupon();
  const params = { path: { id: coupon.id } };
  await league.submitColumn(league.organizer, coupon, ['1', 'X', '2']);
  await parseResponse(league.organizer.client.POST('/coupons/{id}/withdraw', { params }));
  await parseResponse(league.organizer.client.POST('/coupons/{id}/publish', { params }));

  await openApp(page, league.organizer, league);
  await captureScreen(page, 'coupon-republished');
});

test('column in transit', async ({ page, api, league }) => {
  await league.publishCoupon({ matches: [['Inter', 'Milan']] });
  // The request stays pending.
  await page.route(`${api.url}/coupons/*/column`, () => undefined);
  await openApp(page, league.organizer, league);
  await page.getByRole('radio', { name: 'Inter – Milan, 1' }).click();
  await page.getByRole('button', { name: 'Invia colonna' }).click();
  await captureScreen(page, 'coupon-sending');
});

test('long names and a postponed match', async ({ page, api }) => {
  const organizer = await api.createUser();
  const league = await createLeague(api, organizer, 'Amici del calcetto del giovedì sera 1998');
  const deadline = await getNearDeadline(api);
  const coupon = await league.publishCoupon({ matchday: 138, deadline, matches: LONG_MATCHES });
  await league.submitColumn(organizer, coupon, ['1', 'X', '2']);
  await openApp(page, organizer, league);
  await captureResizedScreen(page, 'coupon-long-names-320');

  await league.passDeadline(coupon);
  await league.saveResult(coupon, 2, 'postponed');
  await expect(page.getByText('Rinviata')).toBeVisible();
  await captureScreen(page, 'coupon-postponed');
});

test('no open coupon', async ({ page, league }) => {
  await openApp(page, league.organizer, league);
  await captureScreen(page, 'coupon-new-league');

  const player = await league.addPlayer('Giulia Riva');
  await league.playMatchday(
    [[player, ['1', '2', '2', '1', 'X', '1', '1', '1', '2', 'X']]],
    ['1', 'X', '2', '1', 'X', '1', '1', '2', '2', 'X'],
    { matchday: 18, matches: Array.from({ length: 10 }, () => ['Inter', 'Milan']) },
  );
  await openApp(page, player, league);
  await captureStates(page, 'coupon-none', '/dashboards/player', []);

  await openApp(page, await league.addPlayer('Rita Costa'), league);
  await captureScreen(page, 'coupon-late-joiner');
});
