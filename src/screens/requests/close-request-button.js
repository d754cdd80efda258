import { t } from '@lingui/core/macro';
import { useState } from 'react';

import ErrorNotice from '../../components/error-notice';
import ActionButton from '../../components/ui/action-button';
import BottomSheet from '../../components/ui/bottom-sheet';
import StyledText from '../../components/ui/styled-text';
import { useAction } from '../../hooks/use-action';
import { useIsOnline } from '../../hooks/use-runtime';
import { useRequestCall } from './use-request-call';

function getClosure({ name, isPayer, isReturn }) {
  if (isPayer) {
    return {
      callable: 'declineMoneyRequest',
      label: t`Decline`,
      title: t`Decline this request?`,
      message: t`${name} will be told. Nothing leaves your wallet.`,
      confirmLabel: t`Yes, decline`,
    };
  }
  return {
    callable: 'cancelMoneyRequest',
    label: t`Cancel the request`,
    title: t`Cancel this request?`,
    message: isReturn
      ? t`${name} keeps the money, and you cannot ask for it again.`
      : t`${name} will no longer be able to pay it.`,
    confirmLabel: t`Yes, cancel it`,
  };
}

/** Declines an open request for its payer, or cancels it for its requester, after a confirmation. */
export default function CloseRequestButton({ moneyRequestId, description }) {
  const isOnline = useIsOnline();
  const callRequestFunction = useRequestCall();
  const [isConfirming, setIsConfirming] = useState(false);
  const { callable, label, title, message, confirmLabel } = getClosure(description);
  const closing = useAction(() => callRequestFunction(callable, { moneyRequestId }));

  function closeSheet() {
    closing.clearError();
    setIsConfirming(false);
  }
  const footer = (
    <>
      <ErrorNotice error={closing.error} />
      <ActionButton
        variant="danger"
        label={confirmLabel}
        isDisabled={!isOnline}
        isLoading={closing.isRunning}
        onPress={closing.run}
      />
    </>
  );
  return (
    <>
      <ActionButton
        variant="secondary"
        label={label}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <BottomSheet title={title} isBusy={closing.isRunning} onClose={closeSheet} footer={footer}>
          <StyledText color="textSecondary">{message}</StyledText>
        </BottomSheet>
      )}
    </>
  );
}
