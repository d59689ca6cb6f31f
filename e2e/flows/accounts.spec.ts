import type { Page } from '@playwright/test';

import { type ApiDriver, createLeague, expect, generateEmail, openApp, test } from '../support';

/** Returns the email that awaits its code. */
async function requestSignup(page: Page): Promise<string> {
  const email = generateEmail();
  await page.getByRole('button', { name: 'Crea un account' }).click();
  await page.getByRole('textbox', { name: 'Nome' }).fill('Sara Conti');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill('una password lunga');
  await page.getByRole('button', { name: 'Crea account' }).click();
  await expect(page.getByText('Controlla la posta')).toBeVisible();
  return email;
}

async function signUp(page: Page, api: ApiDriver): Promise<void> {
  const email = await requestSignup(page);
  await page.getByLabel('Codice di conferma').pressSequentially(await api.readMailedCode(email));
}

test('acceptance check 1: a new user confirms the code and sees the empty league picker', async ({
  page,
  api,
}) => {
  await page.goto('/');

  await signUp(page, api);

  await expect(page.getByText('Ancora nessuna lega: inserisci un codice di invito')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Entra con un codice' })).toBeVisible();
});

test('an invite link keeps its code across sign-up', async ({ page, api, league }) => {
  await page.goto(`/join/${league.inviteCode}`);
  await signUp(page, api);

  await expect(page.getByLabel('Codice di invito')).toHaveValue(league.inviteCode);
  await page.getByRole('button', { name: 'Entra nella lega' }).click();

  await expect(page.getByRole('button', { name: `${league.name}, cambia lega` })).toBeVisible();
});

test('creating a league opens its organizer area above the tabs', async ({ page, api }) => {
  await openApp(page, await api.createUser(), null);

  await page.getByRole('button', { name: 'Crea una lega' }).click();
  await page.getByLabel('Nome della lega').pressSequentially('Cugini e dintorni');
  await page.getByRole('button', { name: 'Crea la lega' }).click();

  await expect(page.getByRole('heading', { name: 'Gestione lega' })).toBeVisible();
  await page.getByRole('button', { name: 'Indietro' }).click();
  await expect(page.getByRole('button', { name: 'Cugini e dintorni, cambia lega' })).toBeVisible();
});

test('a restart reopens the league that the user switched to', async ({ page, api, league }) => {
  await createLeague(api, league.organizer, 'Cugini e dintorni');
  await openApp(page, league.organizer, league, '/profile');
  const leagueButton = page.getByRole('button', { name: 'Cugini e dintorni, cambia lega' });

  await page.getByRole('button', { name: 'Cambia lega', exact: true }).click();
  await page.getByRole('button', { name: 'Cugini e dintorni' }).click();
  await expect(leagueButton).toBeVisible();
  await page.goto('/');

  await expect(leagueButton).toBeVisible();
});

test('a forgotten password is replaced with a mailed code', async ({ page, api }) => {
  const { email } = await api.createUser();
  const password = 'una password nuova';
  await page.goto('/');

  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Password dimenticata?' }).click();
  await page.getByRole('button', { name: 'Invia il codice' }).click();
  await page.getByLabel('Codice di conferma').fill(await api.readMailedCode(email, 2));
  await page.getByLabel('Nuova password').fill(password);
  await page.getByRole('button', { name: 'Salva e accedi' }).click();

  await expect(page.getByRole('heading', { name: 'Le tue leghe' })).toBeVisible();
  const login = await api.client.POST('/auth/login', { body: { email, password } });
  expect(login.response.status).toBe(200);
});

test('a deleted account can no longer sign in', async ({ page, league }) => {
  const player = await league.addPlayer('Sara Conti');
  await openApp(page, player, league, '/profile');

  await page.getByRole('button', { name: 'Elimina account' }).click();
  await page.getByRole('button', { name: 'Elimina per sempre' }).click();
  await expect(page.getByText('Account eliminato')).toBeVisible();

  await page.getByRole('textbox', { name: 'Email' }).fill(player.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(player.password);
  await page.getByRole('button', { name: 'Accedi' }).click();
  await expect(page.getByText('Email o password non corrette.')).toBeVisible();
});

test('a sign-up can be confirmed after a restart', async ({ page, api }) => {
  await page.goto('/');
  const email = await requestSignup(page);

  await page.goto('/');
  await page.getByLabel('Codice di conferma').fill(await api.readMailedCode(email));

  await expect(page.getByText('Account confermato')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
});

test('the second tap of a double tap does not confirm a deletion', async ({ page, league }) => {
  await page.clock.install();
  await openApp(page, league.organizer, league, '/profile');
  await page.getByRole('button', { name: 'Elimina account' }).waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.getByRole('button', { name: 'Elimina account' }).click();

  await page.getByRole('button', { name: 'Elimina per sempre' }).click({ force: true });

  await page.clock.resume();
  await page.getByRole('button', { name: 'Annulla' }).click();
  expect((await league.organizer.client.GET('/me')).response.status).toBe(200);
});
