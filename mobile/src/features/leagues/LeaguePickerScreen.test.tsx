import { screen, waitFor } from '@testing-library/react-native';

import {
  addColumn,
  addCoupon,
  addUser,
  createLeagueFixture,
  fillFields,
  goOffline,
  type LeagueFixture,
  pressButton,
  renderApp,
  renderCouponTab,
  type RenderedApp,
  submitSigns,
} from '@/testing';

let fixture: LeagueFixture;

beforeEach(() => {
  fixture = createLeagueFixture();
});

function renderPicker(userId = fixture.player.userId): Promise<RenderedApp> {
  return renderApp('/leagues', { fakeApi: fixture.fakeApi, signedInAs: { userId } });
}

describe('a league card', () => {
  it('shows the role and the number of players', async () => {
    await renderPicker(fixture.organizer.userId);

    expect(await screen.findByRole('button', { name: /Bar dello Sport/ })).toHaveTextContent(
      /Organizzatore2 giocatori/,
    );
  });

  it('shows the deadline of a coupon that the user has not played', async () => {
    addCoupon(fixture);
    await renderPicker();

    expect(await screen.findByText(/^Da giocare · chiude .+ alle \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('shows that the column was submitted', async () => {
    addColumn(fixture, addCoupon(fixture), fixture.player, ['1', 'X', '2']);
    await renderPicker();

    expect(await screen.findByText('Colonna inviata')).toBeOnTheScreen();
  });

  it('shows that the column is queued', async () => {
    const coupon = addCoupon(fixture);
    await renderCouponTab(fixture);
    await screen.findByRole('timer');
    await goOffline(fixture.fakeApi);
    await submitSigns(coupon, ['1', 'X', '2']);

    await pressButton('Bar dello Sport, cambia lega');

    expect(await screen.findByRole('button', { name: /Bar dello Sport/ })).toHaveTextContent(
      /Colonna in attesa di invio/,
    );
  });

  it('opens the league', async () => {
    const app = await renderPicker();

    await pressButton(/Bar dello Sport/);

    await waitFor(() => expect(app.getPathname()).toBe('/coupon'));
  });
});

it('closes to the tab that opened it', async () => {
  const app = await renderApp('/profile', { fakeApi: fixture.fakeApi, signedInAs: fixture.player });
  await pressButton('Bar dello Sport, cambia lega');

  await pressButton('Chiudi');

  expect(app.getPathname()).toBe('/profile');
});

describe('a user with no league', () => {
  let app: RenderedApp;

  beforeEach(async () => {
    app = await renderPicker(addUser(fixture.fakeApi, 'Sara Conti').id);
  });

  async function submitInviteCode(code: string): Promise<void> {
    await pressButton('Entra con un codice');
    await fillFields({ 'Codice di invito': code });
    await pressButton('Entra nella lega');
  }

  it('is asked for an invite code', async () => {
    expect(
      await screen.findByText('Ancora nessuna lega: inserisci un codice di invito'),
    ).toBeOnTheScreen();
  });

  it('joins and opens a league with its code', async () => {
    await submitInviteCode(fixture.league.inviteCode.toLowerCase());

    await waitFor(() => expect(app.getPathname()).toBe('/coupon'));
  });

  it('is told that an unknown code is not valid', async () => {
    await submitInviteCode('ZZZZZZ');

    expect(await screen.findByText('Codice non valido')).toBeOnTheScreen();
  });

  it('is told that the code does not readmit a removed member', async () => {
    fixture.fakeApi.fail('POST /leagues/join', 403, 'member_removed', 'code');

    await submitInviteCode(fixture.league.inviteCode);

    expect(await screen.findByText(/solo un organizzatore può riammetterti/)).toBeOnTheScreen();
  });

  it('is told that a code is incomplete', async () => {
    await submitInviteCode('K7M');

    expect(await screen.findByText('Il codice ha 6 caratteri.')).toBeOnTheScreen();
  });

  it('creates a league and reaches its organizer area', async () => {
    await pressButton('Crea una lega');
    await fillFields({ 'Nome della lega': 'Cugini e dintorni' });
    await pressButton('Crea la lega');

    await waitFor(() => expect(app.getPathname()).toBe('/organizer'));
  });
});
