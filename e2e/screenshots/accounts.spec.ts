import {
  captureResizedScreen,
  captureScreen,
  captureStates,
  createLeague,
  expect,
  generateEmail,
  openApp,
  test,
} from '../support';

const TALL_VIEWPORT = { width: 390, height: 1250 };

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await captureScreen(page, 'sign-in');
  await captureResizedScreen(page, 'sign-in-320');

  await page.goto('/join/K7M4RX');
  await page.getByRole('button', { name: 'Accedi' }).click();
  await captureScreen(page, 'sign-in-invited-invalid');
});

test('sign-up', async ({ page }) => {
  await page.goto('/sign-up');
  await page.getByRole('textbox', { name: 'Nome' }).fill('Sara Conti');
  await page.getByRole('textbox', { name: 'Email' }).fill(generateEmail());
  await page.getByRole('textbox', { name: 'Password' }).fill('una password lunga');
  await captureScreen(page, 'sign-up');

  await page.getByRole('button', { name: 'Crea account' }).click();
  await page.getByLabel('Codice di conferma').fill('481');
  await captureScreen(page, 'confirm');
  await page.getByLabel('Codice di conferma').pressSequentially('000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureResizedScreen(page, 'confirm-invalid-320');

  await page.reload();
  await captureScreen(page, 'confirm-after-restart');
});

test('password reset', async ({ page }) => {
  await page.goto('/forgot-password');
  await page.getByRole('textbox', { name: 'Email' }).fill(generateEmail());
  await captureScreen(page, 'forgot-password');

  await page.getByRole('button', { name: 'Invia il codice' }).click();
  await page.getByLabel('Codice di conferma').fill('481516');
  await captureScreen(page, 'reset-password');
});

test('league picker', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, null, '/leagues');
  await captureStates(page, 'leagues', '/leagues', ['loading', 'error', 'offline-empty']);
});

test('league picker of a new user', async ({ page, api }) => {
  await openApp(page, await api.createUser('Sara Conti'), null, '/leagues');
  await captureScreen(page, 'leagues-empty');

  await page.getByRole('button', { name: 'Crea una lega' }).click();
  await captureScreen(page, 'leagues-create');
  await page.getByRole('button', { name: 'Chiudi' }).click();

  await page.getByRole('button', { name: 'Entra con un codice' }).click();
  await page.getByLabel('Codice di invito').fill('ZZ7ZZ4');
  await page.getByRole('button', { name: 'Entra nella lega' }).click();
  await expect(page.getByText('Codice non valido')).toBeVisible();
  await captureScreen(page, 'leagues-join-invalid');

  await page.goto('/join/K7M4RX');
  await expect(page.getByText('non è più valido')).toBeVisible();
  await captureScreen(page, 'invite-expired');
});

test('invite', async ({ page, api, seededLeague }) => {
  await openApp(page, await api.createUser('Sara Conti'), null, `/join/${seededLeague.inviteCode}`);
  await expect(page.getByText(seededLeague.name)).toBeVisible();
  await captureScreen(page, 'invite');
});

test('league deletion', async ({ page, league }) => {
  await openApp(page, league.organizer, league, '/profile');
  await page.getByRole('button', { name: 'Elimina la lega' }).click();
  await captureScreen(page, 'profile-delete-league');
});

test('profile', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague, '/profile');
  await captureResizedScreen(page, 'profile-full', TALL_VIEWPORT);
  await captureStates(page, 'profile', '/me', ['loading', 'error']);
});

for (const [name, buttonName] of Object.entries({
  'profile-name': 'Modifica il nome',
  'profile-password': 'Cambia password',
  'profile-leave': 'Lascia la lega',
  'profile-delete': 'Elimina account',
})) {
  test(name, async ({ page, seededLeague }) => {
    await openApp(page, seededLeague.organizer, seededLeague, '/profile');
    await page.getByRole('button', { name: buttonName }).click();
    await captureScreen(page, name);
  });
}

test('longest names', async ({ page, api }) => {
  const user = await api.createUser('Massimiliano Della Gherardesca');
  await createLeague(api, user, 'Dopolavoro ferroviario di Casalpusterlen');
  await openApp(page, user, null, '/leagues');
  await captureResizedScreen(page, 'leagues-long-names-320');

  await page.getByRole('button', { name: 'Profilo' }).click();
  await captureResizedScreen(page, 'account-long-names-320');
});

test('rules', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, null, '/rules');
  await captureResizedScreen(page, 'rules', TALL_VIEWPORT);
  await captureResizedScreen(page, 'rules-320');
});

test('sign-out with a queued column', async ({ page, league, network }) => {
  await league.publishCoupon({ matches: [['Inter', 'Milan']] });
  await openApp(page, league.organizer, league);
  await page.getByRole('radio', { name: 'Inter – Milan, 1' }).click();
  await network.goOffline();
  await page.getByRole('button', { name: 'Invia colonna' }).click();
  await page.getByRole('tab', { name: 'Profilo' }).click();
  await page.getByRole('button', { name: 'Esci' }).click();
  await captureScreen(page, 'profile-sign-out');
});
