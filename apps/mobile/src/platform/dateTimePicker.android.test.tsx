import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { nativeDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));

const { Dialog } = nativeDateTimePicker;
const props = {
  label: 'From',
  mode: 'time',
  value: new Date('2027-01-11T22:00'),
  onCancel: jest.fn(),
} as const;

test('reports the value that the system dialog returns', () => {
  const onConfirm = jest.fn();
  const selectedValue = new Date('2027-01-11T21:15');
  render(<Dialog {...props} onConfirm={onConfirm} />);

  jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, selectedValue);

  expect(onConfirm).toHaveBeenCalledWith(selectedValue);
});

test('does not reopen the system dialog when it renders again', () => {
  const { rerender } = render(<Dialog {...props} onConfirm={jest.fn()} />);

  rerender(<Dialog {...props} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
