import { parseDeliveryAddress } from '@tama/functions/domain/delivery-address';

import { DELIVERY_ADDRESS_ENTRY } from '../../../api/queries/shop';
import { useCacheEntry } from '../../../hooks/use-query';

/** Returns the address that the user last entered, parsed, or null if it is missing or incomplete. */
export function useDeliveryAddress() {
  const values = useCacheEntry(DELIVERY_ADDRESS_ENTRY).data ?? {};
  return parseDeliveryAddress(values).address ?? null;
}
