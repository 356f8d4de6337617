// Positions calendar entries: time spans with the `firstDate` and `lastDate` on which they show.
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import {countMinutesBetween, DAY_MINUTES} from '../../functions/shared/dates.js';
import {toWallClock} from '../../functions/shared/timeZones.js';

/** A shorter entry is drawn this long, so that its title fits. */
const MIN_BLOCK_MINUTES = 30;

export function filterEntriesOnDate(entries, date) {
  return entries.filter(({firstDate, lastDate}) => firstDate <= date && lastDate >= date);
}

/** Returns whether `entry` belongs in the all-day row instead of the time grid. */
export function isDayLong(entry) {
  return entry.allDay || countMinutesBetween(entry.start, entry.end) >= DAY_MINUTES;
}

/**
 * Lays `entries` out as bars across the consecutive `dates`. Returns `bars`, each `{entry, laneIndex, firstIndex,
 * lastIndex}`, the `hiddenCounts` of each date, and the `laneCount` in use. A date that overflows `maxLaneCount` leaves
 * the last lane free for its count.
 */
export function layOutBars(entries, dates, maxLaneCount) {
  const extents = entries
    .filter(({firstDate, lastDate}) => firstDate <= dates.at(-1) && lastDate >= dates[0])
    .map(entry => ({
      entry,
      firstIndex: dates.findIndex(date => date >= entry.firstDate),
      lastIndex: dates.findLastIndex(date => date <= entry.lastDate),
    }));

  const laneEnds = [];
  const allBars = sortBy(extents, ['firstIndex', ({lastIndex}) => -lastIndex]).map(extent => ({
    ...extent,
    laneIndex: allocateLane(laneEnds, extent.firstIndex, extent.lastIndex + 1),
  }));

  const countBarsByDate = bars =>
    dates.map(
      (_, index) => bars.filter(bar => bar.firstIndex <= index && bar.lastIndex >= index).length,
    );
  const overflowCounts = countBarsByDate(allBars.filter(bar => bar.laneIndex >= maxLaneCount));
  const [bars, hiddenBars] = partition(allBars, ({laneIndex, firstIndex, lastIndex}) => {
    const hasOverflow = overflowCounts.slice(firstIndex, lastIndex + 1).some(count => count > 0);
    return laneIndex < (hasOverflow ? maxLaneCount - 1 : maxLaneCount);
  });
  return {
    bars,
    hiddenCounts: countBarsByDate(hiddenBars),
    laneCount: Math.min(laneEnds.length, maxLaneCount),
  };
}

/** Returns the index of the first lane that is free at `start`, and records in `laneEnds` that it is taken until `end`. */
function allocateLane(laneEnds, start, end) {
  const freeIndex = laneEnds.findIndex(laneEnd => laneEnd <= start);
  const laneIndex = freeIndex === -1 ? laneEnds.length : freeIndex;
  laneEnds[laneIndex] = end;
  return laneIndex;
}

/** Returns the wall-clock minute of `instant` on `date`, clamped to that day. */
export function getMinuteOfDay(instant, date, timeZone) {
  const wallClock = toWallClock(instant, timeZone);
  if (wallClock.date !== date) {
    return wallClock.date < date ? 0 : DAY_MINUTES;
  }
  const [hour, minute] = wallClock.time.split(':').map(Number);
  return hour * 60 + minute;
}

/**
 * Lays the timed `entries` of `date` out as blocks, each `{entry, startMinute, endMinute, laneIndex, laneCount}`.
 * Blocks that overlap, directly or through others, share the day's width in `laneCount` lanes.
 */
export function layOutBlocks(entries, date, timeZone) {
  const extents = filterEntriesOnDate(entries, date).map(entry => {
    const startMinute = Math.min(
      getMinuteOfDay(entry.start, date, timeZone),
      DAY_MINUTES - MIN_BLOCK_MINUTES,
    );
    const endMinute = Math.max(
      getMinuteOfDay(entry.end, date, timeZone),
      startMinute + MIN_BLOCK_MINUTES,
    );
    return {entry, startMinute, endMinute};
  });

  const clusters = [];
  for (const extent of sortBy(extents, ['startMinute', ({endMinute}) => -endMinute])) {
    if (!clusters.at(-1)?.laneEnds.some(laneEnd => laneEnd > extent.startMinute)) {
      clusters.push({laneEnds: [], blocks: []});
    }
    const {laneEnds, blocks} = clusters.at(-1);
    blocks.push({
      ...extent,
      laneIndex: allocateLane(laneEnds, extent.startMinute, extent.endMinute),
    });
  }
  return clusters.flatMap(({laneEnds, blocks}) =>
    blocks.map(block => ({...block, laneCount: laneEnds.length})),
  );
}
