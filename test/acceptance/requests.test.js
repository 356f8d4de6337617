import {readDocument} from '../../dev/factories/documents.js';
import {seedRequest} from '../../dev/factories/requests.js';
import {pickDateTime, pressControl, waitFor} from '../helpers/actions.js';
import {openCalendarDate} from '../helpers/calendar.js';
import {launchApp} from '../helpers/device.jsx';
import {seedParticipants} from '../helpers/requests.js';

test('check 5: when both invitees confirm, the plan appears once on each Home and calendar', async () => {
  const participants = await seedParticipants();
  const request = await seedRequest({...participants, title: 'Board games'});
  const devices = [
    await launchApp({user: participants.invitees[0]}),
    await launchApp({user: participants.invitees[1]}),
  ];

  for (const {view} of devices) {
    await pressControl('Confirm', {view});
  }

  for (const {view} of devices) {
    await view.findByText('Next 7 days');
    await waitFor(() => expect(view.queryByText('Waiting for your answer')).not.toBeOnTheScreen());
    expect(view.getAllByText('Board games')).toHaveLength(1);
    await openCalendarDate(request.currentProposal.start.slice(0, 10), {view});
    expect(await view.findAllByRole('button', {name: 'Board games'})).toHaveLength(1);
  }
  expect(await readDocument(`planRequests/${request.id}`)).toMatchObject({state: 'confirmed'});
});

test('check 6: a counter-proposal resets a confirmation and extends the history', async () => {
  const participants = await seedParticipants();
  const [maya, jonas] = participants.invitees;
  await seedRequest({...participants, title: 'Board games', answers: {[maya.id]: 'confirm'}});
  const {view} = await launchApp({user: maya});
  await launchApp({user: jonas});

  await pressControl('Counter-propose');
  await pickDateTime(/^Start time/, '20:30');
  await pressControl('Send counter-proposal');

  await pressControl('Board games', {view});
  expect(await view.findByLabelText('You: Pending')).toBeOnTheScreen();
  expect(await view.findByText('2 proposals')).toBeOnTheScreen();
});
