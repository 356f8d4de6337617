// The object store stand-in: one bucket in a local directory. It answers only presigned S3 requests.
import {once} from 'node:events';
import {mkdir, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import {join} from 'node:path';
import {buffer} from 'node:stream/consumers';
import {HOST, PORTS} from '../addresses.js';
import {FUNCTION_PARAMETERS} from './emulatorConfig.js';
import {hasValidSignature} from './signatureVerification.js';

const BUCKET_DIRECTORY = `build/media-${PORTS.media}`;
const BUCKET_URL = new URL(FUNCTION_PARAMETERS.MEDIA_BUCKET_URL);

/** For the browser preview, whose port varies. The signature is what grants access. */
const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': 'GET, PUT',
  'access-control-allow-headers': 'content-type',
};

async function buildListing(parameters) {
  const keys = (await readdir(BUCKET_DIRECTORY))
    .map(decodeURIComponent)
    .filter(key => key.startsWith(parameters.get('prefix')))
    .filter(key => key > (parameters.get('start-after') ?? ''))
    .sort()
    .slice(0, Number(parameters.get('max-keys')));
  const contents = keys.map(key => `<Contents><Key>${key}</Key></Contents>`);
  return `<ListBucketResult>${contents.join('')}</ListBucketResult>`;
}

async function handleRequest(request) {
  const url = new URL(request.url, BUCKET_URL);
  if (request.method === 'OPTIONS') {
    return {status: 204};
  }
  if (!hasValidSignature(request, url)) {
    return {status: 403};
  }
  const key = url.pathname.slice(BUCKET_URL.pathname.length + 1);
  if (!key) {
    return {status: 200, body: await buildListing(url.searchParams)};
  }
  const path = join(BUCKET_DIRECTORY, encodeURIComponent(key));
  switch (request.method) {
    case 'GET': {
      const headers = {'cache-control': url.searchParams.getAll('response-cache-control')};
      return {status: 200, headers, body: await readFile(path)};
    }
    case 'PUT':
      await writeFile(path, await buffer(request));
      return {status: 200};
    case 'DELETE':
      await rm(path, {force: true});
      return {status: 204};
    default:
      return {status: 405};
  }
}

async function serveRequest(request, response) {
  const {status, headers, body} = await handleRequest(request).catch(error => ({
    status: error.code === 'ENOENT' ? 404 : 500,
    body: error.message,
  }));
  response.writeHead(status, {...CORS_HEADERS, ...headers}).end(body);
}

/** Starts with an empty bucket, as the emulators start with an empty database. */
export async function startMediaServer() {
  await once(createServer(serveRequest).listen(PORTS.media, HOST), 'listening');
  await rm(BUCKET_DIRECTORY, {recursive: true, force: true});
  await mkdir(BUCKET_DIRECTORY, {recursive: true});
}
