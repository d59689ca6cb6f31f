import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { addUser, FakeApi, goOffline, renderApp, type RenderedApp, TEST_PASSWORD } from '@/testing';
import { fillFields, pressButton } from '@/testing/formActions';
import { themeColors } from '@/theme/tokens';

const darkTextStyle = { color: themeColors.dark.foreground };

let fakeApi: FakeApi;
let user: ReturnType<typeof addUser>;

beforeEach(() => {
  fakeApi = new FakeApi();
  user = addUser(fakeApi, 'Luca Ferri');
});

function renderAccount(): Promise<RenderedApp> {
  return renderApp('/account', { fakeApi, signedInAs: { userId: user.id } });
}

async function selectDarkTheme(): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name: 'Scuro' }));
}

it('saves the theme on the account', async () => {
  await renderAccount();

  await selectDarkTheme();

  await waitFor(() => expect(user.theme).toBe('dark'));
});

it('keeps a theme chosen offline after a restart', async () => {
  const app = await renderAccount();
  await goOffline(fakeApi);
  await selectDarkTheme();
  await screen.findByText('Tema cambiato solo su questo telefono');

  await app.restart();

  expect(screen.getByText('Le tue leghe')).toHaveStyle(darkTextStyle);
});

it('applies the theme of the account at sign-in', async () => {
  user.theme = 'dark';
  await renderApp('/', { fakeApi });

  await fillFields({ Email: user.email, Password: TEST_PASSWORD });
  await pressButton('Accedi');

  expect(await screen.findByText('Le tue leghe')).toHaveStyle(darkTextStyle);
});
