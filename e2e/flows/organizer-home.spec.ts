import { expect, openApp, test } from '../support';

test('the organizer sees who is missing as columns arrive, and shares a reminder', async ({
  page,
  league,
}) => {
  const player = await league.addPlayer('Giulia Riva');
  await league.addPlayer('Zio Nino');
  const coupon = await league.publishCoupon();
  await league.submitColumn(league.organizer, coupon, ['1', 'X', '2']);
  await openApp(page, league.organizer, league, '/organizer');
  await expect(page.getByText('Mancano Giulia Riva e Zio Nino.')).toBeVisible();

  await league.submitColumn(player, coupon, ['1', '1', '1']);
  await expect(page.getByText('Manca Zio Nino.')).toBeVisible();
  await page.getByRole('button', { name: 'Ricordalo in chat' }).click();

  await expect(page.getByRole('dialog', { name: 'Testo condiviso' })).toContainText(
    /La giornata 1 \(Serie A\) chiude .+\sManca Zio Nino\./,
  );
});
