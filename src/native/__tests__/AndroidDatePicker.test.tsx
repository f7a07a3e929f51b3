import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import AndroidDatePicker from '../AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function buildPicker(props) {
  return (
    <AndroidDatePicker
      value="2027-06-15"
      minimumDate="2027-06-10"
      onSelect={jest.fn()}
      onCancel={jest.fn()}
      {...props}
    />
  );
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('opens the dialog with its dates at local midnight', () => {
  render(buildPicker());

  expect(getDialogOptions()).toMatchObject({
    value: new Date('2027-06-14T23:00:00Z'),
    minimumDate: new Date('2027-06-09T23:00:00Z'),
  });
});

test('reports the chosen date in the local calendar', () => {
  const onSelect = jest.fn();
  render(buildPicker({ onSelect }));

  getDialogOptions().onValueChange({}, new Date('2027-06-20T23:00:00Z'));

  expect(onSelect).toHaveBeenCalledWith('2027-06-21');
});

test.each(['onDismiss', 'onError'])('cancels when the dialog calls %s', callbackName => {
  const onCancel = jest.fn();
  render(buildPicker({ onCancel }));

  getDialogOptions()[callbackName]();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('does not reopen the dialog when its parent renders again', () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('calls the latest onSelect', () => {
  const onSelect = jest.fn();
  render(buildPicker());
  screen.rerender(buildPicker({ onSelect }));

  getDialogOptions().onValueChange({}, new Date());

  expect(onSelect).toHaveBeenCalledTimes(1);
});

test('closes the dialog when it unmounts', () => {
  render(buildPicker());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
