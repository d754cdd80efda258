import { useAction } from '../../hooks/use-action';
import { useRuntime } from '../../hooks/use-runtime';

/**
 * Returns the action that tells the server that the user abandons the hosted page. The reply is
 * cached: it can be a success, if the user authorized the payment just before.
 */
export function useCheckoutClosing(transactionId) {
  const { api, payments } = useRuntime();
  return useAction(async () => {
    const { transaction } = await api.callFunction('closeCheckout', { transactionId });
    payments.storeTransaction(transaction);
  });
}
