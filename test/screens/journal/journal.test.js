import {readDocumentsWhere, updateDocument} from '../../../dev/factories/documents.js';
import {seedNote} from '../../../dev/factories/notes.js';
import {seedUser} from '../../../dev/factories/users.js';
import {getSharingFields} from '../../../functions/shared/collections.js';
import {fillField, openTab, pickDateTime, pressControl, screen} from '../../helpers/actions.js';
import {leaveCircle, seedThreeMemberCircle} from '../../helpers/circleCallables.js';
import {launchApp} from '../../helpers/device.jsx';
import {waitUntil} from '../../helpers/waitUntil.js';

async function openJournal(user) {
  await launchApp({user});
  await openTab('Library');
}

async function openNote(user, note) {
  await openJournal(user);
  await pressControl(note.title);
}

async function openNewNote() {
  const user = await seedUser();
  const device = await launchApp({user});
  await pressControl('New note');
  return {user, device};
}

function expectStoredNotes(user, expectedNotes) {
  return waitUntil(async () => {
    const notes = await readDocumentsWhere('notes', 'userId', user.id);
    expect(notes).toHaveLength(expectedNotes.length);
    expect(notes).toEqual(
      expect.arrayContaining(expectedNotes.map(note => expect.objectContaining(note))),
    );
  });
}

test('text typed offline survives a restart and reaches the server once', async () => {
  const {user, device} = await openNewNote();
  device.setOnline(false);
  await fillField('Text', 'Half');
  await fillField('Text', 'Half a thought');

  await device.restartApp();
  await openTab('Library');

  expect(await screen.findByText('Half a thought')).toBeOnTheScreen();
  device.setOnline(true);
  await expectStoredNotes(user, [{body: 'Half a thought', visibility: 'private'}]);
});

test('a new note that is left blank is discarded', async () => {
  await openNewNote();
  await fillField('Text', 'Never mind');
  await fillField('Text', ' ');

  await pressControl('Back');
  await openTab('Library');

  expect(await screen.findByText('A quiet place to write')).toBeOnTheScreen();
});

test('a diary entry starts private although new items default to a circle', async () => {
  const {circle, maya} = await seedThreeMemberCircle();
  await updateDocument(`users/${maya.id}`, {
    defaultVisibility: 'circle',
    defaultCircleId: circle.id,
  });
  await launchApp({user: maya});
  await openTab('Circles');
  await screen.findByText(circle.name);

  await openTab('Library');
  await pressControl('New diary entry');
  await pickDateTime(/^Date/, '2026-03-04');
  await fillField('Text', 'A good day');

  await expectStoredNotes(maya, [{type: 'diary', entryDate: '2026-03-04', visibility: 'private'}]);
});

test("the open editor adopts another device's text", async () => {
  const user = await seedUser();
  const note = await seedNote({owner: user});
  await openNote(user, note);

  await updateDocument(`notes/${note.id}`, {body: 'Knock instead.'});

  expect(await screen.findByDisplayValue('Knock instead.')).toBeOnTheScreen();
});

test('text past the body limit survives a restart and moves to a new note', async () => {
  const {user, device} = await openNewNote();
  const storedBody = 'a'.repeat(100_000);
  await fillField('Text', `${storedBody}The end`);
  await device.restartApp();
  await openTab('Library');

  await pressControl('Too long to sync');
  await pressControl('Move to a new note');

  await expectStoredNotes(user, [{body: storedBody}, {body: 'The end'}]);
});

test('leaving with a title past the limit offers to move the rest into the body', async () => {
  const {user} = await openNewNote();
  await fillField('Text', 'Body');
  await fillField('Title', `${'a'.repeat(80)}rest`);

  await pressControl('Back');
  await pressControl('Move to the text');

  await expectStoredNotes(user, [{title: 'a'.repeat(80), body: 'rest\nBody'}]);
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('Undo restores a deleted note', async () => {
  const user = await seedUser();
  await openNote(user, await seedNote({owner: user, title: 'Recipe'}));
  await pressControl('More options');
  await pressControl('Delete');
  await screen.findByText('A quiet place to write');

  await pressControl('Undo');

  expect(await screen.findByText('Recipe')).toBeOnTheScreen();
});

test('a pinned note gets its own section', async () => {
  const user = await seedUser();
  await openNote(user, await seedNote({owner: user}));

  await pressControl('Pin');
  await pressControl('Back');

  expect(await screen.findByText('Pinned')).toBeOnTheScreen();
});

test('a filter shows only notes of its type', async () => {
  const user = await seedUser();
  await seedNote({owner: user, type: 'idea', title: 'Night train'});
  await seedNote({owner: user, title: 'Recipe'});
  await openJournal(user);
  await screen.findByText('Recipe');

  await pressControl('Ideas', {role: 'radio'});

  expect(await screen.findByText('Night train')).toBeOnTheScreen();
  expect(screen.queryByText('Recipe')).toBeNull();
});

test('keeping a conflict copy removes its mark', async () => {
  const user = await seedUser();
  await seedNote({owner: user, conflictOfId: 'original'});
  await openJournal(user);

  await pressControl('Other version');
  await pressControl('Keep');

  await expectStoredNotes(user, [{conflictOfId: null}]);
});

test('sharing a note stores its circle', async () => {
  const {circle, maya} = await seedThreeMemberCircle();
  await openNote(maya, await seedNote({owner: maya}));

  await pressControl(/^Who can see this/);
  await pressControl(circle.name, {role: 'radio'});
  await pressControl('Save');

  await expectStoredNotes(maya, [getSharingFields(circle.id)]);
});

test("another member's note is read-only", async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();

  await openNote(jonas, await seedNote({owner: maya, circle}));

  expect(await screen.findByText('Written by Maya')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Text')).toBeNull();
});

test('a note that is un-shared while open says that it is gone', async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  const note = await seedNote({owner: maya, circle});
  await openNote(jonas, note);

  await updateDocument(`notes/${note.id}`, getSharingFields(null));

  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
});

test('a former member can edit their shared note only after making it private', async () => {
  const {circle, jonas} = await seedThreeMemberCircle();
  const note = await seedNote({owner: jonas, circle});
  await leaveCircle(jonas, circle);
  await openNote(jonas, note);
  expect(screen.queryByLabelText('Text')).toBeNull();

  await pressControl('Make private');
  await fillField('Text', 'Mine again');

  await expectStoredNotes(jonas, [{visibility: 'private', body: 'Mine again'}]);
});

test('an idea opens a plan request with its title and text', async () => {
  const {maya} = await seedThreeMemberCircle();
  await openNote(
    maya,
    await seedNote({owner: maya, type: 'idea', title: 'Night train', body: 'To the coast'}),
  );

  await pressControl('Turn into a plan');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('To the coast');
  expect(screen.getByDisplayValue('Night train')).toBeOnTheScreen();
});

test('the idea of a user without circles becomes a private event', async () => {
  const user = await seedUser();
  await openNote(
    user,
    await seedNote({owner: user, type: 'idea', title: 'Night train', body: 'To the coast'}),
  );

  await pressControl('Add to my calendar');
  await pressControl('Save event');

  await waitUntil(async () =>
    expect(await readDocumentsWhere('events', 'ownerId', user.id)).toMatchObject([
      {title: 'Night train', note: 'To the coast', visibility: 'private'},
    ]),
  );
});
