import type { Sign } from '@/api/types';

import { buildMatches, expect, openApp, test, type TestUser } from '../support';

test('the archive opens the grid of all columns', async ({ page, league }) => {
  const { organizer } = league;
  const player = await league.addPlayer('Giulia Riva');
  await league.playMatchday([[player, ['1', '2', '2']]], ['1', '1', '1']);
  await league.playMatchday([[organizer, ['1', 'X', '2']]], ['1', 'X', '2']);
  await openApp(page, organizer, league);

  await page.getByRole('tab', { name: 'Archivio' }).click();
  await page.getByRole('button', { name: /^Giornata 2.*1° di giornata/ }).click();

  await expect(
    page.getByRole('button', { name: '1° posto, Luca Ferri (tu), 3 punti, Ricevuta' }),
  ).toBeVisible();
  const carriedOverRow = page.getByRole('button', {
    name: '2° posto, Giulia Riva, 2 punti, Colonna riportata',
  });
  await expect(carriedOverRow.getByRole('img', { name: '2, sbagliato' })).toBeVisible();
});

test('a saved result updates the provisional table of the day', async ({ page, league }) => {
  const player = await league.addPlayer('Giulia Riva');
  const coupon = await league.createClosedCoupon([[player, ['1', 'X', '2']]]);
  await openApp(page, player, league, `/matchdays/${coupon.id}`);
  await expect(page.getByText('In attesa dei risultati')).toBeVisible();

  await league.saveResult(coupon, 0, '1');

  await expect(page.getByText('Classifica provvisoria: 1 risultato su 3')).toBeVisible();
  await expect(
    page.getByRole('button', { name: '1° posto, Giulia Riva (tu), 1 punto' }),
  ).toBeVisible();
});

test.describe('a grid larger than the screen', () => {
  test.beforeEach(async ({ page, league }) => {
    const matches = buildMatches(20);
    const results = matches.map((): Sign => '1');
    const columns: [TestUser, Sign[]][] = [[league.organizer, matches.map(() => '2')]];
    for (let number = 10; number < 40; number++) {
      columns.push([await league.addPlayer(`Giocatore ${number}`), results]);
    }
    const coupon = await league.playMatchday(columns, results, { matches });
    await openApp(page, league.organizer, league, `/matchdays/${coupon.id}`);
  });

  test('keeps the names and the results in view while it scrolls', async ({ page }) => {
    await page.getByText('Giocatore 12').hover();

    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Giocatore 39')).toBeInViewport();
    await page.getByRole('img', { name: 'Casa 20 – Ospite 20: 1' }).scrollIntoViewIfNeeded();

    await expect(page.getByRole('img', { name: 'Casa 1 – Ospite 1: 1' })).not.toBeInViewport();
    await expect(page.getByText('Giocatore 39')).toBeInViewport();
    await expect(page.getByText('Risultati')).toBeInViewport();
  });

  test("pins the user's row while it is below the visible rows", async ({ page }) => {
    await expect(page.getByTestId('pinned-row').getByText('Luca Ferri')).toBeInViewport();
  });
});
