import {seedBlock} from '../../../dev/factories/circles.js';
import {
  buildNewProposal,
  readPlanEvent,
  seedOpenRequest,
  sendAnswer,
  sendCounterProposal,
} from './fixtures.js';

test("a blocked member's proposal note is left out of the blocker's event only", async () => {
  const {maya, jonas, priya, request} = await seedOpenRequest();
  await seedBlock({blocker: jonas, blocked: priya});
  const proposal = buildNewProposal(request, {note: 'Call me'});
  const countered = await sendCounterProposal(priya, request, proposal);

  await sendAnswer(maya, countered, 'confirm');
  await sendAnswer(jonas, countered, 'confirm');

  expect(await readPlanEvent(request, jonas)).toMatchObject({note: null});
  expect(await readPlanEvent(request, maya)).toMatchObject({note: 'Call me'});
});
