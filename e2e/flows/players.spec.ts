import { expect, openApp, test } from '../support';

test("acceptance check 9: another player's column is hidden before the deadline", async ({
  page,
  league,
}) => {
  const viewer = await league.addPlayer('Marco Sala');
  const otherPlayer = await league.addPlayer('Giulia Riva');
  await league.submitColumn(otherPlayer, await league.publishCoupon(), ['1', 'X', '2']);

  await openApp(page, viewer, league);
  await page.getByRole('tab', { name: 'Classifica' }).click();
  await page.getByRole('button', { name: 'Giulia Riva' }).click();

  await expect(page.getByText('Visibile dopo la chiusura')).toBeVisible();
  await expect(page.getByRole('img', { name: /^[1X2],/ })).toHaveCount(0);
});

test("a player's page shows their statistics and their ranks beside the user's", async ({
  page,
  league,
}) => {
  const { organizer } = league;
  const player = await league.addPlayer('Giulia Riva');
  await league.playMatchday(
    [
      [organizer, ['1', '1', '2']],
      [player, ['1', '2', '2']],
    ],
    ['1', '1', '1'],
  );
  await league.playMatchday(
    [
      [organizer, ['2', '2', '2']],
      [player, ['1', '1', '1']],
    ],
    ['1', '1', '1'],
  );
  await openApp(page, organizer, league, '/standings');

  await page.getByRole('button', { name: 'Giulia Riva, 4 punti, sale di 1 posizione' }).click();

  await expect(page.getByText('67%indovinati3record1giornata vinta')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Giulia Riva: 2°, 1°. Tu: 1°, 2°' })).toBeVisible();
});

test("an open coupon on the user's own page leads to the Coupon tab", async ({ page, league }) => {
  await league.publishCoupon();
  await openApp(page, league.organizer, league, '/standings');

  await page.getByRole('button', { name: 'Luca Ferri (tu)' }).click();
  await page.getByRole('button', { name: 'Non ancora inviata' }).click();

  await expect(page.getByRole('button', { name: 'Invia colonna' })).toBeVisible();
});
