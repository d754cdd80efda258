/** Returns the reason why `bank` does not accept a top-up of `amountXof`, or null. */
export function getBankTopupError(bank, amountXof) {
  if (amountXof < bank.minXof) return 'AMOUNT_BELOW_MINIMUM';
  if (amountXof > bank.maxXof) return 'AMOUNT_ABOVE_MAXIMUM';
  return null;
}
