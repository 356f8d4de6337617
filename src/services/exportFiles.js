import {t} from '../locales/i18n.js';
import {createReasonError} from '../utils/errors.js';
import {writeCalendarFile} from './calendarExport.js';
import {getExportDirectory} from './exportDirectory.js';
import {downloadExportImages} from './exportImages.js';
import {readExportPages} from './exportJobs.js';

// The collected files and their ZIP exist together.
const REQUIRED_SPACE_FACTOR = 2;

/** Android reads a shared ZIP after the share call has resolved, so it stays until a launch, export or sign-out. */
export function eraseExports({fileSystem}) {
  return fileSystem.removePath(getExportDirectory(fileSystem));
}

function buildReadme({unsentCount, missingImages}) {
  const missingFiles = missingImages.map(({file}) => file).sort();
  const paragraphs = [
    t('account.readme'),
    unsentCount > 0 && t('account.unsentChanges', {count: unsentCount}),
    missingFiles.length > 0 && [t('account.readmeMissingImages'), ...missingFiles].join('\n'),
  ];
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
}

/** Writes the export's files to `directory`, and resolves to the images that are missing from it. */
async function collectFiles(session, platform, {job, directory, signal, onProgress}) {
  const {fileSystem} = platform;
  await readExportPages(session, job, {
    name: 'data',
    signal,
    async onPage(text, index) {
      await fileSystem.appendText(`${directory}/data.json`, text);
      onProgress({step: 'records', fraction: (index + 1) / job.pageCounts.data});
    },
  });
  const imagePages = [];
  await readExportPages(session, job, {
    name: 'images',
    signal,
    onPage: text => imagePages.push(text),
  });
  if (signal.aborted) {
    return [];
  }
  await writeCalendarFile(session, platform, `${directory}/calendar.ics`);
  const missingImages = await downloadExportImages(session, platform, {
    images: JSON.parse(imagePages.join('')),
    directory,
    signal,
    onProgress: fraction => onProgress({step: 'images', fraction}),
  });
  await fileSystem.writeText(`${directory}/README.txt`, buildReadme({...job, missingImages}));
  return missingImages;
}

/**
 * Builds the ZIP of `job`, named after `date`, and resolves to `{path, byteCount, unsentCount, missingImageCount}`, or
 * to null if `signal` aborts. `onProgress` receives `{step, fraction}`, where `step` is records, images or archive.
 */
export async function buildExportZip(session, platform, {job, date, signal, onProgress}) {
  const {archive, fileSystem} = platform;
  await eraseExports(platform);
  const requiredByteCount = REQUIRED_SPACE_FACTOR * job.byteCount;
  if ((await fileSystem.getFreeByteCount()) < requiredByteCount) {
    throw createReasonError('export-no-space', {megabytes: Math.ceil(requiredByteCount / 1e6)});
  }

  const jobDirectory = `${getExportDirectory(fileSystem)}/${job.jobId}`;
  const directory = `${jobDirectory}/files`;
  const zipPath = `${jobDirectory}/alcove-export-${date}.zip`;
  let zipFile = null;
  try {
    const missingImages = await collectFiles(session, platform, {
      job,
      directory,
      signal,
      onProgress,
    });
    if (!signal.aborted) {
      const reportFraction = fraction => onProgress({step: 'archive', fraction});
      await archive.createZip({directory, zipPath, signal, onProgress: reportFraction});
    }
    if (!signal.aborted) {
      zipFile = {
        path: zipPath,
        byteCount: await fileSystem.getByteCount(zipPath),
        unsentCount: job.unsentCount,
        missingImageCount: missingImages.length,
      };
    }
    return zipFile;
  } finally {
    await fileSystem.removePath(zipFile ? directory : jobDirectory);
  }
}
