/** Resolves to the result of `operatorCall`, or to null if the operator did not answer it. */
export async function getResultOrNull({ logger }, operatorCall) {
  try {
    return await operatorCall;
  } catch (error) {
    if (error.reason !== 'PARTNER_UNAVAILABLE') throw error;
    logger.warn('operator lookup failed; the stored mirror is used', error);
    return null;
  }
}
