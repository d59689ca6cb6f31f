import { screen } from '@testing-library/react-native';

import { FakeApi, pressButton, renderApp } from '@/testing';

it('leads from an unknown link back to the first screen', async () => {
  await renderApp('/non/esiste', { fakeApi: new FakeApi() });

  await pressButton('Torna all’inizio');

  expect(await screen.findByRole('button', { name: 'Accedi' })).toBeOnTheScreen();
});
