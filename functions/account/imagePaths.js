import {extname} from 'node:path';

// At four bytes a character, a name stays within the 255 bytes that file systems allow.
const MAX_TITLE_CHARACTERS = 50;
const UNTITLED_ALBUM_NAME = 'Album';

export const CHAT_DIRECTORY_NAME = 'Chat';

/** The leading `albumNumber` keeps equal titles apart, and rules out reserved names such as `CON`. */
export function getAlbumDirectoryName(albumNumber, title) {
  const words = title.normalize().match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [
    UNTITLED_ALBUM_NAME,
  ];
  const safeTitle = [...words.join(' ')].slice(0, MAX_TITLE_CHARACTERS).join('').trim();
  return `${String(albumNumber).padStart(2, '0')} ${safeTitle}`;
}

/** The rules restrict the characters of `id`, `storageKey` and the instant `createdAt`. */
export function getImagePath({directoryName, id, storageKey, createdAt}) {
  return `images/${directoryName}/${createdAt.slice(0, 10)} ${id}${extname(storageKey)}`;
}
