import {seedBlock} from '../../../dev/factories/circles.js';
import {readDocument, seedDocuments, updateDocument} from '../../../dev/factories/documents.js';
import {buildNote} from '../../../dev/factories/notes.js';
import {seedUser} from '../../../dev/factories/users.js';
import {deleteExpiredExports} from '../../../functions/account/exportJobs.js';
import {OWNER_FIELDS} from '../../../functions/shared/collections.js';
import {HOUR_MS} from '../../../functions/shared/dates.js';
import {createSignedInClient} from '../../helpers/clients.js';
import {buildNewProposal, seedOpenRequest, sendCounterProposal} from '../requests/fixtures.js';
import {seedLinkedAccounts} from './fixtures.js';

async function exportAccount(user) {
  const client = await createSignedInClient(user);
  const {jobId, pageCounts} = await client.callFunction('createExport', {});
  const pages = await Promise.all(
    Array.from({length: pageCounts.data}, (_, index) =>
      readDocument(`exportJobs/${jobId}/pages/data-${index}`),
    ),
  );
  return {jobId, pageCount: pages.length, data: JSON.parse(pages.map(({text}) => text).join(''))};
}

test('includes every collection, without tombstones', async () => {
  const {user} = await seedLinkedAccounts();

  const {data} = await exportAccount(user);

  const collections = [
    ...Object.keys(OWNER_FIELDS),
    'memberships',
    'invites',
    'planRequests',
    'proposals',
    'responses',
  ];
  expect(collections.filter(collection => data[collection].length === 0)).toEqual([]);
  expect(data.notes).toMatchObject([{body: user.displayName}]);
  expect(data.messages).toHaveLength(2);
});

test("includes none of another member's content", async () => {
  const {user, otherUser} = await seedLinkedAccounts();

  const {data} = await exportAccount(user);

  // The user's own block holds the blocked member's name.
  expect(JSON.stringify({...data, blocks: []})).not.toContain(otherUser.displayName);
});

test("omits a blocked member's note that the user's counter-proposal repeats", async () => {
  const {maya, jonas, request} = await seedOpenRequest({proposal: {note: 'Call me'}});
  await sendCounterProposal(jonas, request, buildNewProposal(request, {note: 'Call me'}));
  await seedBlock({blocker: jonas, blocked: maya});

  const {data} = await exportAccount(jonas);

  expect(data.proposals).toMatchObject([{authorId: jonas.id, note: null}]);
});

test('includes no invite code', async () => {
  const {user, invite} = await seedLinkedAccounts();

  expect(JSON.stringify((await exportAccount(user)).data)).not.toContain(invite.code);
});

test('reads past the first page of a collection', async () => {
  const owner = await seedUser();
  await seedDocuments('notes', Array(1_001).fill(buildNote({owner})));

  const {data} = await exportAccount(owner);

  expect(new Set(data.notes.map(({id}) => id)).size).toBe(1_001);
});

test.each(['', 'x'])('keeps emoji whole across pages, offset by "%s"', async offset => {
  const owner = await seedUser({displayName: `Maya${offset}`});
  const body = '🎉'.repeat(50_000);
  await seedDocuments('notes', Array(4).fill(buildNote({owner, body})));

  const {data, pageCount} = await exportAccount(owner);

  expect(pageCount).toBe(2);
  expect(data.notes.map(note => note.body === body)).toEqual([true, true, true, true]);
});

test('deletes a job and its pages after an hour', async () => {
  const user = await seedUser();
  const [expiredJob, recentJob] = [await exportAccount(user), await exportAccount(user)];
  await updateDocument(`exportJobs/${expiredJob.jobId}`, {
    createdAt: new Date(Date.now() - HOUR_MS),
  });

  await deleteExpiredExports();

  expect(await readDocument(`exportJobs/${expiredJob.jobId}`)).toBeNull();
  expect(await readDocument(`exportJobs/${expiredJob.jobId}/pages/data-0`)).toBeNull();
  expect(await readDocument(`exportJobs/${recentJob.jobId}`)).toMatchObject({state: 'ready'});
});
