import {readDocument} from '../../../dev/factories/documents.js';
import {seedInvite} from '../../../dev/factories/invites.js';
import {seedList} from '../../../dev/factories/lists.js';
import {seedRequest} from '../../../dev/factories/requests.js';
import {getPendingDepartureRef, resumeDepartures} from '../../../functions/circles/departures.js';
import {endMembership} from '../../../functions/circles/endMembership.js';
import {callAs, leaveCircle, seedThreeMemberCircle} from '../../helpers/circleCallables.js';
import {crashAfterTransactions} from '../../helpers/transactionFailures.js';

function crashAfterRevokingAccess(circle, user) {
  return crashAfterTransactions(1, () =>
    endMembership({circleId: circle.id, userId: user.id, status: 'left'}),
  );
}

test("unassigns the member's tasks after a crash", async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  const {items} = await seedList({owner: maya, circle, items: [{assigneeId: jonas.id}]});
  await crashAfterRevokingAccess(circle, jonas);

  await resumeDepartures();

  expect(await readDocument(`listItems/${items[0].id}`)).toMatchObject({assigneeId: null});
});

test('drops the member from an open request after a crash', async () => {
  const {circle, maya, jonas, priya} = await seedThreeMemberCircle();
  const {id} = await seedRequest({circle, creator: maya, invitees: [jonas, priya]});
  await crashAfterRevokingAccess(circle, jonas);

  await resumeDepartures();

  expect(await readDocument(`planRequests/${id}`)).toMatchObject({inviteeIds: [priya.id]});
});

test('keeps a member who has rejoined since the crash in a new request', async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  await crashAfterRevokingAccess(circle, jonas);
  await callAs(jonas, 'redeemInvite', {code: (await seedInvite({circle})).code});
  const {id} = await seedRequest({circle, creator: maya, invitees: [jonas]});

  await resumeDepartures();

  expect(await readDocument(`planRequests/${id}`)).toMatchObject({inviteeIds: [jonas.id]});
});

test('a completed departure leaves nothing to resume', async () => {
  const {circle, jonas} = await seedThreeMemberCircle();

  await leaveCircle(jonas, circle);

  expect((await getPendingDepartureRef(circle.id, jonas.id).get()).exists).toBe(false);
});
