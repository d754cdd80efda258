import { getMoneyRequestQuery } from '../../api/queries/money-requests';
import { useRuntime } from '../../hooks/use-runtime';

/** Returns a function that calls a callable whose reply is a money request, and caches that request. */
export function useRequestCall() {
  const { api, cache } = useRuntime();
  return async function callRequestFunction(name, payload) {
    const { moneyRequest } = await api.callFunction(name, payload);
    cache.setData(getMoneyRequestQuery(moneyRequest.id), moneyRequest);
    return moneyRequest;
  };
}
