/** The most items that one call names, or that one paste adds. */
export const MAX_ITEM_BATCH_SIZE = 500;

/** A removal spares an item if one of these fields was edited after it. A newer `order` alone does not. */
export const ITEM_CONTENT_FIELDS = ['text', 'done', 'assigneeId', 'dueAt'];
