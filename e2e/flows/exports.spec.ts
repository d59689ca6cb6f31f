import { readFile } from 'node:fs/promises';

import { expect, openApp, test } from '../support';

test('acceptance check 11: exporting the standings shares a CSV with rank, name and points', async ({
  page,
  league,
}) => {
  const player = await league.addPlayer('Niccolò Bianchi');
  await league.playMatchday(
    [
      [player, ['1', 'X', '2']],
      [league.organizer, ['1', '1', '1']],
    ],
    ['1', 'X', '2'],
  );
  await openApp(page, league.organizer, league, '/organizer');
  await page.getByRole('button', { name: 'Esporta' }).click();

  // In the browser, a download stands in for the share sheet.
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Classifica' }).click(),
  ]);

  const lines = (await readFile(await download.path(), 'utf8')).trimEnd().split('\r\n');
  expect(download.suggestedFilename()).toBe('classifica-bar-dello-sport.csv');
  expect(lines.map((line) => line.split(';').slice(0, 3))).toEqual([
    ['\ufeffPosizione', 'Nome', 'Punti'],
    ['1', 'Niccolò Bianchi', '3'],
    ['2', 'Luca Ferri', '1'],
  ]);
});
