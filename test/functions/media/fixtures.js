import {seedCircle} from '../../../dev/factories/circles.js';
import {seedDocument} from '../../../dev/factories/documents.js';
import {seedAlbum, seedStoredImage} from '../../../dev/factories/media.js';
import {seedUsers} from '../../../dev/factories/users.js';
import {getPendingUploadRef} from '../../../functions/media/pendingUploads.js';
import {buildTombstone} from '../../../functions/shared/collections.js';

/** Seeds a circle of Maya (`owner`) and Tom (`member`), and an album that Maya shares with it. */
export async function seedSharedAlbum(fields) {
  const [owner, member] = await seedUsers('Maya', 'Tom');
  const circle = await seedCircle({owner, members: [member]});
  return {owner, member, circle, album: await seedAlbum({owner, circle, ...fields})};
}

export async function seedImageMessage({owner, circle}) {
  const {storageKey, ...image} = await seedStoredImage({owner});
  return seedDocument('messages', {
    ...image,
    mediaKey: storageKey,
    senderId: owner.id,
    circleId: circle.id,
    sentAt: new Date(),
  });
}

export function seedTombstone(collection, record) {
  return seedDocument(collection, {id: record.id, ...buildTombstone(collection, record)});
}

export function expirePendingUpload(key) {
  return getPendingUploadRef(key).update({expiresAt: new Date(Date.now() - 1000)});
}
