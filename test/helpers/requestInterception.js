import {addTeardown} from './teardown.js';

/** Answers the next `fetch` that `isMatch(url, options)` accepts with `respond(sendRequest, options)`. */
export function interceptNextRequest(isMatch, respond) {
  const originalFetch = globalThis.fetch;
  let isIntercepted = false;
  globalThis.fetch = (url, options) => {
    const sendRequest = () => originalFetch(url, options);
    if (isIntercepted || !isMatch(String(url), options)) {
      return sendRequest();
    }
    isIntercepted = true;
    return respond(sendRequest, options);
  };
  addTeardown(() => {
    globalThis.fetch = originalFetch;
  });
}

/** Rows for `describe.each`: a title, and the options of `timeOutNextCall`. */
export const TIMEOUT_CASES = [
  ['before the server has done the work', {isApplied: false}],
  ['after the server has done the work', {isApplied: true}],
];

/**
 * Ends the next call of `functionName` with status 504, as Cloud Functions does at a timeout. `beforeResponse` is
 * awaited first.
 */
export function timeOutNextCall(functionName, {isApplied, beforeResponse}) {
  interceptNextRequest(
    url => url.endsWith(`/${functionName}`),
    async sendRequest => {
      if (isApplied) {
        await sendRequest();
      }
      await beforeResponse?.();
      return new Response('upstream request timeout', {status: 504});
    },
  );
}

function interceptFirestoreRequest({method, path}, respond) {
  interceptNextRequest(
    (url, options) => url.includes(`:${method}`) && options.body.includes(path),
    respond,
  );
}

/** Calls `action` between the read and the write of the next transaction on the document at `path`. */
export function runBeforeNextWrite(path, action) {
  interceptFirestoreRequest({method: 'batchGet', path}, async sendRequest => {
    const response = await sendRequest();
    action();
    return response;
  });
}

export function loseNextCommitResponse(path) {
  interceptFirestoreRequest({method: 'commit', path}, async sendRequest => {
    await sendRequest();
    throw new TypeError('fetch failed');
  });
}

/** Resolves to the path of the document that the next transaction reads. */
export function waitForNextTransactionPath() {
  return new Promise(resolve => {
    interceptNextRequest(
      url => url.includes(':batchGet'),
      (sendRequest, options) => {
        resolve(JSON.parse(options.body).documents[0].split('/documents/')[1]);
        return sendRequest();
      },
    );
  });
}
