import { expect, openApp, test } from '../support';

const DARK_BACKGROUND = 'rgb(2, 6, 23)';
const LIGHT_BACKGROUND = 'rgb(245, 247, 250)';

const TITLES_BY_ROUTE = {
  '/': 'Schedina',
  '/standings': 'Classifica',
  '/cups': 'Coppe',
  '/archive': 'Archivio',
  '/profile': 'Profilo',
  '/leagues': 'Le tue leghe',
  '/rules': 'Regolamento',
  '/organizer': 'Gestione lega',
};

test.use({ colorScheme: 'light' });

test('acceptance check 12: the dark theme holds on all screens after a restart', async ({
  page,
  league,
}) => {
  const visibleScreen = page.getByTestId('screen').filter({ visible: true });
  await openApp(page, league.organizer, league, '/profile');
  await expect(visibleScreen).toHaveCSS('background-color', LIGHT_BACKGROUND);

  await page.getByRole('radio', { name: 'Scuro' }).click();

  for (const [route, title] of Object.entries(TITLES_BY_ROUTE)) {
    await page.goto(route);
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await expect(visibleScreen).toHaveCSS('background-color', DARK_BACKGROUND);
  }
});
