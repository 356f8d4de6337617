import {DAY_MS, MINUTE_MS} from '../../functions/shared/dates.js';
import {seedAlbum, seedMediaItem} from '../factories/media.js';

const GARDEN_CAPTIONS = [
  'Cosmos along the south fence',
  'Sow in April, after the last frost',
  'Evening colours for the bench corner',
  'Daisies between the paving stones',
  'Ask Priya for seeds',
];

/** Seeds an album with `imageCount` pictures of `subjects`, which its `authors` added in turn `ageDays` ago. */
async function seedFilledAlbum({
  authors,
  subjects,
  imageCount,
  firstVariant,
  ageDays,
  captions = [],
  ...fields
}) {
  const album = await seedAlbum({owner: authors[0], ...fields});
  const newestMs = Date.now() - ageDays * DAY_MS;
  await Promise.all(
    Array.from({length: imageCount}, (_, index) =>
      seedMediaItem({
        album,
        owner: authors[index % authors.length],
        subject: subjects[index % subjects.length],
        variant: firstVariant + index,
        createdAt: new Date(newestMs - index * 47 * MINUTE_MS).toISOString(),
        caption: captions[index] ?? null,
        order: index,
      }),
    ),
  );
}

export async function seedDemoAlbums({maya, jonas, priya, couple, friends}) {
  await seedFilledAlbum({
    title: 'Autumn walks',
    circle: couple,
    authors: [jonas],
    subjects: ['coast', 'mountains'],
    imageCount: 4,
    firstVariant: 33,
    ageDays: 80,
  });
  await seedFilledAlbum({
    title: 'Garden ideas',
    kind: 'collection',
    authors: [maya],
    subjects: ['garden'],
    captions: GARDEN_CAPTIONS,
    imageCount: GARDEN_CAPTIONS.length,
    firstVariant: 2,
    ageDays: 40,
  });
  await seedFilledAlbum({
    title: 'Lisbon',
    circle: couple,
    authors: [maya, jonas],
    subjects: ['town', 'coast'],
    imageCount: 8,
    firstVariant: 21,
    ageDays: 25,
  });
  await seedFilledAlbum({
    title: 'Hawk Ridge',
    circle: friends,
    authors: [maya, maya, maya, priya],
    subjects: ['mountains', 'mountains', 'coast', 'mountains', 'garden', 'mountains', 'mountains'],
    imageCount: 14,
    firstVariant: 0,
    ageDays: 6,
  });
}
