import {addDays} from '../../functions/shared/dates.js';
import {toWallClock} from '../../functions/shared/timeZones.js';
import {createTimedSpan} from '../../src/domain/timeSpans.js';
import {createDocumentId} from '../factories/documents.js';
import {seedPeople} from './people.js';
import {seedDemoRequests} from './requests.js';

/**
 * Seeds the demo's users and circles, and returns them with `today`, `timeZone` and
 * `createSpan(dayOffset, time, durationMinutes)`. Each `seedDemo…` function adds one feature's content to the result.
 */
export async function seedDemoBase({
  suffix = createDocumentId().slice(0, 5).toLowerCase(),
  timeZone = 'UTC',
} = {}) {
  const today = toWallClock(Date.now(), timeZone).date;
  const createSpan = (dayOffset, time, durationMinutes) =>
    createTimedSpan({date: addDays(today, dayOffset), time, durationMinutes, timeZone});
  return {...(await seedPeople(suffix)), today, timeZone, createSpan};
}

export async function seedDemo(options) {
  const demo = await seedDemoBase(options);
  await seedDemoRequests(demo);
  return demo;
}
