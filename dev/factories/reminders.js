import {addMinutes} from '../../functions/shared/dates.js';
import {seedDocument} from './documents.js';

/** Returns a reminder document. By default it fires once, at `fireAt`. */
export function buildReminder({user, target, ...fields}) {
  return {userId: user.id, targetId: target.id, repeat: 'none', delivered: false, ...fields};
}

export function buildEventReminder({user, event, offsetMinutes = 60}) {
  const fireAt = addMinutes(event.start, -offsetMinutes);
  return buildReminder({user, target: event, targetType: 'event', offsetMinutes, fireAt});
}

export function seedReminder(options) {
  return seedDocument('reminders', buildReminder(options));
}

export function seedEventReminder(options) {
  return seedDocument('reminders', buildEventReminder(options));
}
