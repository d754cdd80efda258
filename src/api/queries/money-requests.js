import { getMoneyRequestRevision } from '../record-revisions';

const PAGE_SIZE = 15;

/** The requests in which the user has `role`, 'payer' or 'requester', newest first. */
export function getMoneyRequestsQuery(userId, role) {
  return {
    key: `moneyRequests:${role}`,
    collection: 'moneyRequests',
    where: [[`${role}UserId`, '==', userId]],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  };
}

export function getMoneyRequestQuery(moneyRequestId) {
  return {
    key: `moneyRequest:${moneyRequestId}`,
    path: `moneyRequests/${moneyRequestId}`,
    getRevision: getMoneyRequestRevision,
  };
}
