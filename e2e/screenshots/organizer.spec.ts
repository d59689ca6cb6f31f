import {
  captureResizedScreen,
  captureScreen,
  captureStates,
  createLeague,
  openApp,
  test,
} from '../support';

const TALL_VIEWPORT = { width: 390, height: 1200 };

test('organizer home', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague, '/organizer');
  await captureResizedScreen(page, 'organizer-home-full', TALL_VIEWPORT);
  await captureStates(page, 'organizer-home', '/dashboards/organizer');
});

test('organizer home of a new league', async ({ page, league }) => {
  await openApp(page, league.organizer, league, '/organizer');
  await captureScreen(page, 'organizer-home-new');
});

test('organizer home of a new league with the longest name and a second member', async ({
  page,
  api,
}) => {
  const league = await createLeague(
    api,
    await api.createUser(),
    'Circolo Ricreativo Dopolavoro Ferrovieri',
  );
  await league.addPlayer('Giulia Riva');
  await openApp(page, league.organizer, league, '/organizer');
  await captureResizedScreen(page, 'organizer-home-new-320', { width: 320, height: 844 });
});

test('organizer home with few players missing', async ({ page, league }) => {
  const coupon = await league.publishCoupon();
  await league.playMatchday([], ['1', 'X', 'postponed']);
  await league.createDraft();
  await openApp(page, league.organizer, league, '/organizer');
  await captureScreen(page, 'organizer-home-self-missing');

  await league.submitColumn(league.organizer, coupon, ['1', 'X', '2']);
  await page.getByText('Sono arrivate tutte le colonne').waitFor();
  await captureScreen(page, 'organizer-home-nobody-missing');
});

test('organizer home with many players missing', async ({ page, league }) => {
  for (const initial of 'ABCDEF') await league.addPlayer(`Massimiliano ${initial}. Della Valleggi`);
  await league.publishCoupon();
  await openApp(page, league.organizer, league, '/organizer');
  await captureResizedScreen(page, 'organizer-home-many-missing-320');

  await page.getByRole('button', { name: 'Vedi tutti' }).click();
  await captureScreen(page, 'organizer-missing-sheet');
});

test('coupon list', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague, '/organizer/coupons');
  await captureStates(page, 'organizer-coupons', '/coupons');
});

test('coupon list of a new league', async ({ page, league }) => {
  await openApp(page, league.organizer, league, '/organizer/coupons');
  await captureScreen(page, 'organizer-coupons-empty');

  await league.createDraft();
  await page.getByText('Bozza', { exact: true }).waitFor();
  await captureScreen(page, 'organizer-coupons-draft');
});
