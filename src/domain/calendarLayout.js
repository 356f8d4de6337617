// Positions calendar entries: time spans with the `firstDate` and `lastDate` on which they show.
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import {countMinutesBetween, DAY_MINUTES} from '../../functions/shared/dates.js';
import {toWallClock} from '../../functions/shared/timeZones.js';

/** A shorter entry is drawn this long, so that its title fits. */
const MIN_BLOCK_MINUTES = 30;
/** With more lanes in a week's column, a line holds only one letter. */
const MAX_CASCADE_LANES = 2;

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

/** Returns `{entry, startMinute, endMinute}` for the timed `entries` of `date`, by start and then longest first. */
function listBlocks(entries, date, timeZone) {
  const blocks = filterEntriesOnDate(entries, date).map(entry => {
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
  return sortBy(blocks, ['startMinute', ({endMinute}) => -endMinute]);
}

/**
 * Splits the sorted `blocks` into clusters that overlap, directly or through others, and adds `laneIndex` and
 * `laneCount` to each block. A block occupies its lane until the minute `getLaneEnd(block)`.
 */
function clusterBlocks(blocks, getLaneEnd) {
  const clusters = [];
  for (const block of blocks) {
    if (!clusters.at(-1)?.laneEnds.some(laneEnd => laneEnd > block.startMinute)) {
      clusters.push({laneEnds: [], members: []});
    }
    const {laneEnds, members} = clusters.at(-1);
    members.push({
      ...block,
      laneIndex: allocateLane(laneEnds, block.startMinute, getLaneEnd(block)),
    });
  }
  return clusters.map(({laneEnds, members}) =>
    members.map(block => ({...block, laneCount: laneEnds.length})),
  );
}

/**
 * Lays the timed `entries` of `date` out as blocks, each `{entry, startMinute, endMinute, laneIndex, laneCount}`.
 * Blocks that overlap share the day's width in `laneCount` lanes.
 */
export function layOutBlocks(entries, date, timeZone) {
  return clusterBlocks(listBlocks(entries, date, timeZone), block => block.endMinute).flat();
}

function getTitleEndMinute(block) {
  return block.startMinute + MIN_BLOCK_MINUTES;
}

function getLastEndMinute(blocks) {
  return Math.max(...blocks.map(block => block.endMinute));
}

/** If `cluster` exceeds MAX_CASCADE_LANES, replaces the blocks from the last lane on with one that counts them. */
function collapseExtraLanes(cluster) {
  if (cluster[0].laneCount <= MAX_CASCADE_LANES) {
    return cluster;
  }
  const laneIndex = MAX_CASCADE_LANES - 1;
  const [blocks, hiddenBlocks] = partition(cluster, block => block.laneIndex < laneIndex);
  const overflowBlock = {
    hiddenCount: hiddenBlocks.length,
    startMinute: hiddenBlocks[0].startMinute,
    endMinute: getLastEndMinute(hiddenBlocks),
    laneIndex,
  };
  return [...blocks, overflowBlock].map(block => ({...block, laneCount: MAX_CASCADE_LANES}));
}

/**
 * `layOutBlocks` for a narrow column, in drawing order. Blocks share the width only if their titles would overlap.
 * Otherwise a later block lies over the earlier ones, and its `depth` is the number of layers beneath it. A block's text
 * is uncovered until `textEndMinute`. A block with `hiddenCount` instead of `entry` stands for those that do not fit.
 */
export function cascadeBlocks(entries, date, timeZone) {
  const blocks = listBlocks(entries, date, timeZone);

  function getTextEndMinute(block) {
    const nextBlock = blocks.find(({startMinute}) => startMinute >= getTitleEndMinute(block));
    return Math.min(block.endMinute, nextBlock?.startMinute ?? DAY_MINUTES);
  }

  const layerEnds = [];
  return clusterBlocks(blocks, getTitleEndMinute).flatMap(cluster => {
    while (layerEnds.at(-1) <= cluster[0].startMinute) {
      layerEnds.pop();
    }
    const depth = layerEnds.length;
    layerEnds.push(getLastEndMinute(cluster));
    return collapseExtraLanes(cluster).map(block => ({
      ...block,
      depth,
      textEndMinute: getTextEndMinute(block),
    }));
  });
}
