import { plural, t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Truck from 'lucide-react-native/icons/truck';
import X from 'lucide-react-native/icons/x';

import { formatInstant } from '../../../utils/format-dates';
import { formatXof } from '../../../utils/format-values';

export const ORDER_STATES = {
  placed: { tone: 'warning', icon: Clock, getLabel: () => t`Payment in progress` },
  paid: { tone: 'primary', icon: Check, getLabel: () => t`Being prepared` },
  shipped: { tone: 'primary', icon: Truck, getLabel: () => t`On its way` },
  delivered: {
    tone: 'success',
    icon: PackageCheck,
    getLabel: () => t({ message: 'Delivered', context: 'order' }),
  },
  cancelled: {
    tone: 'neutral',
    icon: X,
    getLabel: () => t({ message: 'Cancelled', context: 'order' }),
  },
};

export function countUnits(items) {
  return items.reduce((sum, { qty }) => sum + qty, 0);
}

export function describeItemCount(items) {
  const unitCount = countUnits(items);
  return plural(unitCount, { one: '# item', other: '# items' });
}

export function formatDeliveryFee(feeXof) {
  return feeXof === 0 ? t({ message: 'Free', context: 'delivery' }) : formatXof(feeXof);
}

export function describeExpectedDelivery(expectedDeliveryAt) {
  const day = formatInstant(expectedDeliveryAt, 'EEEE d MMMM');
  return t`Expected on ${day}`;
}
