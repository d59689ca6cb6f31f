import { Linking } from 'react-native';

import { renderComponent } from '@/testing/renderComponent';

import { Text } from '../Text';
import { Overlay } from './Overlay';

it('is dismissed by a deep link', () => {
  const onDismiss = jest.fn();
  renderComponent(
    <Overlay title="Condividi" onDismiss={onDismiss}>
      <Text>Anteprima</Text>
    </Overlay>,
  );

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: 'tredici://join/ABC234' });

  expect(onDismiss).toHaveBeenCalled();
});
