import { createKeyedQueue } from '../../src/api/keyed-queue';

test('a task starts after the earlier task of its key has failed', async () => {
  const enqueueTask = createKeyedQueue();
  const events = [];
  const first = enqueueTask('key', async () => {
    await Promise.resolve();
    events.push('first ended');
    throw new Error('read failed');
  });

  await Promise.allSettled([first, enqueueTask('key', async () => events.push('second started'))]);

  expect(events).toEqual(['first ended', 'second started']);
});

test('a task does not wait for the tasks of another key', async () => {
  const enqueueTask = createKeyedQueue();
  enqueueTask('first', () => new Promise(() => {}));

  expect(await enqueueTask('second', async () => 'done')).toBe('done');
});
