// Runs inside the backend: seeds the demo, then starts Metro and the browser preview.
import concurrently from 'concurrently';
import {getServiceUrl, HOST, PORTS} from './addresses.js';
import {startScheduler} from './backend/scheduler.js';
import {seedDemo} from './seed/index.js';

const {maya, jonas, priya, tom} = await seedDemo({
  suffix: '',
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
});
startScheduler();

const {result} = concurrently(
  [
    {
      name: 'metro',
      command: `react-native start --no-interactive --host ${HOST} --port ${PORTS.metro}`,
    },
    {name: 'preview', command: 'vite --config dev/preview/vite.config.js'},
  ],
  {killOthersOn: ['success', 'failure']},
);

console.log(`
Alcove is running. Ctrl-C stops everything.

  Preview      ${getServiceUrl('preview')}/
  Two phones   ${getServiceUrl('preview')}/pair.html
  Metro        ${getServiceUrl('metro')}
  Test logins  ${[maya, jonas, priya, tom].map(user => user.email).join(', ')}

Sign-in codes appear here, and at ${getServiceUrl('inbox')}/. Any other address creates a new account.
`);

const [{status}] = await Promise.allSettled([result]);
process.exit(status === 'fulfilled' ? 0 : 1);
