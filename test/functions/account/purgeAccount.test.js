import {WriteBatch} from 'firebase-admin/firestore';
import {seedBlock, seedCircle} from '../../../dev/factories/circles.js';
import {
  createDocumentId,
  readDocument,
  readDocumentsWhere,
  seedDocuments,
  updateDocument,
} from '../../../dev/factories/documents.js';
import {seedList} from '../../../dev/factories/lists.js';
import {listStoredKeys} from '../../../dev/factories/media.js';
import {seedMessage} from '../../../dev/factories/messages.js';
import {buildNote} from '../../../dev/factories/notes.js';
import {seedEventReminder} from '../../../dev/factories/reminders.js';
import {
  buildProposal,
  createProposalId,
  seedConfirmedPlan,
  seedRequest,
} from '../../../dev/factories/requests.js';
import {seedUser, seedUsers} from '../../../dev/factories/users.js';
import {
  PURGE_DELAY_MS,
  purgeAccount,
  purgeDeletedAccounts,
} from '../../../functions/account/purgeAccount.js';
import {findAuthUser} from '../../../functions/auth/accounts.js';
import {firestore} from '../../../functions/common/admin.js';
import {removeOrphanedUploads} from '../../../functions/media/pendingUploads.js';
import {createSignedInClient} from '../../helpers/clients.js';
import {readStorageText, startSyncedDevice, waitForRecord} from '../../helpers/syncedDevice.js';
import {crashAfterTransactions} from '../../helpers/transactionFailures.js';
import {waitUntil} from '../../helpers/waitUntil.js';
import {expirePendingUpload} from '../media/fixtures.js';
import {MAX_NOTES_PER_COMMIT} from '../productionLimits.js';
import {seedLinkedAccounts} from './fixtures.js';

const SUBCOLLECTIONS = ['proposals', 'responses', 'pages'];

afterEach(() => jest.restoreAllMocks());

async function requestDeletion(user, {ageMs = PURGE_DELAY_MS} = {}) {
  const client = await createSignedInClient(user);
  await client.callFunction('createExport', {});
  await client.callFunction('deleteAccount', {});
  await updateDocument(`users/${user.id}`, {deletionRequestedAt: new Date(Date.now() - ageMs)});
}

async function deleteAndPurge(user) {
  await requestDeletion(user);
  await purgeDeletedAccounts();
}

/** Walks every collection, and returns the documents whose path or fields contain one of `texts`. */
async function findDocumentsContaining(...texts) {
  const collections = [...(await firestore.listCollections()).map(({id}) => id), ...SUBCOLLECTIONS];
  const results = await Promise.all(collections.map(id => firestore.collectionGroup(id).get()));
  return results
    .flatMap(({docs}) => docs.map(snapshot => ({path: snapshot.ref.path, ...snapshot.data()})))
    .filter(document => texts.some(text => JSON.stringify(document).includes(text)));
}

async function expectAccountPurged(user) {
  expect(await findDocumentsContaining(user.id, user.email, user.displayName)).toEqual([]);
  expect(await listStoredKeys(user.id)).toEqual([]);
  expect(await findAuthUser({uid: user.id})).toBeNull();
}

test("leaves nothing of the user's in any collection, the object store or Auth", async () => {
  const {user} = await seedLinkedAccounts();

  await deleteAndPurge(user);

  await expectAccountPurged(user);
});

test("keeps every text and file of the other member's", async () => {
  const {user, otherUser} = await seedLinkedAccounts();
  async function listTextCollections() {
    const documents = await findDocumentsContaining(otherUser.displayName);
    return documents.filter(({blockerId}) => !blockerId).map(({path}) => path.split('/').at(-2));
  }
  const expectedCollections = await listTextCollections();
  const expectedKeys = await listStoredKeys(otherUser.id);

  await deleteAndPurge(user);

  expect(await listTextCollections()).toEqual(expectedCollections);
  expect(await listStoredKeys(otherUser.id)).toEqual(expectedKeys);
});

test.each([
  ['listItems', 'userId', item => `lists/${item.listId}`],
  ['mediaItems', 'ownerId', item => `albums/${item.albumId}`],
])(
  "moves the other member's %s to a private parent of their own",
  async (collection, ownerField, getParentPath) => {
    const {user, otherUser} = await seedLinkedAccounts();

    await deleteAndPurge(user);

    const items = await readDocumentsWhere(collection, ownerField, otherUser.id);
    const parents = await Promise.all(
      items.filter(item => !item.deleted).map(item => readDocument(getParentPath(item))),
    );
    expect(parents.map(parent => parent[ownerField])).toEqual([otherUser.id, otherUser.id]);
    expect(parents.map(parent => parent.visibility).sort()).toEqual(['circle', 'private']);
  },
);

test('finishes on the next run after failing halfway', async () => {
  const {user} = await seedLinkedAccounts();
  await requestDeletion(user);
  await crashAfterTransactions(15, purgeDeletedAccounts);

  await purgeDeletedAccounts();

  await expectAccountPurged(user);
});

test("keeps the user's plan for its other attendees, who can still move it", async () => {
  const [maya, ...invitees] = await seedUsers('Maya', 'Jonas', 'Priya');
  const circle = await seedCircle({owner: maya, members: invitees});
  const plan = await seedConfirmedPlan({
    circle,
    creator: maya,
    invitees,
    proposal: {place: 'Lupa'},
  });
  const eventPath = `events/${plan.id}_${invitees[0].id}`;

  await deleteAndPurge(maya);

  expect(await findDocumentsContaining(maya.id)).toEqual([]);
  expect(await readDocument(eventPath)).toMatchObject({title: 'Dinner', place: 'Lupa'});
  const [jonas, priya] = await Promise.all(invitees.map(createSignedInClient));
  const proposal = {
    id: createProposalId(plan.id),
    ...buildProposal({start: plan.currentProposal.end}),
  };
  await jonas.callFunction('proposeNewTime', {
    requestId: plan.id,
    proposalId: plan.currentProposalId,
    proposal,
  });
  await priya.callFunction('respondToRequest', {
    requestId: plan.id,
    proposalId: proposal.id,
    answer: 'confirm',
  });
  expect(await readDocument(eventPath)).toMatchObject({start: proposal.start});
});

test("removes the user's note from another member's counter-proposal that repeats it", async () => {
  const [maya, jonas] = await seedUsers('Maya', 'Jonas');
  const circle = await seedCircle({owner: maya, members: [jonas]});
  const note = createDocumentId();
  const request = await seedRequest({circle, creator: maya, invitees: [jonas], proposal: {note}});
  const client = await createSignedInClient(jonas);
  await client.callFunction('respondToRequest', {
    requestId: request.id,
    proposalId: request.currentProposalId,
    answer: 'counter',
    counterProposal: {id: createProposalId(request.id), ...buildProposal({place: 'Lupa', note})},
  });

  await deleteAndPurge(maya);

  expect(await findDocumentsContaining(note)).toEqual([]);
});

test("removes another member's reminder of the user's copy of a plan", async () => {
  const [maya, jonas, priya] = await seedUsers('Maya', 'Jonas', 'Priya');
  const circle = await seedCircle({owner: maya, members: [jonas, priya]});
  const plan = await seedConfirmedPlan({circle, creator: maya, invitees: [jonas]});
  await seedEventReminder({user: priya, event: await readDocument(`events/${plan.id}_${maya.id}`)});

  await deleteAndPurge(maya);

  expect(await findDocumentsContaining(maya.id)).toEqual([]);
});

test("reaches the cache of a member's phone that was offline", async () => {
  const [maya, jonas] = await seedUsers('Maya', 'Jonas');
  const circle = await seedCircle({owner: maya, members: [jonas]});
  const message = await seedMessage({circle, sender: maya, text: 'Secret'});
  const list = await seedList({owner: jonas, circle, items: [{author: maya, text: 'Secret'}]});
  const request = await seedRequest({
    circle,
    creator: maya,
    invitees: [jonas],
    title: 'Secret',
    proposal: {note: 'Secret'},
  });
  const block = await seedBlock({blocker: jonas, blocked: maya});
  await updateDocument(`blocks/${block.id}`, {active: false});
  const device = await startSyncedDevice(jonas);
  await waitForRecord(device, 'blocks', block.id);
  await waitForRecord(device, 'messages', message.id);
  await waitForRecord(device, 'listItems', list.items[0].id);
  await waitForRecord(device, 'proposals', request.currentProposalId);

  await device.restartApp(() => deleteAndPurge(maya));

  await waitUntil(async () => expect(await readStorageText(device)).not.toMatch(/Secret|Maya/));
});

test('waits for work that was under way at the deletion', async () => {
  const user = await seedUser();
  await requestDeletion(user, {ageMs: 0});

  await purgeDeletedAccounts();

  expect(await readDocument(`users/${user.id}`)).toMatchObject({deletionState: 'pending'});
});

describe('with an upload in flight', () => {
  async function purgeDuringUpload() {
    const {user, callFunction} = await createSignedInClient(
      await seedUser({displayName: createDocumentId()}),
    );
    const file = {key: `${user.id}/late/full.jpg`, contentType: 'image/jpeg', byteCount: 4};
    const {urls} = await callFunction('signMediaUploads', {files: [file]});
    await deleteAndPurge(user);
    await fetch(urls[0], {
      method: 'PUT',
      headers: {'content-type': file.contentType},
      body: 'late',
    });
    return {user, key: file.key};
  }

  test('the next run removes a file that arrived after the first', async () => {
    const {user, key} = await purgeDuringUpload();
    expect(await listStoredKeys(user.id)).toEqual([key]);

    await purgeDeletedAccounts();

    expect(await listStoredKeys(user.id)).toEqual([]);
  });

  test('the first run erases the name and frees the address', async () => {
    const {user} = await purgeDuringUpload();

    expect(await findDocumentsContaining(user.email, user.displayName)).toEqual([]);
    expect(await findAuthUser({email: user.email})).toBeNull();
  });

  test('the purge ends once the upload has expired', async () => {
    const {user, key} = await purgeDuringUpload();
    await expirePendingUpload(key);
    await removeOrphanedUploads();

    await purgeDeletedAccounts();

    await expectAccountPurged(user);
  });
});

test('deletes more notes than one commit can hold in production', async () => {
  const owner = await seedUser();
  await seedDocuments('notes', Array(MAX_NOTES_PER_COMMIT + 1).fill(buildNote({owner})));
  await requestDeletion(owner);
  const commit = jest.spyOn(WriteBatch.prototype, 'commit');

  await purgeAccount(owner.id);

  const commitResults = await Promise.all(commit.mock.results.map(({value}) => value));
  expect(commitResults.filter(writes => writes.length > MAX_NOTES_PER_COMMIT)).toEqual([]);
  expect(await readDocumentsWhere('notes', 'userId', owner.id)).toEqual([]);
});

test('never purges an active account', async () => {
  const user = await seedUser();

  await purgeAccount(user.id);

  expect(await readDocument(`users/${user.id}`)).toMatchObject({deletionState: 'active'});
});
