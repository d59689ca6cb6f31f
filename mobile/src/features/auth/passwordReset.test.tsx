import { screen } from '@testing-library/react-native';

import { addUser, FakeApi, fillFields, pressButton, renderApp, skipTime } from '@/testing';

const EMAIL = 'luca.ferri@example.com';
const NEW_PASSWORD = 'nuova-password';

let fakeApi: FakeApi;

beforeEach(async () => {
  fakeApi = new FakeApi();
  addUser(fakeApi, 'Luca Ferri');
  await renderApp('/sign-in', { fakeApi });
  await fillFields({ Email: EMAIL });
  await pressButton('Password dimenticata?');
});

async function requestCode(): Promise<string> {
  await pressButton('Invia il codice');
  await screen.findByText('Controlla la posta');
  return fakeApi.getMailedCode(EMAIL);
}

async function submitNewPassword(code: string, password = NEW_PASSWORD): Promise<void> {
  await fillFields({ 'Codice di conferma': code, 'Nuova password': password });
  await pressButton('Salva e accedi');
}

it('starts from the email typed on the sign-in screen', () => {
  expect(screen.getByRole('button', { name: 'Invia il codice' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

it('saves the new password and signs in with it', async () => {
  await submitNewPassword(await requestCode());

  expect(await screen.findByText('Le tue leghe')).toBeOnTheScreen();
  expect(fakeApi.state.users).toMatchObject([{ password: NEW_PASSWORD }]);
});

it('keeps the new password after a wrong code', async () => {
  await requestCode();

  await submitNewPassword('000000');

  expect(await screen.findByText('Il codice è sbagliato o scaduto.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Nuova password')).toHaveDisplayValue(NEW_PASSWORD);
});

it('resets again with a new code after the login failed', async () => {
  const restoreLogin = fakeApi.fail('POST /auth/login', 500, 'internal_error');
  await submitNewPassword(await requestCode());
  await screen.findByRole('alert');
  restoreLogin();
  skipTime(60);
  await pressButton('Invia un nuovo codice');
  await screen.findByText('Nuovo codice inviato');

  await submitNewPassword(fakeApi.getMailedCode(EMAIL), 'terza-password');

  expect(await screen.findByText('Le tue leghe')).toBeOnTheScreen();
});
