// Production counts the whole size of each document that a commit updates or deletes.
import {MAX_NOTE_BODY_LENGTH} from '../../functions/shared/limits.js';

const MAX_COMMIT_BYTES = 10 * 1024 * 1024;
const MAX_BYTES_PER_CHARACTER = 4;

export const MAX_NOTES_PER_COMMIT = Math.floor(
  MAX_COMMIT_BYTES / (MAX_NOTE_BODY_LENGTH * MAX_BYTES_PER_CHARACTER),
);
