import {processQueryResults} from '../../functions/common/processQueryResults.js';

const SNAPSHOTS = [{ref: {path: 'circles/first'}}, {ref: {path: 'circles/second'}}];
const QUERY = {get: async () => ({docs: SNAPSHOTS})};

test('processes the documents after one that fails', async () => {
  const processDocument = jest.fn().mockRejectedValueOnce(new Error('ABORTED'));

  await Promise.allSettled([processQueryResults(QUERY, processDocument)]);

  expect(processDocument).toHaveBeenLastCalledWith(SNAPSHOTS[1]);
});

test('rejects with the path and cause of each failure', async () => {
  const cause = new Error('ABORTED');

  const result = processQueryResults(QUERY, jest.fn().mockRejectedValueOnce(cause));

  await expect(result).rejects.toMatchObject({
    errors: [{message: 'cannot process document "circles/first"', cause}],
  });
});
