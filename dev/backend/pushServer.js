// The stand-in for a push vendor. It records every payload per token:
// - PUT /<token> registers the token, and DELETE /<token> revokes it.
// - POST /<token> sends a payload.
// - GET /<token> lists the payloads. With `?from=<index>` it waits for those from that index on.
import {EventEmitter, once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {getServiceUrl, HOST, PORTS} from '../addresses.js';

/** A long poll is answered before a client's own request timeout would end it. */
const POLL_TIMEOUT_MS = 25_000;

const payloadsByPath = new Map();
const deliveries = new EventEmitter().setMaxListeners(0);

function sendResponse(response, statusCode, body = null) {
  response.writeHead(statusCode, {
    'content-type': 'application/json',
    'cache-control': 'no-store',
    'access-control-allow-origin': '*',
    'access-control-allow-methods': 'PUT, DELETE',
  });
  response.end(JSON.stringify(body));
}

async function readPayloads({pathname, searchParams}) {
  const payloads = payloadsByPath.get(pathname);
  const startIndex = Number(searchParams.get('from'));
  if (searchParams.has('from') && payloads.length <= startIndex) {
    const delivery = once(deliveries, pathname, {signal: AbortSignal.timeout(POLL_TIMEOUT_MS)});
    await Promise.allSettled([delivery]);
  }
  return payloads.slice(startIndex);
}

async function handleRequest(request, response) {
  const url = new URL(request.url, getServiceUrl('push'));
  const payloads = payloadsByPath.get(url.pathname);
  if (!payloads && ['GET', 'POST'].includes(request.method)) {
    sendResponse(response, 404);
    return;
  }
  switch (request.method) {
    case 'GET':
      sendResponse(response, 200, await readPayloads(url));
      return;
    case 'PUT':
      payloadsByPath.set(url.pathname, payloads ?? []);
      break;
    case 'DELETE':
      payloadsByPath.delete(url.pathname);
      break;
    case 'POST':
      payloads.push(await json(request));
      deliveries.emit(url.pathname);
      break;
  }
  sendResponse(response, 200);
}

export async function startPushServer() {
  const server = createServer((request, response) =>
    handleRequest(request, response).catch(error => sendResponse(response, 400, error.message)),
  );
  await once(server.listen(PORTS.push, HOST), 'listening');
}
