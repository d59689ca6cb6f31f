import { screen, waitFor } from '@testing-library/react-native';

import {
  addUser,
  FakeApi,
  goOffline,
  pressRadio,
  renderApp,
  type RenderedApp,
  submitCredentials,
  TEST_PASSWORD,
} from '@/testing';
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
  await pressRadio('Scuro');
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

  await submitCredentials(user.email, TEST_PASSWORD);

  expect(await screen.findByText('Le tue leghe')).toHaveStyle(darkTextStyle);
});
