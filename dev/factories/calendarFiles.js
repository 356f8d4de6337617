import {DAY_MS, HOUR_MS, toInstant} from '../../functions/shared/dates.js';
import {formatDateText} from '../../src/domain/ics/dateValues.js';

const EVENT_INTERVAL_MS = 7 * HOUR_MS;
const SERIES_INTERVAL = 20;
const RULES = [
  'FREQ=WEEKLY;COUNT=12',
  'FREQ=YEARLY',
  'FREQ=DAILY;COUNT=10',
  'FREQ=MONTHLY;COUNT=24',
];
const TZIDS = ['Europe/Berlin', 'Pacific Standard Time', 'Asia/Tokyo'];

/** Returns the text of a component. Each of `lines` is a content line or the text of a subcomponent. */
export function buildComponentText(name, ...lines) {
  return [`BEGIN:${name}`, ...lines.flat(), `END:${name}`].join('\r\n');
}

export function buildEventText(...lines) {
  return buildComponentText('VEVENT', ...lines);
}

export function buildCalendarText(...lines) {
  return `${buildComponentText('VCALENDAR', 'VERSION:2.0', ...lines)}\r\n`;
}

/** Returns a calendar whose `eventCount` events go back in time from 60 days ahead. One in twenty repeats. */
export function buildHistoryText(eventCount) {
  const lastStartMs = Math.floor(Date.now() / DAY_MS + 60) * DAY_MS;
  const eventTexts = Array.from({length: eventCount}, (_, index) => {
    const startMs = lastStartMs - index * EVENT_INTERVAL_MS;
    const formatTime = epochMs =>
      `TZID=${TZIDS[index % TZIDS.length]}:${formatDateText(toInstant(epochMs).slice(0, 19))}`;
    const repeatLines =
      index % SERIES_INTERVAL === 0
        ? [
            `RRULE:${RULES[(index / SERIES_INTERVAL) % RULES.length]}`,
            `EXDATE;${formatTime(startMs + 7 * DAY_MS)}`,
          ]
        : [];
    return buildEventText(
      `UID:${index}@example.com`,
      `SUMMARY:Imported event ${index}`,
      `DTSTART;${formatTime(startMs)}`,
      `DTEND;${formatTime(startMs + HOUR_MS)}`,
      repeatLines,
      'LOCATION:Market Street 12\\, second floor',
      `DESCRIPTION:${'Bring the documents from last time.\\n\r\n '.repeat(4)}`,
      'ATTENDEE;CN=Jonas;PARTSTAT=ACCEPTED:mailto:jonas@example.com',
      buildComponentText('VALARM', 'ACTION:DISPLAY', 'TRIGGER:-PT10M'),
    );
  });
  return buildCalendarText(eventTexts);
}
