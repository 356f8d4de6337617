import {createBatcher} from '../../src/utils/batching.js';

function createDoublingBatcher() {
  const sendBatch = jest.fn(async values => values.map(value => value * 2));
  return {sendBatch, addRequest: createBatcher({sendBatch, maxBatchSize: 2, delayMs: 0})};
}

test('sends concurrent requests in batches of at most maxBatchSize', async () => {
  const {sendBatch, addRequest} = createDoublingBatcher();

  expect(await Promise.all([1, 2, 3].map(addRequest))).toEqual([2, 4, 6]);
  expect(sendBatch.mock.calls).toEqual([[[1, 2]], [[3]]]);
});

test('a failed batch rejects only its own requests', async () => {
  const {sendBatch, addRequest} = createDoublingBatcher();
  sendBatch.mockRejectedValueOnce(new Error('timeout'));

  const outcomes = await Promise.allSettled([1, 2, 3].map(addRequest));

  expect(outcomes.map(({status}) => status)).toEqual(['rejected', 'rejected', 'fulfilled']);
});
