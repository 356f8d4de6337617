// What a user does on a screen. Each action waits for its control. `view` selects one of several devices.
import {act, fireEvent, screen} from '@testing-library/react-native/pure.js';

export {screen, waitFor} from '@testing-library/react-native/pure.js';

/** Renders what a handler changed after its already resolved promises, such as a form's validation. */
function flushUpdates() {
  return act(async () => {});
}

export async function pressControl(name, {role = 'button', view = screen} = {}) {
  const [control] = await view.findAllByRole(role, {name, disabled: false});
  fireEvent.press(control);
  await flushUpdates();
}

export async function fillField(label, text, {view = screen} = {}) {
  fireEvent.changeText(await view.findByLabelText(label), text);
  await flushUpdates();
}

/** Presses the button `name`, and enters `value` in the date or time picker that it opens. */
export async function pickDateTime(name, value, options) {
  await pressControl(name, options);
  await fillField('Picker value', value, options);
  await pressControl('Done', options);
}

export function openTab(name, options) {
  return pressControl(new RegExp(`^${name}`), {role: 'tab', ...options});
}

export async function openCircle(name, options) {
  await openTab('Circles', options);
  await pressControl(name, options);
}
