import {
  captureResizedScreen,
  captureScreen,
  captureStates,
  CHAT_MESSAGE,
  copyToClipboard,
  expect,
  openApp,
  parseResponse,
  tapButtons,
  test,
} from '../support';

const LONG_TEAM_NAME = 'Polisportiva San Giovanni in Persiceto B';

test('new coupon', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague, '/organizer/coupons/new');
  await captureStates(page, 'editor-new', '/dashboards/editor');
});

test('pasted list', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague, '/organizer/coupons/new');
  await copyToClipboard(page, CHAT_MESSAGE);
  await tapButtons(page, 'Incolla un elenco');
  await captureScreen(page, 'editor-paste');
  await tapButtons(page, 'Incolla dagli appunti');
  await expect(page.getByText('10 partite trovate')).toBeVisible();
  await captureScreen(page, 'editor-preview');
  await captureResizedScreen(page, 'editor-preview-320');
  await page.getByText('Correggi il testo').scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-preview-skipped');
  await tapButtons(page, 'Aggiungi 10 partite');
  await captureScreen(page, 'editor-filled');
  await tapButtons(page, 'Pubblica');
  await captureScreen(page, 'editor-publish');
  await tapButtons(page, 'Annulla', 'Opzioni per Genoa – Cagliari');
  await captureScreen(page, 'editor-match-menu');
  await captureResizedScreen(page, 'editor-match-menu-320');
});

test('editor fields', async ({ page, seededLeague }) => {
  await openApp(page, seededLeague.organizer, seededLeague, '/organizer/coupons/new');
  await tapButtons(page, /^Categoria: /);
  await captureScreen(page, 'editor-category');
  await tapButtons(page, 'Chiudi', 'Importa dal calendario');
  await expect(page.getByText('partite trovate')).toBeVisible();
  await captureScreen(page, 'editor-import');
  await tapButtons(page, 'Chiudi', 'Aggiungi una partita');
  await captureScreen(page, 'editor-home-team');
  await tapButtons(page, 'Bologna');
  await captureScreen(page, 'editor-team-picker');
  await page.getByRole('searchbox').fill('Ro');
  await captureScreen(page, 'editor-team-search');
  await tapButtons(page, 'Chiudi');
  await page.getByLabel('Giornata').fill('');
  await tapButtons(page, 'Pubblica');
  await captureScreen(page, 'editor-errors');
  await tapButtons(page, 'Indietro');
  await captureScreen(page, 'editor-discard');
});

test('stored coupons', async ({ page, league }) => {
  const draft = await league.createDraft({
    matches: [
      [LONG_TEAM_NAME, 'Inter'],
      ['Inter', 'Milan'],
      ['Roma', 'Lazio'],
    ],
  });
  await openApp(page, league.organizer, league, `/organizer/coupons/${draft.id}`);
  await captureScreen(page, 'editor-draft');
  await captureResizedScreen(page, 'editor-draft-320');
  await tapButtons(page, 'Elimina la bozza');
  await captureScreen(page, 'editor-draft-delete');

  const coupon = await league.publishCoupon();
  await page.goto(`/organizer/coupons/${coupon.id}`);
  await captureScreen(page, 'editor-published-editable');
  await league.submitColumn(league.organizer, coupon, ['1', 'X', '2']);
  await expect(page.getByText('È già arrivata una colonna')).toBeVisible();
  await captureScreen(page, 'editor-published');
  await tapButtons(page, 'Ritira la schedina');
  await captureScreen(page, 'editor-withdraw');
});

test('draft changed by another organizer', async ({ page, league }) => {
  const { id } = await league.createDraft();
  await openApp(page, league.organizer, league, `/organizer/coupons/${id}`);
  await tapButtons(page, 'Opzioni per Inter – Milan', 'Togli la partita');

  const body = { matches: [{ homeTeamName: 'Como', awayTeamName: 'Parma' }] };
  await parseResponse(
    league.organizer.client.PATCH('/coupons/{id}', { params: { path: { id } }, body }),
  );
  await expect(page.getByText('Tieni le mie')).toBeVisible();
  await captureScreen(page, 'editor-conflict');
});

test('closed coupon', async ({ page, league }) => {
  const coupon = await league.playMatchday([], ['1', 'X', '2']);
  await openApp(page, league.organizer, league, `/organizer/coupons/${coupon.id}`);
  await captureScreen(page, 'editor-closed');
});
