import { expect, openApp, parseResponse, tapButtons, test } from '../support';

test.describe('teams', () => {
  test.beforeEach(async ({ page, league }) => {
    const body = { leagueId: league.id, name: 'Borgo' };
    await parseResponse(league.organizer.client.POST('/teams', { body }));
    await openApp(page, league.organizer, league, '/organizer/teams');
  });

  test('a team is created', async ({ page }) => {
    await tapButtons(page, 'Nuova squadra');
    await page.getByLabel('Nome della squadra').fill('Virtus');
    await tapButtons(page, 'Crea');

    await expect(page.getByRole('button', { name: /^Virtus/ })).toBeVisible();
  });

  test('a team is renamed', async ({ page }) => {
    await tapButtons(page, /^Borgo/);
    await page.getByLabel('Nome della squadra').fill('Real Borgo');
    await tapButtons(page, 'Salva');

    await expect(page.getByRole('button', { name: /^Real Borgo/ })).toBeVisible();
  });

  test('a team gets a new kit colour', async ({ page }) => {
    await tapButtons(page, /^Borgo/);
    await page.getByRole('radio', { name: 'Oro' }).click();
    await tapButtons(page, 'Salva');

    const shield = page
      .getByRole('button', { name: /^Borgo/ })
      .locator('path')
      .first();
    await expect(shield).toHaveAttribute('fill', '#F2B705');
  });

  test('an unused team is deleted', async ({ page }) => {
    await tapButtons(page, /^Borgo/, 'Elimina la squadra', 'Elimina');

    await expect(page.getByText('Ancora nessuna squadra')).toBeVisible();
  });
});

test.describe('categories', () => {
  test.beforeEach(({ page, league }) =>
    openApp(page, league.organizer, league, '/organizer/categories'),
  );

  test('a category is created', async ({ page }) => {
    await tapButtons(page, 'Nuova categoria');
    await page.getByLabel('Nome della categoria').fill('Amatori');
    await tapButtons(page, 'Crea');

    await expect(page.getByRole('button', { name: /^Amatori/ })).toBeVisible();
  });

  test('a category is renamed', async ({ page }) => {
    await tapButtons(page, /^Serie A/, 'Rinomina');
    await page.getByLabel('Nome della categoria').fill('Calcetto');
    await tapButtons(page, 'Salva');

    await expect(page.getByRole('button', { name: /^Calcetto/ })).toBeVisible();
  });

  test('an unused category is deleted', async ({ page }) => {
    await tapButtons(page, /^Serie A/, 'Elimina la categoria', 'Elimina');

    await expect(page.getByText('Ancora nessuna categoria')).toBeVisible();
  });
});
