import {seedCircle} from '../../dev/factories/circles.js';
import {seedMessage, seedMessages, seedReadMarker} from '../../dev/factories/messages.js';
import {seedUsers} from '../../dev/factories/users.js';
import {openPhone} from '../helpers/browser.js';
import {waitUntil} from '../helpers/waitUntil.js';

const MESSAGE_COUNT = 70;

async function openLongChat({readCount}) {
  const [maya, jonas] = await seedUsers('Maya', 'Jonas');
  const circle = await seedCircle({owner: maya, members: [jonas]});
  const messages = await seedMessages({circle, senders: [jonas], count: MESSAGE_COUNT});
  await seedReadMarker({
    user: maya,
    scope: circle.id,
    readUntilMs: messages[readCount - 1].sentAt.getTime(),
  });
  const phone = await openPhone({user: maya});
  await phone.pressControl(/^Circles/, 'tab');
  await phone.pressControl(/^Cabin crew/);
  await phone.pressControl(/^Chat/, 'tab');
  await phone.waitForText(`Message ${MESSAGE_COUNT}`);
  return {phone, circle, jonas};
}

function waitUntilInViewport(phone, text) {
  return waitUntil(async () => {
    const listBox = await phone.page.getByTestId('chat-rows').boundingBox();
    const textBox = await phone.getText(text).boundingBox();
    expect(textBox.y).toBeGreaterThanOrEqual(listBox.y);
    expect(textBox.y + textBox.height).toBeLessThanOrEqual(listBox.y + listBox.height);
  });
}

test('scrolling up pages in the history to its first message', async () => {
  const {phone} = await openLongChat({readCount: MESSAGE_COUNT});
  await phone.page.getByTestId('chat-rows').hover();

  await waitUntil(async () => {
    await phone.page.mouse.wheel(0, -400);
    expect(await phone.getText('Message 1').count()).toBe(1);
  });
});

test('"First unread" scrolls to a divider that is not loaded yet', async () => {
  const {phone} = await openLongChat({readCount: 15});

  await phone.pressControl('First unread');

  await waitUntilInViewport(phone, 'New messages');
  await waitUntilInViewport(phone, 'Message 16');
});

test('a message that arrives while scrolled up stays unread until the user returns to it', async () => {
  const {phone, circle, jonas} = await openLongChat({readCount: MESSAGE_COUNT});
  await phone.waitForText('Message 50');
  await phone.page.getByTestId('chat-rows').hover();
  await phone.page.mouse.wheel(0, -300);
  await phone.page.getByLabel('Latest messages').waitFor();

  await seedMessage({circle, sender: jonas, text: 'Still there?'});

  await phone.pressControl('Latest messages, 1 new');
  await waitUntilInViewport(phone, 'Still there?');
});
