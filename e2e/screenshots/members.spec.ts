import type { Schemas } from '@/api/types';

import {
  captureResizedScreen,
  captureScreen,
  captureStates,
  openApp,
  tapButtons,
  test,
} from '../support';

function buildLongNamedMember(index: number): Schemas['MemberView'] {
  return {
    playerId: `player-${index}`,
    displayName: `Massimiliano Della Valleg. ${index + 100}`,
    role: index === 0 ? 'organizer' : 'player',
    active: index < 298,
    removed: index === 299,
    joinedAt: '2026-09-11T12:00:00Z',
    carriedOverStreak: index % 3 === 1 ? 12 : 0,
  };
}

test.describe('seeded league', () => {
  test.beforeEach(({ page, seededLeague }) =>
    openApp(page, seededLeague.organizer, seededLeague, '/organizer/members'),
  );

  test('members', async ({ page }) => {
    await captureResizedScreen(page, 'members-full', { width: 390, height: 2100 });
    await captureStates(page, 'members', '/members');
  });

  test('member search without a match', async ({ page }) => {
    await page.getByRole('searchbox').fill('Maradona');
    await captureScreen(page, 'members-no-match');
  });

  test('member actions', async ({ page }) => {
    await page.getByRole('searchbox').fill('Giulia');
    await page.getByRole('button', { name: 'Giulia' }).click();
    await captureScreen(page, 'members-sheet');

    await page.getByRole('button', { name: 'Rimuovi dalla lega' }).click();
    await captureScreen(page, 'members-remove-dialog');
  });

  test('league settings', async ({ page }) => {
    await page.getByRole('button', { name: 'Genera un nuovo codice' }).click();
    await captureScreen(page, 'members-regenerate-dialog');

    await page.getByRole('button', { name: 'Annulla' }).click();
    await page.getByRole('button', { name: 'Rinomina la lega' }).click();
    await captureScreen(page, 'members-rename-sheet');
  });
});

test('role and readmission dialogs', async ({ page, league }) => {
  await league.addPlayer('Anna Villa');
  await league.updateMember(await league.addPlayer('Giulia Riva'), { role: 'organizer' });
  await league.updateMember(await league.addPlayer('Zio Nino'), { active: false });
  await openApp(page, league.organizer, league, '/organizer/members');

  for (const [name, member, action] of [
    ['promote', /^Anna/, /^Nomina/],
    ['demote', /^Giulia/, /^Togli/],
    ['demote-self', /^Luca/, /^Lascia/],
    ['readmit', /^Zio/, /^Riammetti/],
  ] as const) {
    await tapButtons(page, member, action);
    await captureScreen(page, `members-${name}-dialog`);
    await tapButtons(page, 'Annulla');
  }
});

test('the only member', async ({ page, league }) => {
  await openApp(page, league.organizer, league, '/organizer/members');
  await page.getByRole('button', { name: 'Luca Ferri' }).click();
  await captureScreen(page, 'members-last-organizer-sheet');
});

test('300 members with the longest names', async ({ page, api, league }) => {
  const members = Array.from({ length: 300 }, (_, index) => buildLongNamedMember(index));
  await page.route(`${api.url}/members?*`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: members }),
  );
  await openApp(page, league.organizer, league, '/organizer/members');
  await captureScreen(page, 'members-300');

  await page.getByRole('searchbox').fill('99');
  await captureResizedScreen(page, 'members-300-320');
});
