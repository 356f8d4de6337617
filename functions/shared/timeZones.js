// The only conversion between instants and wall-clock time. A time is `HH:mm`.
import {DAY_MS, MINUTE_MS, toInstant} from './dates.js';

const formatterCache = new Map();
const offsetCache = new Map();

function getFormatter(timeZone) {
  if (!formatterCache.has(timeZone)) {
    // Hermes on iOS is reliable only for numeric en-US fields.
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    formatterCache.set(timeZone, formatter);
  }
  return formatterCache.get(timeZone);
}

function readOffsetMs(wholeMinuteMs, timeZone) {
  const cacheKey = `${timeZone} ${wholeMinuteMs}`;
  if (!offsetCache.has(cacheKey)) {
    const text = getFormatter(timeZone).format(wholeMinuteMs);
    const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
    const offsetMs = Date.UTC(year, month - 1, day, hour % 24, minute) - wholeMinuteMs;
    if (Number.isNaN(offsetMs)) {
      throw new Error(`cannot read the offset of timeZone "${timeZone}" from "${text}"`);
    }
    offsetCache.set(cacheKey, offsetMs);
  }
  return offsetCache.get(cacheKey);
}

/** Returns the UTC offset of `timeZone` at `epochMs`. Intl is called once a day, except on a transition day. */
export function getOffsetMs(epochMs, timeZone) {
  const dayStartMs = Math.floor(epochMs / DAY_MS) * DAY_MS;
  const dayStartOffsetMs = readOffsetMs(dayStartMs, timeZone);
  if (dayStartOffsetMs === readOffsetMs(dayStartMs + DAY_MS, timeZone)) {
    return dayStartOffsetMs;
  }
  return readOffsetMs(Math.floor(epochMs / MINUTE_MS) * MINUTE_MS, timeZone);
}

export function isValidTimeZone(timeZone) {
  try {
    getFormatter(timeZone);
    return typeof timeZone === 'string';
  } catch {
    return false;
  }
}

/** Returns `timeZone`, or UTC if this runtime does not know it. Another device or the server can know more zones. */
export function getSupportedTimeZone(timeZone) {
  return isValidTimeZone(timeZone) ? timeZone : 'UTC';
}

/** Returns the `{date, time}` that a clock in `timeZone` shows at `instant` (an ISO string or epoch milliseconds). */
export function toWallClock(instant, timeZone) {
  const epochMs = new Date(instant).getTime();
  const shiftedInstant = toInstant(epochMs + getOffsetMs(epochMs, timeZone));
  return {date: shiftedInstant.slice(0, 10), time: shiftedInstant.slice(11, 16)};
}

/**
 * Returns the instant at which a clock in `timeZone` shows `date` and `time`. As in RFC 5545, a repeated time is its
 * first occurrence, and a skipped time takes the offset from before the transition.
 */
export function fromWallClock({date, time}, timeZone) {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  const offsetsMs = [-DAY_MS, DAY_MS].map(shiftMs => getOffsetMs(wallClockMs + shiftMs, timeZone));
  const matchingOffsetMs = offsetsMs.find(
    offsetMs => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return toInstant(wallClockMs - (matchingOffsetMs ?? offsetsMs[0]));
}

export function getDayStartInstant(date, timeZone) {
  return fromWallClock({date, time: '00:00'}, timeZone);
}
