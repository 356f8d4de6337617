import {seedBlock} from '../../../dev/factories/circles.js';
import {createDocumentId} from '../../../dev/factories/documents.js';
import {seedUser} from '../../../dev/factories/users.js';
import {MINUTE_MS, toUtcDate} from '../../../functions/shared/dates.js';
import {
  callAs,
  expectIdempotentCall,
  expectRefusal,
  seedThreeMemberCircle,
} from '../../helpers/circleCallables.js';
import {
  buildNewProposal,
  NEW_START,
  PAST_START,
  readRequest,
  readSubcollection,
} from './fixtures.js';

/** Seeds a circle. `createRequest(user, fields)` sends one fixed request to Jonas, with `fields` overridden. */
async function seedDraft() {
  const members = await seedThreeMemberCircle();
  const request = {id: createDocumentId()};
  const input = {
    requestId: request.id,
    circleId: members.circle.id,
    title: 'Dinner',
    inviteeIds: [members.jonas.id],
    proposal: buildNewProposal(request),
  };
  const createRequest = (user, fields) => callAs(user, 'createRequest', {...input, ...fields});
  return {...members, request, createRequest};
}

test('creates an open request that its creator has confirmed', async () => {
  const {maya, jonas, request, createRequest} = await seedDraft();

  await createRequest(maya);

  expect(await readRequest(request)).toMatchObject({
    state: 'open',
    creatorId: maya.id,
    inviteeIds: [jonas.id],
    answers: {[maya.id]: 'confirm'},
    currentProposal: {authorId: maya.id, start: NEW_START},
    lastAction: {type: 'created', userId: maya.id},
  });
});

test('starts the history with the proposal', async () => {
  const {maya, request, createRequest} = await seedDraft();
  const proposal = buildNewProposal(request, {
    place: 'Harbour',
    lat: 59.9,
    lng: 10.7,
    note: 'Bring a coat',
  });

  await createRequest(maya, {proposal});

  expect(await readSubcollection(request, 'proposals')).toMatchObject([
    {...proposal, authorId: maya.id},
  ]);
});

test('accepts an all-day proposal for today', async () => {
  const {maya, request, createRequest} = await seedDraft();
  const today = toUtcDate(Date.now() + MINUTE_MS);

  await createRequest(maya, {proposal: buildNewProposal(request, {allDay: true, start: today})});

  expect(await readRequest(request)).toMatchObject({
    state: 'open',
    currentProposal: {start: today},
  });
});

test('ignores a forged state and author', async () => {
  const {maya, jonas, request, createRequest} = await seedDraft();

  await createRequest(maya, {
    state: 'confirmed',
    proposal: buildNewProposal(request, {authorId: jonas.id}),
  });

  expect(await readRequest(request)).toMatchObject({
    state: 'open',
    currentProposal: {authorId: maya.id},
  });
});

test('does not reveal that an invitee has blocked the creator', async () => {
  const {maya, jonas, request, createRequest} = await seedDraft();
  await seedBlock({blocker: jonas, blocked: maya});

  await createRequest(maya);

  expect(await readRequest(request)).toMatchObject({state: 'open', inviteeIds: [jonas.id]});
});

test('a replay changes nothing', async () => {
  const {circle, maya, createRequest} = await seedDraft();

  await expectIdempotentCall(circle, () => createRequest(maya));
});

test("refuses the ID of another user's request", async () => {
  const {circle, maya, priya, createRequest} = await seedDraft();
  await createRequest(maya);

  await expectRefusal(circle, 'id-conflict', () => createRequest(priya));
});

test('refuses a stranger', async () => {
  const {circle, createRequest} = await seedDraft();
  const stranger = await seedUser();

  await expectRefusal(circle, 'not-member', () => createRequest(stranger));
});

test('refuses an invitee who is not a member', async () => {
  const {circle, maya, jonas, createRequest} = await seedDraft();

  await expectRefusal(circle, 'invitee-invalid', () =>
    createRequest(maya, {inviteeIds: [jonas.id, 'stranger']}),
  );
});

test('refuses the creator as an invitee', async () => {
  const {circle, maya, createRequest} = await seedDraft();

  await expectRefusal(circle, 'invitee-invalid', () =>
    createRequest(maya, {inviteeIds: [maya.id]}),
  );
});

test('refuses a start that has passed', async () => {
  const {circle, maya, request, createRequest} = await seedDraft();
  const proposal = buildNewProposal(request, {start: PAST_START});

  await expectRefusal(circle, 'proposal-past', () => createRequest(maya, {proposal}));
});

test('names the field and the limit that a text exceeds', async () => {
  const {maya, request, createRequest} = await seedDraft();

  const call = createRequest(maya, {proposal: buildNewProposal(request, {place: 'a'.repeat(201)})});

  await expect(call).rejects.toMatchObject({
    details: {reason: 'invalid-input', field: 'proposal.place', max: 200},
  });
});

test("refuses a proposal ID that another request's proposal could also have", async () => {
  const {circle, maya, request, createRequest} = await seedDraft();
  const proposal = buildNewProposal(request, {id: `${request.id}_a_b`});

  await expectRefusal(circle, 'invalid-input', () => createRequest(maya, {proposal}));
});

test.each([{title: ' '}, {inviteeIds: []}, {inviteeIds: ['user', 'user']}])(
  'refuses %j',
  async fields => {
    const {circle, maya, createRequest} = await seedDraft();

    await expectRefusal(circle, 'invalid-input', () => createRequest(maya, fields));
  },
);

test.each([
  ["an ID without the request's prefix", {id: 'other_first'}],
  ['an end that equals its start', {end: NEW_START}],
  ['an unknown zone', {timeZone: 'Mars/Olympus'}],
  ['a latitude out of range', {lat: 91}],
])('refuses a proposal with %s', async (_, fields) => {
  const {circle, maya, request, createRequest} = await seedDraft();

  await expectRefusal(circle, 'invalid-input', () =>
    createRequest(maya, {proposal: buildNewProposal(request, fields)}),
  );
});
