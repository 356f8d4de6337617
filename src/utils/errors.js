const REASONS_BY_ERROR_CODE = {
  'auth/network-request-failed': 'no-connection',
  // The Functions SDK reports a failed connection as `functions/internal`.
  'functions/internal': 'no-connection',
  'functions/unavailable': 'no-connection',
  'functions/deadline-exceeded': 'timeout',
  timeout: 'timeout',
};

/** Returns the server's refusal reason, `no-connection`, `timeout` or `unknown`. */
export function getErrorReason(error) {
  return error.details?.reason ?? REASONS_BY_ERROR_CODE[error.code] ?? 'unknown';
}

/** Returns an error in the shape of a callable's refusal, so that `formatError` finds the text for `reason`. */
export function createReasonError(reason, {cause, ...details} = {}) {
  const error = new Error(`operation failed with reason "${reason}"`, {cause});
  return Object.assign(error, {details: {...details, reason}});
}
