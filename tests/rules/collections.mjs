/**
 * Who can read each collection. The rules suite fails if firestore.rules has a block that is not here.
 * `ownerField` names the field that holds the reader's user id; without it, the document id does.
 */
export const PRIVATE_COLLECTIONS = [
  { name: 'users' },
  { name: 'balances' },
  { name: 'contacts', ownerField: 'userId', isDeletable: true },
  { name: 'notifications', ownerField: 'userId' },
  { name: 'transactions', ownerField: 'userId' },
  { name: 'monthlySummaries', ownerField: 'userId' },
  { name: 'moneyRequests', ownerField: 'requesterUserId', otherFields: { payerUserId: 'payer' } },
  {
    name: 'moneyRequests',
    ownerField: 'payerUserId',
    otherFields: { requesterUserId: 'requester' },
  },
  { name: 'subscriptions', ownerField: 'userId' },
  { name: 'usage', ownerField: 'userId' },
  { name: 'loans', ownerField: 'userId' },
  { name: 'billerAccounts', ownerField: 'userId' },
  { name: 'tickets', ownerField: 'userId' },
  { name: 'orders', ownerField: 'userId' },
  { name: 'ecards', ownerField: 'userId' },
  { name: 'tvSubscriptions', ownerField: 'userId' },
];

export const CATALOG_COLLECTIONS = [
  'passes',
  'dataVolumes',
  'billers',
  'banks',
  'events',
  'products',
  'matches',
  'articles',
  'ecardProducts',
  'tvPlans',
];

export const SERVER_ONLY_COLLECTIONS = [
  'pins',
  'signInCodes',
  'rateLimits',
  'ledger',
  'borrowers',
  'invoicePayments',
  'merchants',
  'qrClaims',
  'usageSummaries',
];

/** Returns `{ path, data }` of a document that `userId` owns in a private collection. */
export function createOwnedDocument({ name, ownerField = 'userId', otherFields }, userId) {
  return { path: `${name}/${userId}`, data: { ...otherFields, [ownerField]: userId } };
}
