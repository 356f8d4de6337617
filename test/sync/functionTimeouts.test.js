import {readDocumentsWhere} from '../../dev/factories/documents.js';
import {buildProposal, seedRequest} from '../../dev/factories/requests.js';
import {createRequest, sendCounterProposal} from '../../src/services/requests.js';
import {callFunction} from '../../src/sync/callables.js';
import {getErrorReason} from '../../src/utils/errors.js';
import {seedThreeMemberCircle} from '../helpers/circleCallables.js';
import {createSignedInClient} from '../helpers/clients.js';
import {TIMEOUT_CASES, timeOutNextCall} from '../helpers/requestInterception.js';
import {startSyncedDevice, waitUntilSent} from '../helpers/syncedDevice.js';

describe.each(TIMEOUT_CASES)('a queued call that times out %s', (_, timeoutOptions) => {
  test('stores its request once, and reports no refusal', async () => {
    const {circle, maya, jonas} = await seedThreeMemberCircle();
    const device = await startSyncedDevice(maya);
    timeOutNextCall('createRequest', timeoutOptions);

    const id = createRequest(device.session, {
      circleId: circle.id,
      title: 'Dinner',
      inviteeIds: [jonas.id],
      ...buildProposal(),
    });
    await waitUntilSent(device);

    expect(await readDocumentsWhere('planRequests', 'circleId', circle.id)).toMatchObject([{id}]);
    expect(device.notices).toEqual([]);
  });

  test('stores its counter-proposal once, and reports no refusal', async () => {
    const {circle, maya, jonas} = await seedThreeMemberCircle();
    const request = await seedRequest({circle, creator: maya, invitees: [jonas]});
    const device = await startSyncedDevice(jonas);
    timeOutNextCall('respondToRequest', timeoutOptions);

    sendCounterProposal(device.session, request, buildProposal({place: 'Lupa'}));
    await waitUntilSent(device);

    const proposals = await readDocumentsWhere(
      `planRequests/${request.id}/proposals`,
      'authorId',
      jonas.id,
    );
    expect(proposals).toMatchObject([{place: 'Lupa'}]);
    expect(device.notices).toEqual([]);
  });
});

test('a call that is never answered fails with the reason timeout', async () => {
  const {firebase} = await createSignedInClient();
  timeOutNextCall('checkAccount', {beforeResponse: () => new Promise(() => {})});

  const call = callFunction(firebase, 'checkAccount', {}, {timeoutMs: 50});

  expect(await call.catch(getErrorReason)).toBe('timeout');
});
