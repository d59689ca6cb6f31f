import { screen, userEvent } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { renderComponent } from '@/testing/renderComponent';

import { RESULT_OPTIONS, SIGN_OPTIONS, SignSelector } from './SignSelector';

const playHaptics = Platform.OS === 'android' ? performAndroidHapticsAsync : selectionAsync;
const onChange = jest.fn();
const commonProps = { matchLabel: 'Inter – Milan', value: '1', onChange } as const;

beforeEach(() => jest.clearAllMocks());

test('screen readers get the match and the selected sign', () => {
  renderComponent(<SignSelector options={SIGN_OPTIONS} {...commonProps} />);

  expect(screen.getByRole('radio', { selected: true })).toHaveAccessibleName('Inter – Milan, 1');
});

test('a press reports the sign with a haptic tick', async () => {
  renderComponent(<SignSelector options={SIGN_OPTIONS} {...commonProps} />);

  await userEvent.press(screen.getByRole('radio', { name: 'Inter – Milan, X' }));

  expect(onChange).toHaveBeenCalledWith('X');
  expect(playHaptics).toHaveBeenCalledTimes(1);
});

test('"Nulla" reports a void result', async () => {
  renderComponent(<SignSelector options={RESULT_OPTIONS} {...commonProps} />);

  await userEvent.press(screen.getByRole('radio', { name: 'Inter – Milan, Nulla' }));

  expect(onChange).toHaveBeenCalledWith('void');
});

test('a disabled selector ignores presses', async () => {
  renderComponent(<SignSelector disabled options={SIGN_OPTIONS} {...commonProps} />);

  await userEvent.press(screen.getByRole('radio', { name: 'Inter – Milan, X' }));

  expect(onChange).not.toHaveBeenCalled();
});
