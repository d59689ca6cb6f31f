import { screen } from '@testing-library/react-native';

import {
  addUser,
  FakeApi,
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
