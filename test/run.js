// Usage: npm test [-- JEST_ARGUMENTS]
// The Firestore emulator slows down over a long run, so each group of suites gets a new backend.
import {runWithNewBackend} from '../dev/backend/runCommand.js';

const GROUPS = [
  ['test/unit', 'test/platform', 'test/rules'],
  ['test/functions'],
  ['test/sync'],
  ['test/acceptance'],
  // Each file builds the preview, and Vite allows one build at a time.
  ['test/browser', '--runInBand'],
  ['test/screens', '--shard=1/2'],
  ['test/screens', '--shard=2/2'],
];

const jestArguments = process.argv.slice(2);
const groups = jestArguments.length > 0 ? [jestArguments] : GROUPS;
const failedGroups = groups.filter(group => !runWithNewBackend(['jest', ...group]));

failedGroups.forEach(group => console.error(`Failed: npm test -- ${group.join(' ')}`));
process.exit(failedGroups.length > 0 ? 1 : 0);
