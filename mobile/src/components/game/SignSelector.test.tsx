import { screen, userEvent } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { renderComponent } from '@/testing/renderComponent';

import { RESULT_OPTIONS, SIGN_OPTIONS, SignSelector } from './SignSelector';

const playHaptics = Platform.OS === 'android' ? performAndroidHapticsAsync : selectionAsync;
const onChange = jest.fn();
const commonProps = { matchLabel: 'Inter – Milan', value: '1', onChange } as const;

beforeEach(() => jest.clearAllMocks());

it('names the match and the selected sign for screen readers', () => {
  renderComponent(<SignSelector options={SIGN_OPTIONS} {...commonProps} />);

  expect(screen.getByRole('radio', { selected: true })).toHaveAccessibleName('Inter – Milan, 1');
});

it('reports the pressed sign', async () => {
  renderComponent(<SignSelector options={SIGN_OPTIONS} {...commonProps} />);

  await userEvent.press(screen.getByRole('radio', { name: 'Inter – Milan, X' }));

  expect(onChange).toHaveBeenCalledWith('X');
});

it('plays one haptic tick for a press', async () => {
  renderComponent(<SignSelector options={SIGN_OPTIONS} {...commonProps} />);

  await userEvent.press(screen.getByRole('radio', { name: 'Inter – Milan, X' }));

  expect(playHaptics).toHaveBeenCalledTimes(1);
});

it('reports "Nulla" as a void result', async () => {
  renderComponent(<SignSelector options={RESULT_OPTIONS} {...commonProps} />);

  await userEvent.press(screen.getByRole('radio', { name: 'Inter – Milan, Nulla' }));

  expect(onChange).toHaveBeenCalledWith('void');
});

it('ignores presses while disabled', async () => {
  renderComponent(<SignSelector disabled options={SIGN_OPTIONS} {...commonProps} />);

  await userEvent.press(screen.getByRole('radio', { name: 'Inter – Milan, X' }));

  expect(onChange).not.toHaveBeenCalled();
});
