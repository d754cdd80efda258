const PAGE_SIZE = 15;

/** The user's notifications, newest first. `filter` is 'all' or 'unread'. */
export function getInboxQuery(userId, filter) {
  const unreadCondition = filter === 'unread' ? [['isRead', '==', false]] : [];
  return {
    key: `inbox:${filter}`,
    collection: 'notifications',
    where: [['userId', '==', userId], ...unreadCondition],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  };
}

/** At most one unread notification, so that the bell's mark costs one read. */
export function getUnreadMarkQuery(userId) {
  return { ...getInboxQuery(userId, 'unread'), key: 'unreadMark', limit: 1, isPinned: true };
}

export function getInboxItemPath(notificationId) {
  return `notifications/${notificationId}`;
}
