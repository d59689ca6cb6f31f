import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@/testing/renderComponent';

import { Button } from './Button';

it('ignores presses while loading', async () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Pubblica" loading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Pubblica' }));

  expect(onPress).not.toHaveBeenCalled();
});

it('is disabled by disabledReason, which it shows', () => {
  renderComponent(
    <Button label="Pubblica" disabledReason="Aggiungi una partita" onPress={jest.fn()} />,
  );

  expect(screen.getByRole('button', { name: 'Pubblica' })).toBeDisabled();
  expect(screen.getByText('Aggiungi una partita')).toBeOnTheScreen();
});
