import type { Page } from '@playwright/test';

import { expect, openApp, tapButtons, test } from '../support';

async function runMemberAction(page: Page, memberName: string, name: string): Promise<void> {
  await page.getByRole('button', { name: memberName }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await page.getByRole('alertdialog').getByRole('button', { name }).click();
  await expect(page.getByRole('alertdialog')).toBeHidden();
}

test('a removed member is marked inactive', async ({ page, league }) => {
  await league.addPlayer('Giulia Riva');
  await openApp(page, league.organizer, league, '/organizer/members');

  await runMemberAction(page, 'Giulia Riva', 'Rimuovi');

  await expect(page.getByRole('button', { name: 'Giulia Riva' })).toContainText('Non attivo');
});

test('a readmitted member is active again', async ({ page, league }) => {
  await league.updateMember(await league.addPlayer('Giulia Riva'), { active: false });
  await openApp(page, league.organizer, league, '/organizer/members');

  await runMemberAction(page, 'Giulia Riva', 'Riammetti');

  await expect(page.getByRole('heading', { name: '2 attivi' })).toBeVisible();
});

test('a promoted member can manage the league', async ({ page, league }) => {
  const player = await league.addPlayer('Giulia Riva');
  await openApp(page, league.organizer, league, '/organizer/members');

  await runMemberAction(page, 'Giulia Riva', 'Nomina');

  await openApp(page, player, league);
  await expect(page.getByRole('button', { name: 'Gestione lega' })).toBeVisible();
});

test('the only member deletes the league', async ({ page, league }) => {
  await openApp(page, league.organizer, league, '/profile');

  await tapButtons(page, 'Elimina la lega');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Elimina la lega' }).click();

  await expect(page.getByText('Ancora nessuna lega')).toBeVisible();
});

test('the regenerated invite code, once copied, admits a new member', async ({
  page,
  api,
  league,
}) => {
  const user = await api.createUser('Zio Nino');
  await openApp(page, league.organizer, league, '/organizer/members');

  await page.getByRole('button', { name: 'Genera un nuovo codice' }).click();
  await page.getByRole('button', { name: 'Cambia il codice' }).click();
  await expect(page.getByText(league.inviteCode)).toHaveCount(0);
  await page.getByRole('button', { name: 'Copia il codice' }).click();
  await expect(page.getByText('Codice copiato')).toBeVisible();
  const code = await page.evaluate(() => navigator.clipboard.readText());
  await user.client.POST('/leagues/join', { body: { code } });

  await expect(page.getByRole('button', { name: 'Zio Nino' })).toBeVisible();
});
