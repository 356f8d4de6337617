import range from 'lodash/range.js';
import {seedUser} from '../../dev/factories/users.js';
import {openPhone} from '../helpers/browser.js';
import {waitUntil} from '../helpers/waitUntil.js';

/** Selects a past date, because the hours of today open at the current time. */
async function openCalendar() {
  const phone = await openPhone({user: await seedUser(), hasTouch: true});
  await phone.pressControl('Calendar', 'tab');
  await phone.pickDateTime(/^[A-Z][a-z]+ \d{4}$/, '2024-03-13');
  await phone.getText('Go to a date').waitFor({state: 'detached'});
  return phone;
}

async function swipeHorizontally(page, {startX, endX}) {
  const devtools = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', {type, touchPoints});
  await sendTouch('touchStart', [{x: startX, y: 400}]);
  for (const x of range(startX, endX, (endX - startX) / 10)) {
    await sendTouch('touchMove', [{x, y: 400}]);
  }
  await sendTouch('touchEnd', []);
}

test.each([
  ['Month', {startX: 320, endX: 80}, 'April 2024'],
  ['Week', {startX: 80, endX: 320}, '4 Mar – 10 Mar'],
])('in the %s view, the swipe %j shows %s', async (viewName, swipe, expected) => {
  const phone = await openCalendar();
  await phone.pressControl(viewName, 'tab');

  await swipeHorizontally(phone.page, swipe);

  await phone.waitForText(expected);
  expect(phone.consoleErrors).toEqual([]);
});

test('a tap on an empty slot starts an event at that hour', async () => {
  const phone = await openCalendar();
  await phone.pressControl('Day', 'tab');
  // The hours scroll to 08:00 after their first layout.
  await waitUntil(async () => expect((await phone.getText('0').boundingBox()).y).toBeLessThan(0));
  const hourLabel = await phone.getText('10').last().boundingBox();

  await phone.page.touchscreen.tap(200, hourLabel.y + 30);

  expect(await phone.page.getByRole('button', {name: /^Start time/}).textContent()).toBe('10:00');
});
