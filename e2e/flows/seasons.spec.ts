import { expect, openApp, test } from '../support';

test.describe('a new season', () => {
  test.beforeEach(async ({ page, league }) => {
    const champion = await league.addPlayer('Giulia Riva');
    await league.playMatchday([[champion, ['1', 'X', '2']]], ['1', 'X', '2']);
    await openApp(page, league.organizer, league, '/organizer/season');

    await page.getByLabel('Nome della nuova stagione').fill('Girone di ritorno');
    await page.getByRole('button', { name: 'Inizia la nuova stagione' }).click();
    await page.getByRole('button', { name: 'Chiudi la stagione' }).click();
    await expect(page).toHaveURL('/hall-of-fame');
  });

  test('adds the past podium to the hall of fame', async ({ page }) => {
    await expect(page.getByRole('group', { name: 'Oro: Giulia Riva, 3 punti' })).toBeVisible();
  });

  test('leaves the past matchdays and statistics readable', async ({ page }) => {
    await page.getByRole('button', { name: 'Classifica e giornate' }).click();
    await page.getByRole('tab', { name: 'Giornate' }).click();
    await page.getByRole('button', { name: 'Giornata 1' }).click();
    await page.getByRole('button', { name: '1° posto, Giulia Riva, 3 punti' }).click();
    await page.getByRole('button', { name: 'Vedi le statistiche' }).click();

    await expect(page.getByText('1° posto · 3 punti')).toBeVisible();
  });

  test('resets the standings', async ({ page }) => {
    await page.getByRole('button', { name: 'Indietro' }).click();
    await page.getByRole('tab', { name: 'Classifica' }).click();

    await expect(page.getByText('Si parte da zero')).toBeVisible();
  });
});

test('an unscored coupon blocks a new season', async ({ page, league }) => {
  await league.publishCoupon();

  await openApp(page, league.organizer, league, '/organizer/season');

  await expect(page.getByText('Prima conferma i risultati')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Inizia la nuova stagione' })).toBeDisabled();
});
