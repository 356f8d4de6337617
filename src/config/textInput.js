/** The longest text that a self-saving input holds. A longer one could exceed the 2 MB limit of a storage value. */
export const MAX_INPUT_LENGTH = 300_000;
