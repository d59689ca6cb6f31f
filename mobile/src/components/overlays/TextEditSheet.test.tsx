import { screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';

import { pressButton } from '@/testing/formActions';
import { renderComponent } from '@/testing/renderComponent';

import { TextEditSheet } from './TextEditSheet';

const onSubmit = jest.fn<Promise<void>, [string]>();
const onClose = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  renderComponent(
    <TextEditSheet
      visible
      title="Nuova squadra"
      field={{ label: 'Nome' }}
      schema={z.string().trim().min(1, 'Scrivi un nome')}
      onSubmit={onSubmit}
      getErrorMessage={() => 'Nome già usato'}
      onClose={onClose}
    />,
  );
});

it('submits the cleaned text and closes', async () => {
  await userEvent.paste(screen.getByLabelText('Nome'), ' Inter ');
  await pressButton('Salva');

  expect(onSubmit).toHaveBeenCalledWith('Inter');
  expect(onClose).toHaveBeenCalled();
});

it('shows the schema message instead of submitting invalid text', async () => {
  await pressButton('Salva');

  expect(await screen.findByText('Scrivi un nome')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

it('keeps the text and shows the reason when saving fails', async () => {
  onSubmit.mockRejectedValueOnce(new Error('duplicate name'));

  await userEvent.paste(screen.getByLabelText('Nome'), 'Inter');
  await pressButton('Salva');

  expect(await screen.findByText('Nome già usato')).toBeOnTheScreen();
  expect(screen.getByLabelText('Nome')).toHaveDisplayValue('Inter');
});

it('closes at once when nothing was typed', async () => {
  await pressButton('Chiudi');

  expect(onClose).toHaveBeenCalled();
});

it('discards typed text only after confirmation', async () => {
  await userEvent.paste(screen.getByLabelText('Nome'), 'Inter');
  await pressButton('Chiudi');
  expect(onClose).not.toHaveBeenCalled();

  await pressButton('Esci senza salvare');

  expect(onClose).toHaveBeenCalled();
});
