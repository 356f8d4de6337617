import {openTab, pickDateTime} from './actions.js';

/** Selects `date` in the month view, which must be open. */
export function selectCalendarDate(date, options) {
  return pickDateTime(/^[A-Z][a-z]+ \d{4}$/, date, options);
}

export async function openCalendarDate(date, options) {
  await openTab('Calendar', options);
  await selectCalendarDate(date, options);
}
