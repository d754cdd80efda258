export const ORDERING_API_PATH = '/productOrderingManagement/v4';
export const BALANCE_API_PATH = '/prepayBalanceManagement/v4';

const CHANNEL = { id: 'tama' };

function toLineParty(role, msisdn) {
  return { id: msisdn, role, '@referredType': 'LogicalResource' };
}

function toBucketReference(msisdn, usageType) {
  return { id: `${msisdn}:${usageType}` };
}

function toPrice({ amountXof }) {
  return { unit: 'XOF', value: amountXof };
}

function getBalanceQuantity({ amountXof, dataMb }) {
  return dataMb
    ? { usageType: 'data', amount: { amount: dataMb, units: 'MB' } }
    : { usageType: 'monetary', amount: { amount: amountXof, units: 'XOF' } };
}

function createOrderBody(transaction, { offeringId, msisdn, characteristics = {} }) {
  const productCharacteristic = Object.entries(characteristics).map(([name, value]) => ({
    name,
    value,
  }));
  return {
    externalId: transaction.id,
    description: transaction.reference,
    channel: [CHANNEL],
    relatedParty: [toLineParty('payer', transaction.userMsisdn), toLineParty('user', msisdn)],
    payment: [{ id: transaction.reference, name: transaction.fundingSource }],
    orderTotalPrice: [{ priceType: 'oneTime', price: { taxIncludedAmount: toPrice(transaction) } }],
    productOrderItem: [
      {
        id: '1',
        action: 'add',
        quantity: 1,
        productOffering: { id: offeringId },
        product: { productCharacteristic },
      },
    ],
  };
}

function createTopUpBody(transaction, { msisdn }) {
  const quantity = getBalanceQuantity(transaction);
  return {
    ...quantity,
    description: transaction.reference,
    channel: CHANNEL,
    bucket: toBucketReference(msisdn, quantity.usageType),
    partyAccount: { id: msisdn },
    logicalResource: [{ id: msisdn }],
    paymentMethod: { id: transaction.reference, name: transaction.fundingSource },
    price: toPrice(transaction),
  };
}

/** Returns the fields that TMF654 requires in both the creation and the update of a transfer. */
function getRequiredTransferFields({ userMsisdn }, { msisdn }) {
  return {
    reason: 'subscriberRequest',
    channel: CHANNEL,
    logicalResource: [{ id: userMsisdn }],
    receiverLogicalResource: { id: msisdn },
  };
}

function createTransferBody(transaction, request) {
  const quantity = getBalanceQuantity(transaction);
  return {
    ...quantity,
    ...getRequiredTransferFields(transaction, request),
    description: transaction.reference,
    bucket: toBucketReference(transaction.userMsisdn, quantity.usageType),
    receiverBucket: toBucketReference(request.msisdn, quantity.usageType),
    receiverBucketUsageType: quantity.usageType,
  };
}

/** Returns the PATCH body that cancels a top-up or a transfer. */
export function createCancellationBody(transaction, request) {
  const isTransfer = request.type === 'transferBalance';
  return {
    ...(isTransfer && getRequiredTransferFields(transaction, request)),
    status: 'cancelled',
  };
}

/** The collection path and the creation body of each gateway request `type`. */
export const PAYMENT_RESOURCES = {
  productOrder: { path: `${ORDERING_API_PATH}/productOrder`, createBody: createOrderBody },
  topupBalance: { path: `${BALANCE_API_PATH}/topupBalance`, createBody: createTopUpBody },
  transferBalance: { path: `${BALANCE_API_PATH}/transferBalance`, createBody: createTransferBody },
};
