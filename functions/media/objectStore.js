// A client for any object store that speaks the S3 protocol. Errors omit URLs, because a signed URL grants access.
import {AwsV4Signer} from 'aws4fetch';
import {defineSecret, defineString} from 'firebase-functions/params';

const SIGNED_URL_LIFETIME_SECONDS = 300;

const REQUEST_TIMEOUT_MS = 15_000;
const LIST_PAGE_SIZE = 100;

const bucketUrl = defineString('MEDIA_BUCKET_URL');
const region = defineString('MEDIA_REGION');
const accessKeyId = defineSecret('MEDIA_ACCESS_KEY_ID');
const secretAccessKey = defineSecret('MEDIA_SECRET_ACCESS_KEY');

/** The `secrets` option of every function that uses this module. */
export const MEDIA_SECRETS = [accessKeyId, secretAccessKey];

const signingKeyCache = new Map();

async function signUrl({method, key, parameters, headers}) {
  const path = [bucketUrl.value().replace(/\/$/, ''), key].filter(Boolean).join('/');
  const query = new URLSearchParams({...parameters, 'X-Amz-Expires': SIGNED_URL_LIFETIME_SECONDS});
  const signer = new AwsV4Signer({
    url: `${path}?${query}`,
    method,
    headers,
    service: 's3',
    region: region.value(),
    accessKeyId: accessKeyId.value(),
    secretAccessKey: secretAccessKey.value(),
    cache: signingKeyCache,
    signQuery: true,
    // By default the signature leaves out `content-type` and `content-length`.
    allHeaders: true,
  });
  return (await signer.sign()).url.href;
}

async function sendRequest(request) {
  const response = await fetch(await signUrl(request), {
    method: request.method,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`object store ${request.method} failed with status ${response.status}`);
  }
  return body;
}

export function signDownloadUrl(key) {
  // `no-store` keeps the image out of the phone's HTTP cache, which sign-out cannot erase.
  return signUrl({method: 'GET', key, parameters: {'response-cache-control': 'no-store'}});
}

/** The URL accepts only a body of exactly `contentType` and `byteCount`. */
export function signUploadUrl({key, contentType, byteCount}) {
  const headers = {'content-type': contentType, 'content-length': String(byteCount)};
  return signUrl({method: 'PUT', key, headers});
}

/** Returns one page of keys. They hold no character that XML escapes, so the listing needs no XML parser. */
export async function listObjectKeys(prefix, {startAfter} = {}) {
  const parameters = {
    'list-type': 2,
    'max-keys': LIST_PAGE_SIZE,
    prefix,
    ...(startAfter && {'start-after': startAfter}),
  };
  const listing = await sendRequest({method: 'GET', parameters});
  return [...listing.matchAll(/<Key>([^<]+)<\/Key>/g)].map(([, key]) => key);
}

/** Succeeds for a missing `key` too. */
export async function removeObject(key) {
  if (!key) {
    throw new Error(`key must be a non-empty string, got "${key}"`);
  }
  await sendRequest({method: 'DELETE', key});
}

export async function removeObjectsWithPrefix(prefix) {
  if (!prefix.endsWith('/')) {
    throw new Error(`prefix must end with "/", got "${prefix}"`);
  }
  let keys = await listObjectKeys(prefix);
  while (keys.length > 0) {
    await Promise.all(keys.map(removeObject));
    keys = await listObjectKeys(prefix, {startAfter: keys.at(-1)});
  }
}
