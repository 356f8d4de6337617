import {spawnSync} from 'node:child_process';

/** Runs `command`, a list of arguments, against a new backend. Returns whether it succeeded. */
export function runWithNewBackend(command) {
  return (
    spawnSync(process.execPath, ['dev/backend/run.js', ...command], {stdio: 'inherit'}).status === 0
  );
}
