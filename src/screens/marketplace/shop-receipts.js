import { plural, t } from '@lingui/core/macro';

import { formatDateTime } from '../../utils/format-dates';
import { formatXof, localizeText } from '../../utils/format-values';
import TicketsHighlight from './events/tickets-highlight';
import OrderHighlight from './store/order-highlight';
import { describeItemCount, formatDeliveryFee } from './store/order-labels';
import OrderReceiptActions from './store/order-receipt-actions';

export default {
  buyTicket: {
    getTitle: ({ details: { quantity } }) =>
      plural(quantity, { one: 'Your ticket is ready', other: 'Your # tickets are ready' }),
    getRows: ({ details }) => [
      { label: t`Event`, value: localizeText(details.title) },
      { label: t`Event date`, value: formatDateTime(details.startsAt) },
      { label: t`Tickets`, value: `${details.quantity} × ${localizeText(details.tierName)}` },
    ],
    PrivateHighlight: TicketsHighlight,
  },

  placeOrder: {
    getTitle: () => t`Order confirmed`,
    getRows: ({ details }) => [
      { label: describeItemCount(details.items), value: formatXof(details.subtotalXof) },
      { label: t`Delivery`, value: formatDeliveryFee(details.deliveryFeeXof) },
    ],
    PrivateHighlight: OrderHighlight,
    Actions: OrderReceiptActions,
  },
};
