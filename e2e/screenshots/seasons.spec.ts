import { captureScreen, captureStates, expect, openApp, tapButtons, test } from '../support';

test('hall of fame', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague, '/hall-of-fame');
  await captureStates(page, 'hall-of-fame', '/seasons');
});

test('past season', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague, '/hall-of-fame');
  await page.getByRole('button', { name: 'Classifica e giornate' }).click();
  await page.getByRole('tab', { name: 'Giornate' }).click();
  await captureScreen(page, 'season-matchdays');
  await page.getByRole('tab', { name: 'Classifica' }).click();
  await expect(page.getByText('La tua posizione')).toBeVisible();
  await tapButtons(page, 'Condividi la classifica');
  await captureScreen(page, 'season-share');
  await tapButtons(page, 'Chiudi');
  await captureStates(page, 'season', '/standings');
});

test('blocked new season', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague, '/organizer/season');
  await captureStates(page, 'new-season-blocked', '/seasons');
});
