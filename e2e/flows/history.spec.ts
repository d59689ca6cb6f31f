import { expect, openApp, test } from '../support';

test('a player sees who corrected a result, with the old and the new sign', async ({
  page,
  league,
}) => {
  const player = await league.addPlayer('Giulia Riva');
  const coupon = await league.playMatchday([[player, ['1', 'X', '2']]], ['1', 'X', '2']);
  await league.confirmResults(coupon, ['1', '1', '2']);
  await openApp(page, player, league, '/archive');

  await page.getByRole('button', { name: 'Cronologia' }).click();

  await expect(page.getByText('Luca Ferri ha corretto un risultato')).toBeVisible();
  await expect(page.getByText('Roma – Lazio')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Prima: X. Dopo: 1.' })).toBeVisible();
});
