import {formatIcsCalendarInSteps, ICS_MIME_TYPE} from '../domain/icsExport.js';
import {createId} from '../utils/ids.js';
import {runStepsAsync} from '../utils/steps.js';
import {getExportDirectory} from './exportDirectory.js';
import {waitForOwnEvents} from './ownEvents.js';

async function writeEventsFile({fileSystem}, events, path) {
  const text = await runStepsAsync(formatIcsCalendarInSteps(events, {nowMs: Date.now()}));
  await fileSystem.writeText(path, text);
}

async function shareEventsFile(platform, events, fileName) {
  // Android can still read an earlier shared path, so no path is used twice.
  const path = `${getExportDirectory(platform.fileSystem)}/${createId()}/${fileName}`;
  await writeEventsFile(platform, events, path);
  return platform.share.shareFile({path, mimeType: ICS_MIME_TYPE});
}

/** Writes the user's own events, with their unsent changes, to `path`. */
export async function writeCalendarFile(session, platform, path) {
  await writeEventsFile(platform, await waitForOwnEvents(session), path);
}

export async function shareCalendarFile(session, platform) {
  return shareEventsFile(platform, await waitForOwnEvents(session), 'alcove-calendar.ics');
}

export function shareEventFile(platform, event) {
  return shareEventsFile(platform, [event], 'event.ics');
}
