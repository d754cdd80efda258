import { getNewestCodeQuery, STORED_CODES_ENTRY } from '../../../api/queries/content';
import { useCacheEntry, useQuery } from '../../../hooks/use-query';
import { useRuntime, useUserId } from '../../../hooks/use-runtime';
import { downloadCodes, listDownloadedCodes } from './stored-codes';

/**
 * Returns every code of the user, like useQuery. It listens to the newest code, which costs one
 * read, and downloads the missing ones whenever that code is not on the phone.
 */
export function useMyCodes() {
  const runtime = useRuntime();
  const userId = useUserId();
  const newestQuery = useQuery(getNewestCodeQuery(userId), { isLive: true });
  const storedCodes = useCacheEntry(STORED_CODES_ENTRY).data;

  const newestCode = newestQuery.data?.[0];
  const isCodeMissing =
    newestCode && !listDownloadedCodes(storedCodes).some(({ id }) => id === newestCode.id);
  const download = useQuery(
    isCodeMissing
      ? { ...STORED_CODES_ENTRY, loadData: () => downloadCodes(runtime, userId) }
      : null,
  );

  return {
    data: storedCodes ?? newestQuery.data,
    fetchedAt: newestQuery.fetchedAt,
    error: download.error ?? newestQuery.error,
    refresh: () => Promise.all([newestQuery.refresh(), download.refresh()]),
  };
}
