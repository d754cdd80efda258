import { getPartnerAccount } from '../ledger/accounts.js';

/** The `counterparty` of loan Transactions. */
export const LENDER_NAME = 'Tama';
export const LENDER_ACCOUNT = getPartnerAccount('lender');
/** The GSMA identifiers of the account that funds loans and receives repayments. */
export const LENDER_PARTY = { organisationid: 'tama-lending' };
