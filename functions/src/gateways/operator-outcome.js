const FAILURE_REASONS = new Map([
  ['insufficientAirtime', 'INSUFFICIENT_AIRTIME'],
  ['insufficientData', 'INSUFFICIENT_DATA'],
  ['unknownLine', 'NOT_OPERATOR_NUMBER'],
]);

/** Converts a TM Forum list of `{ name, value }` into an object. */
export function parseCharacteristics(characteristics = []) {
  return Object.fromEntries(characteristics.map(({ name, value }) => [name, value]));
}

function getOutcomeState({ state, status = state, completionDate, confirmationDate }) {
  if (status === 'completed') return 'succeeded';
  if (status === 'cancelled' && (completionDate || confirmationDate)) return 'reversed';
  return ['rejected', 'failed', 'cancelled'].includes(status) ? 'failed' : 'pending';
}

/** Converts a TMF622 ProductOrder, or a TMF654 TopupBalance or TransferBalance, into an outcome. */
export function parseOperatorOutcome(resource) {
  const state = getOutcomeState(resource);
  if (state === 'failed') return { state, reason: FAILURE_REASONS.get(resource.failureCode) };

  const product = resource.productOrderItem?.[0]?.product;
  return {
    state,
    partnerReference: resource.id,
    completedAt: Date.parse(resource.completionDate ?? resource.confirmationDate) || null,
    characteristics: parseCharacteristics(product?.productCharacteristic),
  };
}
