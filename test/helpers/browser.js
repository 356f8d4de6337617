import {startPreview} from '../../dev/browser/preview.js';
import {addTeardown} from './teardown.js';

let preview;

beforeAll(async () => {
  preview = await startPreview();
});

afterAll(() => preview?.close());

/** Opens the app in Chromium until the end of the test. See dev/browser/phone.js. */
export async function openPhone(options) {
  const phone = await preview.openPhone(options);
  addTeardown(phone.close);
  return phone;
}
