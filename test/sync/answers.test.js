import {readDocument} from '../../dev/factories/documents.js';
import {buildProposal, seedRequest} from '../../dev/factories/requests.js';
import {HOUR_MS, MINUTE_MS, toInstant} from '../../functions/shared/dates.js';
import {answerRequest, sendCounterProposal} from '../../src/services/requests.js';
import {seedThreeMemberCircle} from '../helpers/circleCallables.js';
import {timeOutNextCall} from '../helpers/requestInterception.js';
import {
  startSyncedDevice,
  waitForRecord,
  waitForSource,
  waitUntilSent,
} from '../helpers/syncedDevice.js';
import {startClockAt} from '../helpers/systemTime.js';
import {waitUntil} from '../helpers/waitUntil.js';

/** Starts two devices of Jonas, who is invited to a request that stays open whatever he answers. */
async function startInviteeDevices() {
  const {circle, maya, jonas, priya} = await seedThreeMemberCircle();
  const {id} = await seedRequest({circle, creator: maya, invitees: [jonas, priya]});
  const devices = [await startSyncedDevice(jonas), await startSyncedDevice(jonas)];
  for (const device of devices) {
    await waitForRecord(device, 'planRequests', id);
    await waitForSource(device, 'responses', 'circleId', circle.id);
  }
  return devices;
}

function queueAnswer(device, answer) {
  const [request] = device.listRecords('planRequests');
  answerRequest(device.session, request, {answer});
}

async function readStoredAnswer(device) {
  const [request] = device.listRecords('planRequests');
  return (await readDocument(`planRequests/${request.id}`)).answers[device.user.id];
}

test('an answer that is sent twice does not replace a newer one from another device', async () => {
  const [phone, tablet] = await startInviteeDevices();
  timeOutNextCall('respondToRequest', {
    isApplied: true,
    beforeResponse() {
      queueAnswer(tablet, 'decline');
      return waitUntilSent(tablet);
    },
  });

  queueAnswer(phone, 'confirm');
  await waitUntilSent(phone);

  expect(await readStoredAnswer(phone)).toBe('decline');
});

test('an answer that was queued offline does not replace a newer one from another device', async () => {
  const [phone, tablet] = await startInviteeDevices();
  await phone.setOnline(false);
  queueAnswer(phone, 'confirm');
  startClockAt(toInstant(Date.now() + 5 * MINUTE_MS));
  queueAnswer(tablet, 'decline');
  await waitUntilSent(tablet);

  await phone.setOnline(true);
  await waitUntilSent(phone);

  expect(await readStoredAnswer(phone)).toBe('decline');
});

test('a counter-proposal that was queued offline is refused after a newer answer', async () => {
  const [phone, tablet] = await startInviteeDevices();
  await phone.setOnline(false);
  sendCounterProposal(phone.session, phone.listRecords('planRequests')[0], buildProposal());
  startClockAt(toInstant(Date.now() + 5 * MINUTE_MS));
  queueAnswer(tablet, 'confirm');
  await waitUntilSent(tablet);

  await phone.setOnline(true);
  await waitUntilSent(phone);

  expect(phone.notices).toMatchObject([{type: 'refused', reason: 'answer-outdated'}]);
});

test('a slow clock can change an answer that has synced', async () => {
  const [phone, tablet] = await startInviteeDevices();
  queueAnswer(tablet, 'confirm');
  await waitUntil(() => expect(phone.listRecords('responses')).toHaveLength(1));

  startClockAt(toInstant(Date.now() - HOUR_MS));
  queueAnswer(phone, 'decline');
  await waitUntilSent(phone);

  expect(await readStoredAnswer(phone)).toBe('decline');
});

test('a clock that is set back can change an answer that is still queued', async () => {
  const [phone] = await startInviteeDevices();
  await phone.setOnline(false);
  queueAnswer(phone, 'confirm');

  startClockAt(toInstant(Date.now() - HOUR_MS));
  queueAnswer(phone, 'decline');
  await phone.setOnline(true);
  await waitUntilSent(phone);

  expect(await readStoredAnswer(phone)).toBe('decline');
});
