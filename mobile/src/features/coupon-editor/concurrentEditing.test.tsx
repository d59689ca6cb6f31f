import { screen } from '@testing-library/react-native';

import {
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

it('keeps the matchday of an edited new coupon when another organizer takes it', async () => {
  addCoupon(fixture, { status: 'scored', matchday: 3 });
  await renderEditor(fixture);
  await setDeadline('2099-01-17T20:45:00Z');
  await pressButton('Aggiungi una partita');

  addCoupon(fixture, { matchday: 4, matches: [['Como', 'Parma']] });
  fixture.fakeApi.live.emitChange(fixture.league.id, 'coupons');
  await screen.findByText('Como');
  await pressButton('Chiudi');

  expect(screen.getByLabelText('Giornata')).toHaveDisplayValue('4');
});

describe('when another organizer changes the matches that are being edited', () => {
  beforeEach(async () => {
    const draft = addCoupon(fixture, { status: 'draft' });
    await renderEditor(fixture, draft.id);
    await pressButton('Opzioni per Inter – Milan');
    await pressButton('Togli la partita');

    draft.matches.pop();
    fixture.fakeApi.live.emitChange(fixture.league.id, 'coupons');
    await screen.findByText(/un altro organizzatore ha cambiato le partite/);
  });

  it('does not offer to save', () => {
    expect(screen.queryByText('Salva bozza')).not.toBeOnTheScreen();
  });

  it.each([
    ['Tieni le mie', ['Napoli – Juventus', 'Roma – Lazio']],
    ['Usa le sue', ['Inter – Milan', 'Napoli – Juventus']],
  ])('resumes with the matches that "%s" selects', async (buttonName, expectedLabels) => {
    await pressButton(buttonName);

    await screen.findByText('Salva bozza');
    expect(listMatchLabels()).toEqual(expectedLabels);
  });
});
