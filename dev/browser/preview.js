import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {chromium} from 'playwright-core';
import sirv from 'sirv';
import {HOST} from '../addresses.js';
import {findChromiumPath} from '../prerequisites.js';
import {openPhone} from './phone.js';

async function buildPreview(mode) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'alcove-preview-'));
  await promisify(execFile)(
    'node_modules/.bin/vite',
    [
      'build',
      '--config=dev/preview/vite.config.js',
      `--mode=${mode}`,
      `--outDir=${outputDirectory}`,
      '--emptyOutDir',
    ],
    {env: {...process.env, NODE_ENV: mode}},
  );
  return outputDirectory;
}

/** Starts Chromium. With `isJitless`, it only interprets JavaScript, as Hermes does on a phone. */
export function launchBrowser({isJitless = false} = {}) {
  return chromium.launch({
    executablePath: findChromiumPath(),
    args: [
      // After a connection error, Firestore's WebChannel would probe a Google host.
      '--disable-background-networking',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
      ...(isJitless ? ['--js-flags=--jitless'] : []),
    ],
  });
}

/** Builds and serves the preview, and starts Chromium. `mode` is development, or production for timing. */
export async function startPreview({mode = 'development'} = {}) {
  const outputDirectory = await buildPreview(mode);
  const server = createServer(sirv(outputDirectory));
  await once(server.listen(0, HOST), 'listening');
  const url = `http://${HOST}:${server.address().port}/`;
  const browser = await launchBrowser();

  return {
    browser,
    url,
    openPhone: options => openPhone({browser, url, ...options}),
    async close() {
      await browser.close();
      server.close();
      await rm(outputDirectory, {recursive: true});
    },
  };
}
