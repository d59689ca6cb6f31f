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

test('a sheet hides the screen under it from screen readers', () => {
  expect(screen.getByText('Anteprima')).toBeOnTheScreen();
  expect(screen.queryByText('Classifica')).not.toBeOnTheScreen();
});

test('a toast is shown and announced while a sheet is open', () => {
  act(() => showToast('Colonna inviata'));

  expect(screen.getByRole('alert')).toHaveTextContent(/Colonna inviata/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Colonna inviata');
});

test('a toast disappears by itself', () => {
  act(() => showToast('Colonna inviata'));

  act(() => jest.runOnlyPendingTimers());

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
