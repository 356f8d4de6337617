import isEqual from 'lodash/isEqual.js';

/** Returns the entries of `fields` whose value differs from the one in `original`. Null equals undefined. */
export function pickChangedFields(original, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => !isEqual(value ?? null, original[name] ?? null),
    ),
  );
}
