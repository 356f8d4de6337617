import isEqual from 'lodash/isEqual.js';
import {getRequestState} from '../../../functions/shared/requests.js';
import {toWallClock} from '../../../functions/shared/timeZones.js';
import {useDateFormatter, useNowMs, useRegion} from '../../context/clock.jsx';
import {getNoteDate} from '../../domain/notes.js';
import {findShownOccurrence} from '../../domain/recurrence.js';
import {isRepeating} from '../../domain/series.js';
import {getSpanDates} from '../../domain/timeSpans.js';
import {useFocusedSelector} from '../../hooks/useFocusedSelector.js';
import {t} from '../../locales/i18n.js';
import {selectMembership} from '../../store/circles.js';
import {selectRecord} from '../../store/records.js';
import {selectRequest} from '../../store/requests.js';
import {NOTE_ICONS} from '../journal/noteTypeOptions.js';
import {LIST_ICONS} from '../lists/listIcons.js';
import {TRACKER_ICONS} from '../trackers/TrackerIcon.jsx';
import {GROUP_ICONS} from './groupIcons.js';

function formatFirstDate(span, {formatter, timeZone}) {
  return formatter.formatRelativeDate(getSpanDates(span, timeZone).firstDate);
}

function presentEvent(entry, context) {
  const event = entry.record;
  const occurrence = findShownOccurrence(event, entry.occurrenceStart, context.today);
  const time = occurrence && !occurrence.allDay && context.formatter.formatTime(occurrence.start);
  return {
    icon: GROUP_ICONS.events,
    captions: [
      occurrence && formatFirstDate(occurrence, context),
      isRepeating(event) ? t('search.repeats') : time,
    ],
    route: {
      name: 'EventDetail',
      params: {eventId: event.id, occurrenceStart: occurrence?.originalStart},
    },
  };
}

function presentRequest(record, context) {
  const request = selectRequest(context.state, record.id, context.nowMs) ?? record;
  return {
    icon: GROUP_ICONS.requests,
    captions: [
      formatFirstDate(request.currentProposal, context),
      t(`requests.state.${getRequestState(request, context.nowMs)}`),
    ],
    route: {name: 'RequestDetail', params: {requestId: request.id}},
  };
}

function presentNote(note, {formatter, timeZone}) {
  return {
    icon: NOTE_ICONS[note.type],
    captions: [
      formatter.formatRelativeDate(getNoteDate(note, timeZone)),
      t(`journal.types.${note.type}`),
    ],
    route: {name: 'NoteEditor', params: {noteId: note.id}},
  };
}

function presentList(list) {
  return {
    icon: LIST_ICONS[list.type],
    captions: [t(`lists.types.${list.type}`)],
    route: {name: 'ListDetail', params: {listId: list.id}},
  };
}

function presentListItem(item, {state}) {
  const list = selectRecord(state, 'lists', item.listId);
  return {
    icon: GROUP_ICONS.lists,
    captions: [list && t('search.inParent', {title: list.title}), item.done && t('search.done')],
    circleId: list?.circleId,
    route: {name: 'ListDetail', params: {listId: item.listId, itemId: item.id}},
  };
}

function presentTracker(tracker) {
  return {
    icon: TRACKER_ICONS[tracker.icon] ?? GROUP_ICONS.trackers,
    color: tracker.color,
    captions: [t(`trackers.kinds.${tracker.kind}`), tracker.archived && t('search.archived')],
    route: {name: 'TrackerDetail', params: {trackerId: tracker.id}},
  };
}

function presentAlbum(album) {
  return {
    icon: GROUP_ICONS.albums,
    captions: [t(`albums.${album.kind}.name`)],
    route: {name: 'AlbumDetail', params: {albumId: album.id}},
  };
}

function presentMediaItem(item, {state}) {
  const album = selectRecord(state, 'albums', item.albumId);
  return {
    icon: GROUP_ICONS.albums,
    captions: [album && t('search.inParent', {title: album.title})],
    circleId: album?.circleId,
    route: {name: 'ImageViewer', params: {collection: 'mediaItems', id: item.id}},
  };
}

function presentMessage({id, circleId, senderId, sentAt}, {state, formatter, timeZone}) {
  const senderName =
    selectMembership(state, circleId, senderId)?.displayName ?? t('common.formerMember');
  return {
    icon: GROUP_ICONS.messages,
    captions: [
      senderId === state.userId ? t('common.you') : senderName,
      formatter.formatRelativeDate(toWallClock(sentAt, timeZone).date),
    ],
    route: {
      name: 'CircleDetail',
      params: {circleId, screen: 'CircleChat', params: {messageId: id}},
    },
  };
}

function presentEntry(entry, context) {
  switch (entry.collection) {
    case 'events':
      return presentEvent(entry, context);
    case 'planRequests':
      return presentRequest(entry.record, context);
    case 'notes':
      return presentNote(entry.record, context);
    case 'lists':
      return presentList(entry.record);
    case 'listItems':
      return presentListItem(entry.record, context);
    case 'trackers':
      return presentTracker(entry.record);
    case 'albums':
      return presentAlbum(entry.record);
    case 'mediaItems':
      return presentMediaItem(entry.record, context);
    case 'messages':
      return presentMessage(entry.record, context);
    default:
      throw new Error(`collection "${entry.collection}" has no search result row`);
  }
}

/** Returns the `{icon, color?, captions, circleId, route}` of a search entry's row. A caption can be falsy. */
export function useResultPresentation(entry) {
  const {today, timeZone} = useRegion();
  const formatter = useDateFormatter();
  const nowMs = useNowMs();
  const presentation = useFocusedSelector(
    state => presentEntry(entry, {state, formatter, nowMs, timeZone, today}),
    isEqual,
  );
  return {circleId: entry.record.circleId, ...presentation};
}
