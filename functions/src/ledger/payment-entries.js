import { getTotalXof } from '../domain/fees.js';
import {
  FEE_ACCOUNT,
  getPartnerAccount,
  getWalletAccount,
  RECEIVABLE_ACCOUNT,
  SUSPENSE_ACCOUNT,
} from './accounts.js';

/** Reports whether the operator, and not the ledger, holds the balance that funds `transaction`. */
export function isLineFunded({ fundingSource }) {
  return fundingSource === 'airtime' || fundingSource === 'data';
}

function getSourceAccount({ fundingSource, userId }) {
  return fundingSource === 'wallet' ? getWalletAccount(userId) : getPartnerAccount(fundingSource);
}

function createTransferEntries(debitAccount, creditAccount, amountXof) {
  return [
    { account: debitAccount, amountXof: -amountXof },
    { account: creditAccount, amountXof },
  ];
}

export function getReserveEntries(transaction) {
  if (transaction.fundingSource !== 'wallet') return [];
  const sourceAccount = getSourceAccount(transaction);
  return createTransferEntries(sourceAccount, SUSPENSE_ACCOUNT, getTotalXof(transaction));
}

export function getReleaseEntries(transaction) {
  return getReserveEntries(transaction).map(({ account, amountXof }) => ({
    account,
    amountXof: -amountXof,
  }));
}

export function getSettlementEntries(transaction) {
  if (isLineFunded(transaction)) return [];
  const isReserved = transaction.fundingSource === 'wallet';
  return [
    {
      account: isReserved ? SUSPENSE_ACCOUNT : getSourceAccount(transaction),
      amountXof: -getTotalXof(transaction),
    },
    { account: transaction.payeeAccount, amountXof: transaction.amountXof },
    { account: FEE_ACCOUNT, amountXof: transaction.feeXof },
  ];
}

/** Returns the amount to its source and keeps the fee. `shortfallXof` is what the payee cannot cover. */
export function getReversalEntries(transaction, shortfallXof) {
  if (isLineFunded(transaction)) return [];
  return [
    { account: transaction.payeeAccount, amountXof: shortfallXof - transaction.amountXof },
    { account: RECEIVABLE_ACCOUNT, amountXof: -shortfallXof },
    { account: getSourceAccount(transaction), amountXof: transaction.amountXof },
  ];
}
