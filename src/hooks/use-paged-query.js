import { useState } from 'react';

import { useAction } from './use-action';
import { useQuery } from './use-query';
import { useRuntime } from './use-runtime';

/**
 * Like useQuery for an ordered list, with `loadNextPage`, `hasNextPage`, `isLoadingNextPage` and
 * `nextPageError`. Only the first page is cached. Later pages are dropped when it ends elsewhere.
 */
export function usePagedQuery(descriptor, options) {
  const { api } = useRuntime();
  const firstPage = useQuery(descriptor, options);
  const [continuation, setContinuation] = useState(null);

  const anchor = `${descriptor.key}/${firstPage.data?.at(-1)?.id}`;
  const laterPages = continuation?.anchor === anchor ? continuation.pages : [];
  const pages = firstPage.data ? [firstPage.data, ...laterPages] : [];
  const hasNextPage = pages.at(-1)?.length >= descriptor.limit;

  const nextPage = useAction(async () => {
    const page = await api.fetchQuery({ ...descriptor, after: pages.at(-1).at(-1) });
    setContinuation({ anchor, pages: [...laterPages, page] });
  });

  return {
    ...firstPage,
    data: firstPage.data && pages.flat(),
    hasNextPage,
    isLoadingNextPage: nextPage.isRunning,
    nextPageError: nextPage.error,
    loadNextPage: () => hasNextPage && nextPage.run(),
  };
}
