import {buildProposal} from '../../../dev/factories/requests.js';
import {seedUser} from '../../../dev/factories/users.js';
import {callAs, getRefusalReason} from '../../helpers/circleCallables.js';
import {createClient} from '../../helpers/clients.js';

const circleId = 'circle';
const requestId = 'request';
const proposalId = 'request_first';
const proposal = {id: 'request_second', ...buildProposal()};

describe.each([
  ['createCircle', {circleId, name: 'Us two', color: 'rose', icon: 'heart'}],
  ['removeMember', {circleId, userId: 'user'}],
  ['leaveCircle', {circleId}],
  ['createInvite', {circleId, inviteId: 'invite'}],
  ['revokeInvite', {inviteId: 'invite'}],
  ['redeemInvite', {code: 'K7M2Q9XR4T'}],
  ['createRequest', {requestId, circleId, title: 'Dinner', inviteeIds: ['user'], proposal}],
  ['respondToRequest', {requestId, proposalId, answer: 'counter', counterProposal: proposal}],
  ['cancelRequest', {requestId}],
  ['confirmPartialRequest', {requestId, proposalId}],
  ['proposeNewTime', {requestId, proposalId, proposal}],
  ['withdrawFromPlan', {requestId}],
  ['sendResponseReminder', {requestId}],
])('%s', (functionName, input) => {
  test('refuses a signed-out caller', async () => {
    expect(await getRefusalReason(createClient().callFunction(functionName, input))).toBe(
      'sign-in-required',
    );
  });

  test('refuses an account that is being deleted', async () => {
    const user = await seedUser({deletionState: 'pending'});

    expect(await getRefusalReason(callAs(user, functionName, input))).toBe('account-inactive');
  });

  test.each(Object.keys(input))('refuses a %s of the wrong type', async field => {
    const user = await seedUser();

    for (const value of [null, {}, [[]]]) {
      const call = callAs(user, functionName, {...input, [field]: value});
      expect(await getRefusalReason(call)).toBe('invalid-input');
    }
  });
});
