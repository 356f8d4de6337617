import {fireEvent} from '@testing-library/react-native/pure.js';
import {seedCircle} from '../../../dev/factories/circles.js';
import {readDocument, readDocumentsWhere} from '../../../dev/factories/documents.js';
import {createPicture, listStoredKeys, seedStoredImage} from '../../../dev/factories/media.js';
import {seedMessage, seedMessages} from '../../../dev/factories/messages.js';
import {seedRequest} from '../../../dev/factories/requests.js';
import {MAX_MESSAGE_LENGTH} from '../../../functions/shared/limits.js';
import {MAX_INPUT_LENGTH} from '../../../src/config/textInput.js';
import {fillField, pressControl, screen, waitFor} from '../../helpers/actions.js';
import {longPressMessage, openChat, sendText} from '../../helpers/chat.js';
import {seedThreeMemberCircle} from '../../helpers/circleCallables.js';
import {launchApp} from '../../helpers/device.jsx';
import {waitUntil} from '../../helpers/waitUntil.js';

async function launchChat(user, circle) {
  const device = await launchApp({user});
  await openChat(circle, device);
  return device;
}

test("a message reaches another member's open chat", async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  const sender = await launchChat(maya, circle);
  const recipient = await launchChat(jonas, circle);
  await recipient.view.findByText('Say hello');

  await sendText('Who is driving?', sender);

  expect(await recipient.view.findByLabelText(/^Maya, Who is driving\?/)).toBeOnTheScreen();
  expect(sender.view.getByLabelText('Message')).toHaveDisplayValue('');
});

test('after a restart, messages queued offline arrive in order without duplicates', async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  await seedMessage({circle, sender: jonas, text: 'Ready?'});
  const device = await launchChat(maya, circle);
  await screen.findByText('Ready?');
  device.setOnline(false);
  for (const text of ['One', 'Two', 'Three']) {
    await sendText(text);
  }

  await device.restartApp();
  await openChat(circle);
  expect(await screen.findByText('Waiting for connection')).toBeOnTheScreen();
  expect(screen.getByText('Ready?')).toBeOnTheScreen();
  device.setOnline(true);

  await waitFor(() =>
    expect(screen.queryByText(/Waiting for connection|Sending/)).not.toBeOnTheScreen(),
  );
  const messages = await readDocumentsWhere('messages', 'circleId', circle.id);
  messages.sort((first, second) => first.sentAt.toMillis() - second.sentAt.toMillis());
  expect(messages.map(({text}) => text)).toEqual(['Ready?', 'One', 'Two', 'Three']);
});

test('a draft stays with its circle across a restart', async () => {
  const {circle, maya} = await seedThreeMemberCircle();
  const otherCircle = await seedCircle({owner: maya, name: 'Family'});
  const device = await launchChat(maya, circle);
  await fillField('Message', 'Half a thought');

  await device.restartApp();

  await openChat(otherCircle);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  await pressControl('Back');
  await openChat(circle);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('text past the limit is kept, and the limit is named', async () => {
  const {circle, maya} = await seedThreeMemberCircle();
  const text = 'a'.repeat(MAX_MESSAGE_LENGTH + 1);
  await launchChat(maya, circle);

  await fillField('Message', text);

  expect(screen.getByText('Use 4,000 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
});

test('a paste that is too long to store is refused, and the draft is kept', async () => {
  const {circle, maya} = await seedThreeMemberCircle();
  await launchChat(maya, circle);
  await fillField('Message', 'Look:');

  await fillField('Message', 'a'.repeat(MAX_INPUT_LENGTH + 1));

  expect(await screen.findByText(/^That's too long to paste.* 4,000 /)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Look:');
});

test("another member's message can be copied but not deleted", async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  await seedMessage({circle, sender: jonas, text: 'Gate 4'});
  const {platform} = await launchChat(maya, circle);

  await longPressMessage('Gate 4');
  expect(screen.queryByText('Delete for everyone')).toBeNull();
  await pressControl('Copy');

  await waitFor(() => expect(platform.clipboard.copiedTexts).toEqual(['Gate 4']));
});

test('delete for everyone removes the text from the server and from other phones', async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  const {id} = await seedMessage({circle, sender: maya, text: 'Wrong chat'});
  const sender = await launchChat(maya, circle);
  const recipient = await launchChat(jonas, circle);
  await recipient.view.findByText('Wrong chat');

  await longPressMessage('Wrong chat', sender);
  await pressControl('Delete for everyone', sender);
  await pressControl('Delete', sender);

  await waitFor(() => expect(recipient.view.queryByText('Wrong chat')).not.toBeOnTheScreen());
  expect(await readDocument(`messages/${id}`)).not.toHaveProperty('text');
});

test('deleting a sent photo removes its stored files', async () => {
  const {circle, maya} = await seedThreeMemberCircle();
  const {platform} = await launchChat(maya, circle);
  platform.imagePicker.setNextResult({status: 'success', images: [await createPicture()]});
  await pressControl('Add a photo');
  await pressControl('Choose from library');
  const photo = await screen.findByLabelText(/^You, Photo/);
  expect(await listStoredKeys(maya.id)).toHaveLength(2);

  fireEvent(photo, 'longPress');
  await pressControl('Delete for everyone');
  await pressControl('Delete');

  await waitUntil(async () => expect(await listStoredKeys(maya.id)).toEqual([]));
});

describe('the image viewer', () => {
  /** Opens Maya's chat, which holds a photo from Jonas and then one of her own. */
  async function launchWithPhotos() {
    const {circle, maya, jonas} = await seedThreeMemberCircle();
    const messages = [];
    for (const sender of [jonas, maya]) {
      const {storageKey, ...image} = await seedStoredImage({owner: sender});
      messages.push(
        await seedMessage({circle, sender, text: null, mediaKey: storageKey, ...image}),
      );
    }
    await launchChat(maya, circle);
    return messages;
  }

  test("opens at the tapped photo, among the chat's photos", async () => {
    const [, ownMessage] = await launchWithPhotos();

    await pressControl(/^You, Photo/);

    expect(await screen.findByTestId(`full-image-${ownMessage.id}`)).toBeOnTheScreen();
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  test("opens from the menu of another member's photo", async () => {
    await launchWithPhotos();

    fireEvent(await screen.findByLabelText(/^Jonas, Photo/), 'longPress');
    await pressControl('View photo');

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  });

  test('shows the neighbouring photo after one is deleted', async () => {
    await launchWithPhotos();
    await pressControl(/^You, Photo/);

    await pressControl('Delete');
    await screen.findByText('Delete this photo?');
    await pressControl('Delete');

    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  });
});

test('a link opens on a tap', async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  await seedMessage({circle, sender: jonas, text: 'Menu: example.com/menu.'});
  const {platform} = await launchChat(maya, circle);

  await pressControl('example.com/menu', {role: 'link'});

  expect(platform.links.openedUrls).toEqual(['https://example.com/menu']);
});

test("a plan request's card opens the request", async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  await seedRequest({circle, creator: jonas, invitees: [maya], title: 'Sunrise hike'});
  await launchChat(maya, circle);

  await pressControl(/1 of 2 confirmed/);

  expect(await screen.findByLabelText('You: Pending')).toBeOnTheScreen();
});

test('older messages that were requested offline load on reconnection', async () => {
  const {circle, maya} = await seedThreeMemberCircle();
  await seedMessages({circle, senders: [maya], count: 35});
  const device = await launchChat(maya, circle);
  await screen.findByText('Message 35');
  device.setOnline(false);

  await pressControl('Show earlier messages');
  expect(screen.getByText("Earlier messages load when you're back online.")).toBeOnTheScreen();
  device.setOnline(true);

  expect(await screen.findByText('This chat is just for your circle')).toBeOnTheScreen();
});
