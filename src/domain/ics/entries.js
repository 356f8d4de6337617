// An entry is `{importUid, component, overrides}`: one event of the file, with the VEVENTs that change its occurrences.
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {MAX_IMPORT_UID_LENGTH} from '../../../functions/shared/limits.js';
import {getProperty, getValue} from './components.js';

/** Returns a UID that depends only on `parts`. It is a hash, because a circle can read a shared event's UID. */
export function deriveUid(...parts) {
  return bytesToHex(sha256(utf8ToBytes(parts.join('\n')))).slice(0, 32);
}

export function getSequence(component) {
  return Number(getValue(component, 'sequence')) || 0;
}

function sortNewestFirst(components) {
  return sortBy(components, [
    getSequence,
    component => getValue(component, 'last-modified'),
  ]).reverse();
}

function getFingerprint(component) {
  return ['dtstart', 'summary', 'location'].map(name => getValue(component, name)).join('\n');
}

/** Returns the UID of `component`, or a derived one if that is missing or too long to store. */
export function readUid(component) {
  const uid = getValue(component, 'uid');
  return uid && uid.length <= MAX_IMPORT_UID_LENGTH
    ? uid
    : deriveUid(uid || getFingerprint(component));
}

/** Returns the `entries` that the `components` with one `uid` describe, and the `supersededComponents` among them. */
export function groupEntries(uid, components) {
  const [overrides, masters] = partition(sortNewestFirst(components), component =>
    getProperty(component, 'recurrence-id'),
  );
  // An invitation to single occurrences comes without their series.
  const hasSeries = masters.length > 0;
  const candidates = hasSeries ? masters : overrides;
  const getIdentity = hasSeries ? getFingerprint : override => getValue(override, 'recurrence-id');
  // Some generators give unrelated events one UID, so only a higher SEQUENCE replaces a different event.
  const currentComponents = new Set(
    uniqBy(candidates, getIdentity).filter(
      component => !hasSeries || getSequence(component) === getSequence(masters[0]),
    ),
  );
  const isUidUnique = hasSeries && currentComponents.size === 1;
  return {
    entries: [...currentComponents].reverse().map((component, index) => ({
      importUid: isUidUnique ? uid : deriveUid(uid, getIdentity(component)),
      component,
      overrides: hasSeries && index === 0 ? overrides : [],
    })),
    supersededComponents: candidates.filter(component => !currentComponents.has(component)),
  };
}
