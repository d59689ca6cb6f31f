import { act, screen } from '@testing-library/react-native';

import { renderComponent } from '@/testing/renderComponent';

import { Countdown } from './Countdown';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T15:00:00') }));

afterEach(() => jest.useRealTimers());

it.each([
  ['2027-01-11T16:30:00', /: 2 giorni 1 ora$/],
  ['2027-01-10T14:41:55', /: 23 ore 41 min$/],
  ['2027-01-09T15:05:55', /: 5 min 55 sec$/],
])('counts down to %s in the two largest units', (deadline, expectedName) => {
  renderComponent(<Countdown deadline={deadline} />);

  expect(screen.getByRole('timer')).toHaveAccessibleName(expectedName);
});

it('advances every second', () => {
  renderComponent(<Countdown deadline="2027-01-09T15:05:55" />);

  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByRole('timer')).toHaveAccessibleName(/: 5 min 54 sec$/);
});
