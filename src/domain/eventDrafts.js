// A draft is what the event form edits: an event's content and time span, with `repeat` settings and `circleId`.
import pick from 'lodash/pick.js';
import {pickChangedFields} from '../utils/objects.js';
import {buildRrule, isCustomRepeat, readRepeatSettings} from './repeatSettings.js';
import {rescheduleSeries} from './seriesEdits.js';
import {pickTimeSpan} from './timeSpans.js';

const SPAN_FIELDS = ['start', 'end', 'allDay'];
const PLACE_FIELDS = ['place', 'lat', 'lng'];

/** Returns the draft of `event`, which needs only a time span. */
export function createDraft(event) {
  return {
    title: event.title ?? '',
    ...pickTimeSpan(event),
    repeat: readRepeatSettings(event),
    circleId: event.circleId ?? null,
    place: event.place ?? null,
    lat: event.lat ?? null,
    lng: event.lng ?? null,
    note: event.note ?? null,
    isFree: event.isFree ?? null,
  };
}

/** Returns the draft of `occurrence` alone, without the repeat settings of its series. */
export function createOccurrenceDraft(occurrence) {
  return createDraft({...occurrence, rrule: null, rdates: null});
}

/** Returns the fields of `draft` that differ from `initialDraft`. A time span or a place is returned whole. */
export function diffDrafts(initialDraft, draft) {
  const changes = pickChangedFields(initialDraft, draft);
  const changedGroups = [SPAN_FIELDS, PLACE_FIELDS].filter(group =>
    group.some(name => name in changes),
  );
  return {...changes, ...pick(draft, changedGroups.flat())};
}

/** Returns the fields to store on `event` for the edits from `initialDraft` to `draft`, with `circleId` as edited. */
export function buildSeriesUpdate(event, initialDraft, draft) {
  const changes = diffDrafts(initialDraft, draft);
  const {start, end, allDay, timeZone, repeat: editedRepeat, ...content} = changes;
  if (!('start' in changes || 'repeat' in changes)) {
    return content;
  }
  // Unedited settings come from `event`, where another device may have changed them since the form opened.
  const repeat = 'repeat' in changes ? editedRepeat : readRepeatSettings(event);
  const repeatFields = isCustomRepeat(repeat)
    ? {rrule: event.rrule ?? null, rdates: event.rdates ?? null}
    : {rrule: buildRrule(repeat, draft), rdates: null};
  return {...content, ...rescheduleSeries(event, {...pickTimeSpan(draft), ...repeatFields})};
}
