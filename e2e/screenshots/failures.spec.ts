import { randomUUID } from 'node:crypto';

import { captureScreen, expect, openApp, test } from '../support';

test('unknown link', async ({ page }) => {
  await page.goto('/non/esiste');
  await captureScreen(page, 'not-found');
});

test('deleted content', async ({ page, league }) => {
  await openApp(page, league.organizer, league, `/cup/${randomUUID()}`);
  await expect(page.getByText('Contenuto non trovato')).toBeVisible();
  await captureScreen(page, 'content-not-found');
});

test('organizer area opened by a player', async ({ page, league }) => {
  await openApp(page, await league.addPlayer('Giulia Riva'), league, '/organizer');
  await captureScreen(page, 'organizer-forbidden');
});

test('error during rendering', async ({ page, api, league }) => {
  await page.route(`${api.url}/teams?*`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: [{}] }),
  );
  await openApp(page, league.organizer, league, '/organizer/teams');
  await expect(page.getByText('Qualcosa è andato storto')).toBeVisible();
  await captureScreen(page, 'crash');
});
