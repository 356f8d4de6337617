import {fireEvent} from '@testing-library/react-native/pure.js';
import {readDocumentsWhere, updateDocument} from '../../../dev/factories/documents.js';
import {seedList} from '../../../dev/factories/lists.js';
import {getSharingFields} from '../../../functions/shared/collections.js';
import {sortItems} from '../../../src/domain/listOrder.js';
import {
  fillField,
  openCircle,
  openTab,
  pickDateTime,
  pressControl,
  screen,
  waitFor,
} from '../../helpers/actions.js';
import {leaveCircle, seedThreeMemberCircle} from '../../helpers/circleCallables.js';
import {launchApp} from '../../helpers/device.jsx';
import {waitForListeners} from '../../helpers/listeners.js';
import {waitUntil} from '../../helpers/waitUntil.js';

/** Seeds Maya's shared list with her item Milk and Jonas's item Eggs. */
async function seedSharedList({type = 'checklist', ...itemFields} = {}) {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  const items = [
    {text: 'Milk', ...itemFields},
    {text: 'Eggs', author: jonas, ...itemFields},
  ];
  return {circle, maya, jonas, list: await seedList({owner: maya, circle, type, items})};
}

function expectShownItems(expectedTexts, view = screen) {
  return waitFor(() =>
    expect(view.queryAllByRole('checkbox').map(({props}) => props.accessibilityLabel)).toEqual(
      expectedTexts,
    ),
  );
}

async function openList(user, list) {
  const device = await launchApp({user});
  await openTab('Library', device);
  await openTab('Lists', device);
  await pressControl(list.title, device);
  await expectShownItems(
    list.items.map(({text}) => text),
    device.view,
  );
  return device;
}

function expectStoredItems(list, expectedItems) {
  return waitUntil(async () =>
    expect(sortItems(await readDocumentsWhere('listItems', 'listId', list.id))).toMatchObject(
      expectedItems,
    ),
  );
}

function expectStoredLists(user, expectedLists) {
  return waitUntil(async () =>
    expect(await readDocumentsWhere('lists', 'userId', user.id)).toMatchObject(expectedLists),
  );
}

test("a list created in a circle's tab is shared with that circle", async () => {
  const {circle, maya} = await seedThreeMemberCircle();
  await launchApp({user: maya});
  await openCircle(circle.name);
  await openTab('Lists');

  await pressControl('New list');
  await fillField('Title', ' Lisbon ');
  await pressControl('Packing list', {role: 'radio'});
  await pressControl('Create list');

  expect(await screen.findByText('Packing list · shared with Cabin crew')).toBeOnTheScreen();
  await expectStoredLists(maya, [{title: 'Lisbon', circleId: circle.id, boundCircleId: circle.id}]);
});

test('the return key appends the typed item and clears the input', async () => {
  const {jonas, list} = await seedSharedList();
  await openList(jonas, list);

  await fillField('Add an item', 'Tea ');
  fireEvent(screen.getByLabelText('Add an item'), 'submitEditing');

  await expectStoredItems(list, [{}, {}, {text: 'Tea', userId: jonas.id}]);
  expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('');
});

test('pasted lines become items', async () => {
  const {maya, list} = await seedSharedList();
  await openList(maya, list);

  await fillField('Add an item', '- Tea\r\n- Jam\r\n');

  await expectShownItems(['Milk', 'Eggs', 'Tea', 'Jam']);
});

test('a paste with an overlong line stays in the input and names the limit', async () => {
  const {maya, list} = await seedSharedList();
  await openList(maya, list);
  const text = `Tea\n${'a'.repeat(501)}`;

  await fillField('Add an item', text);

  expect(screen.getByText('Item 2 is too long. Use 500 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add an item')).toHaveDisplayValue(text);
});

test("an offline tick of another member's item reaches that member on reconnect", async () => {
  const {maya, jonas, list} = await seedSharedList();
  const mayaDevice = await openList(maya, list);
  const jonasDevice = await openList(jonas, list);
  jonasDevice.setOnline(false);

  await pressControl('Milk', {role: 'checkbox', view: jonasDevice.view});
  expect(jonasDevice.view.getByRole('checkbox', {name: 'Milk'})).toBeChecked();
  jonasDevice.setOnline(true);

  await waitFor(() => expect(mayaDevice.view.getByRole('checkbox', {name: 'Milk'})).toBeChecked());
});

test("closing an item's sheet saves its edited text", async () => {
  const {maya, list} = await seedSharedList();
  await openList(maya, list);

  await pressControl('Milk');
  await fillField('Text', 'Oat milk');
  await pressControl('Close');

  await expectStoredItems(list, [{text: 'Oat milk'}, {text: 'Eggs'}]);
});

test("another member's item cannot be edited", async () => {
  const {maya, list} = await seedSharedList();
  await openList(maya, list);

  await pressControl('Eggs');

  expect(await screen.findByText('Only Jonas can edit this')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Text')).toBeNull();
});

test('an item can be moved without a gesture', async () => {
  const {maya, list} = await seedSharedList();
  await openList(maya, list);

  await pressControl('Eggs');
  await pressControl('Move');
  await pressControl('To the top');

  await expectStoredItems(list, [{text: 'Eggs'}, {text: 'Milk'}]);
});

test('Undo restores a deleted item', async () => {
  const {maya, list} = await seedSharedList();
  await openList(maya, list);
  await pressControl('Eggs');
  await pressControl('Delete');
  await expectShownItems(['Milk']);

  await pressControl('Undo');

  await expectShownItems(['Milk', 'Eggs']);
});

test('clearing removes only the ticked items', async () => {
  const {maya, list} = await seedSharedList();
  await openList(maya, list);
  await pressControl('Eggs', {role: 'checkbox'});

  await pressControl('More options');
  await pressControl('Clear ticked items');

  await waitUntil(async () => {
    const items = await readDocumentsWhere('listItems', 'listId', list.id);
    expect(items.filter(item => !item.deleted)).toMatchObject([{text: 'Milk'}]);
  });
});

test('a reset unticks every item but one that is ticked after it', async () => {
  const {maya, list} = await seedSharedList({type: 'packing', done: true});
  await openList(maya, list);

  await pressControl('More options');
  await pressControl('Untick everything');
  await pressControl('Milk', {role: 'checkbox'});

  await expectStoredItems(list, [{done: true}, {done: false}]);
});

test.each([
  ['Cabin crew', ['Milk', 'Eggs']],
  ['Only me', ['Milk']],
])('a duplicate for "%s" holds %j, unticked', async (audience, expectedTexts) => {
  const {maya, list} = await seedSharedList({type: 'packing', done: true});
  await openList(maya, list);

  await pressControl('More options');
  await pressControl('Duplicate');
  await fillField('Title', 'Next trip');
  await pressControl(audience, {role: 'radio'});
  await pressControl('Create list');

  expect(await screen.findByText(`0 of ${expectedTexts.length}`)).toBeOnTheScreen();
  await expectShownItems(expectedTexts);
});

test("deleting a list that holds other members' items asks first", async () => {
  const {maya, list} = await seedSharedList();
  await openList(maya, list);

  await pressControl('More options');
  await pressControl('Delete list');
  await screen.findByText('The items that others added are deleted with it.');
  await pressControl('Delete');

  await expectStoredLists(maya, [{deleted: true}]);
});

test('a list that is made private closes for members and keeps their items for its owner', async () => {
  const {maya, jonas, list} = await seedSharedList();
  const jonasDevice = await openList(jonas, list);
  const {view} = await openList(maya, list);

  await pressControl('More options', {view});
  await pressControl('Rename or share', {view});
  await pressControl('Only me', {role: 'radio', view});
  await pressControl('Save', {view});

  expect(await jonasDevice.view.findByText('This is no longer here')).toBeOnTheScreen();
  await expectShownItems(['Milk', 'Eggs'], view);
});

test('an owner who leaves the circle can add items only after making the list private', async () => {
  const {circle, maya, list} = await seedSharedList();
  await openList(maya, list);
  await leaveCircle(maya, circle);
  await screen.findByText('Make private');
  expect(screen.queryByLabelText('Add an item')).toBeNull();

  await pressControl('Make private');
  await fillField('Add an item', 'Tea');
  await pressControl('Add');

  await expectStoredItems(list, expect.arrayContaining([expect.objectContaining({text: 'Tea'})]));
});

test("a task that is assigned and due appears on its assignee's Home", async () => {
  const {maya, jonas, list} = await seedSharedList({type: 'tasks'});
  await openList(maya, list);

  await fillField('Add a task', 'Pay the deposit');
  await pressControl('Assign to someone');
  await pressControl('Jonas', {role: 'radio'});
  await pressControl('Due date');
  await pickDateTime('Pick a date', '2020-02-03');
  await pressControl('Add');

  const {view} = await launchApp({user: jonas});
  await expectShownItems(['Pay the deposit'], view);
});

test('Undo reopens a task that was ticked on Home', async () => {
  const {maya} = await seedSharedList({type: 'tasks', dueAt: '2020-02-03'});
  await launchApp({user: maya});
  await pressControl('Milk', {role: 'checkbox'});
  await expectShownItems([]);

  await pressControl('Undo');

  await expectShownItems(['Milk']);
});

test("a member's own task leaves Home when its list is made private", async () => {
  const {jonas, list} = await seedSharedList({type: 'tasks', dueAt: '2020-02-03'});
  await launchApp({user: jonas});
  await expectShownItems(['Eggs']);
  await waitForListeners();

  await updateDocument(`lists/${list.id}`, getSharingFields(null));

  await expectShownItems([]);
});
