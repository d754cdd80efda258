import { HOUR_MS, MINUTE_MS } from '@tama/functions/domain/time';

const ECARD_CATEGORIES = ['game_content', 'game_card', 'streaming'];
const CODE_PAGE_SIZE = 20;
const MATCH_PAGE_SIZE = 20;

/** The e-card products on sale. A null `category` selects every category. */
export function getEcardProductsQuery(category) {
  return {
    key: `ecardProducts:${category ?? 'all'}`,
    collection: 'ecardProducts',
    where: [
      ['isAvailable', '==', true],
      ['category', 'in', category ? [category] : ECARD_CATEGORIES],
    ],
    orderBy: ['sortIndex', 'asc'],
    limit: 12,
    maxAgeMs: HOUR_MS,
  };
}

export function getEcardProductQuery(productId) {
  return { key: `ecardProduct:${productId}`, path: `ecardProducts/${productId}` };
}

/** The user's codes in order of delivery. */
export function getIssuedCodesQuery(userId) {
  return {
    key: 'issuedCodes',
    collection: 'ecards',
    where: [['userId', '==', userId]],
    orderBy: ['purchasedAt', 'asc'],
    limit: CODE_PAGE_SIZE,
  };
}

/** The cache entry that holds every code of the user, newest first. */
export const SAVED_CODES_ENTRY = { key: 'codes', isPinned: true };

/** The matches in `state`, starting with the nearest to now. */
export function getMatchesQuery(state, limit = MATCH_PAGE_SIZE) {
  return {
    key: `matches:${state}:${limit}`,
    collection: 'matches',
    where: [['state', '==', state]],
    orderBy: ['startsAt', state === 'finished' ? 'desc' : 'asc'],
    limit,
  };
}

/** The articles published by `nowMs`, newest first. A null `kind` selects every kind. */
export function getArticlesQuery(kind, nowMs) {
  const kindFilter = kind ? [['kind', '==', kind]] : [];
  return {
    key: `articles:${kind ?? 'all'}`,
    collection: 'articles',
    where: [...kindFilter, ['publishedAt', '<=', nowMs]],
    orderBy: ['publishedAt', 'desc'],
    limit: 10,
    maxAgeMs: 15 * MINUTE_MS,
  };
}

/** The cache entry that holds the articles that the user opened, the latest first. */
export const OPENED_ARTICLES_ENTRY = { key: 'openedArticles', isPinned: true };

export const TV_PLANS_QUERY = {
  key: 'tvPlans',
  collection: 'tvPlans',
  where: [['isAvailable', '==', true]],
  orderBy: ['sortIndex', 'asc'],
  limit: 30,
};

export function getTvSubscriptionsQuery(userId) {
  return { collection: 'tvSubscriptions', where: [['userId', '==', userId]], limit: 50 };
}
