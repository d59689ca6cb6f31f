import { captureScreen, captureStates, openApp, test } from '../support';

test('export with past seasons', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague, '/organizer/export');
  await captureStates(page, 'export', '/seasons');
});

test('export in the first season', async ({ page, league }) => {
  await openApp(page, league.organizer, league, '/organizer/export');
  await captureScreen(page, 'export-first-season');
});
