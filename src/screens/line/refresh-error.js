/** Returns the error of `query`. A reply that the operator did not confirm, `isStale`, is one too. */
export function getRefreshError(query) {
  return query.error ?? (query.data?.isStale ? { reason: 'PARTNER_UNAVAILABLE' } : undefined);
}
