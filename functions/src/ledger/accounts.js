const WALLET_PREFIX = 'wallet:';

export const SUSPENSE_ACCOUNT = 'suspense';
export const FEE_ACCOUNT = 'fees';
export const RECEIVABLE_ACCOUNT = 'receivable';

export function getWalletAccount(userId) {
  return WALLET_PREFIX + userId;
}

/** Returns the account of an outside party, such as `bank`, `lender` or `merchant:<id>`. */
export function getPartnerAccount(partnerId) {
  return `partner:${partnerId}`;
}

/** Returns the user id of a wallet account, or null for any other account. */
export function getWalletUserId(account) {
  return account.startsWith(WALLET_PREFIX) ? account.slice(WALLET_PREFIX.length) : null;
}
