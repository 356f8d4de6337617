import partition from 'lodash/partition.js';

/** Puts the events that have not ended before the past ones, each nearest to `today` first. */
function sortByRelevance(events, today) {
  const sortedEvents = [...events].sort((first, second) => (first.start < second.start ? -1 : 1));
  const [upcomingEvents, pastEvents] = partition(sortedEvents, ({lastEnd}) => lastEnd > today);
  return [...upcomingEvents, ...pastEvents.reverse()];
}

/** Returns the non-empty lists of a preview as `{name, items}`. An adjusted event is also a new or an updated one. */
export function listPreviewGroups({additions, updates, skippedEntries}, today) {
  const newEvents = sortByRelevance(additions, today);
  const updatedEvents = sortByRelevance(updates, today);
  const adjustedEvents = [...newEvents, ...updatedEvents].filter(
    ({adjustments}) => adjustments.length > 0,
  );
  return [
    {name: 'new', items: newEvents},
    {name: 'updated', items: updatedEvents},
    {name: 'adjusted', items: adjustedEvents},
    {name: 'skipped', items: skippedEntries},
  ].filter(({items}) => items.length > 0);
}
