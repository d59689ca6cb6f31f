import { screen } from '@testing-library/react-native';

import {
  addCoupon,
  createLeagueFixture,
  fillFields,
  goOffline,
  type LeagueFixture,
  listMatchLabels,
  pressButton,
  renderEditor,
  setDeadline,
} from '@/testing';

async function addNewTeam(name: string): Promise<void> {
  await fillFields({ 'Cerca o crea una squadra': name });
  await pressButton(`Crea «${name}»`);
}

async function addMatchOfNewTeams(): Promise<void> {
  await pressButton('Aggiungi una partita');
  await addNewTeam('Real Borgo');
  await screen.findByText('Contro Real Borgo');
  await addNewTeam('Longobarda');
  await screen.findByText('Partite · 1 di 20');
}

async function publishCoupon(): Promise<void> {
  await pressButton('Pubblica');
  await pressButton('Pubblica ora');
}

let fixture: LeagueFixture;

beforeEach(() => {
  fixture = createLeagueFixture();
});

it('publishes the first coupon of a league that has no teams or categories', async () => {
  await renderEditor(fixture);
  await addMatchOfNewTeams();

  await publishCoupon();

  expect(await screen.findByText('Schedina inviata a 2 giocatori')).toBeOnTheScreen();
  expect(fixture.fakeApi.state.coupons).toMatchObject([
    { status: 'open', matchday: 1, category: { name: 'Serie A' } },
  ]);
});

it('says how many players receive the coupon before publishing', async () => {
  await renderEditor(fixture);
  await addMatchOfNewTeams();

  await pressButton('Pubblica');

  expect(screen.getByText(/La ricevono 2 giocatori/)).toBeOnTheScreen();
  expect(fixture.fakeApi.state.coupons).toEqual([]);
});

it('suggests the next matchday of the chosen category', async () => {
  addCoupon(fixture, { matchday: 19 });
  addCoupon(fixture, { matchday: 4, categoryName: 'Serie B' });
  await renderEditor(fixture);
  expect(await screen.findByLabelText('Giornata')).toHaveDisplayValue('20');

  await pressButton('Categoria: Serie A');
  await pressButton('Serie B');

  expect(screen.getByLabelText('Giornata')).toHaveDisplayValue('5');
});

it('selects a category that is created in place', async () => {
  addCoupon(fixture);
  await renderEditor(fixture);

  await pressButton('Categoria: Serie A');
  await pressButton('Nuova categoria');
  await fillFields({ 'Nome della categoria': 'Amatori' });
  await pressButton('Crea');

  expect(await screen.findByRole('button', { name: 'Categoria: Amatori' })).toBeOnTheScreen();
});

it('shows what is missing instead of publishing', async () => {
  await renderEditor(fixture);
  await fillFields({ Giornata: '0' });

  await pressButton('Pubblica');

  expect(screen.getByText('La giornata è un numero da 1 a 999.')).toBeOnTheScreen();
  expect(screen.getByText('Aggiungi almeno una partita.')).toBeOnTheScreen();
});

it('shows a duplicate matchday under its field', async () => {
  addCoupon(fixture, { matchday: 7 });
  await renderEditor(fixture);
  await addMatchOfNewTeams();
  await fillFields({ Giornata: '7' });

  await pressButton('Salva bozza');

  expect(await screen.findByHintText(/Questa giornata esiste già/)).toHaveDisplayValue('7');
});

it('publishes the same coupon after a refused deadline is corrected', async () => {
  const { state } = fixture.fakeApi;
  await renderEditor(fixture);
  await addMatchOfNewTeams();
  await setDeadline(state.getTimestamp(60));
  await publishCoupon();
  await screen.findByText(/almeno 15 minuti/);

  await fillFields({ Chiusura: state.getTimestamp(3600) });
  await publishCoupon();

  await screen.findByText('Schedina inviata a 2 giocatori');
  expect(state.coupons).toMatchObject([{ status: 'open', matchday: 1 }]);
});

it('keeps the matches when saving fails offline', async () => {
  await renderEditor(fixture);
  await addMatchOfNewTeams();
  await goOffline(fixture.fakeApi);

  await pressButton('Salva bozza');

  expect(await screen.findByText(/connessione/)).toBeOnTheScreen();
  expect(listMatchLabels()).toEqual(['Real Borgo – Longobarda']);
});

it('asks before discarding changes', async () => {
  await renderEditor(fixture);
  await addMatchOfNewTeams();

  await pressButton('Indietro');

  expect(await screen.findByText('Uscire senza salvare?')).toBeOnTheScreen();
});

it('reuses the default category that a failed save created', async () => {
  const { fakeApi } = fixture;
  await renderEditor(fixture);
  await addMatchOfNewTeams();
  fakeApi.holdResponses('GET /dashboards/editor');
  const restoreRoute = fakeApi.fail('POST /coupons', 500, 'internal_error');
  await pressButton('Salva bozza');
  await screen.findByText(/Il server ha avuto un problema/);

  restoreRoute();
  await pressButton('Salva bozza');

  expect(await screen.findByText('Bozza salvata')).toBeOnTheScreen();
});
