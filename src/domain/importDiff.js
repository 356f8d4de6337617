import {getEventUid, listEventProperties} from './icsExport.js';
import {readSeries} from './series.js';

function hasSameContent(storedEvent, event) {
  return (
    Boolean(readSeries(storedEvent)) &&
    JSON.stringify(listEventProperties(storedEvent)) === JSON.stringify(listEventProperties(event))
  );
}

/** Returns why the security rules would refuse an update of `storedEvent`, or null. */
function getReadOnlyReason({sourceRequestId, circleId}, activeCircleIds) {
  if (sourceRequestId) {
    return 'confirmed-plan';
  }
  return circleId && !activeCircleIds.includes(circleId) ? 'former-circle' : null;
}

/**
 * Compares a parsed file with the user's `ownEvents` by UID, in steps. Returns `{additions, updates, unchangedCount,
 * skippedEntries}`. An addition is an event of the file, and an update also has the stored `id` and `circleId`.
 */
export function* diffImportInSteps({events, skippedEntries}, {ownEvents, activeCircleIds}) {
  const storedEvents = new Map(ownEvents.map(event => [getEventUid(event), event]));
  const diff = {
    additions: [],
    updates: [],
    unchangedCount: 0,
    skippedEntries: skippedEntries.map(entry =>
      entry.reason === 'cancelled' && storedEvents.has(entry.importUid)
        ? {...entry, reason: 'cancelled-after-import'}
        : entry,
    ),
  };

  for (const [index, event] of events.entries()) {
    const storedEvent = storedEvents.get(event.importUid);
    const reason = storedEvent && getReadOnlyReason(storedEvent, activeCircleIds);
    if (!storedEvent) {
      diff.additions.push(event);
    } else if (hasSameContent(storedEvent, event)) {
      diff.unchangedCount += 1;
    } else if (reason) {
      diff.skippedEntries.push({
        title: event.title,
        date: readSeries(event).wallClock.date,
        reason,
      });
    } else {
      diff.updates.push({...event, id: storedEvent.id, circleId: storedEvent.circleId ?? null});
    }
    yield index / events.length;
  }
  return diff;
}

/** Returns who will see `event`, an addition or an update, if the user chooses `chosenCircleId` for the import. */
export function getImportedCircleId(event, chosenCircleId) {
  if (event.id) {
    return event.circleId;
  }
  return event.isConfidential ? null : chosenCircleId;
}
