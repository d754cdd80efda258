import { t } from '@lingui/core/macro';
import { formatMobileNumber } from '@tama/functions/domain/mobile-number';

import ConnectionNotice from '../../components/connection-notice';
import ErrorNotice from '../../components/error-notice';
import PayeeCard from '../../components/payee-card';
import ActionButton from '../../components/ui/action-button';
import BottomSheet from '../../components/ui/bottom-sheet';
import NoticeBanner from '../../components/ui/notice-banner';
import StyledText from '../../components/ui/styled-text';
import { useAction } from '../../hooks/use-action';
import { useIsOnline, useRuntime } from '../../hooks/use-runtime';
import { formatXof, getGivenName } from '../../utils/format-values';
import { getCounterpartyName } from '../../utils/transaction-labels';
import { useRequestCall } from './use-request-call';

/** Explains a return, and asks the recipient of the send `transaction` for it. */
export default function ReturnSheet({ transaction, onClose }) {
  const { payments } = useRuntime();
  const isOnline = useIsOnline();
  const callRequestFunction = useRequestCall();
  const submission = useAction(async () => {
    const { id } = await callRequestFunction('requestReturn', { transactionId: transaction.id });
    payments.storeTransaction({ ...transaction, returnRequestId: id });
  });

  const name = getCounterpartyName(transaction);
  const givenName = getGivenName(name);
  const amount = formatXof(transaction.amountXof);
  const fee = formatXof(transaction.feeXof);
  const footer = (
    <>
      <ConnectionNotice />
      <ErrorNotice error={submission.error} />
      <ActionButton
        label={t`Ask for ${amount} back`}
        isDisabled={!isOnline}
        isLoading={submission.isRunning}
        onPress={submission.run}
      />
    </>
  );
  return (
    <BottomSheet
      title={t`Wrong recipient?`}
      isBusy={submission.isRunning}
      onClose={onClose}
      footer={footer}
    >
      <PayeeCard name={name} subtitle={formatMobileNumber(transaction.counterpartyMsisdn)} />
      <StyledText color="textSecondary">
        {t`We will ask ${givenName} to return the money. It comes back to your wallet as soon as ${givenName} agrees.`}
      </StyledText>
      <NoticeBanner>{t`You can ask only once. The ${fee} fee is not refunded.`}</NoticeBanner>
    </BottomSheet>
  );
}
