import {addDays, toUtcDate} from '../../../functions/shared/dates.js';
import {formatDateText} from '../../../src/domain/ics/dateValues.js';
import {chooseCalendarFile} from '../../browser/calendarFiles.js';
import {
  buildCalendarText,
  buildComponentText,
  buildEventText,
} from '../../factories/calendarFiles.js';
import {seedEvent} from '../../factories/events.js';
import {seedUser} from '../../factories/users.js';
import {seedDemoBase} from '../../seed/index.js';

function buildEntry(title, dayOffset, time, ...lines) {
  const date = formatDateText(addDays(toUtcDate(Date.now()), dayOffset));
  return buildEventText(`UID:${title}`, `SUMMARY:${title}`, `DTSTART:${date}T${time}00`, lines);
}

function buildSampleText() {
  return buildCalendarText(
    buildEntry('Choir practice', 1, '1900', 'DURATION:PT2H', 'RRULE:FREQ=WEEKLY'),
    buildEntry('Physiotherapy', 2, '0830', 'DURATION:PT45M', 'CLASS:PRIVATE'),
    buildEntry('Train to Porto', 9, '1010', 'DURATION:PT3H', 'LOCATION:Santa Apolónia'),
    buildEntry('Dentist', 3, '1500', 'DURATION:PT1H'),
    buildEntry(
      'Annual meeting of the allotment association, with the election of a new treasurer and supper',
      12,
      '1800',
    ),
    buildEntry('Drink water', 0, '0900', 'RRULE:FREQ=HOURLY'),
    buildEntry('Book club', 5, '2000', 'STATUS:CANCELLED'),
    buildComponentText('VTODO', 'SUMMARY:Renew passport'),
  );
}

export async function captureImport({openPhone}) {
  const {maya} = await seedDemoBase();
  await seedEvent({owner: maya, importUid: 'Dentist'});
  const phone = await openPhone({user: maya});
  await phone.pressControl('Calendar', 'tab');
  await phone.pressControl('Calendar options');
  await phone.captureScreen('options');
  await phone.pressControl(/^Import a calendar/);
  await phone.captureScreen('intro');
  await chooseCalendarFile(phone, 'Subject,Start Date');
  await phone.waitForText(/^That file isn't a calendar/);
  await phone.captureScreen('refused');

  await chooseCalendarFile(phone, buildSampleText());
  await phone.page.getByRole('radio').nth(1).click();
  await phone.captureScreen('preview');
  await phone.pressControl('Only me', 'radio');
  await phone.pressControl('1 adjusted', 'radio');
  await phone.captureScreen('adjusted');
  await phone.pressControl('3 skipped', 'radio');
  await phone.captureScreen('skipped');
  await phone.pressControl('Import 5 events');
  await phone.waitForText('Synced');
  await phone.captureScreen('done');
}

export async function captureRepeatedImport({openPhone}) {
  const owner = await seedUser();
  await seedEvent({owner, importUid: 'Dentist'});
  const phone = await openPhone({user: owner});
  await phone.pressControl(/Dentist/);
  await phone.captureScreen('event');
  await phone.pressControl('Back');
  await phone.pressControl('Settings');
  await phone.pressControl(/^Import a calendar/);
  await chooseCalendarFile(
    phone,
    buildCalendarText(buildEntry('Dentist', 1, '1200', 'DURATION:PT1H')),
  );
  await phone.waitForText('Nothing new here');
  await phone.captureScreen('nothing-new');
}

export async function captureProgress({openPhone}) {
  const phone = await openPhone({user: await seedUser()});
  await phone.pressControl('Settings');
  await phone.pressControl(/^Import a calendar/);
  await chooseCalendarFile(phone, buildSampleText());
  await phone.waitForText('In this file');
  // An import ends when its events are stored, so it stays in progress.
  await phone.page.evaluate(() => {
    window.platform.storage.setMany = () => new Promise(() => {});
  });
  await phone.pressControl('Import 5 events');
  await phone.captureScreen('progress');
}
