import { getIssuedCodesQuery, SAVED_CODES_ENTRY } from '../../../api/queries/content';
import { useCacheEntry } from '../../../hooks/use-query';
import { useUserId } from '../../../hooks/use-runtime';
import { useRecordDownload } from '../use-record-download';

/** Adds `codes` to those on this phone, which are sorted newest first. */
export function saveCodes(cache, codes) {
  const savedCodes = cache.getData(SAVED_CODES_ENTRY) ?? [];
  const codesById = new Map([...savedCodes, ...codes].map((code) => [code.id, code]));
  const sortedCodes = [...codesById.values()].sort((a, b) => b.purchasedAt - a.purchasedAt);
  cache.setData(SAVED_CODES_ENTRY, sortedCodes);
}

/** Downloads the user's new codes, and returns all of them as useQuery does. */
export function useMyCodes() {
  const download = useRecordDownload(getIssuedCodesQuery(useUserId()), saveCodes);
  const { data, fetchedAt } = useCacheEntry(SAVED_CODES_ENTRY);
  return { data, fetchedAt, ...download };
}
