// The Functions SDK reports a failed connection as `functions/internal`.
const CONNECTION_ERROR_CODES = [
  'auth/network-request-failed',
  'functions/deadline-exceeded',
  'functions/internal',
  'functions/unavailable',
  'timeout',
];

/** Returns the server's refusal reason, `no-connection` or `unknown`. */
export function getErrorReason(error) {
  return (
    error.details?.reason ??
    (CONNECTION_ERROR_CODES.includes(error.code) ? 'no-connection' : 'unknown')
  );
}

/** Returns an error in the shape of a callable's refusal, so that `formatError` finds the text for `reason`. */
export function createReasonError(reason, {cause, ...details} = {}) {
  const error = new Error(`operation failed with reason "${reason}"`, {cause});
  return Object.assign(error, {details: {...details, reason}});
}
