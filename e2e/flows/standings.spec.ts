import { readFile } from 'node:fs/promises';

import type { Sign } from '@/api/types';

import { buildMatches, expect, openApp, test } from '../support';

const TEN_MATCHES = buildMatches(10);
const PNG_WIDTH_OFFSET = 16;

/** Returns ten signs that score `points` when every result is 1. */
function buildSigns(points: number): Sign[] {
  return TEN_MATCHES.map((_, index) => (index < points ? '1' : '2'));
}

test('acceptance check 7: with 10, 9, 7 and 5 points, the fourth sees a podium gap of 3', async ({
  page,
  league,
}) => {
  const second = await league.addPlayer('Giulia Riva');
  const third = await league.addPlayer('Zio Nino');
  const fourth = await league.addPlayer('Sara Conti');
  await league.playMatchday(
    [
      [league.organizer, buildSigns(10)],
      [second, buildSigns(9)],
      [third, buildSigns(7)],
      [fourth, buildSigns(5)],
    ],
    buildSigns(10),
    { matches: TEN_MATCHES },
  );

  await openApp(page, fourth, league);
  await page.getByRole('tab', { name: 'Classifica' }).click();

  await expect(page.getByRole('group', { name: '4° posto, 5 punti' })).toBeVisible();
  await expect(page.getByText('3 punti al podio')).toBeVisible();
});

test('the category filter ranks by the coupons of one category', async ({ page, league }) => {
  const { organizer } = league;
  const player = await league.addPlayer('Giulia Riva');
  const category = await league.createCategory('Coppa Italia');
  await league.playMatchday([[organizer, ['1', '1', '1']]], ['1', '1', '1']);
  await league.playMatchday([[player, ['1', '1', '2']]], ['1', '1', '1'], {
    categoryId: category.id,
  });
  await openApp(page, organizer, league, '/standings');
  await expect(page.getByRole('button', { name: '2° posto, Giulia Riva, 2 punti' })).toBeVisible();

  await page.getByRole('radio', { name: 'Coppa Italia' }).click();

  await expect(page.getByRole('button', { name: '1° posto, Giulia Riva, 2 punti' })).toBeVisible();
});

test('the standings are shared as a PNG image', async ({ page, league }) => {
  await league.playMatchday([[league.organizer, ['1', 'X', '2']]], ['1', 'X', '2']);
  await openApp(page, league.organizer, league, '/standings');

  await page.getByRole('button', { name: 'Condividi la classifica' }).click();
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Condividi l’immagine' }).click();

  const download = await downloadEvent;
  const image = await readFile(await download.path());
  expect(download.suggestedFilename()).toBe('classifica.png');
  expect(image.toString('ascii', 1, 4)).toBe('PNG');
  expect(image.readUInt32BE(PNG_WIDTH_OFFSET)).toBeGreaterThan(300);
});
