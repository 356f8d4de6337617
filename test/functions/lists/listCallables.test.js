import {readDocument, seedDocument, updateDocument} from '../../../dev/factories/documents.js';
import {seedList} from '../../../dev/factories/lists.js';
import {seedUser} from '../../../dev/factories/users.js';
import {getMembershipId, getSharingFields} from '../../../functions/shared/collections.js';
import {callAs, getRefusalReason, seedThreeMemberCircle} from '../../helpers/circleCallables.js';
import {waitUntil} from '../../helpers/waitUntil.js';

const STORED_EDIT_TIME_MS = 2_000;

const readItem = item => readDocument(`listItems/${item.id}`);

/** Seeds Maya's shared list with one item of Priya's. */
async function seedSharedItem(itemFields) {
  const members = await seedThreeMemberCircle();
  const fieldUpdatedAt = {done: STORED_EDIT_TIME_MS, order: STORED_EDIT_TIME_MS};
  const list = await seedList({
    owner: members.maya,
    circle: members.circle,
    items: [{author: members.priya, done: true, fieldUpdatedAt, ...itemFields}],
  });
  return {...members, list, item: await readItem(list.items[0])};
}

function endMembership(circle, user) {
  return updateDocument(`memberships/${getMembershipId(circle.id, user.id)}`, {status: 'left'});
}

describe.each([
  ['setListItemDone', item => ({itemId: item.id, done: false}), {done: false}],
  ['removeListItems', item => ({itemIds: [item.id]}), {deleted: true}],
  ['reorderListItems', item => ({items: [{id: item.id, order: -7}]}), {order: -7}],
  ['resetList', () => ({}), {done: false}],
])('%s', (name, buildInput, expectedFields) => {
  function sendCall(user, list, item, editTimeMs = STORED_EDIT_TIME_MS + 1) {
    return callAs(user, name, {listId: list.id, editTimeMs, ...buildInput(item)});
  }

  test("changes another member's item", async () => {
    const {jonas, priya, list, item} = await seedSharedItem();

    await sendCall(jonas, list, item);

    expect(await readItem(item)).toMatchObject({...expectedFields, userId: priya.id});
  });

  test('writes nothing on a replay', async () => {
    const {jonas, list, item} = await seedSharedItem();
    await sendCall(jonas, list, item);
    const changedItem = await readItem(item);

    await sendCall(jonas, list, item);

    expect(await readItem(item)).toEqual(changedItem);
  });

  test('loses to a newer edit', async () => {
    const {jonas, list, item} = await seedSharedItem();

    await sendCall(jonas, list, item, STORED_EDIT_TIME_MS - 1);

    expect(await readItem(item)).toEqual(item);
  });

  test('leaves a tombstone unchanged', async () => {
    const {jonas, list, item} = await seedSharedItem({deleted: true});

    await sendCall(jonas, list, item);

    expect(await readItem(item)).toEqual(item);
  });

  test('ignores an item of another list', async () => {
    const {item} = await seedSharedItem();
    const nonMember = await seedUser();

    await sendCall(nonMember, await seedList({owner: nonMember}), item);

    expect(await readItem(item)).toEqual(item);
  });

  test('refuses the owner of a shared list who has left its circle', async () => {
    const {circle, maya, list, item} = await seedSharedItem();
    await endMembership(circle, maya);

    expect(await getRefusalReason(sendCall(maya, list, item))).toBe('list-unavailable');
  });

  test('refuses a member once the list is private', async () => {
    const {jonas, list, item} = await seedSharedItem();
    await updateDocument(`lists/${list.id}`, getSharingFields(null));

    expect(await getRefusalReason(sendCall(jonas, list, item))).toBe('list-unavailable');
  });

  test("ignores a member's item in the private list of an owner who has left", async () => {
    const {circle, maya, list, item} = await seedSharedItem();
    await endMembership(circle, maya);
    await updateDocument(`lists/${list.id}`, getSharingFields(null));

    await sendCall(maya, list, item);

    expect(await readItem(item)).toEqual(item);
  });
});

test('a tick from before a reset loses, although it arrives after it', async () => {
  const {maya, jonas, list, item} = await seedSharedItem({done: false});
  await callAs(maya, 'resetList', {listId: list.id, editTimeMs: 4_000});

  await callAs(jonas, 'setListItemDone', {
    listId: list.id,
    itemId: item.id,
    done: true,
    editTimeMs: 3_000,
  });

  expect((await readItem(item)).done).toBe(false);
});

test('removeListItems names its limit when it refuses 501 items', async () => {
  const {jonas, list, item} = await seedSharedItem();

  const removal = callAs(jonas, 'removeListItems', {
    listId: list.id,
    itemIds: Array(501).fill(item.id),
    editTimeMs: 3_000,
  });

  await expect(removal).rejects.toMatchObject({details: {reason: 'invalid-input', max: 500}});
});

test("deleting a list deletes every member's items", async () => {
  const {maya, list, item} = await seedSharedItem();

  await seedDocument('lists', {id: list.id, userId: maya.id, deleted: true});

  await waitUntil(async () => expect((await readItem(item)).deleted).toBe(true));
});
