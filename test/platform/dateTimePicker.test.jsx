import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import {createDateTimePicker} from '../../src/platform/dateTimePicker.jsx';
import {setOperatingSystem} from './helpers/operatingSystem.js';

jest.mock('react-native-localize', () => ({getTimeZone: () => 'Pacific/Auckland'}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const onChange = jest.fn();
const onDismiss = jest.fn();

function createPicker(props) {
  const {Picker} = createDateTimePicker();
  return (
    <Picker mode="date" value="2027-01-15" onChange={onChange} onDismiss={onDismiss} {...props} />
  );
}

afterEach(() => {
  jest.clearAllMocks();
});

describe('iOS', () => {
  function getNativeProps() {
    return DateTimePicker.mock.lastCall[0];
  }

  test("passes a date and its limit as noon in the phone's zone", () => {
    render(createPicker({maximumDate: '2027-07-01'}));

    expect(getNativeProps()).toMatchObject({
      timeZoneName: 'Pacific/Auckland',
      value: new Date('2027-01-15T12:00+13:00'),
      maximumDate: new Date('2027-07-01T12:00+12:00'),
    });
  });

  test("reports the chosen date in the phone's zone", () => {
    render(createPicker());

    getNativeProps().onValueChange({}, new Date('2027-01-20T00:00+13:00'));

    expect(onChange).toHaveBeenCalledWith('2027-01-20');
  });

  test('reports a time that is an hour after value', () => {
    render(createPicker({mode: 'time', value: '23:30'}));
    const {value, onValueChange} = getNativeProps();

    onValueChange({}, new Date(value.getTime() + 3_600_000));

    expect(onChange).toHaveBeenCalledWith('00:30');
  });
});

describe('Android', () => {
  function getDialogOptions() {
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  beforeEach(() => {
    setOperatingSystem('android');
  });

  test('passes the clock format and the first weekday', () => {
    render(createPicker({uses24HourClock: false, weekStartsOn: 6}));

    expect(getDialogOptions()).toMatchObject({is24Hour: false, firstDayOfWeek: 6});
  });

  test('does not reopen the dialog when the props change', () => {
    const {rerender} = render(createPicker());

    rerender(createPicker({value: '2027-01-20'}));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports the chosen date to the latest onChange', () => {
    const {rerender} = render(createPicker({onChange: jest.fn()}));
    rerender(createPicker());

    getDialogOptions().onValueChange({}, new Date('2027-01-20T12:00+13:00'));

    expect(onChange).toHaveBeenCalledWith('2027-01-20');
  });

  test('reports a dismissal', () => {
    render(createPicker());

    getDialogOptions().onDismiss();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount without reporting a dismissal', () => {
    render(createPicker()).unmount();
    getDialogOptions().onDismiss();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    expect(onDismiss).not.toHaveBeenCalled();
  });

  test('dismisses and rethrows when the dialog fails', () => {
    render(createPicker());

    expect(() => getDialogOptions().onError(new Error('no activity'))).toThrow('no activity');
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});
