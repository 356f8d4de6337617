import fc from 'fast-check';
import ICAL from 'ical.js';
import {formatIcsCalendarInSteps} from '../../../src/domain/icsExport.js';
import {parseIcsCalendar} from '../../../src/domain/icsImport.js';
import {diffImportInSteps} from '../../../src/domain/importDiff.js';
import {cancelOccurrence} from '../../../src/domain/seriesEdits.js';
import {runSteps} from '../../../src/utils/steps.js';
import {buildSeries, listStarts} from '../calendar/fixtures.js';

const START = '2027-03-15T17:00:00.000Z';
const WEEKLY = buildSeries(START, 'FREQ=WEEKLY;COUNT=4', {id: 'yoga', timeZone: 'Europe/Berlin'});

function formatEvent(event) {
  return runSteps(formatIcsCalendarInSteps([event], {nowMs: Date.parse(START)}));
}

function parseExport(event) {
  return parseIcsCalendar(formatEvent(event), {timeZone: 'Asia/Tokyo'});
}

describe('round trip', () => {
  test('keeps a deleted occurrence deleted', () => {
    const event = {...WEEKLY, ...cancelOccurrence(WEEKLY, '2027-03-29T16:00:00.000Z')};

    expect(listStarts(parseExport(event).events)).toEqual([
      START,
      '2027-03-22T17:00:00.000Z',
      '2027-04-05T16:00:00.000Z',
    ]);
  });

  test.each([
    ['an all-day span', {allDay: true, start: '2027-03-15', end: '2027-03-18'}],
    ['a place with coordinates', {place: 'Studio 4, upstairs', lat: 0, lng: -9.14}],
    ['free time', {isFree: true}],
    ['extra dates', {rdates: ['2027-05-01T08:00:00.000Z']}],
    [
      'a changed occurrence',
      {
        exceptions: {
          [START]: {title: 'Retreat', allDay: true, start: '2027-03-16', end: '2027-03-17'},
        },
      },
    ],
    ['a note that looks like content lines', {note: 'a\nEND:VEVENT\u2028BEGIN:VEVENT\u2028\\n;,'}],
  ])('keeps %s', (_, fields) => {
    expect(parseExport({...WEEKLY, ...fields}).events).toMatchObject([fields]);
  });

  test('keeps any note', () => {
    fc.assert(
      fc.property(fc.fullUnicodeString({maxLength: 200, size: 'max'}), text => {
        const note = `(${text.replaceAll('\r', '')})`;

        expect(parseExport({...WEEKLY, note}).events[0].note).toBe(note);
      }),
      {seed: 1},
    );
  });
});

test.each(['Europe/Berlin', 'America/St_Johns', 'Australia/Sydney', 'Asia/Kolkata'])(
  'defines %s so that ical.js finds the same times years later',
  timeZone => {
    const event = {...WEEKLY, timeZone, rrule: 'FREQ=WEEKLY;COUNT=300'};
    const calendar = new ICAL.Component(ICAL.parse(formatEvent(event)));
    const iterator = new ICAL.Event(calendar.getFirstSubcomponent('vevent')).iterator();

    const starts = Array.from({length: 300}, () => iterator.next().toJSDate().toISOString());

    expect(starts).toEqual(listStarts(event, {rangeEnd: '2034-01-01'}));
  },
);

describe('importing an export', () => {
  function diffWithStored(storedEvent, exportedEvent) {
    return runSteps(
      diffImportInSteps(parseExport(exportedEvent), {
        ownEvents: [storedEvent],
        activeCircleIds: [],
      }),
    );
  }

  test('finds an event that was made in the app unchanged', () => {
    expect(diffWithStored(WEEKLY, WEEKLY)).toMatchObject({
      additions: [],
      updates: [],
      unchangedCount: 1,
    });
  });

  test.each([
    ['confirmed-plan', {sourceRequestId: 'request'}],
    ['former-circle', {circleId: 'circle'}],
  ])('skips a change to a read-only event with %s', (reason, fields) => {
    const event = {...WEEKLY, ...fields};

    expect(diffWithStored(event, {...event, title: 'Pilates'})).toMatchObject({
      additions: [],
      updates: [],
      skippedEntries: [{reason}],
    });
  });
});
