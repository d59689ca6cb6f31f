import type { Page } from '@playwright/test';

import type { Coupon } from '@/api/types';

import {
  addMatchOfNewTeams,
  CHAT_MESSAGE,
  copyToClipboard,
  createLeague,
  expect,
  type LeagueDriver,
  openApp,
  parseResponse,
  tapButtons,
  test,
} from '../support';

test('acceptance check 2: a published coupon reaches only the members of its league', async ({
  page,
  api,
  league,
}) => {
  const member = await league.addPlayer('Giulia Riva');
  const otherLeague = await createLeague(api, league.organizer, 'Ufficio');
  const otherMember = await otherLeague.addPlayer('Marco Sala');
  await openApp(page, league.organizer, league, '/organizer/coupons/new');

  await addMatchOfNewTeams(page, 'Inter', 'Milan');
  await addMatchOfNewTeams(page, 'Roma', 'Lazio');
  await addMatchOfNewTeams(page, 'Napoli', 'Juventus');
  await tapButtons(page, 'Pubblica', 'Pubblica ora');
  await expect(page.getByText('Schedina inviata a 2 giocatori')).toBeVisible();

  await openApp(page, member, league, '/coupon');
  await expect(page.getByRole('radio', { name: ', X' })).toHaveCount(3);
  await expect(page.getByRole('radio', { name: 'Inter – Milan, 1' })).toBeEnabled();
  await openApp(page, otherMember, otherLeague, '/coupon');
  await expect(page.getByText('Nessuna schedina aperta')).toBeVisible();
});

test('a pasted list of ten matches is published in six taps from organizer home', async ({
  page,
  league,
}) => {
  await league.addPlayer('Giulia Riva');
  await league.playMatchday([], ['1', 'X', '2']);
  await openApp(page, league.organizer, league, '/organizer');
  await copyToClipboard(page, CHAT_MESSAGE);

  await tapButtons(
    page,
    'Prepara la giornata 2',
    'Incolla un elenco',
    'Incolla dagli appunti',
    'Aggiungi 10 partite',
    'Pubblica',
    'Pubblica ora',
  );

  await expect(page).toHaveURL('/organizer');
  await page.goto('/coupon');
  await expect(page.getByRole('radio', { name: ', X' })).toHaveCount(10);
  await expect(page.getByRole('radio', { name: 'Napoli – Juventus, 1' })).toBeEnabled();
});

test('fixtures imported from the source are saved as a draft', async ({ page, league }) => {
  await openApp(page, league.organizer, league, '/organizer/coupons/new');

  await tapButtons(page, 'Importa dal calendario', 'Aggiungi 10 partite', 'Salva bozza');

  await expect(page.getByText('Bozza salvata')).toBeVisible();
  const params = { query: { leagueId: league.id } };
  expect(await parseResponse(league.organizer.client.GET('/coupons', { params }))).toMatchObject([
    { status: 'draft', matchCount: 10 },
  ]);
});

test.describe('a published coupon', () => {
  const matchMenu = { name: 'Opzioni per Inter – Milan' };
  let coupon: Coupon;

  test.beforeEach(async ({ page, league }) => {
    coupon = await league.publishCoupon();
    await openApp(page, league.organizer, league, `/organizer/coupons/${coupon.id}`);
    await expect(page.getByRole('button', matchMenu)).toBeVisible();
  });

  async function saveChanges(page: Page, league: LeagueDriver): Promise<Coupon> {
    await tapButtons(page, 'Salva le modifiche');
    await expect(page.getByText('Schedina aggiornata')).toBeVisible();
    const params = { path: { id: coupon.id } };
    return parseResponse(league.organizer.client.GET('/coupons/{id}', { params }));
  }

  test('gets a new deadline', async ({ page, league }) => {
    await tapButtons(page, /^Chiusura: /);
    await page.getByLabel('Chiusura', { exact: true }).fill('2099-01-17T20:45');

    expect((await saveChanges(page, league)).deadline).toBe('2099-01-17T19:45:00Z');
  });

  test('gets a corrected match', async ({ page, league }) => {
    await tapButtons(page, matchMenu.name, 'Inverti casa e trasferta');

    expect((await saveChanges(page, league)).matches[0]?.homeTeam.name).toBe('Milan');
  });

  test('locks its matches at the first column', async ({ page, league }) => {
    await league.submitColumn(league.organizer, coupon, ['1', 'X', '2']);

    await expect(page.getByText('È già arrivata una colonna')).toBeVisible();
    await expect(page.getByRole('button', matchMenu)).toBeHidden();
  });

  test('unlocks its matches when it is withdrawn', async ({ page, league }) => {
    await league.submitColumn(league.organizer, coupon, ['1', 'X', '2']);
    await expect(page.getByRole('button', matchMenu)).toBeHidden();

    await tapButtons(page, 'Ritira la schedina', 'Ritira');

    await expect(page.getByRole('button', matchMenu)).toBeVisible();
  });
});
