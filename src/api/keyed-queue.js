/** Returns `enqueueTask(key, task)`, which starts `task` once the earlier tasks of `key` have settled. */
export function createKeyedQueue() {
  const lastResults = new Map();
  return async function enqueueTask(key, task) {
    const result = lastResults.get(key)?.then(task, task) ?? task();
    lastResults.set(key, result);
    try {
      return await result;
    } finally {
      if (lastResults.get(key) === result) lastResults.delete(key);
    }
  };
}
