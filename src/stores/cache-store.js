import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { createFileStorage } from './file-storage';

const FORMAT_VERSION = 1;
const MAX_UNPINNED_LENGTH = 250_000;

function evictOldestEntries(entries) {
  const newestFirst = Object.entries(entries).sort(([, a], [, b]) => b.fetchedAt - a.fetchedAt);
  let unpinnedLength = 0;
  return Object.fromEntries(
    newestFirst.filter(([, entry]) => {
      if (entry.isPinned) return true;
      unpinnedLength += entry.length;
      return unpinnedLength <= MAX_UNPINNED_LENGTH;
    }),
  );
}

/**
 * Creates the persisted mirror of server data. `entries` maps a descriptor's `key` to
 * `{ data, fetchedAt }`. An entry whose descriptor has `isPinned` is never evicted.
 */
export function createCacheStore({ files, clock, writeDelayMs }) {
  const store = createStore(
    persist(() => ({ ownerId: null, entries: {} }), {
      name: 'cache.json',
      version: FORMAT_VERSION,
      storage: createFileStorage(files, writeDelayMs),
    }),
  );
  const getData = ({ key }) => store.getState().entries[key]?.data;

  function setData({ key, isPinned = false }, data) {
    const entry = { data, fetchedAt: clock.now(), isPinned, length: JSON.stringify(data).length };
    store.setState(({ entries }) => ({
      entries: evictOldestEntries({ ...entries, [key]: entry }),
    }));
  }

  return {
    ...store,
    getData,
    setData,

    /** Replaces the cached list item with the id of `record`, or adds `record` at the start. */
    upsertRecord(descriptor, record) {
      const records = getData(descriptor) ?? [];
      const isListed = records.some(({ id }) => id === record.id);
      const updatedRecords = isListed
        ? records.map((item) => (item.id === record.id ? record : item))
        : [record, ...records];
      setData(descriptor, updatedRecords.slice(0, descriptor.limit));
    },

    /** Deletes every entry and the file, unless the cache already belongs to `ownerId`. */
    assignOwner(ownerId) {
      if (store.getState().ownerId === ownerId) return;
      store.setState({ ownerId, entries: {} });
      store.persist.clearStorage();
    },
  };
}
