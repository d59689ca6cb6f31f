import type { Page } from '@playwright/test';

import type { Sign } from '@/api/types';

import {
  captureResizedScreen,
  captureScreen,
  captureStates,
  expect,
  type LeagueDriver,
  openApp,
  test,
  type TestUser,
} from '../support';

const TABS = {
  entrants: 'Ammessi',
  groups: 'Gironi',
  bracket: 'Tabellone',
  schedule: 'Calendario',
};
const FIRST_NAMES = [
  'Anna',
  'Bruno',
  'Carla',
  'Dario',
  'Elena',
  'Fabio',
  'Gaia',
  'Maria Antonietta',
];
const LAST_NAMES = ['Riva', 'Conti', 'Marini', 'Della Rovere'];

async function captureTabs(page: Page, name: string): Promise<void> {
  for (const [tabName, label] of Object.entries(TABS)) {
    await page.getByRole('tab', { name: label }).click();
    await captureScreen(page, `${name}-${tabName}`);
    await captureResizedScreen(page, `${name}-${tabName}-320`);
  }
}

/** Fills `league` to 32 players and scores matchday 1. Carry-over repeats the columns afterwards. */
async function playFirstMatchday(league: LeagueDriver): Promise<void> {
  const names = LAST_NAMES.flatMap((last) => FIRST_NAMES.map((first) => `${first} ${last}`));
  const columns: [TestUser, Sign[]][] = [[league.organizer, ['1', '1', '1']]];
  for (const [index, name] of names.slice(1).entries()) {
    const signs: Sign[] = [index % 2 ? '1' : 'X', index % 3 ? '1' : 'X', '2'];
    columns.push([await league.addPlayer(name), signs]);
  }
  await league.playMatchday(columns, ['1', '1', '1']);
}

test('cups tab', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague, '/cups');
  await captureStates(page, 'cups', '/cups');
});

test('cup under way', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague, '/cups');
  await page.getByRole('button', { name: 'Coppa d’inverno' }).click();
  await captureTabs(page, 'cup-running');
  await page.getByRole('radio', { name: 'Le mie' }).click();
  await captureScreen(page, 'cup-running-own-schedule');
  await page.getByRole('radio', { name: 'Tutte le sfide' }).click();
  await captureStates(page, 'cup', '/cups/');
});

test('cup tie', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague, '/cups');
  await page.getByRole('button', { name: 'Coppa d’inverno' }).click();
  await page.getByRole('button', { name: /^4° turno/ }).click();
  await captureStates(page, 'cup-tie', '/cups/');
});

test('finished cup', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague, '/cups');
  await page.getByRole('button', { name: 'Coppa d’autunno' }).click();
  await captureTabs(page, 'cup-finished');
  await page.getByRole('tab', { name: TABS.bracket }).click();
  await page.getByRole('button', { name: ' contro ' }).last().click();
  await captureScreen(page, 'cup-finished-final');
});

test('cup in setup', async ({ page, league }) => {
  await league.createCup({ groupCount: 1, groupSize: 3, admitAfterMatchday: 5 });
  await openApp(page, league.organizer, league, '/cups');
  await captureScreen(page, 'cups-too-few');
  await page.getByRole('button', { name: 'Coppa d’inverno' }).click();
  await captureScreen(page, 'cup-too-few');

  for (const name of FIRST_NAMES.slice(4)) await league.addPlayer(`${name} Della Rovere`);
  await league.playMatchday([[league.organizer, ['1', 'X', '2']]], ['1', 'X', '2']);
  await expect(page.getByText('Se la coppa partisse oggi')).toBeVisible();
  await captureTabs(page, 'cup-setup');

  await page.getByRole('tab', { name: TABS.entrants }).click();
  await page.getByRole('button', { name: 'Modifica le regole' }).click();
  await captureScreen(page, 'cup-form-edit');
});

test('final that ends in a draw', async ({ page, league }) => {
  for (const name of ['Giulia Riva', 'Marco Sala', 'Zio Nino']) await league.addPlayer(name);
  const cup = await league.createCup({ groupCount: 2, groupSize: 2 });
  for (let matchday = 1; matchday <= 3; matchday++) await league.playMatchday([], ['1', '1', '1']);
  const coupon = await league.createClosedCoupon();
  await openApp(page, league.organizer, league, `/cup/${cup.id}`);
  await captureScreen(page, 'cup-pending-final');

  await page.getByRole('button', { name: /^Finale/ }).click();
  await league.confirmResults(coupon, ['1', '1', '1']);
  await expect(page.getByText('A parità di punti e di classifica')).toBeVisible();
  await captureScreen(page, 'cup-tie-drawn');
});

test('cup with a large bracket', async ({ page, league }) => {
  test.slow();
  const cup = await league.createCup({ groupCount: 14, groupSize: 2 });
  await playFirstMatchday(league);
  await league.playMatchday([], ['1', '1', '1']);
  await league.playMatchday([], ['1', '1', '1']);
  await league.publishCoupon();
  await openApp(page, league.organizer, league, `/cup/${cup.id}`);
  await captureScreen(page, 'cup-large');

  for (const roundName of ['Sedicesimi', 'Quarti']) {
    await page.getByRole('radio', { name: roundName }).click();
    const heading = page.getByRole('heading', { name: roundName });
    await expect.poll(async () => (await heading.boundingBox())?.x).toBe(16);
    await captureResizedScreen(page, `cup-large-${roundName.toLowerCase()}`, {
      width: 390,
      height: 1200,
    });
  }
});

test('cup form', async ({ page, league }) => {
  await openApp(page, league.organizer, league, '/cups');
  await captureScreen(page, 'cups-empty');
  await page.getByRole('button', { name: 'Crea una coppa' }).click();
  await page.getByRole('button', { name: 'Crea la coppa' }).click();
  await captureScreen(page, 'cup-form-name-missing');
  await page.getByRole('button', { name: 'Diminuisci: Gironi' }).click();
  await page.getByRole('button', { name: 'Diminuisci: Qualificati per girone' }).click();
  await expect(page.getByText('Formula non valida')).toBeVisible();
  await captureScreen(page, 'cup-form-invalid');
});

test('cup management states', async ({ page, league }) => {
  await openApp(page, league.organizer, league, '/organizer/cups');
  await captureStates(page, 'cup-management-empty', '/cups');
});

test('cup management', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague, '/organizer/cups');
  await captureScreen(page, 'cup-management');
  await page.getByRole('button', { name: 'Coppa d’inverno' }).click();
  await captureScreen(page, 'cup-management-actions');
  await page.getByRole('button', { name: 'Elimina la coppa' }).click();
  await captureScreen(page, 'cup-management-deletion');
  await page.getByRole('button', { name: 'Annulla' }).click();
  await page.getByRole('button', { name: 'Nuova coppa' }).click();
  await captureStates(page, 'cup-form', '/cups/options');
});
