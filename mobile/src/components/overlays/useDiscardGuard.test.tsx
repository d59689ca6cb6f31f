import '@/i18n';

import { act, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { pressButton } from '@/testing/formActions';

import { Button } from '../Button';
import { Text } from '../Text';
import { OverlayHost } from './OverlayHost';
import { useDiscardGuard } from './useDiscardGuard';

function EditedForm(): ReactElement {
  const { discardDialog, allowLeaving } = useDiscardGuard(true);
  return (
    <>
      <Button label="Salva" onPress={allowLeaving} />
      {discardDialog}
    </>
  );
}

beforeEach(() => {
  renderRouter({
    _layout: () => (
      <OverlayHost>
        <Stack />
      </OverlayHost>
    ),
    index: () => <Text>Elenco</Text>,
    form: EditedForm,
  });
  jest.useRealTimers();
  act(() => router.push('/form'));
});

it('stays on the form when the user keeps editing', async () => {
  act(() => router.back());
  await pressButton('Continua a modificare');

  expect(screen.getByRole('button', { name: 'Salva' })).toBeOnTheScreen();
});

it('leaves the form when the user discards the changes', async () => {
  act(() => router.back());
  await pressButton('Esci senza salvare');

  expect(screen.getByText('Elenco')).toBeOnTheScreen();
});

it('leaves without asking after allowLeaving', async () => {
  await pressButton('Salva');
  act(() => router.back());

  expect(screen.getByText('Elenco')).toBeOnTheScreen();
});
