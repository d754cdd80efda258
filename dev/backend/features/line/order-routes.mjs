import { parseCharacteristics } from '../../../../functions/src/gateways/operator-outcome.js';
import { ORDERING_API_PATH } from '../../../../functions/src/gateways/operator-requests.js';
import { addPaymentRoutes, getDeliveryDate, NOT_FOUND_ERROR } from './payment-routes.mjs';

const ORDER_STATES = {
  pending: 'inProgress',
  succeeded: 'completed',
  failed: 'rejected',
  reversed: 'cancelled',
};

function parseOrder({ relatedParty, payment, orderTotalPrice, productOrderItem: [item] }) {
  const findMsisdn = (role) => relatedParty.find((party) => party.role === role).id;
  return {
    offeringId: item.productOffering.id,
    msisdn: findMsisdn('user'),
    payerMsisdn: findMsisdn('payer'),
    fundingSource: payment[0].name,
    amountXof: orderTotalPrice[0].price.taxIncludedAmount.value,
    characteristics: parseCharacteristics(item.product.productCharacteristic),
  };
}

function getOrderStateFields(payment) {
  const productCharacteristic = Object.entries(payment.characteristics).map(([name, value]) => ({
    name,
    value,
  }));
  return {
    state: ORDER_STATES[payment.state],
    completionDate: getDeliveryDate(payment),
    productOrderItem: [{ ...payment.body.productOrderItem[0], product: { productCharacteristic } }],
  };
}

/**
 * Serves TMF622. Features extend it through `simulator.operator.orderEffects`, an array of
 * `{ matches(offeringId), deliver(payment), undo(payment) }`. `deliver` may set
 * `payment.characteristics`, and returns a decline reason or nothing.
 */
export function addOrderRoutes(simulator) {
  const { book, operator, partnerApp } = simulator;
  const findEffect = ({ offeringId }) =>
    operator.orderEffects.find((effect) => effect.matches(offeringId));

  addPaymentRoutes(simulator, {
    type: 'productOrder',
    parseBody: parseOrder,
    getStateFields: getOrderStateFields,
    deliver(payment) {
      const effect = findEffect(payment);
      return effect ? effect.deliver(payment) : 'unknownOffering';
    },
    undo: (payment) => findEffect(payment).undo?.(payment),
  });

  partnerApp.post(`/operator${ORDERING_API_PATH}/cancelProductOrder`, ({ body }, response) => {
    const payment = book.payments.get(body.productOrder.id);
    if (!payment) return response.status(404).json(NOT_FOUND_ERROR);
    if (payment.state === 'succeeded') book.reversePayment(payment.correlationId);
    const state = payment.state === 'reversed' ? 'done' : 'terminatedWithError';
    return response.status(201).json({ ...body, id: `cancel-${payment.correlationId}`, state });
  });
}
