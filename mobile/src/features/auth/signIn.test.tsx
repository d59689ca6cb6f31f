import { screen } from '@testing-library/react-native';

import {
  addUser,
  FakeApi,
  goOffline,
  pressButton,
  renderApp,
  submitCredentials,
  TEST_PASSWORD,
} from '@/testing';

const EMAIL = 'luca.ferri@example.com';

let fakeApi: FakeApi;

beforeEach(async () => {
  fakeApi = new FakeApi();
  addUser(fakeApi, 'Luca Ferri');
  await renderApp('/', { fakeApi });
});

it('opens the league picker after signing in', async () => {
  await submitCredentials(EMAIL, TEST_PASSWORD);

  expect(await screen.findByText('Le tue leghe')).toBeOnTheScreen();
});

it('sends the email trimmed and in lower case', async () => {
  await submitCredentials(' Luca.Ferri@Example.com ', TEST_PASSWORD);
  await screen.findByText('Le tue leghe');

  expect(fakeApi.getRequests('POST /auth/login')).toMatchObject([{ body: { email: EMAIL } }]);
});

it('keeps the email after a wrong password', async () => {
  await submitCredentials(EMAIL, 'sbagliata');

  expect(await screen.findByText('Email o password non corrette.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

it('names each empty field without calling the server', async () => {
  await pressButton('Accedi');

  expect(await screen.findByText('Scrivi la tua email.')).toBeOnTheScreen();
  expect(screen.getByText('Scrivi la password.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /auth/login')).toEqual([]);
});

it('says that signing in needs a connection', async () => {
  await goOffline(fakeApi);

  await submitCredentials(EMAIL, TEST_PASSWORD);

  expect(await screen.findByRole('alert')).toHaveTextContent(/connessione/);
});

it('reveals the password on request', async () => {
  await pressButton('Mostra la password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
