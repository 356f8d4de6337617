import {FieldValue} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import {firestore} from '../common/admin.js';
import {addUpdatedAt, toRecord} from '../common/documents.js';
import {getRequestRef} from '../requests/requestDocuments.js';
import {getAuthoredNoteKeys, getNoteKey} from '../shared/blockedNotes.js';
import {writeAnonymousTombstone} from './anonymousTombstones.js';

const CLEARED_PROPOSAL_FIELDS = {place: null, lat: null, lng: null, note: null};

function isOtherMembersPlan(request, userId) {
  return request.state !== 'cancelled' && request.attendeeIds.some(id => id !== userId);
}

/** The user's text stays in a proposal only if other members have agreed to it or are being asked to. */
function isProposalInUse(proposalId, {request, userId}) {
  return (
    (proposalId === request.confirmedProposalId && isOtherMembersPlan(request, userId)) ||
    (proposalId === request.currentProposalId && request.state === 'open')
  );
}

function anonymizeProposal(proposal, proposalId, context) {
  if (proposal.authorId !== context.userId) {
    return proposal;
  }
  const clearedFields = isProposalInUse(proposalId, context) ? {} : CLEARED_PROPOSAL_FIELDS;
  return {...proposal, authorId: context.anonymousId, ...clearedFields};
}

/** Removes the user's notes from the other members' proposals that repeat them. */
async function clearRepeatedNotes(transaction, requestRef, userId) {
  const [requestSnapshot, {docs: proposals}] = await Promise.all([
    transaction.get(requestRef),
    transaction.get(requestRef.collection('proposals').orderBy('createdAt')),
  ]);
  const request = toRecord(requestSnapshot);
  const noteKeys = getAuthoredNoteKeys(
    proposals.map(proposal => proposal.data()),
    new Set([userId]),
  );
  const repeatingProposals = proposals
    .filter(proposal => proposal.get('authorId') !== userId)
    .filter(proposal => noteKeys.has(getNoteKey(proposal.data())))
    .filter(proposal => !request || !isProposalInUse(proposal.id, {request, userId}));
  for (const proposal of repeatingProposals) {
    transaction.update(proposal.ref, addUpdatedAt({note: null}));
    if (proposal.id === request?.currentProposalId) {
      transaction.update(requestRef, addUpdatedAt({'currentProposal.note': null}));
    }
  }
}

function isNamedInRequest(request, userId) {
  return [
    request.creatorId,
    request.currentProposal.authorId,
    request.lastAction.userId,
    ...request.inviteeIds,
    ...request.attendeeIds,
    ...Object.keys(request.answers),
  ].includes(userId);
}

function buildAnonymousRequestFields(context) {
  const {request, userId, anonymousId} = context;
  const replaceId = id => (id === userId ? anonymousId : id);
  const answers = Object.entries(request.answers).map(([id, answer]) => [replaceId(id), answer]);
  return {
    creatorId: replaceId(request.creatorId),
    inviteeIds: request.inviteeIds.map(replaceId),
    attendeeIds: request.attendeeIds.filter(id => id !== userId),
    answers: Object.fromEntries(answers),
    currentProposal: anonymizeProposal(request.currentProposal, request.currentProposalId, context),
    lastAction: {...request.lastAction, userId: replaceId(request.lastAction.userId ?? null)},
    anonymizedAt: FieldValue.serverTimestamp(),
  };
}

async function anonymizeRequest(transaction, requestRef, userId) {
  const [requestSnapshot, proposals, responses] = await Promise.all([
    transaction.get(requestRef),
    transaction.get(requestRef.collection('proposals').where('authorId', '==', userId)),
    transaction.get(requestRef.collection('responses').where('userId', '==', userId)),
  ]);
  const request = toRecord(requestSnapshot);
  const writeTombstones = (snapshots, queryField) =>
    snapshots.forEach(snapshot => writeAnonymousTombstone(transaction, snapshot, queryField));

  writeTombstones(responses.docs, 'circleId');
  if (!request) {
    writeTombstones(proposals.docs, 'circleId');
    return;
  }
  if (request.creatorId === userId && !isOtherMembersPlan(request, userId)) {
    writeTombstones([requestSnapshot, ...proposals.docs], 'circleId');
    return;
  }
  // A new ID for each request, so that the user's requests cannot be linked to each other.
  const context = {request, userId, anonymousId: randomUUID()};
  for (const proposal of proposals.docs) {
    const fields = anonymizeProposal(proposal.data(), proposal.id, context);
    transaction.set(proposal.ref, addUpdatedAt(fields));
  }
  if (isNamedInRequest(request, userId)) {
    transaction.update(requestRef, addUpdatedAt(buildAnonymousRequestFields(context)));
  }
}

/** A request drops a participant who leaves, so their proposals and responses are looked up too. */
async function findRequestIds(userId, circleIds) {
  const histories = await Promise.all([
    firestore
      .collectionGroup('proposals')
      .where('authorId', '==', userId)
      .select('requestId')
      .get(),
    firestore.collectionGroup('responses').where('userId', '==', userId).select('requestId').get(),
  ]);
  const requestIds = new Set(histories.flatMap(({docs}) => docs.map(doc => doc.get('requestId'))));
  for (const circleId of circleIds) {
    const {docs} = await firestore
      .collection('planRequests')
      .where('circleId', '==', circleId)
      .get();
    docs
      .map(toRecord)
      .filter(request => request && isNamedInRequest(request, userId))
      .forEach(request => requestIds.add(request.id));
  }
  return requestIds;
}

/** Removes `userId` and their text from the requests of `circleIds`, and keeps the plans that others attend. */
export async function anonymizeRequests(userId, circleIds) {
  for (const requestId of await findRequestIds(userId, circleIds)) {
    const requestRef = getRequestRef(requestId);
    await firestore.runTransaction(transaction =>
      clearRepeatedNotes(transaction, requestRef, userId),
    );
    await firestore.runTransaction(transaction =>
      anonymizeRequest(transaction, requestRef, userId),
    );
  }
}
