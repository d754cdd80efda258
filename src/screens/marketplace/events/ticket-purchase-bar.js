import { t } from '@lingui/core/macro';
import { MAX_TICKET_QUANTITY } from '@tama/functions/domain/events';
import { useState } from 'react';

import ActionButton from '../../../components/ui/action-button';
import FlexBox from '../../../components/ui/flex-box';
import QuantityStepper from '../../../components/ui/quantity-stepper';
import { useIsOnline, useRuntime } from '../../../hooks/use-runtime';
import { formatDateTime } from '../../../utils/format-dates';
import { formatXof, localizeText } from '../../../utils/format-values';
import { useFundingSources } from '../use-funding-sources';

/** The quantity and the buy button for `tier`, which has at least one seat. */
export default function TicketPurchaseBar({ event, tier }) {
  const { payments } = useRuntime();
  const isOnline = useIsOnline();
  const fundingSources = useFundingSources();
  const [requestedQuantity, setRequestedQuantity] = useState(1);

  const maxQuantity = Math.min(MAX_TICKET_QUANTITY, tier.remaining);
  const quantity = Math.min(requestedQuantity, maxQuantity);
  const amountXof = tier.priceXof * quantity;
  const total = formatXof(amountXof);
  const tierName = localizeText(tier.name);

  function buyTickets() {
    payments.requestPayment({
      callable: 'buyTicket',
      payload: { eventId: event.id, tierId: tier.id, quantity },
      kind: 'purchase',
      amountXof,
      fundingSources,
      review: {
        title: t`Confirm the purchase`,
        name: localizeText(event.title),
        subtitle: formatDateTime(event.startsAt),
        rows: [{ label: t`Tickets`, value: `${quantity} × ${tierName}` }],
      },
    });
  }

  return (
    <FlexBox isRow gap="sm" align="stretch">
      <QuantityStepper
        name={tierName}
        value={quantity}
        maxValue={maxQuantity}
        onChange={setRequestedQuantity}
      />
      <ActionButton
        label={t`Buy · ${total}`}
        isDisabled={!isOnline}
        onPress={buyTickets}
        style={{ flex: 1, paddingHorizontal: 0 }}
      />
    </FlexBox>
  );
}
