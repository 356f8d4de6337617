// A proposal's note is copied into its request and into every attendee's event, which its author does not own.

export function getNoteKey({requestId, note}) {
  return `${requestId}/${note}`;
}

/**
 * Returns the keys of the notes that one of `authorIds` wrote first. `proposals` must be oldest first, because a later
 * proposal can repeat anyone's note.
 */
export function getAuthoredNoteKeys(proposals, authorIds) {
  const firstAuthorIds = new Map();
  for (const proposal of proposals) {
    const key = getNoteKey(proposal);
    if (proposal.note && !firstAuthorIds.has(key)) {
      firstAuthorIds.set(key, proposal.authorId);
    }
  }
  return new Set([...firstAuthorIds.keys()].filter(key => authorIds.has(firstAuthorIds.get(key))));
}
