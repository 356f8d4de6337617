// Import this before any module under functions/: it points firebase-admin in this process at the emulators.
import {globalAgent} from 'node:http';
import {HOST, PORTS, PROJECT_ID} from '../addresses.js';
import {FUNCTION_PARAMETERS, FUNCTION_SECRETS} from './emulatorConfig.js';

Object.assign(process.env, FUNCTION_PARAMETERS, FUNCTION_SECRETS, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_CONFIG: JSON.stringify({projectId: PROJECT_ID}),
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
});

// The Auth emulator closes an idle connection after 5 s, which a busy process notices only when it writes to it.
globalAgent.keepAlive = false;
