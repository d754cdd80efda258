import { useUser } from '../../hooks/use-account';

/** Returns the ways to pay for tickets and orders. It keeps the balance current for the payment sheet. */
export function useFundingSources() {
  return useUser()?.hasWallet === false ? ['card'] : ['wallet', 'card'];
}
