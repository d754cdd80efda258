import { createMoneyGateway } from './money.js';

/**
 * Creates the gateway of cash deposits. A deposit is stored only after the partner's signed notice
 * that it holds the cash, so one that an interruption left pending settles without a request.
 * Submitting it to the money gateway would create a second deposit there.
 */
export function createCashDepositGateway(settings) {
  const getNotifiedOutcome = ({ partnerReference }) => ({ state: 'succeeded', partnerReference });
  return {
    submitPayment: getNotifiedOutcome,
    queryPayment: getNotifiedOutcome,
    refundPayment: createMoneyGateway(settings).refundPayment,
  };
}
