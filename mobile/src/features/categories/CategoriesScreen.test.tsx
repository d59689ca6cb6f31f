import { screen } from '@testing-library/react-native';

import {
  addCoupon,
  createLeagueFixture,
  fillFields,
  type LeagueFixture,
  pressButton,
  renderApp,
} from '@/testing';

let fixture: LeagueFixture;

beforeEach(async () => {
  fixture = createLeagueFixture();
  addCoupon(fixture);
  await renderApp('/organizer/categories', {
    fakeApi: fixture.fakeApi,
    signedInAs: fixture.organizer,
  });
});

async function createCategory(name: string): Promise<void> {
  await pressButton('Nuova categoria');
  await fillFields({ 'Nome della categoria': name });
  await pressButton('Crea');
}

it('keeps a duplicate name and says why it is refused', async () => {
  await createCategory('serie a');

  expect(await screen.findByHintText(/C’è già una categoria/)).toHaveDisplayValue('serie a');
});

it('says why a category with coupons cannot be deleted', async () => {
  await pressButton('Serie A');

  expect(screen.getByRole('button', { name: /contiene 1 schedina/ })).toBeDisabled();
});

it('shows the reason when the server refuses a deletion', async () => {
  fixture.fakeApi.fail('DELETE /categories/{id}', 409, 'category_in_use');
  await createCategory('Amatori');

  await pressButton('Amatori');
  await pressButton('Elimina la categoria');
  await pressButton('Elimina');

  expect(await screen.findByText(/usata da una schedina o da una coppa/)).toBeOnTheScreen();
});
