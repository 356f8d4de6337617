import {fireEvent, render, screen} from '@testing-library/react-native';
import Picker from '../../dev/standIns/dateTimePicker/Picker.jsx';

function renderPicker(props) {
  const onChange = jest.fn();
  render(<Picker mode="date" value="2027-01-31" onChange={onChange} {...props} />);
  return onChange;
}

test.each([
  ['20 January 2027', '2027-01-20', {}],
  ['Next month', '2027-02-28', {}],
  ['Year 1990', '1990-01-31', {variant: 'wheels'}],
  ['Minute 45', '09:45', {mode: 'time', value: '09:00'}],
  ['Period AM', '00:15', {mode: 'time', value: '12:15', uses24HourClock: false}],
])('pressing "%s" chooses %s', (label, expectedValue, props) => {
  const onChange = renderPicker(props);

  fireEvent.press(screen.getByLabelText(label));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test('clamps a typed date to maximumDate', () => {
  const onChange = renderPicker({maximumDate: '2027-06-01'});

  fireEvent.changeText(screen.getByLabelText('Picker value'), '2030-01-01');

  expect(onChange).toHaveBeenCalledWith('2027-06-01');
});

test('does not report a typed date that is invalid', () => {
  const onChange = renderPicker();

  fireEvent.changeText(screen.getByLabelText('Picker value'), '2027-02-30');

  expect(onChange).not.toHaveBeenCalled();
});
