/** Returns an error in the shape of a callable's refusal, so that `formatError` finds the text for `reason`. */
export function createMediaError(reason, cause) {
  const error = new Error(`media operation failed with reason "${reason}"`, {cause});
  return Object.assign(error, {details: {reason}});
}
