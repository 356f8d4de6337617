import {INSTANT, LATER_INSTANT, PRIVATE} from './fixtures.js';

/** Every optional field that a confirmed plan's event can have. */
export const OPTIONAL_PLAN_FIELDS = {
  place: 'Harbour',
  lat: 53.54,
  lng: 9.98,
  note: 'Bring a coat',
  isFree: false,
  fieldUpdatedAt: {note: 1},
};

export function buildEvent(ownerId) {
  return {
    ownerId,
    ...PRIVATE,
    title: 'Dinner',
    start: INSTANT,
    end: LATER_INSTANT,
    allDay: false,
    timeZone: 'Europe/Berlin',
    lastEnd: LATER_INSTANT,
  };
}
