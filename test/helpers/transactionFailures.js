import '../../dev/backend/environment.js';
import {firestore} from '../../functions/common/admin.js';

/** Runs server code in this process, and crashes it after `transactionCount` transactions. */
export async function crashAfterTransactions(transactionCount, runServerCode) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  const spy = jest
    .spyOn(firestore, 'runTransaction')
    .mockImplementation(update =>
      spy.mock.calls.length > transactionCount
        ? Promise.reject(new Error('UNAVAILABLE'))
        : runTransaction(update),
    );
  const [{status}] = await Promise.allSettled([runServerCode()]);
  spy.mockRestore();
  expect(status).toBe('rejected');
}
