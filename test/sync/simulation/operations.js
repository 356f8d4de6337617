// The random operations of the simulation. Each receives `{simulation, device, choose, marker}`: `choose` picks from a
// list with the operation's random number, and `marker` is text that no other operation writes.
import {updateDocument} from '../../../dev/factories/documents.js';
import {buildEvent} from '../../../dev/factories/events.js';
import {
  getMembershipId,
  getSharingFields,
  OWNER_FIELDS,
} from '../../../functions/shared/collections.js';
import {addMinutes} from '../../../functions/shared/dates.js';
import {buildNoteFields} from '../../helpers/syncedDevice.js';

export const SIMULATED_COLLECTIONS = ['events', 'notes'];

// Few documents make concurrent edits of one document likely.
const MAX_OWN_RECORD_COUNT = 10;

function listOwnTargets(device, collections = SIMULATED_COLLECTIONS) {
  return collections.flatMap(collection =>
    device
      .listRecords(collection)
      .filter(record => record[OWNER_FIELDS[collection]] === device.user.id && !record.conflictOfId)
      .map(record => ({collection, record})),
  );
}

function logEdits({simulation, device}, collection, id, fields) {
  const {fieldUpdatedAt} = device.getRecord(collection, id);
  for (const [field, value] of Object.entries(fields)) {
    simulation.edits.push({
      path: `${collection}/${id}`,
      field,
      value,
      editTime: fieldUpdatedAt[field],
    });
  }
}

function editOwnRecord(context, collections, buildFields) {
  const target = context.choose(listOwnTargets(context.device, collections));
  if (target) {
    const fields = buildFields(target.record);
    context.device.session.updateRecord(target.collection, target.record.id, fields);
    logEdits(context, target.collection, target.record.id, fields);
  }
}

function createRecord(context) {
  const {device, choose, marker} = context;
  if (listOwnTargets(device).length < MAX_OWN_RECORD_COUNT) {
    const collection = choose(SIMULATED_COLLECTIONS);
    const fields =
      collection === 'events' ? buildEvent({owner: device.user}) : buildNoteFields({body: marker});
    logEdits(context, collection, device.session.createRecord(collection, fields), fields);
  }
}

function editTitle(context) {
  editOwnRecord(context, SIMULATED_COLLECTIONS, () => ({title: context.marker}));
}

function appendToBody(context) {
  editOwnRecord(context, ['notes'], note => ({body: `${note.body} ${context.marker}`}));
}

function moveEvent(context) {
  editOwnRecord(context, ['events'], event => {
    const start = addMinutes(event.start, context.choose([90, 180, 600]));
    const end = addMinutes(start, 60);
    return {start, end, lastEnd: end};
  });
}

function toggleSharing(context) {
  editOwnRecord(context, SIMULATED_COLLECTIONS, record =>
    getSharingFields(record.circleId ? null : context.simulation.circle.id),
  );
}

function deleteRecord({simulation, device, choose}) {
  const target = choose(listOwnTargets(device));
  if (target) {
    device.session.deleteRecord(target.collection, target.record.id);
    simulation.deletedPaths.add(`${target.collection}/${target.record.id}`);
  }
}

async function toggleMembership({simulation}) {
  simulation.isMemberActive = !simulation.isMemberActive;
  const membershipId = getMembershipId(simulation.circle.id, simulation.member.id);
  await updateDocument(`memberships/${membershipId}`, {
    status: simulation.isMemberActive ? 'active' : 'removed',
  });
}

export const WEIGHTED_OPERATIONS = [
  {weight: 10, run: createRecord},
  {weight: 20, run: editTitle},
  {weight: 20, run: appendToBody},
  {weight: 12, run: moveEvent},
  {weight: 14, run: toggleSharing},
  {weight: 3, run: deleteRecord},
  {weight: 2, run: toggleMembership},
  {weight: 4, run: ({device}) => device.setOnline(false)},
  {weight: 10, run: ({device}) => device.setOnline(true)},
  {weight: 3, run: ({device}) => device.isOnline && device.proxy.setMode('responses-lost')},
  {weight: 2, run: ({device}) => device.restartApp()},
];
