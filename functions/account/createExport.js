import {FieldValue} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {object} from 'yup';
import {firestore} from '../common/admin.js';
import {createRefusal, defineCallable} from '../common/callable.js';
import {checkRateLimit, recordAttempt} from '../common/rateLimits.js';
import {HOUR_MS} from '../shared/dates.js';
import {EXPORT_TIMEOUT_SECONDS} from '../shared/exports.js';
import {writePages} from './exportJobs.js';
import {generateDataJson} from './exportRecords.js';

const EXPORT_RATE_LIMIT = {scope: 'export', windows: [{durationMs: HOUR_MS, maxCount: 20}]};

function startJob(userId) {
  return firestore.runTransaction(async transaction => {
    const jobRef = firestore.collection('exportJobs').doc();
    recordAttempt(transaction, await checkRateLimit(transaction, EXPORT_RATE_LIMIT, userId));
    transaction.create(jobRef, {
      userId,
      state: 'building',
      createdAt: FieldValue.serverTimestamp(),
    });
    return jobRef;
  });
}

async function buildPages(jobRef, user) {
  const images = [];
  const dataPages = await writePages(
    {jobRef, userId: user.id, name: 'data'},
    generateDataJson(user, image => images.push(image)),
  );
  const imagePages = await writePages({jobRef, userId: user.id, name: 'images'}, [
    JSON.stringify(images),
  ]);
  return {
    pageCounts: {data: dataPages.pageCount, images: imagePages.pageCount},
    byteCount: images.reduce((total, image) => total + image.byteCount, dataPages.byteCount),
  };
}

export const createExport = defineCallable(
  {schema: object(), timeoutSeconds: EXPORT_TIMEOUT_SECONDS, memory: '1GiB'},
  async ({user}) => {
    const jobRef = await startJob(user.id);
    try {
      const summary = await buildPages(jobRef, user);
      await jobRef.update({state: 'ready'});
      return {jobId: jobRef.id, ...summary};
    } catch (error) {
      logger.error(`cannot build export job "${jobRef.id}"`, error);
      await jobRef.update({state: 'failed'});
      throw createRefusal('internal', 'export-failed');
    }
  },
);
