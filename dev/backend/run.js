// Starts the emulators and the stand-in servers. With a command as its arguments, it runs that command and exits with
// its status; without one, it runs until interrupted.
import {spawn} from 'node:child_process';
import {quote} from 'shell-quote';
import {PROJECT_ID} from '../addresses.js';
import {requireEmulatorPrerequisites} from '../prerequisites.js';
import {writeEmulatorConfig} from './emulatorConfig.js';
import {startMailServer} from './mailServer.js';
import {startMediaServer} from './mediaServer.js';
import {startPushServer} from './pushServer.js';

requireEmulatorPrerequisites();
try {
  // These servers report a port that is in use as a rejection; the SMTP server would throw it uncaught.
  await Promise.all([startMediaServer(), startPushServer()]);
} catch (error) {
  console.error(`The backend cannot start (${error.message}). Is "npm run dev" already running?`);
  process.exit(1);
}
await startMailServer();

const command = process.argv.slice(2);
const emulators = spawn(
  'firebase',
  [
    ...(command.length > 0 ? ['emulators:exec', quote(command)] : ['emulators:start']),
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    `--config=${writeEmulatorConfig()}`,
    `--log-verbosity=${command.length > 0 ? 'QUIET' : 'INFO'}`,
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // The emulator starts one Node process per concurrent invocation.
      FUNCTIONS_EMULATOR_PARALLEL: '6',
    },
  },
);

// Ctrl-C reaches the Firebase CLI through the process group, and a second signal would abort its clean shutdown.
process.on('SIGINT', () => console.log('\nStopping the backend.'));
process.on('SIGTERM', () => emulators.kill('SIGTERM'));
emulators.on('exit', exitCode => process.exit(exitCode ?? 1));
