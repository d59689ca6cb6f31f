import { screen } from '@testing-library/react-native';

import {
  addColumn,
  addCoupon,
  createLeagueFixture,
  type LeagueFixture,
  listMatchLabels,
  pressButton,
  renderEditor,
  setDeadline,
} from '@/testing';

let fixture: LeagueFixture;

beforeEach(() => {
  fixture = createLeagueFixture();
});

describe('the menu of a match', () => {
  beforeEach(async () => {
    await renderEditor(fixture, addCoupon(fixture, { status: 'draft' }).id);
    await pressButton('Opzioni per Inter – Milan');
  });

  it('moves the match repeatedly', async () => {
    await pressButton('Sposta giù');
    await pressButton('Sposta giù');
    await pressButton('Chiudi');

    expect(listMatchLabels()).toEqual(['Napoli – Juventus', 'Roma – Lazio', 'Inter – Milan']);
  });

  it('swaps home and away', async () => {
    await pressButton('Inverti casa e trasferta');

    expect(listMatchLabels()[0]).toBe('Milan – Inter');
  });

  it('removes the match', async () => {
    await pressButton('Togli la partita');

    expect(listMatchLabels()).toEqual(['Napoli – Juventus', 'Roma – Lazio']);
  });

  it('warns when the new team already plays another match', async () => {
    await pressButton('Cambia la squadra ospite');
    await pressButton('Roma');

    expect(screen.getByText('Roma compare in più di una partita.')).toBeOnTheScreen();
  });

  it('does not let a team play itself', async () => {
    await pressButton('Cambia la squadra ospite');

    expect(await screen.findByRole('button', { name: 'Inter' })).toBeDisabled();
  });
});

it('deletes a draft after confirmation', async () => {
  await renderEditor(fixture, addCoupon(fixture, { status: 'draft' }).id);

  await pressButton('Elimina la bozza');
  await pressButton('Elimina');

  expect(await screen.findByText('Bozza eliminata')).toBeOnTheScreen();
  expect(fixture.fakeApi.state.coupons).toEqual([]);
});

it('shows the reason when deleting a draft fails', async () => {
  fixture.fakeApi.fail('DELETE /coupons/{id}', 500, 'internal_error');
  await renderEditor(fixture, addCoupon(fixture, { status: 'draft' }).id);

  await pressButton('Elimina la bozza');
  await pressButton('Elimina');

  expect(await screen.findByText(/Il server ha avuto un problema/)).toBeOnTheScreen();
});

it('adds no match to a coupon that has 20', async () => {
  const matches = Array.from({ length: 20 }, (_, index): [string, string] => [
    `Casa ${index}`,
    `Ospite ${index}`,
  ]);

  await renderEditor(fixture, addCoupon(fixture, { status: 'draft', matches }).id);

  expect(await screen.findByHintText('Una schedina ha al massimo 20 partite.')).toBeDisabled();
});

describe('a published coupon with a column', () => {
  beforeEach(async () => {
    const coupon = addCoupon(fixture);
    addColumn(fixture, coupon, fixture.player, ['1', 'X', '2']);
    await renderEditor(fixture, coupon.id);
  });

  it('says why its matches cannot change', async () => {
    expect(await screen.findByText(/È già arrivata una colonna/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Opzioni per Inter – Milan')).not.toBeOnTheScreen();
  });

  it('can have its deadline moved', async () => {
    const { state } = fixture.fakeApi;
    const deadline = state.getTimestamp(3600);

    await setDeadline(deadline);
    await pressButton('Salva le modifiche');

    await screen.findByText('Schedina aggiornata');
    expect(state.coupons).toMatchObject([{ deadline }]);
  });

  it('names the column that a withdrawal loses', async () => {
    await pressButton('Ritira la schedina');

    expect(screen.getByText(/La colonna già inviata andrà persa/)).toBeOnTheScreen();
  });

  it('becomes an editable draft when withdrawn', async () => {
    await pressButton('Ritira la schedina');
    await pressButton('Ritira');

    expect(await screen.findByLabelText('Opzioni per Inter – Milan')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pubblica' })).toBeOnTheScreen();
  });

  it('shows the reason when a withdrawal fails', async () => {
    fixture.fakeApi.fail('POST /coupons/{id}/withdraw', 500, 'internal_error');

    await pressButton('Ritira la schedina');
    await pressButton('Ritira');

    expect(await screen.findByText(/Il server ha avuto un problema/)).toBeOnTheScreen();
  });
});

it('says that a closed coupon cannot be edited', async () => {
  await renderEditor(fixture, addCoupon(fixture, { status: 'closed' }).id);

  expect(await screen.findByText('La giornata 1 è chiusa')).toBeOnTheScreen();
});
