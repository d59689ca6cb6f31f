import {
  captureScreen,
  captureStates,
  expect,
  openApp,
  parseResponse,
  tapButtons,
  test,
} from '../support';

test('hall of fame', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague, '/hall-of-fame');
  await captureStates(page, 'hall-of-fame', '/seasons');
});

test('champion who deleted their account', async ({ page, league }) => {
  const champion = await league.addPlayer('Giulia Riva');
  await league.playMatchday([[champion, ['1', 'X', '2']]], ['1', 'X', '2']);
  const body = { leagueId: league.id, name: 'Primavera' };
  await parseResponse(league.organizer.client.POST('/seasons', { body }));
  await parseResponse(champion.client.DELETE('/me'));

  await openApp(page, league.organizer, league, '/hall-of-fame');
  await tapButtons(page, 'Classifica e giornate');
  await expect(page.getByText('La tua posizione finale')).toBeVisible();
  await captureScreen(page, 'season-former-champion');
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
