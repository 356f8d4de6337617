/** How long a toast offers Undo. */
export const UNDO_TOAST_MS = 5_000;

/** How long an undoable write waits in the outbox. It outlasts the toast and the toast's exit animation. */
export const UNDO_DELAY_MS = UNDO_TOAST_MS + 1_500;
