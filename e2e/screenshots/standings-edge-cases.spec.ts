import type { Page } from '@playwright/test';
import { addHours } from 'date-fns/addHours';

import type { Sign } from '@/api/types';

import {
  captureResizedScreen,
  captureScreen,
  expect,
  type LeagueDriver,
  openApp,
  parseResponse,
  test,
  type TestUser,
} from '../support';

const LONGEST_PLAYER_NAME = 'Massimiliano Della Gherardesca';
const LONGEST_TEAM_NAME = 'Polisportiva San Martino di Castrozza 19';
const RESULTS: Sign[] = ['1', 'X', '2'];

async function captureRoute(page: Page, league: LeagueDriver, route: string, name: string) {
  await openApp(page, league.organizer, league, route);
  await captureScreen(page, name);
  await captureResizedScreen(page, `${name}-320`);
}

test('a league without matchdays', async ({ page, league }) => {
  const playerId = await league.getPlayerId(await league.addPlayer('Giulia Riva'));
  await captureRoute(page, league, '/standings', 'standings-empty');
  await captureRoute(page, league, '/archive', 'archive-empty');
  await captureRoute(page, league, `/players/${playerId}`, 'player-empty');
  await captureRoute(page, league, '/history', 'history-empty');
  await captureRoute(page, league, '/hall-of-fame', 'hall-of-fame-empty');
});

test('one player', async ({ page, league }) => {
  const unplayedCoupon = await league.playMatchday([], RESULTS);
  const coupon = await league.playMatchday([[league.organizer, RESULTS]], ['1', 'void', '1']);
  await captureRoute(page, league, '/standings', 'standings-one-player');
  await captureRoute(page, league, `/matchdays/${coupon.id}`, 'matchday-one-player');
  await captureRoute(page, league, `/matchdays/${unplayedCoupon.id}`, 'matchday-empty');
});

test('a three-way tie and two categories', async ({ page, league }) => {
  const names = ['Giulia Riva', LONGEST_PLAYER_NAME];
  const players = [
    league.organizer,
    ...(await Promise.all(names.map((name) => league.addPlayer(name)))),
  ];
  const columns = players.map((player): [TestUser, Sign[]] => [player, RESULTS]);
  const removedPlayer = await league.addPlayer('Zio Nino');
  const category = await league.createCategory('Coppa Italia');
  await league.playMatchday([...columns, [removedPlayer, RESULTS]], RESULTS);
  await league.playMatchday(columns, RESULTS);
  await league.playMatchday([], RESULTS, { categoryId: category.id });
  await league.updateMember(removedPlayer, { active: false });
  const closedCoupon = await league.createClosedCoupon();
  await league.publishCoupon();
  await captureRoute(page, league, '/standings', 'standings-tie');
  await captureRoute(page, league, '/archive', 'archive-tie');
  await captureRoute(
    page,
    league,
    `/players/${await league.getPlayerId(removedPlayer)}`,
    'player-inactive',
  );
  await captureRoute(page, league, `/matchdays/${closedCoupon.id}`, 'matchday-awaiting-results');
});

test('a deleted account', async ({ page, league }) => {
  const player = await league.addPlayer('Giulia Riva');
  const playerId = await league.getPlayerId(player);
  await league.playMatchday([[player, ['1', '1', '2']]], RESULTS);
  await parseResponse(player.client.DELETE('/me'));
  await captureRoute(page, league, `/players/${playerId}`, 'player-former');
});

test('300 players and 20 matches', async ({ page, league }) => {
  test.slow();
  const matches = Array.from({ length: 20 }, (_, index): [string, string] => [
    LONGEST_TEAM_NAME,
    `Mantova ${index + 1}`,
  ]);
  const results = matches.map((): Sign => '1');
  const leader = await league.addPlayer(LONGEST_PLAYER_NAME);
  const columns: [TestUser, Sign[]][] = [
    [leader, results],
    [league.organizer, matches.map((_, index) => (index % 7 === 1 ? '1' : 'X'))],
  ];
  for (let number = 3; number <= 300; number++) {
    const signs = matches.map((_, index) => ((index * 7) % 20 < number % 19 ? '1' : '2'));
    columns.push([await league.addPlayer(`Maria Francesca Castiglion ${number}`), signs]);
  }
  const coupon = await league.playMatchday(columns, results, { matches });
  await league.playMatchday([], ['1', '2', '1']);
  await captureRoute(page, league, '/standings', 'standings-300');
  await page.getByRole('button', { name: 'Condividi la classifica' }).click();
  await captureScreen(page, 'standings-300-share');
  await captureRoute(page, league, `/players/${await league.getPlayerId(leader)}`, 'player-300');
  await captureRoute(page, league, `/matchdays/${coupon.id}`, 'matchday-300');
  await page.getByRole('button', { name: 'Condividi la giornata' }).click();
  await captureScreen(page, 'matchday-300-share');
});

test('a history of changed coupons and members', async ({ page, league }) => {
  const { client } = league.organizer;
  const player = await league.addPlayer(LONGEST_PLAYER_NAME);
  await league.updateMember(player, { role: 'organizer' });
  await league.updateMember(player, { active: false });
  const scoredCoupon = await league.playMatchday([], ['postponed'], {
    matches: [[LONGEST_TEAM_NAME, 'Mantova']],
  });
  await league.confirmResults(scoredCoupon, ['X']);
  const coupon = await league.publishCoupon();
  const params = { path: { id: coupon.id } };
  const deadline = addHours(coupon.deadline, 3).toISOString();
  await parseResponse(client.PATCH('/coupons/{id}', { params, body: { deadline } }));
  await parseResponse(client.POST('/coupons/{id}/withdraw', { params }));
  await captureRoute(page, league, '/history', 'history-changes');
});

test('a new season for two players', async ({ page, league }) => {
  await league.playMatchday([[await league.addPlayer('Giulia Riva'), RESULTS]], RESULTS);
  await captureRoute(page, league, '/organizer/season', 'new-season');
  await page.getByRole('button', { name: 'Inizia la nuova stagione' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'new-season-confirm');
  await page.getByRole('button', { name: 'Chiudi la stagione' }).click();
  await expect(page.getByText('Classifica e giornate')).toBeVisible();
  await captureScreen(page, 'hall-of-fame-two-players');

  await openApp(page, await league.addPlayer('Rita Costa'), league, '/hall-of-fame');
  await page.getByRole('button', { name: 'Classifica e giornate' }).click();
  await page.getByRole('tab', { name: 'Giornate' }).click();
  await captureScreen(page, 'season-no-matchdays');
});
