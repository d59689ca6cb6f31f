import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  addPlayer,
  createLeagueFixture,
  type LeagueFixture,
  pressButton,
  renderApp,
} from '@/testing';

let fixture: LeagueFixture;

beforeEach(() => {
  fixture = createLeagueFixture();
});

function renderMembers() {
  return renderApp('/organizer/members', {
    fakeApi: fixture.fakeApi,
    signedInAs: fixture.organizer,
  });
}

describe('list', () => {
  it('counts active and inactive members', async () => {
    addPlayer(fixture, 'Zio Nino', { active: false, removed: true });

    await renderMembers();

    expect(await screen.findByText('2 attivi su 3')).toBeOnTheScreen();
  });

  it('shows a streak of carried-over columns', async () => {
    fixture.fakeApi.stub('GET /members', [
      { ...fixture.player, displayName: 'Luca Ferri', carriedOverStreak: 3 },
    ]);

    await renderMembers();

    expect(await screen.findByText('3 colonne riportate di fila')).toBeOnTheScreen();
  });

  it('filters by name', async () => {
    addPlayer(fixture, 'Niccolò Bianchi');
    await renderMembers();

    await userEvent.type(await screen.findByLabelText('Cerca un partecipante'), 'niccolo');

    expect(screen.getByText('Niccolò Bianchi')).toBeOnTheScreen();
    expect(screen.queryByText('Luca Ferri')).not.toBeOnTheScreen();
  });

  it('says when no name matches', async () => {
    await renderMembers();

    await userEvent.type(await screen.findByLabelText('Cerca un partecipante'), 'zz');

    expect(screen.getByText('Nessun partecipante trovato')).toBeOnTheScreen();
  });
});

describe('roles', () => {
  it('promotes a player', async () => {
    await renderMembers();

    await pressButton(/Luca Ferri/);
    await pressButton('Nomina organizzatore');
    await pressButton('Nomina');

    await screen.findByText('Luca Ferri ora organizza la lega');
    expect(fixture.player.role).toBe('organizer');
  });

  it('demotes another organizer', async () => {
    fixture.player.role = 'organizer';
    await renderMembers();

    await pressButton(/Luca Ferri/);
    await pressButton('Togli il ruolo di organizzatore');
    await pressButton('Togli il ruolo');

    await screen.findByText('Luca Ferri non organizza più la lega');
    expect(fixture.player.role).toBe('player');
  });

  it('leaves the organizer area after a self-demotion', async () => {
    fixture.player.role = 'organizer';
    const app = await renderMembers();

    await pressButton(/Giulia Riva/);
    await pressButton('Lascia il ruolo di organizzatore');
    await pressButton('Lascia il ruolo');

    await waitFor(() => expect(app.getPathname()).toBe('/coupon'));
  });

  it('says why the last organizer cannot be demoted', async () => {
    await renderMembers();

    await pressButton(/Giulia Riva/);

    expect(screen.getByRole('button', { name: /prima nominane un altro/ })).toBeDisabled();
  });
});

describe('membership', () => {
  async function removePlayer() {
    await pressButton(/Luca Ferri/);
    await pressButton('Rimuovi dalla lega');
    await pressButton('Rimuovi');
  }

  it('marks a removed member as inactive', async () => {
    await renderMembers();

    await removePlayer();

    expect(await screen.findByText('Non attivo · rimosso')).toBeOnTheScreen();
  });

  it('shows a failed removal', async () => {
    fixture.fakeApi.fail('PATCH /members/{playerId}', 500, 'internal_error');
    await renderMembers();

    await removePlayer();

    expect(await screen.findByText(/Il server ha avuto un problema/)).toBeOnTheScreen();
  });

  it('readmits a removed member', async () => {
    const member = addPlayer(fixture, 'Zio Nino', { active: false, removed: true });
    await renderMembers();

    await pressButton(/Zio Nino/);
    await pressButton('Riammetti nella lega');
    await pressButton('Riammetti');

    await screen.findByText('Zio Nino è di nuovo nella lega');
    expect(member.active).toBe(true);
  });

  it('says that a member who left needs the invite code', async () => {
    addPlayer(fixture, 'Zio Nino', { active: false, removed: false });
    await renderMembers();

    await pressButton(/Zio Nino/);

    expect(screen.getByRole('button', { name: /può rientrare con il codice/ })).toBeDisabled();
  });
});

describe('league', () => {
  it('shows the regenerated invite code', async () => {
    const previousCode = fixture.league.inviteCode;
    await renderMembers();

    await pressButton('Genera un nuovo codice');
    await pressButton('Cambia il codice');

    await waitFor(() => expect(fixture.league.inviteCode).not.toBe(previousCode));
    expect(await screen.findByText(fixture.league.inviteCode)).toBeOnTheScreen();
  });

  it('shows the new name after a rename', async () => {
    await renderMembers();
    await pressButton(/Rinomina la lega/);

    await userEvent.paste(screen.getByLabelText('Nome della lega'), 'Circolo Ferrovieri');
    await pressButton('Salva');

    expect(await screen.findByText('Circolo Ferrovieri')).toBeOnTheScreen();
  });
});
