import {updateDocument} from '../../../dev/factories/documents.js';
import {expireRequests} from '../../../functions/requests/expireRequests.js';
import {
  mapUserIds,
  PAST_START,
  proposeNewTime,
  readRequest,
  seedOpenRequest,
  seedPlan,
} from './fixtures.js';

test('expires an open request whose start has passed', async () => {
  const {request} = await seedOpenRequest({proposal: {start: PAST_START}});

  await expireRequests();

  expect(await readRequest(request)).toMatchObject({
    state: 'expired',
    lastAction: {type: 'expired', userId: null},
  });
});

test('keeps an upcoming request open', async () => {
  const {request} = await seedOpenRequest();

  await expireRequests();

  expect(await readRequest(request)).toMatchObject({state: 'open'});
});

test('keeps a past plan confirmed', async () => {
  const {plan} = await seedPlan({proposal: {start: PAST_START}});

  await expireRequests();

  expect(await readRequest(plan)).toMatchObject({state: 'confirmed'});
});

test('restores the confirmed proposal when a new time expires', async () => {
  const {maya, jonas, priya, plan} = await seedPlan();
  await proposeNewTime(jonas, plan);
  await updateDocument(`planRequests/${plan.id}`, {
    'currentProposal.start': PAST_START,
    expiresAt: new Date(PAST_START),
  });

  await expireRequests();

  expect(await readRequest(plan)).toMatchObject({
    state: 'confirmed',
    currentProposalId: plan.currentProposalId,
    currentProposal: plan.currentProposal,
    answers: mapUserIds([maya, jonas, priya], 'confirm'),
    lastAction: {type: 'expired'},
  });
});
