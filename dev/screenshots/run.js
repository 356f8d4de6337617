// Usage: npm run screenshots -- [--audit] [file | file/function ...]
// Each function that a file of scenes/ exports seeds its own data, opens phones and captures their screens.
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {startPreview} from '../browser/preview.js';
import {loadExportedFunctions} from '../loadExportedFunctions.js';
import {captureScreen} from './capture.js';

const {values: options, positionals: filters} = parseArgs({
  options: {audit: {type: 'boolean'}},
  allowPositionals: true,
});

/** Runs `scene` and returns what went wrong in it. */
async function runScene(preview, scene) {
  const phones = [];
  const failures = [];

  async function openPhone(phoneOptions) {
    const phone = await preview.openPhone(phoneOptions);
    phones.push(phone);
    return {
      ...phone,
      async captureScreen(screenName, {scrollTarget} = {}) {
        const violations = await captureScreen({
          page: phone.page,
          name: `${scene.moduleName}-${screenName}`,
          isAudit: options.audit,
          scrollTarget,
        });
        failures.push(...violations.map(violation => `${screenName}: ${violation}`));
      },
    };
  }

  try {
    await scene.run({openPhone});
  } catch (error) {
    failures.push(error.stack);
    await phones.at(-1)?.page.screenshot({path: `build/screenshots/failed/${scene.name}.png`});
  }
  await Promise.all(phones.map(phone => phone.close()));
  return [...failures, ...new Set(phones.flatMap(phone => phone.consoleErrors))];
}

const scenes = await loadExportedFunctions(join(import.meta.dirname, 'scenes'), filters);
const preview = await startPreview();
let failureCount = 0;
for (const scene of scenes) {
  const failures = await runScene(preview, scene);
  console.log([`${failures.length > 0 ? 'FAIL' : 'ok'} ${scene.name}`, ...failures].join('\n  '));
  failureCount += failures.length;
}
await preview.close();
process.exit(failureCount > 0 ? 1 : 0);
