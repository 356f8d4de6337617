import {seedCircle} from '../../dev/factories/circles.js';
import {readDocument, readDocumentsWhere} from '../../dev/factories/documents.js';
import {seedList} from '../../dev/factories/lists.js';
import {seedMessage} from '../../dev/factories/messages.js';
import {buildProposal, seedRequest} from '../../dev/factories/requests.js';
import {seedUser, seedUsers} from '../../dev/factories/users.js';
import {endMembership} from '../../functions/circles/endMembership.js';
import {getSharingFields} from '../../functions/shared/collections.js';
import {addListItems, updateListItem} from '../../src/services/listItems.js';
import {deleteMessage, sendMessage} from '../../src/services/messages.js';
import {answerRequest, createRequest} from '../../src/services/requests.js';
import {selectRefusedTexts} from '../../src/store/refusedTexts.js';
import {waitForNextTransactionPath} from '../helpers/requestInterception.js';
import {
  buildNoteFields,
  startSyncedDevice,
  waitForRecord,
  waitForSource,
  waitUntilSent,
} from '../helpers/syncedDevice.js';
import {waitUntil} from '../helpers/waitUntil.js';

async function startMemberDevice() {
  const [owner, member] = await seedUsers('Tom', 'Maya');
  const circle = await seedCircle({owner, members: [member]});
  const device = await startSyncedDevice(member);
  await waitForRecord(device, 'circles', circle.id);
  const removeMember = () =>
    endMembership({circleId: circle.id, userId: member.id, status: 'removed'});
  return {device, circle, owner, removeMember};
}

async function createSentNote(device, fields) {
  const id = device.session.createRecord('notes', buildNoteFields(fields));
  await waitUntilSent(device);
  return id;
}

test('sends a note that was created offline exactly once after a restart', async () => {
  const device = await startSyncedDevice(await seedUser());
  await device.setOnline(false);
  device.session.createRecord('notes', buildNoteFields());

  await device.restartApp();
  await device.setOnline(true);
  await waitUntilSent(device);

  expect(device.listRecords('notes')).toHaveLength(1);
  expect(await readDocumentsWhere('notes', 'userId', device.user.id)).toHaveLength(1);
});

test('stores one message when its acknowledgement is lost', async () => {
  const {device, circle} = await startMemberDevice();
  device.proxy.setMode('responses-lost');
  const id = device.session.createRecord('messages', {
    circleId: circle.id,
    text: 'Hello',
    sentAt: Date.now(),
  });
  await waitUntil(async () => expect(await readDocument(`messages/${id}`)).not.toBeNull());
  const {sentAt} = await readDocument(`messages/${id}`);
  expect(device.getUnsentCount()).toBe(1);

  await device.setOnline(true);
  await waitUntilSent(device);

  expect(await readDocumentsWhere('messages', 'circleId', circle.id)).toMatchObject([{id, sentAt}]);
  expect(device.notices).toEqual([]);
});

test('sends a list before its items', async () => {
  const device = await startSyncedDevice(await seedUser());
  await device.setOnline(false);
  const listId = device.session.createRecord(
    'lists',
    {type: 'checklist', title: 'Shop', ...getSharingFields(null)},
    {delayMs: 1_000},
  );
  device.session.createRecord('listItems', {listId, text: 'Milk', done: false, order: 1});
  const firstSentPath = waitForNextTransactionPath();

  await device.setOnline(true);
  await waitUntilSent(device);

  expect(await firstSentPath).toBe(`lists/${listId}`);
  expect(await readDocumentsWhere('listItems', 'listId', listId)).toHaveLength(1);
});

test('combines consecutive delayed edits into one entry', async () => {
  const device = await startSyncedDevice(await seedUser());
  const id = await createSentNote(device);

  ['M', 'Mi', 'Mil'].forEach(body =>
    device.session.updateRecord('notes', id, {body}, {delayMs: 60_000}),
  );

  expect(device.getUnsentCount()).toBe(1);
});

test('sends an unrelated entry while an earlier one waits', async () => {
  const device = await startSyncedDevice(await seedUser());
  device.session.createRecord('notes', buildNoteFields(), {delayMs: 60_000});

  const id = device.session.createRecord('notes', buildNoteFields());

  await waitUntil(async () => expect(await readDocument(`notes/${id}`)).not.toBeNull());
});

test('withdraws a delete on undo', async () => {
  const device = await startSyncedDevice(await seedUser());
  const id = await createSentNote(device);
  const undo = device.session.deleteRecord('notes', id, {isUndoable: true});

  expect(undo()).toBe(true);

  expect(device.getRecord('notes', id)).toMatchObject({title: 'Groceries'});
  expect(device.getUnsentCount()).toBe(0);
});

test('rolls a refused edit back and reports it', async () => {
  const device = await startSyncedDevice(await seedUser());
  const id = await createSentNote(device);

  device.session.updateRecord('notes', id, {title: 'x'.repeat(81)});
  await waitUntilSent(device);

  expect(device.getRecord('notes', id).title).toBe('Groceries');
  expect(device.notices).toMatchObject([{type: 'refused', reason: 'write-refused'}]);
});

test('keeps a new note as private when its author has lost the circle', async () => {
  const {device, circle, removeMember} = await startMemberDevice();
  await device.setOnline(false);
  const id = device.session.createRecord('notes', buildNoteFields({circle}));
  await removeMember();

  await device.setOnline(true);
  await waitUntilSent(device);

  expect(await readDocument(`notes/${id}`)).toMatchObject({body: 'Milk', visibility: 'private'});
  expect(device.notices).toMatchObject([{type: 'keptPrivate'}]);
});

test('drops a queued answer when its author has lost the circle', async () => {
  const {device, circle, owner, removeMember} = await startMemberDevice();
  await waitForSource(device, 'planRequests', 'circleId', circle.id);
  const request = await seedRequest({circle, creator: owner, invitees: [device.user]});
  await waitForRecord(device, 'planRequests', request.id);
  await device.setOnline(false);
  answerRequest(device.session, request, {answer: 'confirm'});
  await removeMember();

  await device.setOnline(true);
  await waitUntilSent(device);

  expect(device.notices[0]).toMatchObject({type: 'refused', reason: 'not-member'});
  expect(await readDocumentsWhere('events', 'sourceRequestId', request.id)).toEqual([]);
});

test('marks a note that was made private offline as still visible to its circle', async () => {
  const {device, circle} = await startMemberDevice();
  const id = await createSentNote(device, {circle});
  await device.setOnline(false);

  device.session.updateRecord('notes', id, getSharingFields(null));

  expect(device.getRecord('notes', id)).toMatchObject({
    circleId: null,
    unsentUnshareCircleId: circle.id,
  });
});

test('keeps a task unassigned when its assignee has left the circle', async () => {
  const {device, circle, owner} = await startMemberDevice();
  const list = await seedList({owner: device.user, circle, type: 'tasks'});
  await device.setOnline(false);
  addListItems(device.session, list.id, [
    {text: 'Book the ferry', done: false, assigneeId: owner.id},
  ]);
  await endMembership({circleId: circle.id, userId: owner.id, status: 'left'});

  await device.setOnline(true);
  await waitUntilSent(device);

  expect(await readDocumentsWhere('listItems', 'listId', list.id)).toMatchObject([
    {text: 'Book the ferry', assigneeId: null},
  ]);
  expect(device.notices).toMatchObject([{type: 'keptUnassigned'}]);
});

test('sends the queued delete of a message after its sender has lost the circle', async () => {
  const {device, circle, removeMember} = await startMemberDevice();
  await waitForSource(device, 'messages', 'circleId', circle.id);
  const message = await seedMessage({circle, sender: device.user});
  await waitForRecord(device, 'messages', message.id);
  // The delayed message holds the delete in the outbox until the device learns of the removal.
  const fields = {circleId: circle.id, text: 'Hello', sentAt: Date.now()};
  device.session.createRecord('messages', fields, {delayMs: 60_000});
  deleteMessage(device.session, message.id);

  await removeMember();
  await waitUntilSent(device);

  expect(await readDocumentsWhere('messages', 'circleId', circle.id)).toMatchObject([
    {deleted: true},
  ]);
});

describe('refused text', () => {
  test('keeps each message of a lost circle once, in order', async () => {
    const {device, circle, removeMember} = await startMemberDevice();
    await device.setOnline(false);
    ['First', 'Second'].forEach(text => sendMessage(device.session, circle.id, text));
    await removeMember();

    await device.setOnline(true);
    await waitUntilSent(device);

    expect(selectRefusedTexts(device.getState())).toMatchObject([
      {text: 'First'},
      {text: 'Second'},
    ]);
  });

  test('keeps an item of an inaccessible list through a restart', async () => {
    const {device, owner} = await startMemberDevice();
    const privateList = await seedList({owner});
    addListItems(device.session, privateList.id, [{text: 'Oat milk', done: false}]);
    await waitUntilSent(device);

    await device.restartApp();

    expect(selectRefusedTexts(device.getState())).toMatchObject([
      {collection: 'listItems', text: 'Oat milk'},
    ]);
  });

  test('keeps a later edit of an item whose create is refused', async () => {
    const {device, owner} = await startMemberDevice();
    const privateList = await seedList({owner});
    await device.setOnline(false);
    addListItems(device.session, privateList.id, [{text: 'Milk', done: false}]);
    // After a restart, an edit is not combined with the create.
    await device.restartApp();
    updateListItem(device.session, device.listRecords('listItems')[0], {text: 'Oat milk'});

    await device.setOnline(true);
    await waitUntilSent(device);

    expect(selectRefusedTexts(device.getState())).toMatchObject([
      {text: 'Milk'},
      {text: 'Oat milk'},
    ]);
  });

  test('keeps the title, place and note of a request whose time has passed', async () => {
    const {device, circle, owner} = await startMemberDevice();
    const proposal = buildProposal({
      start: '2020-01-01T18:00:00.000Z',
      place: 'Lupa',
      note: 'My treat',
    });

    createRequest(device.session, {
      circleId: circle.id,
      title: 'Dinner',
      inviteeIds: [owner.id],
      ...proposal,
    });
    await waitUntilSent(device);

    expect(selectRefusedTexts(device.getState())).toMatchObject([{text: 'Dinner\nLupa\nMy treat'}]);
  });
});

test('reports a note that was kept as private when the acknowledgement of that write is lost', async () => {
  const {device, circle, removeMember} = await startMemberDevice();
  await removeMember();
  device.proxy.setMode('responses-lost');
  const id = device.session.createRecord('notes', buildNoteFields({circle}));
  await waitUntil(async () => expect(await readDocument(`notes/${id}`)).not.toBeNull());

  await device.setOnline(true);
  await waitUntilSent(device);

  expect(device.notices).toMatchObject([{type: 'keptPrivate'}]);
});
