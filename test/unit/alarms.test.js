import fc from 'fast-check';
import {addDays, addMinutes, DAY_MS, HOUR_MS, MINUTE_MS} from '../../functions/shared/dates.js';
import {fromWallClock, toWallClock} from '../../functions/shared/timeZones.js';
import {listDueAlarms, listUpcomingAlarms} from '../../src/domain/alarms.js';
import {listSnoozeOptions} from '../../src/domain/reminders.js';

const TIME_ZONES = ['America/Los_Angeles', 'Europe/Berlin', 'Asia/Kolkata', 'Pacific/Kiritimati'];

/** Returns builders and queries whose times are `YYYY-MM-DD HH:mm` in `timeZone`. */
function createZoneHelpers(timeZone) {
  const parseTime = text =>
    fromWallClock({date: text.slice(0, 10), time: text.slice(11)}, timeZone);
  const formatTime = instant => Object.values(toWallClock(instant, timeZone)).join(' ');
  const getClock = now => ({nowMs: Date.parse(parseTime(now)), timeZone});
  const formatAlarms = alarms => alarms.map(({fireAtMs}) => formatTime(fireAtMs));

  return {
    parseTime,
    formatTime,
    getClock,
    listDueTimes: (entry, now) => formatAlarms(listDueAlarms([entry], getClock(now))),
    listUpcomingTimes: (entries, now, maxCount = 2) =>
      formatAlarms(listUpcomingAlarms([entries].flat(), {...getClock(now), maxCount})),
    buildTaskEntry: (time, fields) => ({
      reminder: {
        id: time,
        targetType: 'task',
        fireAt: parseTime(time),
        repeat: 'none',
        timeZone,
        ...fields,
      },
      target: {},
    }),
    buildEventEntry(time, {event, reminder} = {}) {
      const start = parseTime(time);
      const end = addMinutes(start, 60);
      const lastEnd = event?.rrule ? '9999-12-31' : (event?.end ?? end);
      return {
        reminder: {id: time, targetType: 'event', offsetMinutes: 60, repeat: 'none', ...reminder},
        target: {
          id: 'event',
          title: 'Yoga',
          allDay: false,
          start,
          end,
          lastEnd,
          timeZone,
          ...event,
        },
      };
    },
  };
}

describe.each(TIME_ZONES)('in %s', timeZone => {
  const {
    buildEventEntry,
    buildTaskEntry,
    formatTime,
    getClock,
    listDueTimes,
    listUpcomingTimes,
    parseTime,
  } = createZoneHelpers(timeZone);

  test('a daily reminder that starts tomorrow does nothing today', () => {
    const entry = buildTaskEntry('2027-01-09 17:00', {repeat: 'daily'});

    expect(listUpcomingTimes(entry, '2027-01-08 10:00')).toEqual([
      '2027-01-09 17:00',
      '2027-01-10 17:00',
    ]);
    expect(listDueTimes(entry, '2027-01-08 23:59')).toEqual([]);
  });

  test('a weekly reminder keeps its clock time across a daylight saving change', () => {
    const entry = buildTaskEntry('2027-03-08 09:00', {repeat: 'weekly'});

    expect(listUpcomingTimes(entry, '2027-03-09 10:00', 3)).toEqual([
      '2027-03-15 09:00',
      '2027-03-22 09:00',
      '2027-03-29 09:00',
    ]);
  });

  test('of 200 future reminders, the nearest 50 are upcoming', () => {
    const times = Array.from(
      {length: 200},
      (_, index) => `${addDays('2027-01-09', index * 3)} 08:00`,
    );
    const entries = times.toReversed().map(time => buildTaskEntry(time));

    expect(listUpcomingTimes(entries, '2027-01-08 10:00', 50)).toEqual(times.slice(0, 50));
  });

  test('only the latest missed alarm of a daily reminder is due', () => {
    const entry = buildTaskEntry('2022-01-01 17:00', {repeat: 'daily'});

    expect(listDueTimes(entry, '2027-01-08 10:00')).toEqual(['2027-01-07 17:00']);
  });

  test('dismissing an alarm leaves the next one', () => {
    const dismissedUntil = parseTime('2027-01-08 08:00');
    const entry = buildTaskEntry('2027-01-01 08:00', {repeat: 'daily', dismissedUntil});

    expect(listDueTimes(entry, '2027-01-09 07:59')).toEqual([]);
    expect(listDueTimes(entry, '2027-01-09 08:00')).toEqual(['2027-01-09 08:00']);
  });

  test('a snoozed alarm fires again when the snooze ends', () => {
    const entry = buildTaskEntry('2027-01-08 08:00', {snoozedUntil: parseTime('2027-01-08 11:00')});

    expect(listDueTimes(entry, '2027-01-08 10:00')).toEqual([]);
    expect(listUpcomingTimes(entry, '2027-01-08 10:00')).toEqual(['2027-01-08 11:00']);
    expect(listDueTimes(entry, '2027-01-08 11:00')).toEqual(['2027-01-08 11:00']);
  });

  test('a snooze is void when its event moves before the end of the snooze', () => {
    const reminder = {offsetMinutes: 1440, snoozedUntil: parseTime('2027-01-09 09:00')};
    const entry = buildEventEntry('2027-01-08 18:00', {reminder});

    expect(listDueTimes(entry, '2027-01-08 12:00')).toEqual(['2027-01-07 18:00']);
    expect(listUpcomingTimes(entry, '2027-01-08 12:00')).toEqual([]);
  });

  test('a repeating event reminds at each occurrence, moved and cancelled ones considered', () => {
    const exceptions = {
      [parseTime('2027-03-15 09:00')]: {cancelled: true},
      [parseTime('2027-03-22 09:00')]: {
        start: parseTime('2027-03-23 00:30'),
        end: parseTime('2027-03-23 01:30'),
      },
    };
    const entry = buildEventEntry('2027-03-08 09:00', {event: {rrule: 'FREQ=WEEKLY', exceptions}});

    expect(listUpcomingTimes(entry, '2027-03-01 10:00', 3)).toEqual([
      '2027-03-08 08:00',
      '2027-03-22 23:30',
      '2027-03-29 08:00',
    ]);
  });

  test.each([
    [0, '2027-03-10 09:00'],
    [60, '2027-03-10 09:00'],
    [1440, '2027-03-09 09:00'],
  ])('an all-day event with an offset of %i minutes reminds at %s', (offsetMinutes, expected) => {
    const event = {allDay: true, start: '2027-03-10', end: '2027-03-11', timeZone: 'Asia/Tokyo'};
    const entry = buildEventEntry('2027-03-10 00:00', {event, reminder: {offsetMinutes}});

    expect(listUpcomingTimes(entry, '2027-03-01 10:00')).toEqual([expected]);
  });

  test('an event alarm is due until the event ends', () => {
    const entry = buildEventEntry('2027-01-08 23:30');

    expect(listDueTimes(entry, '2027-01-09 00:29')).toEqual(['2027-01-08 22:30']);
    expect(listDueTimes(entry, '2027-01-09 00:30')).toEqual([]);
  });

  test('a daily reminder of an event stops after the day of the event', () => {
    const reminder = {offsetMinutes: null, repeat: 'daily', fireAt: parseTime('2027-01-01 08:00')};
    const entry = buildEventEntry('2027-01-10 12:00', {reminder});

    expect(listUpcomingTimes(entry, '2027-01-08 10:00', 50)).toEqual([
      '2027-01-09 08:00',
      '2027-01-10 08:00',
    ]);
  });

  test('no snooze option outlasts the event', () => {
    const clock = getClock('2027-01-08 11:30');
    const [alarm] = listDueAlarms([buildEventEntry('2027-01-08 12:00')], clock);

    const times = listSnoozeOptions(alarm, clock).map(({until}) => formatTime(until).slice(11));

    expect(times).toEqual(['11:35', '11:45', '12:00', '12:30']);
  });

  test('each upcoming alarm becomes due exactly when it fires', () => {
    const entries = [
      buildTaskEntry('2027-01-01 02:30', {repeat: 'daily'}),
      buildTaskEntry('2027-01-03 00:00', {repeat: 'weekly'}),
      buildEventEntry('2027-01-01 00:30', {event: {rrule: 'FREQ=DAILY'}}),
      buildEventEntry('2027-01-01 00:30', {
        event: {rrule: 'FREQ=DAILY'},
        reminder: {offsetMinutes: 1440},
      }),
    ];
    const property = fc.property(
      fc.constantFrom(...entries),
      fc.nat((366 * DAY_MS) / HOUR_MS),
      (entry, hourCount) => {
        const nowMs = Date.parse('2027-01-01') + hourCount * HOUR_MS;
        const findDueId = timeMs => listDueAlarms([entry], {nowMs: timeMs, timeZone})[0]?.id;
        const alarms = listUpcomingAlarms([entry], {nowMs, timeZone, maxCount: 20});

        expect(alarms).toHaveLength(20);
        for (const {id, fireAtMs} of alarms) {
          expect(findDueId(fireAtMs)).toBe(id);
          expect(findDueId(fireAtMs - MINUTE_MS)).not.toBe(id);
        }
      },
    );
    fc.assert(property, {seed: 2027, numRuns: 20});
  });
});

describe('after travelling from Berlin to New York', () => {
  const berlin = createZoneHelpers('Europe/Berlin');
  const newYork = createZoneHelpers('America/New_York');

  test('a daily reminder keeps its clock time', () => {
    const entry = berlin.buildTaskEntry('2027-01-01 08:00', {repeat: 'daily'});

    expect(newYork.listUpcomingTimes(entry, '2027-01-08 10:00', 1)).toEqual(['2027-01-09 08:00']);
  });

  test('a one-time reminder keeps its instant', () => {
    const entry = berlin.buildTaskEntry('2027-01-09 18:00');

    expect(newYork.listUpcomingTimes(entry, '2027-01-08 10:00')).toEqual(['2027-01-09 12:00']);
  });
});
