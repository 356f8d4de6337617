import {strFromU8} from 'fflate';
import {seedBlock} from '../../../dev/factories/circles.js';
import {seedConfirmedPlan} from '../../../dev/factories/requests.js';
import {leaveCircle, seedThreeMemberCircle} from '../../helpers/circleCallables.js';
import {launchApp} from '../../helpers/device.jsx';
import {readSharedZip, startExport} from '../../helpers/exports.js';

/** Seeds Jonas's plans with Maya and with Priya. He then blocks Priya. */
async function seedPlansBeforeBlock() {
  const {circle, maya, jonas, priya} = await seedThreeMemberCircle();
  for (const creator of [maya, priya]) {
    const proposal = {note: `Note of ${creator.displayName}`};
    await seedConfirmedPlan({circle, creator, invitees: [jonas], proposal});
  }
  await seedBlock({blocker: jonas, blocked: priya});
  return {circle, jonas};
}

/** Resolves to the notes in `data.json` and in `calendar.ics`. */
async function exportNotes(user) {
  const device = await launchApp({user});
  await startExport();
  const {files} = await readSharedZip(device);
  const findNotes = fileName => strFromU8(files[fileName]).match(/Note of \w+/g);
  return {data: findNotes('data.json'), calendar: findNotes('calendar.ics')};
}

test("omits a blocked member's note from a plan that was confirmed before the block", async () => {
  const {jonas} = await seedPlansBeforeBlock();

  expect(await exportNotes(jonas)).toEqual({data: ['Note of Maya'], calendar: ['Note of Maya']});
});

test("omits a blocked member's note after the blocker has left the circle", async () => {
  const {circle, jonas} = await seedPlansBeforeBlock();

  await leaveCircle(jonas, circle);

  expect(await exportNotes(jonas)).toEqual({data: ['Note of Maya'], calendar: ['Note of Maya']});
});
