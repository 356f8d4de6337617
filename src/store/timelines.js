// A timeline is a persistent list of one circle's messages in display order: oldest first, and unsent ones last.
import {List} from 'immutable';

export const EMPTY_TIMELINE = List();

/** An unsent message's `sentAt` is from the phone's clock, so it cannot be compared with the server's. */
function compareMessages(first, second) {
  if (first.isUnsent !== second.isUnsent) {
    return first.isUnsent ? 1 : -1;
  }
  if (first.sentAt !== second.sentAt) {
    return first.sentAt - second.sentAt;
  }
  return first.id < second.id ? -1 : 1;
}

/** Sorts only from the earliest changed message on, so that a new message costs the same in a chat of any length. */
function updateTimeline(timeline, removedMessages, addedMessages) {
  const earliestMessage = [...removedMessages, ...addedMessages].reduce((earliest, message) =>
    compareMessages(message, earliest) < 0 ? message : earliest,
  );
  const startIndex =
    timeline.findLastIndex(message => compareMessages(message, earliestMessage) < 0) + 1;
  const removedIds = new Set(removedMessages.map(({id}) => id));
  const laterMessages = timeline
    .slice(startIndex)
    .toArray()
    .filter(({id}) => !removedIds.has(id))
    .concat(addedMessages);
  return timeline.slice(0, startIndex).concat(laterMessages.sort(compareMessages));
}

/** `timelines` maps a circle's ID to its timeline. */
export function updateTimelines(timelines, {removedRecords, addedRecords}) {
  const circleIds = new Set([...removedRecords, ...addedRecords].map(({circleId}) => circleId));
  return timelines.merge(
    [...circleIds].map(circleId => {
      const isInCircle = message => message.circleId === circleId;
      const timeline = updateTimeline(
        timelines.get(circleId, EMPTY_TIMELINE),
        removedRecords.filter(isInCircle),
        addedRecords.filter(isInCircle),
      );
      return [circleId, timeline];
    }),
  );
}
