import {seedCircle} from '../../factories/circles.js';
import {createPicture} from '../../factories/media.js';
import {seedMessage, seedMessages} from '../../factories/messages.js';
import {seedUsers} from '../../factories/users.js';
import {seedDemoChat} from '../../seed/chat.js';
import {seedDemoBase} from '../../seed/index.js';
import {seedDemoRequests} from '../../seed/requests.js';

const LONG_PRESS_MS = 900;

async function openChat(phone, circle) {
  await phone.pressControl(/^Circles/, 'tab');
  await phone.pressControl(new RegExp(`^${circle.name}`));
  await phone.pressControl(/^Chat/, 'tab');
}

async function addPhoto(phone) {
  const picture = await createPicture({subject: 'coast'});
  await phone.page.evaluate(
    image => window.platform.imagePicker.setNextResult({status: 'success', images: [image]}),
    {...picture, bytes: new Uint8Array(picture.bytes)},
  );
  await phone.pressControl('Add a photo');
  await phone.pressControl('Choose from library');
}

export async function captureConversations({openPhone}) {
  const demo = await seedDemoBase();
  await seedDemoRequests(demo);
  await seedDemoChat(demo);
  const phone = await openPhone({user: demo.maya});
  await openChat(phone, demo.couple);
  await phone.waitForText('New messages');
  await phone.captureScreen('couple');
  await phone.getText('example.com/lupa').click({delay: LONG_PRESS_MS});
  await phone.captureScreen('menu');
  await phone.pressControl('Delete for everyone');
  await phone.captureScreen('delete');
  await phone.pressControl('Cancel');
  await phone.pressControl('Back');

  await openChat(phone, demo.friends);
  await phone.page.getByTestId('chat-rows').locator('img').waitFor({state: 'attached'});
  await phone.captureScreen('group');
  await phone.setOnline(false);
  await phone.fillField('Message', 'Cinnamon for me, please');
  await phone.pressControl('Send');
  await addPhoto(phone);
  await phone.waitForText('Queued');
  await phone.fillField(
    'Message',
    'And if the bakery has the cardamom ones again, take as many as they will sell you',
  );
  await phone.captureScreen('offline');
}

export async function captureLimits({openPhone}) {
  const [maya, ...members] = await seedUsers(
    'Maya',
    'Maximiliana Featherstonehaugh-Cholmondel',
    'Tom',
  );
  const circle = await seedCircle({owner: maya, members});
  const phone = await openPhone({user: maya});
  await openChat(phone, circle);
  await phone.waitForText('Say hello');
  await phone.captureScreen('empty');

  await seedMessage({
    circle,
    sender: members[0],
    text: `https://example.com/${'route'.repeat(18)}`,
  });
  await seedMessage({circle, sender: maya, text: 'k'});
  await seedMessage({
    circle,
    sender: maya,
    text: 'Packing:\nBoots\nA second pair of socks, because last time was a lesson',
  });
  await phone.fillField('Message', 'A very long story. '.repeat(220));
  await phone.captureScreen('long-text');
}

export async function captureHistory({openPhone}) {
  const [maya, jonas] = await seedUsers('Maya', 'Jonas');
  const circle = await seedCircle({owner: maya, members: [jonas]});
  await seedMessages({circle, senders: [jonas, jonas, maya], count: 45});
  const phone = await openPhone({user: maya});
  await openChat(phone, circle);
  await phone.waitForText('First unread');
  await phone.captureScreen('many-unread');

  // A route handler that does nothing leaves the query for the older page pending.
  await phone.page.route(/:runQuery/, () => {});
  await phone.pressControl('First unread');
  await phone.captureScreen('older-loading', {scrollTarget: phone.page.getByRole('progressbar')});

  phone.proxy.setMode('offline');
  await phone.page.unrouteAll();
  await phone.captureScreen('older-failed', {scrollTarget: phone.getText('Retry')});
  await phone.setOnline(false);
  await phone.captureScreen('older-offline', {
    scrollTarget: phone.getText(/^Earlier messages load/),
  });
}
