// Verifies AWS Signature Version 4 in a query string. It shares no code with the signer that the functions use.
import {createHash, createHmac} from 'node:crypto';
import {FUNCTION_PARAMETERS, FUNCTION_SECRETS} from './emulatorConfig.js';

function buildCanonicalRequest({method, headers}, {pathname, searchParams}) {
  const query = new URLSearchParams(searchParams);
  query.delete('X-Amz-Signature');
  query.sort();
  const signedHeaders = query.get('X-Amz-SignedHeaders') ?? '';
  return [
    method,
    pathname,
    [...query].map(pair => pair.map(encodeURIComponent).join('=')).join('&'),
    ...signedHeaders.split(';').map(name => `${name}:${headers[name]}`),
    '',
    signedHeaders,
    'UNSIGNED-PAYLOAD',
  ].join('\n');
}

function computeSignature(canonicalRequest, timestamp) {
  const scope = [timestamp.slice(0, 8), FUNCTION_PARAMETERS.MEDIA_REGION, 's3', 'aws4_request'];
  const requestHash = createHash('sha256').update(canonicalRequest).digest('hex');
  const stringToSign = ['AWS4-HMAC-SHA256', timestamp, scope.join('/'), requestHash].join('\n');
  let digest = `AWS4${FUNCTION_SECRETS.MEDIA_SECRET_ACCESS_KEY}`;
  for (const part of [...scope, stringToSign]) {
    digest = createHmac('sha256', digest).update(part).digest();
  }
  return digest.toString('hex');
}

export function hasValidSignature(request, url) {
  const timestamp = url.searchParams.get('X-Amz-Date') ?? '';
  const signedAtMs = Date.parse(timestamp.replace(/(....)(..)(..)T(..)(..)/, '$1-$2-$3T$4:$5:'));
  const expiresAtMs = signedAtMs + Number(url.searchParams.get('X-Amz-Expires')) * 1000;
  const expectedSignature = computeSignature(buildCanonicalRequest(request, url), timestamp);
  return Date.now() <= expiresAtMs && url.searchParams.get('X-Amz-Signature') === expectedSignature;
}
