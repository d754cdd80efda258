import { useState } from 'react';

import { useAction } from './use-action';
import { useQuery } from './use-query';
import { useRuntime } from './use-runtime';

/**
 * Extends `firstPage`, the first records of the ordered list `descriptor`. Returns all loaded records
 * as `data`, with `loadNextPage`, `hasNextPage`, `isLoadingNextPage` and `nextPageError`.
 * Later pages are not cached, and are dropped when the first one ends elsewhere.
 */
export function useLaterPages(descriptor, firstPage) {
  const { api } = useRuntime();
  const [continuation, setContinuation] = useState(null);

  const anchor = `${descriptor.key}/${firstPage?.at(-1)?.id}`;
  const laterPages = continuation?.anchor === anchor ? continuation.pages : [];
  const pages = firstPage ? [firstPage, ...laterPages] : [];
  const hasNextPage = pages.at(-1)?.length >= descriptor.limit;

  const nextPage = useAction(async () => {
    const page = await api.fetchQuery({ ...descriptor, after: pages.at(-1).at(-1) });
    setContinuation({ anchor, pages: [...laterPages, page] });
  });

  return {
    data: firstPage && pages.flat(),
    hasNextPage,
    isLoadingNextPage: nextPage.isRunning,
    nextPageError: nextPage.error,
    loadNextPage: () => hasNextPage && nextPage.run(),
  };
}

/** Like useQuery for an ordered list, with the paging fields of useLaterPages. */
export function usePagedQuery(descriptor, options) {
  const firstPage = useQuery(descriptor, options);
  return { ...firstPage, ...useLaterPages(descriptor, firstPage.data) };
}
