// An event stores an IANA zone, so every TZID is mapped to one.
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {WINDOWS_TO_IANA_MAP} from 'windows-iana';
import {HOUR_MS, MINUTE_MS} from '../../../functions/shared/dates.js';
import {getOffsetMs, isValidTimeZone} from '../../../functions/shared/timeZones.js';
import {listRuleDates, parseRule} from '../recurrenceRules.js';
import {getValue, listProperties} from './components.js';
import {MIDNIGHT, parseDateText} from './dateValues.js';

const PRIMARY_TERRITORY = '001';
/** Exporters often give a transition the right date and the wrong hour. */
const TRANSITION_TOLERANCE_MS = 3 * HOUR_MS;
/** Intl accepts some abbreviations with an unexpected meaning: BST is Bangladesh. */
const ABBREVIATION_PATTERN = /^[A-Z]{1,2}[SD]T$/i;

function listWindowsZones() {
  return WINDOWS_TO_IANA_MAP.filter(({territory}) => territory === PRIMARY_TERRITORY).map(
    ({windowsName, iana}) => ({windowsName: windowsName.toLowerCase(), timeZone: iana[0]}),
  );
}

function parseOffsetMs(text) {
  const [, sign, hours, minutes] = /([+-])(\d\d):?(\d\d)/.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

function listSeasonInstantsMs(year) {
  return [Date.parse(`${year}-01-15`), Date.parse(`${year}-07-15`)];
}

/** Accepts a Windows name, or an IANA name after any prefix, as in /mozilla.org/20070129_1/Europe/Berlin. */
function findZoneByName(tzid) {
  const windowsZone = listWindowsZones().find(
    ({windowsName}) => windowsName === tzid.toLowerCase(),
  );
  const suffixes = [-3, -2, -1].map(index => tzid.split('/').slice(index).join('/'));
  return [windowsZone?.timeZone, ...suffixes].find(
    name => !ABBREVIATION_PATTERN.test(name) && isValidTimeZone(name),
  );
}

/** Accepts a Windows label, such as "(UTC+01:00) Amsterdam, Berlin" or "(UTC-05:00) Eastern Time (US & Canada)". */
function findZoneByLabel(tzid, year) {
  const label = tzid.toLowerCase();
  return listWindowsZones().find(({windowsName, timeZone}) => {
    const city = timeZone.split('/').at(-1).replaceAll('_', ' ').toLowerCase();
    const isNamed = [city, windowsName.replace(' standard', '')].some(name =>
      label.includes(` ${name}`),
    );
    if (!isNamed || !isValidTimeZone(timeZone)) {
      return false;
    }
    const offsetsMs = listSeasonInstantsMs(year).map(epochMs => getOffsetMs(epochMs, timeZone));
    return Math.min(...offsetsMs) === parseOffsetMs(label);
  })?.timeZone;
}

/** Reads a STANDARD or DAYLIGHT component. Its `onsetMs` is set if it takes effect during `year`. */
function readObservance(component, year) {
  const {date, time = MIDNIGHT} = parseDateText(getValue(component, 'dtstart')) ?? {};
  const fromMs = parseOffsetMs(getValue(component, 'tzoffsetfrom'));
  const toMs = parseOffsetMs(getValue(component, 'tzoffsetto'));
  if (!date || Number.isNaN(fromMs + toMs)) {
    return null;
  }
  const rule = parseRule(getValue(component, 'rrule'), {date, time: time.slice(0, 5)}, 'UTC');
  const onsetDate = [
    ...(rule ? listRuleDates(rule, `${year}-01-01`, `${year}-12-31`) : []),
    ...listProperties(component, 'rdate').map(({value}) => parseDateText(value)?.date),
    date,
  ].find(candidate => candidate?.startsWith(year));
  const onsetMs = onsetDate && Date.parse(`${onsetDate}T${time}Z`) - fromMs;
  return {name: component.name, date, fromMs, toMs, onsetMs};
}

/** Returns `{epochMs, offsetMs}` samples that characterise the VTIMEZONE `definition` in `year`. */
function listOffsetSamples(definition, year) {
  const observances = definition.children.map(child => readObservance(child, year)).filter(Boolean);
  const newestFirst = sortBy(observances, 'date').reverse();
  // Outlook leaves superseded rules without an end.
  const transitions = uniqBy(
    newestFirst.filter(({onsetMs, fromMs, toMs}) => onsetMs && fromMs !== toMs),
    'name',
  );
  if (transitions.length === 0 && observances.length > 0) {
    return listSeasonInstantsMs(year).map(epochMs => ({epochMs, offsetMs: newestFirst[0].toMs}));
  }
  return transitions.flatMap(({onsetMs, fromMs, toMs}) => [
    {epochMs: onsetMs - TRANSITION_TOLERANCE_MS, offsetMs: fromMs},
    {epochMs: onsetMs + TRANSITION_TOLERANCE_MS, offsetMs: toMs},
  ]);
}

function findZoneByDefinition(definition, year, preferredTimeZone) {
  const samples = definition ? listOffsetSamples(definition, year) : [];
  if (samples.length === 0) {
    return undefined;
  }
  return [preferredTimeZone, ...listWindowsZones().map(({timeZone}) => timeZone)].find(
    timeZone =>
      isValidTimeZone(timeZone) &&
      samples.every(({epochMs, offsetMs}) => getOffsetMs(epochMs, timeZone) === offsetMs),
  );
}

/** Returns the zones of the VCALENDAR `header`. `deviceTimeZone` is the default unless the calendar names its own. */
export function createZoneResolver(header, deviceTimeZone) {
  const defaultTimeZone = findZoneByName(getValue(header, 'x-wr-timezone')) ?? deviceTimeZone;
  const currentYear = String(new Date().getUTCFullYear());
  const definitions = new Map();
  const findNamedZone = memoize(findZoneByName);
  const findCustomZone = memoize(
    (tzid, year) =>
      findZoneByDefinition(definitions.get(tzid), year, defaultTimeZone) ??
      // Outlook describes every year with the current rules.
      findZoneByDefinition(definitions.get(tzid), currentYear, defaultTimeZone) ??
      findZoneByLabel(tzid, year),
    (tzid, year) => `${year} ${tzid}`,
  );

  return {
    defaultTimeZone,
    addDefinition: definition => definitions.set(getValue(definition, 'tzid'), definition),
    /** Returns the IANA zone that `tzid` means on `date`, or undefined. */
    resolveTzid: (tzid, date) =>
      findNamedZone(tzid.trim()) ?? findCustomZone(tzid.trim(), date.slice(0, 4)),
  };
}
