// The messages omit the URL, because a signed URL grants access.

export const STALL_TIMEOUT_MS = 30_000;

export function assertSuccessStatus(method, statusCode) {
  if (statusCode < 200 || statusCode >= 300) {
    throw Object.assign(new Error(`${method} failed with statusCode ${statusCode}`), {statusCode});
  }
}
