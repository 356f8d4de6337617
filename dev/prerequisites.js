import {spawnSync} from 'node:child_process';
import which from 'which';

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

export function requireEmulatorPrerequisites() {
  // macOS has a `java` launcher on PATH even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    exitWithMessage(
      'Java is missing: install a JDK (17 or later), which the Firestore emulator needs.',
    );
  }
  if (!which.sync('firebase', {nothrow: true})) {
    exitWithMessage('The Firebase CLI is missing: run "npm install --global firebase-tools@14".');
  }
}

export function findChromiumPath() {
  const candidates = [
    process.env.CHROMIUM_PATH,
    'chromium',
    'chromium-browser',
    'google-chrome',
  ].filter(Boolean);
  const chromiumPath = candidates
    .map(command => which.sync(command, {nothrow: true}))
    .find(Boolean);
  if (!chromiumPath) {
    throw new Error('Chromium is missing: put "chromium" on PATH or set CHROMIUM_PATH.');
  }
  return chromiumPath;
}
