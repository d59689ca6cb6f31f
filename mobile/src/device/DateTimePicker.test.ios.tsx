import { fireEvent, render, screen } from '@testing-library/react-native';

import { ThemeProvider } from '@/theme';

import { DateTimePicker } from './DateTimePicker';

const initialValue = new Date('2027-01-16T15:00:00');

function renderPicker() {
  const onChange = jest.fn();
  render(
    <ThemeProvider preference="dark">
      <DateTimePicker
        label="Scadenza"
        value={initialValue}
        onChange={onChange}
        onClose={jest.fn()}
      />
    </ThemeProvider>,
  );
  return { onChange, picker: screen.getByLabelText('Scadenza') };
}

it('asks for the day and the time in one Italian spinner', () => {
  const { picker } = renderPicker();

  expect(picker.props).toMatchObject({ mode: 'datetime', display: 'spinner', locale: 'it-IT' });
});

it("follows the app's theme", () => {
  const { picker } = renderPicker();

  expect(picker).toHaveProp('themeVariant', 'dark');
});

it('reports each change', () => {
  const { picker, onChange } = renderPicker();
  const selectedValue = new Date('2027-01-17T20:45:00');

  fireEvent(picker, 'valueChange', {}, selectedValue);

  expect(onChange).toHaveBeenCalledWith(selectedValue);
});
