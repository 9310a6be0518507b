import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderWithKit } from '../../dev/testing/renderWithKit';
import { DateTimePicker } from './DateTimePicker';

const minimum = new Date(2027, 0, 7, 9, 41);
const value = new Date(2027, 0, 8, 18);
const picked = new Date(2027, 0, 9, 20);

function renderOn(system: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', system);
  const onChange = jest.fn();
  renderWithKit(<DateTimePicker value={value} minimum={minimum} onChange={onChange} />);
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

it('reports where the wheels stop on iOS', () => {
  const onChange = renderOn('ios');
  const wheels = screen.UNSAFE_getByProps({
    mode: 'datetime',
    date: value.getTime(),
    minimumDate: minimum.getTime(),
  });

  fireEvent(wheels, 'change', { nativeEvent: { timestamp: picked.getTime() } });

  expect(onChange).toHaveBeenCalledWith(picked);
});

it.each([
  ['date', /^Date, Fri 8 Jan 2027/],
  ['time', /^Time/],
])('opens the %s dialog on Android, and reports its answer', (mode, name) => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(({ onValueChange }) => {
    onValueChange?.({ nativeEvent: { timestamp: picked.getTime(), utcOffset: 0 } }, picked);
  });
  const onChange = renderOn('android');

  fireEvent.press(screen.getByRole('button', { name }));

  expect(open).toHaveBeenCalledWith(expect.objectContaining({ mode, value, minimumDate: minimum }));
  expect(onChange).toHaveBeenCalledWith(picked);
});
