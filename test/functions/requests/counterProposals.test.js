import {
  expectIdempotentCall,
  expectRefusal,
  getRefusalReason,
} from '../../helpers/circleCallables.js';
import {
  buildNewProposal,
  mapUserIds,
  NEW_START,
  PAST_START,
  readEventStarts,
  readRequest,
  readSubcollection,
  seedOpenRequest,
  sendAnswer,
  sendCounterProposal,
} from './fixtures.js';

test('resets everyone but its author to pending, the creator included', async () => {
  const {jonas, priya, request} = await seedOpenRequest();
  await sendAnswer(jonas, request, 'confirm');

  const {answers} = await sendCounterProposal(priya, request);

  expect(answers).toEqual({[priya.id]: 'confirm'});
});

test('becomes the current proposal and sets the expiry', async () => {
  const {priya, request} = await seedOpenRequest();
  const proposal = buildNewProposal(request);

  const countered = await sendCounterProposal(priya, request, proposal);

  expect(countered).toMatchObject({
    currentProposalId: proposal.id,
    currentProposal: {authorId: priya.id, start: NEW_START},
    lastAction: {type: 'countered', userId: priya.id},
  });
  expect(countered.expiresAt.toMillis()).toBe(Date.parse(NEW_START));
});

test('ignores a forged author', async () => {
  const {maya, priya, request} = await seedOpenRequest();

  const countered = await sendCounterProposal(
    priya,
    request,
    buildNewProposal(request, {authorId: maya.id}),
  );

  expect(countered.currentProposal.authorId).toBe(priya.id);
});

test('keeps the replaced proposal in the history', async () => {
  const {priya, request} = await seedOpenRequest();

  await sendCounterProposal(priya, request);

  expect(await readSubcollection(request, 'proposals')).toHaveLength(2);
  expect(await readSubcollection(request, 'responses')).toMatchObject([
    {proposalId: request.currentProposalId, userId: priya.id, answer: 'counter'},
  ]);
});

test('creates the events at the new time once the others confirm', async () => {
  const {maya, jonas, priya, request} = await seedOpenRequest();
  const countered = await sendCounterProposal(priya, request);

  await sendAnswer(jonas, countered, 'confirm');
  await sendAnswer(maya, countered, 'confirm');

  expect(await readEventStarts(request)).toEqual(mapUserIds([maya, jonas, priya], NEW_START));
});

test('the request is declined when everyone but the author declines', async () => {
  const {maya, jonas, priya, request} = await seedOpenRequest();
  const countered = await sendCounterProposal(priya, request);

  await sendAnswer(jonas, countered, 'decline');
  await sendAnswer(maya, countered, 'decline');

  expect(await readRequest(request)).toMatchObject({state: 'declined'});
});

test('a replay changes nothing', async () => {
  const {circle, priya, request} = await seedOpenRequest();
  const proposal = buildNewProposal(request);

  await expectIdempotentCall(circle, () => sendCounterProposal(priya, request, proposal));
});

test('a replayed confirmation does not count for the proposal that replaced its own', async () => {
  const {jonas, priya, request} = await seedOpenRequest();
  await sendAnswer(jonas, request, 'confirm');
  const countered = await sendCounterProposal(priya, request);

  await sendAnswer(jonas, request, 'confirm');

  expect(await readRequest(request)).toEqual(countered);
});

test('refuses an answer to the replaced proposal', async () => {
  const {circle, jonas, priya, request} = await seedOpenRequest();
  await sendCounterProposal(priya, request);

  await expectRefusal(circle, 'proposal-replaced', () => sendAnswer(jonas, request, 'confirm'));
});

test("refuses the ID of another user's proposal", async () => {
  const {circle, priya, request} = await seedOpenRequest();
  const proposal = buildNewProposal(request, {id: request.currentProposalId});

  await expectRefusal(circle, 'id-conflict', () => sendCounterProposal(priya, request, proposal));
});

test('refuses a start that has passed', async () => {
  const {circle, priya, request} = await seedOpenRequest();
  const proposal = buildNewProposal(request, {start: PAST_START});

  await expectRefusal(circle, 'proposal-past', () => sendCounterProposal(priya, request, proposal));
});

test('accepts exactly one of two concurrent counter-proposals', async () => {
  const {jonas, priya, request} = await seedOpenRequest();

  const reasons = await Promise.all(
    [jonas, priya].map(user => getRefusalReason(sendCounterProposal(user, request))),
  );

  expect(reasons.filter(Boolean)).toEqual(['proposal-replaced']);
  expect(await readSubcollection(request, 'proposals')).toHaveLength(2);
});

test('confirmations that race a counter-proposal give one outcome', async () => {
  const {maya, jonas, priya, request} = await seedOpenRequest();

  const [counterRefusal] = await Promise.all(
    [
      sendCounterProposal(maya, request),
      sendAnswer(jonas, request, 'confirm'),
      sendAnswer(priya, request, 'confirm'),
    ].map(getRefusalReason),
  );

  const {state} = await readRequest(request);
  expect([
    {counterRefusal: null, state: 'open', eventStarts: {}},
    {
      counterRefusal: 'request-closed',
      state: 'confirmed',
      eventStarts: mapUserIds([maya, jonas, priya], request.currentProposal.start),
    },
  ]).toContainEqual({counterRefusal, state, eventStarts: await readEventStarts(request)});
});
