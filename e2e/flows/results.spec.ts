import type { Page } from '@playwright/test';

import { expect, openApp, test } from '../support';

async function selectResults(page: Page, ...optionNames: string[]): Promise<void> {
  for (const name of optionNames) await page.getByRole('radio', { name, exact: true }).click();
}

async function confirmResults(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Conferma', exact: true }).click();
  await expect(page.getByText('Risultati confermati')).toBeVisible();
}

async function confirmCorrection(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Conferma', exact: true }).click();
  await page.getByRole('button', { name: / e ricalcola$/ }).click();
  await expect(page.getByText('Risultati corretti')).toBeVisible();
}

test('acceptance check 5: results 1, X, 2 give the column 1, 2, 2 two points', async ({
  page,
  league,
}) => {
  const player = await league.addPlayer('Giulia Riva');
  await league.createClosedCoupon([[player, ['1', '2', '2']]]);

  await openApp(page, league.organizer, league);
  await page.getByRole('button', { name: 'Gestione lega' }).click();
  await page.getByRole('button', { name: 'Inserisci i risultati' }).click();
  await selectResults(page, 'Inter – Milan, 1', 'Roma – Lazio, X', 'Napoli – Juventus, 2');
  await confirmResults(page);

  await openApp(page, player, league);
  const column = page.getByRole('button', { name: 'Serie A · Giornata 1' });
  await expect(column).toContainText(/2\s*su 3/);
  await expect(column.getByRole('img').nth(0)).toHaveAccessibleName('1, indovinato');
  await expect(column.getByRole('img').nth(1)).toHaveAccessibleName('2, sbagliato');
  await expect(column.getByRole('img').nth(2)).toHaveAccessibleName('2, indovinato');
  await page.getByRole('tab', { name: 'Classifica' }).click();
  await expect(
    page.getByRole('button', { name: '1° posto, Giulia Riva (tu), 2 punti' }),
  ).toBeVisible();
});

test('acceptance check 8: correcting X to 1 recalculates points and ranks for everyone', async ({
  page,
  league,
}) => {
  const drawPlayer = await league.addPlayer('Giulia Riva');
  const homeWinPlayer = await league.addPlayer('Marco Sala');
  await league.playMatchday(
    [
      [drawPlayer, ['1', 'X', '2']],
      [homeWinPlayer, ['1', '1', '2']],
    ],
    ['1', 'X', '2'],
  );

  await openApp(page, league.organizer, league, '/standings');
  await expect(page.getByRole('button', { name: '1° posto, Giulia Riva, 3 punti' })).toBeVisible();
  await page.getByRole('button', { name: 'Gestione lega' }).click();
  await page.getByRole('button', { name: 'Schedine e risultati' }).click();
  await page.getByRole('button', { name: 'Giornata 1' }).click();
  await selectResults(page, 'Roma – Lazio, 1');
  await confirmCorrection(page);

  await openApp(page, homeWinPlayer, league);
  await expect(page.getByRole('img', { name: 'indovinato' })).toHaveCount(3);
  await page.getByRole('tab', { name: 'Classifica' }).click();
  await expect(
    page.getByRole('button', { name: '1° posto, Marco Sala (tu), 3 punti' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: '2° posto, Giulia Riva, 2 punti' })).toBeVisible();
});

test('a live matchday tints picks at once and scores its postponed match later', async ({
  page,
  league,
}) => {
  await league.createClosedCoupon([[league.organizer, ['1', 'X', '2']]]);
  const backButton = page.getByRole('button', { name: 'Indietro' });
  const resultsTask = page.getByRole('button', { name: 'Inserisci i risultati' });
  const postponedTask = page.getByRole('button', { name: 'Aggiorna la partita rinviata' });
  await openApp(page, league.organizer, league);

  await test.step('one saved result tints its pick before confirmation', async () => {
    await page.getByRole('button', { name: 'Gestione lega' }).click();
    await resultsTask.click();
    await selectResults(page, 'Inter – Milan, 1');
    await backButton.click();
    await expect(resultsTask).toContainText('1 di 3');
    await backButton.click();
    await expect(page.getByRole('radio', { name: 'Inter – Milan, 1, indovinato' })).toBeVisible();
  });

  await test.step('a postponed match stays on the task list after confirmation', async () => {
    await page.getByRole('button', { name: 'Gestione lega' }).click();
    await resultsTask.click();
    await selectResults(page, 'Roma – Lazio, X', 'Napoli – Juventus, Nulla');
    await page.getByRole('button', { name: 'Rinviata' }).click();
    await confirmResults(page);
    await expect(postponedTask).toBeVisible();
  });

  await test.step('its late result completes the task and counts in the standings', async () => {
    await postponedTask.click();
    await selectResults(page, 'Napoli – Juventus, 2');
    await confirmCorrection(page);
    await expect(page.getByRole('heading', { name: 'Gestione lega' })).toBeVisible();
    await expect(postponedTask).toBeHidden();
    await backButton.click();
    await page.getByRole('tab', { name: 'Classifica' }).click();
    await expect(page.getByRole('button', { name: 'Luca Ferri (tu), 3 punti' })).toBeVisible();
  });
});
