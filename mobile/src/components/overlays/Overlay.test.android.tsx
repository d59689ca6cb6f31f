import { BackHandler } from 'react-native';

import { renderComponent } from '@/testing/renderComponent';

import { Text } from '../Text';
import { Overlay } from './Overlay';

it('handles the back button instead of the screen', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onDismiss = jest.fn();
  renderComponent(
    <Overlay title="Condividi" onDismiss={onDismiss}>
      <Text>Anteprima</Text>
    </Overlay>,
  );

  const isHandled = addEventListener.mock.lastCall?.[1]({
    type: 'hardwareBackPress',
    timeStamp: 0,
  });

  expect(onDismiss).toHaveBeenCalled();
  expect(isHandled).toBe(true);
});
