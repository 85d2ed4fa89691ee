import { createTaskQueue } from '../../src/store/createTaskQueue';
import { waitUntilIdle } from '../support/storage';

test('starts a task only after the previous one has settled', async () => {
  const enqueueTask = createTaskQueue();
  const events = [];
  enqueueTask(() => waitUntilIdle().then(() => events.push('first ended')));
  await enqueueTask(() => events.push('second started'));

  expect(events).toEqual(['first ended', 'second started']);
});

test('passes a rejection only to the caller of that task', async () => {
  const enqueueTask = createTaskQueue();
  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('Simulated failure'))),
    enqueueTask(() => 'second'),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'second' }]);
});
