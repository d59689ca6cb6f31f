import { screen, userEvent } from '@testing-library/react-native';

import { createLeagueFixture, type FakeApi, pressButton, renderApp } from '@/testing';
import { buildCup } from '@/testing/cupData';

async function openCupActions(): Promise<FakeApi> {
  const { fakeApi, organizer } = createLeagueFixture();
  fakeApi.stub('GET /cups', [buildCup()]);
  await renderApp('/organizer/cups', { fakeApi, signedInAs: organizer });
  await userEvent.press(await screen.findByText('Coppa d’inverno'));
  return fakeApi;
}

it('does not offer to edit a cup that has started', async () => {
  await openCupActions();

  expect(await screen.findByRole('button', { name: /Modifica le regole/ })).toBeDisabled();
});

it('asks before deleting a cup', async () => {
  const fakeApi = await openCupActions();

  await userEvent.press(await screen.findByText('Elimina la coppa'));

  expect(await screen.findByText('Eliminare «Coppa d’inverno»?')).toBeOnTheScreen();
  expect(fakeApi.getRequests('DELETE /cups/{id}')).toEqual([]);
});

it('deletes a cup after confirmation', async () => {
  const fakeApi = await openCupActions();
  fakeApi.handle('DELETE /cups/{id}', () => void fakeApi.stub('GET /cups', []));

  await userEvent.press(await screen.findByText('Elimina la coppa'));
  await pressButton('Elimina');

  expect(await screen.findByText('Ancora nessuna coppa')).toBeOnTheScreen();
});
