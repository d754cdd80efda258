import {
  BALANCE_API_PATH,
  PAYMENT_RESOURCES,
} from '../../../../functions/src/gateways/operator-requests.js';
import { addPaymentRoutes, getDeliveryDate, NOT_FOUND_ERROR } from './payment-routes.mjs';

const ACTION_STATUSES = {
  pending: 'created',
  succeeded: 'completed',
  failed: 'failed',
  reversed: 'cancelled',
};
const BUCKET_TYPES = [
  { service: 'data', usageType: 'data', units: 'MB', unitSize: 1 },
  { service: 'call', usageType: 'voice', units: 'min', unitSize: 60 },
];
const MISSING_FIELD_ERROR = { code: 'missingField', reason: 'The body lacks a required field' };
const REQUIRED_UPDATE_FIELDS = {
  topupBalance: ['status'],
  transferBalance: ['status', 'reason', 'channel', 'logicalResource', 'receiverLogicalResource'],
};
const SPENT_ERROR = { code: 'balanceSpent', reason: 'The receiving line has used this amount' };

function listBuckets(line) {
  const allowanceBuckets = BUCKET_TYPES.flatMap(({ service, usageType, units, unitSize }) =>
    line.listMeteredAllowances(service).map(({ initial, remaining }) => ({
      usageType,
      remainingValue: { amount: remaining / unitSize, units },
      initialValue: { amount: initial / unitSize, units },
    })),
  );
  const remainingValue = { amount: line.airtimeXof, units: 'XOF' };
  const buckets = [{ usageType: 'monetary', remainingValue }, ...allowanceBuckets];
  return buckets.map((bucket) => ({ ...bucket, status: 'active' }));
}

function canDebit(line, { usageType, amount: { amount } }) {
  return amount <= (usageType === 'data' ? line.getRemaining('data') : line.airtimeXof);
}

function creditLine(line, { usageType, amount: { amount } }) {
  if (usageType === 'data') line.addAllowance({ service: 'data', quantity: amount });
  else line.airtimeXof += amount;
}

function debitLine(line, { usageType, amount: { amount } }) {
  if (usageType === 'data') line.debitAllowances('data', amount);
  else line.airtimeXof = Math.max(0, line.airtimeXof - amount);
}

function parseTopUp({ logicalResource, price }) {
  return { msisdn: logicalResource[0].id, amountXof: price.value };
}

function parseTransfer({ logicalResource, receiverLogicalResource, usageType, amount }) {
  return {
    msisdn: receiverLogicalResource.id,
    senderMsisdn: logicalResource[0].id,
    amountXof: usageType === 'data' ? 0 : amount.amount,
  };
}

function addBalanceActionRoutes(simulator, type, parseBody) {
  const { book, operator, partnerApp } = simulator;
  const { findLine } = operator;

  const toResource = addPaymentRoutes(simulator, {
    type,
    parseBody,
    getStateFields: (payment) => ({
      status: ACTION_STATUSES[payment.state],
      confirmationDate: getDeliveryDate(payment),
    }),
    deliver({ msisdn, senderMsisdn, body }) {
      if (!findLine(msisdn)) return 'unknownLine';
      if (senderMsisdn) {
        if (!canDebit(findLine(senderMsisdn), body)) {
          return body.usageType === 'data' ? 'insufficientData' : 'insufficientAirtime';
        }
        debitLine(findLine(senderMsisdn), body);
      }
      creditLine(findLine(msisdn), body);
      return undefined;
    },
    undo({ msisdn, senderMsisdn, body }) {
      debitLine(findLine(msisdn), body);
      if (senderMsisdn) creditLine(findLine(senderMsisdn), body);
    },
  });

  partnerApp.patch(`/operator${PAYMENT_RESOURCES[type].path}/:id`, ({ params, body }, response) => {
    if (REQUIRED_UPDATE_FIELDS[type].some((field) => !(field in body))) {
      return response.status(400).json(MISSING_FIELD_ERROR);
    }
    const payment = book.payments.get(params.id);
    if (!payment) return response.status(404).json(NOT_FOUND_ERROR);
    if (payment.state === 'succeeded') {
      const isSpent = !canDebit(findLine(payment.msisdn), payment.body);
      if (isSpent) return response.status(409).json(SPENT_ERROR);
      book.reversePayment(params.id);
    }
    return response.json(toResource(payment));
  });
}

/** Serves TMF654: buckets, top-ups and transfers. */
export function addBalanceRoutes(simulator) {
  simulator.partnerApp.get(`/operator${BALANCE_API_PATH}/bucket`, ({ query }, response) => {
    const line = simulator.operator.findLine(query['logicalResource.id']);
    response.json(line ? listBuckets(line) : []);
  });
  addBalanceActionRoutes(simulator, 'topupBalance', parseTopUp);
  addBalanceActionRoutes(simulator, 'transferBalance', parseTransfer);
}
