import { AccessibilityInfo } from 'react-native';

import { pressButton } from '@/testing/formActions';
import { renderComponent } from '@/testing/renderComponent';

import { Stepper } from './Stepper';

it('announces the new value to screen readers', async () => {
  renderComponent(<Stepper label="Gironi" value={2} min={1} max={4} onChange={jest.fn()} />);

  await pressButton(/^Aumenta/);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Gironi: 3');
});
