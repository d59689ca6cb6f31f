import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  addUser,
  createLeagueFixture,
  type FakeApi,
  fillFields,
  goOffline,
  type LeagueFixture,
  pressButton,
  renderApp,
  TEST_PASSWORD,
} from '@/testing';

let fixture: LeagueFixture;
let fakeApi: FakeApi;

beforeEach(() => {
  fixture = createLeagueFixture();
  fakeApi = fixture.fakeApi;
});

async function leaveLeague(): Promise<void> {
  await pressButton('Lascia la lega');
  await screen.findByText('Lasciare «Bar dello Sport»?');
  await pressButton('Lascia la lega');
}

async function changePassword(currentPassword: string): Promise<void> {
  await pressButton('Cambia password');
  await fillFields({ 'Password attuale': currentPassword, 'Nuova password': 'nuova-password' });
  await pressButton('Salva');
}

describe('a player', () => {
  const mailSwitch = { name: 'Email per ogni nuova schedina' };

  beforeEach(async () => {
    await renderApp('/profile', { fakeApi, signedInAs: fixture.player });
    await screen.findByText('luca.ferri@example.com');
  });

  it('edits their name', async () => {
    await pressButton('Modifica il nome');
    await fillFields({ Nome: 'Luca il Mago' });
    await pressButton('Salva');

    expect(await screen.findByText('Luca il Mago')).toBeOnTheScreen();
  });

  it('has no link to the organizer area', () => {
    expect(screen.queryByText('Gestione lega')).not.toBeOnTheScreen();
  });

  it('reads the rules', async () => {
    await pressButton('Regolamento');

    expect(await screen.findByText(/Ogni pronostico indovinato vale 1 punto/)).toBeOnTheScreen();
  });

  it('reads how cups work', async () => {
    await pressButton('Regolamento');

    expect(await screen.findByText(/Nei gironi la vittoria vale 3 punti/)).toBeOnTheScreen();
  });

  it('sees the app version', () => {
    expect(screen.getByText('Tredici · versione 1.0.0')).toBeOnTheScreen();
  });

  it('turns a mail reminder off', async () => {
    await userEvent.press(screen.getByRole('switch', mailSwitch));

    await waitFor(() =>
      expect(fakeApi.getRequests('PATCH /me')).toMatchObject([{ body: { mailOnPublish: false } }]),
    );
    expect(screen.getByRole('switch', mailSwitch)).not.toBeChecked();
  });

  it('sees a mail reminder stay on when saving fails', async () => {
    await goOffline(fakeApi);

    await userEvent.press(screen.getByRole('switch', mailSwitch));

    expect(await screen.findByRole('alert')).toHaveTextContent(/connessione/);
    expect(screen.getByRole('switch', mailSwitch)).toBeChecked();
  });

  it('changes their password', async () => {
    await changePassword(TEST_PASSWORD);

    expect(await screen.findByText('Password aggiornata')).toBeOnTheScreen();
  });

  it('is told that the current password is wrong', async () => {
    await changePassword('sbagliata');

    expect(await screen.findByText('La password attuale non è corretta.')).toBeOnTheScreen();
  });

  it('leaves the league and returns to the picker', async () => {
    await leaveLeague();

    expect(await screen.findByText(/Ancora nessuna lega/)).toBeOnTheScreen();
  });
});

it('tells the last organizer why they cannot leave', async () => {
  await renderApp('/profile', { fakeApi, signedInAs: fixture.organizer });

  await leaveLeague();

  expect(await screen.findByText(/La lega ha bisogno di un organizzatore/)).toBeOnTheScreen();
});

it('lets the only member delete the league', async () => {
  fixture.player.active = false;
  await renderApp('/profile', { fakeApi, signedInAs: fixture.organizer });

  await pressButton('Elimina la lega');
  await screen.findByText('Eliminare «Bar dello Sport»?');
  await pressButton('Elimina la lega');

  expect(await screen.findByText(/Ancora nessuna lega/)).toBeOnTheScreen();
});

it('says why a league that someone has just joined cannot be deleted', async () => {
  fixture.player.active = false;
  await renderApp('/profile', { fakeApi, signedInAs: fixture.organizer });
  await pressButton('Elimina la lega');
  fakeApi.fail('DELETE /leagues/{id}', 409, 'league_has_members');
  const releaseResponse = fakeApi.holdResponses('DELETE /leagues/{id}');

  await pressButton('Elimina la lega');
  fixture.player.active = true;
  releaseResponse();

  await screen.findByRole('button', { name: 'Lascia la lega' });
  expect(screen.getByText(/ci sono altri giocatori/)).toBeOnTheScreen();
});

it('opens from the league picker for a user with no league', async () => {
  const user = addUser(fakeApi, 'Rita Costa');
  await renderApp('/leagues', { fakeApi, signedInAs: { userId: user.id } });

  await pressButton('Profilo');

  expect(await screen.findByText('rita.costa@example.com')).toBeOnTheScreen();
});
