import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { selectLatestCopy } from '../api/record-revisions';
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

/** Returns `data`, a record or a list, except that a later revision in `cachedData` is kept. */
function keepLaterRevisions(data, cachedData, getRevision) {
  if (!getRevision || !data || !cachedData) return data;
  if (!Array.isArray(data)) return selectLatestCopy([data, cachedData], getRevision);
  return data.map((record) => {
    const cachedRecord = cachedData.find(({ id }) => id === record.id);
    return selectLatestCopy([record, cachedRecord], getRevision);
  });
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

  let lastSequence = 0;
  const getNextSequence = () => (lastSequence += 1);
  const storedSequences = new Map();

  /** A read passes the `sequence` that it took at its start, so that it replaces no later write. */
  function setData(descriptor, receivedData, sequence = getNextSequence()) {
    const { key, isPinned = false, getRevision } = descriptor;
    if (sequence < storedSequences.get(key)) return;
    storedSequences.set(key, sequence);
    const data = keepLaterRevisions(receivedData, getData(descriptor), getRevision);
    const entry = { data, fetchedAt: clock.now(), isPinned, length: JSON.stringify(data).length };
    store.setState(({ entries }) => ({
      entries: evictOldestEntries({ ...entries, [key]: entry }),
    }));
  }

  return {
    ...store,
    getData,
    getNextSequence,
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
