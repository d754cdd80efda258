import { getUnpaidLoanQuery } from '../../../api/queries/wallet';
import { useQuery } from '../../../hooks/use-query';
import { useUserId } from '../../../hooks/use-runtime';

/** Listens to the active or overdue loan. `data` is null if there is none, and undefined until read. */
export function useUnpaidLoan() {
  const query = useQuery(getUnpaidLoanQuery(useUserId()), { isLive: true });
  return { ...query, data: query.data && (query.data[0] ?? null) };
}
