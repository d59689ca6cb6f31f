import type { Sign } from '@/api/types';

import { expect, openApp, test, type TestUser } from '../support';

test('acceptance check 10: top 8 in 2 groups of 4 with 2 qualifiers gives 3 group rounds, semifinals and a final', async ({
  page,
  league,
}) => {
  // The schedule is virtualized, so only a tall viewport has all of its rounds at once.
  await page.setViewportSize({ width: 390, height: 1600 });
  await openApp(page, league.organizer, league, '/cups');

  await page.getByRole('button', { name: 'Crea una coppa' }).click();
  await page.getByLabel('Nome').fill('Coppa d’inverno');
  await expect(
    page.getByText('8 ammessi · 2 gironi da 4 · 3 turni, semifinali e finale'),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Crea la coppa' }).click();
  await page.getByRole('button', { name: 'Coppa d’inverno' }).click();
  await page.getByRole('tab', { name: 'Calendario' }).click();

  await expect(page.getByRole('heading')).toHaveText([
    'Coppa d’inverno',
    '1° turno',
    '2° turno',
    '3° turno',
    'Semifinali',
    'Finale',
  ]);
  await expect(page.getByLabel('1° girone A contro 2° girone B')).toBeVisible();
  await expect(page.getByLabel('1° girone B contro 2° girone A')).toBeVisible();
});

test('an organizer shrinks a cup that has too few members, which starts it', async ({
  page,
  league,
}) => {
  await league.addPlayer('Giulia Riva');
  const cup = await league.createCup({ groupCount: 1, groupSize: 3 });
  await league.playMatchday([], ['1', '1', '1']);
  await openApp(page, league.organizer, league, `/cup/${cup.id}`);
  await expect(page.getByText('Manca 1 giocatore')).toBeVisible();

  await page.getByRole('button', { name: 'Modifica le regole' }).click();
  await page.getByRole('radio', { name: 'Primi 2' }).click();
  await expect(page.getByText('la coppa parte subito')).toBeVisible();
  await page.getByRole('button', { name: 'Salva' }).click();

  await expect(page.getByText('Girone A', { exact: true })).toBeVisible();
});

test('a round whose coupon is open leads to the Coupon tab', async ({ page, league }) => {
  const giulia = await league.addPlayer('Giulia Riva');
  await league.createCup({ groupCount: 1, groupSize: 2 });
  await league.playMatchday([], ['1', '1', '1']);
  await league.publishCoupon();
  await openApp(page, giulia, league, '/cups');
  await page.getByRole('button', { name: 'Giochi contro Luca Ferri' }).click();
  await page.getByRole('tab', { name: 'Calendario' }).click();

  await page.getByRole('button', { name: 'Giornata 2' }).click();

  await expect(page.getByRole('radio', { name: 'Inter – Milan, 1' })).toBeVisible();
});

test('a cup is played from admission to its champion', async ({ page, league }) => {
  const giulia = await league.addPlayer('Giulia Riva');
  const columns: [TestUser, Sign[]][] = [
    [giulia, ['1', '1', '1']],
    [await league.addPlayer('Marco Sala'), ['1', '1', 'X']],
    [await league.addPlayer('Zio Nino'), ['1', 'X', 'X']],
    [league.organizer, ['X', 'X', 'X']],
  ];
  const playMatchday = (): Promise<unknown> => league.playMatchday(columns, ['1', '1', '1']);
  const cup = await league.createCup({ groupCount: 2, groupSize: 2 });
  await openApp(page, giulia, league, `/cup/${cup.id}`);
  await expect(page.getByText('Parte dopo la giornata 1')).toBeVisible();

  await test.step('admission', async () => {
    await page.getByRole('tab', { name: 'Ammessi' }).click();
    await playMatchday();
    await expect(page.getByText('In gara')).toHaveCount(4);
  });

  await test.step('groups', async () => {
    await page.getByRole('tab', { name: 'Gironi' }).click();
    await playMatchday();
    await expect(page.getByLabel('1°, Giulia Riva. Punti 3')).toBeVisible();
  });

  await test.step('semifinals', async () => {
    await page.getByRole('tab', { name: 'Tabellone' }).click();
    await playMatchday();
    await expect(page.getByLabel('Giulia Riva contro Zio Nino, 3 a 1')).toBeVisible();
  });

  await test.step('final', async () => {
    await playMatchday();
    await expect(page.getByText('Hai vinto la coppa!').filter({ visible: true })).toBeVisible();
  });

  await test.step('columns of the final', async () => {
    await page.getByRole('button', { name: 'Giulia Riva contro Marco Sala, 3 a 2' }).click();
    await expect(page.getByRole('img', { name: '1, indovinato' })).toHaveCount(5);
    await expect(page.getByRole('img', { name: 'X, sbagliato' })).toHaveCount(1);
  });
});
