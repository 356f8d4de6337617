import {Timestamp} from 'firebase-admin/firestore';
import {firestore} from '../common/admin.js';
import {toRecord} from '../common/documents.js';
import {isBlockedNote, readBlockedUserIds} from '../requests/blockedNotes.js';
import {OWNER_FIELDS} from '../shared/collections.js';
import {getStorageKey, IMAGE_COLLECTIONS} from '../shared/media.js';
import {CHAT_DIRECTORY_NAME, getAlbumDirectoryName, getImagePath} from './imagePaths.js';
import {queryOwnedDocuments} from './ownedDocuments.js';

const FORMAT_VERSION = 1;
const READ_PAGE_SIZE = 500;

/** Stands in for the title of another member's album, which is their content. */
const OTHER_MEMBERS_ALBUM_TITLE = 'Shared album';

function buildQueries(userId) {
  const ownedCollections = [...Object.keys(OWNER_FIELDS), 'memberships', 'notifications'];
  return {
    ...Object.fromEntries(ownedCollections.map(name => [name, queryOwnedDocuments(name, userId)])),
    // A pending invite's code would admit whoever reads the export.
    invites: firestore
      .collection('invites')
      .where('createdBy', '==', userId)
      .select('circleId', 'createdBy', 'createdAt', 'expiresAt', 'state'),
    // A request also holds other members' answers, and its current proposal can be theirs.
    planRequests: firestore
      .collection('planRequests')
      .where('creatorId', '==', userId)
      .select('circleId', 'creatorId', 'title', 'inviteeIds', 'state', 'createdAt'),
    proposals: firestore.collectionGroup('proposals').where('authorId', '==', userId),
    responses: firestore.collectionGroup('responses').where('userId', '==', userId),
  };
}

function toExportedRecord({id, fieldUpdatedAt, ...fields}) {
  const entries = Object.entries(fields).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toDate().toISOString() : value,
  ]);
  return {id, ...Object.fromEntries(entries)};
}

async function* readRecords(query) {
  let page = await query.limit(READ_PAGE_SIZE).get();
  while (true) {
    yield* page.docs.map(toRecord).filter(Boolean).map(toExportedRecord);
    if (page.size < READ_PAGE_SIZE) {
      return;
    }
    page = await query.startAfter(page.docs.at(-1)).limit(READ_PAGE_SIZE).get();
  }
}

/** Returns a function that gives the directory name for an album's ID. */
async function loadAlbumDirectories(userId) {
  const {docs} = await queryOwnedDocuments('albums', userId).select('title').get();
  const titles = new Map(docs.map(album => [album.id, album.get('title')]));
  const names = new Map();
  return albumId => {
    if (!names.has(albumId)) {
      const title = titles.get(albumId) ?? OTHER_MEMBERS_ALBUM_TITLE;
      names.set(albumId, getAlbumDirectoryName(names.size + 1, title));
    }
    return names.get(albumId);
  };
}

/**
 * Yields the text of `data.json` in parts, one record a line, so that no account has to fit in memory. It calls
 * `onImage({collection, id, storageKey, file, byteCount})` for each record that has an image.
 */
export async function* generateDataJson(user, onImage) {
  const getAlbumDirectory = await loadAlbumDirectories(user.id);
  const blockedUserIds = await readBlockedUserIds(user.id);

  /** The user's copy of a plan, or their counter-proposal, can repeat another member's note. */
  async function omitBlockedNote(record) {
    const requestId = record.sourceRequestId ?? record.requestId;
    const isBlocked = await isBlockedNote({requestId, note: record.note}, blockedUserIds);
    return isBlocked ? {...record, note: null} : record;
  }

  function addImageFile(collection, record) {
    const storageKey =
      IMAGE_COLLECTIONS.includes(collection) && getStorageKey(collection, record, 'full');
    if (!storageKey) {
      return record;
    }
    const file = getImagePath({
      directoryName: record.albumId ? getAlbumDirectory(record.albumId) : CHAT_DIRECTORY_NAME,
      id: record.id,
      storageKey,
      createdAt: record.createdAt ?? record.sentAt,
    });
    onImage({collection, id: record.id, storageKey, file, byteCount: record.bytes ?? 0});
    return {...record, file};
  }

  yield `{\n  "formatVersion": ${FORMAT_VERSION},\n  "exportedAt": "${new Date().toISOString()}",`;
  yield `\n  "profile": ${JSON.stringify(toExportedRecord(user))}`;
  for (const [collection, query] of Object.entries(buildQueries(user.id))) {
    yield `,\n  "${collection}": [`;
    let separator = '';
    for await (const record of readRecords(query)) {
      const exportedRecord = addImageFile(collection, await omitBlockedNote(record));
      yield `${separator}\n    ${JSON.stringify(exportedRecord)}`;
      separator = ',';
    }
    yield '\n  ]';
  }
  yield '\n}\n';
}
