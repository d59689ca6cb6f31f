import type { Locator, Page } from '@playwright/test';

import type { Coupon } from '@/api/types';

import { expect, openApp, parseResponse, test, type TestUser, waitUntilCached } from '../support';

let player: TestUser;

function getSign(page: Page, name: string): Locator {
  return page.getByRole('radio', { name });
}

function getSubmitButton(page: Page): Locator {
  return page.getByRole('button', { name: 'Invia colonna' });
}

test.beforeEach(async ({ league }) => {
  player = await league.addPlayer('Giulia Riva');
});

test('acceptance check 3: submit is disabled until every match has a pick', async ({
  page,
  league,
}) => {
  await league.publishCoupon();
  await openApp(page, player, league);

  await getSign(page, 'Inter – Milan, 1').click();
  await getSign(page, 'Roma – Lazio, X').click();
  await expect(getSubmitButton(page)).toBeDisabled();
  await getSign(page, 'Napoli – Juventus, 2').click();
  await getSubmitButton(page).click();

  await expect(page.getByRole('alert')).toContainText('Colonna inviata');
  await expect(page.getByText(/^Ricevuta oggi alle/)).toBeVisible();
});

test('acceptance check 4: picks are read-only after the deadline', async ({ page, league }) => {
  const coupon = await league.publishCoupon();
  await league.submitColumn(player, coupon, ['1', 'X', '2']);
  await openApp(page, player, league);
  await expect(getSign(page, 'Inter – Milan, 2')).toBeEnabled();

  await league.passDeadline(coupon);
  await expect(getSign(page, 'Inter – Milan, 2')).toBeDisabled();
  await getSign(page, 'Inter – Milan, 2').click({ force: true });

  await expect(getSign(page, 'Inter – Milan, 1')).toBeChecked();
  await expect(getSubmitButton(page)).toBeHidden();
});

test('acceptance check 6: a missing column is carried over', async ({ page, league }) => {
  await league.playMatchday([[player, ['2', 'X', '1']]], ['1', '1', '1']);
  await league.passDeadline(await league.publishCoupon());

  await openApp(page, player, league);

  await expect(page.getByRole('heading', { name: 'Giornata 2' })).toBeVisible();
  await expect(page.getByText('Colonna riportata')).toBeVisible();
  await expect(getSign(page, 'Inter – Milan, 2')).toBeChecked();
  await expect(getSign(page, 'Roma – Lazio, X')).toBeChecked();
  await expect(getSign(page, 'Napoli – Juventus, 1')).toBeChecked();
});

test('a sign is at least 48 points tall', async ({ page, league }) => {
  await league.publishCoupon();

  await openApp(page, player, league);

  const box = await getSign(page, 'Inter – Milan, X').boundingBox();
  expect(box?.height).toBeGreaterThanOrEqual(48);
});

test.describe('on a phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('the deadline is shown in local time', async ({ page, league }) => {
    await league.publishCoupon({ deadline: new Date('2099-01-17T19:45:00Z') });

    await openApp(page, player, league);

    await expect(page.getByText('Chiude sabato 17 gennaio 2099 alle 14:45')).toBeVisible();
  });
});

test('a published coupon appears with no refresh', async ({ page, league }) => {
  await openApp(page, player, league);
  await expect(page.getByText('Nessuna schedina aperta')).toBeVisible();
  await page.waitForLoadState('networkidle');

  await league.publishCoupon();

  await expect(getSign(page, 'Inter – Milan, 1')).toBeVisible();
});

test('a saved result tints the pick with no refresh', async ({ page, league }) => {
  const coupon = await league.createClosedCoupon([[player, ['1', 'X', '2']]]);
  await openApp(page, player, league);
  await expect(page.getByText('In attesa dei primi risultati')).toBeVisible();
  await page.waitForLoadState('networkidle');

  await league.saveResult(coupon, 0, '1');

  await expect(getSign(page, 'Inter – Milan, 1, indovinato')).toBeChecked();
  await expect(page.getByText('punto dopo 1 partita · 1° di giornata')).toBeVisible();
});

test.describe('a column submitted offline', () => {
  let coupon: Coupon;

  test.beforeEach(async ({ page, league, network }) => {
    coupon = await league.publishCoupon();
    await league.submitColumn(player, coupon, ['1', '1', '1']);
    await openApp(page, player, league);
    await waitUntilCached(page, 'Juventus');
    await network.goOffline();
    await getSign(page, 'Inter – Milan, 2').click();
    await getSubmitButton(page).click();
    await expect(page.getByText('Colonna in attesa di invio')).toBeVisible();
  });

  test('survives a restart and arrives on reconnect', async ({ page, league, network }) => {
    await page.reload();
    await expect(page.getByText(/^Offline · .* · 1\scolonna\sin\sattesa$/)).toBeVisible();
    await expect(getSign(page, 'Inter – Milan, 2')).toBeChecked();

    network.goOnline();

    await expect(page.getByRole('alert')).toContainText('Colonna inviata');
    const params = { query: { leagueId: league.id } };
    const { coupons } = await parseResponse(player.client.GET('/dashboards/player', { params }));
    expect(coupons[0]?.column?.picks.map(({ sign }) => sign)).toEqual(['2', '1', '1']);
  });

  test('is refused after the deadline, and the earlier one counts', async ({
    page,
    league,
    network,
  }) => {
    await league.passDeadline(coupon);

    network.goOnline();

    await expect(page.getByText('Giornata 1: colonna rifiutata')).toBeVisible();
    await expect(getSign(page, 'Inter – Milan, 1, in attesa del risultato')).toBeChecked();
  });
});
