const FINAL_ERROR_CATEGORIES = ['businessRule', 'validation', 'identification'];
const RETRYABLE_ERROR_CODES = ['duplicateRequest', 'rateLimitError'];
const OUTCOME_STATES = new Map([
  ['completed', 'succeeded'],
  ['failed', 'failed'],
  ['reversed', 'reversed'],
]);

function isFinalError({ errorCategory, errorCode }) {
  if (RETRYABLE_ERROR_CODES.includes(errorCode)) return false;
  return FINAL_ERROR_CATEGORIES.includes(errorCategory) || errorCode === 'requestDeclined';
}

/**
 * Converts a GSMA transaction, request state or error object into an outcome. A body that proves
 * neither success nor failure, such as a rejected API key, is pending.
 */
export function parseMoneyOutcome(body) {
  if (isFinalError(body) || body.status === 'failed') return { state: 'failed' };
  return {
    state: OUTCOME_STATES.get(body.transactionStatus) ?? 'pending',
    partnerReference: body.transactionReference,
    metadata: body.metadata ?? [],
  };
}
