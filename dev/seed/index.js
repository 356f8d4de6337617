import {addDays} from '../../functions/shared/dates.js';
import {toWallClock} from '../../functions/shared/timeZones.js';
import {createTimedSpan} from '../../src/domain/timeSpans.js';
import {createDocumentId} from '../factories/documents.js';
import {seedDemoAlbums} from './albums.js';
import {seedDemoAvailability} from './availability.js';
import {seedDemoChat} from './chat.js';
import {seedDemoEvents} from './events.js';
import {seedDemoLibrary} from './library.js';
import {seedDemoNotifications} from './notifications.js';
import {seedDemoTrackers} from './trackers.js';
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
  await seedDemoEvents(demo);
  await seedDemoAvailability(demo);
  await seedDemoTrackers(demo);
  await seedDemoLibrary(demo);
  await seedDemoAlbums(demo);
  await seedDemoChat(demo);
  await seedDemoNotifications(demo);
  return demo;
}
