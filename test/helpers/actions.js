// What a user does on a screen. Each action waits for its control. `view` selects one of several devices.
import {fireEventAsync, screen} from '@testing-library/react-native/pure.js';

export {screen, waitFor, within} from '@testing-library/react-native/pure.js';

export async function pressControl(name, {role = 'button', view = screen} = {}) {
  const [control] = await view.findAllByRole(role, {name, disabled: false});
  await fireEventAsync.press(control);
}

export async function fillField(label, text, {view = screen} = {}) {
  await fireEventAsync.changeText(await view.findByLabelText(label), text);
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
