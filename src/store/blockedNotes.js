import {weakMapMemoize} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy.js';
import {getAuthoredNoteKeys, getNoteKey} from '../../functions/shared/blockedNotes.js';

export function findBlockedNoteKeys(proposals, requests, blockedUserIds) {
  // A request can reach the device before the document of its current proposal.
  const currentProposals = requests.map(({id, currentProposal}) => ({
    ...currentProposal,
    requestId: id,
  }));
  return getAuthoredNoteKeys(
    [...sortBy(proposals, 'createdAt'), ...currentProposals],
    blockedUserIds,
  );
}

// Memoised, so that a selector returns the same record on each call.
const omitNote = weakMapMemoize(record => ({...record, note: null}));
const omitRequestNote = weakMapMemoize(request => ({
  ...request,
  currentProposal: {...request.currentProposal, note: null},
}));

/** Returns `record`, without its copy of a proposal's note if that is one of `blockedNoteKeys`. */
export function omitBlockedNote(collection, record, blockedNoteKeys) {
  if (blockedNoteKeys.size === 0) {
    return record;
  }
  const isBlocked = (requestId, note) => blockedNoteKeys.has(getNoteKey({requestId, note}));
  if (collection === 'events' && isBlocked(record.sourceRequestId, record.note)) {
    return omitNote(record);
  }
  if (collection === 'proposals' && isBlocked(record.requestId, record.note)) {
    return omitNote(record);
  }
  if (collection === 'planRequests' && isBlocked(record.id, record.currentProposal.note)) {
    return omitRequestNote(record);
  }
  return record;
}
