import {addDays} from '../../functions/shared/dates.js';
import {seedDocuments} from '../factories/documents.js';
import {seedList} from '../factories/lists.js';
import {buildNote} from '../factories/notes.js';

function seedDemoNotes({maya, jonas, tom, couple, friends, today}) {
  const notes = [
    {
      type: 'diary',
      title: 'The long way home',
      body: 'Walked home along the canal. Everything was so quiet that we could hear the boats creak.\n\nJonas made soup, and we finally agreed on a weekend for the cabin. I want more evenings like this one.',
      entryDate: addDays(today, -1),
    },
    {
      type: 'idea',
      title: 'Anniversary ideas',
      body: 'Night train to the coast? Or the pottery class we keep putting off.',
      entryDate: addDays(today, -3),
    },
    {
      owner: tom,
      circle: friends,
      title: 'Cabin: how to get in',
      body: 'Key box is behind the wood store. Turn the water on under the sink first.\n\nThe stove draws better with the kitchen window open.',
      entryDate: addDays(today, -5),
    },
    {
      owner: jonas,
      circle: couple,
      type: 'idea',
      title: 'Breakfast at the lido',
      body: 'First swim at seven, then coffee.',
      entryDate: addDays(today, -12),
    },
    {
      type: 'diary',
      title: '',
      body: 'A slow Sunday\nRead until noon, called Mum, and burnt the first pancake as usual.',
      entryDate: addDays(today, -33),
    },
  ];
  return seedDocuments(
    'notes',
    notes.map(note => buildNote({owner: maya, ...note})),
  );
}

async function seedDemoLists({maya, jonas, priya, tom, couple, friends, today}) {
  await seedList({
    owner: maya,
    circle: friends,
    type: 'tasks',
    title: 'Cabin weekend',
    items: [
      {text: 'Pay the deposit', assigneeId: tom.id, dueAt: addDays(today, -1)},
      {text: 'Borrow snow chains', author: jonas, assigneeId: jonas.id, dueAt: addDays(today, 4)},
      {text: 'Big food shop', assigneeId: maya.id, dueAt: addDays(today, 6)},
      {text: 'Pick a board game', author: priya},
      {text: 'Book the cabin', author: priya, assigneeId: priya.id, done: true},
      {text: 'Order firewood', assigneeId: tom.id, done: true},
      {text: 'Ask for Friday off', assigneeId: maya.id, done: true},
    ],
  });
  await seedList({
    owner: jonas,
    circle: couple,
    title: 'Groceries',
    items: [
      {text: 'Oat milk'},
      {text: 'Lemons', author: maya},
      {text: 'Coffee beans'},
      {text: 'Sourdough', author: maya, done: true},
    ],
  });
  await seedList({
    owner: maya,
    type: 'packing',
    title: 'Weekend bag',
    items: [
      {text: 'Wool socks', done: true},
      {text: 'Head torch', done: true},
      {text: 'Swimsuit', done: true},
      {text: 'Phone charger'},
      {text: 'A book'},
    ],
  });
  await seedList({
    owner: maya,
    type: 'tasks',
    title: 'Paperwork',
    items: [
      {text: 'Renew passport', dueAt: today},
      {text: 'Send the meter reading', dueAt: addDays(today, 12)},
    ],
  });
}

export async function seedDemoLibrary(demo) {
  await seedDemoNotes(demo);
  await seedDemoLists(demo);
}
