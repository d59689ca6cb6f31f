import {
  captureResizedScreen,
  captureScreen,
  captureStates,
  expect,
  openApp,
  test,
} from '../support';

test.beforeEach(({ page, seededLeague }) =>
  openApp(page, seededLeague.organizer, seededLeague, '/archive'),
);

test('archive', async ({ page }) => {
  await captureStates(page, 'archive', '/archive');
});

test('matchday', async ({ page }) => {
  await page.getByRole('button', { name: 'Giornata 17' }).click();
  await expect(page.getByText('Risultati', { exact: true })).toBeVisible();
  await captureStates(page, 'matchday', '/archive/');
});

test('matchday scrolled to its last match', async ({ page }) => {
  await page.getByRole('button', { name: 'Giornata 17' }).click();
  await page.getByText('Ricevuta', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'matchday-scrolled');
});

test('matchday image', async ({ page }) => {
  await page.getByRole('button', { name: 'Giornata 17' }).click();
  await page.getByRole('button', { name: 'Condividi la giornata' }).click();
  await captureScreen(page, 'matchday-share');
  await captureResizedScreen(page, 'matchday-share-320');
});

test('provisional matchday', async ({ page }) => {
  await page.getByRole('button', { name: 'Giornata 18' }).click();
  await expect(page.getByText('Classifica provvisoria')).toBeVisible();
  await captureScreen(page, 'matchday-provisional');
  await page
    .getByRole('button', { name: /^1° posto/ })
    .first()
    .click();
  await captureScreen(page, 'matchday-column');
  await captureResizedScreen(page, 'matchday-column-320');
});

test('history', async ({ page }) => {
  await page.getByRole('button', { name: 'Cronologia' }).click();
  await expect(page.getByText('ha pubblicato').first()).toBeVisible();
  await captureStates(page, 'history', '/history');
});
