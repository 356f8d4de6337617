import sortBy from 'lodash/sortBy.js';
import {createReasonError} from '../../utils/errors.js';
import {hasOccurrences} from '../recurrence.js';
import {computeLastEnd, isRepeating} from '../series.js';
import {truncateSeries} from '../seriesEdits.js';
import {getProperty, getValue, hasKeyword} from './components.js';
import {parseDateText} from './dateValues.js';
import {deriveUid, getSequence} from './entries.js';
import {readContent, readSpan, readTitle} from './eventFields.js';
import {buildLaterPart, canSplitSeries} from './rangeOverrides.js';
import {
  assertExceptionCount,
  isSeriesStart,
  readException,
  readOverriddenStart,
  readRepeatFields,
} from './repeatFields.js';

/** At three bytes a character, this leaves an event below Firestore's document limit of 1 MiB. */
const MAX_EXCEPTIONS_JSON_LENGTH = 280_000;

export function buildSkippedEntry(component, reason) {
  const date = parseDateText(getValue(component, 'dtstart'))?.date ?? null;
  return {title: readTitle(component), date, reason};
}

/** Returns the skipped entry for an error of `createReasonError`, and rethrows any other. */
function describeRefusal(component, error) {
  if (!error.details) {
    throw error;
  }
  return buildSkippedEntry(component, error.details.reason);
}

function assertWellFormed(component) {
  if (component.isMalformed) {
    throw createReasonError('malformed');
  }
}

function readMaster(component, context) {
  assertWellFormed(component);
  if (context.isCancellation || hasKeyword(component, 'status', 'CANCELLED')) {
    throw createReasonError('cancelled');
  }
  const span = readSpan(component, context);
  return {
    ...readContent(component, {...context, allDay: span.allDay}),
    ...span,
    ...readRepeatFields(component, span, context),
  };
}

/** Reads `overrides`, which are sorted newest first. An EXDATE of `series` wins over an override. */
function readOverrides(overrides, series, context) {
  const exceptions = {...series.exceptions};
  const rangeOverrides = [];
  const skippedEntries = [];
  const overriddenStarts = new Set();

  function readOverride(override) {
    assertWellFormed(override);
    const originalStart = readOverriddenStart(override, series, context);
    const isObsolete =
      getSequence(override) < context.sequence && !isSeriesStart(series, originalStart);
    if (isObsolete || overriddenStarts.has(originalStart)) {
      throw createReasonError('superseded');
    }
    overriddenStarts.add(originalStart);
    const exception = readException(override, {series, originalStart}, context);
    const {range} = getProperty(override, 'recurrence-id').parameters;
    if (
      range?.toUpperCase() === 'THISANDFUTURE' &&
      canSplitSeries(series, {originalStart, exception})
    ) {
      rangeOverrides.push({originalStart, exception});
      return;
    }
    if (range) {
      context.adjustments.add('unsupported-range');
    }
    if (!exceptions[originalStart]?.cancelled) {
      exceptions[originalStart] = exception;
    }
  }

  for (const override of overrides) {
    try {
      readOverride(override);
    } catch (error) {
      skippedEntries.push(describeRefusal(override, error));
    }
  }
  return {exceptions, rangeOverrides, skippedEntries};
}

function splitAtRangeOverrides(series, rangeOverrides) {
  const laterParts = [];
  let firstPart = series;
  for (const rangeOverride of sortBy(rangeOverrides, 'originalStart').reverse()) {
    const {originalStart, exception} = rangeOverride;
    const isWholeSeries = originalStart === series.start;
    if (!exception.cancelled) {
      const importUid = isWholeSeries
        ? series.importUid
        : deriveUid(series.importUid, originalStart);
      laterParts.unshift({...buildLaterPart(firstPart, rangeOverride), importUid});
    }
    if (isWholeSeries) {
      return laterParts;
    }
    firstPart = {...firstPart, ...truncateSeries(firstPart, originalStart)};
  }
  return [firstPart, ...laterParts];
}

function toStoredFields(series) {
  const hasExceptions = Object.keys(series.exceptions).length > 0;
  // Exceptions apply only to an event that repeats.
  const rdates = hasExceptions && !isRepeating(series) ? [series.start] : series.rdates;
  const fields = {
    ...series,
    rdates: rdates.length > 0 ? rdates : null,
    exceptions: hasExceptions ? series.exceptions : null,
  };
  return {...fields, lastEnd: isRepeating(fields) ? computeLastEnd(fields) : fields.end};
}

/** RFC 5545 requires an unrecognised CLASS to be treated as PRIVATE. */
function isConfidential(component) {
  return Boolean(getProperty(component, 'class')) && !hasKeyword(component, 'class', 'PUBLIC');
}

function readEntry({importUid, component, overrides}, context) {
  assertExceptionCount(overrides.length);
  const series = {...readMaster(component, context), importUid};
  const {exceptions, rangeOverrides, skippedEntries} = readOverrides(overrides, series, context);
  assertExceptionCount(Object.keys(exceptions).length);
  if (JSON.stringify(exceptions).length > MAX_EXCEPTIONS_JSON_LENGTH) {
    throw createReasonError('too-many-exceptions');
  }
  const events = splitAtRangeOverrides({...series, exceptions}, rangeOverrides)
    .filter(hasOccurrences)
    .map(part => ({
      ...toStoredFields(part),
      isConfidential: [component, ...overrides].some(isConfidential),
      adjustments: [...context.adjustments],
    }));
  if (events.length === 0) {
    throw createReasonError('cancelled');
  }
  return {events, skippedEntries};
}

/** Returns the `{events, skippedEntries}` of one entry of `groupEntries`. */
export function convertEntry(entry, {defaultTitle}) {
  const {importUid, component} = entry;
  try {
    return readEntry(entry, {
      ...component.calendar,
      defaultTitle,
      sequence: getSequence(component),
      adjustments: new Set(),
    });
  } catch (error) {
    return {events: [], skippedEntries: [{...describeRefusal(component, error), importUid}]};
  }
}
