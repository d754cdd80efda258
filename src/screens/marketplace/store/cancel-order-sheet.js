import { t } from '@lingui/core/macro';

import { getOrderQuery } from '../../../api/queries/shop';
import ErrorNotice from '../../../components/error-notice';
import ActionButton from '../../../components/ui/action-button';
import BottomSheet from '../../../components/ui/bottom-sheet';
import StyledText from '../../../components/ui/styled-text';
import { useAction } from '../../../hooks/use-action';
import { useIsOnline, useRuntime } from '../../../hooks/use-runtime';
import { formatXof } from '../../../utils/format-values';

export default function CancelOrderSheet({ order, onClose }) {
  const { api, cache } = useRuntime();
  const isOnline = useIsOnline();
  const total = formatXof(order.totalXof);
  const cancellation = useAction(async () => {
    const reply = await api.callFunction('cancelOrder', { orderId: order.id });
    cache.setData(getOrderQuery(order.id), reply.order);
    onClose();
  });

  const footer = (
    <>
      <ErrorNotice error={cancellation.error} />
      <ActionButton
        variant="secondary"
        label={t`Keep my order`}
        isDisabled={cancellation.isRunning}
        onPress={onClose}
      />
      <ActionButton
        variant="danger"
        label={t`Yes, cancel the order`}
        isDisabled={!isOnline}
        isLoading={cancellation.isRunning}
        onPress={cancellation.run}
      />
    </>
  );
  return (
    <BottomSheet
      title={t`Cancel this order?`}
      isBusy={cancellation.isRunning}
      onClose={onClose}
      footer={footer}
    >
      <StyledText color="textSecondary">
        {order.fundingSource === 'card'
          ? t`The ${total} will be refunded to your card, delivery included.`
          : t`The ${total} will return to your wallet, delivery included.`}
      </StyledText>
    </BottomSheet>
  );
}
