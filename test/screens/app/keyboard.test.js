import {act, fireEvent} from '@testing-library/react-native/pure.js';
import {DeviceEventEmitter, ScrollView, TextInput} from 'react-native';
import {seedUser} from '../../../dev/factories/users.js';
import {showToast} from '../../../src/components/ui/toasts.js';
import {spacing} from '../../../src/theme.js';
import {openTab, pressControl, screen} from '../../helpers/actions.js';
import {launchApp} from '../../helpers/device.jsx';

const WINDOW_HEIGHT = 844;
const TOP_INSET = 47;

function fireLayout(element, height) {
  const nativeEvent = {layout: {x: 0, y: 0, width: 390, height}};
  return act(async () => fireEvent(element, 'layout', {nativeEvent, persist() {}}));
}

async function openEventForm() {
  await launchApp({user: await seedUser()});
  await pressControl('New event');
}

function focusNote({y, height}) {
  TextInput.prototype.isFocused.mockReturnValue(true);
  TextInput.prototype.measureLayout.mockImplementation((_, onSuccess) =>
    onSuccess(0, y, 300, height),
  );
  fireEvent(screen.getByLabelText('Note'), 'focus');
}

afterEach(() => {
  TextInput.prototype.isFocused.mockReset();
  TextInput.prototype.measureLayout.mockReset();
  ScrollView.prototype.scrollTo.mockClear();
});

test('a form scrolls to its multiline input when the keyboard covers it', async () => {
  await openEventForm();
  await fireLayout(screen.getByTestId('form-content'), 600);
  focusNote({y: 500, height: 52});

  await fireLayout(screen.getByTestId('form-content'), 300);

  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{y: 252}]]);
});

test('a form does not scroll to a multiline input that stays visible', async () => {
  await openEventForm();
  await fireLayout(screen.getByTestId('form-content'), 600);
  focusNote({y: 100, height: 52});

  await fireLayout(screen.getByTestId('form-content'), 300);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test('toasts stay above the keyboard', async () => {
  await openEventForm();
  await fireLayout(screen.getByTestId('toast-layer'), WINDOW_HEIGHT);

  const endCoordinates = {screenY: WINDOW_HEIGHT - 300, height: 300};
  await act(async () => DeviceEventEmitter.emit('keyboardWillShow', {endCoordinates}));

  expect(screen.getByTestId('toast-layer')).toHaveStyle({paddingBottom: 300});
});

test('toasts stay above a tall footer', async () => {
  await openEventForm();

  await fireLayout(screen.getByRole('button', {name: /^Save/}), 200);

  expect(screen.getByTestId('toast-area')).toHaveStyle({marginBottom: 208});
});

test('toasts ignore the footer of a closed screen', async () => {
  await openEventForm();
  const initialStyle = screen.getByTestId('toast-area').props.style;
  await fireLayout(screen.getByRole('button', {name: /^Save/}), 200);

  await pressControl('Close');

  expect(screen.getByTestId('toast-area')).toHaveStyle(initialStyle);
});

test('a visible toast moves to the top while a sheet is open', async () => {
  await openEventForm();
  act(() => showToast('Saved'));
  await fireLayout(screen.getByText('Saved'), 48);

  await pressControl('Repeat');

  expect(screen.getByTestId('toast-area')).toHaveStyle({height: TOP_INSET + spacing.sm + 48});
});

test('toasts stay above the calendar’s Today button', async () => {
  await launchApp({user: await seedUser()});
  await openTab('Calendar');
  await pressControl('Next month');

  await fireLayout(screen.getByRole('button', {name: 'Today'}), 200);

  expect(screen.getByTestId('toast-area')).toHaveStyle({marginBottom: 208});
});
