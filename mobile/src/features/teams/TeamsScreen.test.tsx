import { screen } from '@testing-library/react-native';

import {
  addCoupon,
  createLeagueFixture,
  fillFields,
  type LeagueFixture,
  pressButton,
  pressRadio,
  renderApp,
} from '@/testing';

let fixture: LeagueFixture;

beforeEach(async () => {
  fixture = createLeagueFixture();
  addCoupon(fixture, { matches: [['Inter', 'Città di Lago']] });
  await renderApp('/organizer/teams', { fakeApi: fixture.fakeApi, signedInAs: fixture.organizer });
});

it('searches without case or accents', async () => {
  await fillFields({ 'Cerca una squadra': 'CITTA' });

  expect(await screen.findByText('Città di Lago')).toBeOnTheScreen();
  expect(screen.queryByText('Inter')).not.toBeOnTheScreen();
});

it('saves both kit colours', async () => {
  await pressButton('Inter');

  for (const name of ['Rosso', 'Destra', 'Nero']) {
    await pressRadio(name);
  }
  await pressButton('Salva');

  await screen.findByText('Squadra aggiornata');
  expect(fixture.league.teams[0]).toMatchObject({
    primaryColor: '#E01E2B',
    secondaryColor: '#111318',
  });
});

it.each([
  ['città di lago', 'C’è già una squadra con questo nome.'],
  ['  ', 'Scrivi un nome.'],
])('keeps the refused name "%s" and says why', async (name, message) => {
  await pressButton('Inter');

  await fillFields({ 'Nome della squadra': name });
  await pressButton('Salva');

  expect(await screen.findByHintText(message)).toHaveProp('value', name);
});

it('says why a team with matches cannot be deleted', async () => {
  await pressButton('Inter');

  expect(screen.getByHintText('Non si può eliminare: gioca in 1 partita.')).toBeDisabled();
});
