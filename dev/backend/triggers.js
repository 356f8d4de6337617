import {getServiceUrl} from '../addresses.js';

async function sendHubCommand(command) {
  const response = await fetch(`${getServiceUrl('hub')}/functions/${command}`, {method: 'PUT'});
  if (!response.ok) {
    throw new Error(`emulator hub command "${command}" failed with status ${response.status}`);
  }
}

/** Runs `seed` while Firestore triggers are off. That affects the whole emulator, so tests must not use it. */
export async function runWithoutTriggers(seed) {
  await sendHubCommand('disableBackgroundTriggers');
  try {
    return await seed();
  } finally {
    await sendHubCommand('enableBackgroundTriggers');
  }
}
