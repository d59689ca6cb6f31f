import { expect, openApp, test } from '../support';

test('a member who is removed, readmitted and promoted can manage the league', async ({
  page,
  league,
}) => {
  const player = await league.addPlayer('Giulia Riva');
  const memberRow = page.getByRole('button', { name: 'Giulia Riva' });
  await openApp(page, league.organizer, league, '/organizer');
  await page.getByRole('button', { name: 'Partecipanti' }).click();

  async function runMemberAction(name: string): Promise<void> {
    await memberRow.click();
    await page.getByRole('dialog').getByRole('button', { name }).click();
    await page.getByRole('alertdialog').getByRole('button', { name }).click();
  }

  await runMemberAction('Rimuovi');
  await expect(memberRow).toContainText('Non attivo');
  await runMemberAction('Riammetti');
  await expect(page.getByRole('heading', { name: '2 attivi' })).toBeVisible();
  await runMemberAction('Nomina');
  await expect(memberRow).toContainText('Organizzatore');

  await openApp(page, player, league);
  await expect(page.getByRole('button', { name: 'Gestione lega' })).toBeVisible();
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
