import { expect, openApp, tapButtons, test } from '../support';

test('an unused team is created, edited and deleted', async ({ page, league }) => {
  await openApp(page, league.organizer, league, '/organizer/teams');

  await tapButtons(page, 'Nuova squadra');
  await page.getByLabel('Nome della squadra').fill('Borgo');
  await tapButtons(page, 'Crea', /^Borgo/);
  await page.getByLabel('Nome della squadra').fill('Real Borgo');
  await page.getByRole('radio', { name: 'Oro' }).click();
  await tapButtons(page, 'Salva', /^Real Borgo/);
  await expect(page.getByRole('radio', { name: 'Oro' })).toBeChecked();
  await tapButtons(page, 'Elimina la squadra', 'Elimina');

  await expect(page.getByText('Ancora nessuna squadra')).toBeVisible();
});

test('an unused category is created, renamed and deleted', async ({ page, league }) => {
  await openApp(page, league.organizer, league, '/organizer/categories');

  await tapButtons(page, 'Nuova categoria');
  await page.getByLabel('Nome della categoria').fill('Amatori');
  await tapButtons(page, 'Crea', /^Amatori/, 'Rinomina');
  await page.getByLabel('Nome della categoria').fill('Calcetto');
  await tapButtons(page, 'Salva', /^Calcetto/, 'Elimina la categoria', 'Elimina');

  await expect(page.getByText('Categoria eliminata')).toBeVisible();
  await expect(page.getByText('Calcetto')).toBeHidden();
});
