import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';

import { DateTimePicker } from './DateTimePicker';

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const selectedDay = new Date('2027-01-17T15:00:00');
const selectedDateTime = new Date('2027-01-17T20:45:00');
const props = {
  label: 'Scadenza',
  value: new Date('2027-01-16T15:00:00'),
  onChange: jest.fn(),
  onClose: jest.fn(),
};

async function confirmDialog(date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 60 } };
  await act(async () => openDialog.mock.lastCall?.[0].onValueChange?.(event, date));
}

async function cancelDialog() {
  await act(async () => openDialog.mock.lastCall?.[0].onDismiss?.());
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<DateTimePicker {...props} />);
});

it('asks for the day first', () => {
  expect(openDialog.mock.lastCall?.[0]).toMatchObject({ mode: 'date', value: props.value });
});

it('asks for a 24-hour time on the selected day', async () => {
  await confirmDialog(selectedDay);

  expect(openDialog.mock.lastCall?.[0]).toMatchObject({
    mode: 'time',
    value: selectedDay,
    is24Hour: true,
  });
});

it('reports the value once, after both dialogs', async () => {
  await confirmDialog(selectedDay);
  await confirmDialog(selectedDateTime);

  expect(props.onChange.mock.calls).toEqual([[selectedDateTime]]);
});

it('closes with no change when the time dialog is cancelled', async () => {
  await confirmDialog(selectedDay);
  await cancelDialog();

  expect(props.onChange).not.toHaveBeenCalled();
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

it('skips the time dialog when the day dialog is cancelled', async () => {
  await cancelDialog();

  expect(openDialog).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog when its parent renders again', () => {
  screen.rerender(<DateTimePicker {...props} onChange={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});
