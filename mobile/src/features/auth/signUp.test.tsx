import { fireEventAsync, screen } from '@testing-library/react-native';

import { FakeApi, fillFields, pressButton, renderApp, skipTime, TEST_PASSWORD } from '@/testing';

const EMAIL = 'sara@example.com';

let fakeApi: FakeApi;

beforeEach(() => {
  fakeApi = new FakeApi();
});

/** Sets the text as autofill does. userEvent would blur the field after signing in unmounts it. */
async function enterCode(code: string): Promise<void> {
  await fireEventAsync.changeText(screen.getByLabelText('Codice di conferma'), code);
}

it('redirects from the code screen to sign-up when no sign-up is pending', async () => {
  await renderApp('/confirm', { fakeApi });

  expect(await screen.findByRole('button', { name: 'Crea account' })).toBeOnTheScreen();
});

it('keeps the email that was typed on sign-in', async () => {
  await renderApp('/sign-in', { fakeApi });

  await fillFields({ Email: EMAIL });
  await pressButton('Crea un account');

  await screen.findByText('Scendi in campo');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

it('rejects a short password without calling the server', async () => {
  await renderApp('/sign-up', { fakeApi });
  await fillFields({ Nome: 'Sara Conti', Email: EMAIL, Password: 'corta' });

  await pressButton('Crea account');

  expect(await screen.findByText('La password deve avere almeno 8 caratteri.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /auth/signup')).toEqual([]);
});

describe('after the sign-up form is sent', () => {
  beforeEach(async () => {
    await renderApp('/sign-up', { fakeApi });
    await fillFields({ Nome: 'Sara Conti', Email: EMAIL, Password: TEST_PASSWORD });
    await pressButton('Crea account');
    await screen.findByText('Controlla la posta');
  });

  it('signs in as soon as the code is complete', async () => {
    await enterCode(fakeApi.getMailedCode(EMAIL));

    expect(await screen.findByText('Le tue leghe')).toBeOnTheScreen();
  });

  it('accepts a code pasted with spaces', async () => {
    await enterCode(` ${fakeApi.getMailedCode(EMAIL).split('').join(' ')}\n`);

    expect(await screen.findByText('Le tue leghe')).toBeOnTheScreen();
  });

  it('says that a code is wrong', async () => {
    await enterCode('000000');

    expect(await screen.findByText('Il codice è sbagliato o scaduto.')).toBeOnTheScreen();
  });

  it('replaces a wrong code with one that is pasted after it', async () => {
    await enterCode('000000');
    await screen.findByText('Il codice è sbagliato o scaduto.');

    await enterCode(`000000${fakeApi.getMailedCode(EMAIL)}`);

    expect(await screen.findByText('Le tue leghe')).toBeOnTheScreen();
  });

  it('offers no new code during the first minute', () => {
    expect(screen.getByRole('button', { name: /Nuovo codice tra \d+ secondi/ })).toBeDisabled();
  });

  it('mails a new code after a minute', async () => {
    skipTime(60);

    await pressButton('Invia un nuovo codice');

    expect(await screen.findByText('Nuovo codice inviato')).toBeOnTheScreen();
    expect(fakeApi.state.mailedCodes).toHaveLength(2);
  });

  it('retries only the login when it failed after the code was used', async () => {
    const restoreLogin = fakeApi.fail('POST /auth/login', 500, 'internal_error');
    await enterCode(fakeApi.getMailedCode(EMAIL));
    await screen.findByRole('alert');
    restoreLogin();

    await pressButton('Conferma');

    expect(await screen.findByText('Le tue leghe')).toBeOnTheScreen();
  });
});
