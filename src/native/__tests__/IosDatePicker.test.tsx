import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../../theme';
import IosDatePicker from '../IosDatePicker';

function renderPicker({ value = '2027-06-15', theme = LIGHT_THEME } = {}) {
  const callbacks = { onSelect: jest.fn(), onCancel: jest.fn() };
  render(
    <ThemeContext value={theme}>
      <IosDatePicker value={value} minimumDate="2027-06-10" {...callbacks} />
    </ThemeContext>,
  );
  return callbacks;
}

function getCalendar() {
  return screen.UNSAFE_getByType(DateTimePicker);
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('reports nothing until the date is confirmed', () => {
  const { onSelect } = renderPicker();

  fireEvent(getCalendar(), 'valueChange', {}, new Date('2027-06-20T23:00:00Z'));

  expect(onSelect).not.toHaveBeenCalled();
});

test('reports the confirmed date in the local calendar', () => {
  const { onSelect } = renderPicker();
  fireEvent(getCalendar(), 'valueChange', {}, new Date('2027-06-20T23:00:00Z'));

  pressButton('Choose date');

  expect(onSelect).toHaveBeenCalledWith('2027-06-21');
});

test('starts at minimumDate when value is earlier', () => {
  const { onSelect } = renderPicker({ value: '2027-06-01' });

  pressButton('Choose date');

  expect(onSelect).toHaveBeenCalledWith('2027-06-10');
});

test.each(['Cancel', 'Dismiss'])('cancels on %s', buttonName => {
  const { onCancel } = renderPicker();

  pressButton(buttonName);

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('follows the dark theme', () => {
  renderPicker({ theme: DARK_THEME });

  expect(getCalendar().props.themeVariant).toBe('dark');
});
