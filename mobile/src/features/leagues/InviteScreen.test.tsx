import { screen } from '@testing-library/react-native';

import {
  addUser,
  createLeagueFixture,
  FakeApi,
  fillFields,
  pressButton,
  renderApp,
  submitCredentials,
  TEST_PASSWORD,
} from '@/testing';

let fakeApi: FakeApi;
let user: ReturnType<typeof addUser>;

beforeEach(() => {
  fakeApi = new FakeApi();
  user = addUser(fakeApi, 'Sara Conti');
});

it('fills in the code of the link without joining', async () => {
  await renderApp('/join/k7m4rx', { fakeApi, signedInAs: { userId: user.id } });

  expect(await screen.findByLabelText('Codice di invito')).toHaveDisplayValue('K7M4RX');
  expect(fakeApi.getRequests('POST /leagues/join')).toEqual([]);
});

it('warns that the code of the link is no longer valid', async () => {
  await renderApp('/join/K7M4RX', { fakeApi, signedInAs: { userId: user.id } });

  expect(await screen.findByText(/Questo invito non è più valido/)).toBeOnTheScreen();
});

describe('a valid link', () => {
  beforeEach(async () => {
    const fixture = createLeagueFixture();
    await renderApp(`/join/${fixture.league.inviteCode}`, {
      fakeApi: fixture.fakeApi,
      signedInAs: { userId: addUser(fixture.fakeApi, 'Rita Costa').id },
    });
  });

  it('names the league', async () => {
    expect(await screen.findByRole('heading', { name: 'Bar dello Sport' })).toBeOnTheScreen();
  });

  it('stops naming the league once the code is edited', async () => {
    await screen.findByText('Bar dello Sport');

    await fillFields({ 'Codice di invito': '000' });

    expect(screen.queryByText('Bar dello Sport')).not.toBeOnTheScreen();
  });
});

describe('a link opened while signed out', () => {
  beforeEach(async () => {
    await renderApp('/join/K7M4RX', { fakeApi });
    await submitCredentials(user.email, TEST_PASSWORD);
  });

  it('opens after signing in', async () => {
    expect(await screen.findByLabelText('Codice di invito')).toHaveDisplayValue('K7M4RX');
  });

  it('can be left for the league picker', async () => {
    await pressButton('Indietro');

    expect(await screen.findByText('Le tue leghe')).toBeOnTheScreen();
  });
});
