import {seedDemoEvents} from '../../seed/events.js';
import {seedDemoBase} from '../../seed/index.js';
import {seedDemoRequests} from '../../seed/requests.js';

export async function captureEventForm({openPhone}) {
  const {maya} = await seedDemoBase();
  const phone = await openPhone({user: maya});
  await phone.pressControl('New event');
  await phone.pickDateTime(/^Start time/, '19:00');
  await phone.pickDateTime(/^End time/, '18:00');
  await phone.pressControl('Save event');
  await phone.captureScreen('form-errors');

  await phone.fillField('Title', 'Salsa class');
  await phone.pickDateTime(/^End time/, '20:30');
  await phone.pressControl(/^Repeat/);
  await phone.pressControl('Custom…', 'radio');
  await phone.fillField('Repeat every', '2');
  await phone.pressControl('On a date', 'radio');
  await phone.captureScreen('repeat-weekly');
  await phone.pressControl('Monthly', 'radio');
  await phone.pressControl('After…', 'radio');
  await phone.captureScreen('repeat-monthly');
  await phone.pressControl('Weekly', 'radio');
  await phone.pressControl('Set repeat');
  await phone.pressControl('Us two', 'radio');
  await phone.captureScreen('form');
}

export async function captureEventDetail({openPhone}) {
  const demo = await seedDemoBase();
  await seedDemoRequests(demo);
  await seedDemoEvents(demo);
  const phone = await openPhone({user: demo.maya});
  await phone.pressControl(/Car service/);
  await phone.captureScreen('detail-other-member');
  await phone.pressControl('Back');
  await phone.pressControl(/Climbing/);
  await phone.captureScreen('detail-plan');
  await phone.pressControl('Back');
  await phone.pressControl(/Salsa class/);
  await phone.captureScreen('detail');
  await phone.pressControl(/^Who can see this/);
  await phone.captureScreen('visibility');
  await phone.pressControl('Close');
  await phone.pressControl('Edit');
  await phone.captureScreen('scope');
  await phone.pressControl('Only this event');
  await phone.captureScreen('form-occurrence');
}
