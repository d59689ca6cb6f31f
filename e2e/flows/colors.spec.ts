import type { Locator } from '@playwright/test';

import { parseHexColor } from '@/theme/color';
import { type ColorToken, themeColors } from '@/theme/tokens';

import { buildMatches, expect, openApp, test } from '../support';

const PICK_TINTS = [
  { outcome: 'indovinato', token: 'success-tint' },
  { outcome: 'sbagliato', token: 'danger-tint' },
  { outcome: 'in attesa del risultato', token: 'inset' },
] as const;

async function expectBackground(locator: Locator, token: ColorToken): Promise<void> {
  const channels = parseHexColor(themeColors.light[token]);
  await expect(locator).toHaveCSS('background-color', `rgb(${channels.join(', ')})`);
}

test.describe('after closing', () => {
  let couponId: string;

  test.beforeEach(async ({ league }) => {
    const coupon = await league.createClosedCoupon([[league.organizer, ['1', '1', '1', '1']]], {
      matches: buildMatches(4),
    });
    await league.saveResult(coupon, 0, '1');
    await league.saveResult(coupon, 1, 'X');
    await league.saveResult(coupon, 2, 'void');
    couponId = coupon.id;
  });

  for (const { outcome, token } of PICK_TINTS) {
    test(`the coupon fills a pick that is "${outcome}" with ${token}`, async ({ page, league }) => {
      await openApp(page, league.organizer, league);

      await expectBackground(page.getByRole('radio', { name: outcome }), token);
    });

    test(`the grid fills a pick that is "${outcome}" with ${token}`, async ({ page, league }) => {
      await openApp(page, league.organizer, league, `/matchdays/${couponId}`);

      await expectBackground(page.getByRole('img', { name: `1, ${outcome}` }), token);
    });
  }

  test('a pick on a void match is grey', async ({ page, league }) => {
    await openApp(page, league.organizer, league);

    await expectBackground(page.getByRole('radio', { name: 'partita nulla' }), 'inset');
  });
});

test('the table marks ranks 1 to 3 in gold, silver and bronze', async ({ page, league }) => {
  await league.playMatchday(
    [
      [league.organizer, ['1', '1', '1']],
      [await league.addPlayer('Giulia Riva'), ['1', '1', 'X']],
      [await league.addPlayer('Zio Nino'), ['1', 'X', 'X']],
    ],
    ['1', '1', '1'],
  );
  const getRankBadge = (name: string): Locator =>
    page
      .getByRole('button', { name: `${name},` })
      .getByLabel(name)
      .locator('..');

  await openApp(page, league.organizer, league, '/standings');

  await expectBackground(getRankBadge('1° posto'), 'gold');
  await expectBackground(getRankBadge('2° posto'), 'silver');
  await expectBackground(getRankBadge('3° posto'), 'bronze');
});
