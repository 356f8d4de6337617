import {doc, getDoc, serverTimestamp, setDoc} from 'firebase/firestore/lite';
import {seedCircle} from '../../../dev/factories/circles.js';
import {createDocumentId, readDocument, seedDocument} from '../../../dev/factories/documents.js';
import {seedInvite} from '../../../dev/factories/invites.js';
import {buildNote, seedNote} from '../../../dev/factories/notes.js';
import {seedUser, seedUsers} from '../../../dev/factories/users.js';
import {deleteAccount} from '../../../functions/account/deleteAccount.js';
import {purgeAccount} from '../../../functions/account/purgeAccount.js';
import {createSignedInClient} from '../../helpers/clients.js';
import {crashAfterTransactions} from '../../helpers/transactionFailures.js';

async function deleteAccountOf(user) {
  const client = await createSignedInClient(user);
  await client.callFunction('deleteAccount', {});
  return client;
}

test('refuses a sign-in that is older than five minutes', async () => {
  const user = await seedUser();
  const token = {auth_time: Date.now() / 1000 - 301};

  const deletion = deleteAccount.run({data: {}, auth: {uid: user.id, token}});

  await expect(deletion).rejects.toMatchObject({details: {reason: 'recent-sign-in-required'}});
  expect(await readDocument(`users/${user.id}`)).toMatchObject({deletionState: 'active'});
});

test('passes a circle to its earliest member and hides the name', async () => {
  const [owner, ...members] = await seedUsers('Maya', 'Jonas', 'Priya');
  const circle = await seedCircle({owner, members});

  await deleteAccountOf(owner);

  expect(await readDocument(`circles/${circle.id}`)).toMatchObject({ownerId: members[0].id});
  expect(await readDocument(`memberships/${circle.id}_${owner.id}`)).toMatchObject({
    status: 'left',
    displayName: 'Former member',
  });
});

test('the purge passes a circle on after a deletion that crashed', async () => {
  const [owner, member] = await seedUsers('Maya', 'Jonas');
  const circle = await seedCircle({owner, members: [member]});
  const auth = {uid: owner.id, token: {auth_time: Date.now() / 1000}};
  await crashAfterTransactions(1, () => deleteAccount.run({data: {}, auth}));

  await purgeAccount(owner.id);

  expect(await readDocument(`circles/${circle.id}`)).toMatchObject({ownerId: member.id});
});

test('deletes a circle without other members', async () => {
  const owner = await seedUser();
  const circle = await seedCircle({owner});

  await deleteAccountOf(owner);

  expect(await readDocument(`circles/${circle.id}`)).toBeNull();
});

test('revokes pending invites', async () => {
  const [owner, member] = await seedUsers('Maya', 'Jonas');
  const invite = await seedInvite({circle: await seedCircle({owner, members: [member]})});

  await deleteAccountOf(owner);

  expect(await readDocument(`invites/${invite.id}`)).toMatchObject({state: 'revoked'});
});

test('removes push registrations', async () => {
  const user = await seedUser();
  const {id} = await seedDocument('pushRegistrations', {userId: user.id, token: 'token'});

  await deleteAccountOf(user);

  expect(await readDocument(`pushRegistrations/${id}`)).toBeNull();
});

test('leaves a still-valid token unable to read, write or call', async () => {
  const owner = await seedUser();
  const note = await seedNote({owner});

  const {firebase, callFunction} = await deleteAccountOf(owner);

  const getNoteRef = id => doc(firebase.firestoreLite, 'notes', id);
  const newNote = {...buildNote({owner}), updatedAt: serverTimestamp()};
  await expect(getDoc(getNoteRef(note.id))).rejects.toMatchObject({code: 'permission-denied'});
  await expect(setDoc(getNoteRef(createDocumentId()), newNote)).rejects.toMatchObject({
    code: 'permission-denied',
  });
  await expect(callFunction('createExport', {})).rejects.toMatchObject({
    details: {reason: 'account-inactive'},
  });
});
