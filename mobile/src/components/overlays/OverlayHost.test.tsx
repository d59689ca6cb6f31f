import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '@/testing/renderComponent';

import { Text } from '../Text';
import { BottomSheet } from './BottomSheet';
import { showToast } from './Toast';

beforeEach(() => {
  jest.useFakeTimers();
  renderComponent(
    <>
      <Text>Classifica</Text>
      <BottomSheet visible title="Condividi" onClose={jest.fn()}>
        <Text>Anteprima</Text>
      </BottomSheet>
    </>,
  );
});

afterEach(() => jest.useRealTimers());

it('hides the screen under a sheet from screen readers', () => {
  expect(screen.getByText('Anteprima')).toBeOnTheScreen();
  expect(screen.queryByText('Classifica')).not.toBeOnTheScreen();
});

it('shows a toast while a sheet is open', () => {
  act(() => showToast('Colonna inviata'));

  expect(screen.getByRole('alert')).toHaveTextContent(/Colonna inviata/);
});

it('announces a toast to screen readers', () => {
  act(() => showToast('Codice copiato'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Codice copiato');
});

it('hides a toast after its timeout', () => {
  act(() => showToast('Colonna inviata'));

  act(() => jest.runOnlyPendingTimers());

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
