import {readDocumentsWhere} from '../../dev/factories/documents.js';
import {seedNote} from '../../dev/factories/notes.js';
import {fillField, openCircle, openTab, pressControl} from '../helpers/actions.js';
import {seedThreeMemberCircle} from '../helpers/circleCallables.js';
import {launchApp} from '../helpers/device.jsx';
import {waitUntil} from '../helpers/waitUntil.js';

test("check 7: a member who browses the circle does not see another member's private note", async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  await launchApp({user: maya});
  await pressControl('New note');
  await fillField('Title', 'Birthday present');
  await waitUntil(async () =>
    expect(await readDocumentsWhere('notes', 'userId', maya.id)).toHaveLength(1),
  );
  await seedNote({owner: maya, circle, title: 'Directions'});

  const {view} = await launchApp({user: jonas});
  await openCircle(circle.name, {view});
  await openTab('Lists', {view});

  expect(await view.findByText('Directions')).toBeOnTheScreen();
  expect(view.queryByText('Birthday present')).toBeNull();
});
