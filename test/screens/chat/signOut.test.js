import {signInWithCustomToken} from 'firebase/auth';
import {createEmulatorToken} from '../../../dev/emulatorConnection.js';
import {seedCircle} from '../../../dev/factories/circles.js';
import {readDocumentsWhere} from '../../../dev/factories/documents.js';
import {seedMessage} from '../../../dev/factories/messages.js';
import {signOutFromHome} from '../../helpers/account.js';
import {fillField, openTab, pressControl, screen} from '../../helpers/actions.js';
import {openChat, sendText} from '../../helpers/chat.js';
import {seedThreeMemberCircle} from '../../helpers/circleCallables.js';
import {launchApp} from '../../helpers/device.jsx';
import {waitUntil} from '../../helpers/waitUntil.js';

async function signOutFromChat() {
  await pressControl('Back');
  await openTab('Home');
  await signOutFromHome();
  await screen.findByText('Get started');
}

test('a phone that signed out offline receives no later message', async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  const device = await launchApp({user: maya});
  await openChat(circle);
  device.setOnline(false);
  await signOutFromChat();
  device.setOnline(true);

  await seedMessage({circle, sender: jonas, text: 'Door code'});
  const otherDevice = await launchApp({user: maya});
  await openChat(circle, otherDevice);
  await otherDevice.view.findByText('Door code');

  expect(device.view.queryByText(/Door code/, {includeHiddenElements: true})).toBeNull();
  expect((await device.storage.getAllKeys()).join()).not.toContain(maya.id);
});

test("the next user of a phone neither sees nor sends the first user's messages", async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  await seedMessage({
    circle: await seedCircle({owner: maya, name: 'Family'}),
    sender: maya,
    text: 'Secret message',
  });
  const device = await launchApp({user: maya});
  await openChat(circle);
  await screen.findByText('You: Secret message', {includeHiddenElements: true});
  device.setOnline(false);
  await sendText('Secret queued message');
  await fillField('Message', 'Secret draft');
  await signOutFromChat();
  device.setOnline(true);

  await signInWithCustomToken(device.platform.firebase.auth, createEmulatorToken(jonas.id));
  await openChat(circle);

  expect(screen.queryAllByText(/Secret/, {includeHiddenElements: true})).toHaveLength(0);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  await sendText('Hello');
  await waitUntil(async () =>
    expect(await readDocumentsWhere('messages', 'circleId', circle.id)).toMatchObject([
      {text: 'Hello'},
    ]),
  );
});
