import { importCatalog } from '../../functions/src/catalog/import-catalog.js';
import { actions, context, getDocument, payAs } from './backend.mjs';

export const OTHER_OPERATOR_MSISDN = '+2250511223344';

/** Imports an internet pass of 750 MB for 72 hours at 500 F, unless `fields` says otherwise. */
export function importPass(id, fields) {
  const pass = {
    id,
    category: 'internet',
    name: { fr: 'Internet 3 jours', en: '3-Day Internet' },
    priceXof: 500,
    volumeMb: 750,
    validityHours: 72,
    ...fields,
  };
  return importCatalog(context, { passes: [pass] });
}

/** Creates a user whose line has these balances at the operator. */
export async function createLineUser({ airtimeXof, dataMb, minutes, ...userFields } = {}) {
  const user = await actions.createUser(userFields);
  await actions.setLineBalances({ msisdn: user.msisdn, airtimeXof, dataMb, minutes });
  return user;
}

/** Creates a user whose number belongs to another operator. */
export async function createOtherOperatorUser(userFields) {
  const msisdn = (await actions.createMsisdn()).replace('+22507', '+22505');
  return actions.createUser({ ...userFields, msisdn });
}

/** Buys the pass 'standard' for 500 F of airtime, unless `data` says otherwise. */
export function callBuyPass(user, data) {
  const defaults = { passId: 'standard', fundingSource: 'airtime', expectedTotalXof: 500 };
  return payAs(user, 'buyPass', { ...defaults, ...data });
}

export function getMirroredBalance(user) {
  return getDocument(`balances/${user.id}`);
}

export async function getOperatorAirtime({ msisdn }) {
  return (await actions.getLineBalances({ msisdn })).airtimeXof;
}
