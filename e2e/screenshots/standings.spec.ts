import {
  captureResizedScreen,
  captureScreen,
  captureStates,
  expect,
  openApp,
  test,
} from '../support';

test.beforeEach(({ page, seededLeague }) =>
  openApp(page, seededLeague.organizer, seededLeague, '/standings'),
);

test('standings', async ({ page }) => {
  await captureStates(page, 'standings', '/standings');
});

test('standings image', async ({ page }) => {
  await page.getByRole('button', { name: 'Condividi la classifica' }).click();
  await captureScreen(page, 'standings-share');
  await captureResizedScreen(page, 'standings-share-320');
});

test('player', async ({ page }) => {
  await page.getByRole('button', { name: 'Giulia Riva' }).click();
  await expect(page.getByText('Visibile dopo la chiusura')).toBeVisible();
  await captureStates(page, 'player', '/players');
});

test("the user's own player page", async ({ page }) => {
  await page.getByRole('button', { name: 'Luca Ferri (tu)' }).click();
  await expect(page.getByText('indovinati')).toBeVisible();
  await captureScreen(page, 'player-own');
});
