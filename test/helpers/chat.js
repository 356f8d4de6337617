import {act, fireEvent} from '@testing-library/react-native/pure.js';
import {fillField, openCircle, openTab, pressControl, screen} from './actions.js';

export async function openChat(circle, options) {
  await openCircle(new RegExp(circle.name), options);
  await openTab('Chat', options);
}

export async function sendText(text, options) {
  await fillField('Message', text, options);
  await pressControl('Send', options);
}

export async function longPressMessage(text, {view = screen} = {}) {
  fireEvent(await view.findByText(text), 'longPress');
  await act(async () => {});
}
