import { getBalanceQuery, getUserQuery } from '../api/queries/account';
import { useCacheEntry, useQuery } from './use-query';
import { useUserId } from './use-runtime';

/** Returns the cached User, or undefined. Home keeps it current. */
export function useUser() {
  return useCacheEntry(getUserQuery(useUserId())).data;
}

/** Returns the cached Balance, or undefined if it was never read. */
export function useCachedBalance() {
  return useCacheEntry(getBalanceQuery(useUserId())).data;
}

/** Reports whether the user's number belongs to the operator. It is true until a read says otherwise. */
export function useIsOperatorLine() {
  return useCachedBalance()?.isOperatorLine !== false;
}

/** Listens to the Balance while the calling screen is active. */
export function useBalanceQuery() {
  return useQuery(getBalanceQuery(useUserId()), { isLive: true });
}
