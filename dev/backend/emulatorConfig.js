import {readFileSync, writeFileSync} from 'node:fs';
import {getServiceUrl, HOST, PORT_OFFSET, PORTS} from '../addresses.js';

const GENERATED_CONFIG_PATH = 'firebase.local.json';

export const FUNCTION_SECRETS = {
  SMTP_URL: `smtp://${HOST}:${PORTS.smtp}`,
  SIGN_IN_CODE_KEY: 'development-sign-in-code-key',
  MEDIA_ACCESS_KEY_ID: 'development-access-key',
  MEDIA_SECRET_ACCESS_KEY: 'development-secret-key',
};

export const FUNCTION_PARAMETERS = {
  MAIL_FROM: 'no-reply@alcove.example',
  MEDIA_BUCKET_URL: `${getServiceUrl('media')}/alcove`,
  MEDIA_REGION: 'us-east-1',
};

function writeEnvironmentFile(path, variables) {
  writeFileSync(
    path,
    Object.entries(variables)
      .map(([name, value]) => `${name}=${value}\n`)
      .join(''),
  );
}

/** Writes the functions' settings and a copy of firebase.dev.json with `PORT_OFFSET` applied. Returns the copy's path. */
export function writeEmulatorConfig() {
  writeEnvironmentFile('dev/functions/.secret.local', FUNCTION_SECRETS);
  writeEnvironmentFile('dev/functions/.env.local', FUNCTION_PARAMETERS);
  const config = JSON.parse(readFileSync('firebase.dev.json', 'utf8'), (key, value) =>
    key === 'port' || key === 'websocketPort' ? value + PORT_OFFSET : value,
  );
  writeFileSync(GENERATED_CONFIG_PATH, JSON.stringify(config));
  return GENERATED_CONFIG_PATH;
}
