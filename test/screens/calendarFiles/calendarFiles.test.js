import {strFromU8, strToU8} from 'fflate';
import {
  buildCalendarText,
  buildComponentText,
  buildEventText,
} from '../../../dev/factories/calendarFiles.js';
import {seedCircle} from '../../../dev/factories/circles.js';
import {seedEvent} from '../../../dev/factories/events.js';
import {seedUser} from '../../../dev/factories/users.js';
import {firestore} from '../../../functions/common/admin.js';
import {MAX_IMPORT_BYTES} from '../../../functions/shared/limits.js';
import {parseIcsCalendar} from '../../../src/domain/icsImport.js';
import {openSetting} from '../../helpers/account.js';
import {openTab, pressControl, screen, waitFor} from '../../helpers/actions.js';
import {launchApp} from '../../helpers/device.jsx';
import {readSharedZip, startExport} from '../../helpers/exports.js';

function buildEntry(uid, title, ...lines) {
  return buildEventText(
    `UID:${uid}`,
    `SUMMARY:${title}`,
    'DTSTART:20270310T090000Z',
    'DURATION:PT1H',
    lines,
  );
}

async function openImport(user) {
  const device = await launchApp({user});
  await openSetting(/^Import a calendar/);
  return device;
}

function chooseFile({platform}, file) {
  platform.documentPicker.setNextResult({status: 'success', name: 'Personal.ics', ...file});
  return pressControl('Choose a file');
}

function chooseCalendar(device, ...entries) {
  return chooseFile(device, {bytes: strToU8(buildCalendarText(entries))});
}

/** Ordering by title leaves out tombstones. */
async function readSyncedEvents(owner) {
  const snapshot = await firestore
    .collection('events')
    .where('ownerId', '==', owner.id)
    .orderBy('title')
    .get();
  return snapshot.docs.map(document => document.data());
}

function listTitles(bytes) {
  return parseIcsCalendar(strFromU8(bytes), {timeZone: 'UTC'}).events.map(({title}) => title);
}

async function readSharedTitles({platform: {share}}) {
  await waitFor(() => expect(share.sharedItems).toHaveLength(1));
  return listTitles(share.sharedItems[0].bytes);
}

describe('import', () => {
  test('adds a series privately, and finds nothing new in the same file', async () => {
    const owner = await seedUser();
    const device = await openImport(owner);
    const entry = buildEntry('a', 'Yoga', 'RRULE:FREQ=WEEKLY', 'EXDATE:20270317T090000Z');

    await chooseCalendar(device, entry);
    await pressControl('Import 1 event');
    await screen.findByText('Synced');
    await pressControl('View calendar');
    await pressControl(/^Calendar options/);
    await pressControl(/^Import a calendar/);
    await chooseCalendar(device, entry);

    await screen.findByText('Nothing new here');
    expect(await readSyncedEvents(owner)).toMatchObject([{title: 'Yoga', visibility: 'private'}]);
  });

  test('shares new events only, apart from those that the file marks private', async () => {
    const owner = await seedUser();
    const circle = await seedCircle({owner});
    await seedEvent({owner, importUid: 'c'});
    const device = await openImport(owner);

    await chooseCalendar(
      device,
      buildEntry('a', 'Concert'),
      buildEntry('b', 'Therapy', 'CLASS:PRIVATE'),
      buildEntry('c', 'Updated'),
    );
    await pressControl(circle.name, {role: 'radio'});
    await pressControl('Import 3 events');
    await screen.findByText('Synced');

    expect(await readSyncedEvents(owner)).toMatchObject([
      {title: 'Concert', circleId: circle.id},
      {title: 'Therapy', visibility: 'private'},
      {title: 'Updated', visibility: 'private'},
    ]);
  });

  test('undoes additions and updates', async () => {
    const owner = await seedUser();
    const {start} = await seedEvent({
      owner,
      title: 'Dentist',
      note: 'Bring the card',
      importUid: 'a',
    });
    const device = await openImport(owner);
    await chooseCalendar(device, buildEntry('a', 'Moved'), buildEntry('b', 'Concert'));
    await pressControl('Import 2 events');
    await screen.findByText('Synced');

    await pressControl('Undo import');

    await waitFor(async () =>
      expect(await readSyncedEvents(owner)).toMatchObject([
        {title: 'Dentist', note: 'Bring the card', start},
      ]),
    );
  });

  test('imports a file again after Undo', async () => {
    const owner = await seedUser();
    const device = await openImport(owner);
    await chooseCalendar(device, buildEntry('a', 'Concert'));
    await pressControl('Import 1 event');
    await screen.findByText('Synced');
    await pressControl('Undo import');

    await chooseCalendar(device, buildEntry('a', 'Concert'));
    await pressControl('Import 1 event');
    await screen.findByText('Synced');

    expect(await readSyncedEvents(owner)).toMatchObject([{title: 'Concert'}]);
  });

  test('lists a skipped entry with its reason', async () => {
    const device = await openImport(await seedUser());

    await chooseCalendar(
      device,
      buildEntry('a', 'Concert'),
      buildComponentText('VTODO', 'SUMMARY:Buy tickets'),
    );
    await pressControl('1 skipped', {role: 'radio'});

    expect(screen.getByText('Buy tickets')).toBeTruthy();
    expect(screen.getByText(/^It's a task/)).toBeTruthy();
  });

  test.each([
    [/^That file is over 10 MB/, {bytes: strToU8('x'), byteCount: MAX_IMPORT_BYTES + 1}],
    [/^That file isn't readable text/, {bytes: Uint8Array.of(0x50, 0x4b, 0xff)}],
  ])('refuses a file with %s, and removes its copy', async (message, file) => {
    const device = await openImport(await seedUser());

    await chooseFile(device, file);

    await screen.findByText(message);
    expect(await device.platform.fileSystem.listDirectory('/cache/picked')).toEqual([]);
  });
});

describe('export', () => {
  async function launchWithEvents() {
    const [owner, partner] = [await seedUser(), await seedUser()];
    const circle = await seedCircle({owner, members: [partner]});
    await seedEvent({owner, title: 'Dentist'});
    await seedEvent({owner, circle, title: 'Concert'});
    await seedEvent({owner: partner, circle, title: 'Climbing'});
    const device = await launchApp({user: owner});
    await screen.findByText('Climbing');
    return device;
  }

  test('shares one event', async () => {
    const device = await launchWithEvents();

    await pressControl(/Dentist/);
    await pressControl(/^Send as a calendar file/);

    expect(await readSharedTitles(device)).toEqual(['Dentist']);
  });

  test("shares the calendar without other members' events", async () => {
    const device = await launchWithEvents();

    await openTab('Calendar');
    await pressControl(/^Calendar options/);
    await pressControl(/^Export my calendar/);

    expect((await readSharedTitles(device)).sort()).toEqual(['Concert', 'Dentist']);
  });

  test('adds the calendar to the account export', async () => {
    const device = await launchWithEvents();

    await startExport();

    const {files} = await readSharedZip(device);
    expect(listTitles(files['calendar.ics']).sort()).toEqual(['Concert', 'Dentist']);
  });
});
