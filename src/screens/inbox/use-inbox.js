import { useState } from 'react';

import { getInboxItemPath, getInboxQuery, getUnreadMarkQuery } from '../../api/queries/inbox';
import { useAction } from '../../hooks/use-action';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useCacheEntry } from '../../hooks/use-query';
import { useIsOnline, useRuntime, useUserId } from '../../hooks/use-runtime';

/** Returns the notifications of `filter` as `query`, with `markItemRead` and the `markAll` action. */
export function useInbox(filter) {
  const { api, cache } = useRuntime();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const query = usePagedQuery(getInboxQuery(userId, filter), { isLive: true });
  const unreadMarkQuery = getUnreadMarkQuery(userId);
  const unreadMarkItems = useCacheEntry(unreadMarkQuery).data ?? [];
  // Only the first page has a listener, so later pages learn of a change from this list.
  const [readIds, setReadIds] = useState([]);
  const applyReadState = (item) => (readIds.includes(item.id) ? { ...item, isRead: true } : item);

  async function storeReadState(notifications) {
    const ids = notifications.map(({ id }) => id);
    await api.mergeDocuments(ids.map(getInboxItemPath), { isRead: true });
    setReadIds((currentIds) => [...currentIds, ...ids]);
  }

  const markAll = useAction(async () => {
    const unreadQuery = getInboxQuery(userId, 'unread');
    let page = [];
    do {
      page = await api.fetchQuery({ ...unreadQuery, after: page.at(-1) });
      await storeReadState(page);
    } while (page.length === unreadQuery.limit);
    cache.setData(unreadMarkQuery, []);
  });

  const items = query.data?.map(applyReadState);
  const knownItems = [...(items ?? []), ...unreadMarkItems.map(applyReadState)];
  return {
    query: { ...query, data: items },
    hasUnread: knownItems.some(({ isRead }) => !isRead),
    markAll,
    // After a failed write the item keeps its unread mark, which is all that the user needs to know.
    markItemRead: (item) => isOnline && storeReadState([item]).catch(() => {}),
  };
}
