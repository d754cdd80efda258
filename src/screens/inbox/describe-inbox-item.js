import { t } from '@lingui/core/macro';
import Bell from 'lucide-react-native/icons/bell';

import { PAYMENT_ITEMS } from './payment-items';
import { REQUEST_ITEMS } from './request-items';
import { SERVICE_ITEMS } from './service-items';

const ITEM_TYPES = { ...PAYMENT_ITEMS, ...REQUEST_ITEMS, ...SERVICE_ITEMS };

/**
 * Returns `{ icon, tone, title, text, route }` for `notification`. `route` holds the arguments of
 * `navigate`; it is null for a `type` that a later server version added.
 */
export function describeInboxItem(notification) {
  const itemType = ITEM_TYPES[notification.type];
  if (!itemType) {
    const text = t`Update Tama to read it.`;
    return { icon: Bell, tone: 'neutral', title: t`New notification`, text, route: null };
  }
  return {
    ...itemType.describeParams(notification.params),
    route: itemType.getRoute(notification),
  };
}
