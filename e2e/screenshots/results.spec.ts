import { captureResizedScreen, captureScreen, captureStates, openApp, test } from '../support';

test('result entry', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague, '/organizer');
  await page.getByRole('button', { name: 'Inserisci i risultati' }).click();
  await page.getByRole('radio', { name: 'Nulla' }).first().click();
  await captureScreen(page, 'results-void-sheet');

  await page.getByRole('button', { name: 'Chiudi' }).click();
  await captureStates(page, 'results', '/dashboards/coupons');
});

test('result entry with failed saves', async ({ page, league, network }) => {
  const coupon = await league.createClosedCoupon();
  await openApp(page, league.organizer, league, `/organizer/results/${coupon.id}`);
  await page.getByRole('radio', { name: 'Inter – Milan, Nulla' }).click();
  await page.getByRole('button', { name: 'Rinviata' }).click();
  await captureScreen(page, 'results-postponed');

  await network.goOffline();
  await page.getByRole('radio', { name: 'Roma – Lazio, X' }).click();
  await page.getByText('1 risultato non salvato').waitFor();
  await captureScreen(page, 'results-failed-save');
});

test('complete result entry', async ({ page, league }) => {
  const coupon = await league.createClosedCoupon();
  for (const [index, result] of (['1', 'X', 'void'] as const).entries()) {
    await league.saveResult(coupon, index, result);
  }
  await openApp(page, league.organizer, league, `/organizer/results/${coupon.id}`);
  await captureScreen(page, 'results-complete');
  await page.getByRole('radio', { name: 'Napoli – Juventus, Nulla' }).click();
  await captureScreen(page, 'results-void-sheet-clearable');
});

test('result entry with 20 matches and the longest team names', async ({ page, league }) => {
  const matches = Array.from({ length: 20 }, (_, index): [string, string] => [
    `Polisportiva Sant’Angelo dei Lombardi ${index + 10}`,
    `Borussia Mönchengladbach ${index + 10}`,
  ]);
  const coupon = await league.createClosedCoupon([], { matches });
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
