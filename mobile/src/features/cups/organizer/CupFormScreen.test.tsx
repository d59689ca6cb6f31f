import { screen, userEvent } from '@testing-library/react-native';

import {
  createLeagueFixture,
  type FakeApi,
  goOffline,
  goOnline,
  pressButton,
  pressRadio,
  renderApp,
} from '@/testing';
import { buildCup, buildCupFormat } from '@/testing/cupData';

import type { CupFormOptions, CupPreview } from '../types';

const INITIAL_VALUES = {
  name: 'Coppa d’inverno',
  categoryId: 'serie-a',
  admitAfterMatchday: 5,
  admitTopN: 8,
  groupCount: 2,
  groupSize: 4,
  qualifiersPerGroup: 2,
};

interface FormSetup {
  url?: string;
  options?: Partial<CupFormOptions>;
  preview?: Partial<CupPreview>;
}

async function renderForm({
  url = '/organizer/cups/new',
  options,
  preview,
}: FormSetup = {}): Promise<FakeApi> {
  const { fakeApi, organizer } = createLeagueFixture();
  const formOptions: CupFormOptions = {
    initialValues: INITIAL_VALUES,
    categories: [
      { id: 'serie-a', name: 'Serie A', suggestedMatchday: 5 },
      { id: 'serie-b', name: 'Serie B', suggestedMatchday: 9 },
    ],
    presets: [buildCupFormat(), buildCupFormat({ admitTopN: 16, groupCount: 4 })],
    ...options,
  };
  fakeApi.stub('GET /cups/options', formOptions);
  fakeApi.stub('GET /cups/{id}/options', formOptions);
  fakeApi.stub('POST /cups/preview', {
    format: buildCupFormat(),
    violation: null,
    missingMemberCount: 0,
    startsImmediately: false,
    ...preview,
  });
  fakeApi.stub('POST /cups', buildCup());
  fakeApi.stub('PUT /cups/{id}', buildCup());
  await renderApp(url, { fakeApi, signedInAs: organizer });
  return fakeApi;
}

async function submitNewCup(fakeApi: FakeApi): Promise<unknown> {
  await pressButton('Crea la coppa');
  await screen.findByText('Coppa creata');
  return fakeApi.getRequests('POST /cups')[0]?.body;
}

it('shows the preview from the server', async () => {
  await renderForm();

  expect(
    await screen.findByText('8 ammessi · 2 gironi da 4 · 3 turni, semifinali e finale'),
  ).toBeOnTheScreen();
});

it('admits as many players as the steppers put in the groups', async () => {
  const fakeApi = await renderForm();

  await userEvent.press(await screen.findByLabelText('Aumenta: Giocatori per girone'));

  expect(await submitNewCup(fakeApi)).toMatchObject({ groupSize: 5, admitTopN: 10 });
});

it('applies a preset', async () => {
  const fakeApi = await renderForm();

  await pressRadio('Primi 16');

  expect(await submitNewCup(fakeApi)).toMatchObject({ groupCount: 4, admitTopN: 16 });
});

it('takes the suggested matchday of the chosen category', async () => {
  const fakeApi = await renderForm();

  await pressRadio('Serie B');

  expect(await submitNewCup(fakeApi)).toMatchObject({
    categoryId: 'serie-b',
    admitAfterMatchday: 9,
  });
});

it('says why invalid rules cannot be saved', async () => {
  await renderForm({ preview: { format: null, violation: 'too_few_qualifiers' } });

  expect(await screen.findByText(/servono almeno 2 qualificati/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Crea la coppa' })).toBeDisabled();
});

it('warns that a scored matchday starts the cup at once', async () => {
  await renderForm({ preview: { startsImmediately: true } });

  expect(await screen.findByText(/la coppa parte subito/)).toBeOnTheScreen();
});

it('sends no cup without a name', async () => {
  const fakeApi = await renderForm();

  await userEvent.clear(await screen.findByLabelText('Nome'));
  await pressButton('Crea la coppa');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /cups')).toEqual([]);
});

it('saves the changes to an existing cup', async () => {
  const fakeApi = await renderForm({ url: '/organizer/cups/cup' });

  await userEvent.press(await screen.findByLabelText('Aumenta: Dopo la giornata'));
  await pressButton('Salva');

  await screen.findByText('Coppa aggiornata');
  expect(fakeApi.getRequests('PUT /cups/{id}')[0]?.body).toEqual({
    ...INITIAL_VALUES,
    admitAfterMatchday: 6,
  });
});

it('keeps the typed name when a refetch changes the initial values', async () => {
  const fakeApi = await renderForm();
  await userEvent.type(await screen.findByLabelText('Nome'), ' bis');
  const initialValues = { ...INITIAL_VALUES, admitAfterMatchday: 6 };
  fakeApi.stub('GET /cups/options', { initialValues, categories: [], presets: [] });

  await goOffline(fakeApi);
  await goOnline(fakeApi);

  await screen.findByLabelText('Dopo la giornata: 6');
  expect(screen.getByLabelText('Nome')).toHaveDisplayValue('Coppa d’inverno bis');
});

it('leads to the coupon editor when the league has no category', async () => {
  await renderForm({ options: { initialValues: null, categories: [] } });

  expect(await screen.findByRole('button', { name: 'Prepara una schedina' })).toBeOnTheScreen();
});
