import {
  captureResizedScreen,
  captureScreen,
  captureStates,
  expect,
  openApp,
  tapButtons,
  test,
} from '../support';

test('teams', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague, '/organizer/teams');
  await tapButtons(page, /^Bologna/);
  await captureScreen(page, 'teams-edit');
  await captureResizedScreen(page, 'teams-edit-320');
  await tapButtons(page, 'Chiudi');
  await captureStates(page, 'teams', '/teams');
});

test('categories', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague, '/organizer/categories');
  await tapButtons(page, /^Serie A/);
  await captureScreen(page, 'categories-menu');
  await tapButtons(page, 'Chiudi');
  await captureStates(page, 'categories', '/categories');
});

test('no teams or categories', async ({ page, league }) => {
  await openApp(page, league.organizer, league, '/organizer/teams');
  await captureScreen(page, 'teams-empty');
  await tapButtons(page, 'Nuova squadra');
  await page.getByLabel('Nome della squadra').fill('Real Borgo');
  await captureScreen(page, 'teams-create');
  await tapButtons(page, 'Crea', /^Real Borgo/, 'Elimina la squadra');
  await captureScreen(page, 'teams-delete');
  await page.goto('/organizer/categories');
  await tapButtons(page, 'Nuova categoria');
  await captureScreen(page, 'categories-create');
  await tapButtons(page, 'Chiudi', /^Serie A/, 'Rinomina');
  await captureScreen(page, 'categories-rename');
  await tapButtons(page, 'Chiudi', /^Serie A/, 'Elimina la categoria');
  await captureScreen(page, 'categories-delete');
  await tapButtons(page, 'Elimina');
  await expect(page.getByText('Ancora nessuna categoria')).toBeVisible();
  await captureScreen(page, 'categories-empty');
});
